import { clamp, isOver, TOLERANCE, type LegalLimits, type Piece } from '../../model';
import { allowanceOf, mayOverhangSides, reachFrom } from '../../rules';
import type { Box, Pose, Segment, Vehicle } from '../../rules';
import { carve, type Space } from '../packing/spaces';

/** Less than the rules' tolerance, so that rounding a position does not use up the rest. */
const SLACK = TOLERANCE * 0.8;

/** A stretch along or across the deck. */
export interface Range {
  fromIn: number;
  toIn: number;
}

/** Where a piece's front left corner may lie, clear of the pieces that are aboard. */
export interface Room {
  along: Range;
  across: Range;
  /** Null on the deck. */
  base: Box | null;
  segment: Segment;
}

export function within({ fromIn, toIn }: Range, inches: number): number {
  return clamp(inches, fromIn, toIn);
}

function roomsIn(
  { airIn }: Vehicle,
  area: Space,
  neighbours: readonly Box[],
  pose: Pose,
  on: Pick<Room, 'base' | 'segment'>,
): Room[] {
  const alongIn = pose.alongIn + 2 * airIn;
  const acrossIn = pose.acrossIn + 2 * airIn;
  if (area.x1 - area.x0 < alongIn - SLACK || area.y1 - area.y0 < acrossIn - SLACK) return [];
  const leastIn = Math.min(alongIn, acrossIn) - SLACK;
  let spaces: Space | null = area;
  for (const box of neighbours) {
    const [rearIn, rightIn] = [box.xIn + box.alongIn + airIn, box.yIn + box.acrossIn + airIn];
    spaces = carve(spaces, box.xIn - airIn, box.yIn - airIn, rearIn, rightIn, leastIn);
  }
  const corners = (fromIn: number, spareIn: number): Range => ({
    fromIn: fromIn + airIn,
    toIn: fromIn + airIn + Math.max(0, spareIn),
  });
  const rooms: Room[] = [];
  for (let space = spaces; space !== null; space = space.next) {
    const spareAlongIn = space.x1 - space.x0 - alongIn;
    const spareAcrossIn = space.y1 - space.y0 - acrossIn;
    if (spareAlongIn < -SLACK || spareAcrossIn < -SLACK) continue;
    rooms.push({ ...on, along: corners(space.x0, spareAlongIn), across: corners(space.y0, spareAcrossIn) });
  }
  return rooms;
}

/** Where a footprint must stay so as to leave the load no longer and no wider than the law, the cargo or it alone needs. */
function permitArea(
  { airIn, lengthIn }: Vehicle,
  limits: LegalLimits,
  onDeck: readonly Box[],
  footprint: { alongIn: number; acrossIn: number },
  segment: Segment,
): Omit<Space, 'next'> {
  let [front, rear, left, right] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const box of onDeck) {
    if (box.xIn - airIn < front) front = box.xIn - airIn;
    if (box.yIn - airIn < left) left = box.yIn - airIn;
    if (box.xIn + box.alongIn + airIn > rear) rear = box.xIn + box.alongIn + airIn;
    if (box.yIn + box.acrossIn + airIn > right) right = box.yIn + box.acrossIn + airIn;
  }
  const legal = allowanceOf(null, limits);
  const spanIn = Math.max(legal.spanIn, rear - front, footprint.alongIn);
  const widthIn = Math.max(legal.widthIn, right - left, footprint.acrossIn);
  const endIn = Math.max(legal.lengthIn, lengthIn, rear, segment.startIn + footprint.alongIn);
  return { x0: rear - spanIn, x1: Math.min(front + spanIn, endIn), y0: right - widthIn, y1: left + widthIn };
}

/** The free places on the deck for the piece in this pose. Heights and weights are left to the rules. */
export function roomsOnDeck(
  vehicle: Vehicle,
  limits: LegalLimits,
  onDeck: readonly Box[],
  piece: Piece,
  pose: Pose,
): Room[] {
  const alongIn = pose.alongIn + 2 * vehicle.airIn;
  const acrossIn = pose.acrossIn + 2 * vehicle.airIn;
  const overhangIn = Math.max(0, acrossIn - vehicle.widthIn) / 2;
  if (isOver(2 * overhangIn, 0) && !mayOverhangSides(vehicle, piece, pose)) return [];
  return vehicle.segments.flatMap((segment) => {
    const way = reachFrom(vehicle, segment, pose);
    const area: Space = {
      x0: segment.startIn,
      x1: way ? way.latestStartIn + alongIn : segment.endIn,
      y0: -overhangIn,
      y1: vehicle.widthIn + overhangIn,
      next: null,
    };
    if (vehicle.kind === 'truck') {
      const allowed = permitArea(vehicle, limits, onDeck, { alongIn, acrossIn }, segment);
      [area.x0, area.y0] = [Math.max(area.x0, allowed.x0), Math.max(area.y0, allowed.y0)];
      [area.x1, area.y1] = [Math.min(area.x1, allowed.x1), Math.min(area.y1, allowed.y1)];
    }
    return roomsIn(vehicle, area, onDeck, pose, { base: null, segment });
  });
}

/** The free places on top of `base`, which already carries `riders`. */
export function roomsOnTop(vehicle: Vehicle, base: Box, riders: readonly Box[], pose: Pose): Room[] {
  const { airIn } = vehicle;
  const area: Space = {
    x0: base.xIn - airIn,
    x1: base.xIn + base.alongIn + airIn,
    y0: base.yIn - airIn,
    y1: base.yIn + base.acrossIn + airIn,
    next: null,
  };
  return roomsIn(vehicle, area, riders, pose, { base, segment: base.support.segment });
}
