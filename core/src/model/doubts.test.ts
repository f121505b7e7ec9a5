import { describe, expect, it } from 'vitest';

import { BUILTIN_BARGES, SAMPLES, STARTER_EQUIPMENT } from '../catalog';
import { typicalAxles } from './axles';
import { bargeDoubts, pieceDoubts, truckDoubts } from './doubts';
import { DEFAULT_CLEARANCE, DEFAULT_LIMITS } from './plan-input';
import { rangeDoubts } from './ranges';

const METRE = 1000 / 25.4;
const van = STARTER_EQUIPMENT.find(({ type }) => type === 'van');
const hopper = BUILTIN_BARGES.find(({ id }) => id === 'builtin-rake-hopper');
const one = (text: string) => [expect.stringContaining(text)];

describe('a slipped unit is queried', () => {
  it.each([
    [{ insideHeightIn: 9 }, 'A door height of 9" is very small'],
    [{ roofHeightIn: 4100 * METRE }, 'A roof height of 13,451'],
    [{ deckLengthsFt: [11, 576] }, `A deck length of 576' 0" is very large`],
    [{ deckHeightsIn: [1524] }, `A deck height of 127' 0" is very large`],
    [{ usableWidthIn: 8.5 }, 'A width of 8.5" is very small'],
    [{ maxPayloadLb: 24 }, 'A payload of 24 lb is very small'],
    [{ tareLb: 16_000 }, '16,000 lb is light for a whole rig'],
    [{ tareLb: 3_200_000 }, 'An empty weight of 3,200,000 lb is very large'],
    [{ maxOverhangIn: 4 }, 'An overhang of 4" is very small'],
    [{ axles: { trailerAxlesIn: 43 } }, `An axle centre of 3' 7" is very small`],
    [{ axles: { trailerAxlesIn: 516 }, deckLengthsFt: [28] }, `does not suit a deck of 28' 0"`],
    [{ axles: { driveLimitLb: 34 } }, 'A drive axle limit of 34 lb is very small'],
  ])('on a truck with %j', (change, doubt) => {
    expect(truckDoubts({ ...van, ...change }, 'imperial')).toEqual(one(doubt));
  });

  it.each([
    [{ coamingFt: 48 }, `A coaming of 48' 0" is very large`],
    [{ maxTons: 3_000_000 }, 'A rated cargo of 3,000,000 tons is very large'],
    [{ tonsPerInchImmersion: 204 }, 'one inch for about 17.8 tons, not 204 tons'],
  ])('on a barge with %j', (change, doubt) => {
    expect(bargeDoubts({ ...hopper, ...change }, 'imperial')).toEqual(one(doubt));
  });

  it.each([
    [[1200 * METRE, 800 * METRE, 600 * METRE, 900], {}, 'Very large'],
    [[40, 8, 8, 20_000], {}, `3' 4" × 8" × 8", 20,000 lb. Heavier than solid lead`],
    [[480, 96, 96, 10], {}, 'Very light'],
    [[2, 1, 1, 0.5], {}, 'Very small'],
    [[480, 96, 96, 20_000], { cgIn: 18 }, `A centre of gravity of 1' 6" is very short`],
    [[480, 96, 96, 20_000], { bearingIn: 40 }, `A bearing length of 3' 4" is very short`],
  ])('on a piece of %j with %j', ([lengthIn, widthIn, heightIn, weightLb], handling, doubt) => {
    const piece = { lengthIn, widthIn, heightIn, weightLb, ...handling };
    expect(pieceDoubts(piece, 'imperial')).toEqual(one(doubt));
  });

  it.each([
    ['clearance', { truckCribIn: 0.2 / 25.4 }, 'Truck cribbing of 0.00 m is very small'],
    ['clearance', { bargeAirIn: 300 * METRE }, 'Barge air of 300.00 m is very large'],
    ['limits', { heightIn: 4100 * METRE }, 'A legal height of 4,100.00 m is very large'],
    ['limits', { bargeStackIn: 20 }, 'A barge stack of 0.508 m is very small'],
    ['river', { lowestBridgeFt: 480 }, 'A bridge of 146.304 m is very large'],
  ])('in the %s %j', (group, figures, doubt) => {
    expect(rangeDoubts(group, figures, 'metric')).toEqual(one(doubt));
  });
});

it('queries nothing that the app comes with, nor a nought or a figure at the end of its range', () => {
  const trucks = [...STARTER_EQUIPMENT, { ...van, tareLb: 20_000, maxOverhangIn: 0 }];
  expect([
    ...trucks.flatMap((truck) => truckDoubts({ ...truck, axles: typicalAxles(truck) }, 'imperial')),
    ...BUILTIN_BARGES.flatMap((barge) => bargeDoubts(barge, 'imperial')),
    ...SAMPLES.flatMap(({ pieces }) => pieces).flatMap((piece) => pieceDoubts(piece, 'imperial')),
    ...rangeDoubts('limits', DEFAULT_LIMITS, 'imperial'),
    ...rangeDoubts('clearance', DEFAULT_CLEARANCE, 'imperial'),
  ]).toEqual([]);
});
