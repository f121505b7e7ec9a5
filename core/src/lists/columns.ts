import { LIST_FIELDS } from '../model';
import { type Heading, isAboutSize, isAboutWeight, says, sidesIn } from './heading';
import { type Side, SIDES } from './piece-fields';
import { cellAt, isFigure, mostly, type SheetRow, widthOf } from './sheet';
import { splitSize } from './size-cell';
import type { Tag } from './vocabulary';

export const COLUMN_FIELDS = [...LIST_FIELDS, 'included'] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];
/** Counted from 0. Length, width and height share one column where it holds L x W x H. */
export type Columns = Record<ColumnField, number | null>;

const NO_COLUMNS = Object.fromEntries(COLUMN_FIELDS.map((field) => [field, null])) as Columns;

/** How well a heading suits a field; 0 for not at all. */
type Rank = (heading: Heading) => number;

const isMeasure = (heading: Heading): boolean =>
  isAboutWeight(heading) || (isAboutSize(heading) && heading.unknownWords === 0);

/** "Length" beats "Bundle length", and "Shipping length" beats both. */
function measureRank(heading: Heading, base: number): number {
  if (says(heading, 'decoy')) return 0;
  const isNarrowed =
    heading.unknownWords > 0 || heading.words.includes('bundle') || heading.words.includes('max');
  return (
    base +
    (says(heading, 'packed') ? 4 : 0) +
    (says(heading, 'gross') ? 40 : 0) -
    (says(heading, 'net') ? 40 : 0) -
    (isNarrowed ? 12 : 0)
  );
}

function sideRank(tag: Tag): Rank {
  return (heading) => {
    if (!says(heading, tag) || isAboutWeight(heading) || sidesIn(heading).length > 1) return 0;
    const isLetterInPhrase = heading.unknownWords > 1 && heading.words.some((word) => /^[lwhbd]$/.test(word));
    if (isLetterInPhrase || says(heading, 'number', 'stackable')) return 0;
    return measureRank(
      heading,
      100 + (heading.lengthUnits.length > 0 ? 1 : 0) - (says(heading, 'total') ? 6 : 0),
    );
  };
}

const sizeRank: Rank = (heading) =>
  (sidesIn(heading).length > 1 || (says(heading, 'size') && sidesIn(heading).length === 0)) &&
  !isAboutWeight(heading)
    ? measureRank(heading, 100 + sidesIn(heading).length + heading.lengthUnits.length)
    : 0;

export const weightRank: Rank = (heading) => {
  if (!isAboutWeight(heading) || says(heading, 'stackable')) return 0;
  const isPerLength = heading.words.some((word) => /^(ft|foot|m|metre|meter)$/.test(word));
  if (isPerLength) return 0;
  const isNamed = says(heading, 'weight', 'gross', 'net');
  if (!isNamed && heading.unknownWords > 0) return 0;
  const basis = says(heading, 'total') ? -2 : says(heading, 'each', 'piece', 'pieces') ? 2 : 0;
  return measureRank(heading, 100 + basis + (heading.weightUnits.length > 0 ? 1 : 0) - (isNamed ? 0 : 1));
};

/** "No. of crates" and "# pcs" count things; "Crate no." names one. */
function startsWithNumber(heading: Heading): boolean {
  const isOfSeveral =
    says(heading, 'pieces', 'packages') || heading.words.includes('of') || heading.words.includes('de');
  return heading.tags[0] === 'number' && isOfSeveral;
}

/** The count of packages beats the count of what is in them: the sizes are the packages'. */
const qtyRank: Rank = (heading) => {
  if (isMeasure(heading) || says(heading, 'decoy', 'mark', 'description', 'stackable')) return 0;
  const isCount = says(heading, 'qty') || startsWithNumber(heading);
  if (
    heading.words.includes('per') ||
    /\/ ?(pkg|package|crate|case|box|ctn|carton|pallet)/i.test(heading.text)
  )
    return 0;
  if (says(heading, 'number') && !isCount) return 0;
  if (says(heading, 'packages') || (isCount && says(heading, 'package'))) return 30 - heading.unknownWords;
  if (isCount) return 20 + (says(heading, 'packed') ? 1 : 0) - Math.min(heading.unknownWords, 5);
  return says(heading, 'pieces') ? 10 : 0;
};

const markRank: Rank = (heading) => {
  if (isMeasure(heading) || says(heading, 'decoy', 'description', 'stackable', 'qty')) return 0;
  const isNumbered = says(heading, 'number', 'code');
  const rank = says(heading, 'mark')
    ? 60
    : isNumbered && says(heading, 'package', 'piece', 'packages')
      ? 50
      : says(heading, 'code') || (isNumbered && says(heading, 'item'))
        ? 40
        : says(heading, 'package', 'piece')
          ? 32
          : says(heading, 'item')
            ? 30
            : isNumbered
              ? 28
              : 0;
  return rank && Math.max(1, rank - 15 * heading.unknownWords);
};

const descriptionRank: Rank = (heading) =>
  says(heading, 'description') && !isMeasure(heading)
    ? Math.max(1, 10 - heading.unknownWords - (heading.words.includes('name') ? 0.5 : 0))
    : 0;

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

/** The order of the sides in a heading such as "W x H x D"; depth is whichever side is not named. */
export function sizeOrderOf(heading: Heading | undefined): Side[] {
  const named = heading ? sidesIn(heading) : [];
  const missing = SIDES.filter((side) => !named.includes(side));
  if (named.length === 2 && heading?.words.includes('t')) named.push('depth');
  return named.length === 3 ? named.map((side) => (side === 'depth' ? missing[0] : side)) : [...SIDES];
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
      const value = stated > 0 && suits(column) ? stated / (isEmpty(column) ? 1000 : 1) : 0;
      if (value > bestRank) [best, bestRank] = [column, value];
    });
    if (best !== null) taken.add(best);
    return best;
  };
  const holdsFigures = (column: number): boolean =>
    body.length === 0 || isEmpty(column) || body.some((row) => isFigure(cellAt(row, column)));

  const columns = { ...NO_COLUMNS };
  columns.weight = take(weightRank, holdsFigures) ?? take(weightRank);
  for (const side of SIDES) columns[side] = take(sideRank(side), holdsFigures) ?? take(sideRank(side));
  // The French write L for length and l for width.
  columns.width ??= take((heading) => (heading.words.includes('l') ? sideRank('length')(heading) : 0));
  const size = SIDES.every((side) => columns[side] !== null) ? null : take(sizeRank, holdsFigures);
  const spread = size === null ? [] : spreadSize(size, headings, body);
  const isWholeSize =
    size !== null &&
    (columns.length === null || spread[1] !== size || mostly(body, size, (cell) => splitSize(cell) !== null));
  if (isWholeSize) sizeOrderOf(headings[size]).forEach((side, i) => (columns[side] = spread[i]));
  for (const side of SIDES) columns[side] ??= take(sideRank('depth'));
  columns.height ??= take(sideRank('thickness'));
  const diameter = take(sideRank('diameter'));
  if (columns.length !== null || columns.height !== null)
    for (const side of SIDES) columns[side] ??= diameter;

  columns.stackable = take((heading) =>
    says(heading, 'stackable') && !isMeasure(heading) ? 1 / (1 + heading.unknownWords) : 0,
  );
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
