import { countPieces, describeIssues, formatNumber, InvalidJobError, jobSchema, MAX_PIECES } from '../model';
import type { Job } from '../model';

const editSchema = jobSchema.omit({ stacked: true });

/**
 * Throws `InvalidJobError` for a job that could be saved but not read back.
 * Rows that `before` already had are not checked again, which keeps a toggle in a long list quick.
 */
export function checkEdit(job: Job, before?: Job): void {
  if (countPieces(job.pieces) > MAX_PIECES) {
    throw new InvalidJobError(`A job holds at most ${formatNumber(MAX_PIECES)} pieces.`);
  }
  if (new Set(job.pieces.map(({ id }) => id)).size < job.pieces.length) {
    throw new InvalidJobError('Invalid job: two pieces have the same id');
  }
  const known = new Set(before?.pieces);
  const parsed = editSchema.safeParse({
    ...job,
    pieces: job.pieces.filter((piece) => !known.has(piece)),
    badRows: job.badRows === before?.badRows ? [] : job.badRows,
  });
  if (!parsed.success) throw new InvalidJobError(`Invalid job: ${describeIssues(parsed.error)}`);
}
