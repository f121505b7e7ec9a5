import fc from 'fast-check';
import { expect, it } from 'vitest';

import { evaluateLayout } from '../balance/arrange';
import { layoutOf } from '../balance/layout';
import { allGovernedRigs, startLoad } from '../context';
import { anyJob } from '../testing/any-job';
import { itemsMarked, packed, truckContext } from '../testing/contexts';
import { broker, job } from '../testing/jobs';
import { withoutOutdone } from './outdone';
import { place, PLAIN_STYLE } from './place';
import { admits } from './rig';
import { carve, type Space } from './spaces';
import { spotsOf } from './stowage';

it('carving leaves the largest empty rectangles, without slivers', () => {
  const left: number[][] = [];
  let space: Space | null = carve({ x0: 0, y0: 0, x1: 100, y1: 50, next: null }, 0, 4, 30, 20, 5);
  for (; space; space = space.next) left.push([space.x0, space.y0, space.x1, space.y1]);
  expect(left.sort()).toEqual([
    [0, 20, 100, 50],
    [30, 0, 100, 50],
  ]);
});

it('stacks a narrow beam only once it has a neighbour to lean on', () => {
  const context = truckContext(
    job([[480, 10, 16, 900, { stackable: true, qty: 3 }]], { equipment: [broker('Flatbed 48')] }),
  );
  expect(spotsOf(packed(context, 'AAA')).map(({ bottom }) => bottom)).toEqual([4, 4, 24]);
});

it('a piece over levellers takes the floor under all of it', () => {
  const context = truckContext(
    job(
      [
        [600, 60, 20, 900],
        [200, 50, 20, 900],
        [200, 40, 20, 900],
      ],
      { equipment: [broker('Step deck 53', { levellers: true })] },
    ),
  );
  const load = packed(context, 'A');
  expect(itemsMarked(context, 'BC').map((item) => place(load, item, PLAIN_STYLE, 1))).toEqual([false, true]);
});

it('keeps a rig that is outdone in room and payload but not in axles', () => {
  const kept = (trailerLimitLb: number) => {
    const shorter = broker('Flatbed 48', { id: 'shorter', deckLengthsFt: [47], axles: { trailerLimitLb } });
    const context = truckContext(job([], { equipment: [broker('Flatbed 48', { axles: null }), shorter] }));
    expect(new Set(context.allRigs.map((rig) => rig.emptyHash)).size).toBe(2);
    return withoutOutdone(context.allRigs).length;
  };
  expect([kept(30_000), kept(42_000)]).toEqual([1, 2]);
});

it('whatever is packed on a rig keeps the rules and stands steady, and `admits` says what fits it empty', () => {
  let shared = 0;
  fc.assert(
    fc.property(anyJob, fc.boolean(), (input, outward) => {
      const context = truckContext({ ...input, acceptWarnings: false });
      const { items } = context;
      for (const rig of context.allRigs) {
        for (const item of items.filter(({ weight }) => weight <= rig.cleanPayload)) {
          expect(place(startLoad(context, rig, null), item, PLAIN_STYLE, 1)).toBe(admits(rig, item));
        }
      }
      const governors = items.filter((item) => item.needsPermit).slice(0, 3);
      const starts = [
        ...context.allRigs.map((rig) => startLoad(context, rig, null)),
        ...governors.flatMap((item) =>
          allGovernedRigs(context, item).map((rig) => startLoad(context, rig, item)),
        ),
      ];
      for (const load of starts) {
        const governor = load.last?.item;
        for (const item of items) if (item !== governor) place(load, item, { ...PLAIN_STYLE, outward }, 1);
        if (!load.count) continue;
        const { faults, warnings } = evaluateLayout(context, layoutOf(load, context.effort));
        expect([...faults, ...warnings.filter(({ rule }) => rule === 'unsteady')]).toEqual([]);
        shared += Number(load.count > 1);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
  expect(shared).toBeGreaterThan(200);
});
