import { describe, expect, it } from 'vitest';

import { cellsToForm } from './form/kept-cells';
import { pieceFormSchema } from './form/piece-form';
import { openPastedList } from './open/open-list';
import { holdToPieceLimit, isBadRow, totalsOf } from './review/totals';
import { SAMPLE_LISTS } from './testing/lists';
import { summarize } from './testing/read';

const INCHES = 'Mark,Length (in),Width (in),Height (in),Weight (lb),Qty,Stackable';
const CASES = 'Case No.,Contents,Qty,L in,W in,H in,Gross lb\nC1,Bolts,240,40,40,30,860';

it.each(SAMPLE_LISTS)('reads $name', ({ text, units, pieces, red = [], skipped = [] }) => {
  const reading = summarize(text, units);
  expect({
    asks: reading.asks,
    pieces: reading.pieces,
    red: reading.bad.map(({ row }) => row),
    skipped: reading.skipped.map(({ row }) => row),
  }).toEqual({ asks: [], pieces, red, skipped });
});

describe('asks, and never guesses,', () => {
  const sides = ['unit length', 'unit width', 'unit height'];
  it.each([
    ['with no units', 'Mark,L,W,H,Weight\nA,100,50,50,1000', [...sides, 'unit weight']],
    [
      'where a title gives one figure its unit',
      'Crane limit 45 t\nMark,L m,W m,H m,Weight\nA,5,2,2,10',
      ['unit weight'],
    ],
    ['where "in" is only a word', 'Dimensions and weights in kg\nMark,L,W,H,Weight\nA,5,2,2,10', sides],
    ["where a form's unit is not filled in", 'Lengths in:,\nMark,L,W,H,kg\nA,500,200,200,1000', sides],
    ['where notes disagree', 'Sizes in mm\nSizes in cm\nMark,L,W,H,kg\nA,500,200,200,1000', sides],
    ['about tons beside metres', 'Mark,L m,W m,H m,Weight (tons)\nA,5,2,2,10', ['unit weight']],
    ['about tons in cells beside metres', 'Mark,L m,W m,H m,Weight\nA,5,2,2,10 tons', ['unit weight']],
    ['about thousands of pounds', 'Mark,L ft,W ft,H ft,"Weight (1,000 lb)"\nA,20,8,8,10', ['unit weight']],
    ['about a heading with two units', 'Mark,L (mm/in),W (mm),H (mm),kg\nA,500,200,200,10', ['unit length']],
    [
      "where the only unit column is the quantity's",
      'No,Qty,Unit,L m,W m,H m,Weight\n1,12,MT,12,1,1,4000',
      ['unit weight'],
    ],
    [
      'where the total ignores quantities',
      `${INCHES}\nA,100,50,50,900,2\nB,100,50,50,700,3\nTotal,,,,1600`,
      ['weightBasis'],
    ],
    [
      "where a plain volume is the line's",
      'No,Pkgs,L m,W m,H m,Gross kg,CBM\n1,5,12,1,0.8,21000,48',
      ['weightBasis'],
    ],
    ["about a quantity that may be a case's contents", CASES, ['count']],
    [
      'about a column that may be the quantity',
      'Name,Number,L m,W m,H m,kg\nSlab,8,2,2,1,900\nCab,1,3,1,2,900',
      ['count'],
    ],
    [
      'where a sum of gross weights ignores quantities',
      'No,Qty,L m,W m,H m,Gross kg\n1,4,2,1,1,2200\n2,1,2,1,1,760\nTotal,5,,,,2960',
      ['weightBasis'],
    ],
    ['for a missing column', 'Mark,L m,W m,Weight kg\nA,5,2,1000', ['column height']],
    ['about 1.250 kg, where both are likely', 'Mark,L cm,W cm,H cm,kg\nA,60,60,60,1.250', ['decimalMark']],
    [
      'about a second table without units',
      `${INCHES}\nA,100,50,50,900\nTag,Weight,L,W,H\nB,9,1,1,1\nC,9,1,1,1`,
      [...sides, 'unit weight'],
    ],
  ])('%s', (_, text, asks) => expect(summarize(text).asks).toEqual(asks));

  it('and takes the answer only for what the list leaves open', () => {
    const { asks, pieces } = summarize('Mark,L,W,H,Weight (lb)\nA,254,127,127,1000', 'in lb', {
      lengthUnit: 'cm',
      weightUnit: 'kg',
    });
    expect({ asks, pieces }).toEqual({ asks: [], pieces: ['A 100x50x50 1000'] });
  });

  it.each([
    [null, 'C1 40x40x30 860'],
    [2, 'C1 40x40x30 860 q240'],
  ])('and takes column %s as the quantity', (qty, piece) => {
    expect(summarize(CASES, 'in lb', { columns: { qty } })).toMatchObject({ asks: [], pieces: [piece] });
  });

  it('and takes the answer for rows that a unit column leaves out', () => {
    const text = 'Mark,L,W,H,UOM,lb\nA,100,50,50,in,900\nB,100,50,50,in,900\nC,254,127,127,,900';
    expect(summarize(text).bad).toHaveLength(1);
    expect(summarize(text, 'in lb', { lengthUnit: 'cm' }).pieces).toEqual(
      ['A', 'B', 'C'].map((mark) => `${mark} 100x50x50 900`),
    );
  });
});

it('follows the user over its own proposals', () => {
  const text = 'Mark,L (in),W (in),H (in),Weight (lb),Lot\nA,10,5,4,"1,500",3';
  const choices = {
    columns: { qty: 5 },
    units: { length: 'ft' },
    decimalMark: ',',
    weightBasis: 'line',
  } as const;
  expect(summarize(text, 'in lb', choices).pieces).toEqual(['A 120x5x4 0.5 q3']);
});

it("keeps the user's choice of each or line below a second row of units", () => {
  const text = 'Mark,L ft,W ft,H ft,Weight lb,Qty\nA,10,5,5,900,3\n,in,in,in,lb\nB,120,60,60,800,2';
  expect(summarize(text, 'ft lb', { weightBasis: 'line' }).pieces).toEqual([
    'A 10x5x5 300 q3',
    'B 10x5x5 400 q2',
  ]);
});

it('takes the columns of a list without a header in the usual order, and says so', () => {
  const reading = summarize('A1\tSkid\t144\t72\t66\t8200\t2', 'in lb', {
    lengthUnit: 'in',
    weightUnit: 'lb',
  });
  expect(reading.pieces).toEqual(['A1 144x72x66 8200 q2']);
  expect(reading.notices[0]).toMatch(/no header/);
});

it('gives each red row its reasons', () => {
  const rows = ['A,0,50,50,900', 'B,100,,50,6000-7000', 'C,100,50,50,-5,1.5', 'D,100 kg,50,50,900,1000'];
  expect(summarize([INCHES, ...rows].join('\n')).bad.map(({ reason }) => reason)).toEqual([
    'Length “0” must be greater than 0',
    'Width is missing. Weight “6000-7000” is a range: give one figure',
    'Weight “-5” must not be negative. Quantity “1.5” must be a whole number from 1 to 999',
    'Length “100 kg” is not a length. Quantity “1000” must be a whole number from 1 to 999',
  ]);
});

it('doubts a figure that a wrong unit would explain, and a word that is neither yes nor no', () => {
  const { good } = summarize(
    `${INCHES}\nA,5100,2000,2100,4700\nB,12.7,2.4,2.6,9000\nC,100,50,50,900,1,maybe\nD,100,50,50,900`,
  );
  expect(good.map(({ doubt }) => doubt)).toEqual([
    'Very large: check the unit',
    'Heavier than solid lead of this size: check the units',
    'Stackable “maybe” is taken as no',
    null,
  ]);
});

it('points out a row below the total, a run of cases, and a note that contradicts the header', () => {
  const { good, notices } = summarize(
    'Case no,L m,W m,H m,kg\n1-5,6,2,2,4000\nTotal,,,,4000\nSizes below in ft\n40HC,12,2,2,26500',
  );
  expect(good[1].doubt).toMatch(/Below the list's total/);
  expect(notices.join()).toMatch(/mentions ft.*several packages/);
});

it('points out a cancelled row, a count within a name, and a quantity in metres', () => {
  const doubts = (text: string) => summarize(text).good.map(({ doubt }) => doubt);
  expect(
    doubts(
      'Name,L m,W m,H m,kg,Remarks\nFan,2,2,2,900,CANCELLED\n2 x Crawler,9,1,1,9000\nBeam W24x68,9,1,1,900,Shipped loose',
    ),
  ).toEqual(['Marked “CANCELLED”: check that it ships', 'Its name gives a count: check the quantity', null]);
  expect(doubts('Name,Qty,UoM,L m,W m,H m,kg\nCable,500,m,2,2,2,900\nPump,2,ea,2,2,2,900')).toEqual([
    'Its quantity is in m: check how many pieces that is',
    null,
  ]);
});

it.each([
  ['Stackable / Non-stackable', true],
  ['Stackable or not', true],
  ['Unit stackable? (Yes/No)', true],
  ['Cannot stack', false],
  ['No stacking', false],
  ['Stacking prohibited', false],
  ['Unstackable', false],
])('takes a yes under "%s" as stackable: %s', (heading, isStackable) => {
  const rows = ['yes', 'no', 'n/a'].map((answer) => `A,6,2,2,900,${answer}`);
  const { good } = summarize([`Mark,L m,W m,H m,kg,${heading}`, ...rows].join('\n'));
  expect(good.map(({ piece }) => piece.stackable)).toEqual([isStackable, !isStackable, false]);
});

it('refuses two lists side by side, as one would be lost', () => {
  expect(() => summarize('Mark,L m,W m,H m,kg,,Mark,L m,W m,H m,kg\nA,6,2,2,900,,B,5,2,2,800')).toThrow(
    'side by side',
  );
});

describe('a kept red row', () => {
  const mend = (text: string, changes: object) => {
    const { form, bare } = cellsToForm(summarize(text).bad[0].cells, 'imperial');
    return pieceFormSchema('imperial', undefined, bare).safeParse({ ...form, ...changes });
  };
  const METRIC = 'Mark;Qty;L (m);W (m);H (m);Total weight (kg);Stackable';

  it("keeps its list's units, decimal mark and weight each", () => {
    const { data } = mend(`${METRIC}\nA;2;2,54;;1,27;2.000;ja`, { width: '0.254' });
    expect(data).toMatchObject({ lengthIn: 100, widthIn: 10, heightIn: 50, qty: 2, stackable: true });
    expect(data.weightLb).toBeCloseTo(2204.62);
  });

  it("does not pass a line's weight for one piece's when its quantity is mended", () => {
    expect(mend(`${METRIC}\nA;two;2,54;1;1;2.000`, { qty: '2' }).error.issues[0].path).toEqual(['weight']);
  });
});

it('turns red the rows past 1,000 pieces, counting those already in the job', () => {
  const { rows } = summarize(`${INCHES}\nA,10,10,10,10,600\nB,10,10,10,10,400\nC,10,10,10,10,1`);
  const redMarks = (inJob: number) =>
    holdToPieceLimit(rows, inJob)
      .filter(isBadRow)
      .map(({ cells }) => cells.mark);
  expect([redMarks(0), redMarks(1)]).toEqual([['C'], ['B']]);
});

it("totals the pieces, beside the list's own total", () => {
  const { good, statedWeightLb } = summarize(
    `${INCHES}\nA,100,50,50,900,2\nB,40,40,40,5000\nC,9,9,9,?\nTotal,,,,7000`,
  );
  const totals = totalsOf(good.map(({ piece }) => piece));
  expect(totals).toMatchObject({
    pieces: 3,
    weightLb: 6800,
    largest: { mark: 'A' },
    heaviest: { mark: 'B' },
  });
  expect(statedWeightLb).toBe(7000);
});

it('reads 20,000 rows and refuses one more', () => {
  const rows = (count: number) => `${INCHES}\n${'A,100,50,50,900\n'.repeat(count - 1)}`;
  expect(openPastedList(rows(20_000) + ',,,,\n'.repeat(200_000))[0].rows).toHaveLength(20_000);
  expect(() => openPastedList(rows(20_001))).toThrow('more than 20,000 rows');
});
