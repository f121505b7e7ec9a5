import { describe, expect, it } from 'vitest';

import { PLAIN_STYLE } from '../packing/place';
import { itemsMarked, judged, packed, truckContext } from '../testing/contexts';
import { broker, job, type Row } from '../testing/jobs';
import { add } from './accept';
import { evaluateLayout } from './arrange';
import { layoutOf } from './layout';
import { settles } from './settle';

const on = (rows: Row[], truck = broker('Flatbed 48')) => truckContext(job(rows, { equipment: [truck] }));

describe('a load that has a warning as it was packed', () => {
  it.each<[string, Row[], string]>([
    ['is slid back and across', [[100, 40, 60, 20_000]], 'A'],
    [
      'has its heavy end moved to the middle',
      [
        [110, 102, 40, 30_000],
        [230, 102, 40, 900, { qty: 2 }],
      ],
      'ABB',
    ],
    [
      'has one bay mirrored',
      [
        [288, 30, 40, 9000, { qty: 2 }],
        [288, 72, 40, 500, { qty: 2 }],
      ],
      'ABAB',
    ],
    ['has a piece set end for end', [[560, 96, 80, 40_000, { cgIn: 180 }]], 'A'],
  ])('%s', (_, rows, marks) => {
    const context = on(rows);
    const load = packed(context, marks);
    expect(evaluateLayout(context, layoutOf(load, context.effort)).warnings).not.toEqual([]);
    expect([1, 2, 3].some(() => settles(load, context.effort))).toBe(true);
    expect(judged(context, load)).toMatchObject({ faults: [], warnings: [] });
  });
});

it('refuses a piece that no arrangement balances, and leaves the load as it was', () => {
  const context = on([
    [560, 20, 30, 30_000],
    [560, 80, 60, 2000],
  ]);
  const load = packed(context, 'A');
  const before = { ...load, looks: 0 };
  expect(add(context, load, itemsMarked(context, 'B')[0], PLAIN_STYLE)).toBe(false);
  expect({ ...load, looks: 0 }).toEqual(before);
});

it('finds the one place where a full load on a tandem is legal', () => {
  const context = on([[200, 96, 60, 48_000]], broker('Flatbed 48', { axles: null }));
  expect(judged(context, packed(context, 'A'))).toMatchObject({
    warnings: [],
    axles: { steerLb: 12_000, driveLb: 34_000, trailerLb: 34_000 },
  });
});
