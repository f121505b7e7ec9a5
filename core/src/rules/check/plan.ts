import {
  includedUnits,
  TOLERANCE,
  unitKey,
  type Load,
  type Plan,
  type PlanInput,
  type UnitRef,
} from '../../model';
import { evaluateLoad, loadFrom } from '../evaluate';
import { findVehicle, rulesOf } from '../job-rules';
import { memoised } from '../memoised';
import { carrierOf, unitsOf, type Vehicle } from '../vehicle';
import { violation, type Fault } from '../violation';

type Allotment = Pick<Plan, 'loads' | 'unassigned'>;

/** The figures that a load has stated in every release. The rest follow from the same cargo. */
const STATED = [
  'grossLb',
  'cgFromFrontIn',
  'overallHeightIn',
  'needsPermit',
  'draftFt',
  'airDraftFt',
] as const;

/** The rules that the load breaks, under inputs that may have changed since it was made. */
export function checkLoad(input: PlanInput, load: Load): Fault[] {
  const vehicle = findVehicle(input, load.equipmentId, load.carrier === 'barge');
  if (!vehicle || carrierOf(vehicle) !== load.carrier) return [violation('noVehicle')];
  if (!load.placements.length) return [violation('empty')];
  const { pieces } = rulesOf(input);
  if (load.placements.some(({ pieceId }) => !pieces.has(pieceId))) return [violation('unknownPiece')];
  const evaluation = evaluateLoad(input, vehicle, load.placements);
  if (evaluation.faults.length) return evaluation.faults;
  const today = loadFrom(evaluation, load.index);
  const isAsStated = STATED.every((name) => Math.abs(Number(load[name]) - Number(today[name])) <= TOLERANCE);
  return isAsStated ? [] : [violation('figuresChanged')];
}

function listedUnits(plan: Allotment): UnitRef[] {
  return [...plan.loads.flatMap((load) => load.placements), ...plan.unassigned];
}

/** Included units that are neither on a load nor Unassigned: "Not planned yet". */
export function unplannedUnits(input: PlanInput, plan: Allotment): UnitRef[] {
  const listed = new Set(listedUnits(plan).map(unitKey));
  return includedUnits(input.pieces).filter((unit) => !listed.has(unitKey(unit)));
}

/** How many more loads the vehicle can take besides these. */
export function unitsLeft(vehicle: Vehicle, loads: readonly Load[]): number {
  const carrier = carrierOf(vehicle);
  if (carrier === 'broker') return Infinity;
  return (
    unitsOf(vehicle) -
    loads.filter((load) => load.carrier === carrier && load.equipmentId === vehicle.id).length
  );
}

const includedByKey = memoised(
  (input: PlanInput) => new Map(includedUnits(input.pieces).map((unit) => [unitKey(unit), unit])),
);

/** Every included unit is in the plan once, and no more trucks or barges are used than there are. */
export function checkAllotment(input: PlanInput, plan: Allotment): Fault[] {
  const faults: Fault[] = [];
  const expected = new Map(includedByKey(input));
  for (const placement of listedUnits(plan)) {
    if (!expected.delete(unitKey(placement))) faults.push(violation('listedTwice', [{ placement }]));
  }
  expected.forEach((placement) => faults.push(violation('notListed', [{ placement }])));
  const { trucksById, hulls } = rulesOf(input);
  for (const vehicle of [...trucksById.values(), ...hulls]) {
    const left = unitsLeft(vehicle, plan.loads);
    if (left < 0) faults.push(violation('tooFewVehicles', [], unitsOf(vehicle) - left, unitsOf(vehicle)));
  }
  return faults;
}

export function checkPlan(input: PlanInput, plan: Allotment): Fault[] {
  return [...checkAllotment(input, plan), ...plan.loads.flatMap((load) => checkLoad(input, load))];
}
