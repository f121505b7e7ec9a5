import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Job } from '../model';
import { checkEdit } from './check-edit';
import { withEditUndone, withoutPieces, withPiecesChanged, type PieceChange } from './many-pieces';
import { withPiece, withPiecesSorted } from './piece-edits';
import { filtersFor, searchPieces } from './piece-filters';
import { draftJob, piece } from './testing/jobs';

const job = draftJob([
  piece('A', { group: 'Seq 10' }),
  piece('B', { group: 'Seq 2', stackable: true, tier: 'top' }),
  piece('C', { included: false }),
  piece('D', { group: '7', description: 'Girder' }),
]);
const ids = (...marks: string[]) => new Set(marks);
const editOf = (after: Job) => ({ before: job.pieces, after: after.pieces });

describe('a change to many pieces', () => {
  it('sets the selected ones, and leaves the other rows and fields alone', () => {
    const { pieces } = withPiecesChanged(job, ids('A', 'B'), { mayTurn: false, group: null });
    expect(pieces.slice(0, 2)).toStrictEqual([
      piece('A', { mayTurn: false }),
      piece('B', { stackable: true, tier: 'top', mayTurn: false }),
    ]);
    expect(pieces[2]).toBe(job.pieces[2]);
  });

  it('keeps a tier and stackable in step', () => {
    expect(withPiecesChanged(job, ids('C'), { tier: 'bottom' }).pieces[2].stackable).toBe(true);
    expect(withPiecesChanged(job, ids('B'), { stackable: false }).pieces[1]).not.toHaveProperty('tier');
  });

  it('is no edit where they are so already', () => {
    expect(withPiecesChanged(job, ids('A', 'B'), { included: true, cribbed: true, cgIn: null })).toBe(job);
  });

  it('is refused where a centre of gravity falls outside a piece', () => {
    const edited = withPiecesChanged(job, ids('A'), { cgIn: 121 });
    expect(() => checkEdit(edited, job)).toThrow("cgIn must be within the piece's length");
  });
});

describe('Undo', () => {
  it('gives back the list as it was, after any change or deletion', () => {
    const change = fc.record<PieceChange>(
      {
        included: fc.boolean(),
        stackable: fc.boolean(),
        tier: fc.constantFrom('top', 'bottom', null),
        cribbed: fc.boolean(),
        cgIn: fc.constantFrom(0, 60, null),
        group: fc.constantFrom('1', null),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fc.subarray(['A', 'B', 'C', 'D']), fc.option(change), (marks, chosen) => {
        const after = chosen
          ? withPiecesChanged(job, ids(...marks), chosen)
          : withoutPieces(job, ids(...marks));
        expect(withEditUndone(after, editOf(after))).toStrictEqual(job);
      }),
      { seed: 11 },
    );
  });

  it('keeps what was edited since', () => {
    const changed = withPiecesChanged(job, ids('A', 'C'), { group: '1', cribbed: false });
    const later = withPiece(changed, { ...changed.pieces[0], weightLb: 5, group: '9' });
    const undone = withEditUndone(withPiece(later, piece('E')), editOf(changed));
    expect(undone.pieces).toStrictEqual([
      piece('A', { weightLb: 5, group: '9' }),
      ...job.pieces.slice(1),
      piece('E'),
    ]);
  });

  it('brings deleted pieces back into a list that was sorted since', () => {
    const deleted = withoutPieces(job, ids('A', 'C'));
    const sorted = withPiecesSorted(deleted, { field: 'mark', descending: true });
    expect(withEditUndone(sorted, editOf(deleted)).pieces.map(({ id }) => id)).toEqual(['A', 'D', 'C', 'B']);
  });
});

it('offers the groups in their natural order, and only the filters that narrow the list', () => {
  const found = filtersFor(job.pieces).map(({ label, matches }) => [
    label,
    job.pieces
      .filter(matches)
      .map(({ id }) => id)
      .join(''),
  ]);
  expect(found).toEqual([
    ['All', 'ABCD'],
    ['Group 7', 'D'],
    ['Seq 2', 'B'],
    ['Seq 10', 'A'],
    ['No group', 'C'],
    ['Stackable', 'B'],
    ['Not stackable', 'ACD'],
    ['Left out', 'C'],
    ['With handling rules', 'B'],
  ]);
  expect(filtersFor([piece('A'), piece('B')])).toHaveLength(1);
});

it.each([
  [' GIRD', 'D'],
  ['seq', 'AB'],
  ['group 7', 'D'],
])('finds "%s" in a mark, a description or a group', (search, marks) => {
  expect(
    searchPieces(job.pieces, search)
      .map(({ id }) => id)
      .join(''),
  ).toBe(marks);
});
