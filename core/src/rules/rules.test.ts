import { describe, expect, it } from 'vitest';

import { DEFAULT_CLEARANCE, type Placement, type PlanInput } from '../model';
import { barges, broker, job, own, type Row } from '../planner/testing/jobs';
import { checkLoad, checkPlan, inspectLoad, loadOf, rulesOf, vehicleOf } from '.';

// Every expected figure here was worked out on paper from the spec's formulas.

function at(pieceId: string, xIn: number, yIn: number, more: Partial<Placement> = {}): Placement {
  return { pieceId, unitNo: 1, xIn, yIn, zIn: 4, rotated: false, onTopOf: null, ...more };
}

function loadOn(input: PlanInput, name: string, placements: Placement[]) {
  const isBarge = name.startsWith('barge');
  const id = isBarge ? name : input.equipment.find((entry) => entry.description === name)!.id;
  return loadOf(input, vehicleOf(input, id, isBarge), placements, 1);
}

const faultsOn = (input: PlanInput, name: string, placements: Placement[]) =>
  checkLoad(input, loadOn(input, name, placements), 'imperial');
const reportOn = (input: PlanInput, name: string, placements: Placement[]) =>
  inspectLoad(input, loadOn(input, name, placements), 'imperial');

describe('a truck load', () => {
  const input = job([
    [100, 80, 50, 10_000],
    [200, 60, 90, 30_000],
  ]);

  it('has its gross, centre of gravity, height and axle weights', () => {
    const report = reportOn(input, 'Flatbed 48', [at('A', 0, 11), at('B', 300, 21)]);
    expect(report.load).toMatchObject({
      grossLb: 72_000,
      cgFromFrontIn: 312.5,
      overallHeightIn: 154,
      needsPermit: false,
    });
    expect(report.axles!.steerLb).toBeCloseTo(10_880);
    expect(report.axles!.trailerLb).toBeCloseTo(33_420.7, 1);
    expect(report.axles!.driveLb).toBeCloseTo(27_699.3, 1);
    expect(report.warnings).toEqual([]);
  });

  it('warns of weight that is forward, to one side, or on one tandem', () => {
    expect(reportOn(input, 'Flatbed 48', [at('B', 0, 0)]).warnings).toEqual([
      "The centre of gravity is at 17 % of the deck's length, outside its middle 40 %.",
      `The centre of gravity is 1' 9" left of the centre line, over 10 % of the deck's width.`,
      'The drive tandem carries an estimated 37,875 lb, over 34,000 lb.',
    ]);
  });

  it('takes its height from the segment under each piece', () => {
    expect(loadOn(input, 'Step deck 53', [at('A', 0, 0), at('B', 132, 0)]).overallHeightIn).toBe(134);
  });

  it('is as high as its roof in a van', () => {
    const van = { ...input, equipment: [broker('Van 53')] };
    expect(loadOn(van, 'Van 53', [at('A', 0, 0)]).overallHeightIn).toBe(162);
  });
});

describe('the check refuses', () => {
  const stackable = { stackable: true };
  const upper = { zIn: 48, onTopOf: 'A#1' };
  const base: Row = [200, 96, 40, 5000, stackable];
  it.each<[string, Row[], string, Placement[], string]>([
    ['overlap', [base, base], 'Flatbed 48', [at('A', 0, 0), at('B', 199, 0)], 'A overlaps B'],
    [
      'a piece across a step',
      [base],
      'Step deck 53',
      [at('A', 100, 0)],
      'A does not lie on one level of the deck',
    ],
    ['a needless overhang', [base], 'Flatbed 48', [at('A', 0, 7)], 'A hangs off the side'],
    ['a wide piece off centre', [[200, 120, 40, 900]], 'Flatbed 48', [at('A', 0, 0)], 'A hangs off the side'],
    ['a floating piece', [base], 'Flatbed 48', [at('A', 0, 0, { zIn: 9 })], 'A is not on its cribbing'],
    [
      'too much payload',
      [[90, 90, 40, 48_900]],
      'Flatbed 48',
      [at('A', 0, 0)],
      '48,900 lb is over the 48,000 lb payload',
    ],
    [
      'an unstackable top',
      [base, [50, 50, 9, 90]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      'not both stackable',
    ],
    [
      'a top that sticks out',
      [base, [50, 50, 9, 90, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 151, 0, upper)],
      'B sticks out past A',
    ],
    [
      'a crushing tier',
      [base, [50, 50, 9, 5001, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      '5,001 lb rests on A, which weighs 5,000 lb',
    ],
    [
      'a tall stack',
      [base, [50, 50, 55, 90, stackable]],
      'Flatbed 48',
      [at('A', 0, 0), at('B', 0, 0, upper)],
      `is 13' 7" high, over 13' 6"`,
    ],
    [
      'a permit that a step deck spares',
      [[200, 96, 114, 900]],
      'Flatbed 48',
      [at('A', 0, 0)],
      'no one piece needs that permit',
    ],
    [
      'a length that no piece has',
      [[420, 96, 40, 900], base],
      'Stretch flatbed',
      [at('A', 0, 0), at('B', 440, 0)],
      `A length of 53' 4"`,
    ],
    [
      'a rider on an overweight load',
      [[90, 90, 40, 60_000], base],
      'Heavy stretch flatbed',
      [at('A', 0, 0), at('B', 90, 0)],
      'A gross weight of 110,000 lb',
    ],
  ])('%s', (_, rows, truck, placements, fault) => {
    expect(faultsOn(job(rows), truck, placements).join('; ')).toContain(fault);
  });

  it('a piece taller than the door', () => {
    const input = job([[50, 50, 87, 900]], { equipment: [broker('20 ft container')] });
    expect(faultsOn(input, '20 ft container', [at('A', 0, 0)])).toEqual([
      `A stands 7' 7" high on its cribbing, over the 7' 6" door`,
    ]);
  });

  it('a load whose stated figures are no longer true', () => {
    const load = loadOn(job([base]), 'Flatbed 48', [at('A', 0, 0)]);
    expect(checkLoad(job([[200, 96, 41, 5000]]), load, 'imperial')).toEqual([
      'Its weight, height or permit is no longer as planned',
    ]);
  });

  it('a plan that loses a piece, repeats one or uses too many own trucks', () => {
    const input = job([base, base], { equipment: [own('Flatbed 48')] });
    const load = loadOn(input, 'Flatbed 48', [at('A', 0, 0)]);
    expect(checkPlan(input, { loads: [load, load], unassigned: [] })).toEqual([
      'A#1 is in the plan twice, or is not an included piece',
      'B#1 is not in the plan',
      'The plan uses more of Flatbed 48 than there are',
    ]);
  });
});

describe('proper seats', () => {
  const trucksFor = (row: Row) => {
    const input = job([row]);
    return [
      ...new Set(
        rulesOf(input)
          .properSeats(input.pieces[0])
          .map((seat) => seat.truck.name),
      ),
    ].sort();
  };

  it('are legal wherever the piece can be', () => {
    expect(trucksFor([240, 96, 130, 20_000])).toEqual(['Double drop', 'Lowboy, 3 axles']);
  });

  it('put height before weight', () => {
    expect(trucksFor([240, 96, 168, 46_000])).toEqual([
      'Lowboy, 13 axles',
      'Lowboy, 3 axles',
      'Lowboy, 9 axles',
      'Stretch lowboy, 11 axles',
    ]);
  });
});

describe('a permit', () => {
  it('names each limit, its figure and the governing piece, and says superload past 16 ft', () => {
    const report = reportOn(job([[240, 120, 168, 20_000]]), 'Double drop', [at('A', 150, -9)]);
    expect(report.permitReasons).toEqual([
      `Over-width: 10' 0" against the legal 8' 6", because of A.`,
      `Over-height: 16' 2" against the legal 13' 6", because of A.`,
      expect.stringMatching(/^Superload/),
    ]);
  });

  it('says when only the air causes it', () => {
    const input = job([[240, 102, 60, 9000]], { clearance: { ...DEFAULT_CLEARANCE, truckAirIn: 2 } });
    expect(reportOn(input, 'Flatbed 48', [at('A', 150, 0)]).permitReasons).toEqual([
      `Over-width: 8' 10" against the legal 8' 6", because of A. Only the air around it causes this: the bare piece is 8' 6".`,
    ]);
  });

  it('for weight has no axle estimate', () => {
    expect(reportOn(job([[200, 96, 60, 60_000]]), 'Lowboy, 3 axles', [at('A', 60, 3)]).axles).toBeNull();
  });
});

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
    expect(faultsOn(shallow, 'barge-1', aboard)).toEqual([
      `371 tons would draw 4' 11.7", past the barge's 4' 0"`,
    ]);
  });
});
