import { formatCount, formatWeight, TOLERANCE, type Units } from '../../model';
import { isNear } from '../columns/column-figures';
import { weightRank } from '../columns/column-ranks';
import type { DecimalMark } from '../figures/numbers';
import { UNIT_SIZE } from '../figures/units';
import { unitOfWritten } from '../form/kept-cells';
import { type Heading, says, unitIn } from '../header/heading';
import { type Layout, measuresIn, roughFigure, roughQty, type WeightBasis } from '../rows/row-cells';
import { COUNT_LABEL } from '../rows/row-labels';
import type { Table } from '../rows/tables';
import { lineColumns, statedBasis, weighingBy } from '../rows/weight-basis';
import { cellAt, rowText, type SheetRow, textAt } from '../sheet';
import type { ListTotals } from './totals';

/** What the list itself says that it adds up to. */
export interface StatedTotals {
  weightLb: number | null;
  /** The most that rounding its lines and its total can explain. */
  slackLb: number;
  pieces: number | null;
}

export const NO_TOTALS: StatedTotals = { weightLb: null, slackLb: 0, pieces: null };

const sum = (figures: number[]): number => figures.reduce((total, figure) => total + figure, 0);

/** Each way in which the list totals all of its pieces: by a row of its own, or by a subtotal after each section. */
function grandTotals({ pieces, totals }: Table): SheetRow[][] {
  if (pieces.length === 0) return [];
  const lastPiece = pieces[pieces.length - 1].number;
  const within = totals.filter((row) => row.number < lastPiece && row.number > pieces[0].number);
  const below = totals.filter((row) => row.number > lastPiece);
  if (within.length === 0) return below.map((row) => [row]);
  if (below.length > 1) return below.slice(1).map((row) => [row]);
  return below.flatMap((row) => [[row], [...within, row]]);
}

/** In pounds, one in the last place that the row's weight gives. */
function stepOf(row: SheetRow, layout: Layout, mark: DecimalMark): number {
  const written = measuresIn(row, layout).weight;
  const point = typeof written.cell === 'number' ? '.' : mark;
  const decimals = /^\d*/.exec(textAt(row, layout.columns.weight).split(point)[1] ?? '')?.[0].length ?? 0;
  return UNIT_SIZE[unitOfWritten('weight', written)] / 10 ** decimals;
}

/** Of net and gross totals, or of several ways to read them, the nearest is the one that the rows are meant to make. */
function nearest<Item extends { figure: number }>(items: Item[], target: number): Item | undefined {
  return items
    .filter(({ figure }) => figure > 0)
    .sort((a, b) => Math.abs(a.figure - target) - Math.abs(b.figure - target))[0];
}

/** "Total gross (kg)" beside "Gross each (kg)", but not beside "Net each (kg)". */
function isLineOf(own: Heading | undefined, other: Heading): boolean {
  if (!own || weightRank(other) === 0 || statedBasis(other) !== 'line' || other.isHidden) return false;
  const hasSameUnit = other.weightUnits.length === 0 || unitIn(other, true) === unitIn(own, true);
  return hasSameUnit && says(own, 'net') === says(other, 'net');
}

export function statedTotalsOf(table: Table, mark: DecimalMark, basis: WeightBasis): StatedTotals {
  const { headings, layout, pieces } = table;
  const ways = grandTotals(table);
  if (ways.length === 0 || layout.columns.weight === null) return NO_TOTALS;
  const counts = pieces.map((row) => roughQty(row, layout));
  const shares = basis === 'each' ? counts : counts.map(() => 1);
  const weights = pieces.map((row) => roughFigure(row, 'weight', layout, mark));
  const ourWeight = sum(weights.map((weight, i) => weight * shares[i]));

  const weightsIn = (column: number): { figure: number; step: number }[] => {
    const by = weighingBy(column, layout);
    return ways.map((rows) => ({
      figure: sum(rows.map((row) => roughFigure(row, 'weight', by, mark))),
      step: sum(rows.map((row) => stepOf(row, by, mark))),
    }));
  };
  // One wrong line keeps a column of totals from being proven, and is just what the check is for.
  const ownHeading = headings[layout.columns.weight];
  const lines =
    basis === 'line'
      ? []
      : [
          ...lineColumns(table, mark),
          ...[...headings.keys()].filter((column) => isLineOf(ownHeading, headings[column])),
        ].filter((column) => column !== layout.columns.weight);
  const isCarelessSum = ({ figure }: { figure: number }): boolean =>
    sum(shares) > shares.length && isNear(figure, sum(weights)) && !isNear(figure, ourWeight);
  const weight =
    nearest(lines.flatMap(weightsIn), ourWeight) ??
    nearest(
      weightsIn(layout.columns.weight).filter(
        (total) => statedBasis(ownHeading) !== 'each' || !isCarelessSum(total),
      ),
      ourWeight,
    );
  // A sheet drops the zeros of 8.00, so the finest line shows how all were rounded.
  const steps = pieces.filter((_, i) => weights[i] > 0).map((row) => stepOf(row, layout, mark));
  const lineStep = steps.reduce((finest, step) => Math.min(finest, step), steps[0] ?? 0);

  const countIn = (row: SheetRow): number =>
    Number(
      /^\d+\b/.exec(String(cellAt(row, layout.columns.qty)).replace(/[,.](?=\d{3})/, ''))?.[0] ??
        COUNT_LABEL.exec(rowText(row, ' : '))?.[1] ??
        0,
    );
  const count = nearest(
    ways.map((rows) => ({ figure: sum(rows.map(countIn)) })),
    sum(counts),
  );
  return {
    weightLb: weight?.figure ?? null,
    slackLb: weight ? (lineStep * sum(shares) + weight.step) / 2 + TOLERANCE : 0,
    pieces: count?.figure ?? null,
  };
}

export interface Differences {
  weight: string | null;
  pieces: string | null;
}

/** Where the pieces that were read do not make the list's own totals, in words. */
export function differencesFrom(stated: StatedTotals, read: ListTotals, units: Units): Differences {
  const than = (gap: number): string => (gap > 0 ? 'more' : 'less');
  const weightGap = (stated.weightLb ?? read.weightLb) - read.weightLb;
  const pieceGap = (stated.pieces ?? read.pieces) - read.pieces;
  return {
    weight:
      Math.abs(weightGap) > stated.slackLb
        ? `${formatWeight(Math.abs(weightGap), units)} ${than(weightGap)}`
        : null,
    pieces: pieceGap === 0 ? null : `${formatCount(Math.abs(pieceGap), 'piece')} ${than(pieceGap)}`,
  };
}

/** "The list's own total is 1 piece more and 20,000 lb more"; null where it agrees. */
export function describeDifferences({ pieces, weight }: Differences): string | null {
  const gaps = [pieces, weight].filter(Boolean);
  return gaps.length > 0 ? `The list's own total is ${gaps.join(' and ')}` : null;
}
