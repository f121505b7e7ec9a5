import { expect, it } from 'vitest';

import { reportOf, type Cargo } from '../drawing/testing/reports';
import { tieDownsOf } from './securement';

const onFlatbed = (...cargo: Cargo[]) => tieDownsOf(reportOf('starter-flatbed-48', cargo));

it.each([
  [60, 1100, 1],
  [60, 1101, 2],
  [61, 100, 2],
  [120, 40_000, 2],
  [121, 100, 3],
  [240, 100, 3],
  [241, 100, 4],
  [600, 9000, 6],
])('holds %d in and %d lb with %d, rated together for half its weight', (lengthIn, weightLb, count) => {
  expect(onFlatbed({ mark: 'A', size: [lengthIn, 40, 40], at: [0, 30], weightLb })).toMatchObject([
    { count, workingLoadLb: weightLb / 2 },
  ]);
});

it.each([
  [100, 9999, 2],
  [100, 10_000, 4],
  [400, 10_000, 5],
])('holds an uncribbed machine of %d in and %d lb with %d', (lengthIn, weightLb, count) => {
  const machine: Cargo = { mark: 'A', size: [lengthIn, 40, 40], at: [0, 30], weightLb };
  expect(onFlatbed({ ...machine, handling: { cribbed: false } })).toMatchObject([{ count }]);
});

it('takes a stack by its whole weight, with enough tie-downs for each piece on top', () => {
  const crate = (mark: string, xIn: number, more = {}): Cargo => ({
    mark,
    size: [50, 40, 20],
    at: [xIn, 0],
    ...more,
  });
  expect(
    onFlatbed(
      { mark: 'BASE', size: [200, 60, 20], at: [0, 0], weightLb: 9000 },
      ...[0, 60, 120].map((xIn) => crate(`ON-${xIn}`, xIn, { on: 'BASE', weightLb: 1200 })),
      crate('LOW', 300, { weightLb: 600 }),
      crate('HIGH', 300, { on: 'LOW', weightLb: 600 }),
    ),
  ).toMatchObject([
    { base: { label: 'BASE' }, pieceCount: 4, count: 6, workingLoadLb: 6300 },
    { base: { label: 'LOW' }, pieceCount: 2, count: 2, workingLoadLb: 600 },
  ]);
});

it.each(['starter-van-53', 'builtin-rake-hopper'])('gives none on %s', (id) => {
  expect(tieDownsOf(reportOf(id, [{ mark: 'A', size: [60, 60, 60], at: [20, 12] }]))).toEqual([]);
});
