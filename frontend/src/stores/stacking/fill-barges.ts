import { countPermits, outlineState } from '@truckload/core/jobs';
import { formatCount } from '@truckload/core/model';
import { fillBarges } from '@truckload/core/planner';

import { useFleet } from '../fleet';
import { requireOpen } from '../jobs/edits';
import { startRun, type Ask } from './runs';
import { requirePlannable, startOf, unlockNotices } from './start';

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
  await startRun(job, 'Fill barges', async () => {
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
