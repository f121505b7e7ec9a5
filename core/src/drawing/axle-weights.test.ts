import { expect, it } from 'vitest';

import { drawSideView } from '.';
import { reportOf } from './testing/reports';
import { wordsOf } from './testing/shapes';

const options = { units: 'imperial', width: 340, withAxleWeights: true } as const;
const weightsIn = (words: string[]) => words.filter((text) => / lb$|estimate/.test(text));

// Its centre is 114 in behind the kingpin, a quarter of the 456 in to the trailer's axles.
const press = (weightLb: number) =>
  reportOf('starter-flatbed-48', [{ mark: 'Press', size: [200, 96, 60], at: [44, 3], weightLb }]);

it('writes the estimates from front to rear, and marks a tandem that is over', () => {
  const side = drawSideView(press(40_000), options);
  expect(weightsIn(wordsOf(side))).toEqual(['10,880 lb', '42,480 lb', '18,640 lb', 'axle estimates']);
  expect(weightsIn(wordsOf(side, 'limitNote'))).toEqual(['42,480 lb']);
});

it('writes only those of the axles in view', () => {
  const side = drawSideView(press(40_000), { ...options, span: { fromIn: 300, toIn: 600 } });
  expect(weightsIn(wordsOf(side))).toEqual(['18,640 lb', 'axle estimates']);
});

it('writes none for an overweight load', () => {
  expect(weightsIn(wordsOf(drawSideView(press(60_000), options)))).toEqual([]);
});
