import type { PlanInput, UnitRef } from '../../model';
import { anchorsOf } from './anchors';
import { fleetOf, SLACK } from './fleet';
import { floorsOf } from './floors';
import { kindsOf } from './kinds';
import { loadsProven } from './market';
import { seatingOf } from './rigs';
import { sharingOf } from './sharing';
import { spaceTariffs } from './space-tariffs';
import { worthOf, type Tariff } from './tariff';
import { weightTariffs } from './weight-tariffs';

/** Each kind's rough share of a truck, in the view that makes most of it. */
function bulkOf(weights: readonly number[], bySpace: readonly Tariff[]): number[] {
  return weights.map((weight, i) => {
    let most = weight;
    for (let n = 0; n < bySpace.length; n++) if (bySpace[n].prices[i] > most) most = bySpace[n].prices[i];
    return most + (weight + bySpace[0].prices[i]) / 5;
  });
}

/**
 * No plan puts these units on fewer trucks. Unless the job accepts warnings, that is said of plans with no
 * warning that Stack would avoid. Each unit must have a place on some truck.
 */
export function truckLowerBound(input: PlanInput, units: readonly UnitRef[]): number {
  if (units.length < 2) return units.length;
  const fleet = fleetOf(input);
  const all = kindsOf(input, units, fleet);
  // A piece within the tolerance of weighing nothing could join even an overweight load.
  if (all.some((kind) => kind.weightLb <= SLACK)) return 1;
  const { rigs, awkward } = seatingOf(input, fleet, all);
  const sharing = sharingOf(rigs, all);
  const lone = new Set(awkward.filter((kind) => sharing.riderOf(kind).rigIndexes.length === 0));
  const kinds = lone.size ? all.filter((kind) => !lone.has(kind)) : all;
  const loneUnits = units.length - kinds.reduce((sum, kind) => sum + kind.count, 0);
  if (!kinds.length) return loneUnits;

  const byWeight = weightTariffs(kinds, fleet, rigs);
  const weights = byWeight[0].prices;
  const bySpace = spaceTariffs(kinds, floorsOf(fleet, rigs), fleet, sharing.mostLb, worthOf(weights, kinds));
  const anchors = anchorsOf(kinds, bulkOf(weights, bySpace), rigs, sharing);
  return loneUnits + loadsProven(kinds, anchors, fleet, rigs, [...byWeight, ...bySpace]);
}
