import {
  includedUnits,
  TOLERANCE,
  unitKey,
  type Load,
  type Placement,
  type Plan,
  type PlanInput,
  type UnitRef,
  type Units,
} from '../model';
import { boxesOf } from './boxes';
import { deckFaults, payloadFault } from './check-deck';
import { stackFaults } from './check-stacks';
import { envelopeOf } from './envelope';
import { figuresOf, type LoadFigures } from './inspect';
import { rulesOf } from './job-rules';
import { memoised } from './memoised';
import { permitFaults } from './permit';
import type { Box, Vehicle } from './report';
import { carrierOf, findVehicle, unitsOf } from './vehicle';

type Allotment = Pick<Plan, 'loads' | 'unassigned'>;

function boxFaults(input: PlanInput, vehicle: Vehicle, boxes: readonly Box[], units: Units): string[] {
  const envelope = envelopeOf(vehicle, boxes);
  const payload = payloadFault(vehicle, envelope.grossLb - vehicle.tareLb, units);
  return [
    ...(payload ? [payload] : []),
    ...deckFaults(vehicle, boxes, units),
    ...stackFaults(vehicle, boxes, input.limits, units),
    ...permitFaults(input, vehicle, boxes, envelope, units),
  ];
}

/** The rules that these placements would break on this vehicle. */
export function checkPlacements(
  input: PlanInput,
  vehicle: Vehicle,
  placements: readonly Placement[],
  units: Units,
): string[] {
  return boxFaults(input, vehicle, boxesOf(vehicle, placements, rulesOf(input).pieces), units);
}

function statesFigures(load: Load, figures: LoadFigures): boolean {
  return (Object.keys(figures) as (keyof LoadFigures)[]).every(
    (name) => Math.abs(Number(load[name]) - Number(figures[name])) <= TOLERANCE,
  );
}

/** The rules that the load breaks, under inputs that may have changed since it was made. */
export function checkLoad(input: PlanInput, load: Load, units: Units): string[] {
  const vehicle = findVehicle(input, load.equipmentId, load.carrier === 'barge');
  if (!vehicle || carrierOf(vehicle) !== load.carrier)
    return ['Its truck or barge is not available to this job'];
  const boxes = boxesOf(vehicle, load.placements, rulesOf(input).pieces);
  if (boxes.length < load.placements.length) return ['It carries a piece that is no longer on the list'];
  if (!boxes.length) return ['It is empty'];
  const faults = boxFaults(input, vehicle, boxes, units);
  if (faults.length || statesFigures(load, figuresOf(vehicle, boxes, input.limits))) return faults;
  return ['Its weight, height or permit is no longer as planned'];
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
  return (
    unitsOf(vehicle) -
    loads.filter((load) => load.carrier === carrier && load.equipmentId === vehicle.id).length
  );
}

const includedKeys = memoised((input: PlanInput) => includedUnits(input.pieces).map(unitKey));

/** Every included unit is in the plan once, and no more trucks or barges are used than there are. */
export function checkAllotment(input: PlanInput, plan: Allotment): string[] {
  const faults: string[] = [];
  const expected = new Set(includedKeys(input));
  for (const key of listedUnits(plan).map(unitKey)) {
    if (!expected.delete(key)) faults.push(`${key} is in the plan twice, or is not an included piece`);
  }
  expected.forEach((key) => faults.push(`${key} is not in the plan`));
  const vehicles = [
    ...input.equipment.map(({ id }) => findVehicle(input, id, false)),
    ...rulesOf(input).hulls,
  ];
  for (const vehicle of vehicles) {
    if (vehicle && unitsLeft(vehicle, plan.loads) < 0)
      faults.push(`The plan uses more of ${vehicle.name} than there are`);
  }
  return faults;
}

export function checkPlan(input: PlanInput, plan: Allotment): string[] {
  return [
    ...checkAllotment(input, plan),
    ...plan.loads.flatMap((load) =>
      checkLoad(input, load, 'imperial').map((fault) => `Load ${load.index}: ${fault}`),
    ),
  ];
}
