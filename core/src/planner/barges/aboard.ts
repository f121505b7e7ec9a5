import { addAt, addEitherSide, FEW_AFLOAT, SETTLES_QUICKLY } from '../balance/accept';
import { layoutOf } from '../balance/layout';
import { levelSlots } from '../balance/level-slots';
import { liesInWindow, steerInto, windowOf } from '../balance/settle';
import type { Context } from '../context';
import { PER_ITEM_PACKED, PER_LOOK } from '../costs';
import type { Item } from '../packing/item';
import { findSlot, PLAIN_STYLE, type Style } from '../packing/place';
import { admits } from '../packing/rig';
import { reopen, type Stowage } from '../packing/stowage';
import { openLoad } from '../search/open-load';

/** The heaviest pieces come first, so they are sent to both ends and sides in turn. */
export const BARGE_STYLE: Style = { ...PLAIN_STYLE, rear: 0, outward: true };
/** No stowage of many pieces is found past this share of the floor. */
const FULLEST = 0.92;
/** Places tried for one piece, besides the tightest. */
const LEVEL_TRIES = 3;

/** The load with its pieces where they settle, so that it is level as it lies. */
export function settledInPlace(context: Context, load: Stowage): Stowage {
  const window = windowOf(load);
  if (load.settledBy < 0 || liesInWindow(load, window)) return load;
  const layout = layoutOf(load, context.effort);
  // A little inside the window, which narrows as cargo is added.
  const [middle, along] = [(window.fromIn + window.toIn) / 2, (window.toIn - window.fromIn) / 2];
  steerInto(layout, window, load.settledBy);
  if (!load.leans)
    steerInto(layout, { fromIn: middle - along / 2, toIn: middle + along / 2, sideIn: window.sideIn / 2 }, 0);
  const settled = reopen(load, context.minSide, load.isCareful, layout.blocks);
  context.effort.work += load.count * (PER_ITEM_PACKED + PER_LOOK * load.count);
  return settled;
}

function addToBarge(context: Context, load: Stowage, item: Item): boolean {
  if (addEitherSide(context, load, item, BARGE_STYLE)) return true;
  // Where there is room, it was the balance, the stability or the bridge that refused.
  if (!findSlot(load, item, BARGE_STYLE, 1)) return false;
  return levelSlots(context, load, item)
    .slice(0, LEVEL_TRIES)
    .some((slot) => addAt(context, load, item, slot));
}

/** Adds the item to the first barge that stays level with it, sliding but not repacking what is aboard. */
export function placeAboard(context: Context, loads: Stowage[], item: Item): boolean {
  const at = loads.findIndex((load) => addToBarge(context, load, item));
  if (at >= 0 && loads[at].count > SETTLES_QUICKLY) loads[at] = settledInPlace(context, loads[at]);
  return at >= 0;
}

export function placeOrOpen(context: Context, loads: Stowage[], item: Item): boolean {
  if (placeAboard(context, loads, item)) return true;
  const load = context.supplies.some(({ left }) => left > 0) ? openLoad(context, item) : null;
  if (load) loads.push(load);
  return load !== null;
}

/** Whether the sums leave the item any chance aboard. */
export function hasHope(loads: readonly Stowage[], item: Item): boolean {
  const spareWeight = loads.reduce((spare, load) => spare + load.spareWeight, 0);
  const spareFloor = loads.reduce(
    (spare, load) => spare + load.rig.area * (load.count < FEW_AFLOAT ? 1 : FULLEST) - load.cargoBulk,
    0,
  );
  return (
    item.weight <= spareWeight && item.bulk <= spareFloor && loads.some((load) => admits(load.rig, item))
  );
}
