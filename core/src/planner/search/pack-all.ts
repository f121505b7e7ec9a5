import { isAcceptable } from '../balance/accept';
import { startLoad, type Context } from '../context';
import { PER_ITEM_PACKED, PER_LOOK } from '../costs';
import { isPauseDue, type Steps } from '../effort';
import { linked, type Item } from '../packing/item';
import { place, type Style } from '../packing/place';
import type { Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { cannotFit } from './cannot-fit';
import { noLeeway, packTrial } from './trial';

const leeway = noLeeway();

function packEvery(
  context: Context,
  rig: Rig,
  items: Item | null,
  parent: Stowage | null,
  isLow: boolean,
): Stowage | null {
  context.effort.work += PER_ITEM_PACKED;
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
  const packed = packTrial(context, rig, governor, items, leeway, parent, isLow);
  return leeway.dropped === null ? packed : null;
}

/** One try at an acceptable load of all the items on the rig; `isLow` fills the floor before it stacks. */
export function packAll(context: Context, rig: Rig, items: readonly Item[], isLow = false): Stowage | null {
  return packEvery(context, rig, linked(items), null, isLow);
}

/** Packs the items in the order given, with pauses, for loads so crowded that one trial would hold up the screen. */
export function* packInOrder(
  context: Context,
  rig: Rig,
  items: readonly Item[],
  style: Style,
): Steps<Stowage | null> {
  const governor = items.find((item) => item.kind === rig.governor?.kind) ?? null;
  const stowage = startLoad(context, rig, governor);
  for (const item of items) {
    const { looks } = stowage;
    if (item !== governor && !place(stowage, item, style, 1)) return null;
    context.effort.work += 3 * PER_ITEM_PACKED + (stowage.looks - looks) * PER_LOOK;
    if (isPauseDue(context.effort)) yield;
  }
  return isAcceptable(context, stowage) ? stowage : null;
}

/** One try at packing the load with an item taken off, or one put on, or both. */
export function repackWith(
  context: Context,
  load: Stowage,
  going: Item | null,
  coming: Item | null,
): Stowage | null {
  let items = coming;
  if (coming !== null) coming.next = null;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    if (item === going) continue;
    item.next = items;
    items = item;
  }
  return packEvery(context, load.rig, items, load, false);
}
