import type { Plan } from '@truckload/core/model';

import { describeBound, describeLastBarge } from './plan-wording';

function planOf(barges: number, trucks: number, rest: Partial<Plan> = {}) {
  const loads = [...Array(barges).fill({ carrier: 'barge' }), ...Array(trucks).fill({ carrier: 'broker' })];
  return { loads, unassigned: [], truckLowerBound: trucks, elapsedMs: 0, ...rest };
}

test('claims the fewest possible only at the bound', () => {
  expect(describeBound(planOf(0, 7))).toBe('The fewest possible trucks.');
  expect(describeBound(planOf(0, 7, { truckLowerBound: 6 }))).toBe('Any plan takes at least 6 trucks.');
  expect(describeBound(planOf(1, 0))).toBeNull();
});

test('says which pieces the bound is for', () => {
  expect(describeBound(planOf(1, 7))).toBe('The fewest possible trucks for the pieces ashore.');
  expect(describeBound(planOf(1, 7, { truckLowerBound: 5 }))).toBe(
    'Any plan takes at least 5 trucks for the pieces ashore.',
  );
  const unassigned = [{ pieceId: 'a', unitNo: 1, reason: '' }];
  expect(describeBound(planOf(0, 7, { unassigned }))).toBe(
    'The fewest possible trucks for the pieces placed.',
  );
});

test('says what the last barge is worth', () => {
  expect(describeLastBarge(planOf(1, 3))).toBeNull();
  expect(describeLastBarge(planOf(1, 3, { lastBargeSavesTrucks: 0 }))).toBe('The barge saves no truck.');
  expect(describeLastBarge(planOf(2, 3, { lastBargeSavesTrucks: 9, lastBargeOnlyPieces: 1 }))).toBe(
    'The last barge saves about 9 trucks, and carries 1 piece that no truck can.',
  );
});
