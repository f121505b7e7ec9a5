import { expect, it } from 'vitest';

import { BUILTIN_BARGES, DEFAULT_BARGE_ID } from '../catalog';
import { stoppedTow } from './stopped-tow';
import { draftJob, FLEET, today } from './testing/jobs';
import { withBargeCount, withBargeInSlot } from './tow';

const SIZE = 'builtin-deck-110';
const fleet = {
  ...FLEET,
  barges: [...BUILTIN_BARGES, { ...BUILTIN_BARGES[0], id: 'hull', source: 'company' as const }],
};
const towOf = (...bargeIds: string[]) => draftJob([], { bargeIds });

it('repeats the last size, and never a named hull', () => {
  expect(withBargeCount(towOf(SIZE, 'hull'), 4).bargeIds).toEqual([SIZE, 'hull', SIZE, SIZE]);
  expect(withBargeCount(towOf('hull'), 2).bargeIds).toEqual(['hull', DEFAULT_BARGE_ID]);
});

it('puts a named hull in one slot only', () => {
  const job = withBargeInSlot(towOf(SIZE, SIZE), 1, 'hull');
  expect(withBargeInSlot(job, 0, 'hull').bargeIds).toEqual([SIZE, 'hull']);
});

it('plans a hull once where an older job names it twice', () => {
  const { barges } = today(towOf('hull', SIZE, 'hull', SIZE), fleet);
  expect(barges.map(({ id }) => id)).toEqual(['barge-1', 'barge-2', 'barge-4']);
});

// Empty, the rake hopper stands 12 - 1.6 + 4 = 14.4 ft out of the water, and the deck barge 7 - 1.5 = 5.5 ft.
it.each([
  [{ lowestBridgeFt: 14.4, deepestDraftFt: 2 }, null],
  [
    { lowestBridgeFt: 14 },
    { isWhole: false, message: expect.stringMatching(/^Rake hopper .* 14' 4.8" .* 14' 0"\.$/) },
  ],
  [
    { lowestBridgeFt: 5 },
    { isWhole: true, message: expect.stringMatching(/^Rake hopper .*\nDeck 110 .* 5' 6" .*$/) },
  ],
  [{ deepestDraftFt: 1.5 }, { isWhole: true, message: expect.stringContaining(`deepest draft is 1' 6"`) }],
])('says which barges %j stops, even empty', (river, stopped) => {
  const job = { ...towOf('builtin-rake-hopper', 'builtin-rake-hopper', SIZE), ...river };
  expect(stoppedTow(today(job), 'imperial')).toEqual(stopped);
});
