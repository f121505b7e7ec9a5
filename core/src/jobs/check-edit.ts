import { countPieces, describeIssues, formatNumber, InvalidJobError, jobSchema, MAX_PIECES } from '../model';
import type { Job, Piece } from '../model';

const editSchema = jobSchema.omit({ stacked: true });

/** Throws unless the list as a whole keeps its limits. */
function newRows(pieces: Piece[], before?: Piece[]): Piece[] {
  if (countPieces(pieces) > MAX_PIECES) {
    throw new InvalidJobError(`A job holds at most ${formatNumber(MAX_PIECES)} pieces.`);
  }
  if (new Set(pieces.map(({ id }) => id)).size < pieces.length) {
    throw new InvalidJobError('Invalid job: two pieces have the same id');
  }
  const known = new Set(before);
  return pieces.filter((piece) => !known.has(piece));
}

/**
 * Throws `InvalidJobError` for a job that could be saved but not read back.
 * Rows that `before` already had are not checked again, which keeps a toggle in a long list quick.
 */
export function checkEdit(job: Job, before?: Job): void {
  const parsed = editSchema.safeParse({
    ...job,
    pieces: job.pieces === before?.pieces ? [] : newRows(job.pieces, before?.pieces),
    badRows: job.badRows === before?.badRows ? [] : job.badRows,
  });
  if (!parsed.success) throw new InvalidJobError(`Invalid job: ${describeIssues(parsed.error)}`);
}
