<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- Addresses name jobs and pieces, which never leave the device. -->
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #07070f;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A field that gets the focus brings its label and its error into view. */
      input,
      textarea {
        scroll-margin-block: 28px 44px;
      }
    </style>
    <script src="/keep-offline.js" defer></script>
  </head>
  <body>
    <noscript>Truckload Load Planning needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
