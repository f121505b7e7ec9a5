import type { Job, Load, PlanInput, Stacked } from '../model';
import { checkAllotment, checkLoad, memoised } from '../rules';
import { isSamePiece } from './piece-fields';
import { sameRows } from './rows';

/** Remembered for each load, so that a move in a long plan checks only the two that it changed. */
export const keepsTheRules = memoised((input: PlanInput) =>
  memoised((load: Load) => checkLoad(input, load).length === 0),
);
const isComplete = memoised(({ input, plan }: Stacked) => checkAllotment(input, plan).length === 0);

/** The half of staleness that the job decides alone, whatever the fleet and the limits are today. */
export function coversPieces(stacked: Stacked, pieces: Job['pieces']): boolean {
  const { input, plan } = stacked;
  return (
    sameRows(input.pieces, pieces, isSamePiece) &&
    isComplete(stacked) &&
    plan.loads.every(keepsTheRules(input))
  );
}
