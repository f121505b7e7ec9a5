import { ALIGNED, TYPED_COMMA } from '../open/split-text';
import type { Sheet, SheetRow } from '../sheet';
import type { Table } from './tables';

export type RowCheck = (row: SheetRow, isUnlikely: boolean) => string | null;

function usualLength(rows: SheetRow[]): number {
  const lengths = rows.map((row) => row.cells.length).sort((a, b) => a - b);
  return lengths[Math.floor((lengths.length - 1) / 2)] ?? 0;
}

/**
 * Names the fault of a text row whose cells may have slipped sideways: an unquoted 12,500 between commas
 * would read as a weight of 12 and a quantity of 500, and a gap between spaces leaves no empty cell.
 */
export function raggedRowCheck(sheet: Sheet, header: SheetRow[], { pieces, layout }: Table): RowCheck {
  if (![',', TYPED_COMMA, ALIGNED].includes(sheet.separator ?? '')) return () => null;
  const usual = usualLength(pieces);
  const columns = header.length > 0 ? Math.max(...header.map((row) => row.cells.length)) : usual;
  if (sheet.separator === ALIGNED) {
    return (row) =>
      row.cells.length === columns ? null : `The row has ${row.cells.length} cells for ${columns} columns`;
  }
  const weight = layout.columns.weight ?? -1;
  return ({ cells }, isUnlikely) => {
    const splitsAt = (column: number): boolean =>
      sheet.separator === ',' &&
      /^\d{1,3}$/.test(String(cells[column])) &&
      /^\d{3}\b/.test(String(cells[column + 1]));
    // The figure's second half may land in a column that the row would have left blank.
    if (cells.length <= columns) {
      return (isUnlikely || header.length === 0) && splitsAt(weight)
        ? `A comma may have split the weight ${cells[weight]},${cells[weight + 1]}`
        : null;
    }
    const hasSplitFigure = cells.some((_, column) => splitsAt(column));
    const overflows =
      cells.slice(columns).some(Boolean) || (hasSplitFigure && (cells.length !== usual || isUnlikely));
    return overflows ? 'The row has more cells than the header: a comma may have split a figure' : null;
  };
}
