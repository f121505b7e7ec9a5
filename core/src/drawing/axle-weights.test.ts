import { expect, it } from 'vitest';

import { drawSideView } from '.';
import { reportOf } from './testing/reports';
import { wordsOf } from './testing/shapes';

const options = { units: 'imperial', width: 340, withAxleWeights: true } as const;
const weightsIn = (words: string[]) => words.filter((text) => / lb$|^of |estimate/.test(text));

// Its centre is 114 in behind the kingpin, a quarter of the 456 in to the trailer's axles.
// Empty, the axles have 10,515, 12,973 and 8,512 lb.
const press = (weightLb: number) =>
  reportOf('starter-flatbed-48', [{ mark: 'Press', size: [200, 96, 60], at: [44, 3], weightLb }]);

it('writes the estimates from front to rear, and marks a group that is over', () => {
  const side = drawSideView(press(40_000), options);
  expect(weightsIn(wordsOf(side))).toEqual([
    '12,000 lb',
    'of 12,000',
    '41,488 lb',
    'of 34,000',
    '18,512 lb',
    'of 40,000',
    'axle estimates',
  ]);
  expect(weightsIn(wordsOf(side, 'limitNote'))).toEqual(['41,488 lb']);
});

it('writes only those of the axles in view', () => {
  const side = drawSideView(press(40_000), { ...options, span: { fromIn: 300, toIn: 600 } });
  expect(weightsIn(wordsOf(side))).toEqual(['18,512 lb', 'of 40,000', 'axle estimates']);
});

it('writes none for an overweight load', () => {
  expect(weightsIn(wordsOf(drawSideView(press(60_000), options)))).toEqual([]);
});
