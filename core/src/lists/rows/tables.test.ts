import fc from 'fast-check';
import { expect, it } from 'vitest';

import { summarize } from '../testing/read';

const NAMES = [
  'Carbody',
  'Left crawler',
  'Long boom',
  'Total flow meter',
  'Wide load sign',
  'Net rack',
  'Weight tray',
];
const MARKS = [
  (n: number) => `A${n}`,
  (n: number) => `Crate ${n}`,
  (n: number) => `${n}`,
  (n: number) => `CR${n}-L`,
];
const BLANKS = ['', 'TBD', 'tba', '?', 'to follow', '-', 'n/a'];

const line = fc.record({
  name: fc.constantFrom(...NAMES),
  // Few weights, so that one is often the sum of others.
  weight: fc.constantFrom(1000, 2000, 3000),
  missing: fc.subarray(['size', 'weight', 'qty']),
  blank: fc.constantFrom(...BLANKS),
  after: fc.constantFrom('nothing', 'nothing', 'blank row', 'subtotal', 'note', 'header'),
});

it('accounts for every filled row: a measured piece is read, an unmeasured one is red, and only the rest is skipped', () => {
  const header = 'Mark,Description,Qty,L (in),W (in),H (in),Weight (lb)';
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1, maxLength: 8 }),
      fc.constantFrom(...MARKS),
      (lines, markOf) => {
        const text = [header, `${markOf(99)},Skid,1,100,50,50,1000`];
        const expected = { good: [2], bad: [], skipped: [] };
        const write = (kind: keyof typeof expected, row: string) => expected[kind].push(text.push(row));
        lines.forEach(({ name, weight, missing, blank, after }, i) => {
          const size = missing.includes('size') ? [blank, blank, blank] : [100, 50, 50];
          const cells = [
            markOf(i + 1),
            name,
            missing.includes('qty') ? '' : 1,
            ...size,
            missing.includes('weight') ? blank : weight,
          ];
          write(missing.some((field) => field !== 'qty') ? 'bad' : 'good', cells.join());
          if (after === 'blank row') text.push(',,,');
          if (after === 'subtotal') write('skipped', `,Subtotal,,,,,${weight}`);
          if (after === 'note') write('skipped', 'Note: lift by the lugs');
          if (after === 'header') write('skipped', header);
        });
        const { good, bad, skipped } = summarize(text.join('\n'));
        const numbers = (rows: { row: number }[]) => rows.map(({ row }) => row);
        expect({ good: numbers(good), bad: numbers(bad), skipped: numbers(skipped) }).toEqual(expected);
        expect(summarize(text.join('\n'), 'in lb', { pieceRows: expected.skipped }).rows).toHaveLength(
          good.length + bad.length + skipped.length,
        );
      },
    ),
    { seed: 15, numRuns: 300 },
  );
});
