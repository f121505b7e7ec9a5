import { describe, expect, it } from 'vitest';

import { DEFAULT_LIMITS } from '../model';
import { barges, job, type Row } from '../planner/testing/jobs';
import { emptyBargeFault } from './check/deck';
import { rulesOf } from './job-rules';
import { at, faultsOn, loadOn, reportOn } from './testing/loads';

// Every expected figure here was worked out apart from the code, from the formulas in docs/planning-rules.md.

describe('a barge', () => {
  const aboard = [at('A', 12, 12, { zIn: 12 })];
  const afloat = (name: string, row: Row) => job([row], { barges: barges(name) });

  it('sinks an inch for each of its tons per inch, and needs its cargo or its coaming cleared', () => {
    const tall = loadOn(afloat('Rake hopper', [400, 150, 228, 408_000]), 'barge-1', aboard);
    expect(tall.draftFt).toBeCloseTo(2.6);
    expect(tall.airDraftFt).toBeCloseTo(12 - 2.6 + 20 - 10.7);
    expect(loadOn(afloat('Rake hopper', [400, 150, 48, 408_000]), 'barge-1', aboard).airDraftFt).toBeCloseTo(
      13.4,
    );
    expect(loadOn(afloat('Deck 140', [400, 150, 48, 331_200]), 'barge-1', aboard).airDraftFt).toBeCloseTo(
      9 - 2.7 + 5,
    );
  });

  it('is full at its tons or at its draft', () => {
    const input = afloat('Deck 120', [400, 150, 48, 742_000]);
    expect(faultsOn(input, 'barge-1', aboard)).toEqual(["371 tons is over the barge's 370 tons"]);
    const shallow = { ...input, barges: [{ ...input.barges[0], maxTons: 900, maxDraftFt: 4 }] };
    expect(faultsOn(shallow, 'barge-1', aboard)).toEqual([`It would draw 4' 11.7", past the barge's 4' 0"`]);
  });

  it('has the GM, list and trim of a box hull', () => {
    // 165.6 tons sink a 140 x 40 x 9 deck barge from 1.7 to 2.7 ft, so the cargo is 10/27 of the displacement.
    // Its centre is 9 + 1 + 5 = 15 ft up: KG = 17/27 x 4.5 + 10/27 x 15 = 8.389. GM = 1.35 + 1600/32.4 - KG = 42.344.
    // It is 3 ft right and 10 ft aft: list = atan(10/27 x 3 / 42.344), trim = 140 x 10/27 x 10 / 597.900.
    const input = afloat('Deck 140', [240, 120, 120, 331_200]);
    const report = reportOn(input, 'barge-1', [at('A', 810, 192, { zIn: 12 })]);
    expect(report.flotation!.gmFt).toBeCloseTo(42.344, 2);
    expect(report.flotation!.listDeg).toBeCloseTo(1.503, 2);
    expect(report.flotation!.trimFt).toBeCloseTo(0.867, 2);
    expect(report.flotation!.freeboardFt).toBeCloseTo(6.3);
    expect(report.heaviestBearing.lbPerSqFt).toBeCloseTo(1656);
    expect(report.warningNotes).toEqual([
      'The barge lists 1.6° to the right, over 1°.',
      `The barge trims 10.4" by the stern, over 8.4".`,
    ]);
  });

  it('is never top-heavy, over the bridge or deeper than the river', () => {
    const rules = (row: Row, river = {}) =>
      reportOn({ ...afloat('Deck 120', row), ...river }, 'barge-1', aboard).faults.map(({ rule }) => rule);
    expect(rules([720, 264, 480, 700_000])).toEqual(['stability']);
    expect(rules([400, 150, 120, 213_600], { lowestBridgeFt: 15.5 })).toEqual([]);
    expect(rules([400, 150, 121, 213_600], { lowestBridgeFt: 15.5 })).toEqual(['bridge']);
    expect(rules([400, 150, 120, 213_600], { deepestDraftFt: 2.5 })).toEqual([]);
    expect(rules([400, 150, 120, 213_700], { deepestDraftFt: 2.5 })).toEqual(['lowWater']);
  });

  it("stacks to its own limit, not the road's", () => {
    const input = afloat('Rake hopper', [120, 96, 96, 6000, { qty: 2, stackable: true }]);
    const stack = [...aboard, at('A', 12, 12, { unitNo: 2, zIn: 120, onTopOf: 'A#1' })];
    expect(faultsOn(input, 'barge-1', stack)).toEqual([]);
    expect(
      faultsOn({ ...input, limits: { ...DEFAULT_LIMITS, bargeStackIn: 200 } }, 'barge-1', stack),
    ).toEqual([`The stack under A #2 is 18' 0" high, over 16' 8"`]);
  });

  it('may be stopped even when empty', () => {
    const stops = (river: object) =>
      emptyBargeFault(rulesOf(job([], { barges: barges('Rake hopper'), ...river })).hulls[0])?.rule;
    expect([{}, { lowestBridgeFt: 14 }, { deepestDraftFt: 1.5 }].map(stops)).toEqual([
      undefined,
      'bridge',
      'lowWater',
    ]);
  });
});
