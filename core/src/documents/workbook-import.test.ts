import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SAMPLES } from '../catalog';
import { chooseSheet, openListFile, readList } from '../lists';
import type { Piece, Units } from '../model';
import type { Paperwork } from './paperwork';
import { paperworkWith, piece, unplanned, WITH_BAD_ROWS } from './testing/paperwork';
import { planWorkbook } from './workbook';

async function expectToImportBack(paperwork: Paperwork) {
  const sheets = await openListFile(await planWorkbook(paperwork));
  const { index, otherLists } = chooseSheet(sheets);
  const { rows, questions } = readList(sheets[index]);

  expect([...otherLists, ...questions]).toEqual([]);
  expect(rows.map((row) => ('piece' in row ? row.piece : row))).toEqual(
    paperwork.stacked.input.pieces.map(({ id: _id, ...original }) => ({
      ...original,
      lengthIn: expect.closeTo(original.lengthIn, 6),
      widthIn: expect.closeTo(original.widthIn, 6),
      heightIn: expect.closeTo(original.heightIn, 6),
      weightLb: expect.closeTo(original.weightLb, 6),
      ...('cgIn' in original && { cgIn: expect.closeTo(original.cgIn, 6) }),
      ...('bearingIn' in original && { bearingIn: expect.closeTo(original.bearingIn, 6) }),
    })),
  );
}

const listOf = (pieces: Piece[], units: Units) => paperworkWith({ stacked: unplanned(pieces) }, { units });

it.each([false, true])('finds the list among the sheets of a plan (stale: %s)', (isStale) =>
  expectToImportBack(paperworkWith({ isStale })),
);

it('finds it beside the rows that were not read', () => expectToImportBack(paperworkWith({}, WITH_BAD_ROWS)));

it.each(SAMPLES)('imports $name back unchanged', ({ pieces, units }) =>
  expectToImportBack(listOf(pieces, units)),
);

it('imports any list back unchanged, in either units', async () => {
  const awkward = fc.constantFrom(
    '007',
    '=1+1',
    '12E3',
    'Total',
    'Subtotal',
    'Mark',
    'TRUE',
    '_x0041_',
    'a\nb',
    '<&>',
  );
  const text = fc
    .oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1 }))
    .map((typed) => typed.trim() || 'X');
  const figure = fc.double({ min: 0.01, max: 1e6, noNaN: true });
  const row = fc
    .record({
      mark: text,
      description: fc.oneof(text, fc.constant('')),
      lengthIn: figure,
      widthIn: figure,
      heightIn: figure,
      weightLb: figure,
      qty: fc.integer({ min: 1, max: 99 }),
      stackable: fc.boolean(),
      included: fc.boolean(),
      tier: fc.constantFrom(null, 'bottom', 'top'),
      mayTurn: fc.boolean(),
      cribbed: fc.boolean(),
      cgIn: fc.constantFrom(null, 0, 0.3, 1),
      bearingIn: fc.constantFrom(null, 0.4, 1),
      group: fc.oneof(text, fc.constant('')),
    })
    .map(({ cgIn, bearingIn, ...fields }) => ({
      ...fields,
      cgIn: cgIn && cgIn * fields.lengthIn,
      bearingIn: bearingIn && bearingIn * fields.lengthIn,
    }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { minLength: 1, maxLength: 10 }),
      fc.constantFrom<Units>('imperial', 'metric'),
      (rows, units) =>
        expectToImportBack(
          listOf(
            rows.map((fields, i) => piece(String(i), [], 0, fields)),
            units,
          ),
        ),
    ),
    { seed: 8, numRuns: 100 },
  );
}, 60_000);
