import { memoised, type LoadReport } from '../rules';
import { breaks } from './figures';
import { drawArrowhead, hasFrontEnd } from './front-mark';
import { BAND_THICKNESS, drawCgMark } from './marks';
import { rectAround } from './rects';
import type { Drawing, Role, ViewOptions } from './shapes';
import { Sheet } from './sheet';
import { cribbedCount, sideOverhangOf } from './wording';

const SWATCH = 14;
const GAP = 5;

const MEANINGS: [role: Role, text: string, isUsed: (report: LoadReport) => boolean][] = [
  ['cgDisc', 'Centre of gravity', () => true],
  ['band', 'Balanced range', () => true],
  ['crib', 'Cribbing', (report) => cribbedCount(report) > 0],
  ['leveller', 'Leveller', ({ usesLevellers }) => usesLevellers],
  ['frontEnd', 'Front end', ({ boxes }) => boxes.some(hasFrontEnd)],
  ['stackedPiece', 'Stacked (5/4 is 5 on 4)', ({ boxes }) => boxes.some(({ base }) => base)],
  ['excess', 'Overhang or over height', hasExcess],
];

function hasExcess(report: LoadReport): boolean {
  const isTooHigh = report.permit?.broken.includes('heightIn') || breaks(report, 'bridge');
  return isTooHigh || report.overhangIn > 0 || sideOverhangOf(report) > 0;
}

/** The pages of a plan share their options, and have few different keys. */
const keysDrawn = memoised((_: ViewOptions) => new Map<string, Drawing>());

/** What the marks in this load's views mean. */
export function drawKey(report: LoadReport, options: ViewOptions): Drawing {
  const shown = MEANINGS.filter((meaning) => meaning[2](report));
  const description = `Key: ${shown.map((meaning) => meaning[1]).join(', ')}`;
  const known = keysDrawn(options).get(description);
  if (known) return known;
  const sheet = new Sheet(options.width, options.fontSize);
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
  const drawing = sheet.finish(y + sheet.rowHeight / 2, description);
  keysDrawn(options).set(description, drawing);
  return drawing;
}
