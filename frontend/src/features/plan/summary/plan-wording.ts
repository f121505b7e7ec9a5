import { countBarges, isFewestPossible } from '@truckload/core/jobs';
import { countTrucks, formatCount, type Plan } from '@truckload/core/model';

/** The bound covers only the pieces on trucks, so it names them whenever there are others. */
export function describeBound(plan: Plan): string | null {
  if (countTrucks(plan) === 0) return null;
  const scope =
    countBarges(plan) > 0
      ? ' for the pieces ashore'
      : plan.unassigned.length > 0
        ? ' for the pieces placed'
        : '';
  return isFewestPossible(plan)
    ? `The fewest possible trucks${scope}.`
    : `Any plan takes at least ${formatCount(plan.truckLowerBound, 'truck')}${scope}.`;
}

export function describeLastBarge(plan: Plan): string | null {
  const { lastBargeSavesTrucks: saved, lastBargeOnlyPieces: onlyAfloat = 0 } = plan;
  if (saved === undefined) return null;
  const barge = countBarges(plan) > 1 ? 'The last barge' : 'The barge';
  const saves = saved > 0 && `saves about ${formatCount(saved, 'truck')}`;
  const carries = onlyAfloat > 0 && `carries ${formatCount(onlyAfloat, 'piece')} that no truck can`;
  return `${barge} ${[saves, carries].filter(Boolean).join(', and ') || 'saves no truck'}.`;
}
