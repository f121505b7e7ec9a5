import { memoised } from '../../rules';
import { type Columns, findColumns } from '../columns/columns';
import { MEASURE_FIELDS } from '../figures/piece-fields';
import { cellAt, isFigure, isPending, type SheetRow, widthOf } from '../sheet';
import { type Heading, isAboutSize, isAboutWeight, readHeading, says, sidesIn } from './heading';

/** A header of one to three rows, by their places in the sheet's rows. */
export interface Header {
  first: number;
  last: number;
  headings: Heading[];
}

const HEADER_SEARCH_ROWS = 100;
export const MAX_HEADER_ROWS = 3;
const FIGURE_WITH_UNIT = /\b\d+ ?(['"]|(ft|in|[mc]?m|lbs?|kgs?)\b)/i;
const MEASURE_SCORE = 10;

const hasUnit = (heading: Heading): boolean => heading.lengthUnits.length + heading.weightUnits.length > 0;

/** A heading that needs the one above it to make sense, or may be refined by it: "L", "Gross", "mm". */
function isSubheading(heading: Heading): boolean {
  return isAboutSize(heading) || isAboutWeight(heading) || hasUnit(heading) || says(heading, 'each', 'total');
}

/** Remembered, since a row is tried as each of a header's rows in turn. */
const readCells = memoised((row: SheetRow) => row.cells.map((cell) => readHeading(String(cell))));

function headingsOf(row: SheetRow, width: number): Heading[] {
  const headings = readCells(row);
  return Array.from({ length: width }, (_, column) => headings[column] ?? readHeading(''));
}

export function holdsNoFigures(row: SheetRow): boolean {
  return !row.cells.some((cell) => isFigure(cell) && !/[a-z]{3}.*[a-z]{3}/i.test(String(cell)));
}

function belongsOver(upper: Heading, lower: Heading, isSpread: boolean): boolean {
  // "Weight" over "piece" is the weight of one.
  if (!isSpread && isAboutWeight(upper) && says(lower, 'piece', 'pieces', 'package')) return true;
  if (!isSubheading(lower)) return !isSpread && lower.tags.length === 0;
  if (isSpread && sidesIn(upper).length === 1 && sidesIn(lower).length > 0) return false;
  if (isAboutWeight(upper))
    return isAboutWeight(lower) || (!isAboutSize(lower) && lower.lengthUnits.length === 0);
  if (isAboutSize(upper)) return isAboutSize(lower) || !isAboutWeight(lower);
  // A title has many words that no heading has.
  return (
    upper.unknownWords <= 2 &&
    (!isSpread ||
      (upper.unknownWords === 0 && isSubheading(upper)) ||
      says(upper, 'packed', 'packing', 'decoy'))
  );
}

/** Joins a row of group headings to those below. A merged cell holds its text only in its first column. */
function joinRows(upper: Heading[], lower: Heading[]): Heading[] {
  let group: Heading | null = null;
  return lower.map((heading, column) => {
    const isSpread = upper[column].text === '';
    if (!isSpread) group = upper[column];
    if (!group || !belongsOver(group, heading, isSpread)) {
      if (heading.text) group = null;
      return heading;
    }
    // "L x W x H (mm)" over "L" lends only its unit.
    const isWholeSize = sidesIn(group).length > 1 && sidesIn(heading).length === 1;
    return readHeading(
      `${isWholeSize ? `(${group.lengthUnits.join(' ')})` : group.text} ${heading.text}`.trim(),
    );
  });
}

function isUpperRow(row: SheetRow | undefined, below: SheetRow): row is SheetRow {
  if (row?.number !== below.number - 1 || !holdsNoFigures(row)) return false;
  const filled = row.cells.filter((cell) => cell !== '');
  if (filled.some((cell) => /:$/.test(String(cell)))) return false;
  const isTitle =
    filled.length === 1 && row.cells.indexOf(filled[0]) <= below.cells.findIndex((cell) => cell !== '');
  // Over "Description", "Wide hopper" is a piece and no heading.
  const headsMeasure = (heading: Heading, column: number): boolean => {
    const lower: Heading | undefined = readCells(below)[column];
    return (
      isSubheading(heading) && (!lower || isSubheading(lower) || !says(lower, 'mark', 'description', 'item'))
    );
  };
  return !isTitle && !filled.some(isPending) && readCells(row).some(headsMeasure);
}

/** The header that ends on this row, with the rows of group headings right above it. */
export function headerEndingAt(rows: SheetRow[], last: number): Header {
  const width = widthOf(rows.slice(Math.max(0, last - MAX_HEADER_ROWS), last + MAX_HEADER_ROWS));
  let headings = headingsOf(rows[last], width);
  let first = last;
  while (last - first + 1 < MAX_HEADER_ROWS && isUpperRow(rows[first - 1], rows[first])) {
    headings = joinRows(headingsOf(rows[--first], width), headings);
  }
  return { first, last, headings };
}

export function countMeasures(columns: Columns): number {
  return MEASURE_FIELDS.filter((field) => columns[field] !== null).length;
}

/** Whether the mark and every measure are headed again further right. */
export function repeatsSideways(headings: Heading[], columns: Columns): boolean {
  return [columns.mark ?? columns.description, ...MEASURE_FIELDS.map((field) => columns[field])].every(
    (column) =>
      column !== null &&
      headings.some(({ text }, other) => other > column && text !== '' && text === headings[column].text),
  );
}

/** Whether the row could end a header, judged cheaply: most rows of a list are figures or notes. */
export function mayBeHeader(row: SheetRow): boolean {
  const texts = row.cells.filter((cell) => cell !== '');
  if (texts.length < 2 && row.cells[0] !== '') return false;
  if (texts.filter(isFigure).length * 4 > texts.length) return false;
  return texts.some((cell) => isSubheading(readHeading(String(cell))));
}

/** A piece's row can pass for a header's last, by a unit in a cell or by an L in its mark. */
function readsAsPiece(row: SheetRow, columns: Columns): boolean {
  const own = readCells(row);
  const measures = MEASURE_FIELDS.flatMap((field) => own[columns[field] ?? -1] ?? []);
  if (measures.some(({ text, tags }) => isPending(text) || (isFigure(text) && tags.length === 0)))
    return true;
  if (new Set(measures.filter(({ text }) => FIGURE_WITH_UNIT.test(text))).size > 1) return true;
  const isNamed = cellAt(row, columns.mark) !== '' || cellAt(row, columns.description) !== '';
  return isNamed && !measures.some(isSubheading);
}

export function namesEveryMeasure(header: { score: number } | null): boolean {
  return !!header && header.score >= MEASURE_FIELDS.length * MEASURE_SCORE;
}

export function markingHidden(headings: Heading[], hiddenColumns: number[] = []): Heading[] {
  return headings.map((heading, column) =>
    hiddenColumns.includes(column) ? { ...heading, isHidden: true } : heading,
  );
}

/** The header that names the most fields, measures first; null where no row names a measure and another field. */
export function findHeader(rows: SheetRow[]): (Header & { score: number }) | null {
  let best: (Header & { score: number }) | null = null;
  for (let last = 0; last < Math.min(rows.length, HEADER_SEARCH_ROWS); last++) {
    // A whole header has been passed; one further down starts a second table.
    if (best && namesEveryMeasure(best) && last > best.last + 1) break;
    if (!mayBeHeader(rows[last])) continue;
    const header = headerEndingAt(rows, last);
    const columns = findColumns(header.headings, []);
    if (readsAsPiece(rows[last], columns)) continue;
    const others = Object.values(columns).filter((column) => column !== null).length - countMeasures(columns);
    const score = countMeasures(columns) * MEASURE_SCORE + Math.min(others, MEASURE_SCORE - 1);
    const continuesBest = best !== null && header.first <= best.last && score >= best.score - 1;
    if (score > (best?.score ?? MEASURE_SCORE) || continuesBest) best = { ...header, score };
  }
  return best;
}
