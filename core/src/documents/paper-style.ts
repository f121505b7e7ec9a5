/** Browsers and Android take the margin from the style sheet; iOS takes it as a print option. */
export const PAGE_MARGIN_PT = 36;

/** US Letter's 612 pt less the margins, at 96 px to 72 pt. */
export const CONTENT_WIDTH_PX = ((612 - 2 * PAGE_MARGIN_PT) * 96) / 72;

/** Nothing depends on a fill or a colour, since printers drop backgrounds and most print in black. */
export const PAPER_STYLE = `
@page { size: letter; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; }
body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
  font: 9pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h1, h2, p, dl, dd, figure { margin: 0; }
h1 { font-size: 15pt; line-height: 1.15; }
h2, dt, th { font-size: 7.5pt; font-weight: 700; color: #333; }
h2 { margin: 10pt 0 3pt; font-size: 8.5pt; text-transform: uppercase; break-after: avoid; }
.sheet + .sheet { break-before: page; }
.head { display: flex; justify-content: space-between; align-items: center; gap: 18pt;
  padding-bottom: 6pt; margin-bottom: 8pt; border-bottom: 2.5pt solid #00a85a; }
.issuer { display: flex; flex: 1; align-items: center; gap: 8pt; font-size: 13pt; font-weight: 700; }
.subject { flex: 1; text-align: right; }
.subject p { white-space: pre-line; }
.logo { flex: none; max-width: 120pt; height: 42pt; object-fit: contain; }
.fields { display: flex; flex-wrap: wrap; margin-top: 6pt; border: solid #777; border-width: .5pt 0 0 .5pt;
  break-inside: avoid; }
.fields > div { flex: 1 0 25%; padding: 3pt 6pt 4pt; border: solid #777; border-width: 0 .5pt .5pt 0; }
.fields.halves > div { flex-basis: 50%; }
.fields.thirds > div { flex-basis: 33.3%; }
dd { font-size: 10pt; font-weight: 700; white-space: pre-line; }
.fields.row > div { flex-basis: 0; }
small { display: block; font-size: 7.5pt; font-weight: 400; color: #333; }
.blank { display: block; height: 17pt; border-bottom: .5pt solid #000; }
.notice { margin-top: 6pt; padding: 4pt 6pt; border: 1.5pt solid #000; font-weight: 700; break-inside: avoid; }
.note { margin-top: 4pt; font-size: 8pt; color: #333; }
figure { margin-top: 6pt; break-inside: avoid; }
svg { display: block; width: auto; height: auto; max-width: 100%; max-height: 670pt; margin: auto; }
table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
tr { break-inside: avoid; }
th, td { padding: 1.5pt 4pt; text-align: left; vertical-align: top; border-bottom: .5pt solid #aaa; }
th { vertical-align: bottom; border-bottom: 1pt solid #000; overflow-wrap: normal; }
figcaption { font-size: 8.5pt; font-weight: 700; }
.caption th { padding: 8pt 0 0; border: 0; font-size: 8.5pt; color: #000; }
.figure { text-align: right; white-space: nowrap; }
.figure + :not(.figure) { padding-left: 9pt; }
.name { min-width: 48pt; }
.total td { font-weight: 700; border-top: 1pt solid #000; border-bottom: 0; }
.total, .receipt, .note { break-before: avoid; }
.receipt { margin-top: 10pt; break-inside: avoid; }
`;
