import { findPieces } from './find-pieces';

const piece = (mark: string, rest = {}) => ({
  id: mark,
  mark,
  description: '',
  qty: 1,
  included: true,
  ...rest,
});
const unit = (pieceId: string, unitNo = 1) => ({ pieceId, unitNo });

const pieces = [
  piece('CW-10'),
  piece('CW-1', { qty: 3 }),
  piece('TRAY', { description: 'Holds CW-1' }),
  piece('MAT', { included: false }),
];
const stacked = {
  input: { pieces },
  plan: {
    loads: [
      { index: 4, placements: [unit('CW-10'), unit('TRAY')] },
      { index: 7, placements: [unit('CW-1', 1)] },
    ],
    unassigned: [unit('CW-1', 2)],
  },
};

const find = (query: string, today = pieces) =>
  findPieces(stacked, today, query).map(({ label, place }) => [label, place.index ?? place]);

test('lists the exact mark first, however it is typed, with where each unit is', () => {
  expect(find('cw 1')).toEqual([
    ['CW-1 #1', 7],
    ['CW-1 #2', 'Unassigned'],
    ['CW-1 #3', 'Not planned yet'],
    ['CW-10', 4],
    ['TRAY', 4],
  ]);
});

test('finds one unit of a row', () => {
  expect(find('CW-1 #2')).toEqual([['CW-1 #2', 'Unassigned']]);
});

test('accounts for pieces that the plan does not hold', () => {
  expect(find('mat')).toEqual([['MAT', 'Left out']]);
  expect(find('jib', [...pieces, piece('JIB')])).toEqual([['JIB', 'Added since this plan']]);
  expect(find('jib')).toEqual([]);
});
