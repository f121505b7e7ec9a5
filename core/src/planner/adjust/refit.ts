import { unitKey, type Placement, type PlanInput, type UnitRef } from '../../model';
import {
  boxesOf,
  checkPlacements,
  envelopeOf,
  permitOf,
  rulesOf,
  type Permit,
  type Vehicle,
} from '../../rules';
import { balanced, bestOnRig } from '../balance/best-layout';
import { demeritsOf } from '../balance/demerits';
import { layoutOf, placementsOf } from '../balance/layout';
import { runToEnd, startEffort } from '../effort';
import type { Item } from '../packing/item';
import { place, placeOn, PLAIN_STYLE } from '../packing/place';
import { itemsByKey, stowageOf } from '../packing/restow';
import type { Rig } from '../packing/rig';
import { itemsAboard, type Stowage, type Surface } from '../packing/stowage';
import { packAll } from '../search/pack-all';
import { rigsForAll, yardOf, type Yard } from '../yard';

/** The picker tries every load of the plan at once, so each gets little work. */
const WORK_TO_FIT = 2000;
const LEAST_TRIALS = 6;
const WORK_TO_BALANCE = 10_000;

/** A unit on its way to a load, with the key of the unit that it travels on. */
export type Arrival = UnitRef & { onTopOf?: string | null };

export interface Refit {
  yard: Yard;
  stowage: Stowage;
  /** Whether the pieces that were aboard are where they were. */
  inPlace: boolean;
}

/** Adds the arrivals around what is aboard, each on its own base again where that is allowed. */
function addInPlace(
  yard: Yard,
  rig: Rig,
  aboard: readonly Placement[],
  arrivals: readonly Arrival[],
): Stowage | null {
  const items = itemsByKey(yard.items);
  const stowage = stowageOf(rig, aboard, items, yard.minSide);
  const tops = new Map<string, Surface>();
  const add = (load: Stowage, arrival: Arrival): boolean => {
    const item = items.get(unitKey(arrival)) as Item;
    const top = tops.get(arrival.onTopOf ?? '');
    const placed =
      (top && placeOn(load, top, top.nextSurface, item, PLAIN_STYLE, 1)) || place(load, item, PLAIN_STYLE, 1);
    if (load.tops?.base?.item === item) tops.set(unitKey(arrival), load.tops);
    return placed;
  };
  return stowage && arrivals.every((arrival) => add(stowage, arrival)) ? stowage : null;
}

/** Finds room on the vehicle for what is aboard and the arrivals, moving nothing if it can. Null if there is none. */
export function refit(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  arrivals: readonly Arrival[],
): Refit | null {
  const yard = yardOf(input, [vehicle], [...aboard, ...arrivals], [], startEffort());
  const rigs = rigsForAll(yard, yard.items);
  const keepsTheRules = (stowage: Stowage | null): stowage is Stowage =>
    stowage !== null && !checkPlacements(input, vehicle, placementsOf(layoutOf(stowage)), 'imperial').length;
  for (const rig of aboard.length || arrivals.length > 1 ? rigs : []) {
    const stowage = addInPlace(yard, rig, aboard, arrivals);
    if (keepsTheRules(stowage)) return { yard, stowage, inPlace: aboard.length > 0 };
  }
  const until = yard.effort.work + WORK_TO_FIT;
  for (
    let trial = 0;
    rigs.length && (trial < LEAST_TRIALS * rigs.length || yard.effort.work < until);
    trial++
  ) {
    const stowage = packAll(yard, rigs[trial % rigs.length], yard.items);
    if (keepsTheRules(stowage)) return { yard, stowage, inPlace: false };
  }
  return null;
}

export function permitFor({ yard: { input }, stowage }: Refit): Permit | null {
  if (!stowage.rig.governor) return null;
  const { vehicle } = stowage.rig.supply;
  const boxes = boxesOf(vehicle, placementsOf(layoutOf(stowage)), rulesOf(input).pieces);
  return permitOf(input, vehicle, boxes, envelopeOf(vehicle, boxes));
}

/** The refitted load's placements: as they lie if that raises no warning, and otherwise balanced again. */
export function settledPlacements({ yard, stowage, inPlace }: Refit): Placement[] {
  const asItLies = layoutOf(stowage);
  const demerits = demeritsOf(asItLies, yard.input.limits);
  if (inPlace && !demerits) return placementsOf(asItLies);
  const slid = balanced(yard, stowage);
  const until = yard.effort.work + WORK_TO_BALANCE;
  const best = runToEnd(bestOnRig(yard, stowage.rig, itemsAboard(stowage), slid, until)) ?? slid;
  const placements = placementsOf(best.layout);
  // The rig's governing piece may be another than the one that governs the load as it lies.
  const isAllowed = !checkPlacements(yard.input, stowage.rig.supply.vehicle, placements, 'imperial').length;
  return isAllowed && (!inPlace || best.demerits < demerits) ? placements : placementsOf(asItLies);
}
