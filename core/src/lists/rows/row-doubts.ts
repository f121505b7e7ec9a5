import type { Columns } from '../columns/columns';
import { cellAt, type SheetRow } from '../sheet';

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
  const remark = row.cells.find((cell) => typeof cell === 'string' && WITHDRAWN.test(cell));
  if (remark) return `Marked “${remark}”: check that it ships`;
  const qtyUnit = columns.qty === null ? '' : String(cellAt(row, columns.qty + 1));
  if (BULK_UNIT.test(qtyUnit)) return `Its quantity is in ${qtyUnit}: check how many pieces that is`;
  const hasCountInName =
    columns.qty === null &&
    [columns.mark, columns.description].some((column) => COUNT_IN_NAME.test(String(cellAt(row, column))));
  return hasCountInName ? 'Its name gives a count: check the quantity' : null;
}
