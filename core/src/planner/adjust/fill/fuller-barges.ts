import { unitKey, type Load, type Plan, type PlanInput, type Stacked, type UnitRef } from '../../../model';
import { evaluateLoad, findVehicle, loadFrom, remaining, rulesOf, unplannedUnits } from '../../../rules';
import { WORK_TO_FILL } from '../../barges/add-to-barges';
import { lastIndexOf, restated } from '../change';
import { keysAfloat, withBargesFilled } from './load-barges';

// Stack packs a barge with far more work than Fill barges has, so a tight stowage is remembered, not searched for again.

type Stowages = NonNullable<Plan['fullerBarges']>;

function unitsIn(stowages: Stowages): UnitRef[] {
  return stowages.flatMap(({ placements }) => placements);
}

/** What the next plan must remember of this one: the fullest stowage that holds a piece which is left out today. */
export function stowagesToRemember(
  today: PlanInput,
  { loads, fullerBarges = [] }: Plan,
): Stowages | undefined {
  const remembered = new Set(unitsIn(fullerBarges).map(unitKey));
  const stowages = [...keysAfloat(loads)].every((key) => remembered.has(key))
    ? fullerBarges
    : loads.flatMap(({ carrier, equipmentId, placements }) =>
        carrier === 'barge' ? { equipmentId, placements } : [],
      );
  const { pieces } = rulesOf(today);
  return unitsIn(stowages).some(({ pieceId }) => pieces.get(pieceId)?.included === false)
    ? stowages
    : undefined;
}

/** The plan with each unlocked barge as it is remembered, but for the pieces that are left out or on other loads now. */
function asRemembered(today: PlanInput, { input, plan }: Stacked, stowages: Stowages): Stacked {
  const isOpen = (load: Load): boolean =>
    load.carrier === 'barge' &&
    !load.locked &&
    stowages.some(({ equipmentId }) => equipmentId === load.equipmentId);
  const loads = plan.loads.filter((load) => !isOpen(load));
  const free = new Set(unplannedUnits(input, { loads, unassigned: [] }).map(unitKey));
  let lastIndex = lastIndexOf(plan);
  for (const { equipmentId, placements } of stowages) {
    const hull = findVehicle(today, equipmentId, true) && findVehicle(input, equipmentId, true);
    const load = plan.loads.find((other) => other.carrier === 'barge' && other.equipmentId === equipmentId);
    const aboard = remaining(placements, (key) => free.has(key));
    if (!hull || load?.locked || !aboard.length) continue;
    const barge = evaluateLoad(input, hull, aboard);
    loads.push(load ? restated(load, barge) : loadFrom(barge, ++lastIndex));
  }
  return { input, plan: { ...plan, loads, lastLoadIndex: lastIndex } };
}

/**
 * The barges with the units that have no place. If some are remembered aboard, the ways are tried in order of how much
 * they disturb and cost: no search, the remembered stowage, and a search.
 */
export function withWaitingAboard(today: PlanInput, start: Stacked, stowages: Stowages = []): Load[] {
  const unplannedIn = (loads: Load[]): UnitRef[] => unplannedUnits(start.input, { loads, unassigned: [] });
  const fill = (stacked: Stacked, work: number): Load[] =>
    withBargesFilled(today, stacked, unplannedIn(stacked.plan.loads), work);
  const waiting = new Set(stowages.length ? unplannedIn(start.plan.loads).map(unitKey) : []);
  if (!unitsIn(stowages).some((unit) => waiting.has(unitKey(unit)))) return fill(start, WORK_TO_FILL);

  const quick = fill(start, 0);
  const ashore = new Set(unplannedIn(quick).map(unitKey));
  if (!ashore.size) return quick;
  const restored = fill(asRemembered(today, start, stowages), WORK_TO_FILL);
  const left = unplannedIn(restored);
  const isBetter = left.length < ashore.size && left.every((unit) => ashore.has(unitKey(unit)));
  return isBetter ? restored : fill(start, WORK_TO_FILL);
}
