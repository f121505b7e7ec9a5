import { countPermits, outlineState } from '@truckload/core/jobs';
import { formatCount } from '@truckload/core/model';
import { fillBarges, type Fill } from '@truckload/core/planner';

import { useFleet } from '../fleet';
import { requireOpen } from '../jobs/edits';
import { startRun, type Ask } from './runs';
import { nameLoads, requirePlannable, startOf, unlockNotices } from './start';

type Offer = NonNullable<Fill['offer']>;

const sentences = (lines: (string | false)[]): string => lines.filter(Boolean).join(' ');

function describeOffer({ stacked }: Fill, offer: Offer): string {
  const permits = countPermits(stacked.plan) - countPermits(offer.stacked.plan);
  const saved = [
    offer.trucksSaved > 0 && formatCount(offer.trucksSaved, 'truck'),
    permits > 0 && formatCount(permits, 'permit'),
  ].filter(Boolean);
  return sentences([
    `The barges also have room for ${formatCount(offer.moved, 'piece')} now on trucks.`,
    saved.length > 0 && `That saves ${saved.join(' and ')}.`,
    offer.trucksSaved === 0 && 'It empties no truck, but Search longer can then repack them.',
    offer.restowed.length > 0 && `It restows ${nameLoads(offer.restowed)}.`,
    offer.warned.length > 0 && `It leaves a warning on ${nameLoads(offer.warned)}.`,
  ]);
}

function describeFill({ added, putAshore, restowed }: Fill, taken: Offer | null): string {
  const shifted = [...new Set([...restowed, ...(taken?.restowed ?? [])])].sort((a, b) => a - b);
  return sentences([
    added > 0
      ? `Added ${formatCount(added, 'piece')} to the barges.`
      : !taken && 'No piece was added to the barges.',
    taken !== null && `Moved ${formatCount(taken.moved, 'piece')} aboard from trucks.`,
    shifted.length > 0 && `Restowed ${nameLoads(shifted)}.`,
    putAshore > 0 &&
      `${formatCount(putAshore, 'piece')} had to go ashore, to keep the barges upright and within the river's limits.`,
  ]);
}

/** Adds the pieces that have no place, then asks whether to move aboard the truck pieces that also fit. */
export async function runFillBarges(id: string, ask: Ask): Promise<void> {
  const { job, input, locks } = await startOf(id);
  const state = outlineState(requireOpen(id).outline, useFleet.getState(), input.limits);
  await startRun(job, 'Fill barges', async () => {
    requirePlannable(input);
    const fill = fillBarges(input, locks?.stacked ?? null);
    const { offer } = fill;
    const isTaken =
      offer !== null &&
      (await ask({
        title: 'Move truck pieces aboard?',
        message: describeOffer(fill, offer),
        confirmLabel: 'Move aboard',
        cancelLabel: 'Leave on trucks',
      }));
    // A current plan that does not change stays, with what Stack found that its last barge saves.
    const isUnchanged = state === 'stacked' && fill.added + fill.putAshore + fill.restowed.length === 0;
    const text = describeFill(fill, isTaken ? offer : null);
    return {
      stacked: isTaken ? offer.stacked : isUnchanged ? null : fill.stacked,
      notices: [{ tone: fill.putAshore > 0 ? 'warning' : 'info', text }, ...unlockNotices(locks)],
    };
  });
}
