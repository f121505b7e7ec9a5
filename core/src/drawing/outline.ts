import type { Segment } from '../rules';
import type { Role, Span } from './shapes';

/**
 * A part of a vehicle, in inches. x runs back from the front of the deck. The other axis runs up: from the
 * road or the cargo floor in the side view, and from the deck's left edge in the top view.
 */
export type Part = { role: Role; points: number[] } | { role: Role; x: number; up: number; radius: number };

export interface Profile {
  parts: Part[];
  lowIn: number;
  highIn: number;
}

export interface Outline extends Span {
  top: Profile;
  side: Profile;
  /** The middles of the steer axle, the drives and the trailer's axles; none on a barge. */
  axleGroupsIn: number[];
  /** What a boom must pass over: the deck's segments, and any bogie behind them. */
  frame: Segment[];
}

export function slab(role: Role, fromIn: number, toIn: number, lowIn: number, highIn: number): Part {
  return { role, points: [fromIn, lowIn, toIn, lowIn, toIn, highIn, fromIn, highIn] };
}

/** Mirrors pairs of x and half-width about the centre line, for the top view. */
export function symmetric(role: Role, centreIn: number, half: [x: number, halfWidth: number][]): Part {
  const right = half.flatMap(([x, halfWidth]) => [x, centreIn + halfWidth]);
  const left = [...half].reverse().flatMap(([x, halfWidth]) => [x, centreIn - halfWidth]);
  return { role, points: [...right, ...left] };
}
