import { unitKey, type Load, type Plan, type PlanInput, type Stacked, type UnitRef } from '../../../model';
import { findVehicle, loadFrom, rulesOf, unitsLeft, unplannedUnits } from '../../../rules';
import { withReasons } from '../../advice/unassigned';
import { inPlanOrder, truckLowerBoundOf } from '../../assemble';
import { addToBarges, WORK_TO_FILL } from '../../barges/add-to-barges';
import { runToEnd } from '../../effort';
import { isSound } from '../../stow';
import { evaluationOf, lastIndexOf, restated, shiftedUnits } from '../change';
import { placementsIn } from '../pile';
import { mended } from '../refit';

export interface Filled {
  stacked: Stacked;
  /** The numbers of the barges on which pieces that stay aboard have moved. */
  restowed: number[];
}

export function keysAfloat(loads: readonly Load[]): Set<string> {
  return new Set(loads.flatMap((load) => (load.carrier === 'barge' ? load.placements.map(unitKey) : [])));
}

/** Adds the units to today's unlocked barges. One that cannot be made to keep the rules is loaded again from empty. */
export function withBargesFilled(
  today: PlanInput,
  { input, plan }: Stacked,
  units: readonly UnitRef[],
  workToRestow: number,
): Load[] {
  const hulls = rulesOf(input).hulls.filter(({ id }) => findVehicle(today, id, true));
  const loadOn = (id: string): Load | undefined =>
    plan.loads.find((load) => load.carrier === 'barge' && load.equipmentId === id);
  const unlocked = hulls.flatMap(({ id }) => loadOn(id) ?? []).filter((load) => !load.locked);
  const tried = unlocked.map((load) => mended(input, evaluationOf(input, load), WORK_TO_FILL / 2));
  const open = tried.filter(isSound);
  const unloaded = tried.filter((barge) => !open.includes(barge));
  const unused = hulls.filter((hull) => !loadOn(hull.id) || unloaded.some(({ vehicle }) => vehicle === hull));
  const waiting = [...unloaded.flatMap(placementsIn), ...units];

  let lastIndex = lastIndexOf(plan);
  const barges = addToBarges(input, open, unused, waiting, workToRestow)
    .sort(
      (a, b) => hulls.findIndex((hull) => hull === a.vehicle) - hulls.findIndex((hull) => hull === b.vehicle),
    )
    .map((barge) => {
      const load = loadOn(barge.vehicle.id);
      if (!load) return loadFrom(barge, ++lastIndex);
      return barge === evaluationOf(input, load) ? load : restated(load, barge);
    });
  return inPlanOrder([...plan.loads.filter((load) => !unlocked.includes(load)), ...barges]);
}

/** Those on which a piece that stays afloat lies elsewhere, or has come from another barge. */
function restowedBarges(before: readonly Load[], after: readonly Load[]): number[] {
  const wereAfloat = keysAfloat(before);
  const isRestowed = (load: Load): boolean => {
    const old = before.find(({ index }) => index === load.index)?.placements ?? [];
    const were = new Set(old.map(unitKey));
    const hasCome = (key: string): boolean => wereAfloat.has(key) && !were.has(key);
    return shiftedUnits(old, load.placements).length > 0 || load.placements.map(unitKey).some(hasCome);
  };
  return after
    .filter((load) => load.carrier === 'barge' && !before.includes(load) && isRestowed(load))
    .map(({ index }) => index);
}

/** The plan of these loads, which follows `before`. */
export function filledWith({ input, plan: before }: Stacked, loads: Load[]): Filled {
  const rules = rulesOf(input);
  const were = new Set(before.unassigned.map(unitKey));
  const isStillUnassigned = (unit: UnitRef): boolean => {
    const piece = rules.pieces.get(unit.pieceId);
    return (
      were.has(unitKey(unit)) &&
      !!piece &&
      rules.properSeats(piece).every((seat) => unitsLeft(seat.truck, loads) <= 0)
    );
  };
  const waiting = unplannedUnits(input, { loads, unassigned: [] }).filter(isStillUnassigned);
  const unassigned = runToEnd(withReasons(input, loads, waiting));
  const plan: Plan = { loads, unassigned, truckLowerBound: truckLowerBoundOf(input, loads), elapsedMs: 0 };
  if (lastIndexOf(before) > lastIndexOf(plan)) plan.lastLoadIndex = lastIndexOf(before);
  if (before.fullerBarges) plan.fullerBarges = before.fullerBarges;
  return { stacked: { input, plan }, restowed: restowedBarges(before.loads, loads) };
}
