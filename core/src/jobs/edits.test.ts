import { describe, expect, it } from 'vitest';

import { MAX_NAME_LENGTH, type Job } from '../model';
import { checkEdit } from './check-edit';
import { unusedName } from './new-job';
import { withPiece, withPiecesSorted } from './piece-edits';
import { draftJob, piece } from './testing/jobs';

const marksOf = (job: Job) => job.pieces.map(({ mark }) => mark);

describe('sorting', () => {
  it('reads the numbers in marks as numbers', () => {
    const job = draftJob(['B-10', 'b-2', 'A-100', 'B-1'].map((mark) => piece(mark)));
    expect(marksOf(withPiecesSorted(job, { field: 'mark', descending: false }))).toEqual([
      'A-100',
      'B-1',
      'b-2',
      'B-10',
    ]);
  });

  it('leaves ties in their order', () => {
    const job = draftJob([piece('C'), piece('A'), piece('B', { weightLb: 40_000 })]);
    expect(marksOf(withPiecesSorted(job, { field: 'weightLb', descending: true }))).toEqual(['B', 'C', 'A']);
  });
});

describe('an edit', () => {
  const job = draftJob([piece('A', { qty: 999 })]);

  it('may bring the job to exactly 1,000 pieces', () => {
    expect(() => checkEdit(withPiece(job, piece('B')), job)).not.toThrow();
  });

  it.each<[string, Job]>([
    ['at most 1,000 pieces', withPiece(job, piece('B', { qty: 2 }))],
    ['widthIn must be greater than 0', withPiece(job, piece('B', { widthIn: 0 }))],
    ['lowestBridgeFt must be a number', { ...job, lowestBridgeFt: NaN }],
    ['the same id', { ...job, pieces: [piece('A'), piece('A')] }],
  ])('is refused with "%s"', (message, edited) => {
    expect(() => checkEdit(edited, job)).toThrow(message);
  });
});

it('names a copy apart from the others, within the longest name', () => {
  expect(unusedName('Crane', ['Mill'])).toBe('Crane');
  expect(unusedName('Crane (2)', ['Crane', 'Crane (2)'])).toBe('Crane (3)');
  const longest = 'x'.repeat(MAX_NAME_LENGTH);
  expect(unusedName(longest, [longest])).toBe(`${longest.slice(4)} (2)`);
});
