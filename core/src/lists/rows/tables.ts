import { type StatedUnits, unitsInRow } from '../columns/column-units';
import { findColumns } from '../columns/columns';
import { type Choices, proposeLayout } from '../columns/layout';
import type { DecimalMark } from '../figures/numbers';
import {
  countMeasures,
  findHeader,
  type Header,
  markingHidden,
  MAX_HEADER_ROWS,
  mayBeHeader,
} from '../header/header';
import type { Heading } from '../header/heading';
import { clipCell, isFigure, isPending, rowText, type SheetRow, withMergedCells } from '../sheet';
import type { Layout } from './row-cells';
import { hasSize, type RowKind, RowSorter } from './row-kinds';

/** The rows under one header. */
export interface Table {
  headings: Heading[];
  layout: Layout;
  pieces: SheetRow[];
  totals: SheetRow[];
}

export interface SkippedRow {
  row: number;
  reason: string;
  text: string;
}

interface Context {
  notes: StatedUnits;
  choices: Choices;
  mark: DecimalMark;
  hiddenColumns?: number[];
}

const SAMPLE_ROWS = 40;
const SKIP_REASONS: Record<Exclude<RowKind, 'piece'>, string> = {
  total: 'Total',
  statistic: 'Largest or average',
  note: 'Note or title',
  contents: 'Inside the package above',
  columnNumbers: 'Numbers of the columns',
};

export function skip(row: SheetRow, reason: string): SkippedRow {
  return { row: row.number, reason, text: clipCell(rowText(row, ' · ')) };
}

/** The first rows that look like pieces. */
export function sampleOf(body: SheetRow[]): SheetRow[] {
  const rows = body.slice(0, SAMPLE_ROWS * 3).filter((row) => row.cells.filter(isFigure).length >= 2);
  return rows.slice(0, SAMPLE_ROWS);
}

const wording = (headings: Heading[]): string =>
  headings
    .map((heading) => heading.words.join(' '))
    .join('|')
    .replace(/\|+$/, '');

function headerAt(body: SheetRow[], start: number): Header | null {
  const { cells } = body[start];
  if (cells.filter(Boolean).length <= 2 || cells.some(isPending) || !mayBeHeader(body[start])) return null;
  const header = findHeader(body.slice(start, start + MAX_HEADER_ROWS));
  return header?.first === 0 && countMeasures(findColumns(header.headings, [])) >= 3 ? header : null;
}

/**
 * Sorts the rows under the header into pieces and skipped rows. A different header further down starts
 * a table of its own, with its own columns and units, and so does a row of units.
 */
export function splitTables(
  body: SheetRow[],
  first: Pick<Table, 'headings' | 'layout'>,
  { notes, choices, mark, hiddenColumns }: Context,
): { tables: Table[]; skipped: SkippedRow[] } {
  const { lengthUnit, weightUnit, runs } = choices;
  const sampleFrom = (start: number): SheetRow[] => sampleOf(body.slice(start, start + SAMPLE_ROWS));
  const open = (headings: Heading[], layout: Layout, start: number): Table & { sorter: RowSorter } => ({
    headings,
    layout,
    pieces: [],
    totals: [],
    sorter: new RowSorter(layout, sampleFrom(start), mark),
  });
  const stepTo = (i: number): number => body[i].number - (body[i - 1]?.number ?? -Infinity);
  // Some lists have a blank row after every row.
  const usualStep = body.reduce((least, _, i) => Math.min(least, stepTo(i)), Infinity);
  let lastSized = body.length - 1;
  while (lastSized >= 0 && !hasSize(body[lastSized], first.layout)) lastSized--;

  let table = open(first.headings, first.layout, 0);
  const tables = new Map([[wording(first.headings), table]]);
  const skipped: SkippedRow[] = [];
  for (let i = 0; i < body.length; i++) {
    const isPiece = !!choices.pieceRows?.includes(body[i].number);
    const { layout } = table;
    // Without a length column every row would be tried as a header.
    const mayHead = !isPiece && layout.columns.length !== null && !hasSize(body[i], layout);
    const header = mayHead ? headerAt(body, i) : null;
    const units = mayHead && !header ? unitsInRow(body[i], layout.columns, weightUnit) : null;
    if (header) {
      const known = tables.get(wording(header.headings));
      const reason = known ? 'Repeats the header' : 'Header of another table';
      skipped.push(...body.slice(i, i + header.last + 1).map((line) => skip(line, reason)));
      i += header.last;
      const headings = markingHidden(header.headings, hiddenColumns);
      table =
        known ??
        open(
          headings,
          proposeLayout(headings, sampleFrom(i + 1), notes, { lengthUnit, weightUnit, runs }),
          i + 1,
        );
      tables.set(wording(headings), table);
    } else if (units) {
      skipped.push(skip(body[i], 'Units of the rows below'));
      if (table.pieces.length === 0) continue;
      table = open(table.headings, { ...layout, units: { ...layout.units, ...units } }, i + 1);
      tables.set(`row ${body[i].number}`, table);
    } else {
      const row = withMergedCells(body[i]);
      const place = { followsBlankRow: i > 0 && stepTo(i) > usualStep, isBelowSizes: i >= lastSized };
      const kind = table.sorter.kindOf(row, place, isPiece);
      if (kind === 'total') table.totals.push(row);
      if (kind === 'piece') table.pieces.push(row);
      else skipped.push(skip(body[i], SKIP_REASONS[kind]));
    }
  }
  return { tables: [...tables.values()], skipped };
}
