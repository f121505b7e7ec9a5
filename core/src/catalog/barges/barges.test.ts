import { expect, it } from 'vitest';

import { boxImmersion } from '../../model';
import { BUILTIN_BARGES, groupBarges, isNamedHull, originOf } from '.';

const line = BUILTIN_BARGES.filter((barge) => originOf(barge) === 'line');

it('gives each built-in barge an id and a name of its own', () => {
  expect(new Set(BUILTIN_BARGES.map(({ id }) => id)).size).toBe(26);
  expect(new Set(BUILTIN_BARGES.map(({ name }) => name)).size).toBe(26);
});

it("keeps the inventory's figures, and estimates the rest", () => {
  expect(line.find(({ maxTons }) => maxTons === 1630)).toEqual({
    id: 'builtin-mcdonough-hopper-195x35x12',
    source: 'builtin',
    kind: 'hopper',
    name: 'McDonough hopper 195×35×12',
    lengthFt: 195,
    widthFt: 35,
    lightDraftFt: 1.5,
    maxDraftFt: 10.5,
    maxTons: 1630,
    hullDepthFt: 12,
    cargoLengthFt: 165,
    cargoWidthFt: 28,
    // 195 × 35 / 385, less 5 %, is 16.84.
    tonsPerInchImmersion: 16.9,
    hopperDepthFt: 10.7,
    coamingFt: 4,
    specSheetUrl: null,
  });
});

it.each(line)('$name floats its rated tons, and no more than a box would', (barge) => {
  const sinkageIn = (barge.maxDraftFt - barge.lightDraftFt) * 12;
  expect(sinkageIn * barge.tonsPerInchImmersion).toBeGreaterThanOrEqual(barge.maxTons);
  expect(barge.tonsPerInchImmersion).toBeLessThanOrEqual(boxImmersion(barge));
});

it("groups barges by whose they are, and takes only a company's as one hull", () => {
  const ours = { ...line[0], id: 'rr-1', source: 'company' as const };
  const sizes = (barges) => groupBarges(barges).map((group) => [group.title, group.barges.length]);
  expect(sizes([...BUILTIN_BARGES, ours])).toEqual([
    ['Company barges', 1],
    ['McDonough Marine Service', 18],
    ['Typical sizes', 8],
  ]);
  expect(sizes([ours])).toEqual([['Company barges', 1]]);
  expect([...BUILTIN_BARGES, ours].filter(isNamedHull)).toEqual([ours]);
});
