import type { Axis, Pile } from './layout';
import { TOUCHING } from './slide';

/** Piles between two clear cuts across the deck. A bay can change places with another, or be mirrored. */
export interface Bay {
  piles: Pile[];
  start: number;
  length: number;
  weight: number;
}

export function baysOf(piles: readonly Pile[]): Bay[] {
  const bays: Bay[] = [];
  let bay: Bay | undefined;
  for (const pile of [...piles].sort((a, b) => a.at[0] - b.at[0])) {
    if (!bay || pile.at[0] > bay.start + bay.length - TOUCHING) {
      bay = { piles: [], start: pile.at[0], length: 0, weight: 0 };
      bays.push(bay);
    }
    bay.piles.push(pile);
    bay.length = Math.max(bay.length, pile.at[0] + pile.size[0] - bay.start);
    bay.weight += pile.weight;
  }
  return bays;
}

/** Mirrors the piles about `middle`, with what rests on them. */
export function mirror(piles: readonly Pile[], axis: Axis, middle: number): void {
  for (const pile of piles) {
    pile.at[axis] = 2 * middle - pile.at[axis] - pile.size[axis];
    pile.centre[axis] = pile.size[axis] - pile.centre[axis];
    if (pile.above.length) mirror(pile.above, axis, pile.size[axis] / 2);
  }
}

export function momentOf(piles: readonly Pile[], axis: Axis, about: number): number {
  let moment = 0;
  for (const pile of piles) moment += pile.weight * (pile.at[axis] + pile.centre[axis] - about);
  return moment;
}

/** Lays the bays end to end from `start`, in their order. */
export function lineUp(bays: readonly Bay[], start: number): void {
  for (const bay of bays) {
    for (const pile of bay.piles) pile.at[0] += start - bay.start;
    bay.start = start;
    start += bay.length;
  }
}

/** Swaps and mirrors lined-up bays while that cancels some of `moment`. Returns what is left of it. */
export function reorder(bays: Bay[], moment: number): number {
  const helps = (change: number): boolean => Math.abs(moment + change) < Math.abs(moment) * 0.999;
  for (let pass = 0, changed = true; changed && pass <= bays.length; pass++) {
    changed = false;
    for (let i = 0; i < bays.length; i++) {
      const bay = bays[i];
      const middle = bay.start + bay.length / 2;
      const byMirror = -2 * momentOf(bay.piles, 0, middle);
      if (helps(byMirror)) {
        mirror(bay.piles, 0, middle);
        moment += byMirror;
        changed = true;
      }
      const next = bays[i + 1];
      if (!next) continue;
      const bySwap = bay.weight * next.length - next.weight * bay.length;
      if (!helps(bySwap)) continue;
      lineUp([next, bay], bay.start);
      bays[i] = next;
      bays[i + 1] = bay;
      moment += bySwap;
      changed = true;
    }
  }
  return moment;
}
