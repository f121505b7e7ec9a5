import { countTrucks, formatCount, type Plan, type PlanInput, type Stacked, type UnitRef } from '../model';
import { improvement } from '../planner';
import { fitsEmpty, rulesOf, type Vehicle } from '../rules';

export function countBarges(plan: Plan): number {
  return plan.loads.length - countTrucks(plan);
}

export function countPermits(plan: Plan): number {
  return plan.loads.filter((load) => load.needsPermit).length;
}

/** "1 barge and 12 trucks". */
export function describeLoads(plan: Plan): string {
  const [barges, trucks] = [countBarges(plan), countTrucks(plan)];
  const parts = [barges > 0 && formatCount(barges, 'barge'), trucks > 0 && formatCount(trucks, 'truck')];
  return parts.filter(Boolean).join(' and ') || 'No loads';
}

/** The first aim on which `after` is the better plan, as in "2 trucks fewer: 31, down from 33"; null if it is not. */
export function describeSaving(input: PlanInput, before: Plan, after: Plan): string | null {
  const gain = improvement(input, before, after);
  return (
    gain &&
    `${formatCount(gain.before - gain.after, gain.noun)} fewer: ${gain.after}, down from ${gain.before}`
  );
}

export function isFewestPossible(plan: Plan): boolean {
  return countTrucks(plan) <= plan.truckLowerBound;
}

/**
 * Whether a longer search could do better. The bound is for the pieces on trucks, so a plan that meets it can
 * still gain where a barge could take one of those, or an Unassigned piece could ride on something.
 */
export function mayImprove({ input, plan }: Stacked): boolean {
  if (!isFewestPossible(plan)) return true;
  const { pieces, hulls, trucks } = rulesOf(input);
  const fitsAny =
    (vehicles: readonly Vehicle[]) =>
    ({ pieceId }: UnitRef): boolean => {
      const piece = pieces.get(pieceId);
      return !!piece && vehicles.some((vehicle) => fitsEmpty(piece, vehicle));
    };
  return (
    plan.loads.some((load) => load.carrier !== 'barge' && load.placements.some(fitsAny(hulls))) ||
    plan.unassigned.some(fitsAny([...hulls, ...trucks]))
  );
}
