import { riverFaults, type Hull } from '../../rules';
import type { Context } from '../context';
import { PER_ADDITION_TRIED, PER_BLOCK_VISITED, PER_LOOK } from '../costs';
import type { Item } from '../packing/item';
import { findSlot, slot, type Style } from '../packing/place';
import { reverse, takeRoom, weighIn, type Slot, type Stowage, type Surface } from '../packing/stowage';
import { cgHeightOf, settles } from './settle';

export const FEW_AFLOAT = 12;
const TRIES_AFLOAT = 3;

function tallestOf(load: Stowage): number {
  let tallest = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous)
    if (spot.peak > tallest) tallest = spot.peak;
  return tallest;
}

function floats(context: Context, load: Stowage, hull: Hull): boolean {
  context.effort.work += 2 * PER_BLOCK_VISITED * (load.count + 10);
  if (riverFaults(hull, load.cargoWeight, cgHeightOf(load), tallestOf(load)).length > 0) return false;
  // A barge's pieces are tried once each, in rank order, so a few of them are worth more tries.
  for (let tries = load.count > FEW_AFLOAT ? 1 : TRIES_AFLOAT; tries > 0; tries--) {
    if (settles(load, context.effort, context.warnings === 'avoided')) return true;
  }
  return load.count === 1;
}

function hasHirable(load: Stowage): boolean {
  let spot = load.last;
  while (spot !== null && !spot.item.isHirable) spot = spot.previous;
  return spot !== null;
}

/**
 * The test that every load passes before the search keeps it. Its rig has already seen to room, weight and permits,
 * which leaves balance, steadiness and how a barge floats.
 */
export function isAcceptable(context: Context, load: Stowage): boolean {
  const { vehicle } = load.rig.supply;
  load.settledBy = -1;
  if (load.count === 0) return true;
  if (vehicle.kind === 'barge') return floats(context, load, vehicle);
  if (context.warnings === 'accepted' || settles(load, context.effort)) return true;
  return context.warnings === 'acceptedWithoutBroker' && !hasHirable(load);
}

/** Adds the item at a free place if the load then passes the test, and otherwise leaves the load as it was. */
export function addAt(
  context: Context,
  load: Stowage,
  item: Item,
  at: Slot & { reversed?: boolean },
  passes: (context: Context, load: Stowage) => boolean = isAcceptable,
): boolean {
  const { last, cargoWeight, momentAlong, momentAcross, leans, settledBy } = load;
  const spot = weighIn(load, item, at.surface as Surface, at.x, at.y, at.turned);
  if (at.reversed === true) reverse(load, spot);
  if (passes(context, load)) {
    takeRoom(load, spot);
    return true;
  }
  load.last = last;
  load.count -= 1;
  load.cargoWeight = cargoWeight;
  load.momentAlong = momentAlong;
  load.momentAcross = momentAcross;
  load.leans = leans;
  load.settledBy = settledBy;
  return false;
}

/** Adds the item to a load of the plan without repacking it, if the load stays acceptable. */
export function add(context: Context, load: Stowage, item: Item, style: Style, run = 1): boolean {
  const { looks } = load;
  const hasRoom = findSlot(load, item, style, run);
  context.effort.work += PER_ADDITION_TRIED + PER_LOOK * (load.looks - looks);
  return hasRoom && addAt(context, load, item, slot);
}

/** Enough to outweigh the other terms of a style. */
const AGAINST_LEAN = 100;
/** A lean of less than this share of the width is left alone. */
const LEVEL_ENOUGH = { truck: 0.05, barge: 0.015 };
/** A load of more pieces than this is slow to settle, so it is kept level as it is packed. */
export const SETTLES_QUICKLY = 24;

/** Like `add`, but where the tightest place would unbalance the load, it tries the places furthest against the lean. */
export function addEitherSide(context: Context, load: Stowage, item: Item, style: Style, run = 1): boolean {
  const { vehicle } = load.rig.supply;
  const { lengthIn, widthIn } = vehicle;
  const isLevelled =
    load.count > SETTLES_QUICKLY && (context.warnings === 'avoided' || vehicle.kind === 'barge');
  slot.surface = null;
  if (!isLevelled) {
    if (add(context, load, item, style, run)) return true;
    if (slot.surface === null || load.count < 2) return false;
  }
  const lean = load.momentAcross / load.cargoWeight / widthIn - 0.5;
  const right = isLevelled && Math.abs(lean) < LEVEL_ENOUGH[vehicle.kind] ? 0 : AGAINST_LEAN * lean;
  if (add(context, load, item, { ...style, right }, run)) return true;
  const rear = (AGAINST_LEAN * (load.momentAlong / load.cargoWeight / lengthIn - 0.5) * widthIn) / lengthIn;
  return (
    slot.surface !== null &&
    add(context, load, item, { ...style, right: AGAINST_LEAN * lean, rear, floorFirst: true }, run)
  );
}
