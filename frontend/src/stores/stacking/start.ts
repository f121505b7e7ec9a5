import { reviewLocks, unlockedAdjustedLoads, type LockReview } from '@truckload/core/jobs';
import { formatNumber, MAX_EQUIPMENT, parsePlanInput } from '@truckload/core/model';
import type { Job, PlanInput, Stacked } from '@truckload/core/model';

import { useFleet } from '../fleet';
import { requireOpen } from '../jobs/edits';
import { FLEET_MISSING, isFleetMissing, todaysInput } from '../jobs/today';
import { useSettings } from '../settings';
import { stopStack, useStacking, type Ask, type JobSettings, type StackNotice } from './runs';

interface Start {
  job: Job;
  input: PlanInput;
  locks: LockReview | null;
}

/** What there is to plan, with `settings` in place of the job's. A run still going on this job gives way. */
export async function startOf(id: string, settings: JobSettings = {}): Promise<Start> {
  if (useStacking.getState().run?.jobId === id) await stopStack();
  const { job } = requireOpen(id);
  const input = todaysInput({ ...job, ...settings });
  return { job, input, locks: job.stacked && reviewLocks(job.stacked, input, job.units) };
}

export function unlockNotices(locks: LockReview | null): StackNotice[] {
  return (locks?.broken ?? []).map(({ index, reason }) => ({
    tone: 'warning',
    text: `Load ${index} was unlocked: ${reason}.`,
  }));
}

/** "load 3", "loads 3, 7". */
export function nameLoads(numbers: readonly number[]): string {
  return `${numbers.length === 1 ? 'load' : 'loads'} ${numbers.join(', ')}`;
}

export async function mayDiscardMoves(
  stacked: Stacked | undefined,
  action: string,
  ask: Ask,
): Promise<boolean> {
  const numbers = stacked ? unlockedAdjustedLoads(stacked).map(({ index }) => index) : [];
  if (numbers.length === 0) return true;
  return ask({
    title: 'Discard your moves?',
    message: `You moved pieces on ${nameLoads(numbers)}. ${action} keeps a load as it is only while it is locked.`,
    confirmLabel: action,
    cancelLabel: 'Keep my moves',
  });
}

/** A plan that was current has no banner to say that a new setting breaks its locks. */
export async function mayUnlock(locks: LockReview | null, ask: Ask): Promise<boolean> {
  if (!locks?.broken.length) return true;
  return ask({
    title: `Unlock ${nameLoads(locks.broken.map(({ index }) => index))}?`,
    message: 'A load cannot stay locked as it is with this setting, so its pieces would be planned again.',
    confirmLabel: 'Unlock and re-stack',
    cancelLabel: 'Keep it locked',
  });
}

export function requirePlannable(input: PlanInput): void {
  if (isFleetMissing(useFleet.getState())) throw new Error(FLEET_MISSING);
  if (useSettings.getState().unreadable) {
    throw new Error("The saved legal limits can't be read. Check and save them in Setup.");
  }
  if (input.equipment.length > MAX_EQUIPMENT) {
    const count = formatNumber(input.equipment.length);
    throw new Error(
      `${count} kinds of truck are switched on, and a job takes at most ${MAX_EQUIPMENT}. Switch some off under Trucks.`,
    );
  }
  // A plan from inputs past the format's limits could be saved but not read back. Edits check the pieces.
  parsePlanInput({ ...input, pieces: [] });
}
