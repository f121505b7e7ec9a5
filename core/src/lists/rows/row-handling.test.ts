import { expect, it } from 'vitest';

import { HANDLING_FIELDS } from '../../model';
import { cellsToForm } from '../form/kept-cells';
import { pieceFormSchema, pieceToForm } from '../form/piece-form';
import { summarize } from '../testing/read';

const read = (headings: string, ...rows: string[]) =>
  summarize(
    [`Mark,L (in),W (in),H (in),lb,${headings}`, ...rows.map((row) => `A,100,50,50,900,${row}`)].join('\n'),
  );
const handlingOf = ({ piece }) =>
  Object.fromEntries(
    ['stackable', ...HANDLING_FIELDS].filter((field) => field in piece).map((field) => [field, piece[field]]),
  );
const [TOP, BOTTOM] = ['top', 'bottom'].map((tier) => ({ stackable: true, tier }));

it.each([
  ['Top load only', 'Y', TOP],
  ['Top load only', 'no', {}],
  ['Top only,Bottom only', ',x', BOTTOM],
  ['Stackable', 'Top load only', TOP],
  ['Stackable', 'bottom', BOTTOM],
  ['Stackable,Tier', 'No,Top only', { tier: 'top' }],
  ['Stack position', 'Bottom', BOTTOM],
  ['Tier', '2', {}],
  ['Top load (lb)', '1', {}],
  ['Stackable,Remarks', 'yes,Do not top load', {}],
  ['Handling', 'Top load only; do not rotate', { ...TOP, mayTurn: false }],
  ['Notes', 'Keep upright. Do not turn over', {}],
  ['Special instructions', 'Ships on own skids', { cribbed: false }],
  ['Do not turn', 'x', { mayTurn: false }],
  ['Do not turn', 'no', {}],
  ['Rotation allowed (yes/no)', 'no', { mayTurn: false }],
  ['May turn', 'n/a', {}],
  ['Dunnage required', 'N', { cribbed: false }],
  ['No cribbing', 'yes', { cribbed: false }],
  ['Cribbing (in)', '4', {}],
  ['CG', '40', { cgIn: 40 }],
  ['C.G. from front (mm)', '1016', { cgIn: 40 }],
  ['CoG Z,CoG Y,CoG X', '20,25,0', { cgIn: 0 }],
  ['Centre of gravity', '40 x 25 x 20', { cgIn: 40 }],
  ['CG height,CG from rear', '20,30', {}],
  ['CG', '-12', {}],
  ['CG', 'centre', {}],
  ['Bearing length (ft)', '5', { bearingIn: 60 }],
  ['Length on deck', `"5' 6"""`, { bearingIn: 66 }],
  ['Load group', '007', { group: '007' }],
  ['Group', 'North', { group: 'North' }],
  ['Sequence,Lot,Destination', '3,B,Tulsa', {}],
])('reads "%s" of "%s"', (headings, cells, handling) => {
  const { good, asks } = read(headings, cells);
  expect([asks, good[0].piece.lengthIn, good[0].doubt]).toEqual([[], 100, null]);
  expect(handlingOf(good[0])).toEqual({ stackable: false, ...handling });
});

it('points out a word that it does not know, and turns red a figure outside the piece', () => {
  const { good, bad } = read('May turn,CG', 'yes,40', 'no,see drawing', 'ask,', 'no,101');
  expect(good.map(({ doubt }) => doubt)).toEqual([
    null,
    'CG from front “see drawing” is not a figure',
    'May turn “ask” is not understood',
  ]);
  expect(bad[0].reason).toBe("CG from front “101” must be within the piece's length");
});

it('keeps the rules of a red row until it is fixed, and of a piece through its form', () => {
  const [{ cells }] = read(
    'Tier,May turn,Cribbed,CG,Bearing length,Load group',
    'Top,no,no,400,60.125,B',
  ).bad;
  const { form, bare } = cellsToForm(cells, 'metric');
  const piece = pieceFormSchema('metric', undefined, bare).parse({ ...form, cg: '40' });
  expect(handlingOf({ piece })).toEqual({
    ...TOP,
    mayTurn: false,
    cribbed: false,
    cgIn: 40,
    bearingIn: 60.125,
    group: 'B',
  });
  for (const units of ['imperial', 'metric'] as const) {
    expect(pieceFormSchema(units, piece).parse(pieceToForm(piece, units))).toStrictEqual(piece);
  }
});
