import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countTrucks, unitKey, type Load, type PlanInput, type Stacked } from '../../model';
import { checkPlan, isOutOfLevel } from '../../rules';
import { stack } from '../stack';
import { anyJob } from '../testing/any-job';
import { audit } from '../testing/audit';
import { balancedChanges, balanceLoad } from './balance-load';
import { allowed, evaluationOf, shiftedUnits, type Outcome } from './change';
import { trailerOptions } from './change-trailer';
import { dragTo } from './drag';
import { fillBarges } from './fill/fill-barges';
import { moveOptions } from './move';
import { baseOptions, gripOf, outcomeOf, tryAt, tryEndForEnd, tryOn, tryTurned } from './place';
import { made, told, without } from './testing/by-hand';

const pick = <Item>(items: readonly Item[], n: number) => items[n % items.length];
const barges = ({ plan }: Stacked) => plan.loads.filter(({ carrier }) => carrier === 'barge');
const afloat = (stacked: Stacked) => barges(stacked).flatMap((load) => load.placements);

/** Unstable, over the bridge, too deep or out of level. */
function bargeTroubles(stacked: Stacked) {
  return barges(stacked).flatMap((load) => {
    const barge = evaluationOf(stacked.input, load);
    return [...barge.faults, ...(isOutOfLevel(barge) ? barge.warnings : [])];
  });
}

/** Fill barges leaves the pieces that it puts ashore out of the plan, for the next Stack. */
const loadFaults = ({ input, plan }: Stacked) =>
  audit(input, plan).filter((fault) => fault !== 'not every unit is in the plan once');

const anyRiverJob = fc
  .tuple(anyJob, fc.option(fc.integer({ min: 12, max: 28 })), fc.option(fc.integer({ min: 2, max: 6 })))
  .filter(([input]) => input.barges.length > 0)
  .map(([input, lowestBridgeFt, deepestDraftFt]): PlanInput => ({
    ...input,
    lowestBridgeFt,
    deepestDraftFt,
  }));

const KINDS = [
  'move',
  'move and balance',
  'drag',
  'type',
  'turn',
  'end for end',
  'rest on',
  'trailer',
  'balance',
] as const;
const anyEdit = fc.record({
  kind: fc.constantFrom(...KINDS),
  n: fc.nat(999),
  m: fc.nat(999),
  aftIn: fc.integer({ min: -2000, max: 2000 }).map((tenths) => tenths / 10),
  rightIn: fc.integer({ min: -40, max: 40 }),
});
type Edit = typeof anyEdit extends fc.Arbitrary<infer Value> ? Value : never;

/** Mostly one that is allowed. */
function oneOf(options: Outcome[], m: number) {
  return pick([...options.filter(({ refusal }) => !refusal), ...options.slice(0, 1)], m) ?? allowed();
}

function attempt(stacked: Stacked, load: Load, { kind, n, m, aftIn, rightIn }: Edit): Outcome {
  const { input, plan } = stacked;
  const unit = pick(load.placements, m);
  const grip = gripOf(input, load, unitKey(unit));
  switch (kind) {
    case 'move':
      return oneOf([...moveOptions(stacked, pick([...load.placements, ...plan.unassigned], m))], n);
    case 'move and balance': {
      const outcome = oneOf([...moveOptions(stacked, unit)], n);
      return outcome.refusal
        ? outcome
        : allowed(...(balancedChanges(input, outcome.changes) ?? outcome.changes));
    }
    case 'drag':
      return outcomeOf(dragTo(grip, { aftIn, rightIn, snapIn: n % 20 }, m % 2 ? 'metric' : 'imperial'));
    case 'type':
      return outcomeOf(tryAt(grip, { ...unit, xIn: unit.xIn + aftIn / 4, yIn: unit.yIn + rightIn / 8 }));
    case 'turn':
      return outcomeOf(tryTurned(grip));
    case 'end for end':
      return outcomeOf(tryEndForEnd(grip));
    case 'rest on': {
      // Few pieces of a random job may rest on another, and one that does may come down.
      const grip = gripOf(input, load, unitKey(load.placements.find(({ onTopOf }) => onTopOf) ?? unit));
      const outcomes = [...baseOptions(grip)].map(({ base, breach }) => {
        const outcome = outcomeOf(tryOn(grip, base && base.key));
        expect(outcome.refusal === null).toBe(breach === null);
        return outcome;
      });
      return oneOf(outcomes, n);
    }
    case 'trailer':
      return oneOf([...trailerOptions(stacked, load)], m);
    case 'balance':
      return balanceLoad(input, load);
  }
}

it.each([
  ['any job', anyJob],
  ['a job on a river', anyRiverJob],
])(
  'keeps the plan of %s sound through any run of edits, and tells of all that a move shifts',
  (_name, jobs) => {
    const kept = new Set<string>();
    const run = (input: PlanInput, edits: Edit[]) => {
      let stacked = { input, plan: stack(input, { effort: 0 }) };
      expect(bargeTroubles(stacked)).toEqual([]);
      const retired = new Set<number>();
      for (const edit of stacked.plan.loads.length ? edits : []) {
        const outcome = attempt(stacked, pick(stacked.plan.loads, edit.n), edit);
        expect(told(stacked, outcome)).not.toMatch(/undefined|NaN|Infinity/);
        if (!outcome.changes?.length) continue;
        kept.add(edit.kind);
        stacked = made(stacked, outcome);
        const { plan } = stacked;
        expect([checkPlan(input, plan), audit(input, plan), bargeTroubles(stacked)]).toEqual([[], [], []]);
        expect(plan.truckLowerBound).toBeLessThanOrEqual(countTrucks(plan));
        for (const { index, before, after, shifted } of outcome.changes) {
          expect(retired.has(index)).toBe(false);
          if (!after) retired.add(index);
          if (!edit.kind.startsWith('move') || !before || !after) continue;
          const now = plan.loads.find((load) => load.index === index)!.placements;
          expect(shifted).toEqual(expect.arrayContaining(shiftedUnits(before.placements, now)));
        }
      }
    };
    const runs = fc.array(anyEdit, { minLength: 6, maxLength: 12 });
    fc.assert(fc.property(jobs, runs, run), { seed: 18, numRuns: 100 });
    expect([...kept].sort()).toEqual([...KINDS].sort());
  },
);

it('leaves every barge sound through Fill barges, and takes back a piece that is switched off and on', () => {
  let restowed = 0;
  const run = (input: PlanInput, n: number) => {
    const before = { input, plan: stack(input, { effort: 0 }) };
    const draft = fillBarges(input, null).stacked;
    expect([bargeTroubles(before), bargeTroubles(draft)]).toEqual([[], []]);
    fc.pre(afloat(before).length > 0);

    const { pieceId } = pick(afloat(before), n);
    const off = fillBarges(without(input, pieceId), before);
    const on = fillBarges(input, off.stacked);
    for (const { stacked } of [off, on, off.offer ?? off, on.offer ?? on])
      expect([bargeTroubles(stacked), loadFaults(stacked)]).toEqual([[], []]);
    restowed += off.restowed.length + on.restowed.length;

    const were = new Set(afloat(before).map(unitKey));
    // Its room is not kept for it: an Unassigned piece may take it meanwhile.
    if (afloat(off.stacked).some((unit) => !were.has(unitKey(unit)))) return;
    const countOf = (stacked: Stacked) => afloat(stacked).filter((unit) => unit.pieceId === pieceId).length;
    expect(countOf(on.stacked)).toBeGreaterThanOrEqual(countOf(before));
  };
  fc.assert(fc.property(anyRiverJob, fc.nat(999), run), { seed: 14, numRuns: 150 });
  expect(restowed).toBeGreaterThan(5);
});
