import type { Item } from '../packing/item';
import type { Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import type { Yard } from '../yard';
import { cannotFit } from './cannot-fit';
import { packTrial, type Leeway } from './trial';

const leeway: Leeway = { spare: 0, dropped: null };

function packEvery(yard: Yard, rig: Rig, items: Item | null, parent: Stowage | null): Stowage | null {
  yard.effort.work += 3;
  if (cannotFit(rig, items)) return null;
  let governor: Item | null = null;
  if (rig.governor !== null) {
    let before: Item | null = null;
    for (governor = items; governor !== null && governor.kind !== rig.governor.kind; governor = governor.next)
      before = governor;
    if (governor === null) return null;
    if (before === null) items = governor.next;
    else before.next = governor.next;
  }
  leeway.dropped = null;
  const packed = packTrial(yard, rig, governor, items, leeway, parent);
  return leeway.dropped === null ? packed : null;
}

/** One try at getting all of the items on the rig. */
export function packAll(yard: Yard, rig: Rig, items: readonly Item[]): Stowage | null {
  let linked: Item | null = null;
  for (const item of items) {
    item.next = linked;
    linked = item;
  }
  return packEvery(yard, rig, linked, null);
}

/** One try at packing the load with an item taken off, or one put on, or both. */
export function repackWith(
  yard: Yard,
  load: Stowage,
  going: Item | null,
  coming: Item | null,
): Stowage | null {
  let linked = coming;
  if (coming !== null) coming.next = null;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    if (item === going) continue;
    item.next = linked;
    linked = item;
  }
  return packEvery(yard, load.rig, linked, load);
}
