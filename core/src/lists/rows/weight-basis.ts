import { isNear } from '../columns/column-figures';
import { weightRank } from '../columns/column-ranks';
import type { DecimalMark } from '../figures/numbers';
import { parseFigure, SIDES } from '../figures/piece-fields';
import { settleTons, type Unit, UNIT_SIZE } from '../figures/units';
import { type Heading, says, unitIn } from '../header/heading';
import { cellAt, type SheetRow } from '../sheet';
import { type Layout, roughFigure, roughQty, type WeightBasis } from './row-cells';
import type { Table } from './tables';

const SAMPLE_ROWS = 30;
const VOLUME = /vol|cbm|cft|cub|cu\.? ?(ft|m)|(m|ft)[3³]|meas|[体體][积積]|объ/i;
/** Volumes are rounded more coarsely than weights. */
const VOLUME_TOLERANCE = 0.05;

export function statedBasis(heading: Heading | undefined): WeightBasis | null {
  if (!heading) return null;
  if (says(heading, 'total'))
    return /\b(each|ea|unit|per (piece|pc))\b/i.test(heading.text) ? 'each' : 'line';
  const isPerPiece =
    says(heading, 'each', 'piece', 'pieces') ||
    /\/ ?(pcs|stk|stück|pkg|package|crate|case)/i.test(heading.text);
  return isPerPiece ? 'each' : null;
}

export function multiplesIn(pieces: SheetRow[], layout: Layout): SheetRow[] {
  return pieces.filter((row) => roughQty(row, layout) > 1).slice(0, SAMPLE_ROWS);
}

export function weighingBy(column: number, layout: Layout): Layout {
  return { ...layout, columns: { ...layout.columns, weight: column } };
}

/** The columns, however they are headed, that hold the weight times the quantity. */
export function lineColumns({ headings, layout, pieces }: Table, mark: DecimalMark): number[] {
  const several = multiplesIn(pieces, layout);
  const multiples = (several.length > 0 ? several : pieces.slice(0, SAMPLE_ROWS)).filter(
    (row) => roughFigure(row, 'weight', layout, mark) > 0,
  );
  if (multiples.length === 0) return [];
  return [...headings.keys()].filter((column) => {
    const other = weighingBy(column, layout);
    return multiples.every((row) =>
      isNear(
        roughFigure(row, 'weight', other, mark),
        roughFigure(row, 'weight', layout, mark) * roughQty(row, layout),
      ),
    );
  });
}

function hasLineColumn(table: Table, mark: DecimalMark): boolean {
  return multiplesIn(table.pieces, table.layout).length === 0 || lineColumns(table, mark).length > 0;
}

/** Whether a line's total weight is far below its weight each times its quantity, which then counts something else. */
export function totalBeliesQty(table: Table, mark: DecimalMark): boolean {
  const { headings, layout, pieces } = table;
  const own: Heading | undefined = headings[layout.columns.weight ?? -1];
  if (statedBasis(own) !== 'each' || hasLineColumn(table, mark)) return false;
  return headings.some(
    (heading, column) =>
      weightRank(heading) > 0 &&
      statedBasis(heading) === 'line' &&
      multiplesIn(pieces, layout).every((row) => {
        const [each, line] = [layout, weighingBy(column, layout)].map((by) =>
          roughFigure(row, 'weight', by, mark),
        );
        const packages = Math.round(line / each);
        return packages >= 1 && isNear(each * packages, line);
      }),
  );
}

/** The heading of a column that holds each row's volume times its quantity, in cubic metres or feet. */
function lineVolumeHeading({ headings, layout, pieces }: Table, mark: DecimalMark): Heading | undefined {
  const multiples = multiplesIn(pieces, layout);
  const volumes = multiples.map((row) =>
    SIDES.reduce((volume, side) => volume * roughFigure(row, side, layout, mark), roughQty(row, layout)),
  );
  const holdsVolumes = (column: number, unit: Unit): boolean =>
    multiples.every((row, i) => {
      const stated = parseFigure('length', cellAt(row, column), 'in', mark);
      return 'value' in stated && isNear(stated.value * UNIT_SIZE[unit] ** 3, volumes[i], VOLUME_TOLERANCE);
    });
  return headings.find(
    ({ text }, column) =>
      VOLUME.test(text) && multiples.length > 0 && (holdsVolumes(column, 'm') || holdsVolumes(column, 'ft')),
  );
}

/** Beside "Unit net weight", a plain "Gross weight" that grows with the quantity is the line's. */
function basisBySibling({ headings, layout, pieces }: Table, mark: DecimalMark): WeightBasis | null {
  const multiples = multiplesIn(pieces, layout);
  const column = headings.findIndex(
    (heading, i) => i !== layout.columns.weight && weightRank(heading) > 0 && statedBasis(heading),
  );
  if (column < 0) return null;
  const unit = unitIn(headings[column], true);
  const sibling: Layout = {
    ...layout,
    columns: { ...layout.columns, weight: column },
    units: { ...layout.units, weight: settleTons(unit, layout.hasMetricSizes) ?? layout.units.weight },
  };
  const isSiblingEach = statedBasis(headings[column]) === 'each';
  const lineRows = multiples.filter((row) => {
    const qty = roughQty(row, layout);
    const siblingLine = roughFigure(row, 'weight', sibling, mark) * (isSiblingEach ? qty : 1);
    return siblingLine > 0 && roughFigure(row, 'weight', layout, mark) >= siblingLine * 0.98;
  });
  return multiples.length > 0 && lineRows.length === multiples.length ? 'line' : 'each';
}

/** 'line' where the list's total counts each row's weight once, and 'each' where it counts it for every piece. */
function basisOfTotal({ layout, pieces, totals }: Table, mark: DecimalMark): WeightBasis | null {
  if (totals.length === 0) return null;
  const weights = pieces.map((row) => roughFigure(row, 'weight', layout, mark));
  const plain = weights.reduce((sum, weight) => sum + weight, 0);
  const extended = weights.reduce((sum, weight, i) => sum + weight * roughQty(pieces[i], layout), 0);
  const stated = totals.map((row) => roughFigure(row, 'weight', layout, mark));
  if (stated.some((total) => total > 0 && isNear(total, plain) && !isNear(total, extended))) return 'line';
  return stated.some((total) => total > 0 && isNear(total, extended)) ? 'each' : null;
}

/** Whether the list itself multiplies a row's size or weight by its quantity, or gives the weight for each. */
export function showsWholePieces(table: Table, mark: DecimalMark): boolean {
  return (
    statedBasis(table.headings[table.layout.columns.weight ?? -1]) === 'each' ||
    hasLineColumn(table, mark) ||
    lineVolumeHeading(table, mark) !== undefined ||
    basisOfTotal(table, mark) === 'each'
  );
}

/**
 * Each, unless the list shows otherwise: that errs on the heavy side. A total that ignores quantities may be
 * a careless sum, and a volume for the line may stand beside a weight each, so either alone gives null: unknown.
 */
export function findWeightBasis(
  table: Table,
  mark: DecimalMark,
): { basis: WeightBasis | null; isInferred: boolean } {
  const heading: Heading | undefined = table.headings[table.layout.columns.weight ?? -1];
  const stated = statedBasis(heading);
  if (stated) return { basis: stated, isInferred: false };
  const shown = hasLineColumn(table, mark) ? 'each' : basisBySibling(table, mark);
  if (shown) return { basis: shown, isInferred: true };
  const totalled = basisOfTotal(table, mark);
  const volume = totalled === 'each' ? undefined : lineVolumeHeading(table, mark);
  const signsOfLine = [totalled === 'line', !!volume && !says(volume, 'total')];
  // Lists give a run of cases its weight either way.
  if (table.layout.countsRuns && !totalled) return { basis: null, isInferred: true };
  return {
    basis: signsOfLine.every(Boolean) ? 'line' : signsOfLine.some(Boolean) ? null : 'each',
    isInferred: true,
  };
}
