import type { Unlabelled } from './labels';
import { centreOf, crosses, overlaps, rectAround, type Point } from './rects';
import type { Rect } from './shapes';
import { circlePath, linePath, type Sheet } from './sheet';

const GAP = 4;
/** A leader that leans farther than this is too hard to follow. */
const MOST_LEAN = 30;
/** With less of the width than this to each leader, they hide more than they tell. */
const WIDTH_PER_LEADER = 36;

interface Callout {
  x: number;
  laneY: number;
  /** Where the leader leaves the number. */
  edgeY: number;
}

/** The place nearest to the piece where its number meets no text and, if `isStrict`, its leader crosses none. */
function findPlace(
  sheet: Sheet,
  text: string,
  piece: Point,
  lanesY: number[],
  isStrict: boolean,
): Callout | null {
  const width = sheet.textWidth(text);
  const reach = isStrict ? MOST_LEAN + width / 2 : sheet.width;
  for (const laneY of [...lanesY].sort((a, b) => Math.abs(a - piece.y) - Math.abs(b - piece.y))) {
    const edgeY = laneY + Math.sign(piece.y - laneY) * (sheet.fontSize / 2 + 1);
    for (let lean = 0; lean <= reach; lean = lean > 0 ? -lean : GAP - lean) {
      const x = piece.x + lean;
      if (x < width / 2 || x > sheet.width - width / 2) continue;
      const room = rectAround(x, laneY, width + 2 * GAP, sheet.fontSize);
      const isBlocked = (taken: Rect): boolean =>
        overlaps(taken, room) || (isStrict && crosses(taken, { x, y: edgeY }, piece));
      if (!sheet.written.some(isBlocked)) return { x, laneY, edgeY };
    }
  }
  return null;
}

/** Numbers small pieces in a lane beside the deck, with leaders. Returns the keys of those that found none. */
export function drawCallouts(sheet: Sheet, unlabelled: Unlabelled[], lanesY: number[]): string[] {
  const isSelected = ({ piece }: Unlabelled): boolean => piece.role === 'selectedPiece';
  // A sliver at the edge of a zoomed view gets its number when the rest of it comes in.
  const others = unlabelled.filter((item) => {
    const { x } = centreOf(item.piece.rect);
    return !isSelected(item) && x >= 0 && x <= sheet.width;
  });
  const isCrowded = others.length * WIDTH_PER_LEADER > sheet.width;
  const unnumbered = isCrowded ? others.flatMap((item) => item.keys) : [];
  for (const item of unlabelled.filter(isSelected).concat(isCrowded ? [] : others)) {
    const { piece, text } = item;
    const { left, right } = piece.rect;
    const point = { x: (Math.max(0, left) + Math.min(sheet.width, right)) / 2, y: centreOf(piece.rect).y };
    const place =
      findPlace(sheet, text, point, lanesY, true) ??
      (isSelected(item) && findPlace(sheet, text, point, lanesY, false));
    if (!place) {
      unnumbered.push(...item.keys);
      continue;
    }
    sheet.path(
      'leader',
      linePath([place.x, place.edgeY, point.x, point.y]) + circlePath(point.x, point.y, 1),
    );
    sheet.targets.push({ key: piece.box.key, bounds: sheet.text('number', text, place.x, place.laneY) });
  }
  return unnumbered;
}
