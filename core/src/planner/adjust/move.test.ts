import { describe, expect, it } from 'vitest';

import type { PlanInput, Stacked } from '../../model';
import { barges, broker, job, loadWith, own, type Row } from '../testing/jobs';
import { balancedChanges } from './balance-load';
import { allowed } from './change';
import { moveUnit, type MoveTarget } from './move';
import {
  at,
  FLATBED,
  flatbed,
  isSound,
  laidOut,
  made,
  placementOf,
  stackable,
  stacked,
  told,
} from './testing/by-hand';

const onNew = (equipmentId: string, carrier = 'broker') =>
  ({ kind: 'new', carrier, equipmentId }) as MoveTarget;

function move(from: Stacked, pieceId: string, to: string | MoveTarget) {
  const target: MoveTarget =
    typeof to === 'string' ? { kind: 'load', index: loadWith(from.plan, to).index } : to;
  return moveUnit(from, { pieceId, unitNo: 1 }, target);
}

describe('a move is refused', () => {
  it.each<[Row, Row, Partial<PlanInput>, string]>([
    [[100, 96, 60, 24_000], [100, 96, 60, 24_900], flatbed, '48,900 lb is over the 48,000 lb payload'],
    [[103, 30, 20, 200], [474, 73, 20, 200], flatbed, 'There is no room for A'],
    [[48, 40, 40, 500], [200, 96, 80, 60_000], {}, 'A gross weight of 108,500 lb is over 80,000 lb'],
    [
      [140, 130, 60, 5000],
      [120, 90, 150, 5000],
      {},
      `A height of 14' 8" is over 13' 6", and no one piece needs`,
    ],
    [
      [48, 40, 40, 500, { group: '1' }],
      [48, 40, 40, 500, { group: '2' }],
      {},
      'A is in group 1 and B in group 2',
    ],
  ])('with the rule in figures (%#)', (a, b, rest, refusal) => {
    const before = stacked(job([a, b], rest));
    expect(told(before, move(before, 'A', 'B'))).toContain(refusal);
  });

  it.each<[Row, string, string]>([
    [[240, 96, 114, 9000], 'Flatbed 48', `A height of 14' 10" is over 13' 6"`],
    [[700, 20, 20, 900], 'Flatbed 48', `A needs 58' 4" of deck, over the 48' 0" here`],
    [[100, 96, 110, 900], 'Van 53', `A stands 9' 6" above the floor, over the 9' 0" door`],
    [[60, 120, 40, 900, { mayTurn: false }], 'Van 53', 'A may not be turned'],
  ])('on a new load that cannot take the piece (%#)', (row, name, refusal) => {
    const trucks = ['Flatbed 48', 'Van 53', 'Step deck 53', 'Stretch flatbed'].map((each) => broker(each));
    const before = stacked(job([row], { equipment: trucks }));
    expect(told(before, move(before, 'A', onNew(broker(name).id)))).toContain(refusal);
  });

  it('where it would leave a rider on a permit that it does not need', () => {
    const equipment = [own('Flatbed 48', 2), broker('Van 53', { insideHeightIn: 120 })];
    const before = stacked(
      job(
        [
          [200, 130, 110, 9000],
          [200, 96, 110, 9000],
        ],
        { equipment },
      ),
    );
    expect(told(before, move(before, 'A', onNew('own Flatbed 48', 'own')))).toMatch(
      /^Without it, load 1 breaks a rule\. A height of 14' 6"/,
    );
  });

  it('by a lock, and by the number of own trucks', () => {
    const equipment = [own('Flatbed 48'), broker('Flatbed 48')];
    const before = stacked(
      job(
        [
          [100, 96, 60, 900],
          [100, 96, 60, 800],
        ],
        { equipment },
      ),
    );
    expect(told(before, move(before, 'A', onNew('own Flatbed 48', 'own')))).toBe(
      'Every own Flatbed 48 is in use',
    );
    const locked = {
      ...before,
      plan: { ...before.plan, loads: [{ ...before.plan.loads[0], locked: true }] },
    };
    expect(told(locked, move(locked, 'A', onNew(FLATBED)))).toBe('Load 1 is locked');
  });

  it('where a barge would be top-heavy, or the one that it leaves would rise to the bridge', () => {
    const [deck] = barges('Deck 110');
    const tower = job([[300, 200, 600, 500_000]], { barges: [deck] });
    const loose = laidOut(tower);
    expect(told(loose, move(loose, 'A', onNew(deck.id, 'barge')))).toMatch(/^The barge is top-heavy/);

    const input = job(
      [
        [200, 100, 200, 20_000],
        [300, 100, 60, 400_000],
      ],
      {
        barges: barges('Deck 110', 'Deck 120'),
        lowestBridgeFt: 22,
      },
    );
    const before = laidOut(input, [deck.id, at('A', 200, 106, 12), at('B', 500, 106, 12)]);
    expect(told(before, move(before, 'B', onNew('barge-2', 'barge')))).toMatch(
      /^Without it, load 1 .*lowest bridge/,
    );
  });
});

describe('a move', () => {
  const pile: Row[] = [
    [200, 96, 40, 5000, { stackable }],
    [100, 90, 40, 900, { stackable }],
    [370, 96, 60, 9000],
  ];

  it('takes along what rests on the piece, as it lay, and marks both loads', () => {
    const before = laidOut(job(pile, flatbed), [
      FLATBED,
      at('A', 0, 3),
      at('B', 30, 5, 48, 'A'),
      at('C', 200, 3),
    ]);
    const after = made(before, move(before, 'A', onNew(FLATBED)));
    const [a, b] = ['A', 'B'].map((id) => placementOf(after, id));
    expect([b.onTopOf, b.xIn - a.xIn, b.yIn - a.yIn]).toEqual(['A#1', 30, expect.closeTo(2)]);
    expect(after.plan.loads.map(({ index, adjusted }) => [index, adjusted])).toEqual([
      [1, true],
      [2, true],
    ]);
    expect([placementOf(after, 'C'), isSound(after)]).toEqual([at('C', 200, 3), true]);
  });

  it('says so where a stack is too high for the new deck and is taken apart', () => {
    const rows: Row[] = [
      [200, 96, 55, 5000, { stackable }],
      [100, 90, 55, 900, { stackable }],
    ];
    const before = laidOut(job(rows), [broker('Step deck 53').id, at('A', 200, 3), at('B', 230, 5, 63, 'A')]);
    expect(told(before, move(before, 'A', onNew(FLATBED)))).toContain('1 piece shifts: B.');
  });

  it('leaves the others where they lie if it can, and otherwise names those that shift', () => {
    const rows: Row[] = [
      [200, 96, 40, 2000],
      [100, 96, 40, 900],
      [300, 96, 40, 900],
      [40, 40, 40, 5000],
    ];
    const before = laidOut(
      job(rows, flatbed),
      [FLATBED, at('A', 188, 3)],
      [FLATBED, at('B', 0, 3), at('D', 200, 31), at('C', 240, 3)],
    );
    expect(told(before, move(before, 'B', 'A'))).toBe('');
    expect(placementOf(made(before, move(before, 'B', 'A')), 'A')).toEqual(at('A', 188, 3));
    expect(told(before, move(before, 'C', 'A'))).toContain('Load 1 is restowed, and 1 piece shifts: A.');
  });

  it('tells of a new warning on either load, and can balance it away', () => {
    const rows: Row[] = [
      [100, 96, 40, 22_000],
      [100, 96, 40, 22_000],
    ];
    const before = laidOut(job(rows, flatbed), [FLATBED, at('A', 0, 3), at('B', 476, 3)]);
    const outcome = move(before, 'B', onNew(FLATBED));
    expect(told(before, outcome)).toMatch(/Load 1 gets a warning\. The centre of gravity is at 8 %/);
    expect(told(before, allowed(...balancedChanges(before.input, outcome.changes!)!))).toBe(
      'Load 1 is restowed, and 1 piece shifts: A.',
    );

    const long = stacked(job([[340, 96, 40, 41_000, { cgIn: 20, bearingIn: 200 }]]));
    expect(told(long, move(long, 'A', onNew(broker('Double drop').id)))).toMatch(
      /The new load gets a warning.* axles/,
    );
  });

  it('says that an emptied load goes, and never uses its number again', () => {
    const before = laidOut(
      job(pile, flatbed),
      [FLATBED, at('A', 0, 3), at('C', 200, 3)],
      [FLATBED, at('B', 240, 6)],
    );
    const outcome = move(before, 'B', 'A');
    expect(told(before, outcome)).toBe('Load 2 is left empty, and leaves the plan.');
    const after = made(before, outcome);
    expect(made(after, move(after, 'B', onNew(FLATBED))).plan.loads.map(({ index }) => index)).toEqual([
      1, 3,
    ]);
  });

  it.each<[string, Partial<Row[4]>, Partial<Row[4]>]>([
    ['a piece that is bottom load only', { tier: 'bottom' }, {}],
    ['anything on a piece that is top load only', {}, { tier: 'top' }],
  ])('never stacks %s', (_name, upper, lower) => {
    const rowsWith = (a = {}, b = {}): Row[] => [
      [100, 90, 40, 900, { stackable, ...a }],
      [570, 96, 40, 5000, { stackable, ...b }],
    ];
    const planOf = (rows: Row[]) =>
      laidOut(job(rows, flatbed), [FLATBED, at('A', 240, 6)], [FLATBED, at('B', 3, 3)]);
    const [plain, ruled] = [planOf(rowsWith()), planOf(rowsWith(upper, lower))];
    expect(placementOf(made(plain, move(plain, 'A', 'B')), 'A').onTopOf).toBe('B#1');
    expect(told(ruled, move(ruled, 'A', 'B'))).toMatch(/^There is no room for A .*(bottom|top) load only/);
  });

  it('sets a long piece past the tail, beside another', () => {
    const rows: Row[] = [
      [600, 20, 20, 3000],
      [600, 20, 20, 3000],
    ];
    const before = laidOut(job(rows, flatbed), [FLATBED, at('A', 0, 41)], [FLATBED, at('B', 0, 41)]);
    const after = made(before, move(before, 'A', 'B'));
    expect([after.plan.loads.length, placementOf(after, 'B'), isSound(after)]).toEqual([
      1,
      at('B', 0, 41),
      true,
    ]);
  });
});

it('does not call a plan the fewest possible when axle warnings took it under the bound', () => {
  const equipment = [broker('Flatbed 48', { axles: { trailerLimitLb: 24_000 } })];
  // Three go on a truck with no warning, and four within its payload.
  let now = stacked(job([[50, 50, 50, 12_000, { qty: 16 }]], { equipment }));
  expect(now.plan.loads).toHaveLength(6);
  for (const unit of now.plan.loads[5].placements) {
    const { index } = now.plan.loads.find(({ placements }) => placements.length < 4)!;
    now = made(now, moveUnit(now, unit, { kind: 'load', index }));
  }
  expect([now.plan.loads.length, now.plan.truckLowerBound]).toEqual([5, 4]);
});

it('keeps a right-to-left mark from turning the figures in a refusal', () => {
  const before = stacked(
    job(
      [
        [103, 30, 20, 200, { mark: 'مضخة' }],
        [474, 73, 20, 200],
      ],
      flatbed,
    ),
  );
  expect(told(before, move(before, 'A', 'B'))).toContain('There is no room for \u2068مضخة\u2069 (');
});
