import {
  countPermits,
  describeSaving,
  outlineState,
  reviewLocks,
  unlockedAdjustedLoads,
  type LockReview,
} from '@truckload/core/jobs';
import { countTrucks, formatCount, formatNumber, MAX_EQUIPMENT, parsePlanInput } from '@truckload/core/model';
import type { Job, Load, Plan, PlanInput, Stacked } from '@truckload/core/model';
import { fillBarges, stackInSlices } from '@truckload/core/planner';

import { pause } from '@/platform/frames';

import { useFleet } from '../fleet';
import { requireOpen } from '../jobs/edits';
import { FLEET_MISSING, isFleetMissing, todaysInput } from '../jobs/today';
import { useSettings } from '../settings';
import { startRun, stopStack, updateRun, useStacking, type StackNotice } from './runs';

/** Puts a question to the user. Screens pass `confirm`, which a store may not import. */
export type Ask = (question: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}) => Promise<boolean>;

interface Start {
  job: Job;
  input: PlanInput;
  locks: LockReview | null;
}

/** A run that is still going on this job has older inputs, so it gives way. */
async function startOf(id: string): Promise<Start> {
  if (useStacking.getState().run?.jobId === id) await stopStack();
  const { job } = requireOpen(id);
  const input = todaysInput(job);
  return { job, input, locks: job.stacked && reviewLocks(job.stacked, input, job.units) };
}

function unlockNotices(locks: LockReview | null): StackNotice[] {
  return (locks?.broken ?? []).map(({ index, reason }) => ({
    tone: 'warning',
    text: `Load ${index} was unlocked: ${reason}.`,
  }));
}

async function mayDiscardMoves(stacked: Stacked | undefined, action: string, ask: Ask): Promise<boolean> {
  const numbers = stacked ? unlockedAdjustedLoads(stacked).map(({ index }) => index) : [];
  if (numbers.length === 0) return true;
  const loads = `${numbers.length === 1 ? 'load' : 'loads'} ${numbers.join(', ')}`;
  return ask({
    title: 'Discard your moves?',
    message: `You moved pieces on ${loads}. ${action} keeps a load as it is only while it is locked.`,
    confirmLabel: action,
    cancelLabel: 'Keep my moves',
  });
}

function requirePlannable(input: PlanInput): void {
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

function search(input: PlanInput, locked: Load[] | undefined, longerThan?: Plan): Promise<Plan> {
  requirePlannable(input);
  return stackInSlices(input, {
    locked,
    longerThan,
    now: Date.now,
    pause,
    onProgress: updateRun,
    shouldStop: () => useStacking.getState().run?.isStopping === true,
  });
}

/** Stack or Re-stack. Resolves with true once it has started, or with false if the user keeps their moves. */
export async function runStack(id: string, ask: Ask): Promise<boolean> {
  const { job, input, locks } = await startOf(id);
  if (!(await mayDiscardMoves(locks?.stacked, 'Re-stack', ask))) return false;
  await startRun(id, job.stacked ? 'Re-stack' : 'Stack', job.stacked, async () => ({
    stacked: { input, plan: await search(input, locks?.kept) },
    notices: unlockNotices(locks),
  }));
  return true;
}

/** Searches again on the plan's own inputs, and replaces it only with a better one. */
export async function searchLonger(id: string, ask: Ask): Promise<void> {
  const { stacked } = (await startOf(id)).job;
  if (!stacked || !(await mayDiscardMoves(stacked, 'Search longer', ask))) return;
  const { input, plan: before } = stacked;
  const locked = before.loads.filter((load) => load.locked);
  await startRun(id, 'Search longer', stacked, async () => {
    const plan = await search(input, locked, before);
    const saving = describeSaving(before, plan);
    const text = saving
      ? `The longer search found a plan with ${saving}.`
      : `The longer search found nothing better. The plan stays at ${formatCount(countTrucks(before), 'truck')}.`;
    return { stacked: saving ? { input, plan } : null, notices: [{ tone: 'info', text }] };
  });
}

function describeGain(trucks: number, permits: number): string {
  const saved = [
    trucks > 0 && formatCount(trucks, 'truck'),
    permits > 0 && formatCount(permits, 'permit'),
  ].filter(Boolean);
  const lines = [
    saved.length > 0 && `That saves ${saved.join(' and ')}.`,
    trucks === 0 && 'It empties no truck, but Search longer can then repack them.',
  ];
  return lines.filter(Boolean).join(' ');
}

/** Adds the pieces that have no place, then asks whether to move aboard the truck pieces that also fit. */
export async function runFillBarges(id: string, ask: Ask): Promise<void> {
  const { job, input, locks } = await startOf(id);
  const state = outlineState(requireOpen(id).outline, useFleet.getState(), input.limits);
  await startRun(id, 'Fill barges', job.stacked, async () => {
    requirePlannable(input);
    const { stacked, added, offer } = fillBarges(input, locks?.stacked ?? null);
    const isTaken =
      offer !== null &&
      (await ask({
        title: 'Move truck pieces aboard?',
        message: `The barges also have room for ${formatCount(offer.moved, 'piece')} now on trucks. ${describeGain(offer.trucksSaved, countPermits(stacked.plan) - countPermits(offer.stacked.plan))}`,
        confirmLabel: 'Move aboard',
        cancelLabel: 'Leave on trucks',
      }));
    const lines = [
      added > 0 && `Added ${formatCount(added, 'piece')} to the barges.`,
      isTaken && `Moved ${formatCount(offer.moved, 'piece')} aboard from trucks.`,
    ];
    const text = lines.filter(Boolean).join(' ') || 'No piece was added to the barges.';
    // A current plan that gains nothing stays, with what Stack found that its last barge saves.
    const isUnchanged = state === 'stacked' && added === 0;
    return {
      stacked: isTaken ? offer.stacked : isUnchanged ? null : stacked,
      notices: [{ tone: 'info', text }, ...unlockNotices(locks)],
    };
  });
}
