import { MEASURE_FIELDS, SIDES } from '../figures/piece-fields';
import { splitSize } from '../figures/size-cell';
import { type Heading, says } from '../header/heading';
import { cellAt, isFigure, mostly, type SheetRow, widthOf } from '../sheet';
import { columnFigures } from './column-figures';
import {
  descriptionRank,
  markRank,
  qtyRank,
  type Rank,
  sideRank,
  sizeRank,
  weightRank,
} from './column-ranks';
import { HANDLING_COLUMNS, handlingTests, stackableRank } from './handling-columns';
import { sizeOrderIn } from './size-order';

const COLUMN_FIELDS = [
  'mark',
  'description',
  ...MEASURE_FIELDS,
  'qty',
  'stackable',
  'included',
  ...HANDLING_COLUMNS,
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];
/** Counted from 0. Length, width and height share one column where it holds L x W x H. */
export type Columns = Record<ColumnField, number | null>;

/** More than the rounding between two systems of units. */
const CLEARLY_LARGER = 1.02;
const NO_COLUMNS = Object.fromEntries(COLUMN_FIELDS.map((field) => [field, null])) as Columns;

/** "Dimensions" merged over three columns leaves the other two without a heading. */
function spreadSize(first: number, headings: Heading[], body: SheetRow[]): number[] {
  if (body.length === 0 || mostly(body, first, (cell) => splitSize(cell) !== null))
    return [first, first, first];
  const spread = [first];
  for (let column = first + 1; headings[column]?.words.every((word) => word === 'x'); column++) {
    if (mostly(body, column, isFigure)) spread.push(column);
  }
  return spread.length === SIDES.length ? spread : [first, first, first];
}

/** Of "Top diameter" and "Bottom diameter", or "Min width" and "Max width", the larger has to fit. */
function largestPeer(column: number, rank: Rank, headings: Heading[], body: SheetRow[]): number {
  if (headings[column].unknownWords === 0 || body.length === 0) return column;
  const largestIn = (each: number): number => Math.max(...columnFigures('length', each, headings, body));
  return headings
    .flatMap((heading, peer) => (!heading.isHidden && rank(heading) === rank(headings[column]) ? peer : []))
    .reduce((best, peer) => (largestIn(peer) > largestIn(best) * CLEARLY_LARGER ? peer : best), column);
}

/** Proposes a column for each field, from the headings and a sample of the rows below them. */
export function findColumns(headings: Heading[], body: SheetRow[]): Columns {
  const taken = new Set<number>();
  const isEmpty = (column: number): boolean =>
    body.length > 0 && body.every((row) => cellAt(row, column) === '');
  const take = (rank: Rank, suits: (column: number) => boolean = () => true): number | null => {
    let best: number | null = null;
    let bestRank = 0;
    headings.forEach((heading, column) => {
      const stated = taken.has(column) ? 0 : rank(heading);
      const value =
        stated > 0 && suits(column) ? stated / (isEmpty(column) ? 1e6 : heading.isHidden ? 1e3 : 1) : 0;
      if (value > bestRank) [best, bestRank] = [column, value];
    });
    if (best !== null) taken.add(best);
    return best;
  };
  const holdsFigures = (column: number): boolean =>
    body.length === 0 || isEmpty(column) || body.some((row) => isFigure(cellAt(row, column)));
  const takeSide = (rank: Rank): number | null => {
    const column = take(rank, holdsFigures) ?? take(rank);
    return column === null ? null : largestPeer(column, rank, headings, body);
  };

  const columns = { ...NO_COLUMNS };
  const holdsHandling = handlingTests(headings, body);
  for (const field of HANDLING_COLUMNS)
    columns[field] = take((heading) => Number(!heading.isHidden), holdsHandling[field]);
  columns.weight = take(weightRank, holdsFigures) ?? take(weightRank);
  for (const side of SIDES) columns[side] = takeSide(sideRank(side));
  // The French write L for length and l for width.
  columns.width ??= take((heading) => (heading.words.includes('l') ? sideRank('length')(heading) : 0));
  const size = SIDES.every((side) => columns[side] !== null && !headings[columns[side]].isHidden)
    ? null
    : take(sizeRank, holdsFigures);
  const spread = size === null ? [] : spreadSize(size, headings, body);
  const isWholeSize =
    size !== null &&
    (columns.length === null || spread[1] !== size || mostly(body, size, (cell) => splitSize(cell) !== null));
  if (isWholeSize) (sizeOrderIn(headings[size]) ?? SIDES).forEach((side, i) => (columns[side] = spread[i]));
  for (const side of SIDES) columns[side] ??= take(sideRank('depth'));
  const diameter = takeSide(sideRank('diameter'));
  const hasSide = (): boolean => SIDES.some((side) => columns[side] !== null);
  // The thickness of a pipe or a coil is its wall's.
  if (diameter === null || !hasSide()) columns.height ??= take(sideRank('thickness'));
  if (hasSide()) for (const side of SIDES) columns[side] ??= diameter;

  columns.stackable = take(stackableRank, (column) => !body.some((row) => Number(cellAt(row, column)) > 1));
  columns.included = take((heading) => (heading.words.length === 1 && says(heading, 'included') ? 1 : 0));
  columns.qty =
    take(qtyRank, holdsFigures) ??
    take((heading) => (heading.words.includes('nombre') || !says(heading, 'qty') ? 0 : qtyRank(heading)));
  columns.description = take(descriptionRank);
  // With another column for the mark, a wordy "Item" is the description.
  if (headings.filter((heading, column) => !taken.has(column) && markRank(heading) > 0).length > 1) {
    columns.description ??= take(
      (heading) =>
        says(heading, 'item', 'piece') && !says(heading, 'number', 'code', 'mark') ? markRank(heading) : 0,
      (column) => !mostly(body, column, isFigure),
    );
  }
  columns.mark = take(markRank);
  // Under a heading that is not known, text to the left of the figures still names the piece.
  const isName = (column: number): boolean =>
    column < (columns.length ?? 0) && mostly(body, column, (cell) => !isFigure(cell));
  for (const field of ['mark', 'description'] as const) {
    columns[field] ??= take((heading) => Number(heading.tags.length === 0), isName);
  }
  return columns;
}

/** For a list with no header: text first, then length, width, height, weight and quantity. */
export function columnsByPosition(body: SheetRow[]): Columns {
  const all = Array.from({ length: widthOf(body) }, (_, column) => column);
  const lastText = all.filter((column) => column < 2 && !mostly(body, column, isFigure)).pop() ?? -1;
  const figures = all.filter((column) => column > lastText && mostly(body, column, isFigure));
  if (figures.length > 0 && mostly(body, figures[0], (cell) => splitSize(cell) !== null))
    figures.unshift(figures[0], figures[0]);
  const [length = null, width = null, height = null, weight = null, qty = null] = figures;
  return {
    ...NO_COLUMNS,
    mark: lastText >= 0 ? 0 : null,
    description: lastText > 0 ? 1 : null,
    length,
    width,
    height,
    weight,
    qty,
  };
}
