import { unitKey, type Placement, type PlanInput, type UnitRef } from '../model';
import { evaluateLoad, groupFault, rulesOf, type Evaluation, type Vehicle } from '../rules';
import { addAt, isAcceptable } from './balance/accept';
import { arrange, evaluateLayout, isSound } from './balance/arrange';
import { layoutOf } from './balance/layout';
import { levelSlots } from './balance/level-slots';
import { liesInWindow, windowOf } from './balance/settle';
import { contextOf, rigsForAll, withWarnings, type Context } from './context';
import { runToEnd, startEffort } from './effort';
import { itemsByKey, type Item } from './packing/item';
import { findSlot, slot } from './packing/place';
import { stowageOf } from './packing/restow';
import type { Stowage } from './packing/stowage';
import { bestLoad, LOW_STYLE } from './trucks/finish';

// One load at a time, for changes by hand. Each result keeps every rule; it may have warnings.

/** Enough for a load of a dozen pieces, and little enough to try every load of a plan between two frames. */
export const WORK_TO_FIT = 2000;
/** For one load that the user has asked for. */
export const WORK_TO_BALANCE = 60_000;
/** Places tried for one piece. */
const LEVEL_TRIES = 6;

function contextOn(input: PlanInput, vehicle: Vehicle, units: readonly UnitRef[]): Context | null {
  const { pieces } = rulesOf(input);
  const cargo = units.flatMap((placement) => {
    const piece = pieces.get(placement.pieceId);
    return piece ? { piece, placement } : [];
  });
  return groupFault(vehicle, cargo)
    ? null
    : withWarnings(contextOf(input, [vehicle], units, [], startEffort()), 'avoided');
}

function ifSound(evaluation: Evaluation): Evaluation | null {
  return isSound(evaluation) ? evaluation : null;
}

/** The load as the packer sees it, on each rig that it lies on and that might take all of the context's items. */
function stowagesOf(context: Context, evaluation: Evaluation): Stowage[] {
  const items = itemsByKey(context.items);
  const isCareful = !evaluation.warnings.length;
  return rigsForAll(context, context.items).flatMap(
    (rig) => stowageOf(rig, evaluation.boxes, items, isCareful, context.minSide) ?? [],
  );
}

function bestOn(context: Context, known: Stowage | null, work: number): Evaluation | null {
  const { items, effort } = context;
  const rigs = rigsForAll(context, items);
  const best =
    runToEnd(bestLoad(context, items, rigs, known, effort.work + work / 2)) ??
    runToEnd(bestLoad(withWarnings(context, 'accepted'), items, rigs, null, effort.work + work / 2));
  return best && ifSound(evaluateLayout(context, arrange(context, best).layout));
}

/** The units packed afresh on the vehicle, with no warning if the work finds a way. Null if no packing is found. */
export function stowAfresh(
  input: PlanInput,
  vehicle: Vehicle,
  units: readonly UnitRef[],
  work = WORK_TO_FIT,
): Evaluation | null {
  const context = contextOn(input, vehicle, units);
  return context && bestOn(context, null, work);
}

/** The load slid and mirrored to its best balance, and repacked only if that leaves a warning. Null if nothing keeps the rules. */
export function rebalanced(
  input: PlanInput,
  vehicle: Vehicle,
  placements: readonly Placement[],
  work = WORK_TO_BALANCE,
): Evaluation | null {
  const context = contextOn(input, vehicle, placements);
  if (!context) return null;
  const asItLies = evaluateLoad(input, vehicle, placements);
  const stowages = asItLies.faults.length ? [] : stowagesOf(context, asItLies);
  const slid =
    stowages.map((load) => evaluateLayout(context, arrange(context, load).layout)).find(isSound) ?? null;
  if (slid && !slid.warnings.length) return slid;
  const repacked = bestOn(context, null, work);
  return repacked && (!slid || repacked.warnings.length < slid.warnings.length) ? repacked : slid;
}

function isLevelAsItLies(context: Context, load: Stowage): boolean {
  return liesInWindow(load, windowOf(load)) && isAcceptable(context, load);
}

/** Adds the item where the load then has no warning, with nothing else moved. */
export function addBeside(context: Context, load: Stowage, item: Item): boolean {
  const slots = levelSlots(context, load, item).slice(0, LEVEL_TRIES);
  return slots.some((candidate) => addAt(context, load, item, candidate, isLevelAsItLies));
}

/** The arrivals added where they balance best, with nothing that is aboard moved. Null if they do not all fit so. */
export function stowBeside(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  arrivals: readonly UnitRef[],
): Evaluation | null {
  const context = contextOn(input, vehicle, [...aboard, ...arrivals]);
  const asItLies = evaluateLoad(input, vehicle, aboard);
  if (!context || asItLies.faults.length) return null;
  const items = itemsByKey(context.items);
  const anyhow = (): boolean => true;
  const arrives = (load: Stowage, item: Item): boolean => {
    if (addBeside(context, load, item)) return true;
    load.isCareful = false;
    load.spareWeight = load.rig.payload - load.cargoWeight;
    const [best] = levelSlots(context, load, item);
    return best
      ? addAt(context, load, item, best, anyhow)
      : findSlot(load, item, LOW_STYLE, 1) && addAt(context, load, item, slot, anyhow);
  };
  for (const load of stowagesOf(context, asItLies)) {
    if (!arrivals.every((unit) => arrives(load, items.get(unitKey(unit)) as Item))) continue;
    const evaluation = evaluateLayout(context, layoutOf(load, context.effort));
    if (isSound(evaluation)) return evaluation;
  }
  return null;
}
