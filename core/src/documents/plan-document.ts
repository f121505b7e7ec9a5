import { bookingLine, loadTitle } from '../drawing';
import { formatNumber, groupLabel, isolate, type Piece } from '../model';
import { groupOfLoad } from '../rules';
import { describeLoad, type DescribedLoad } from './described-load';
import { forPaper, stationeryOf } from './for-paper';
import { loadPage } from './load-page';
import {
  CONTENT_WIDTH_PX,
  note,
  paperDocument,
  ruledTable,
  sheet,
  type Column,
  type Flow,
  type Sheet,
} from './paper';
import { chosenReports, documentName, strandedUnits, unreadRows } from './paperwork';
import type { Paperwork, StrandedUnit, UnreadRow } from './paperwork';
import { pieceColumns } from './piece-columns';
import { planSummary } from './plan-summary';

const UNREAD_COLUMNS: Column<UnreadRow>[] = [
  { head: 'Row', kind: 'figure', cell: ({ row }) => row },
  { head: 'Mark', kind: 'name', cell: ({ cells }) => isolate(cells?.mark ?? '') },
  { head: 'Description', cell: ({ cells }) => isolate(cells?.description ?? '') },
  { head: 'Reason', cell: ({ reason }) => reason },
];

/** Null if the loads carry the whole list. */
function notCarried(stranded: StrandedUnit[], paperwork: Paperwork): Flow {
  const { job, stacked, loadIndexes } = paperwork;
  const leftOut = loadIndexes ? [] : stacked.input.pieces.filter((piece) => !piece.included);
  const unread = unreadRows(paperwork);
  if (stranded.length + leftOut.length === 0 && !unread) return null;
  return [
    ruledTable<StrandedUnit>(
      'Unassigned',
      [
        { head: 'Mark', kind: 'name', cell: ({ label }) => label },
        ...pieceColumns(job.units),
        { head: 'Reason', cell: ({ reason }) => reason },
      ],
      stranded,
    ),
    unread && ruledTable('Rows of the list that could not be read', UNREAD_COLUMNS, unread.rows),
    !!unread?.more && note(unread.more),
    ruledTable<{ piece: Piece }>(
      'Left out',
      [
        { head: 'Mark', kind: 'name', cell: ({ piece }) => piece.mark },
        ...pieceColumns(job.units),
        { head: 'Qty', kind: 'figure', cell: ({ piece }) => piece.qty },
      ],
      leftOut.map((piece) => ({ piece })),
    ),
  ];
}

/** A summary, then each load, then what no load carries. */
export function planHtml(asTyped: Paperwork): string {
  const paperwork = forPaper(asTyped);
  const { job, stacked, loadIndexes, companyName: issuer } = paperwork;
  const jobLine = [job.name, job.shipping.reference].filter(Boolean).join(' · ');
  const view = { units: job.units, width: CONTENT_WIDTH_PX };
  const loadSheet = (described: DescribedLoad): Sheet => {
    const { report } = described;
    const group = groupOfLoad(stacked.input, report.load);
    const subtitle = `${bookingLine(report)}${group ? ` · ${isolate(groupLabel(group))}` : ''}\n${jobLine}`;
    return sheet({ issuer, title: loadTitle(report.load), subtitle }, loadPage(described, view));
  };

  const loads = chosenReports(paperwork).map((report) => describeLoad(report, paperwork));
  const stranded = strandedUnits(paperwork);
  const rest = notCarried(stranded, paperwork);
  const share = `, ${formatNumber(loads.length)} of ${formatNumber(stacked.plan.loads.length)} loads`;
  const title = `Load plan${loadIndexes ? share : ''}`;
  const sheets = [
    sheet({ issuer, title, subtitle: jobLine }, planSummary(loads, stranded.length, paperwork)),
    ...loads.map(loadSheet),
    ...(rest ? [sheet({ issuer, title: 'Pieces with no load', subtitle: jobLine }, rest)] : []),
  ];
  return paperDocument(documentName(asTyped, 'load plan'), sheets, stationeryOf(paperwork));
}
