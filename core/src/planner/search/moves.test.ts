import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { runToEnd } from '../effort';
import { linked } from '../packing/item';
import { place, PLAIN_STYLE } from '../packing/place';
import { itemsAboard } from '../packing/stowage';
import { startLoad, withWarnings } from '../context';
import { anyJob } from '../testing/any-job';
import { itemsMarked, judged, marksOf, searchOf, stateOf, truckContext } from '../testing/contexts';
import { broker, job, own, type Row } from '../testing/jobs';
import { firstFit } from '../trucks/first-fit';
import { attempt } from './attempt';
import { cannotFit } from './cannot-fit';
import { exchange } from './exchange';
import { gather } from './gather';
import { open } from './open';
import { refresh } from './refresh';
import { replace } from './replace';
import { revalue } from './revalue';
import type { Search } from './search';

const flatbed = { equipment: [broker('Flatbed 48')] };
/** Pieces of the deck's whole width, by their lengths. The deck is 576 in. */
const inFile = (lengths: number[], rest = flatbed) =>
  truckContext(
    job(
      lengths.map((length): Row => [length, 102, 60, 2000, { mayTurn: false }]),
      rest,
    ),
  );

function after(search: Search, move: (search: Search) => void, times = 30) {
  for (let i = 0; i < times && (search.pool.length || move === gather); i++) move(search);
  return stateOf(search);
}

describe('replace', () => {
  it('ejects the smallest piece whose hole, with the slack pushed to it, takes the entrant', () => {
    const search = searchOf(inFile([200, 180, 110, 190]), ['ABC'], 'D');
    expect(after(search, replace, 1)).toEqual(['ABD', 'C']);
  });

  it('puts two waiting pieces in the place of one', () => {
    const search = searchOf(inFile([300, 250, 140, 135]), ['AB'], 'CD');
    expect(after(search, replace, 1)).toEqual(['ACD', 'B']);
  });

  it('keeps what a base carried, on the piece that takes its place', () => {
    const stackable = { stackable: true };
    const rows: Row[] = [
      [400, 102, 40, 5000, stackable],
      [300, 90, 40, 3000, stackable],
      [500, 102, 40, 6000, stackable],
    ];
    const search = searchOf(truckContext(job(rows, flatbed)), ['AB'], 'C');
    expect(after(search, replace, 1)).toEqual(['BC', 'A']);
  });

  it('never gives up a piece for one of less value', () => {
    expect(after(searchOf(inFile([300, 270, 100]), ['AB'], 'C'), replace)).toEqual(['AB', 'C']);
  });
});

describe('exchange', () => {
  const onFirst = (search: Search) => exchange(search, 0);

  it('repacks a load with two small pieces ejected for one large', () => {
    expect(after(searchOf(inFile([300, 130, 130, 275]), ['ABC'], 'D'), onFirst)).toEqual(['AD', 'BC']);
  });

  it('changes to a rig that takes the entrant', () => {
    const context = truckContext(
      job(
        [
          [200, 96, 60, 5000],
          [200, 96, 114, 5000],
        ],
        { equipment: [broker('Flatbed 48'), broker('Step deck 53')] },
      ),
    );
    const search = searchOf(context, ['A'], 'B');
    expect(after(search, onFirst)).toEqual(['AB', '']);
    expect(judged(context, search.loads[0])).toMatchObject({
      vehicle: { name: 'Step deck 53' },
      faults: [],
      permit: null,
    });
  });

  it('never mixes two groups', () => {
    const context = truckContext(
      job(
        [
          [200, 96, 60, 5000, { group: '1' }],
          [100, 96, 60, 900, { group: '2' }],
        ],
        flatbed,
      ),
    );
    expect(after(searchOf(context, ['A'], 'B'), onFirst)).toEqual(['A', 'B']);
  });
});

it('refresh repacks a load from its own pieces and the whole pool', () => {
  const search = searchOf(inFile([300, 100, 250, 25]), ['AB'], 'CD');
  expect(after(search, () => refresh(search, 0))).toEqual(['ACD', 'B']);
});

it('gather makes the fuller of two loads fuller', () => {
  const state = after(searchOf(inFile([300, 200, 230, 110]), ['AB', 'CD'], ''), gather, 200);
  expect(state.sort()).toEqual(['', 'AC', 'BD']);
});

it('open starts a load only on what the allowance has', () => {
  const opened = (allowance: object) => {
    const search = searchOf(inFile([300, 200], { equipment: [own('Flatbed 48')] }), [], 'AB');
    Object.assign(search.allowance, allowance);
    return after(search, open, 1);
  };
  expect([opened({}), opened({ own: 1 })]).toEqual([['AB'], ['AB', '']]);
});

it('revalue raises the worth of a piece that leaves its load half empty', () => {
  const context = inFile([300, 288, 288, 287, 287]);
  const { loads } = searchOf(context, ['A', 'BC', 'DE'], '');
  const [lone, paired] = itemsMarked(context, 'AB');
  const before = [lone.worth, paired.worth];
  revalue(loads, context.effort);
  expect(lone.worth).toBeGreaterThan(1.1 * before[0]);
  expect(paired.worth).toBeLessThanOrEqual(before[1]);
});

it('an attempt that fails leaves the loads and the own trucks as they were', () => {
  const context = inFile([300, 200, 400, 70], { equipment: [own('Flatbed 48', 1)] });
  const { loads, pool } = searchOf(context, ['AB'], 'CD');
  expect(runToEnd(attempt(context, loads, { pool }, 20_000))).toBe(false);
  expect([marksOf(itemsAboard(loads[0])), loads.length, context.supplies[0].left]).toEqual(['AB', 1, 0]);
});

it('every move keeps each unit once, on loads that the rules pass with no warning', () => {
  let changed = 0;
  fc.assert(
    fc.property(anyJob, (input) => {
      const context = truckContext({ ...input, acceptWarnings: false });
      const search = searchOf(context, [], '');
      search.pool = runToEnd(firstFit(context, context.items, search.loads, false));
      search.pool.push(...search.loads.splice(0, 1).flatMap(itemsAboard));
      const before = stateOf(search).join();
      for (let turn = 0; turn < 60 && search.pool.length && search.loads.length; turn++) {
        search.pool[0].value *= 1.3;
        [replace, gather, () => exchange(search, turn % search.loads.length), () => refresh(search, 0)][
          turn % 4
        ](search);
      }
      changed += Number(stateOf(search).join() !== before);
      const all = [...search.loads.flatMap(itemsAboard), ...search.pool];
      expect([all.length, new Set(all).size]).toEqual([context.items.length, context.items.length]);
      for (const load of search.loads.filter(({ count }) => count > 0)) {
        expect(judged(context, load)).toMatchObject({ faults: [], warnings: [] });
      }
    }),
    { seed: 7, numRuns: 150 },
  );
  expect(changed).toBeGreaterThan(30);
});

it('cannotFit never rules out pieces that do fit', () => {
  const row = fc.tuple(fc.integer({ min: 20, max: 400 }), fc.integer({ min: 10, max: 102 }));
  let proofs = 0;
  fc.assert(
    fc.property(fc.array(row, { minLength: 3, maxLength: 9 }), (sizes) => {
      const context = withWarnings(
        truckContext(
          job(
            sizes.map(([l, w]): Row => [l, w, 60, 100]),
            flatbed,
          ),
        ),
        'accepted',
      );
      const [rig] = context.rigs;
      const load = startLoad(context, rig, null);
      const aboard = context.items.filter((item) => place(load, item, PLAIN_STYLE, 1));
      expect(cannotFit(rig, linked(aboard))).toBe(false);
      proofs += Number(cannotFit(rig, linked(context.items)));
    }),
    { seed: 3, numRuns: 400 },
  );
  expect(proofs).toBeGreaterThan(50);
});
