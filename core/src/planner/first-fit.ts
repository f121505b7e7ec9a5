import { isPauseDue, type Steps } from './effort';
import type { Item } from './packing/item';
import { place, PLAIN_STYLE } from './packing/place';
import type { Rig } from './packing/rig';
import { startStowage, type Stowage } from './packing/stowage';
import { rigsFor, type Yard } from './yard';

function roomierFirst(a: Rig, b: Rig): number {
  return Number(a.isBroker) - Number(b.isBroker) || b.area * b.payload - a.area * a.payload;
}

/** A new load for the item, on an own truck if one is free; null if nothing that is left can take it. */
export function openLoad(yard: Yard, item: Item, run = 1): Stowage | null {
  const [rig] = rigsFor(yard, item)
    .filter(({ supply }) => supply.left > 0)
    .sort(roomierFirst);
  if (!rig) return null;
  rig.supply.left -= 1;
  const load = startStowage(rig, item, yard.minSide);
  if (!rig.governor) place(load, item, PLAIN_STYLE, run);
  return load;
}

/** First-fit decreasing by footprint. Adds to `loads`, and returns the items that found no place. */
export function* firstFit(yard: Yard, items: readonly Item[], loads: Stowage[]): Steps<Item[]> {
  const { effort } = yard;
  // Permit pieces go first, since each sets its load's allowance.
  const queue = [...items.filter((item) => item.needsPermit), ...items.filter((item) => !item.needsPermit)];
  const stranded: Item[] = [];
  let at = 0;
  let runEnd = 0;
  for (let i = 0; i < queue.length; i++) {
    const item = queue[i];
    // A twin need not try the loads that refused the piece before it.
    if (i === runEnd) at = 0;
    while (queue[runEnd]?.kind === item.kind) runEnd += 1;
    const from = at;
    while (at < loads.length && !place(loads[at], item, PLAIN_STYLE, runEnd - i)) at += 1;
    effort.work += 10 + (at - from) * 0.5;
    if (at === loads.length) {
      const load = openLoad(yard, item, runEnd - i);
      if (load) loads.push(load);
      else stranded.push(item);
    }
    if (isPauseDue(effort)) yield;
  }
  return stranded;
}
