import fc from 'fast-check';

import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../../catalog';
import { DEFAULT_LIMITS, parsePlanInput } from '../../model';

const whole = (min: number, max: number) => fc.integer({ min, max });
/** Whole inches, whole millimetres, and sizes within a hair of a limit. */
const size = (min: number, max: number, edges: number[]) =>
  fc.oneof(
    { weight: 4, arbitrary: whole(min, max) },
    { weight: 2, arbitrary: whole(min * 25, max * 25).map((mm) => mm / 25.4) },
    fc
      .tuple(fc.constantFrom(...edges), fc.constantFrom(0, 0, 0.004, 0.009, 0.02))
      .map(([edge, hair]) => edge + hair),
  );

/** Absent three times in four. */
const seldom = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, arbitrary);

const piece = fc
  .record({
    lengthIn: fc.oneof(size(12, 200, [48, 96, 192]), size(100, 800, [288, 576, 636])),
    widthIn: fc.oneof(size(8, 70, [34, 51]), size(40, 150, [92, 98, 102])),
    heightIn: fc.oneof(size(4, 50, [30, 47]), size(30, 180, [98, 118, 136])),
    weightLb: fc.oneof(
      whole(20, 4000),
      whole(20, 4000),
      whole(2000, 30_000),
      whole(20_000, 190_000),
      fc.constantFrom(24_000, 48_000),
    ),
    qty: fc.oneof(whole(1, 2), whole(1, 9)),
    stackable: fc.boolean(),
    included: fc.oneof({ weight: 9, arbitrary: fc.constant(true) }, fc.constant(false)),
    tier: seldom(fc.constantFrom('top', 'bottom')),
    mayTurn: seldom(fc.constant(false)),
    cribbed: seldom(fc.constant(false)),
    cgPercent: seldom(whole(10, 90)),
    bearingPercent: seldom(whole(30, 95)),
    group: seldom(fc.constantFrom('1', '2', '10')),
  })
  .map(({ cgPercent, bearingPercent, ...row }) => ({
    ...row,
    cgIn: cgPercent && (row.lengthIn * cgPercent) / 100,
    bearingIn: bearingPercent && (row.lengthIn * bearingPercent) / 100,
  }));

const truck = fc
  .record({
    preset: fc.constantFrom(...STARTER_EQUIPMENT),
    ownership: fc.constantFrom('own', 'broker'),
    unitCount: whole(0, 3),
    wider: fc.constantFrom(0, 0, 0, -6, 18),
    stretch: fc.constantFrom(1, 1, 1, 0.8, 1.5),
    lighter: whole(0, 12_000),
    levellers: seldom(fc.constant(true)),
    maxOverhangIn: seldom(fc.constantFrom(0, 48, 200)),
    axles: seldom(fc.record({ trailerLimitLb: fc.constantFrom(20_000, 40_000, 42_000) })),
  })
  .map(({ preset, wider, stretch, lighter, ...rest }) => ({
    ...preset,
    ...rest,
    usableWidthIn: preset.usableWidthIn + wider,
    deckLengthsFt: preset.deckLengthsFt.map((feet) => feet * stretch),
    tareLb: preset.tareLb - lighter,
  }));

const withIds = <Row>(rows: Row[], prefix: string) =>
  rows.map((row, i) => ({ ...row, id: `${prefix}${i}`, mark: `${prefix}${i}` }));

/** Random pieces, handling rules, fleets, barges, rivers, limits and clearances. */
export const anyJob = fc
  .record({
    pieces: fc.array(piece, { minLength: 1, maxLength: 18, size: 'max' }),
    equipment: fc.array(truck, { maxLength: 6, size: 'max' }),
    barges: fc.array(
      fc.record({
        barge: fc.constantFrom(...BUILTIN_BARGES),
        cargoLengthFt: whole(20, 110),
        maxTons: whole(20, 400),
      }),
      { maxLength: 3 },
    ),
    hasBarges: fc.boolean(),
    acceptWarnings: seldom(fc.constant(true)),
    lowestBridgeFt: seldom(whole(12, 30)),
    deepestDraftFt: seldom(whole(2, 6)),
    limits: fc.oneof(
      fc.constant(DEFAULT_LIMITS),
      fc.record({
        widthIn: whole(96, 120),
        heightIn: whole(150, 174),
        lengthIn: whole(480, 780),
        grossLb: whole(70_000, 110_000),
        bargeStackIn: whole(100, 300),
      }),
    ),
    clearance: fc.record({
      truckCribIn: fc.constantFrom(0, 4, 4, 6.5),
      truckAirIn: fc.constantFrom(0, 0, 1, 3),
      bargeCribIn: whole(0, 12),
      bargeAirIn: whole(0, 12),
    }),
  })
  .map(({ pieces, equipment, barges, hasBarges, ...rest }) =>
    parsePlanInput({
      ...rest,
      pieces: withIds(pieces, 'p'),
      equipment: withIds(equipment, 't'),
      barges: withIds(
        hasBarges ? barges.map(({ barge, ...changes }) => ({ ...barge, ...changes })) : [],
        'b',
      ),
    }),
  );
