import { formatCount, unitLabel, type PlanInput, type UnitRef, type Units } from '../../model';
import { describePermit, describeViolation } from '../../rules';
import { newPermit, newWarnings, type LoadChange } from './change';
import { pieceOf } from './pile';

const MOST_NAMES = 4;

function namesOf(input: PlanInput, units: readonly UnitRef[]): string {
  const names = units.slice(0, MOST_NAMES).map((unit) => unitLabel(pieceOf(input, unit), unit.unitNo));
  return names.join(', ') + (units.length > MOST_NAMES ? ` and ${units.length - MOST_NAMES} more` : '');
}

/** What the user must be told before the change is made, a sentence or two for each thing. */
export function describeConsequences(input: PlanInput, change: LoadChange, units: Units): string[] {
  const { index, before, after, shifted } = change;
  if (!after) return [`Load ${index} is left empty, and leaves the plan.`];
  const load = before ? `Load ${index}` : 'The new load';
  const permit = newPermit(input, change);
  const shifts = formatCount(shifted.length, 'piece shifts', 'pieces shift');
  return [
    ...(shifted.length ? [`${load} is restowed, and ${shifts}: ${namesOf(input, shifted)}.`] : []),
    ...(permit
      ? [`${load} needs a permit. ${describePermit(permit, after.envelope, input.limits, units).join(' ')}`]
      : []),
    ...newWarnings(input, change).map(
      (warning) => `${load} gets a warning. ${describeViolation(input, warning, units)}.`,
    ),
  ];
}
