import type { Unlabelled } from './labels';
import { centreOf, clamp } from './rects';
import { circlePath, linePath, type Sheet } from './sheet';

const GAP = 4;
/** A leader that leans farther than this is too hard to follow. */
const MOST_LEAN = 30;

/** A row beside the deck for the numbers of small pieces. */
export interface Lane {
  y: number;
  /** Where its free room starts. */
  left: number;
  taken: { left: number; right: number }[];
}

/** The free place in the lane nearest to `x`, if there is one within reach. */
function nearestPlace(sheet: Sheet, lane: Lane, x: number, width: number, reach: number): number | undefined {
  const half = width / 2 + GAP;
  const least = lane.left + half;
  const most = sheet.width - width / 2;
  const places = [clamp(x, least, most)];
  for (const { left, right } of lane.taken) places.push(left - half, right + half);
  return places
    .filter((at) => at >= least && at <= most && Math.abs(at - x) <= reach)
    .filter((at) => lane.taken.every(({ left, right }) => at <= left - half || at >= right + half))
    .sort((a, b) => Math.abs(a - x) - Math.abs(b - x))[0];
}

/** Points to pieces from the nearer lane that has room. Returns the keys of those that found none. */
export function drawCallouts(sheet: Sheet, unlabelled: Unlabelled[], lanes: Lane[]): string[] {
  const isSelected = ({ piece }: Unlabelled): boolean => piece.role === 'selectedPiece';
  const selectedFirst = unlabelled.filter(isSelected).concat(unlabelled.filter((item) => !isSelected(item)));
  const unnumbered: string[] = [];
  for (const item of selectedFirst) {
    const { piece, text } = item;
    const { left, right } = piece.rect;
    const x = (Math.max(0, left) + Math.min(sheet.width, right)) / 2;
    const { y } = centreOf(piece.rect);
    const width = sheet.textWidth(text);
    const reach = isSelected(item) ? sheet.width : MOST_LEAN + width / 2;
    const found = [...lanes]
      .sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y))
      .map((lane) => ({ lane, at: nearestPlace(sheet, lane, x, width, reach) }))
      .find(({ at }) => at !== undefined);
    if (found?.at === undefined) {
      unnumbered.push(...item.keys);
      continue;
    }
    const { lane, at } = found;
    const edge = lane.y + (Math.sign(y - lane.y) * (sheet.fontSize + 1)) / 2;
    sheet.path('leader', linePath([at, edge, x, y]) + circlePath(x, y, 1));
    const bounds = sheet.text('number', text, at, lane.y);
    lane.taken.push(bounds);
    sheet.targets.push({ key: piece.box.key, bounds });
  }
  return unnumbered;
}
