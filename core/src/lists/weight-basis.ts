import { weightRank } from './columns';
import { type Heading, says, unitIn } from './heading';
import type { DecimalMark } from './numbers';
import { parseFigure } from './piece-fields';
import { type Layout, measuresIn, roughFigure, roughQty, type WeightBasis } from './row-cells';
import { isNear } from './row-kinds';
import type { SheetRow } from './sheet';
import type { Unit } from './units';

export interface Table {
  headings: Heading[];
  layout: Layout;
  pieces: SheetRow[];
  totals: SheetRow[];
}

const SAMPLE_ROWS = 30;

function statedBasis(heading: Heading | undefined): WeightBasis | null {
  if (!heading) return null;
  if (says(heading, 'total')) return 'line';
  const isPerPiece =
    says(heading, 'each', 'piece') || /\/ ?(pcs|stk|stück|pkg|package|crate|case)/i.test(heading.text);
  return isPerPiece ? 'each' : null;
}

/** Beside "Unit net weight", a plain "Gross weight" that grows with the quantity is the line's. */
function basisBySibling({ headings, layout, pieces }: Table, mark: DecimalMark): WeightBasis | null {
  const multiples = pieces.filter((row) => roughQty(row, layout) > 1).slice(0, SAMPLE_ROWS);
  const column = headings.findIndex(
    (heading, i) => i !== layout.columns.weight && weightRank(heading) > 0 && statedBasis(heading),
  );
  if (column < 0) return null;
  const unit = unitIn(headings[column], true);
  const sibling: Layout = {
    ...layout,
    columns: { ...layout.columns, weight: column },
    units: { ...layout.units, weight: unit && unit !== 'tons' ? (unit as Unit) : layout.units.weight },
  };
  const isSiblingEach = statedBasis(headings[column]) === 'each';
  const lineRows = multiples.filter((row) => {
    const qty = roughQty(row, layout);
    const siblingLine = roughFigure(row, 'weight', sibling, mark) * (isSiblingEach ? qty : 1);
    return siblingLine > 0 && roughFigure(row, 'weight', layout, mark) >= siblingLine * 0.98;
  });
  return multiples.length > 0 && lineRows.length === multiples.length ? 'line' : 'each';
}

/** A total that is the plain sum of the column counts each row once, so the rows hold whole lines. */
function basisByTotal({ layout, pieces, totals }: Table, mark: DecimalMark): WeightBasis | null {
  if (totals.length === 0 || pieces.every((row) => roughQty(row, layout) === 1)) return null;
  const weights = pieces.map((row) => roughFigure(row, 'weight', layout, mark));
  const plain = weights.reduce((sum, weight) => sum + weight, 0);
  const extended = weights.reduce((sum, weight, i) => sum + weight * roughQty(pieces[i], layout), 0);
  const stated = totals.map((row) => roughFigure(row, 'weight', layout, mark));
  return stated.some((total) => total > 0 && isNear(total, plain) && !isNear(total, extended))
    ? 'line'
    : null;
}

/** Each, unless the list shows otherwise: taking a line's weight for one piece errs on the heavy side. */
export function findWeightBasis(
  table: Table,
  mark: DecimalMark,
): { basis: WeightBasis; isInferred: boolean } {
  const stated = statedBasis(table.headings[table.layout.columns.weight ?? -1]);
  const basis = stated ?? basisBySibling(table, mark) ?? basisByTotal(table, mark) ?? 'each';
  return { basis, isInferred: stated === null };
}

/** The weight on the list's own grand total, in pounds. Subtotals, and a sum of weights each, are not that. */
export function statedWeightOf(
  { headings, layout, pieces, totals }: Table,
  mark: DecimalMark,
): number | null {
  const total = totals[totals.length - 1];
  if (!total || pieces.some((row) => row.number > total.number)) return null;
  const isEach = statedBasis(headings[layout.columns.weight ?? -1]) === 'each';
  const isSubtotal = totals.length > 1 && pieces.some((row) => row.number > totals[totals.length - 2].number);
  const { cell, unit } = measuresIn(total, layout).weight;
  const weight = parseFigure('weight', cell, unit, mark);
  return 'value' in weight && !isEach && !isSubtotal ? weight.value : null;
}
