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
    [
      "about contents beside one case's number and weight",
      'Name,Qty,Pkg#,kg,L m,W m,H m\nBolts,48,1,620,1,1,1',
      ['count'],
    ],
    [
      "about contents beside a mark and a case's gross weight",
      'Tag,Crate No,Qty,L m,W m,H m,Gross kg\nV-1,7,12,2,1,1,900',
      ['count'],
    ],
    [
      'where the total weight leaves the quantity out',
      'Name,Qty,L m,W m,H m,Unit kg,Total kg\nValves,30,2,1,1,900,900\nPumps,4,2,1,1,800,1600',
      ['count'],
    ],
    [
      'about a number of things that it does not know',
      'Mark,No. of vessels,L m,W m,H m,kg\nV,3,6,2,2,4000',
      ['count'],
    ],
    ['about a run of cases', 'Case no,L m,W m,H m,kg\n1-4,6,2,2,4000', ['runs']],
    ['about a run of marks', 'Mark,L m,W m,H m,kg\nB1 to B4,6,2,2,4000', ['runs']],
    ['about numbers that run on', 'No.,L m,W m,H m,kg\n1,6,2,2,4000\n2~5,6,2,2,4000', ['runs']],
    ['about T beside feet', 'Mark,L ft,W ft,H ft,Weight (T)\nA,20,8,8,10', ['unit weight']],
    [
      'about T in a cell beside feet',
      'Mark,L ft,W ft,H ft,Weight (lb)\nA,20,8,8,9000\nB,20,8,8,10 T',
      ['unit weight'],
    ],
    [
      'about T in a note beside feet',
      'Weights in T\nMark,L ft,W ft,H ft,Weight\nA,20,8,8,10',
      ['unit weight'],
    ],
    [
      'about T in a column of units beside feet',
      'Mark,L ft,W ft,H ft,Weight,UOM\nA,20,8,8,10,T',
      ['unit weight'],
    ],
    [
      'where another weight column is plainly in another unit',
      'Mark,L m,W m,H m,Gross,Net (kg)\nA,6,2,2,9.5,9000',
      ['unit weight'],
    ],
    ['about a typed line without units', `Pump skid, 20'6", 8', 7'4", 12,500`, ['unit weight']],
    ['about a number before a name in an e-mail', "3 crane mats 20' x 4' x 1' 4,000 lbs", ['count']],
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

it.each([
  ['Case no,L m,W m,H m,lb\n1-4,6,2,2,4000', { runs: 'one' }, '1-4 6x2x2 4000'],
  ['Case no,L m,W m,H m,lb\n1-4,6,2,2,4000', { runs: 'several', weightBasis: 'line' }, '1-4 6x2x2 1000 q4'],
  ['Case no,L m,W m,H m,lb each\nA2-A3,6,2,2,4000', { runs: 'several' }, 'A2-A3 6x2x2 4000 q2'],
  ['Mark,L ft,W ft,H ft,Weight\nA,50,10,10,10 T', { weightUnit: 'ton' }, 'A 15.24x3.048x3.048 20000'],
  ['Mark,L m,W m,H m,Weight\nA,6,2,2,10 tons', { weightUnit: 'lt' }, 'A 6x2x2 22400'],
  [`Pump skid, 50', 10', 10', 12,500`, { weightUnit: 'lb' }, 'Pump skid 15.24x3.048x3.048 12500'],
] as const)('reads %j with the answer %j', (text, choices, piece) => {
  expect(summarize(text, 'm lb', choices)).toMatchObject({ asks: [], pieces: [piece] });
});

it('asks whether a run of cases has its weight for each', () => {
  expect(summarize('Case no,L m,W m,H m,kg\n1-4,6,2,2,4000', 'm kg', { runs: 'several' }).asks).toEqual([
    'weightBasis',
  ]);
});

it('turns red a weight that a comma may have split, where no header says otherwise', () => {
  const { bad } = summarize(`Pump skid,20'6",8',7'4",12,500`, 'in lb', { weightUnit: 'lb' });
  expect(bad.map(({ reason }) => reason)).toEqual(['A comma may have split the weight 12,500']);
});

it('takes a skipped row as a piece when the user says so', () => {
  const text = `Spare boom\n${INCHES}\nA,100,50,50,900\nTotal,100,50,50,900`;
  expect(summarize(text).skipped).toHaveLength(2);
  expect(summarize(text, 'in lb', { pieceRows: [1, 4] })).toMatchObject({
    pieces: ['A 100x50x50 900', 'Total 100x50x50 900'],
    bad: [{ row: 1 }],
    skipped: [],
  });
});

it('points out a case whose number and figures come twice', () => {
  const { good } = summarize(
    'Case No,Contents,L m,W m,H m,kg\n1,Bolts,1,1,1,620\n1,Nuts,1,1,1,620\n2,Nuts,1,1,1,620',
  );
  expect(good.map(({ doubt }) => doubt)).toEqual([null, expect.stringMatching(/repeat the row above/), null]);
});

it('offers the columns that could group the pieces, and applies one only when it is chosen', () => {
  const text =
    'Mark,Sequence,Destination,L in,W in,H in,lb\nA,1,Tulsa,100,50,50,900\nB,2,Tulsa,100,50,50,900';
  const groups = (choices = {}) => summarize(text, 'in lb', choices).good.map(({ piece }) => piece.group);
  expect(summarize(text).groupOffers).toEqual([{ column: 1, name: 'Sequence', groups: 2 }]);
  expect([groups(), groups({ columns: { group: 1 } })]).toEqual([
    [undefined, undefined],
    ['1', '2'],
  ]);
});

it('keeps the rows past 1,000 pieces in their own units', () => {
  const held = (text: string) => holdToPieceLimit(summarize(text).rows, 1000).filter(isBadRow)[0].cells;
  expect(held('Mark,L mm,W cm,H,kg\nA,4001,120,1.5 m,950')).toMatchObject({
    width: '120 cm',
    length: '4001 mm',
    weight: '950 kg',
  });
  expect(held(`Mark,L,W,H,lb\nA,40'-5",8',30",950`)).toMatchObject({
    length: `40' 5"`,
    width: '8 ft',
    height: '30 in',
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

it('points out a row below the total, and a note that contradicts the header', () => {
  const { good, notices } = summarize(
    'Case no,L m,W m,H m,kg\n1,6,2,2,4000\nTotal,,,,4000\nSizes below in ft\n40HC,12,2,2,26500',
  );
  expect(good[1].doubt).toMatch(/Below the list's total/);
  expect(notices.join()).toMatch(/mentions ft/);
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
  const { good, stated } = summarize(
    `${INCHES}\nA,100,50,50,900,2\nB,40,40,40,5000\nC,9,9,9,?\nTotal,,,,7000`,
  );
  const totals = totalsOf(good.map(({ piece }) => piece));
  expect(totals).toMatchObject({
    pieces: 3,
    weightLb: 6800,
    largest: { mark: 'A' },
    heaviest: { mark: 'B' },
  });
  expect(stated.weightLb).toBe(7000);
});

it.each([',,,,,', '"","",""', ''])(
  'passes over a million rows of %j, and keeps the numbers of those below',
  (blank) => {
    const { good } = summarize(
      `${INCHES}\nA,100,50,50,900\n${`${blank}\r\n`.repeat(1e6)}B,100,50,50,900\n${`${blank}\n`.repeat(999)}`,
    );
    expect(good.map(({ row }) => row)).toEqual([2, 1_000_003]);
  },
);

it('reads 20,000 rows and refuses one more', () => {
  const rows = (count: number) => `${INCHES}\n${'A,100,50,50,900\n'.repeat(count - 1)}`;
  expect(openPastedList(rows(20_000) + ',,,,\n'.repeat(200_000))[0].rows).toHaveLength(20_000);
  expect(() => openPastedList(rows(20_001))).toThrow('more than 20,000 rows');
});
