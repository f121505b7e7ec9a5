import { naturalKey, withoutPlainHandling, type Job, type Piece } from '../model';

/** Replaces the piece with this id, or adds it at the end. */
export function withPiece(job: Job, edited: Piece): Job {
  const piece = withoutPlainHandling(edited);
  const isNew = !job.pieces.some(({ id }) => id === piece.id);
  const pieces = isNew
    ? [...job.pieces, piece]
    : job.pieces.map((row) => (row.id === piece.id ? piece : row));
  return { ...job, pieces };
}

export function withoutPiece(job: Job, pieceId: string): Job {
  return { ...job, pieces: job.pieces.filter(({ id }) => id !== pieceId) };
}

export type SortField = 'mark' | 'group' | 'lengthIn' | 'widthIn' | 'heightIn' | 'weightLb' | 'qty';
export interface PieceOrder {
  field: SortField;
  descending: boolean;
}

function sortKeyOf(piece: Piece, field: SortField): string | number {
  return field === 'mark' || field === 'group' ? naturalKey(piece[field] ?? '') : piece[field];
}

/** Ties keep their order. */
export function withPiecesSorted(job: Job, { field, descending }: PieceOrder): Job {
  const direction = descending ? -1 : 1;
  const pieces = job.pieces
    .map((piece, place) => ({ piece, place, key: sortKeyOf(piece, field) }))
    .sort((a, b) => (a.key === b.key ? a.place - b.place : a.key < b.key ? -direction : direction))
    .map(({ piece }) => piece);
  return { ...job, pieces };
}
