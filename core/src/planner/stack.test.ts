import { describe, expect, it } from 'vitest';

import { BUILTIN_BARGES, SAMPLES, STARTER_EQUIPMENT } from '../catalog';
import { planInputOf } from '../jobs';
import { countTrucks, DEFAULT_CLEARANCE, DEFAULT_LIMITS, type PlanInput } from '../model';
import { groupOfLoad, inspectLoad } from '../rules';
import { stack } from './stack';
import { audit } from './testing/audit';
import { barges, broker, counts, job, loadWith, OPEN_DECKS, own, type Row } from './testing/jobs';

const flatbed = { equipment: [broker('Flatbed 48')] };
const withOwn = { equipment: [own('Flatbed 48'), ...OPEN_DECKS] };
const small: Row = [48, 40, 40, 500];
const stackable = true;

describe('the choice of rig', () => {
  const rigFor = (row: Row) => stack(job([row])).loads[0].equipmentId;
  it('is the lightest that does the job', () =>
    expect(rigFor([200, 96, 60, 9000])).toBe('starter-flatbed-48'));
  it('is the lowest for a load that is over-height either way', () =>
    expect(rigFor([200, 96, 138, 9000])).toBe('starter-double-drop'));
  it('is not a heavy rig on a weight permit where a step deck is only a little high', () =>
    expect(
      stack(
        job([[444, 91, 126, 20_000]], {
          equipment: [broker('Step deck 53'), broker('Stretch lowboy, 11 axles')],
        }),
      ).loads[0].equipmentId,
    ).toBe('starter-step-deck-53'));
  it('puts height before a weight permit', () =>
    expect(rigFor([240, 96, 168, 46_000])).toBe('starter-lowboy-3'));
});

describe('balance', () => {
  const warningsOf = (input: PlanInput) =>
    stack(input).loads.map((load) => inspectLoad(input, load, 'imperial').warnings);

  it('moves a heavy piece to the middle and mirrors lopsided rows', () => {
    const input = job(
      [
        [100, 100, 40, 1000, { qty: 2 }],
        [60, 100, 40, 20_000],
        [150, 60, 40, 500, { qty: 2 }],
        [150, 40, 40, 6000, { qty: 2 }],
      ],
      flatbed,
    );
    expect(warningsOf(input)).toEqual([[]]);
  });

  it('puts beams on both sides of wide, light cargo', () => {
    const input = job(
      [
        [190, 68, 90, 1500, { qty: 3 }],
        [520, 17, 20, 12_000],
        [480, 16, 20, 11_000],
      ],
      flatbed,
    );
    expect(warningsOf(input)).toEqual([[]]);
  });

  it('fills the floor before it stacks, and leans narrow beams together', () => {
    const input = job([[480, 5.5, 16, 1040, { qty: 20, stackable }]], flatbed);
    expect(stack(input).loads).toMatchObject([{ overallHeightIn: 100 }]);
    expect(warningsOf(input)).toEqual([[]]);
  });

  it('takes another truck sooner than overload an axle, unless warnings are accepted', () => {
    const rows: Row[] = [
      [482, 96, 110, 8900],
      [100, 86, 24, 18_000, { qty: 2, stackable }],
    ];
    const rules = (acceptWarnings: boolean) =>
      warningsOf(job(rows, { equipment: [broker('Step deck 53')], acceptWarnings })).map(
        (warnings) => warnings.length > 0,
      );
    expect([rules(false), rules(true)]).toEqual([[false, false], [true]]);
  });

  it('never leaves a piece behind for a warning', () => {
    const input = job([[480, 96, 110, 42_000], small], {
      equipment: [own('Step deck 53', 1, { axles: null })],
    });
    expect(counts(stack(input))).toMatchObject({ own: 1, unassigned: 0 });
    expect(warningsOf(input)).toMatchObject([[{ rule: 'trailerAxles' }]]);
  });

  it('slides a lone piece across a deck wider than the legal width', () => {
    const input = job([[91, 514, 100, 20_000, { cgIn: 22 }]], {
      equipment: [broker('Flatbed 48', { usableWidthIn: 120 })],
    });
    expect(warningsOf(input)).toEqual([[]]);
  });

  it('shifts a heavy load off mid-deck to keep both tandems legal', () => {
    const input = job([[200, 96, 60, 46_000]], { equipment: [broker('Flatbed 48', { axles: null })] });
    const report = inspectLoad(input, stack(input).loads[0], 'imperial');
    expect(report.cgFromFrontIn).toBeLessThan(282);
    expect(report.warnings).toEqual([]);
  });

  it('finds the lightest rig for hundreds of cartons on one load', () => {
    const input = job([[18, 14, 12, 40, { qty: 600, stackable }]]);
    const plan = stack(input);
    expect(plan.loads.map((load) => load.equipmentId)).toEqual([broker('Flatbed 48').id]);
    expect(audit(input, plan)).toEqual([]);
  });

  it('levels a barge', () => {
    const input = job(
      [
        [400, 150, 100, 200_000, { qty: 2 }],
        [200, 96, 60, 3000, { qty: 9 }],
      ],
      { barges: barges('Rake hopper') },
    );
    const report = inspectLoad(input, stack(input).loads[0], 'imperial');
    expect(Math.abs(report.cgFromFrontIn - 990)).toBeLessThan(20);
    expect(Math.abs(report.cgFromLeftIn - 168)).toBeLessThan(4);
  });
});

describe('barges', () => {
  it('take what no truck can, then the worst excess, then the heaviest', () => {
    const [barge] = barges('Deck 110');
    const rows: Row[] = [
      [300, 96, 60, 30_000],
      [300, 96, 60, 40_000],
      [300, 110, 60, 9000],
      [300, 130, 60, 8000],
      [300, 96, 60, 49_000],
    ];
    const afloat = (berths: number) => {
      const { loads } = stack(
        job(rows, { ...flatbed, barges: [{ ...barge, cargoLengthFt: 27 * berths, cargoWidthFt: 13 }] }),
      );
      return loads[0].placements
        .map(({ pieceId }) => pieceId)
        .sort()
        .join('');
    };
    expect([1, 2, 3, 4].map(afloat)).toEqual(['E', 'DE', 'CDE', 'BCDE']);
  });

  it('say what the last one saves', () => {
    const plan = stack(
      job(
        [
          [200, 96, 60, 40_000, { qty: 3 }],
          [200, 96, 60, 310_000],
        ],
        { barges: barges('Deck 110') },
      ),
    );
    expect(plan).toMatchObject({ lastBargeSavesTrucks: 3, lastBargeOnlyPieces: 1, truckLowerBound: 0 });
  });
});

it("numbers each group's loads together, in the groups' natural order", () => {
  const rows = ['10', '2', null, '1'].map((group): Row => [400, 96, 60, 9000, { qty: 2, group }]);
  const input = job(rows, withOwn);
  const loads = [...stack(input).loads].sort((a, b) => a.index - b.index);
  expect(loads.map((load) => groupOfLoad(input, load))).toEqual(['1', '1', '2', '2', '10', '10', null, null]);
});

it('plans around a locked load, which keeps its number and its truck', () => {
  const input = job(
    [
      [200, 96, 60, 30_000],
      [200, 96, 60, 31_000],
      [200, 96, 60, 32_000],
    ],
    withOwn,
  );
  const locked = { ...stack(input).loads[0], index: 2, locked: true };
  const plan = stack(input, { locked: [locked] });
  expect(plan.loads.map(({ index, carrier }) => `${index} ${carrier}`)).toEqual([
    '2 own',
    '1 broker',
    '3 broker',
  ]);
  expect(loadWith(plan, locked.placements[0].pieceId)).toEqual(locked);
});

it('gives the samples their pinned counts of barges and trucks, with no warning', () => {
  const fleet = { equipment: STARTER_EQUIPMENT, barges: BUILTIN_BARGES };
  const found = SAMPLES.map((sample) => {
    const input = planInputOf({ ...sample, clearance: DEFAULT_CLEARANCE } as never, fleet, DEFAULT_LIMITS);
    const plan = stack(input);
    expect(plan.loads.flatMap((load) => inspectLoad(input, load, 'imperial').warnings)).toEqual([]);
    return [sample.id, counts(plan).barge, countTrucks(plan), plan.unassigned.length];
  });
  expect(found).toEqual([
    ['crawler-crane', 2, 0, 0],
    ['asphalt-plant', 0, 18, 0],
    ['transformer', 0, 4, 0],
    ['structural-steel', 0, 16, 0],
    ['machine-shop', 0, 6, 0],
    ['process-plant', 1, 25, 0],
  ]);
});
