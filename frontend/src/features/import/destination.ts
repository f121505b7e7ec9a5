import { isBadRow, isGoodRow, type ReadRow } from '@truckload/core/lists';
import { countPieces, type Job, MAX_KEPT_BAD_ROWS, type Units } from '@truckload/core/model';

import { newId } from '@/platform/ids';
import { createJob, updateJob } from '@/stores/jobs';

/** Where the rows go. `mend` takes the rows in place of the job's kept red rows. */
export type Destination =
  { mode: 'new'; name: string; units: Units } | { mode: 'add' | 'replace' | 'mend'; job: Job };

export function unitsOf(destination: Destination): Units {
  return destination.mode === 'new' ? destination.units : destination.job.units;
}

export function piecesKeptBy(destination: Destination): number {
  return destination.mode === 'new' || destination.mode === 'replace'
    ? 0
    : countPieces(destination.job.pieces);
}

/** Returns the job's id. Throws, and changes nothing, if the job cannot take the rows. */
export function saveRows(destination: Destination, rows: ReadRow[]): string {
  const pieces = rows.filter(isGoodRow).map(({ piece }) => ({ ...piece, id: newId() }));
  const bad = rows.filter(isBadRow);
  if (destination.mode === 'new') {
    return createJob({ name: destination.name, units: destination.units, pieces, badRows: bad });
  }

  const {
    mode,
    job: { id },
  } = destination;
  updateJob(id, (job) => {
    const stillRed = { add: job.badRowCount, replace: 0, mend: job.badRowCount - job.badRows.length }[mode];
    return {
      ...job,
      pieces: mode === 'replace' ? pieces : [...job.pieces, ...pieces],
      badRows: [...(mode === 'add' ? job.badRows : []), ...bad].slice(0, MAX_KEPT_BAD_ROWS),
      badRowCount: stillRed + bad.length,
    };
  });
  return id;
}
