import { formatCount, type Job, type Load, type PlanInput, type Stacked } from '../model';
import { checkAllotment, checkLoad, memoised, unplannedUnits } from '../rules';
import { isSamePiece } from './piece-fields';
import { sameRows } from './rows';
import { changedSettings } from './setting-changes';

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

/** What Fill barges can leave undone, since it takes today's inputs but plans no truck again. */
function explainUnfinished({ input, plan }: Stacked): string {
  const broken = plan.loads.filter((load) => !keepsTheRules(input)(load)).map(({ index }) => index);
  const unplanned = unplannedUnits(input, plan).length;
  const sentences = [
    broken.length === 1 && `Load ${broken[0]} now breaks a rule.`,
    broken.length > 1 && `Loads ${broken.join(', ')} now break a rule.`,
    unplanned > 0 && `${formatCount(unplanned, 'piece is', 'pieces are')} not planned yet.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'It uses more trucks or barges than there are.';
}

/** Why a stale plan is stale, as a sentence for its banner. */
export function explainStale(stacked: Stacked, today: PlanInput): string {
  const changed = changedSettings(stacked.input, today);
  if (!sameRows(stacked.input.pieces, today.pieces, isSamePiece)) changed.unshift('the pieces');
  if (changed.length === 0) return explainUnfinished(stacked);
  return `Changed since this plan was made: ${changed.join(', ')}.`;
}
