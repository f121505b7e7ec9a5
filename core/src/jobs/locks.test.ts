import { expect, it } from 'vitest';

import { DEFAULT_LIMITS, type Job } from '../model';
import { reviewLocks, withLock } from './locks';
import { withoutPiece, withPiece } from './piece-edits';
import { FLEET, fleetWith, piece, stackedJob, today } from './testing/jobs';

// Each piece fills one of the two own flatbeds.
const job = stackedJob([piece('A'), piece('B')]);
const numberOf = (mark: string) =>
  job.stacked.plan.loads.find((load) => load.placements[0].pieceId === mark)!.index;
const locked = withLock(job.stacked, numberOf('A'), true);
const review = (edited: Job, fleet = FLEET, limits = DEFAULT_LIMITS) =>
  reviewLocks(locked, today(edited, fleet, limits), 'imperial');

it.each([
  ['another load changes', review(withPiece(job, piece('B', { weightLb: 100 })))],
  ['its piece is reworded or more are added', review(withPiece(job, piece('A', { mark: 'A1', qty: 2 })))],
  ['its trailer is renamed', review(job, fleetWith({ description: 'Unit 12', unitCount: 1 }))],
])('keeps a lock when %s', (_, { kept, broken }) => {
  expect(kept.map(({ index }) => index)).toEqual([numberOf('A')]);
  expect(broken).toEqual([]);
});

it.each([
  ['A changed', review(withPiece(job, piece('A', { weightLb: 29_000 })))],
  ['A is left out', review(withPiece(job, piece('A', { included: false })))],
  ['A is no longer in the list', review(withoutPiece(job, 'A'))],
  ['its trailer changed', review(job, fleetWith({ deckHeightsIn: [58] }))],
  ['its trailer is no longer in this job', review({ ...job, equipmentSwitches: { 'own-flatbed': false } })],
  ['the fleet now has too few of its trailer', review(job, fleetWith({ unitCount: 0 }))],
])('unlocks with the reason "%s"', (reason, { kept, broken, stacked }) => {
  expect(kept).toEqual([]);
  expect(broken).toEqual([{ index: numberOf('A'), reason }]);
  expect(stacked.plan.loads.some((load) => load.locked)).toBe(false);
});

it("unlocks a load that breaks today's rules", () => {
  const { kept, broken } = review(job, FLEET, { ...DEFAULT_LIMITS, heightIn: 100 });
  expect(kept).toEqual([]);
  expect(broken).toHaveLength(1);
});

it('keeps only as many locks as there are trailers', () => {
  const both = withLock(locked, numberOf('B'), true);
  expect(reviewLocks(both, today(job, fleetWith({ unitCount: 1 })), 'imperial').kept).toHaveLength(1);
});
