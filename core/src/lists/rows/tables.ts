import { type StatedUnits, unitsInRow } from '../columns/column-units';
import { findColumns } from '../columns/columns';
import { type Choices, proposeLayout } from '../columns/layout';
import type { DecimalMark } from '../figures/numbers';
import { countMeasures, findHeader, type Header, MAX_HEADER_ROWS } from '../header/header';
import type { Heading } from '../header/heading';
import { clipCell, isFigure, rowText, type SheetRow } from '../sheet';
import type { Layout } from './row-cells';
import { type RowKind, RowSorter } from './row-kinds';
import type { Table } from './weight-basis';

export interface SkippedRow {
  row: number;
  reason: string;
  text: string;
}

const SAMPLE_ROWS = 40;
const SKIP_REASONS: Partial<Record<RowKind, string>> = {
  total: 'Total',
  contents: 'Inside the package above',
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
  const header = findHeader(body.slice(start, start + MAX_HEADER_ROWS));
  return header?.first === 0 && countMeasures(findColumns(header.headings, [])) >= 3 ? header : null;
}

/**
 * Sorts the rows under the header into pieces and skipped rows. A different header further down starts
 * a table of its own, with its own columns and units, and so does a row of units.
 */
export function splitTables(
  body: SheetRow[],
  first: { headings: Heading[]; layout: Layout },
  context: { notes: StatedUnits; choices: Choices; mark: DecimalMark },
): { tables: Table[]; skipped: SkippedRow[] } {
  const { lengthUnit, weightUnit } = context.choices;
  const open = (headings: Heading[], layout: Layout): Table & { sorter: RowSorter } => ({
    headings,
    layout,
    pieces: [],
    totals: [],
    sorter: new RowSorter(layout, context.mark),
  });
  let table = open(first.headings, first.layout);
  const tables = new Map([[wording(first.headings), table]]);
  const skipped: SkippedRow[] = [];
  for (let i = 0; i < body.length; i++) {
    const row = body[i];
    const kind = table.sorter.kindOf(row);
    const header = kind === 'header' ? headerAt(body, i) : null;
    if (header) {
      const known = tables.get(wording(header.headings));
      skipped.push(
        ...body
          .slice(i, i + header.last + 1)
          .map((line) => skip(line, known ? 'Repeats the header' : 'Header of another table')),
      );
      i += header.last;
      const sample = known ? [] : sampleOf(body.slice(i + 1, i + 1 + SAMPLE_ROWS));
      table =
        known ??
        open(
          header.headings,
          proposeLayout(header.headings, sample, context.notes, { lengthUnit, weightUnit }),
        );
      tables.set(wording(header.headings), table);
    } else if (kind === 'piece') {
      table.pieces.push(row);
    } else {
      if (kind === 'total') table.totals.push(row);
      const units = unitsInRow(row, table.layout.columns, weightUnit);
      skipped.push(skip(row, units ? 'Units of the rows below' : (SKIP_REASONS[kind] ?? 'Note or title')));
      if (units && table.pieces.length > 0) {
        table = open(table.headings, { ...table.layout, units: { ...table.layout.units, ...units } });
        tables.set(`row ${row.number}`, table);
      }
    }
  }
  return { tables: [...tables.values()], skipped };
}
