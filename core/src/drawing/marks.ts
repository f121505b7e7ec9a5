import { formatNumber, IN_PER_FT, MM_PER_IN, type Units } from '../model';
import type { LoadReport } from '../rules';
import type { Projection } from './projection';
import { rectAround } from './rects';
import { sceneOf } from './scene';
import type { Rect, Role } from './shapes';
import { circlePath, linePath, type Sheet } from './sheet';

const CG_RADIUS = 5;
const TICK = 4;
export const BAND_THICKNESS = 5;
/** In font sizes. */
const LEAST_TICK_GAP = 4.4;
/** With more ticks than this across the drawing, every other one has a figure. */
const MOST_FIGURES = 8;

/** The quartered disc that marks a centre of gravity. Returns the room that it takes. */
export function drawCgMark(sheet: Sheet, x: number, y: number): Rect {
  const r = CG_RADIUS;
  const quarter = (side: number): string =>
    `${linePath([x, y, x + side * r, y])}a${r} ${r} 0 0 1 ${-side * r} ${side * r}Z`;
  sheet.path('cgDisc', circlePath(x, y, r + 1));
  sheet.path('cgQuarters', quarter(1) + quarter(-1));
  return rectAround(x, y, 2 * r + 2, 2 * r + 2);
}

/** A vertical dimension line at the right edge, with a tick at each end. Returns the room that it takes. */
export function drawDimension(sheet: Sheet, top: number, bottom: number): Rect {
  const x = sheet.width - TICK - 1;
  const tick = (y: number): string => linePath([x - TICK, y, x + TICK, y]);
  sheet.path('dimension', linePath([x, top, x, bottom]) + tick(top) + tick(bottom));
  return { left: x - TICK, right: x + TICK, top, bottom };
}

/** The view's name on the left, and a figure on the right: under the name if they would meet. */
export function drawHeading(sheet: Sheet, name: string, figure: string, role: Role = 'figure'): number {
  const { rowHeight, width } = sheet;
  const { right } = sheet.text('heading', name, 0, rowHeight / 2, 'start');
  const rows = right + sheet.textWidth(figure) + TICK > width ? 2 : 1;
  sheet.text(role, figure, width, (rows - 0.5) * rowHeight, 'end');
  return rows * rowHeight;
}

/** The smallest of 1, 2, 5, 10, 20... that is at least `least`. */
function roundStep(least: number): number {
  let power = 1;
  while (power * 5 < least) power *= 10;
  return power * ([1, 2].find((step) => step * power >= least) ?? 5);
}

/** A scale from the front of the deck, with the band that the CG should lie in. Returns its foot. */
export function drawRuler(
  sheet: Sheet,
  projection: Projection,
  report: LoadReport,
  units: Units,
  top: number,
): number {
  const { lengthIn } = report.vehicle;
  const [unitIn, sign] = units === 'metric' ? [1000 / MM_PER_IN, ' m'] : [IN_PER_FT, ' ft'];
  const step = roundStep((LEAST_TICK_GAP * sheet.fontSize) / (projection.scale * unitIn));
  const y = top + BAND_THICKNESS + 2;
  const textY = y + TICK + sheet.rowHeight / 2;
  const { fromIn, toIn } = sceneOf(report).balanced;
  const left = projection.x(Math.max(0, fromIn));
  const right = projection.x(Math.min(lengthIn, toIn));
  if (fromIn <= toIn)
    sheet.rect('band', { left, right: Math.max(right, left + 1), top: y - BAND_THICKNESS, bottom: y });

  let ticks = linePath([projection.x(0), y, projection.x(lengthIn), y]);
  const figureStep = sheet.width / (projection.scale * unitIn * step) > MOST_FIGURES ? 2 * step : step;
  const first = Math.max(0, Math.ceil(-projection.x(0) / (projection.scale * unitIn * step)));
  for (
    let at = first * step;
    at * unitIn <= lengthIn && projection.x(at * unitIn) <= sheet.width;
    at += step
  ) {
    const x = projection.x(at * unitIn);
    ticks += linePath([x, y, x, y + TICK]);
    if (at % figureStep > 0) continue;
    const text = at ? formatNumber(at) + sign : '0';
    const half = sheet.textWidth(text) / 2;
    if (x >= half && x + half <= sheet.width) sheet.text('note', text, x, textY);
  }
  sheet.path('dimension', ticks);
  const cgX = projection.x(report.cgFromFrontIn);
  sheet.path('cgDisc', `${linePath([cgX, y, cgX - 5, y - 8, cgX + 5, y - 8])}Z`);
  return textY + sheet.rowHeight / 2 + TICK;
}
