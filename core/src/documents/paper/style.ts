import { SVG_STYLE } from '../../drawing';

/** Browsers and Android take the margin from the style sheet; iOS takes it as a print option. */
export const PAGE_MARGIN_PT = 36;

/** US Letter less the margins, at 96 px to 72 pt. WebKit shrinks a page of this width to fit, and so has the same. */
export const CONTENT_WIDTH_PX = ((612 - 2 * PAGE_MARGIN_PT) * 96) / 72;
/** Of the 960 px that a page has. The rest allows for a line or two that a device's font adds. */
export const CONTENT_HEIGHT_PX = 930;

/** In pixels. Pages are broken by these figures, so the style sheet is written from them. */
export interface Font {
  size: number;
  line: number;
  isBold?: boolean;
}

export const FONTS = {
  title: { size: 20, line: 24, isBold: true },
  issuer: { size: 17, line: 21, isBold: true },
  body: { size: 12, line: 15 },
  strong: { size: 12, line: 15, isBold: true },
  value: { size: 13, line: 17, isBold: true },
  label: { size: 10, line: 13, isBold: true },
  small: { size: 10, line: 13 },
  cell: { size: 11, line: 14 },
  boldCell: { size: 11, line: 14, isBold: true },
} satisfies Record<string, Font>;

/** In pixels: the room above each block, and inside and around its parts. */
export const SPACE = { block: 8, boxX: 8, boxY: 4, cellSides: 10, cellY: 2, rule: 1, heavyRule: 2 } as const;
export const HEAD = { issuerWidth: 360, gap: 16, logoWidth: 130, logoHeight: 56, foot: 6, rule: 3 } as const;

const font = ({ size, line, isBold }: Font): string =>
  `font-size: ${size}px; line-height: ${line}px; font-weight: ${isBold ? 700 : 400};`;

/** Nothing depends on a fill or a colour, since printers drop backgrounds and most print in black. */
export const PAPER_STYLE = `
@page { size: letter; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; }
body { width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; color: #000; background: #fff; overflow-wrap: anywhere;
  -webkit-text-size-adjust: none; font-family: Helvetica, Arial, Roboto, sans-serif; ${font(FONTS.body)} }
h1, h2, p, dl, dd { margin: 0; }
h1 { ${font(FONTS.title)} }
h2 { padding-top: ${SPACE.block}px; ${font(FONTS.strong)} }
small { display: block; color: #333; ${font(FONTS.small)} }
dt, th { color: #333; ${font(FONTS.label)} }
section + section { break-before: page; }
@media screen { section { margin: 24px 0; } }
header { display: flex; align-items: center; padding-bottom: ${HEAD.foot}px;
  border-bottom: ${HEAD.rule}px solid #00a85a; }
.issuer { display: flex; flex: none; align-items: center; width: ${HEAD.issuerWidth}px; ${font(FONTS.issuer)} }
.logo { flex: none; max-width: ${HEAD.logoWidth}px; height: ${HEAD.logoHeight}px; margin-right: ${SPACE.boxX}px;
  object-fit: contain; }
.subject { flex: 1; padding-left: ${HEAD.gap}px; text-align: right; white-space: pre-line; }
.fields { display: flex; flex-wrap: wrap; margin-top: ${SPACE.block}px; border: solid #777;
  border-width: ${SPACE.rule}px 0 0 ${SPACE.rule}px; }
.fields > div { flex: 1 1 0; min-width: 0; padding: ${SPACE.boxY}px ${SPACE.boxX}px; border: solid #777;
  border-width: 0 ${SPACE.rule}px ${SPACE.rule}px 0; }
.halves > div { flex-basis: 50%; }
.thirds > div { flex-basis: 33.3%; }
.quarters > div { flex-basis: 25%; }
dd { white-space: pre-line; ${font(FONTS.value)} }
.blank { display: block; height: ${FONTS.value.line}px; border-bottom: ${SPACE.rule}px solid #000; }
.notice { margin-top: ${SPACE.block}px; padding: ${SPACE.boxY}px ${SPACE.boxX}px;
  border: ${SPACE.heavyRule}px solid #000; ${font(FONTS.strong)} }
p.note { padding-top: ${SPACE.boxY}px; color: #333; ${font(FONTS.small)} }
svg { display: block; margin: ${SPACE.block}px auto 0; }
table { width: 100%; table-layout: fixed; border-spacing: 0; ${font(FONTS.cell)} }
tr, svg, .fields > div { break-inside: avoid; }
th, td { padding: ${SPACE.cellY}px ${SPACE.cellSides / 2}px; text-align: left; vertical-align: top;
  border-bottom: ${SPACE.rule}px solid #bbb; }
th { vertical-align: bottom; border-color: #000; }
td.name, td.figure { white-space: nowrap; }
td.figure, th.figure { padding-left: 0; padding-right: ${SPACE.cellSides}px; text-align: right; }
td.wraps { white-space: normal; }
.total td { border-color: #000; ${font(FONTS.boldCell)} }
${SVG_STYLE}`;
