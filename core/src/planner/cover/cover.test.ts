import { expect, it } from 'vitest';

import { countTrucks } from '../../model';
import { governedRigs, startLoad } from '../context';
import { runToEnd, startEffort } from '../effort';
import { place, PLAIN_STYLE } from '../packing/place';
import { itemsAboard } from '../packing/stowage';
import { stack } from '../stack';
import { audit } from '../testing/audit';
import { itemsMarked, judged, marksOf, packed, searchOf, truckContext } from '../testing/contexts';
import { broker, job, type Row } from '../testing/jobs';
import { choosePatterns } from './choose-patterns';
import { fullPatterns } from './full-patterns';
import { emptyMemory, remember } from './memory';
import { recombine } from './recombine';

it('lists each full load once, and none that wants more of a kind than there is', () => {
  const stocks = [
    [6, 1],
    [5, 1],
    [4, 2],
    [3, 2],
    [2, 1],
    [1, 3],
  ].map(([weight, count]) => ({ weight, bulk: 1, count }));
  const full = { weight: 10, bulk: 3, spareWeight: 0, spareBulk: 1 };
  const patterns = runToEnd(fullPatterns(stocks, full, startEffort(), Infinity))!;
  const sums = patterns.map((pattern) => pattern.map((kind) => stocks[kind].weight).join('+'));
  expect(sums.sort()).toEqual(['4+3+3', '4+4+2', '5+3+2', '5+4+1', '6+3+1', '6+4']);
});

it('chooses the patterns that use every kind, not the first that fits', () => {
  const chosen = runToEnd(
    choosePatterns(
      [
        [0, 1],
        [0, 2],
        [1, 3],
      ],
      [1, 1, 1, 1],
      startEffort(),
      10_000,
    ),
  );
  expect(chosen.sort()).toEqual([
    [0, 2],
    [1, 3],
  ]);
});

it('finds thirty loads that are each full to the pound and the inch', () => {
  const thirds = (whole: number, seed: number) => {
    const [a, b] = [0.38 + (seed % 11) / 100, 0.25 + ((seed * 7) % 5) / 100].map((share) =>
      Math.round(share * whole),
    );
    return [a, b, whole - a - b];
  };
  const rows = Array.from({ length: 30 }, (_, load) => {
    const weights = thirds(480, load * 5 + (load >> 2));
    return thirds(576, load * 3 + (load >> 1)).map((length, i): Row => [
      length,
      102,
      60,
      100 * weights[(i + load) % 3],
    ]);
  }).flat();
  const input = job(rows, { equipment: [broker('Flatbed 48')], acceptWarnings: true });
  const plan = stack(input);
  expect(countTrucks(plan)).toBe(30);
  expect(audit(input, plan)).toEqual([]);
});

it('recombines loads that were never on the road together, and takes off what they hold twice', () => {
  const rows = [300, 270, 250, 320, 100].map((length): Row => [length, 102, 60, 2000, { mayTurn: false }]);
  const context = truckContext(job(rows, { equipment: [broker('Flatbed 48')], acceptWarnings: true }));
  const search = searchOf(context, ['AC', 'B', 'E'], 'D');
  const memory = emptyMemory();
  for (const marks of ['AB', 'CD', 'DE']) remember({ memory, context }, packed(context, marks));
  runToEnd(recombine(search, memory, context.items, 5000));
  expect(search.pool).toEqual([]);
  expect(marksOf(search.loads.flatMap(itemsAboard))).toBe('ABCDE');
  expect(search.loads.flatMap((load) => judged(context, load).faults)).toEqual([]);
});

it('gives up a permit load that the cover leaves empty', () => {
  const rows: Row[] = [
    [200, 130, 60, 2000],
    [200, 120, 60, 2000],
    [100, 96, 60, 900],
  ];
  const context = truckContext(job(rows, { equipment: [broker('Flatbed 48')], acceptWarnings: true }));
  const governedBy = (marks: string) => {
    const [governor, ...riders] = itemsMarked(context, marks);
    const load = startLoad(context, governedRigs(context, governor)[0], governor);
    for (const rider of riders) place(load, rider, PLAIN_STYLE, 1);
    return load;
  };
  const search = { ...searchOf(context, [], 'C'), loads: [governedBy('B'), governedBy('A')] };
  const memory = emptyMemory();
  remember({ memory, context }, governedBy('ABC'));
  runToEnd(recombine(search, memory, context.items, 5000));
  expect(search.pool).toEqual([]);
  expect(search.loads.map(({ count }) => count)).not.toContain(0);
  expect(search.loads.flatMap((load) => judged(context, load).faults)).toEqual([]);
});
