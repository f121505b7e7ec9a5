import { describe, expect, it } from 'vitest';

import type { PlanInput } from '../model';
import { stack } from './stack';
import { audit } from './testing/audit';
import { barges, broker, counts, job, OPEN_DECKS, own, type Row } from './testing/jobs';

const flatbed = { equipment: [broker('Flatbed 48')] };
const withOwn = { equipment: [own('Flatbed 48'), ...OPEN_DECKS] };
const small: Row = [48, 40, 40, 500];
const stackable = true;

describe('jobs with a worked answer', () => {
  it.each<[string, Row[], Partial<PlanInput>, object]>([
    ['equal to every limit is legal', [[400, 2590.8 / 25.4, 98, 48_000]], flatbed, { broker: 1, permits: 0 }],
    [
      'a hair over, within the tolerance, is legal',
      [[576.009, 102.009, 98, 48_000]],
      flatbed,
      { broker: 1, permits: 0 },
    ],
    [
      'a hair over goes by broker when the own trucks are full',
      [[400, 96, 98.009, 30_000, { qty: 2 }]],
      { equipment: [own('Step deck 53'), broker('Flatbed 48')] },
      { own: 1, broker: 1, permits: 0, unassigned: 0 },
    ],
    [
      '6 long, 3 across and 3 high is 54',
      [[95, 33, 29, 300, { qty: 54, stackable }]],
      flatbed,
      { broker: 1 },
    ],
    ['turned, sixteen fit one deck', [[80, 36, 80, 400, { qty: 16 }]], flatbed, { broker: 1 }],
    [
      'a counterweight never rides on a light frame',
      [
        [570, 100, 30, 3000, { stackable }],
        [100, 96, 22, 18_000, { stackable }],
      ],
      flatbed,
      { broker: 2 },
    ],
    [
      '24 + 12 + 12 and 16 + 16 + 16',
      [
        [100, 90, 50, 24_000],
        [90, 90, 50, 16_000, { qty: 3 }],
        [80, 90, 50, 12_000, { qty: 2 }],
      ],
      flatbed,
      { broker: 2 },
    ],
    [
      'the payload splits a legal gross',
      [[120, 96, 60, 30_000, { qty: 2 }]],
      { equipment: [own('Flatbed 48', 2, { tareLb: 16_000 })] },
      { own: 2, permits: 0 },
    ],
    [
      'a broker step deck spares the own flatbed a permit',
      [[240, 96, 114, 12_000], small],
      withOwn,
      { own: 0, broker: 1, permits: 0 },
    ],
    [
      'the second oversize load goes by broker',
      [[360, 120, 80, 30_000, { qty: 2 }]],
      withOwn,
      { own: 1, broker: 1, permits: 2 },
    ],
    [
      'without a broker it is unassigned',
      [[360, 120, 80, 30_000, { qty: 2 }]],
      { equipment: [own('Flatbed 48')] },
      { own: 1, unassigned: 1 },
    ],
    [
      'a stretch trailer is not filled into a permit',
      [[420, 100, 60, 9000, { qty: 2 }]],
      {},
      { broker: 2, permits: 0 },
    ],
    ['an overweight piece rides alone', [[200, 96, 80, 60_000], small], {}, { broker: 2, permits: 1 }],
    [
      'no permit raises a rating',
      [[252, 122, 150, 310_000], small],
      {},
      { broker: 1, unassigned: 1, permits: 0 },
    ],
    ['a small piece rides with a tall one', [[200, 96, 168, 15_000], small], {}, { broker: 1, permits: 1 }],
    [
      'wide and tall stay apart',
      [
        [140, 130, 60, 5000],
        [120, 90, 150, 5000],
      ],
      {},
      { broker: 2, permits: 2 },
    ],
    [
      'unless one piece is both',
      [
        [140, 130, 150, 5000],
        [120, 90, 150, 5000],
      ],
      {},
      { broker: 1, permits: 1 },
    ],
    [
      'two wide pieces share one permit',
      [
        [280, 120, 60, 9000],
        [280, 110, 60, 9000],
        [280, 96, 60, 9000, { qty: 2 }],
      ],
      {},
      { broker: 2, permits: 1 },
    ],
    [
      'an own truck that saves no broker truck stays idle',
      [[200, 96, 60, 9000, { qty: 2 }]],
      { equipment: [own('Flatbed 48', 5), ...OPEN_DECKS] },
      { own: 1, broker: 0 },
    ],
    [
      'the own step deck goes to the piece that needs it',
      [
        [480, 96, 60, 9000],
        [240, 96, 114, 9000],
        [240, 96, 114, 9000],
      ],
      { equipment: [own('Step deck 53'), broker('Flatbed 48')] },
      { own: 1, broker: 1, unassigned: 0 },
    ],
    [
      '370 tons takes four of five',
      [[200, 120, 100, 160_000, { qty: 5 }]],
      { barges: barges('Deck 120') },
      { barge: 1, broker: 1 },
    ],
    [
      'one barge of three is enough',
      [
        [400, 150, 140, 120_000],
        [240, 96, 60, 20_000, { qty: 6 }],
      ],
      { barges: barges('Deck 110', 'Deck 110', 'Rake hopper') },
      { barge: 1, broker: 0 },
    ],
    [
      'a deck over 53 ft is a permit',
      [[310, 100, 60, 9000, { qty: 2 }]],
      { equipment: [broker('Flatbed 48'), broker('Stretch flatbed')] },
      { broker: 2, permits: 0 },
    ],
    [
      'side by side they would lean',
      [
        [560, 20, 30, 30_000],
        [560, 80, 60, 2000],
      ],
      flatbed,
      { broker: 2 },
    ],
    [
      'a spread takes what the own tandem cannot',
      [[480, 96, 110, 42_000]],
      { equipment: [own('Step deck 53', 1, { axles: null }), broker('Step deck 53')] },
      { own: 0, broker: 1 },
    ],
    [
      'the idle lowboy frees a flatbed',
      [
        [225, 101, 86, 4750, { qty: 3 }],
        [417, 19, 15, 970],
      ],
      { equipment: [own('Flatbed 53', 2), own('Lowboy, 3 axles')] },
      { own: 3, unassigned: 0 },
    ],
    [
      'the short own deck takes the piece of its length',
      [
        [480, 96, 70, 15_000],
        [280, 96, 70, 8000, { qty: 2 }],
      ],
      { equipment: [own('Flatbed 48'), own('Flatbed 48', 1, { id: '40', deckLengthsFt: [40] })] },
      { own: 2, unassigned: 0 },
    ],
    [
      'two small pieces ride before one large',
      [
        [500, 96, 70, 9000],
        [280, 96, 70, 8000, { qty: 2 }],
      ],
      { equipment: [own('Flatbed 48')] },
      { own: 1, unassigned: 1 },
    ],
    [
      '50 ft beams pass the tail of the own 48',
      [[600, 12, 24, 3400, { qty: 6 }]],
      withOwn,
      { own: 1, broker: 0, permits: 0 },
    ],
    [
      'levellers let the own step deck take 50 ft',
      [[600, 40, 30, 20_000]],
      { equipment: [own('Step deck 53', 1, { levellers: true }), ...OPEN_DECKS] },
      { own: 1, permits: 0 },
    ],
    [
      'an excavator rides on its tracks',
      [[375, 125, 120, 50_000, { bearingIn: 200, cribbed: false }]],
      { equipment: [own('Lowboy, 3 axles'), ...OPEN_DECKS] },
      { own: 1 },
    ],
    [
      'unturned, fourteen fit a deck',
      [[80, 36, 80, 400, { qty: 16, mayTurn: false }]],
      flatbed,
      { broker: 2 },
    ],
    [
      'neither top load carries the other',
      [[560, 100, 30, 9000, { qty: 2, stackable, tier: 'top' }]],
      flatbed,
      { broker: 2 },
    ],
    [
      'a barge that would capsize is passed over',
      [[720, 264, 480, 700_000]],
      { barges: barges('Deck 120', 'Deck 180') },
      { barge: 1, unassigned: 0 },
    ],
    [
      'a barge is not heeled to make room',
      [
        [1080, 132, 144, 500_000],
        [900, 120, 100, 40_000],
      ],
      { barges: barges('Deck 120') },
      { barge: 1, broker: 1 },
    ],
    [
      'a second tier would hit the bridge',
      [[240, 96, 60, 8000, { qty: 20, stackable }]],
      { ...flatbed, barges: barges('Deck 120'), lowestBridgeFt: 14 },
      { barge: 1, broker: 5 },
    ],
    [
      'at low water the barge takes two of five',
      [[200, 120, 100, 160_000, { qty: 5 }]],
      { barges: barges('Deck 120'), deepestDraftFt: 3.5 },
      { barge: 1, broker: 3 },
    ],
    [
      'a job with everything left out',
      [[48, 40, 40, 500, { included: false }]],
      { barges: barges('Deck 110') },
      { barge: 0, broker: 0, unassigned: 0 },
    ],
  ])('%s', (_, rows, rest, expected) => {
    const input = job(rows, rest);
    const plan = stack(input);
    expect(counts(plan)).toMatchObject(expected);
    expect(audit(input, plan)).toEqual([]);
  });
});
