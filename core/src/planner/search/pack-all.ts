import { isPauseDue, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE } from '../packing/place';
import type { Rig } from '../packing/rig';
import { startStowage, type Stowage } from '../packing/stowage';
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

/** Packs the items in the order given, with pauses, for loads so crowded that one trial would hold up the screen. */
export function* packInOrder(yard: Yard, rig: Rig, items: readonly Item[]): Steps<Stowage | null> {
  const governor = items.find((item) => item.kind === rig.governor?.kind) ?? null;
  const stowage = startStowage(rig, governor, yard.minSide);
  for (const item of items) {
    const { looks } = stowage;
    if (item !== governor && !place(stowage, item, PLAIN_STYLE, 1)) return null;
    yard.effort.work += 10 + (stowage.looks - looks) * 0.33;
    if (isPauseDue(yard.effort)) yield;
  }
  return stowage;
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
