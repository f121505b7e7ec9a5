import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DEFAULT_CLEARANCE, type Equipment, type PlanInput } from '../../model';
import { rulesOf } from '../../rules';
import { stack } from '../stack';
import { anyJob } from '../testing/any-job';
import { barges, broker, counts, job, OPEN_DECKS, own, type Row } from '../testing/jobs';
import { advise, adviceTitle } from './advise';
import type { Setting } from './settings';

const clearance = { ...DEFAULT_CLEARANCE, truckAirIn: 2 };
const noLowDeck = { equipment: [broker('Flatbed 48'), broker('Step deck 53')] };

function adviceOn(input: PlanInput, switchedOff: Equipment[] = []) {
  return advise({ input, plan: stack(input) }, { units: 'imperial', switchedOff });
}

function applied(input: PlanInput, setting: Setting, switchedOff: Equipment[]): PlanInput {
  const equipment = [...input.equipment, ...switchedOff.filter(({ id }) => setting.switchOn.includes(id))];
  return { ...input, equipment, clearance: { ...input.clearance, ...setting.clearance } };
}

it.each<[Row, Partial<PlanInput>, string, string[]]>([
  [
    [240, 96, 138, 20_000],
    {},
    '2" too high: legal on the Double drop with 2" of cribbing, or if 2" comes off its height.',
    ['Use 2" of cribbing'],
  ],
  [
    [240, 96, 140, 20_000],
    {},
    '4" too high: legal on the Double drop with no cribbing, or if 4" comes off its height.',
    [],
  ],
  [
    [240, 100, 60, 9000],
    { clearance },
    '2" too wide: legal on the Flatbed 48 with 1" of air, or if 2" comes off its width.',
    ['Use 1" of air'],
  ],
  [
    [240, 100, 138, 9000],
    { clearance },
    '2" too wide and 2" too high: legal on the Double drop with 1" of air and 2" of cribbing.',
    ['Use 1" of air and 2" of cribbing'],
  ],
  [[240, 96, 60, 49_200], {}, 'Needs a permit: legal on the Flatbed 48 if 1,200 lb comes off.', []],
  [[640, 96, 60, 9000], {}, '4" too long: legal on the Flatbed 48 if 4" comes off its length.', []],
  [
    [240, 194, 60, 9000],
    {},
    'A superload: only an ordinary permit on the Flatbed 48 if 2" comes off its width.',
    [],
  ],
  [
    [240, 96, 100, 9000],
    {},
    'Needs the Step deck 53, but would ride on the Flatbed 48 with 2" of cribbing, or if 2" comes off its height.',
    ['Use 2" of cribbing'],
  ],
  [
    [200, 96, 60, 305_000],
    {},
    'Unassigned, but would fit on the Lowboy, 19 axles if 5,000 lb comes off.',
    [],
  ],
])('advises on %j', (row, rest, text, labels) => {
  const advice = adviceOn(job([row], rest));
  expect(advice.map((entry) => [entry.text, entry.settings.map(({ label }) => label)])).toEqual([
    [text, labels],
  ]);
});

it('names a truck that is switched off, and switching it on saves the permit', () => {
  const [input, off] = [
    job([[240, 96, 125, 20_000]], noLowDeck),
    [broker('Lowboy, 9 axles'), broker('Double drop')],
  ];
  const [{ text, settings }] = adviceOn(input, off);
  expect(text).toBe('7" too high: legal on the Double drop, which is switched off.');
  expect([input, applied(input, settings[0], off)].map((each) => counts(stack(each)).permits)).toEqual([
    1, 0,
  ]);
});

it('says nothing of a legal load, or of a miss that is not near', () => {
  expect(
    adviceOn(
      job([
        [240, 96, 60, 9000],
        [240, 150, 60, 30_000],
        [240, 96, 200, 30_000],
      ]),
    ),
  ).toEqual([]);
});

it('says nothing of a load that is locked', () => {
  const input = job([[240, 96, 138, 20_000]]);
  const plan = stack(input);
  plan.loads[0].locked = true;
  expect(advise({ input, plan }, { units: 'imperial' })).toEqual([]);
});

it('does not advise an own truck that would leave pieces Unassigned', () => {
  const tall = (qty: number) => job([[240, 96, 125, 30_000, { qty }]], noLowDeck);
  expect(adviceOn(tall(1), [own('Double drop')])).toHaveLength(1);
  expect(adviceOn(tall(3), [own('Double drop')])).toEqual([]);
});

it('does not advise a plainer trailer where the rest of the load needs this one', () => {
  expect(
    adviceOn(
      job(
        [
          [200, 96, 100, 9000],
          [200, 96, 115, 9000],
        ],
        noLowDeck,
      ),
    ),
  ).toEqual([]);
});

it('gives one line for all that a rule of the river keeps on trucks, and for a load only its own', () => {
  const input = job([[300, 96, 60, 40_000, { qty: 12 }]], {
    barges: barges('Rake hopper'),
    deepestDraftFt: 2,
  });
  const plan = stack(input);
  const [all, ...rest] = advise({ input, plan }, { units: 'imperial' });
  // 0.4 ft at 17 tons an inch is 81.6 tons: four pieces. The fifth makes it 1.6 + 100 / 17 / 12 ft.
  expect([adviceTitle(all), all.text, rest]).toEqual([
    '8 pieces left ashore · loads 2, 3, 4, 5 and 4 more',
    `The deepest draft keeps A off the Rake hopper: the barge would draw 2' 1.1", and may draw 2' 0".`,
    [],
  ]);
  expect(advise({ input, plan }, { units: 'imperial', load: plan.loads[1] })).toMatchObject([
    { count: 1, loadIndexes: [2] },
  ]);
});

it('offers only settings under which the piece has a legal seat', () => {
  let checked = 0;
  const holds = (made: PlanInput): void => {
    const input = { ...made, clearance };
    const off = OPEN_DECKS.map((truck) => ({ ...truck, id: `off ${truck.id}` }));
    for (const { subject, piece, text, settings } of advise(
      { input, plan: stack(input, { effort: 0 }) },
      { units: 'imperial', switchedOff: off },
    )) {
      for (const setting of subject === 'permit' && text.includes('legal') ? settings : []) {
        expect(
          rulesOf(applied(input, setting, off))
            .properSeats(piece)
            .map((seat) => seat.breaks),
        ).toContain(0);
        checked += 1;
      }
    }
  };
  fc.assert(fc.property(anyJob, holds), { seed: 18, numRuns: 40 });
  expect(checked).toBeGreaterThan(10);
});
