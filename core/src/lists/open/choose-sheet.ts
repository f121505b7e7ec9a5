import { findColumns } from '../columns/columns';
import { MEASURE_FIELDS } from '../figures/piece-fields';
import { countMeasures, findHeader } from '../header/header';
import type { Sheet } from '../sheet';

/** The name of the sheet that holds the list in this app's own workbooks, beside Loads and Placements. */
const OWN_SHEET = /^pieces$/i;

/** The sheet most likely to be the list, and the names of the others that could be one too. */
export function chooseSheet(sheets: Sheet[]): { index: number; otherLists: string[] } {
  if (sheets.length === 1) return { index: 0, otherLists: [] };
  const ranked = sheets
    .map((sheet, index) => {
      const header = findHeader(sheet.rows);
      const measures =
        header && header.last < sheet.rows.length - 1 ? countMeasures(findColumns(header.headings, [])) : 0;
      return {
        sheet,
        index,
        measures,
        isShown: Number(!sheet.hidden),
        isOwn: Number(OWN_SHEET.test(sheet.name)),
      };
    })
    .sort(
      (a, b) =>
        b.measures - a.measures ||
        b.isShown - a.isShown ||
        b.isOwn - a.isOwn ||
        b.sheet.rows.length - a.sheet.rows.length,
    );
  const [best, ...others] = ranked;
  const lists = others.filter(
    ({ measures, sheet }) =>
      measures === MEASURE_FIELDS.length && !(best.isOwn && /^(loads|placements)$/i.test(sheet.name)),
  );
  return { index: best.index, otherLists: lists.map(({ sheet }) => sheet.name) };
}
