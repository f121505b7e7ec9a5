import { indexById, withoutPlainHandling, type Handling, type Job, type Piece } from '../model';
import { isSamePiece, PIECE_FIELDS } from './piece-fields';

/** The fields to set. Null clears a handling rule. */
export type PieceChange = Handling & Partial<Pick<Piece, 'included' | 'stackable'>>;

/** A tier means nothing unless the piece is stackable, so the two are set together. */
function withStacking(change: PieceChange): PieceChange {
  if (change.stackable === false) return { ...change, tier: null };
  return change.tier ? { ...change, stackable: true } : change;
}

export function changedPiece(piece: Piece, change: PieceChange): Piece {
  const changed = withoutPlainHandling({ ...piece, ...withStacking(change) });
  return isSamePiece(piece, changed) ? piece : changed;
}

/** The same job where every one of them is so already. */
export function withPiecesChanged(job: Job, ids: ReadonlySet<string>, change: PieceChange): Job {
  const pieces = job.pieces.map((piece) => (ids.has(piece.id) ? changedPiece(piece, change) : piece));
  return pieces.every((piece, place) => piece === job.pieces[place]) ? job : { ...job, pieces };
}

export function withoutPieces(job: Job, ids: ReadonlySet<string>): Job {
  return { ...job, pieces: job.pieces.filter(({ id }) => !ids.has(id)) };
}

/** The list on either side of one edit. */
export interface ListEdit {
  before: readonly Piece[];
  after: readonly Piece[];
}

function reverted(now: Piece, before: Piece, after: Piece): Piece {
  const fields = PIECE_FIELDS.filter(
    (field) => before[field] !== after[field] && now[field] === after[field],
  );
  return withoutPlainHandling({
    ...now,
    ...Object.fromEntries(fields.map((field) => [field, before[field]])),
  });
}

/** Takes back that edit alone: what was sorted, added or changed since then stays. */
export function withEditUndone(job: Job, edit: ListEdit): Job {
  const [before, after, now] = [edit.before, edit.after, job.pieces].map(indexById);
  const pieces = job.pieces.map((piece) => {
    const [was, became] = [before.get(piece.id), after.get(piece.id)];
    if (!was || !became || was === became) return piece;
    return piece === became ? was : reverted(piece, was, became);
  });
  edit.before.forEach((piece, place) => {
    if (!after.has(piece.id) && !now.has(piece.id)) pieces.splice(place, 0, piece);
  });
  return { ...job, pieces };
}
