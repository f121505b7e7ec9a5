import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { lostFigures } from './lost-figures';

const bookkeeping = { companyId: 'north', updatedAt: '2027-01-05T09:00:00.000Z', deleted: false };
const flatbed = { ...STARTER_EQUIPMENT[0], ...bookkeeping, typical: false };

test("both figures are given in the reader's units, for the fields that differ and no others", () => {
  const yours = {
    ...flatbed,
    tareLb: 30_100,
    levellers: false,
    axles: { kingpinIn: -24, trailerLimitLb: 40_000 },
  };
  const kept = { ...flatbed, tareLb: 30_900, deckLengthsFt: [11, 42], deckHeightsIn: [60, 40] };
  expect(lostFigures('equipment', yours, kept, 'imperial')).toEqual([
    `Deck length: yours 48' 0", now 11' 0" + 42' 0"`,
    'Deck height: yours 60 in, now 60 in + 40 in',
    'Empty weight: yours 30,100 lb, now 30,900 lb',
    'Kingpin: yours -24 in, now typical',
  ]);
  expect(lostFigures('equipment', yours, kept, 'metric')).toContain(
    'Empty weight: yours 13,654 kg, now 14,016 kg',
  );
});

test("a barge's immersion is per centimetre in metric", () => {
  const hull = (tonsPerInchImmersion: number) => ({
    ...BUILTIN_BARGES[0],
    ...bookkeeping,
    tonsPerInchImmersion,
  });
  expect(lostFigures('barge', hull(17), hull(18.1), 'metric')).toEqual([
    'Immersion: yours 6.1 t per cm, now 6.5 t per cm',
  ]);
});
