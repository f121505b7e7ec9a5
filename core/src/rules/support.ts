import { isOver, TOLERANCE, type Piece } from '../model';
import { traitsOf, type Pose } from './traits';
import { longestSegmentIn, type Segment, type Vehicle } from './vehicle';

/** How a piece that is longer than every segment rides: past the tail, over levellers, or on its bearing length. */
export type Reach = 'tail' | 'levellers' | 'bearing';

/** What a stack stands on. It takes the segment's height. */
export interface Support {
  segment: Segment;
  /** Null within the segment. */
  reach: Reach | null;
  /** False where the piece is off the deck, across a step, or too far past the tail. */
  holds: boolean;
}

/** The way that the pose may reach rearwards from the segment, and the furthest back that its footprint may start. */
export function reachFrom(
  vehicle: Vehicle,
  segment: Segment,
  pose: Pose,
  startIn = segment.startIn,
): { reach: Reach; latestStartIn: number } | null {
  const alongIn = pose.alongIn + 2 * vehicle.airIn;
  if (vehicle.kind === 'barge' || vehicle.roof || isOver(pose.acrossIn, pose.alongIn)) return null;
  if (!isOver(alongIn, longestSegmentIn(vehicle))) return null;
  const byTailIn = vehicle.lengthIn + vehicle.maxOverhangIn - alongIn;
  const byBearingIn = pose.bearingIn === null ? -Infinity : segment.endIn - vehicle.airIn - pose.bearingIn;
  if (!isOver(startIn, byBearingIn)) {
    return { reach: 'bearing', latestStartIn: Math.min(byTailIn, byBearingIn) };
  }
  const { segments, equipment } = vehicle;
  if (equipment.type === 'doubleDrop') return null;
  const latestStartIn = Math.min(byTailIn, segment.endIn - 1);
  if (segment === segments[segments.length - 1]) return { reach: 'tail', latestStartIn };
  const isNeck = segment === segments[0] && segments.every(({ heightIn }) => heightIn <= segment.heightIn);
  return equipment.levellers && isNeck ? { reach: 'levellers', latestStartIn } : null;
}

/** The support of a piece on the deck whose own front edge is at `xIn`. */
export function supportOf(vehicle: Vehicle, pose: Pose, xIn: number): Support {
  const startIn = xIn - vehicle.airIn;
  let segment = vehicle.segments[0];
  for (const other of vehicle.segments) if (other.startIn <= startIn + TOLERANCE) segment = other;
  if (isOver(0, startIn)) return { segment, reach: null, holds: false };
  if (!isOver(xIn + pose.alongIn + vehicle.airIn, segment.endIn))
    return { segment, reach: null, holds: true };
  const way = reachFrom(vehicle, segment, pose, startIn);
  return { segment, reach: way && way.reach, holds: way !== null && !isOver(startIn, way.latestStartIn) };
}

/** On an open truck deck, a piece too wide every way that it may turn rides centred, narrow side across if it can. */
export function mayOverhangSides(vehicle: Vehicle, piece: Piece, pose: Pose): boolean {
  if (vehicle.kind === 'barge' || vehicle.roof) return false;
  return !isOver(pose.acrossIn, pose.alongIn) || traitsOf(piece).poses.length === 1;
}
