import { loadColumns, placementColumns } from './workbook-columns/loads';
import type { Column } from './workbook-columns/measures';
import { listColumns, STRANDED_COLUMNS, UNREAD_COLUMNS } from './workbook-columns/pieces';
import {
  chosenLoadsLabel,
  chosenReports,
  OUT_OF_DATE,
  piecesAboard,
  strandedUnits,
  unreadRows,
  type Paperwork,
} from './paperwork';
import type { Worksheet } from './xlsx/worksheet';
import { writeXlsx } from './xlsx/write-xlsx';

export function planWorkbook(paperwork: Paperwork): Promise<Uint8Array> {
  const { job, stacked, loadIndexes, isStale } = paperwork;
  const unread = unreadRows(paperwork);
  const chosen = chosenLoadsLabel(paperwork);
  const notices = [
    isStale && OUT_OF_DATE,
    chosen && `PART OF THE PLAN: ${chosen}.`,
    unread && `${unread.caution} See the sheet "Rows not read". ${unread.more ?? ''}`.trim(),
  ];
  const sheet = <Row>(name: string, columns: Column<Row>[], rows: readonly Row[]): Worksheet => {
    const cells = columns.map(([, cell]) => cell);
    return {
      name,
      notice: notices.filter(Boolean).join(' ') || null,
      heads: columns.map(([head]) => head),
      rows: rows.map((row) => cells.map((cell) => cell(row))),
    };
  };

  const reports = chosenReports(paperwork);
  const placed = reports.flatMap(({ load, boxes }) =>
    boxes.map((box, i) => ({ index: load.index, order: i + 1, box })),
  );
  const pieces = loadIndexes
    ? piecesAboard(reports).map(({ piece, qty }) => ({ ...piece, qty }))
    : stacked.input.pieces;
  const stranded = strandedUnits(paperwork);
  return writeXlsx([
    sheet('Loads', loadColumns(paperwork), reports),
    sheet('Placements', placementColumns(job.units), placed),
    sheet('Pieces', listColumns(pieces, job.units), pieces),
    ...(stranded.length ? [sheet('Unassigned', STRANDED_COLUMNS, stranded)] : []),
    ...(unread ? [sheet('Rows not read', UNREAD_COLUMNS, unread.rows)] : []),
  ]);
}
