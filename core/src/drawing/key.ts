import type { LoadReport } from '../rules';
import { breaks } from './figures';
import { drawArrowhead, hasFrontEnd } from './front-mark';
import { BAND_THICKNESS, drawCgMark } from './marks';
import { rectAround } from './rects';
import type { Drawing, Role, ViewOptions } from './shapes';
import { Sheet } from './sheet';
import { cribbedCount, sideOverhangOf, tierCount } from './wording';

const SWATCH = 14;
const GAP = 5;

/** What the marks in this load's views mean. */
export function drawKey(report: LoadReport, options: ViewOptions): Drawing {
  const sheet = new Sheet(options.width, options.fontSize);
  const hasExcess =
    report.overhangIn > 0 ||
    sideOverhangOf(report) > 0 ||
    report.permit?.broken.includes('heightIn') ||
    breaks(report, 'bridge');
  const entries: [Role, string, unknown][] = [
    ['cgDisc', 'Centre of gravity', true],
    ['band', 'Balanced range', true],
    ['crib', 'Cribbing', cribbedCount(report) > 0],
    ['leveller', 'Leveller', report.usesLevellers],
    ['frontEnd', 'Front end', report.boxes.some(hasFrontEnd)],
    ['stackedPiece', 'Stacked (5/4 is 5 on 4)', tierCount(report) > 1],
    ['excess', 'Overhang or over height', hasExcess],
  ];
  const shown = entries.filter(([, , isUsed]) => isUsed);
  let x = 0;
  let y = sheet.rowHeight / 2;
  for (const [role, text] of shown) {
    if (x > 0 && x + SWATCH + GAP + sheet.textWidth(text) > sheet.width) {
      x = 0;
      y += sheet.rowHeight;
    }
    const isBar = role === 'band' || role === 'crib';
    if (role === 'cgDisc') drawCgMark(sheet, x + SWATCH / 2, y);
    else if (role === 'frontEnd') drawArrowhead(sheet, x + SWATCH / 2, y, -1, 0);
    else sheet.rect(role, rectAround(x + SWATCH / 2, y, SWATCH - 1, isBar ? BAND_THICKNESS : SWATCH - 4));
    x = sheet.text('note', text, x + SWATCH + GAP, y, 'start').right + GAP;
  }
  return sheet.finish(y + sheet.rowHeight / 2, `Key: ${shown.map(([, text]) => text).join(', ')}`);
}
