import { describeSaving, mayImprove } from '@truckload/core/jobs';
import { countTrucks, formatCount, type Plan, type PlanInput } from '@truckload/core/model';
import { stackInSlices, type SlicedStackOptions } from '@truckload/core/planner';

import { pause } from '@/platform/frames';

import { startRun, updateRun, useStacking, type Ask, type JobSettings } from './runs';
import { mayDiscardMoves, mayUnlock, requirePlannable, startOf, unlockNotices } from './start';

/** How many longer searches each Stack's inputs have had. */
const rounds = new WeakMap<PlanInput, number>();

function search(
  input: PlanInput,
  options: Pick<SlicedStackOptions, 'locked' | 'longerThan' | 'round'>,
): Promise<Plan> {
  requirePlannable(input);
  return stackInSlices(input, {
    ...options,
    now: Date.now,
    pause,
    onProgress: updateRun,
    shouldStop: () => useStacking.getState().run?.isStopping === true,
  });
}

/**
 * Stack or Re-stack. The job takes any `settings` together with the new plan.
 * Resolves with true once it has started, or with false if the user keeps their moves or locks.
 */
export async function runStack(id: string, ask: Ask, settings?: JobSettings): Promise<boolean> {
  const { job, input, locks } = await startOf(id, settings);
  if (settings && !(await mayUnlock(locks, ask))) return false;
  if (!(await mayDiscardMoves(locks?.stacked, 'Re-stack', ask))) return false;
  await startRun(job, job.stacked ? 'Re-stack' : 'Stack', async () => ({
    stacked: { input, plan: await search(input, { locked: locks?.kept }) },
    settings,
    notices: unlockNotices(locks),
  }));
  return true;
}

/** Searches again on the plan's own inputs, with new chances each time, and replaces it only with a better one. */
export async function searchLonger(id: string, ask: Ask): Promise<void> {
  const { job } = await startOf(id);
  const { stacked } = job;
  if (!stacked || !mayImprove(stacked) || !(await mayDiscardMoves(stacked, 'Search longer', ask))) return;
  const { input, plan: before } = stacked;
  const locked = before.loads.filter((load) => load.locked);
  const round = (rounds.get(input) ?? 0) + 1;
  rounds.set(input, round);
  await startRun(job, 'Search longer', async () => {
    const plan = await search(input, { locked, longerThan: before, round });
    const saving = describeSaving(input, before, plan);
    const text = saving
      ? `The longer search found a plan with ${saving}.`
      : `The longer search found nothing better. The plan stays at ${formatCount(countTrucks(before), 'truck')}.`;
    return { stacked: saving ? { input, plan } : null, notices: [{ tone: 'info', text }] };
  });
}
