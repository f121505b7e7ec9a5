import { type ColumnUnit, unitsInNotes } from './columns/column-units';
import type { Columns } from './columns/columns';
import { findDecimalMark } from './columns/decimal-mark';
import { type Choices, proposeLayout } from './columns/layout';
import type { DecimalMark } from './figures/numbers';
import { byMeasure, MEASURE_FIELDS, type MeasureField } from './figures/piece-fields';
import { isMetric } from './figures/units';
import {
  findHeader,
  type Header,
  headerEndingAt,
  holdsNoFigures,
  markingHidden,
  repeatsSideways,
} from './header/header';
import { type GroupOffer, groupOffersFor, noticesFor } from './review/notices';
import { type Question, questionsFor } from './review/questions';
import { NO_TOTALS, type StatedTotals, statedTotalsOf } from './review/stated-totals';
import { raggedRowCheck } from './rows/ragged-rows';
import { readRow, type ReadRow } from './rows/read-row';
import { type WeightBasis } from './rows/row-cells';
import { sampleOf, skip, type SkippedRow, splitTables } from './rows/tables';
import { findWeightBasis } from './rows/weight-basis';
import {
  cellAt,
  isFigure,
  MAX_WORDY_CELLS,
  type Sheet,
  type SheetRow,
  sideBySide,
  tooWordy,
  widthOf,
} from './sheet';

/** How a list is read: the user's choices, and proposals for the rest. */
export interface Mapping {
  headerRow: number | null;
  /** Each column's heading, or its first cell where there is no header. */
  columnNames: string[];
  columns: Columns;
  units: Record<MeasureField, ColumnUnit | null>;
  decimalMark: DecimalMark | null;
  weightBasis: WeightBasis | null;
}

export interface Reading {
  mapping: Mapping;
  /** What must be settled before the rows can be trusted. */
  questions: Question[];
  /** What was assumed, for the user to check. */
  notices: string[];
  rows: ReadRow[];
  skipped: SkippedRow[];
  stated: StatedTotals;
  groupOffers: GroupOffer[];
  isMetric: boolean;
}

const MAX_NOTES = 30;

function chosenHeader(rows: SheetRow[], headerRow: Choices['headerRow']): Header | null {
  if (headerRow === undefined) return findHeader(rows);
  const last = rows.findIndex((row) => row.number === headerRow);
  return last < 0 ? null : headerEndingAt(rows, last);
}

function footnotesIn(body: SheetRow[]): SheetRow[] {
  return body.filter((row) => row.cells.filter(Boolean).length <= 2 && holdsNoFigures(row)).slice(-MAX_NOTES);
}

/** A header's row may end in a note such as "Units: in, lb". */
function notesBeside(row: SheetRow): SheetRow {
  return { ...row, cells: row.cells.filter((cell) => /^(units? ?:|all )/i.test(String(cell))) };
}

function countWordyCells(body: SheetRow[], columns: Columns): number {
  return body
    .filter((row) => !MEASURE_FIELDS.some((field) => isFigure(cellAt(row, columns[field]))))
    .reduce((count, row) => count + row.cells.filter(Boolean).length, 0);
}

/** Reads a sheet's rows as pieces. Every row comes back: as a piece, as a bad row, or as skipped. Throws `ListError`. */
export function readList(sheet: Sheet, choices: Choices = {}): Reading {
  const header = chosenHeader(sheet.rows, choices.headerRow);
  const headings = markingHidden(header?.headings ?? [], sheet.hiddenColumns);
  const titles = sheet.rows.slice(0, header?.first ?? 0);
  const headerRows = header ? sheet.rows.slice(header.first, header.last + 1) : [];
  const body = sheet.rows.slice(titles.length + headerRows.length);
  const sample = sampleOf(body);

  const notes = unitsInNotes([...titles, ...headerRows.map(notesBeside), ...footnotesIn(body)]);
  const layout = proposeLayout(headings, sample, notes, choices);
  // Without a length column no row is tried as a header, and the user still has to map the columns.
  if (layout.columns.length !== null && countWordyCells(body, layout.columns) > MAX_WORDY_CELLS)
    throw tooWordy();
  if (repeatsSideways(headings, layout.columns)) throw sideBySide();
  const { hasMetricSizes } = layout;
  const decimalMark =
    choices.decimalMark ?? findDecimalMark(body, layout, hasMetricSizes || isMetric(layout.units.weight));
  const mark = decimalMark ?? '.';
  const { tables, skipped } = splitTables(
    body,
    { headings, layout },
    { notes, choices, mark, hiddenColumns: sheet.hiddenColumns },
  );

  const [main] = tables;
  const isPiece = (row: SheetRow): boolean => !!choices.pieceRows?.includes(row.number);
  main.pieces.unshift(...titles.filter(isPiece));
  const found = findWeightBasis(main, mark);
  const weightBasis = choices.weightBasis ?? found.basis;
  const rows = tables.flatMap((table) => {
    const isUnderMainHeader = table.headings === main.headings;
    const basis = isUnderMainHeader ? weightBasis : findWeightBasis(table, mark).basis;
    const rules = {
      layout: table.layout,
      decimalMark: mark,
      isMarkChosen: !!choices.decimalMark,
      weightBasis: basis ?? 'each',
      totalRow: table.totals.length === 1 ? table.totals[0].number : null,
      checkShape: raggedRowCheck(sheet, isUnderMainHeader ? headerRows : [], table),
    };

    return table.pieces.map((row, i) => readRow(row, rules, table.pieces[i - 1]));
  });

  const columnNames = Array.from({ length: Math.max(headings.length, widthOf(sample)) }, (_, column) =>
    (headings[column]?.text || (header ? '' : String(sample[0]?.cells[column] ?? ''))).replace(/\s+/g, ' '),
  );
  const { columns } = layout;
  const units = byMeasure((field) => (layout.unitColumns[field] === null ? layout.units[field] : null));
  const mapping = {
    headerRow: headerRows.pop()?.number ?? null,
    columnNames,
    columns,
    units,
    decimalMark,
    weightBasis,
  };
  return {
    mapping,
    questions: questionsFor(tables, { decimalMark, weightBasis }, choices),
    notices: noticesFor(mapping, main, notes, {
      isBasisInferred: found.isInferred && !choices.weightBasis,
      isGarbled: sheet.isGarbled,
    }),
    rows: tables.length > 1 ? rows.sort((a, b) => a.row - b.row) : rows,
    skipped: [
      ...titles.filter((row) => !isPiece(row)).map((row) => skip(row, 'Above the header')),
      ...skipped,
    ],
    stated: tables.length === 1 ? statedTotalsOf(main, mark, weightBasis ?? 'each') : NO_TOTALS,
    groupOffers: groupOffersFor(main),
    isMetric: hasMetricSizes,
  };
}
