import dayjs from 'dayjs';

import { bridgeWarning } from '../drawing';
import { unitLabel, type Job, type Piece, type Stacked, type UnitRef } from '../model';
import { explainUnassigned } from '../planner';
import { inspectLoad, rulesOf, unplannedUnits, type LoadReport } from '../rules';

/** All that a document is made from. */
export interface Paperwork {
  job: Pick<Job, 'id' | 'name' | 'units' | 'shipping' | 'lowestBridgeFt'>;
  stacked: Stacked;
  isStale: boolean;
  /** The numbers of the chosen loads; null for the whole plan. */
  loadIndexes: readonly number[] | null;
  companyName: string;
  logoDataUri: string | null;
  printedAt: Date;
}

export const OUT_OF_DATE =
  'OUT OF DATE. This plan no longer matches the job. Do not load from it; ask for a new one.';

export function chosenReports({ stacked, loadIndexes, job }: Paperwork): LoadReport[] {
  const chosen = loadIndexes && new Set(loadIndexes);
  return stacked.plan.loads
    .filter((load) => chosen?.has(load.index) ?? true)
    .map((load) => inspectLoad(stacked.input, load, job.units));
}

/** The load's warning of the job's lowest bridge, if it has one. */
export function bridgeWarnings({ load }: LoadReport, job: Paperwork['job']): string[] {
  const warning = bridgeWarning(load, job.lowestBridgeFt, job.units);
  return warning ? [warning] : [];
}

/** Each list row on these loads, with how many of it they carry as its quantity. */
export function piecesAboard(reports: readonly LoadReport[]): Piece[] {
  const counts = new Map<Piece, number>();
  for (const { boxes } of reports) {
    for (const { piece } of boxes) counts.set(piece, (counts.get(piece) ?? 0) + 1);
  }
  return [...counts].map(([piece, qty]) => ({ ...piece, qty }));
}

export interface StrandedUnit {
  label: string;
  piece: Piece;
  reason: string;
}

/** Included units that no load carries. A document of chosen loads speaks of those loads alone. */
export function strandedUnits({ stacked: { input, plan }, loadIndexes, job }: Paperwork): StrandedUnit[] {
  if (loadIndexes) return [];
  const stranded = (loose: readonly UnitRef[], explain: (piece: Piece) => string): StrandedUnit[] =>
    loose.flatMap(({ pieceId, unitNo }) => {
      const piece = rulesOf(input).pieces.get(pieceId);
      return piece?.included ? { label: unitLabel(piece, unitNo), piece, reason: explain(piece) } : [];
    });
  return [
    // The plan's own reasons are in inches and pounds, whatever the job's units.
    ...stranded(plan.unassigned, (piece) => explainUnassigned({ input, plan }, piece, job.units)),
    ...stranded(unplannedUnits(input, plan), () => 'Not planned yet'),
  ];
}

/** With the time, since a plan may be printed several times in a day. */
export function printStamp({ printedAt }: Paperwork): string {
  return dayjs(printedAt).format('MMM D, YYYY HH:mm');
}

/** A document's name, for its file and its title. */
export function documentName({ job, isStale }: Paperwork, kind: 'load plan' | 'bills of lading'): string {
  return `${job.name} ${kind}${isStale ? ' (out of date)' : ''}`;
}
