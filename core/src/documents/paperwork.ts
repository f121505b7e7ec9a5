import { formatCount, formatNumber, unitLabel } from '../model';
import type { BadRow, Job, Piece, Stacked, UnitRef } from '../model';
import { explainUnassigned } from '../planner';
import { inspectLoad, rulesOf, unplannedUnits, type LoadReport } from '../rules';

/** A row of the list that failed its import. The command line keeps no cells. */
export type UnreadRow = Pick<BadRow, 'row' | 'reason'> & Partial<BadRow>;

/** All that a document is made from. */
export interface Paperwork {
  job: Pick<Job, 'id' | 'name' | 'units' | 'shipping' | 'badRowCount'> & { badRows: readonly UnreadRow[] };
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

/** A row of the list, with how many of it some loads carry. */
export interface Aboard {
  piece: Piece;
  qty: number;
}

export function piecesAboard(reports: readonly LoadReport[]): Aboard[] {
  const rows = new Map<Piece, Aboard>();
  for (const { boxes } of reports) {
    for (const { piece } of boxes) rows.set(piece, { piece, qty: (rows.get(piece)?.qty ?? 0) + 1 });
  }
  return Array.from(rows.values());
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

interface UnreadRows {
  /** For the first page or sheet. */
  caution: string;
  rows: readonly UnreadRow[];
  /** Where the job did not keep them all. */
  more: string | null;
}

/** Null if there are none, and in a document of chosen loads. */
export function unreadRows({ job: { badRows, badRowCount }, loadIndexes }: Paperwork): UnreadRows | null {
  if (loadIndexes || badRowCount === 0) return null;
  const unkept = badRowCount - badRows.length;
  return {
    caution: `INCOMPLETE. ${formatCount(badRowCount, 'row')} of the list could not be read, and ${badRowCount === 1 ? 'is' : 'are'} on no load.`,
    rows: badRows,
    more: unkept > 0 ? `And ${formatCount(unkept, 'more row')}: see the packing list.` : null,
  };
}

/** The end of a file's name is kept only if it is short. */
const LONGEST_LIST = 14;

/** "loads 1, 3-5 only", or their count where that would be long. Null for the whole plan. */
export function chosenLoadsLabel({ loadIndexes, stacked }: Paperwork): string | null {
  if (!loadIndexes) return null;
  const runs: [first: number, last: number][] = [];
  for (const index of [...loadIndexes].sort((a, b) => a - b)) {
    const run = runs[runs.length - 1];
    if (run?.[1] === index - 1) run[1] = index;
    else runs.push([index, index]);
  }
  const list = runs.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join(', ');
  if (list.length <= LONGEST_LIST) return `${loadIndexes.length === 1 ? 'load' : 'loads'} ${list} only`;
  return `${formatNumber(loadIndexes.length)} of ${formatNumber(stacked.plan.loads.length)} loads only`;
}

/** A document's name, for its file and its title. */
export function documentName(paperwork: Paperwork, kind: 'load plan' | 'bills of lading'): string {
  const cautions = [chosenLoadsLabel(paperwork), paperwork.isStale && 'out of date'].filter(Boolean);
  return `${paperwork.job.name} ${kind}${cautions.length > 0 ? ` (${cautions.join(', ')})` : ''}`;
}
