import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { STARTER_EQUIPMENT } from '../catalog';
import { DEFAULT_LIMITS } from '../model';
import { barges, broker, job, type Row } from '../planner/testing/jobs';
import { cgWindowOf } from './balance';
import { evaluateLoad } from './evaluate';
import { rulesOf } from './job-rules';
import { at, loadOn, reportOn } from './testing/loads';

// Every expected figure here was worked out apart from the code, from the formulas in docs/planning-rules.md.

const tandem = { equipment: [broker('Flatbed 48', { axles: null })] };

describe('a truck load', () => {
  const rows: Row[] = [
    [100, 80, 50, 10_000],
    [200, 60, 90, 30_000],
  ];
  const input = job(rows);

  it('has its gross, centre of gravity, height and axle weights', () => {
    // Empty: steer 10,515, trailer 8,512. Of 40,000 lb at 312.5 in, 282.5/456 is on the trailer: 24,781.
    // The steer takes a tenth of the kingpin's 15,219, which its limit cuts to 1,485.
    const report = reportOn(input, 'Flatbed 48', [at('A', 0, 11), at('B', 300, 21)]);
    expect(report.load).toMatchObject({
      grossLb: 72_000,
      cgFromFrontIn: 312.5,
      overallHeightIn: 154,
      needsPermit: false,
    });
    expect(report.load.axles).toEqual({ steerLb: 12_000, driveLb: 26_707, trailerLb: 33_293 });
    expect(report.warnings).toEqual([]);
  });

  it("uses its keeper's axle figures", () => {
    // 10,000 lb midway between kingpin and axles: 5,000 to the trailer, 500 to the steer and 4,500 to the drives.
    const axles = { kingpinIn: 50, trailerAxlesIn: 450, emptySteerLb: 9000, emptyTrailerLb: 11_000 };
    const entered = job(rows, { equipment: [broker('Flatbed 48', { axles })] });
    expect(loadOn(entered, 'Flatbed 48', [at('A', 200, 11)]).axles).toEqual({
      steerLb: 9500,
      driveLb: 16_500,
      trailerLb: 16_000,
    });
  });

  it('warns of weight that is forward, to one side, or on one group', () => {
    expect(reportOn(input, 'Flatbed 48', [at('B', 0, 0)]).warningNotes).toEqual([
      "The centre of gravity is at 17 % of the deck's length, outside its middle 40 %.",
      `The centre of gravity is 1' 9" left of the centre line, over 10 % of the deck's width.`,
      'The drive axles carry an estimated 36,883 lb, over 34,000 lb.',
    ]);
  });

  it('says when only a spread or a higher legal gross carries it', () => {
    const aft = [at('B', 330, 21)];
    expect(reportOn(input, 'Flatbed 48', [at('B', 300, 21)])).toMatchObject({ needsSpread: false });
    expect(reportOn(job([rows[0], [200, 60, 90, 40_000]]), 'Flatbed 48', [at('B', 250, 21)])).toMatchObject({
      warnings: [],
      needsSpread: true,
    });
    const rules = (grossLb: number) =>
      reportOn(
        job(rows, { ...tandem, limits: { ...DEFAULT_LIMITS, grossLb } }),
        'Flatbed 48',
        aft,
      ).warnings.map(({ rule }) => rule);
    expect([rules(80_000), rules(100_000)]).toEqual([['lengthwise', 'trailerAxles'], ['lengthwise']]);
  });

  it("puts a piece's own centre of gravity where it rides", () => {
    const lopsided = job([[100, 80, 50, 9000, { cgIn: 20 }]]);
    const centre = (more: object) => {
      const { cgFromFrontIn, cgFromLeftIn } = reportOn(lopsided, 'Flatbed 48', [at('A', 200, 0, more)]);
      return [cgFromFrontIn, cgFromLeftIn];
    };
    const poses = [{}, { reversed: true }, { rotated: true }, { rotated: true, reversed: true }];
    expect(poses.map(centre)).toEqual([
      [220, 40],
      [280, 40],
      [240, 20],
      [240, 80],
    ]);
  });

  it('takes its height from the segment under each piece, or from its roof', () => {
    expect(loadOn(input, 'Step deck 53', [at('A', 0, 0), at('B', 132, 0)]).overallHeightIn).toBe(134);
    expect(
      loadOn({ ...input, equipment: [broker('Van 53')] }, 'Van 53', [at('A', 0, 0)]).overallHeightIn,
    ).toBe(162);
  });
});

describe('a narrow stack', () => {
  // Two 10 in beams stand 16 + 4 + 16 = 36 in, so they need 12 in of width.
  const beam: Row = [400, 10, 16, 900, { stackable: true, qty: 2 }];
  const tower = [at('A', 80, 46), at('A', 80, 46, { unitNo: 2, zIn: 24, onTopOf: 'A#1' })];
  const isSteady = (prop: Row, xIn: number, yIn: number) =>
    !reportOn(job([beam, prop]), 'Flatbed 48', [...tower, at('B', xIn, yIn)]).warnings.some(
      ({ rule }) => rule === 'unsteady',
    );

  it.each<[string, Row, number, number, boolean]>([
    ['touches it', [400, 10, 12, 900], 80, 57, true],
    ['is over an inch away', [400, 10, 12, 900], 80, 57.1, false],
    ['stands under a third of the way up', [400, 10, 11.9, 900], 80, 56, false],
    ['lies along half of it', [200, 10, 12, 900], 80, 56, true],
    ['lies along less', [199, 10, 12, 900], 80, 56, false],
  ])('with a neighbour that %s', (_, prop, xIn, yIn, steady) =>
    expect(isSteady(prop, xIn, yIn)).toBe(steady),
  );

  it('needs none in a van', () => {
    expect(reportOn(job([beam], { equipment: [broker('Van 53')] }), 'Van 53', tower).warnings).toEqual([]);
  });
});

it('the window holds just the centres of gravity that raise no warning', () => {
  const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
  const vehicles = { equipment: [...STARTER_EQUIPMENT], barges: barges('Deck 110', 'Rake hopper') };
  const seen = new Set<boolean>();
  fc.assert(
    fc.property(fc.nat(), share, share, share, (pick, full, along, across) => {
      const empty = rulesOf(job([], vehicles));
      const all = [...empty.trucks, ...empty.hulls];
      const vehicle = all[pick % all.length];
      const weightLb = 100 + full * (vehicle.payloadLb - 100);
      const [xIn, yIn] = [(0.2 + 0.6 * along) * vehicle.lengthIn, (0.35 + 0.3 * across) * vehicle.widthIn];
      const { fromIn, toIn, sideIn } = cgWindowOf(vehicle, weightLb, 5);
      const margin = Math.min(xIn - fromIn, toIn - xIn, sideIn - Math.abs(yIn - vehicle.widthIn / 2));
      // The warnings allow a tolerance at the very edge.
      fc.pre(margin >= 0 || margin < -(vehicle.kind === 'barge' ? 12 : 0.2));
      const { warnings } = evaluateLoad(job([[2, 2, 2, weightLb]], vehicles), vehicle, [
        at('A', xIn - 1, yIn - 1),
      ]);
      expect(warnings.length === 0).toBe(margin >= 0);
      seen.add(margin >= 0);
    }),
    { seed: 1, numRuns: 600 },
  );
  expect(seen.size).toBe(2);
});
