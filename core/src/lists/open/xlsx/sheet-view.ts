import { cellAt, columnOf, MAX_COLUMNS, type SheetRow } from '../../sheet';
import type { Allowance } from './allowance';
import { attributesOf, cutOut, elementsAt, isTrue, parseXml } from './xml';

/** A cell that is merged down its column. */
export interface Merge {
  column: number;
  firstRow: number;
  lastRow: number;
}

/** How a sheet's cells are laid before the user. */
export interface SheetView {
  hiddenColumns: number[];
  merges: Merge[];
}

const RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/i;
/** In characters. A column this narrow shows nothing. */
const UNSEEN_WIDTH = 0.5;

export function readView(sheetXml: string, allowance: Allowance): SheetView {
  const listIn = (xml: string, list: string, item: string): Record<string, string | undefined>[] =>
    elementsAt(parseXml(allowance.charge(cutOut(xml, list))), list, item).map(attributesOf);
  const spans = listIn(sheetXml.slice(0, sheetXml.indexOf('sheetData')), 'cols', 'col').filter(
    ({ hidden, width }) => isTrue(hidden) || Number(width) < UNSEEN_WIDTH,
  );
  const ranges = listIn(sheetXml.slice(sheetXml.lastIndexOf('sheetData')), 'mergeCells', 'mergeCell');
  return {
    hiddenColumns: Array.from({ length: MAX_COLUMNS }, (_, column) => column).filter((column) =>
      spans.some(({ min, max }) => column + 1 >= Number(min) && column + 1 <= Number(max)),
    ),
    merges: ranges.flatMap(({ ref = '' }) => {
      const [, letters = '', firstRow, lastRow] = RANGE.exec(ref) ?? [];
      const merge = { column: columnOf(letters), firstRow: Number(firstRow), lastRow: Number(lastRow) };
      return merge.lastRow > merge.firstRow ? merge : [];
    }),
  };
}

/** Tells each row what the cells merged down over it show. What it stores beneath them is out of sight, and goes. */
export function spreadMerges(rows: SheetRow[], merges: Merge[]): void {
  const places = new Map(rows.map((row, place) => [row.number, place]));
  for (const { column, firstRow, lastRow } of merges) {
    const top = places.get(firstRow) ?? -1;
    const cell = top < 0 ? '' : cellAt(rows[top], column);
    for (let place = top + 1; cell !== '' && rows[place]?.number <= lastRow; place++) {
      const row = rows[place];
      if (row.merged?.[column] !== undefined) break;
      (row.merged ??= {})[column] = cell;
      (row.shown ??= {})[column] = rows[top].shown?.[column];
      if (column < row.cells.length) row.cells[column] = '';
    }
  }
}
