import type { Placement, PlanInput, UnitRef } from '../model';
import { evaluateLoad, groupFault, rulesOf, type Evaluation, type Vehicle } from '../rules';
import { arrange, evaluateLayout, isSound } from './balance/arrange';
import { contextOf, rigsForAll, withWarnings, type Context } from './context';
import { runToEnd, startEffort } from './effort';
import { itemsByKey } from './packing/item';
import { stowageOf } from './packing/restow';
import type { Stowage } from './packing/stowage';
import { bestLoad } from './trucks/finish';

export { idealCgIn, isSound } from './balance/arrange';

// One load at a time, for changes by hand. Each result keeps every rule; it may have warnings.

/** Enough for a load of a dozen pieces, and little enough to try every load of a plan between two frames. */
export const WORK_TO_FIT = 2000;
/** For one load that the user has asked for. */
export const WORK_TO_BALANCE = 60_000;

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
