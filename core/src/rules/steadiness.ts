import { TOLERANCE } from '../model';
import type { Box } from './boxes';
import type { Vehicle } from './vehicle';

/** A piece and what it carries may stand this many times as high as its narrow side. */
export const MAX_SLENDERNESS = 3;
/** Footprints this near each other lean together. */
export const TOUCHING_IN = 1;

/** A piece with all that it carries, as the steadiness rule sees it. Edges are its footprint's. */
export interface Column {
  front: number;
  rear: number;
  left: number;
  right: number;
  /** Its underside, and the top of what it carries, above the segment that it stands on. */
  bottom: number;
  peak: number;
  /** Columns on different segments do not lean together. */
  level: number;
  carries: boolean;
  below: Column | null;
  /** A load's columns are linked from the last, since arrays are slow on Hermes. */
  previous: Column | null;
}

export function mayTopple(vehicle: Vehicle): boolean {
  return vehicle.roof === null;
}

function isUnder(lower: Column, upper: Column): boolean {
  let column = upper.below;
  while (column !== null && column !== lower) column = column.below;
  return column !== null;
}

/**
 * The width that steadies the column: its own, with that of the neighbours that touch it side by side along half its
 * length and stand a third of the way up it. The planner calls this often, so it stops at `enoughIn`.
 */
export function steadyingWidthIn(
  column: Column,
  last: Column | null,
  airIn: number,
  enoughIn: number,
): number {
  const { front, rear, left, right, level } = column;
  const liesAlong = right - left <= rear - front;
  const from = liesAlong ? front : left;
  const to = liesAlong ? rear : right;
  const half = (to - from) / 2 - TOLERANCE;
  const third = column.bottom + (column.peak - column.bottom) / 3;
  const wanted = enoughIn + 2 * airIn;
  let near = liesAlong ? left : front;
  let far = liesAlong ? right : rear;
  for (let grew = true; grew && far - near < wanted;) {
    grew = false;
    for (let other = last; other !== null; other = other.previous) {
      const start = liesAlong ? other.left : other.front;
      const end = liesAlong ? other.right : other.rear;
      if ((start >= near && end <= far) || start > far + TOUCHING_IN || end < near - TOUCHING_IN) continue;
      if (other.bottom > third || other.peak < third - TOLERANCE || other.level !== level) continue;
      const otherFrom = liesAlong ? other.front : other.left;
      const otherTo = liesAlong ? other.rear : other.right;
      const shared = (otherTo < to ? otherTo : to) - (otherFrom > from ? otherFrom : from);
      if (shared < half || isUnder(other, column)) continue;
      if (start < near) near = start;
      if (end > far) far = end;
      grew = true;
    }
  }
  return far - near - 2 * airIn;
}

/** The least width that keeps the column steady; 0 where it carries nothing. */
export function widthNeededIn(column: Column): number {
  return column.carries ? (column.peak - column.bottom - TOLERANCE) / MAX_SLENDERNESS : 0;
}

/** Tells the columns under a new one how high they now stand. */
export function raisePeaks(column: Column): void {
  const { peak } = column;
  for (let under = column.below; under !== null && under.peak < peak; under = under.below) {
    under.peak = peak;
    under.carries = true;
  }
}

/** One column for each box. Each base must come before what rests on it. */
export function columnsOf(boxes: readonly Box[], airIn: number): Column[] {
  const columns = new Map<Box | null, Column>();
  let previous: Column | null = null;
  for (const box of boxes) {
    const column: Column = {
      front: box.xIn - airIn,
      rear: box.xIn + box.alongIn + airIn,
      left: box.yIn - airIn,
      right: box.yIn + box.acrossIn + airIn,
      bottom: box.placement.zIn,
      peak: box.placement.zIn + box.piece.heightIn,
      level: box.support.segment.startIn,
      carries: false,
      below: columns.get(box.base) ?? null,
      previous,
    };
    raisePeaks(column);
    columns.set(box, column);
    previous = column;
  }
  return [...columns.values()];
}
