import { describe, expect, it } from 'vitest';

import { inspectLoad, vehicleOf } from '../../rules';
import { broker, job, own, type Row } from '../testing/jobs';
import { balanceLoad } from './balance-load';
import { changeTrailer, trailerOptions } from './change-trailer';
import { at, FLATBED, flatbed, isSound, laidOut, made, told } from './testing/by-hand';

const heavy: Row[] = [
  [100, 96, 40, 22_000],
  [100, 96, 40, 22_000],
];

describe('Balance load', () => {
  it('clears an axle warning, and then leaves the load alone', () => {
    const before = laidOut(job(heavy, flatbed), [FLATBED, at('A', 100, 3), at('B', 200, 3)]);
    const warningsOf = ({ input, plan }: typeof before) =>
      inspectLoad(input, plan.loads[0], 'imperial').warnings;
    expect(warningsOf(before)).toMatchObject([{ rule: 'driveAxles' }]);
    const after = made(before, balanceLoad(before.input, before.plan.loads[0]));
    expect([warningsOf(after), isSound(after), after.plan.loads[0].adjusted]).toEqual([[], true, true]);
    expect(balanceLoad(after.input, after.plan.loads[0]).changes).toEqual([]);
  });
});

describe('Change trailer', () => {
  it('keeps the number and the stowage, and takes the new deck and carrier', () => {
    const equipment = [broker('Flatbed 48'), own('Flatbed 53', 1, { usableWidthIn: 96 })];
    const before = laidOut(job(heavy, { equipment }), [FLATBED, at('A', 200, 3), at('B', 300, 3)]);
    const outcome = changeTrailer(
      before,
      before.plan.loads[0],
      vehicleOf(before.input, 'own Flatbed 53', false),
    );
    expect(told(before, outcome)).toBe('');
    expect(made(before, outcome).plan.loads).toMatchObject([
      { index: 1, carrier: 'own', grossLb: 77_000, placements: [at('A', 200, 0), at('B', 300, 0)] },
    ]);
  });

  it('restows for a stepped deck, and gives the rule against each trailer that cannot take the load', () => {
    const equipment = [
      ...['Flatbed 48', 'Step deck 53', 'Double drop', 'Stretch flatbed', 'Van 53'].map((name) =>
        broker(name),
      ),
      own('Flatbed 53'),
    ];
    const before = laidOut(
      job(
        [
          [300, 96, 60, 21_000],
          [200, 100, 60, 21_000],
          [40, 40, 40, 900],
        ],
        { equipment },
      ),
      [FLATBED, at('A', 30, 3), at('B', 330, 1)],
      ['own Flatbed 53', at('C', 300, 31)],
    );
    const options = [...trailerOptions(before, before.plan.loads[0])];
    expect(Object.fromEntries(options.map((option) => [option.vehicle.name, told(before, option)]))).toEqual({
      'Step deck 53': expect.stringContaining('Load 1 is restowed'),
      'Double drop': '42,000 lb is over the 41,000 lb payload',
      'Stretch flatbed': expect.stringMatching(/^A length of 80' 0" is over 53' 0"/),
      'Van 53': `B needs 8' 4" of width, over the 8' 2" here`,
      'Flatbed 53': 'Every own Flatbed 53 is in use',
    });
  });
});
