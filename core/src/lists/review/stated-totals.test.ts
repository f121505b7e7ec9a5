import { expect, it } from 'vitest';

import { summarize } from '../testing/read';
import { describeDifferences, differencesFrom } from './stated-totals';
import { totalsOf } from './totals';

const PLAIN = 'Mark,Qty,L ft,W ft,H ft,Weight lb';
const BOTH = 'Mark,Qty,L ft,W ft,H ft,Unit weight lb,Total weight lb';
const HUNDRED = 'A,1,20,8,8,30000\n'.repeat(100);

it.each([
  ['a piece missing from a large job', `${PLAIN}\n${HUNDRED}Total,,,,,3020000`, '20,000 lb more'],
  ['every line rounded the same way', `${PLAIN}\n${HUNDRED}Total,100,,,,3000049`, null],
  ['more than rounding', `${PLAIN}\n${HUNDRED}Total,100,,,,2999940`, '60 lb less'],
  [
    'lines given to a tenth',
    'Mark,L ft,W ft,H ft,kips\nA,20,8,8,8\nB,20,8,8,9.5\nTotal,,,,17.9',
    '400 lb more',
  ],
  ['a count alone', `${PLAIN}\nA,2,20,8,8,900\nB,1,20,8,8,900\nTotal,4,,,,2700`, '1 piece more'],
  ['a count in the label', 'Mark,L ft,W ft,H ft,lb\nA,20,8,8,900\nTotal: 3 crates,,,,900', '2 pieces more'],
  ['a red row', `${PLAIN}\nA,1,20,8,8,900\nB,1,TBD,,,700\nTotal,2,,,,1600`, '1 piece more and 700 lb more'],
  ['a column of line totals', `${BOTH}\nA,2,20,8,8,900,1800\nB,1,20,8,8,700,700\nTotal,3,,,,1600,2500`, null],
  ['a wrong line total', `${BOTH}\nA,2,20,8,8,900,2700\nB,1,20,8,8,700,700\nTotal,3,,,,,3400`, '900 lb more'],
  ['subtotals alone', `${PLAIN}\nA,1,20,8,8,900\nSubtotal,,,,,900\nB,1,20,8,8,700\nSubtotal,,,,,700`, null],
  [
    'a grand total after one subtotal',
    `${PLAIN}\nA,1,20,8,8,900\nSubtotal,,,,,900\nB,1,20,8,8,700\nTotal,,,,,1650`,
    '50 lb more',
  ],
  ['a net total below the gross', `${PLAIN}\nA,1,20,8,8,900\nTotal gross,,,,,900\nTotal net,,,,,800`, null],
])('holds the pieces against the total of a list with %s', (_, text, difference) => {
  const { good, stated } = summarize(text);
  expect(stated.weightLb).toBeGreaterThan(0);
  expect(
    describeDifferences(differencesFrom(stated, totalsOf(good.map(({ piece }) => piece)), 'imperial')),
  ).toBe(difference && `The list's own total is ${difference}`);
});
