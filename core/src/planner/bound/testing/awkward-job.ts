import fc from 'fast-check';

import { STARTER_EQUIPMENT } from '../../../catalog';
import { DEFAULT_CLEARANCE, DEFAULT_LIMITS, parsePlanInput, type PlanInput } from '../../../model';

const whole = (min: number, max: number): fc.Arbitrary<number> => fc.noBias(fc.integer({ min, max }));
const rarely = <Value>(value: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);
/** Any size, or one within a hair of filling a deck, or a half or a third of it. */
const size = (min: number, max: number, edges: number[]): fc.Arbitrary<number> =>
  fc.oneof(
    whole(min, max),
    fc.tuple(fc.constantFrom(...edges), fc.constantFrom(0, 0.004, 0.012)).map(([edge, hair]) => edge + hair),
  );

const piece = fc
  .record({
    lengthIn: fc.oneof(size(60, 400, [132, 192, 212, 288, 318]), size(250, 720, [348, 504, 576, 636])),
    widthIn: fc.oneof(size(25, 70, [34, 46, 51]), size(50, 135, [92, 98, 102])),
    heightIn: fc.oneof(size(10, 70, [30, 47, 57, 66]), size(50, 150, [98, 118, 136])),
    weightLb: fc.oneof(
      whole(500, 9000),
      whole(500, 9000),
      whole(5000, 55_000),
      fc.constantFrom(16_000, 24_000),
    ),
    qty: whole(1, 3),
    stackable: fc.boolean(),
    tier: rarely(fc.constantFrom('top', 'bottom')),
    mayTurn: rarely(fc.constant(false)),
    cribbed: rarely(fc.constant(false)),
    group: rarely(fc.constantFrom('east', 'west')),
    bearingShare: rarely(whole(3, 9)),
    isCrosswise: rarely(fc.boolean()),
  })
  .map(({ bearingShare, isCrosswise, ...rest }) => {
    const row = isCrosswise ? { ...rest, lengthIn: rest.widthIn, widthIn: rest.lengthIn } : rest;
    return { ...row, bearingIn: bearingShare && (row.lengthIn * bearingShare) / 10 };
  });

const truck = fc
  .record({
    preset: fc.oneof(
      fc.constantFrom(...STARTER_EQUIPMENT.slice(0, 4)),
      fc.constantFrom(...STARTER_EQUIPMENT),
    ),
    unitCount: rarely(whole(1, 3)),
    levellers: fc.boolean(),
    maxOverhangIn: rarely(fc.constantFrom(0, 200)),
    wider: rarely(fc.constantFrom(-6, 18)),
    lighter: rarely(whole(0, 9000)),
    trailerLimitLb: rarely(whole(15_000, 30_000)),
  })
  .map(({ preset, unitCount, wider = 0, lighter = 0, trailerLimitLb, ...rest }) => ({
    ...preset,
    ...rest,
    ownership: unitCount ? 'own' : 'broker',
    unitCount,
    usableWidthIn: preset.usableWidthIn + wider,
    tareLb: preset.tareLb - lighter,
    axles: trailerLimitLb ? { trailerLimitLb } : preset.axles,
  }));

/** Large pieces with every handling rule, on a few odd trucks. */
export function awkwardJob(mostUnits: number, mostTrucks: number): fc.Arbitrary<PlanInput> {
  return fc
    .record({
      rows: fc.array(piece, { minLength: mostUnits, maxLength: mostUnits }),
      trucks: fc.array(truck, { minLength: 1, maxLength: mostTrucks, size: 'max' }),
      limits: rarely(
        fc.record({
          widthIn: whole(96, 130),
          heightIn: whole(150, 174),
          lengthIn: whole(480, 780),
          grossLb: whole(70_000, 110_000),
        }),
      ),
      truckAirIn: rarely(whole(1, 3)),
      acceptWarnings: fc.boolean(),
    })
    .map(({ rows, trucks, limits = DEFAULT_LIMITS, truckAirIn = 0, acceptWarnings }) => {
      let left = mostUnits;
      const pieces = rows.map((row, i) => {
        const qty = Math.min(left, row.qty);
        left -= qty;
        return { ...row, qty, id: `p${i}`, mark: `p${i}` };
      });
      return parsePlanInput({
        limits,
        clearance: { ...DEFAULT_CLEARANCE, truckAirIn },
        acceptWarnings,
        pieces: pieces.filter(({ qty }) => qty > 0),
        equipment: trucks.map((row, i) => ({ ...row, id: `t${i}` })),
      });
    });
}
