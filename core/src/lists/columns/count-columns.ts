import { PACKAGE_WORD, parseQty, roughCount } from '../figures/piece-fields';
import { type Heading, isAboutSize, says } from '../header/heading';
import { cellAt, mostly, type SheetRow } from '../sheet';
import { columnFigures, isNear } from './column-figures';
import { FITTINGS, isMeasure, isNumberOf, qtyRank, weightRank } from './column-ranks';
import type { Columns } from './columns';

/** Small whole numbers under these sort, date or describe the pieces. */
const NOT_A_COUNT = new RegExp(
  `^(${[
    'prio|load|truck|trailer|container|shipment|lot|batch|phase|stage|zone|level|floor|group|rev|page|sheet|line|seq|pos|class|order|tier|lkw',
    'drop|stop|dest|area|bay|building|site|plant|system|release|status|type|categ|grade|version|drawing|dwg|job|project|contract|invoice|po$',
    'year|month|week|day|date|hour|time|quarter|arriv|deliver|eta$|etd$|due$|monat|woche|jahr|mes$|mois|.*[月年日]',
    'crew|volt|power|hp$|kw$|kva$|rpm|amp|pressure|temp|gauge|rating|haz|imo$|handling|stack|percent',
  ].join('|')})`,
);
const COUNTED_PACKAGES = new RegExp(`^\\d+ ?${PACKAGE_WORD}\\.?$`, 'i');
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
    heading.isHidden ||
    FITTINGS.test(heading.text) ||
    isMeasure(heading) ||
    isAboutSize(heading) ||
    heading.lengthUnits.length > 0 ||
    says(heading, 'decoy', 'mark', 'code', 'item', 'stackable') ||
    (says(heading, 'number') && heading.words.length > 1 && !isNumberOf(heading));
  return !isOtherwise && !heading.words.some((word) => NOT_A_COUNT.test(word));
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
  // A "Pkg" of 1 on every row is the count, and there is no other to look for.
  const isOneEach = (heading: Heading, column: number): boolean =>
    says(heading, 'package') && body.length > 1 && body.every((row) => String(cellAt(row, column)) === '1');
  if (headings.some(isOneEach)) return null;
  const possible = countLikeColumns(columns, headings, body).find(
    ({ column, counts }) => isNumberOf(headings[column]) || !isNumbering(counts, headings[column]),
  );
  return possible?.column ?? null;
}

/** The columns that multiply the weight into another weight column, or another into it, whatever their headings. */
function provenCountColumns(columns: Columns, headings: Heading[], body: SheetRow[]): number[] {
  const weights = headings.flatMap((heading, column) =>
    weightRank(heading) > 0 ? { column, figures: columnFigures('weight', column, headings, body) } : [],
  );
  const pairs = weights
    .flatMap((each) => weights.map((line) => ({ each, line })))
    .filter(
      ({ each, line }) =>
        each !== line && (columns.qty === null || [each.column, line.column].includes(columns.weight ?? -1)),
    );
  if (pairs.length === 0) return [];
  return countLikeColumns({ ...columns, qty: null }, headings, body)
    .map(({ column }) => column)
    .filter((column) =>
      pairs.some(({ each, line }) =>
        body.every(
          (row, i) =>
            line.figures[i] > 0 && isNear(each.figures[i] * roughCount(cellAt(row, column)), line.figures[i]),
        ),
      ),
    );
}

/** The figures correct the headings' choice of a quantity, but never trade a count of packages for one of their contents. */
export function settleCountColumn(columns: Columns, headings: Heading[], sample: SheetRow[]): number | null {
  const body = sample.filter((row) => cellAt(row, columns.length) !== '');
  const countsPackages = (column: number | null): boolean =>
    column !== null &&
    ((qtyRank(headings[column]) > 0 && says(headings[column], 'package', 'packages')) ||
      mostly(body, column, (cell) => COUNTED_PACKAGES.test(String(cell))));
  const headed = countsPackages(columns.qty)
    ? columns.qty
    : ([...headings.keys()].find(
        (column) => !headings[column].isHidden && column !== columns.description && countsPackages(column),
      ) ?? columns.qty);
  const proven = provenCountColumns(columns, headings, body).filter(
    (column) => countsPackages(column) || !countsPackages(headed),
  );
  return headed !== null && proven.includes(headed) ? headed : (proven[0] ?? headed);
}

/** The column that numbers the cases, as "Case no." does; the mark's before any other. */
export function findPackageColumn(columns: Columns, headings: Heading[]): number | null {
  const numbersPackages = (column: number): boolean => {
    const heading = headings[column];
    const isNumber = column === columns.mark || (says(heading, 'number') && qtyRank(heading) === 0);
    return heading.unknownWords === 0 && isNumber && (says(heading, 'package') || /箱号/.test(heading.text));
  };
  return (
    [...(headings[columns.mark ?? -1] ? [columns.mark as number] : []), ...headings.keys()].find(
      numbersPackages,
    ) ?? null
  );
}
