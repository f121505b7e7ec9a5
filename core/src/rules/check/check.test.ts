import { describe, expect, it } from 'vitest';

import type { Placement } from '../../model';
import { broker, job, own, type Row } from '../../planner/testing/jobs';
import { at, faultsOn, loadOn, reportOn } from '../testing/loads';
import { checkLoad, checkPlan } from './plan';

describe('the check refuses', () => {
  const stackable = { stackable: true };
  const upper = { zIn: 48, onTopOf: 'A#1' };
  const base: Row = [200, 96, 40, 5000, stackable];
  it.each<[string, Row[], string, Placement[], string]>([
    ['overlap', [base, base], 'Flatbed 48', [at('A', 0, 0), at('B', 199, 0)], 'A overlaps B'],
    [
      'a piece across a step',
      [base],
      'Step deck 53',
      [at('A', 100, 0)],
      'A does not lie on one level of the deck',
    ],
    ['a needless overhang', [base], 'Flatbed 48', [at('A', 0, 7)], 'A hangs off the side'],
    ['a wide piece off centre', [[200, 120, 40, 900]], 'Flatbed 48', [at('A', 0, 0)], 'A hangs off the side'],
    ['a floating piece', [base], 'Flatbed 48', [at('A', 0, 0, { zIn: 9 })], 'A is not on its cribbing'],
    [
      'too much payload',
      [[90, 90, 40, 48_900]],
      'Flatbed 48',
      [at('A', 0, 0)],
      '48,900 lb is over the 48,000 lb payload',
    ],
    [
      'an unstackable top',
      [base, [50, 50, 9, 90]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      'not both stackable',
    ],
    [
      'a top that sticks out',
      [base, [50, 50, 9, 90, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 151, 0, upper)],
      'B sticks out past A',
    ],
    [
      'a crushing tier',
      [base, [50, 50, 9, 5001, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      '5,001 lb rests on A, which weighs 5,000 lb',
    ],
    [
      'a tall stack',
      [base, [50, 50, 55, 90, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      `is 13' 7" high, over 13' 6"`,
    ],
    [
      'a permit that a step deck spares',
      [[200, 96, 114, 900]],
      'Flatbed 48',
      [at('A', 0, 0)],
      'no one piece needs that permit',
    ],
    [
      'a length that no piece has',
      [[420, 96, 40, 900], base],
      'Stretch flatbed',
      [at('A', 0, 0), at('B', 440, 0)],
      `A length of 80' 0" is over 53' 0"`,
    ],
    [
      'a rider on an overweight load',
      [[90, 90, 40, 60_000], base],
      'Heavy stretch flatbed',
      [at('A', 0, 0), at('B', 90, 0)],
      'A gross weight of 110,000 lb',
    ],
    [
      'cribbing under a piece on its own tracks',
      [[200, 96, 40, 900, { cribbed: false }]],
      'Flatbed 48',
      [at('A', 0, 0)],
      'A is not on its cribbing',
    ],
    [
      'a piece that may not turn, turned',
      [[80, 36, 40, 900, { mayTurn: false }]],
      'Flatbed 48',
      [at('A', 0, 0, { rotated: true })],
      'A may not be turned',
    ],
    [
      'a load on a top-only piece',
      [
        [200, 96, 40, 5000, { ...stackable, tier: 'top' }],
        [50, 50, 9, 90, stackable],
      ],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      'which is top load only',
    ],
    [
      'a bottom-only piece on top',
      [base, [50, 50, 9, 90, { ...stackable, tier: 'bottom' }]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      'B is bottom load only',
    ],
    [
      'two groups',
      [
        [50, 50, 9, 90, { group: '1' }],
        [50, 50, 9, 90, { group: '2' }],
      ],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 60, 0)],
      'B is in group 2 and A in group 1',
    ],
    [
      'an overhang by a piece that fits the deck',
      [[400, 96, 40, 900]],
      'Flatbed 48',
      [at('A', 200, 0)],
      'A does not lie on one level',
    ],
    [
      'too much overhang',
      [[680, 20, 20, 900]],
      'Flatbed 48',
      [at('A', 0, 0)],
      `A passes the tail by 8' 8", over the 7' 0" allowed`,
    ],
    [
      'a long piece over a step with no levellers',
      [[600, 20, 20, 900]],
      'Step deck 53',
      [at('A', 0, 0)],
      'A does not lie on one level',
    ],
    [
      'a bearing length that rides backwards',
      [[375, 96, 100, 30_000, { bearingIn: 200 }]],
      'Double drop',
      [at('A', 120, 3, { reversed: true })],
      'A does not lie on one level',
    ],
  ])('%s', (_, rows, truck, placements, fault) => {
    expect(faultsOn(job(rows), truck, placements).join('; ')).toContain(fault);
  });

  it('a piece taller than the door', () => {
    const input = job([[50, 50, 87, 900]], { equipment: [broker('20 ft container')] });
    expect(faultsOn(input, '20 ft container', [at('A', 0, 0)])).toEqual([
      `A stands 7' 7" above the floor, over the 7' 6" door`,
    ]);
  });

  it('a load whose stated figures are no longer true', () => {
    const load = loadOn(job([base]), 'Flatbed 48', [at('A', 0, 0)]);
    expect(checkLoad(job([[200, 96, 41, 5000]]), load)).toMatchObject([{ rule: 'figuresChanged' }]);
  });

  it('a plan that loses a piece, repeats one or uses too many own trucks', () => {
    const input = job([base, base], { equipment: [own('Flatbed 48')] });
    const load = loadOn(input, 'Flatbed 48', [at('A', 0, 0)]);
    expect(checkPlan(input, { loads: [load, load], unassigned: [] })).toMatchObject([
      { rule: 'listedTwice', units: [{ pieceId: 'A' }] },
      { rule: 'notListed', units: [{ pieceId: 'B' }] },
      { rule: 'tooFewVehicles', value: 2, limit: 1 },
    ]);
  });
});

it('points at the pieces that break a rule', () => {
  const input = job([[200, 96, 40, 5000, { qty: 2 }]]);
  const { faults } = reportOn(input, 'Flatbed 48', [at('A', 0, 0), at('A', 100, 0, { unitNo: 2 })]);
  expect(faults).toEqual([
    {
      rule: 'overlap',
      units: [
        { pieceId: 'A', unitNo: 1 },
        { pieceId: 'A', unitNo: 2 },
      ],
      value: 0,
      limit: 0,
    },
  ]);
});

describe('a piece longer than every segment', () => {
  it('may pass the tail', () => {
    const report = reportOn(job([[600, 20, 20, 3000]]), 'Flatbed 48', [at('A', 0, 41)]);
    expect(report).toMatchObject({ faults: [], permit: null, overhangIn: 24, usesLevellers: false });
  });

  it('rides on levellers at the height of the first segment', () => {
    const input = job([[600, 40, 30, 20_000]], { equipment: [broker('Step deck 53', { levellers: true })] });
    const report = reportOn(input, 'Step deck 53', [at('A', 0, 31)]);
    expect(report).toMatchObject({ faults: [], usesLevellers: true, envelope: { heightIn: 94 } });
  });

  it('stands on its bearing length, which holds its weight', () => {
    const input = job([[375, 96, 120, 30_000, { bearingIn: 200, cribbed: false }]]);
    const report = reportOn(input, 'Double drop', [at('A', 180, 3, { zIn: 0 })]);
    expect(report).toMatchObject({ faults: [], cgFromFrontIn: 280, envelope: { heightIn: 142 } });
  });
});
