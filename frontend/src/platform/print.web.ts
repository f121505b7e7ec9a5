import type { PaperDocument } from './share-types';

export const CAN_SHARE_PDF: boolean = false;

/** Spares laying out a long document for a frame that nobody sees. The first head still loads the logo. */
const ONE_HEAD_ON_SCREEN =
  '<style>@media screen { section ~ section, header ~ * { display: none; } }</style>';

const SHEET_END = '</section>';

/** Kept until the next document, because some browsers return from `print` before they have read it. */
let frame: HTMLIFrameElement | null = null;

/** expo-print prints the app's own page in a browser, so the document goes into a hidden frame. */
export async function printDocument({ name, html }: PaperDocument): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = name;
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  // A long `srcdoc` is slow to load, so the sheets after the first are added to the loaded page.
  const [firstSheet] = html.split(SHEET_END, 1);
  page.srcdoc = firstSheet.replace('</head>', `${ONE_HEAD_ON_SCREEN}</head>`);
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  if (!page.contentWindow) throw new Error('The browser did not open the document.');
  page.contentWindow.document.body.insertAdjacentHTML(
    'beforeend',
    html.slice(firstSheet.length + SHEET_END.length),
  );

  // Chromium names a saved PDF after the outer page.
  const appTitle = document.title;
  document.title = name;
  try {
    page.contentWindow.print();
  } finally {
    document.title = appTitle;
  }
}

/** The browser's print dialog offers "Save as PDF". */
export const sharePdf = printDocument;
