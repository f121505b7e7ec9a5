import { ALIGNED } from '../open/read-text';
import type { Sheet, SheetRow } from '../sheet';

export type RowCheck = (row: SheetRow, isUnlikely: boolean) => string | null;

function usualLength(rows: SheetRow[]): number {
  const lengths = rows.map((row) => row.cells.length).sort((a, b) => a - b);
  return lengths[Math.floor((lengths.length - 1) / 2)] ?? 0;
}

/**
 * Names the fault of a text row whose cells may have slipped sideways: an unquoted 12,500 between commas
 * would read as a weight of 12 and a quantity of 500, and a gap between spaces leaves no empty cell.
 */
export function raggedRowCheck(sheet: Sheet, header: SheetRow[], pieces: SheetRow[]): RowCheck {
  if (sheet.separator !== ',' && sheet.separator !== ALIGNED) return () => null;
  const usual = usualLength(pieces);
  const columns = header.length > 0 ? Math.max(...header.map((row) => row.cells.length)) : usual;
  if (sheet.separator === ALIGNED) {
    return (row) =>
      row.cells.length === columns ? null : `The row has ${row.cells.length} cells for ${columns} columns`;
  }
  return ({ cells }, isUnlikely) => {
    if (cells.length <= columns) return null;
    const hasSplitFigure = cells.some(
      (cell, i) => /^\d{1,3}$/.test(String(cell)) && /^\d{3}\b/.test(String(cells[i + 1])),
    );
    const overflows =
      cells.slice(columns).some(Boolean) || (hasSplitFigure && (cells.length !== usual || isUnlikely));
    return overflows ? 'The row has more cells than the header: a comma may have split a figure' : null;
  };
}
