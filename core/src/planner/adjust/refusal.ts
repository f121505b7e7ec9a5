import { formatLength, formatSize, isOver, unitLabel } from '../../model';
import type { PlanInput, UnitRef, Units } from '../../model';
import {
  cribUnder,
  describeViolation,
  doorFault,
  fitsEmpty,
  groupFault,
  isOutOfLevel,
  longestSegmentIn,
  payloadFault,
  traitsOf,
  violation,
} from '../../rules';
import type { Evaluation, Vehicle, Violation } from '../../rules';
import { pieceOf } from './pile';

/** Why a change by hand is not made: a rule of the load where there is one, and otherwise one of the plan. */
export type Refusal =
  | Violation
  | { rule: 'locked'; index: number }
  | { rule: 'notInPlan' }
  | { rule: 'allInUse'; vehicle: Vehicle }
  | { rule: 'tooLarge'; unit: UnitRef; vehicle: Vehicle }
  /** With no unit, there is none for the load as a whole. `barredBy` is the handling rule that closes a free spot. */
  | { rule: 'noRoom'; unit: UnitRef | null; barredBy?: Violation }
  | { rule: 'leftBehind'; index: number; breach: Violation };

/** What keeps a load out of a plan: its faults, or else a list or trim that only a lone piece may cause. */
export function breachesOf(evaluation: Evaluation): Violation[] {
  if (evaluation.faults.length || !isOutOfLevel(evaluation)) return evaluation.faults;
  return evaluation.warnings.filter(({ rule }) => rule === 'list' || rule === 'trim');
}

function misfitOf(input: PlanInput, vehicle: Vehicle, unit: UnitRef): Refusal {
  const piece = pieceOf(input, unit);
  const door = doorFault(vehicle, { placement: unit }, cribUnder(piece, vehicle) + piece.heightIn);
  if (door) return door;
  const wouldFitTurned = fitsEmpty({ ...piece, mayTurn: true }, vehicle);
  return wouldFitTurned ? violation('turned', [{ placement: unit }]) : { rule: 'tooLarge', unit, vehicle };
}

/** The rule that stops the units going aboard however they are packed; null if only packing can tell. */
export function plainRefusal(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly UnitRef[],
  arrivals: readonly UnitRef[],
): Refusal | null {
  const cargo = [...aboard, ...arrivals].map((placement) => ({
    piece: pieceOf(input, placement),
    placement,
  }));
  const cargoLb = cargo.reduce((weight, { piece }) => weight + piece.weightLb, 0);
  const fault = groupFault(vehicle, cargo) ?? payloadFault(vehicle, cargoLb);
  if (fault) return fault;
  const misfit = arrivals.find((unit) => !fitsEmpty(pieceOf(input, unit), vehicle));
  if (misfit) return misfitOf(input, vehicle, misfit);
  const grossLb = vehicle.tareLb + cargoLb;
  // An overweight load is one piece.
  const isOverweight = vehicle.kind === 'truck' && cargo.length > 1 && isOver(grossLb, input.limits.grossLb);
  return isOverweight ? violation('permitGross', [], grossLb, input.limits.grossLb) : null;
}

function describeMisfit(input: PlanInput, unit: UnitRef, vehicle: Vehicle, units: Units): string {
  const piece = pieceOf(input, unit);
  const [lengthwise] = [...traitsOf(piece).poses].sort((a, b) => b.alongIn - a.alongIn);
  const [alongIn, deckIn] = [lengthwise.alongIn + 2 * vehicle.airIn, longestSegmentIn(vehicle)];
  const [neededIn, hereIn, what] = isOver(alongIn, deckIn)
    ? [alongIn, deckIn, 'deck']
    : [lengthwise.acrossIn + 2 * vehicle.airIn, vehicle.widthIn, 'width'];
  const needs = `needs ${formatLength(neededIn, units, hereIn)} of ${what}`;
  return `${unitLabel(piece, unit.unitNo)} ${needs}, over the ${formatLength(hereIn, units)} here`;
}

/** A sentence with no full stop. */
export function describeRefusal(input: PlanInput, refusal: Refusal, units: Units): string {
  switch (refusal.rule) {
    case 'locked':
      return `Load ${refusal.index} is locked`;
    case 'notInPlan':
      return 'That piece or load is no longer in this plan';
    case 'allInUse':
      return refusal.vehicle.kind === 'barge'
        ? 'This barge already has a load'
        : `Every own ${refusal.vehicle.name} is in use`;
    case 'tooLarge':
      return describeMisfit(input, refusal.unit, refusal.vehicle, units);
    case 'noRoom': {
      if (!refusal.unit)
        return 'No way was found to fit all of its pieces within the deck and the legal size';
      const piece = pieceOf(input, refusal.unit);
      const noRoom = `There is no room for ${unitLabel(piece, refusal.unit.unitNo)} (${formatSize(piece, units)})`;
      if (!refusal.barredBy) return noRoom;
      return `${noRoom}, but where a handling rule bars it: ${describeViolation(input, refusal.barredBy, units)}`;
    }
    case 'leftBehind':
      return `Without it, load ${refusal.index} breaks a rule. ${describeViolation(input, refusal.breach, units)}`;
    default:
      return describeViolation(input, refusal, units);
  }
}
