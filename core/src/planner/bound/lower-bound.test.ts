import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countTrucks, includedUnits, type PlanInput } from '../../model';
import { stack } from '../stack';
import { broker, job, own, type Row } from '../testing/jobs';
import { truckLowerBound } from './lower-bound';
import { awkwardJob } from './testing/awkward-job';
import { fewestTrucks } from './testing/exhaustive';

const boundOf = (input: PlanInput) => truckLowerBound(input, includedUnits(input.pieces));
const FLATBED = { equipment: [broker('Flatbed 48')] };

describe('meets the best plan, by', () => {
  // prettier-ignore
  it.each<[string, Row[], number, Partial<PlanInput>?]>([
    ['weight', [[50, 50, 50, 10_000, { qty: 10 }]], 3],
    ['pieces over half a payload', [[50, 50, 50, 25_000, { qty: 7 }]], 7],
    ['pieces over a third of a payload', [[50, 50, 50, 17_000, { qty: 10 }]], 5],
    ['floor', [[100, 100, 60, 100, { qty: 13 }]], 3],
    ['lanes', [[150, 55, 60, 1000, { qty: 20 }]], 5],
    ['tiers', [[150, 100, 45, 1000, { qty: 24, stackable: true }]], 4, FLATBED],
    ['stacks that the payload keeps low', [[300, 100, 90, 2000, { qty: 9, stackable: true }], [310, 90, 20, 25_000, { qty: 5, stackable: true }]], 7],
    ['pieces that only carry', [[150, 100, 20, 1000, { qty: 12, stackable: true, tier: 'bottom' }]], 3],
    ['the low decks that tall pieces need', [[170, 100, 130, 5000, { qty: 8 }]], 4],
    ['overweight pieces', [[50, 50, 50, 60_000, { qty: 2 }], [50, 50, 50, 500]], 3],
    ['a wide piece and a tall one', [[140, 130, 60, 5000], [120, 90, 150, 5000]], 2],
    ['loads that a long piece leaves no room on', [[620, 90, 50, 2000, { qty: 2 }], [100, 50, 50, 12_000, { qty: 5 }]], 4],
    ['groups', [[50, 50, 50, 10_000, { qty: 5, group: 'a' }], [50, 50, 50, 10_000, { qty: 5, group: 'b' }]], 4],
    ['the few own trucks that carry more', [[50, 50, 50, 5000, { qty: 40 }]], 5,
      { equipment: [broker('Flatbed 48', { maxPayloadLb: 40_000 }), own('Flatbed 48', 1, { tareLb: 28_000, maxPayloadLb: 52_000 })] }],
  ])('%s', (_, rows, trucks, rest) => {
    const input = job(rows, rest);
    expect([boundOf(input), countTrucks(stack(input))]).toEqual([trucks, trucks]);
  });

  it('axle limits, unless warnings are accepted', () => {
    const rows: Row[] = [[50, 50, 50, 12_000, { qty: 12 }]];
    const equipment = [broker('Flatbed 48', { axles: { trailerLimitLb: 24_000 } })];
    expect(boundOf(job(rows, { equipment }))).toBe(4);
    expect(boundOf(job(rows, { equipment, acceptWarnings: true }))).toBe(3);
  });
});

describe('allows for', () => {
  const stacks = { stackable: true };
  // prettier-ignore
  it.each<[string, Row[], Partial<PlanInput>]>([
    ['pieces that overlap within the tolerance', [[288.004, 51.004, 60, 1000, { qty: 4 }]], FLATBED],
    ['beams past the tail', [[630, 34, 30, 5000, { qty: 3 }]], FLATBED],
    ['beams on levellers', [[630, 51, 30, 5000, { qty: 2 }]], { equipment: [broker('Step deck 53', { levellers: true })] }],
    ['booms that clear the rear deck', [[500, 51, 100, 5000, { qty: 2, bearingIn: 300 }]], { equipment: [broker('Double drop')] }],
    ['pieces that may not turn and overhang the sides', [[100, 400, 60, 1000, { qty: 4, mayTurn: false }]], FLATBED],
    ['what rests on a base that overhangs', [[570, 140, 10, 9000, stacks], [570, 70, 80, 4000, { qty: 2, ...stacks }]], FLATBED],
    ['a piece that weighs next to nothing', [[50, 50, 50, 60_000], [9, 9, 9, 0.005]], { equipment: [broker('Lowboy, 3 axles')] }],
  ])('%s', (_, rows, rest) => {
    const input = job(rows, { ...rest, acceptWarnings: true });
    expect([boundOf(input), fewestTrucks(input)]).toEqual([1, 1]);
  });
});

it('is never above an exhaustive search of a small job, and mostly meets it', () => {
  const gaps = fc
    .sample(awkwardJob(4, 3), { seed: 1, numRuns: 150 })
    .map((input) => fewestTrucks(input) - boundOf(input))
    .filter((gap) => gap < Infinity);
  expect(gaps.length).toBeGreaterThan(50);
  expect(gaps.filter((gap) => gap < 0)).toEqual([]);
  expect(gaps.filter((gap) => gap === 0).length).toBeGreaterThan(0.8 * gaps.length);
});

it('is never above a plan from Stack', () => {
  const holds = (input: PlanInput) => {
    const { loads } = stack(input, { effort: 0.2 });
    expect(
      truckLowerBound(
        input,
        loads.flatMap((load) => load.placements),
      ),
    ).toBeLessThanOrEqual(loads.length);
  };
  fc.assert(fc.property(awkwardJob(24, 6), holds), { seed: 2, numRuns: 50 });
});

it('is the same in any order of the list and the fleet', () => {
  const holds = (input: PlanInput) => {
    const reversed = {
      ...input,
      pieces: [...input.pieces].reverse(),
      equipment: [...input.equipment].reverse(),
    };
    expect(boundOf(reversed)).toBe(boundOf(input));
  };
  fc.assert(fc.property(awkwardJob(40, 24), holds), { seed: 3, numRuns: 60 });
});
