import { parseQty, roughCount } from '../figures/piece-fields';
import { type Heading, isAboutSize, says } from '../header/heading';
import { cellAt, type SheetRow } from '../sheet';
import { columnFigures, isNear } from './column-figures';
import { isMeasure, weightRank } from './column-ranks';
import type { Columns } from './columns';

/** Small whole numbers under these sort or group the pieces. */
const GROUPING =
  /^(prio|load|truck|trailer|container|shipment|lot|batch|phase|stage|zone|level|floor|group|rev|week|day|page|sheet|line|seq|pos|class|order|tier|lkw)/;
/** Counts repeat, so this many numbers that nearly all differ are names. */
const FEWEST_NAMES = 8;
const DISTINCT_SHARE = 0.8;

/** 1, 2, 3 or 10, 20, 30. Several rows may share a package's number. */
function isNumbering(numbers: number[], heading: Heading): boolean {
  const steps = numbers.slice(1).map((number, i) => number - numbers[i]);
  const leastStep = says(heading, 'package') ? 0 : 1;
  const rises = says(heading, 'number', 'package') && steps.every((step) => step >= leastStep);
  // Each section may start again from 1.
  const runsOn = steps.filter((step) => step === 1 || step === 10).length * 3 > steps.length * 2;
  return (
    rises ||
    runsOn ||
    (numbers.length >= FEWEST_NAMES && new Set(numbers).size > numbers.length * DISTINCT_SHARE)
  );
}

function mayHeadCounts(heading: Heading): boolean {
  if (heading.words.join() === 'amount') return true;
  const isOtherwise =
    isMeasure(heading) ||
    isAboutSize(heading) ||
    heading.lengthUnits.length > 0 ||
    says(heading, 'decoy', 'mark', 'code', 'item', 'stackable') ||
    (says(heading, 'number') && heading.words.length > 1);
  return !isOtherwise && !heading.words.some((word) => GROUPING.test(word));
}

/** The unused columns whose cells all read as counts, each with those counts. */
function countLikeColumns(
  columns: Columns,
  headings: Heading[],
  body: SheetRow[],
): { column: number; counts: number[] }[] {
  const used = Object.values({ ...columns, mark: null });
  return headings.flatMap((heading, column) => {
    if (used.includes(column) || !mayHeadCounts(heading)) return [];
    const cells = body.map((row) => cellAt(row, column)).filter((cell) => cell !== '');
    const counts = cells.every((cell) => 'value' in parseQty(cell)) ? cells.map(roughCount) : [];
    return counts.some((count) => count > 1) ? { column, counts } : [];
  });
}

/** Where no heading says "quantity": a column that holds what could be counts, such as "No." or "Amount". */
export function possibleCountColumn(columns: Columns, headings: Heading[], body: SheetRow[]): number | null {
  const possible = countLikeColumns(columns, headings, body).find(
    ({ column, counts }) => !isNumbering(counts, headings[column]),
  );
  return possible?.column ?? null;
}

/** The column that multiplies one weight column into another, whatever its heading. */
export function provenCountColumn(columns: Columns, headings: Heading[], sample: SheetRow[]): number | null {
  const body = sample.filter((row) => cellAt(row, columns.length) !== '');
  const weights = headings.flatMap((heading, column) =>
    weightRank(heading) > 0 ? [columnFigures('weight', column, headings, body)] : [],
  );
  const multiplies = ({ column }: { column: number }): boolean =>
    weights.some((each) =>
      weights.some((line) =>
        body.every((row, i) => line[i] > 0 && isNear(each[i] * roughCount(cellAt(row, column)), line[i])),
      ),
    );
  return countLikeColumns(columns, headings, body).find(multiplies)?.column ?? null;
}
