import { isOver } from '../model';
import { cribUnder, type Box, type Segment, type Vehicle } from '../rules';
import type { Projection } from './projection';
import type { Span } from './shapes';
import { linePath, rectPath } from './sheet';

const TIMBER_SPACING_IN = 240;
const MOST_TIMBERS = 6;
const BOOM_GAP_IN = 6;
/** The least and the most of a piece's height that is drawn clear under its boom. */
const CLEAR_SHARE = { least: 0.4, most: 0.9 };
const LEVELLER_FOOT_IN = 9;

/** The room under the part of a piece that lies beyond its bearing length. */
export interface Clearing extends Span {
  highIn: number;
}

/** A list gives no boom's shape, so it is drawn just high enough to pass over `frame`. */
export function clearingOf(box: Box, frame: readonly Segment[]): Clearing | null {
  const { bearingIn, lengthIn, heightIn } = box.piece;
  if (!bearingIn || box.pose.rotated || !isOver(lengthIn, bearingIn)) return null;
  const fromIn = box.pose.reversed ? box.xIn : box.xIn + bearingIn;
  const toIn = fromIn + lengthIn - bearingIn;
  const under = frame.filter(({ startIn, endIn }) => startIn < toIn && endIn > fromIn);
  const clearIn = Math.max(
    box.bottomIn + CLEAR_SHARE.least * heightIn,
    ...under.map((part) => part.heightIn + BOOM_GAP_IN),
  );
  return { fromIn, toIn, highIn: Math.min(clearIn, box.bottomIn + CLEAR_SHARE.most * heightIn) };
}

/** Evenly along the part of the piece that has something to stand on. */
function bearingPoints(box: Box, clearing: Clearing | null, vehicle: Vehicle): number[] {
  const fromIn = clearing && box.pose.reversed ? clearing.toIn : box.xIn;
  const endIn = clearing && !box.pose.reversed ? clearing.fromIn : box.xIn + box.alongIn;
  const lengthIn = (box.base || endIn < vehicle.lengthIn ? endIn : vehicle.lengthIn) - fromIn;
  const count = Math.min(MOST_TIMBERS, 2 + Math.floor(lengthIn / TIMBER_SPACING_IN));
  const points: number[] = [];
  for (let i = 0; i < count; i++) points.push(fromIn + lengthIn * (0.15 + (0.7 * i) / (count - 1)));
  return points;
}

interface Standing {
  box: Box;
  clearing: Clearing | null;
}

export function cribbingPath({ box, clearing }: Standing, vehicle: Vehicle, projection: Projection): string {
  const height = cribUnder(box.piece, vehicle) * projection.scale;
  if (height === 0) return '';
  const top = projection.y(box.bottomIn);
  const half = Math.min((box.alongIn * projection.scale) / 8, Math.max(1.5, 0.75 * height));
  let d = '';
  for (const pointIn of bearingPoints(box, clearing, vehicle)) {
    const x = projection.x(pointIn);
    d += rectPath({ left: x - half, right: x + half, top, bottom: top + height });
  }
  return d;
}

/** A stand under each of the piece's timbers that lies over a lower deck. */
export function levellersPath({ box, clearing }: Standing, vehicle: Vehicle, projection: Projection): string {
  if (box.support.reach !== 'levellers') return '';
  const levelIn = box.support.segment.heightIn;
  const top = projection.y(levelIn);
  const foot = LEVELLER_FOOT_IN * projection.scale;
  let d = '';
  for (const pointIn of bearingPoints(box, clearing, vehicle)) {
    const deck = vehicle.segments.find(({ endIn }) => pointIn <= endIn);
    if (!deck || !isOver(levelIn, deck.heightIn)) continue;
    const [x, y] = [projection.x(pointIn), projection.y(deck.heightIn)];
    d += `${linePath([x - foot, y, x - foot / 2, top, x + foot / 2, top, x + foot, y])}Z`;
  }
  return d;
}
