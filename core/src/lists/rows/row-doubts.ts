import type { Columns } from '../columns/columns';
import { MEASURE_FIELDS } from '../figures/piece-fields';
import { cellAt, isMergedAt, type SheetRow } from '../sheet';
import type { Layout, WeightBasis } from './row-cells';
import { WITH_TOTAL } from './row-labels';

const WITHDRAWN =
  /^\W*(cancell?ed|deleted|void|already shipped|(do )?not (to )?ship(ping)?|entf[aä]llt|storniert|annul[eé]e?|(anul|cancel)ad[oa])\W*$/i;
const BULK_UNIT = /^(m|mtrs?|ft|lf|m[23²³]|sqm|kgs?|lbs?|mt|tons?|ltrs?|gal)\.?$/i;
const COUNT_IN_NAME =
  /^\(?\d+(\)| ?[x×]| off) +[a-z]{3}|\([x×] ?\d+\)|\(\d+ ?([x×]|off|pcs)\)|[a-z] [x×]\d+$/i;

/** Why a row that reads well may still not be what ships; null where nothing suggests it. */
export function doubtAboutRow(row: SheetRow, columns: Columns, totalRow: number | null): string | null {
  if (row.number > (totalRow ?? Infinity)) return "Below the list's total: check that it is a piece";
  if (row.hidden) return 'Hidden in the sheet: check that it ships';
  if (row.struckOut) return 'Struck out in the sheet: check that it ships';
  if (isMergedAt(row, columns.weight))
    return 'Its weight is merged with the row above: check that it is for each';
  const remark = row.cells.find((cell) => typeof cell === 'string' && WITHDRAWN.test(cell));
  if (remark) return `Marked “${remark}”: check that it ships`;
  if (cellAt(row, columns.mark) === '' && WITH_TOTAL.test(String(cellAt(row, columns.description))))
    return 'It may be a total: check that it is a piece';
  const qtyUnit = columns.qty === null ? '' : String(cellAt(row, columns.qty + 1));
  if (BULK_UNIT.test(qtyUnit)) return `Its quantity is in ${qtyUnit}: check how many pieces that is`;
  const hasCountInName =
    columns.qty === null &&
    [columns.mark, columns.description].some((column) => COUNT_IN_NAME.test(String(cellAt(row, column))));
  return hasCountInName ? 'Its name gives a count: check the quantity' : null;
}

/** An export may give a case's figures again beside each thing that is in it. */
export function doubtAboutRepeat(
  row: SheetRow,
  above: SheetRow | undefined,
  { columns, packageColumn }: Layout,
): string | null {
  if (!above || packageColumn === null || !/\d/.test(String(cellAt(row, packageColumn)))) return null;
  const repeated = [packageColumn, ...MEASURE_FIELDS.map((field) => columns[field])];
  return repeated.every((column) => cellAt(row, column) === cellAt(above, column))
    ? 'Its case number and figures repeat the row above: check that it is another package'
    : null;
}

/** A size merged down serves each row under it, unless the rows may be one package or share one weight. */
export function mergeFault(
  row: SheetRow,
  { columns, packageColumn }: Layout,
  basis: WeightBasis,
): string | null {
  if (!row.merged) return null;
  if (isMergedAt(row, packageColumn) && isMergedAt(row, columns.length))
    return 'It shares the case above: add its weight to that row and drop this one';
  const hasOwnMark = cellAt(row, columns.mark) !== '' && !isMergedAt(row, columns.mark);
  const isOwnPiece = basis === 'each' && (hasOwnMark || !isMergedAt(row, columns.length));
  return isMergedAt(row, columns.weight) && !isOwnPiece
    ? 'Its weight is merged with the row above: give its own, or drop it if it ships inside that one'
    : null;
}
