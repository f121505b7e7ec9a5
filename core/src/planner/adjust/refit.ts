import type { Placement, PlanInput, UnitRef } from '../../model';
import { evaluateLoad, type Evaluation, type Vehicle } from '../../rules';
import { isSound } from '../balance/arrange';
import { stowAfresh, stowBeside } from '../stow';

/** Finds room on the vehicle for what is aboard and the arrivals, moving nothing if it can. Null if there is none. */
export function refit(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  arrivals: readonly UnitRef[],
): Evaluation | null {
  const asItLies = aboard.length ? evaluateLoad(input, vehicle, aboard) : null;
  if (asItLies && !arrivals.length && isSound(asItLies)) return asItLies;
  const beside = asItLies && arrivals.length ? stowBeside(input, vehicle, aboard, arrivals) : null;
  return beside ?? stowAfresh(input, vehicle, [...aboard, ...arrivals]);
}
