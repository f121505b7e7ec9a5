import type { Load, PlanInput } from '../../model';
import { cgWindowOf, type Evaluation } from '../../rules';
import { idealCgIn, isSound, rebalanced } from '../stow';
import {
  allowed,
  evaluationOf,
  newWarnings,
  refused,
  shiftedUnits,
  type LoadChange,
  type Outcome,
} from './change';
import { placementsIn } from './pile';
import { breachesOf } from './refusal';

/** A load is not disturbed to bring its centre of gravity this much nearer the ideal. */
const NO_GAIN_IN = 1;

function missOf({ vehicle, cargoLb, cgFromFrontIn, cgFromLeftIn, cgAboveFloorIn }: Evaluation): number {
  const idealIn = idealCgIn(vehicle, cgWindowOf(vehicle, cargoLb, cgAboveFloorIn));
  return Math.abs(cgFromFrontIn - idealIn) + Math.abs(cgFromLeftIn - vehicle.widthIn / 2);
}

/** The cargo in the best balance that is found; the same evaluation if none is better. */
export function bestBalanced(input: PlanInput, asItLies: Evaluation, work?: number): Evaluation {
  const settled = rebalanced(input, asItLies.vehicle, placementsIn(asItLies), work);
  if (!settled || !isSound(asItLies)) return settled ?? asItLies;
  const cured = asItLies.warnings.length - settled.warnings.length;
  return cured > 0 || (cured === 0 && missOf(settled) < missOf(asItLies) - NO_GAIN_IN) ? settled : asItLies;
}

/** Re-settles one load on its own vehicle. There are no changes if it already lies as well as it can. */
export function balanceLoad(input: PlanInput, before: Load): Outcome {
  const { index } = before;
  if (before.locked) return refused({ rule: 'locked', index });
  const asItLies = evaluationOf(input, before);
  const after = bestBalanced(input, asItLies);
  const [breach] = breachesOf(after);
  if (breach) return refused(breach);
  if (after === asItLies) return allowed();
  return allowed({ index, before, after, shifted: shiftedUnits(before.placements, placementsIn(after)) });
}

/** The same changes with each load that would get a warning re-settled; null unless that spares a warning. */
export function balancedChanges(input: PlanInput, changes: readonly LoadChange[]): LoadChange[] | null {
  const balanced = changes.map((change) => {
    const { before, after } = change;
    if (!after || !newWarnings(input, change).length) return change;
    const settled = bestBalanced(input, after);
    if (settled.warnings.length >= after.warnings.length) return change;
    return {
      ...change,
      after: settled,
      shifted: shiftedUnits(before?.placements ?? [], placementsIn(settled)),
    };
  });
  return balanced.some((change, i) => change !== changes[i]) ? balanced : null;
}
