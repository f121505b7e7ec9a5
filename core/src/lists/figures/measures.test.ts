import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatLength, formatWeight } from '../../model';
import { pieceFormSchema, pieceToForm } from '../form/piece-form';
import { parseLength, parseWeight } from './measures';
import { parseQty } from './piece-fields';

const SEEDED = { seed: 6, numRuns: 500 };
const about = (value: number) => ({ value: expect.closeTo(value, 4) });

it.each([
  [`40'-6"`, 486],
  [`40' - 6"`, 486],
  ["40'6", 486],
  [`3' 4 1/2"`, 40.5],
  [`3'-4-1/2"`, 40.5],
  ['3′ 4½″', 40.5],
  ["3' 4''", 40],
  ['18 ft 3 in', 219],
  ['18ft. 3in.', 219],
  ['8’ 6”', 102],
  ["8.5'", 102],
  [`3/4"`, 0.75],
  ['.5 ft', 6],
  ['12.7 m', 500],
  ['12,7M', 500],
  ['2 540 mm', 100],
  ['１２０', 120],
  ['~120', 120],
  ['1.2E+2', 120],
  ['0', 0],
])('reads the length %s', (text, inches) => expect(parseLength(text, { unit: 'in' })).toEqual(about(inches)));

it.each([
  ['12,500', 12500],
  ['12,500#', 12500],
  ['12 500 lbs.', 12500],
  ['2 tons', 4000],
  ['1 t', 2204.62262],
  ['900 lb (est.)', 900],
])('reads the weight %s', (text, pounds) => expect(parseWeight(text, { unit: 'lb' })).toEqual(about(pounds)));

it.each([
  '',
  'abc',
  '40-6',
  '6000 to 7000',
  '-5',
  `10' 14"`,
  '1,2,3',
  '1.2.3',
  '12 34',
  '5/4',
  '1/3/2026',
  '5 m 20',
  '10 kg',
  '12 yd',
  '0x10',
  'Infinity',
  '5%',
  '1e999',
])('refuses the length "%s"', (text) => expect(parseLength(text, { unit: 'in' })).toHaveProperty('error'));

it('reads a quantity, but not one that may be a thousand', () => {
  const quantities = ['', '2', '２', '2.0', '2,00', '2 PCS', 'x2', '2.000E+00', '2.000', '2-3', '2 m'].map(
    parseQty,
  );
  expect(quantities.map((qty) => qty.value)).toEqual([
    1,
    2,
    2,
    2,
    2,
    2,
    2,
    2,
    undefined,
    undefined,
    undefined,
  ]);
});

it('refuses a typed figure that may be 1,000 times off', () => {
  expect(parseLength('2,438', { unit: 'm' })).toEqual({ error: 'could be 2438 or 2.438: type one of these' });
  expect(parseWeight('2.150', { unit: 'kg' })).toHaveProperty('error');
});

it("holds a list's figures to its decimal mark", () => {
  expect(parseWeight('12,50', { unit: 'lb', decimalMark: '.' })).toHaveProperty('error');
  expect(parseWeight('12.500', { unit: 'lb', decimalMark: ',' })).toEqual({ value: 12500 });
});

describe('a measure reads back the same', () => {
  const space = fc.constantFrom('', ' ', '\u00a0');

  it('in feet, inches and sixteenths', () => {
    const marks = fc.constantFrom(
      ["'", '"'],
      ['’', '”'],
      ['′', '″'],
      ["'", "''"],
      [' ft', ' in'],
      ['FT', 'IN'],
      [' feet', ' inches'],
    );
    fc.assert(
      fc.property(
        fc.nat(200),
        fc.nat(11),
        fc.nat(15),
        marks,
        fc.constantFrom('', ' ', '-', ' - '),
        (feet, inches, sixteenths, [foot, inch], joint) => {
          const text = `${feet}${foot}${joint}${inches}${sixteenths ? ` ${sixteenths}/16` : ''}${inch}`;
          expect(parseLength(text, { unit: null, decimalMark: '.' })).toEqual(
            about(feet * 12 + inches + sixteenths / 16),
          );
        },
      ),
      SEEDED,
    );
  });

  it('with any marks and any unit', () => {
    const marks = fc.constantFrom(['.', ','], ['.', ' '], ['.', ''], [',', '.'], [',', '\u202f'], [',', '']);
    const units = fc.constantFrom(
      [parseLength, 'mm', 1 / 25.4],
      [parseLength, 'Metres', 1000 / 25.4],
      [parseLength, 'ft', 12],
      [parseLength, '"', 1],
      [parseWeight, 'KGS', 1 / 0.45359237],
      [parseWeight, '#', 1],
      [parseWeight, 'short tons', 2000],
    );
    fc.assert(
      fc.property(
        fc.nat(9_999_999),
        fc.stringMatching(/^\d{0,3}$/),
        marks,
        units,
        space,
        (whole, decimals, [mark, group], [parse, word, size], gap) => {
          const text =
            String(whole).replace(/\B(?=(\d{3})+$)/g, group) + (decimals && mark + decimals) + gap + word;
          expect(parse(text, { unit: null, decimalMark: mark })).toEqual(
            about(Number(`${whole}.${decimals}`) * size),
          );
        },
      ),
      SEEDED,
    );
  });

  it('as the app displays it', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 1, max: 30_000, noNaN: true }),
        fc.constantFrom('imperial', 'metric'),
        (figure, units) => {
          expect(
            Math.abs(parseLength(formatLength(figure, units), { unit: null }).value - figure),
          ).toBeLessThan(0.11);
          expect(
            Math.abs(parseWeight(formatWeight(figure, units), { unit: null }).value - figure),
          ).toBeLessThan(2.3);
        },
      ),
      SEEDED,
    );
  });
});

it('rewrites only the figures of a piece that were edited', () => {
  const piece = {
    mark: 'A',
    description: '',
    lengthIn: 100.123,
    widthIn: 102,
    heightIn: 50,
    weightLb: 999.9,
    qty: 2,
    stackable: true,
    included: false,
  };
  const form = { ...pieceToForm(piece, 'metric'), height: '2,54' };
  expect(pieceFormSchema('metric', piece).parse(form)).toEqual({ ...piece, heightIn: 100 });
});
