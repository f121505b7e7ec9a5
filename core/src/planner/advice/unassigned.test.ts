import { expect, it } from 'vitest';

import { DEFAULT_CLEARANCE, type PlanInput } from '../../model';
import { stack } from '../stack';
import { barges, broker, job, own, type Row } from '../testing/jobs';
import { explainUnassigned } from './unassigned';

const clearance = { ...DEFAULT_CLEARANCE, truckAirIn: 2 };
const hiring = (name: string, rest: Partial<PlanInput> = {}) => ({ equipment: [broker(name)], ...rest });
const oneOwnFlatbed = { equipment: [own('Flatbed 48')] };
const byRiver = (name: string, rest = {}) => hiring('Flatbed 48', { barges: barges(name), ...rest });

it.each<[string, Row[], Partial<PlanInput>, string]>([
  [
    'weight',
    [[200, 96, 60, 400_000]],
    {},
    '400,000 lb is over the largest payload, 300,000 lb. It needs a trailer rated for that, or a barge.',
  ],
  ['no truck', [[100, 96, 60, 900]], { equipment: [] }, 'No truck is switched on for this job'],
  [
    'length, with the overhang',
    [[700, 96, 60, 9000]],
    hiring('Flatbed 48'),
    `It needs 58' 4" of deck, and the longest trailer takes 55' 0", with 7' 0" past its tail. It needs a longer trailer`,
  ],
  [
    'length, at its weight',
    [[700, 96, 60, 200_000]],
    {},
    `the longest trailer rated for its 200,000 lb takes 50' 0".`,
  ],
  [
    'a little more overhang',
    [[670, 96, 60, 9000]],
    hiring('Flatbed 48'),
    `on the Flatbed 48 with 7' 10" of overhang allowed`,
  ],
  [
    'levellers',
    [[660, 60, 40, 9000]],
    { equipment: [broker('Step deck 53', { levellers: false })] },
    'on the Step deck 53 with levellers',
  ],
  [
    'its bearing length',
    [[480, 96, 100, 30_000, { bearingIn: 360 }]],
    hiring('Double drop'),
    `with a bearing length of 29' 0", not 30' 0"`,
  ],
  ['the air', [[658, 96, 60, 9000]], hiring('Flatbed 48', { clearance }), 'on the Flatbed 48 with 1" of air'],
  [
    'the cribbing',
    [[100, 80, 88, 900]],
    hiring('40 ft container'),
    `On its cribbing it is 7' 8" high, and the highest door is 7' 6". It would fit on the 40 ft container with 2" of cribbing.`,
  ],
  [
    'both',
    [[100, 90, 88, 900]],
    hiring('40 ft container', { clearance }),
    'with 1" of air and 2" of cribbing',
  ],
  ['the door', [[100, 96, 120, 900]], hiring('40 ft container'), 'It needs an open deck'],
  [
    'a rule against turning',
    [[60, 120, 60, 900, { mayTurn: false }]],
    hiring('40 ft container'),
    'without the rule "Do not turn"',
  ],
  [
    'a needless permit',
    [[240, 96, 114, 30_000, { qty: 2 }]],
    { equipment: [own('Step deck 53'), broker('Flatbed 48')] },
    'Every own Step deck 53 is in use, and on the broker trucks it would need a permit',
  ],
  [
    'the air, beside another piece',
    [[288, 96, 60, 9000, { qty: 2 }]],
    { ...oneOwnFlatbed, clearance },
    'It would fit on load 1 with no air.',
  ],
  [
    'its group',
    [
      [100, 96, 60, 9000, { group: '1', qty: 2 }],
      [100, 96, 60, 8000, { group: '2' }],
    ],
    oneOwnFlatbed,
    'on load 1 if Group 2 could share a truck with another group',
  ],
  [
    'a tier',
    [
      [500, 96, 30, 9000, { stackable: true, tier: 'top' }],
      [400, 96, 30, 8000, { stackable: true }],
    ],
    oneOwnFlatbed,
    'on load 1 without the rule "Top load only"',
  ],
  // 200 tons draw 1.6 + 200 / 17 / 12 ft; the top stands 26 - 10.7 ft over a deck that is 12 ft above the keel.
  [
    'the bridge',
    [[300, 240, 300, 400_000]],
    byRiver('Rake hopper', { lowestBridgeFt: 20 }),
    `The lowest bridge keeps it off the Rake hopper: the barge would need 24' 8.7" above the water, and has 20' 0".`,
  ],
  [
    'the bridge, by its cribbing',
    [[300, 240, 300, 400_000]],
    byRiver('Rake hopper', { lowestBridgeFt: 24.5 }),
    'It would fit on the Rake hopper with 9" of barge cribbing.',
  ],
  [
    'low water',
    [[300, 240, 200, 400_000]],
    byRiver('Rake hopper', { deepestDraftFt: 2 }),
    `The deepest draft keeps it off the Rake hopper: the barge would draw 2' 7", and may draw 2' 0".`,
  ],
  [
    'stability',
    [[300, 240, 600, 600_000]],
    byRiver('Deck 110'),
    `Stability keeps it off the Deck 110: the barge's GM would be -4' 9", under 3' 0".`,
  ],
  [
    'the barge stack height',
    [[600, 280, 120, 60_000, { stackable: true, qty: 3 }]],
    byRiver('Deck 110'),
    `a stack would stand 22' 0", over 20' 0".`,
  ],
  [
    'a full barge',
    [[600, 280, 120, 60_000, { qty: 3 }]],
    byRiver('Deck 110'),
    'It needs a trailer rated for that, or another barge.',
  ],
  ['a small barge', [[600, 400, 120, 60_000]], byRiver('Deck 110'), 'or a larger barge.'],
])('names %s, alike in the plan and on the screen', (_cause, rows, rest, words) => {
  const input = job(rows, rest);
  const plan = stack(input);
  const [{ pieceId, reason }] = plan.unassigned;
  expect(reason).toContain(words);
  const reopened = JSON.parse(JSON.stringify({ input, plan }));
  const piece = reopened.input.pieces.find(({ id }) => id === pieceId);
  expect(explainUnassigned(reopened, piece, 'imperial')).toBe(reason);
});

it('blames neither the air nor the group where weight leaves the piece over', () => {
  const rows: Row[] = [
    [288, 96, 60, 30_000, { group: '1' }],
    [288, 96, 60, 29_000, { group: '2' }],
  ];
  expect(stack(job(rows, { ...oneOwnFlatbed, clearance })).unassigned[0].reason).toBe(
    'Every own Flatbed 48 is in use, and no broker truck can carry it. It needs one more, or a broker truck like it.',
  );
});

it('says so when a change by hand has freed a truck', () => {
  const input = job([[120, 96, 60, 30_000, { qty: 2 }]], oneOwnFlatbed);
  const plan = { ...stack(input), loads: [] };
  expect(explainUnassigned({ input, plan }, input.pieces[0], 'imperial')).toBe(
    'There is room for it on the Flatbed 48. Move it there.',
  );
});

it('gives metric figures that a yard can measure', () => {
  const input = job([[100, 80, 88, 900]], hiring('40 ft container'));
  expect(explainUnassigned({ input, plan: stack(input) }, input.pieces[0], 'metric')).toContain(
    'with 0.05 m of cribbing',
  );
});
