import { traitsOf, type Box } from '../rules';
import type { Sighting } from './projection';
import { centreOf, heightOf, rectAround, widthOf } from './rects';
import type { Rect } from './shapes';
import { linePath, type Sheet } from './sheet';

const SIZE = 7;
const INSET = 2;

/** Whether the load changes if the piece is set down the other way round. */
export function hasFrontEnd({ piece, pose }: Box): boolean {
  return pose.reversed || traitsOf(piece).isLopsided || !!piece.bearingIn;
}

/** An arrowhead that points along `across` and `down`, one of which is 0. Returns the room that it takes. */
export function drawArrowhead(
  sheet: Sheet,
  x: number,
  y: number,
  across: number,
  down: number,
  size = SIZE,
): Rect {
  const [dx, dy] = [(across * size) / 2, (down * size) / 2];
  sheet.path(
    'frontEnd',
    `${linePath([x + dx, y + dy, x - dx - dy, y - dy - dx, x - dx + dy, y - dy + dx])}Z`,
  );
  return rectAround(x, y, size, size);
}

/** Marks the piece's front end where that matters and the view shows it, and adds the mark to `obstacles`. */
export function drawFrontMark(
  sheet: Sheet,
  piece: Sighting,
  from: 'above' | 'the side',
  obstacles: Rect[],
): void {
  const { box, rect } = piece;
  if (piece.role === 'otherTier' || !hasFrontEnd(box) || (box.pose.rotated && from === 'the side')) return;
  // Unreversed, it faces forward, or when turned the vehicle's left, which is at the foot of the top view.
  const way = box.pose.reversed ? -1 : 1;
  const [across, down] = box.pose.rotated ? [0, way] : [-way, 0];
  const size = Math.min(SIZE, widthOf(rect) / 2, heightOf(rect));
  const reach = (extent: number): number => Math.max(0, (extent - size) / 2 - INSET);
  const { x, y } = centreOf(rect);
  obstacles.push(
    drawArrowhead(
      sheet,
      x + across * reach(widthOf(rect)),
      y + down * reach(heightOf(rect)),
      across,
      down,
      size,
    ),
  );
}
