import { loadTitle, vehicleLine } from '../drawing';
import { formatNumber, type Piece, type Units } from '../model';
import { trusted, type Content, type Markup } from './html';
import { letterhead } from './letterhead';
import { loadPage } from './load-page';
import { notice, paperDocument, ruledTable, sheet } from './paper';
import { chosenReports, documentName, OUT_OF_DATE, printStamp, strandedUnits } from './paperwork';
import type { Paperwork, StrandedUnit } from './paperwork';
import { pieceColumns } from './piece-columns';
import { describeLoad, planSummary } from './plan-summary';

/** A printer that lacks page margin boxes leaves them out. */
const PAGE_NUMBERS = trusted(
  `<style>@page { @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; } }</style>`,
);

function notCarried(stranded: StrandedUnit[], leftOut: Piece[], units: Units): Content {
  return [
    stranded.length > 0 &&
      ruledTable<StrandedUnit>(
        'Unassigned',
        [
          { head: 'Mark', kind: 'name', cell: ({ label }) => label },
          ...pieceColumns(units),
          { head: 'Reason', cell: ({ reason }) => reason },
        ],
        stranded,
      ),
    leftOut.length > 0 &&
      ruledTable<{ piece: Piece }>(
        'Left out',
        [
          { head: 'Mark', kind: 'name', cell: ({ piece }) => piece.mark },
          ...pieceColumns(units),
          { head: 'Qty', kind: 'figure', cell: ({ piece }) => piece.qty },
        ],
        leftOut.map((piece) => ({ piece })),
      ),
  ];
}

/** A summary, then a page a load, then what no load carries. */
export function planHtml(paperwork: Paperwork): string {
  const { job, stacked, loadIndexes, isStale } = paperwork;
  const { style, issuer } = letterhead(paperwork);
  const page = (title: string, subtitle: string, body: Content): Markup =>
    sheet({ issuer, title, subtitle }, [isStale && notice([OUT_OF_DATE]), body]);

  const loads = chosenReports(paperwork).map((report) => describeLoad(report, paperwork));
  const stranded = strandedUnits(paperwork);
  const leftOut = loadIndexes ? [] : stacked.input.pieces.filter((piece) => !piece.included);
  const share = `, ${formatNumber(loads.length)} of ${formatNumber(stacked.plan.loads.length)} loads`;
  const dateline = [job.name, job.shipping.reference, printStamp(paperwork)].filter(Boolean).join(' · ');

  return paperDocument(documentName(paperwork, 'load plan'), [
    style,
    PAGE_NUMBERS,
    page(`Load plan${loadIndexes ? share : ''}`, dateline, planSummary(loads, stranded.length, paperwork)),
    loads.map((load) =>
      page(
        loadTitle(load.report.load),
        `${vehicleLine(load.report)}\n${dateline}`,
        loadPage(load, paperwork),
      ),
    ),
    stranded.length + leftOut.length > 0 &&
      page('Pieces with no load', dateline, notCarried(stranded, leftOut, job.units)),
  ]);
}
