import type { Respell } from '../columns/cell-spellings';
import { type ColumnUnit, FEET_AND_INCHES, unitInCell } from '../columns/column-units';
import type { Columns } from '../columns/columns';
import type { Reversals } from '../columns/handling-columns';
import type { DecimalMark } from '../figures/numbers';
import {
  byMeasure,
  type MeasureField,
  parseFigure,
  type ReachField,
  roughCount,
  type Side,
} from '../figures/piece-fields';
import { packagesIn } from '../figures/runs';
import { splitSize } from '../figures/size-cell';
import { settleTons, type Unit } from '../figures/units';
import { type Cell, cellAt, type SheetRow, textAt } from '../sheet';

/** Whether a row's weight is that of one piece, or of its whole quantity. */
export type WeightBasis = 'each' | 'line';

/** Where a table keeps each field, and in what unit. */
export interface Layout {
  columns: Columns;
  /** What a bare number means; null where the list does not say. */
  units: Record<MeasureField, ColumnUnit | null>;
  /** The column that gives each row's unit, where one does. `units` then serves its blanks. */
  unitColumns: Record<MeasureField, number | null>;
  respell: Record<MeasureField, Respell | null>;
  sizeOrder: readonly Side[];
  reachUnits: Record<ReachField, Unit | null>;
  reversals: Reversals;
  hasMetricSizes: boolean;
  /** The column headed "Case no." or the like. With one, other cells may be about a case's contents. */
  packageColumn: number | null;
  /** The quantity's heading says that it counts packages. */
  countsPackages: boolean;
  /** A row numbered 1-4 is four packages. */
  countsRuns: boolean;
}

export interface Written {
  cell: Cell;
  unit: Unit | null;
}

export function isSizeInOneCell({ length, width, height }: Columns): boolean {
  return length !== null && length === width && length === height;
}

function joinFeetAndInches(feet: Cell, inches: Cell): Written {
  if (inches === '' || inches === '-') return { cell: feet, unit: 'ft' };
  return { cell: `${String(feet).replace(/'$/, '') || 0}' ${String(inches).replace(/"$/, '')}"`, unit: 'ft' };
}

/** The four measures of a row as they are written. A size that does not split in three is kept whole in each. */
export function measuresIn(row: SheetRow, layout: Layout): Record<MeasureField, Written> {
  const { columns, units, unitColumns } = layout;
  const size = isSizeInOneCell(columns) ? splitSize(cellAt(row, columns.length), layout.sizeOrder) : null;
  return byMeasure((field) => {
    const column = columns[field];
    const raw = size && field !== 'weight' ? size[field] : cellAt(row, column);
    const cell = layout.respell[field]?.(raw) ?? raw;
    const unit = units[field];
    if (unit === FEET_AND_INCHES)
      return joinFeetAndInches(cell, cellAt(row, column === null ? null : column + 1));
    if (unitColumns[field] === null) return { cell, unit };
    const rowUnit = unitInCell(cellAt(row, unitColumns[field]));
    return { cell, unit: rowUnit === 'tons' ? unit : (settleTons(rowUnit, layout.hasMetricSizes) ?? unit) };
  });
}

/** A CG or a bearing length as it is written. Of a CG given three ways, as a size is, the first is along the piece. */
export function reachIn(row: SheetRow, field: ReachField, layout: Layout): Written {
  const cell = cellAt(row, layout.columns[field]);
  return {
    cell: (cell !== '' && splitSize(cell, layout.sizeOrder)?.length) || cell,
    unit: layout.reachUnits[field] ?? (cell === '' ? null : measuresIn(row, layout).length.unit),
  };
}

/** A row's figure for comparing with those of other rows, in whatever unit; 0 where it has none. */
export function roughFigure(row: SheetRow, field: MeasureField, layout: Layout, mark: DecimalMark): number {
  const { cell, unit } = measuresIn(row, layout)[field];
  const measure = parseFigure(field, cell, unit ?? (field === 'weight' ? 'lb' : 'in'), mark);
  return 'value' in measure ? measure.value : 0;
}

/** The number of the row's case, or else its mark. */
export function packageOf(row: SheetRow, { packageColumn, columns }: Layout): string {
  return textAt(row, packageColumn ?? columns.mark);
}

export function qtyIn(row: SheetRow, layout: Layout): Cell {
  return layout.countsRuns ? packagesIn(packageOf(row, layout)) : cellAt(row, layout.columns.qty);
}

export function roughQty(row: SheetRow, layout: Layout): number {
  return roughCount(qtyIn(row, layout));
}
