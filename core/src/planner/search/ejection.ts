import type { Item } from '../packing/item';
import type { Spot } from '../packing/stowage';
import { SLOT_MASK } from './search';

/** What must come off a load to let others on, and the answer. One is reused, to spare an allocation a move. */
export interface Ejection {
  weightOver: number;
  bulkOver: number;
  /** The hash of the load with the entrants aboard and nobody gone. */
  fullHash: number;
  /** The most that the ejected items may be worth. */
  mostValue: number;
  first: Item | null;
  second: Item | null;
}

/** Finds the cheapest one or two items whose ejection frees enough, and gives a set that has not kept failing. */
export function chooseEjected(
  ejection: Ejection,
  last: Spot | null,
  governor: Item | null,
  entrant: Item,
  failures: Uint8Array,
  patience: number,
): void {
  const { weightOver: weight, bulkOver: bulk, fullHash: hash } = ejection;
  const entrantKind = entrant.kind;
  let cheapest = ejection.mostValue;
  for (let spot = last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    const value = item.value;
    if (value > cheapest || item === governor || item.kind === entrantKind) continue;
    const weightLeft = weight - item.weight;
    const bulkLeft = bulk - item.bulk;
    if (weightLeft <= 0 && bulkLeft <= 0 && failures[(hash - item.hash) & SLOT_MASK] < patience) {
      cheapest = value;
      ejection.first = item;
      ejection.second = null;
      continue;
    }
    for (let other = spot.previous; other !== null; other = other.previous) {
      const second = other.item;
      if (value + second.value > cheapest || second.bulk < bulkLeft || second.weight < weightLeft) continue;
      if (second === governor || failures[(hash - item.hash - second.hash) & SLOT_MASK] >= patience) continue;
      cheapest = value + second.value;
      ejection.first = item;
      ejection.second = second;
    }
  }
}
