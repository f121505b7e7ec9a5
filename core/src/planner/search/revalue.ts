import { PER_ITEM_ATTEMPTED } from '../costs';
import type { Effort } from '../effort';
import type { Stowage } from '../packing/stowage';

/** A load is taken to be full where this share of the loads are worth less. */
const FULL_FROM = 0.6;
/** The share of a load's shortfall that one call makes up. */
const RATE = 0.2;

export function worthAboard(load: Stowage): number {
  let worth = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) worth += spot.item.worth;
  return worth;
}

/**
 * Learns which kinds are harder to place than their size says. Every load takes one truck, so each should be worth the
 * same: a load's shortfall is put down to its pieces, the largest most.
 */
export function revalue(loads: readonly Stowage[], effort: Effort): void {
  const worths = loads.map(worthAboard);
  const full = [...worths].sort((a, b) => a - b)[Math.floor(FULL_FROM * loads.length)];
  const blames: number[] = [];
  const counts: number[] = [];
  loads.forEach((load, i) => {
    let squares = 0;
    for (let spot = load.last; spot !== null; spot = spot.previous)
      squares += spot.item.worth * spot.item.worth;
    for (let spot = load.last; spot !== null; spot = spot.previous) {
      const { kind, worth } = spot.item;
      blames[kind] = (blames[kind] ?? 0) + (squares > 0 ? ((full - worths[i]) * worth * worth) / squares : 0);
      counts[kind] = (counts[kind] ?? 0) + 1;
    }
    effort.work += 2 * PER_ITEM_ATTEMPTED * (load.count + 1);
  });
  for (const load of loads) {
    for (let spot = load.last; spot !== null; spot = spot.previous) {
      const { item } = spot;
      const change = (RATE * blames[item.kind]) / counts[item.kind];
      item.worth += change;
      item.value += change;
    }
  }
}
