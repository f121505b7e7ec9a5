import type { DecimalMark } from '../figures/numbers';
import { byMeasure, type MeasureField, type ReachField, SIDES } from '../figures/piece-fields';
import { type LengthUnit, settleTons, type Unit, type WeightUnit } from '../figures/units';
import { type Heading, says, unitIn } from '../header/heading';
import type { Layout, WeightBasis } from '../rows/row-cells';
import type { SheetRow } from '../sheet';
import { respellingTons, respellingUnder } from './cell-spellings';
import {
  type ColumnUnit,
  FEET_AND_INCHES,
  findUnitColumn,
  hasMetricSizes,
  sharedSideUnit,
  siblingWeightUnit,
  sideUnit,
  type StatedUnits,
} from './column-units';
import { type Columns, columnsByPosition, findColumns } from './columns';
import { findPackageColumn, settleCountColumn } from './count-columns';
import { reversalsUnder } from './handling-columns';
import { columnPastPacking } from './packing-columns';
import { sizeOrderIn } from './size-order';

/** What the user has settled. Whatever is absent is proposed from the list. */
export interface Choices {
  /** The number of the header's last row; null for a list without a header. */
  headerRow?: number | null;
  columns?: Partial<Columns>;
  units?: Partial<Record<MeasureField, ColumnUnit>>;
  /** For the columns whose unit the list does not state. */
  lengthUnit?: LengthUnit;
  weightUnit?: WeightUnit;
  decimalMark?: DecimalMark;
  weightBasis?: WeightBasis;
  /** How many packages a row numbered like 1-4 is. */
  runs?: 'one' | 'several';
  /** The numbers of rows that are pieces, though the reader would skip them. */
  pieceRows?: number[];
}

export function chosenWeightUnit({ units, weightUnit }: Choices): WeightUnit | undefined {
  return (units?.weight as WeightUnit | undefined) ?? weightUnit;
}

function isMetricLayout(layout: Pick<Layout, 'units' | 'columns'>, sample: SheetRow[]): boolean {
  return hasMetricSizes(
    SIDES.map((side) => layout.units[side]),
    layout.columns,
    sample,
  );
}

/** By the headings, then as the figures correct them, then as the user does. */
function settleColumns(headings: Heading[], sample: SheetRow[], chosen: Choices['columns']): Columns {
  if (headings.length === 0) return { ...columnsByPosition(sample), ...chosen };
  const headed = findColumns(headings, sample);
  headed.qty = settleCountColumn(headed, headings, sample);
  const measures = byMeasure((field) => columnPastPacking(field, headed, headings, sample));
  const columns = { ...headed, ...measures, ...chosen };
  return columns.mark === columns.qty ? { ...columns, mark: null, ...chosen } : columns;
}

/** A unit comes from the user, else the heading, a unit column, its fellow columns, or a note; never from a guess. */
export function proposeLayout(
  headings: Heading[],
  sample: SheetRow[],
  notes: StatedUnits,
  choices: Choices,
): Layout {
  const columns = settleColumns(headings, sample, choices.columns);
  const headingOf = (column: number | null): Heading | undefined => headings[column ?? -1];
  const weightHeading = headingOf(columns.weight);
  const weightWord = weightHeading ? unitIn(weightHeading, true) : null;
  const stated = byMeasure((field) =>
    field === 'weight' ? null : sideUnit(field, columns, headings, sample),
  );
  const unitColumns = byMeasure((field) => {
    const column = columns[field];
    const isSettled = choices.units?.[field] ?? (field === 'weight' ? weightWord : stated[field]);
    return column === null || isSettled ? null : findUnitColumn(field, column, headings, sample);
  });

  const shared = sharedSideUnit(SIDES.map((side) => stated[side])) ?? (notes.length as LengthUnit | null);
  const units = byMeasure((field): ColumnUnit | null => {
    // "Length (mm / in)" is not silent but unclear, so nothing else may answer for it.
    const isUnclear = (headingOf(columns[field])?.lengthUnits.length ?? 0) > 0;
    const implied = isUnclear || unitColumns[field] !== null ? null : shared;
    return choices.units?.[field] ?? stated[field] ?? implied ?? choices.lengthUnit ?? null;
  });
  const isMetricList = isMetricLayout({ units, columns }, sample);
  const noted =
    weightHeading?.weightUnits.length || unitColumns.weight !== null
      ? null
      : settleTons(notes.weight ?? siblingWeightUnit(columns, headings, sample), isMetricList);

  units.weight =
    choices.units?.weight ?? settleTons(weightWord, isMetricList) ?? noted ?? choices.weightUnit ?? null;

  const reachUnit = (field: ReachField): Unit | null => {
    const heading = headingOf(columns[field]);
    const own = heading && (unitIn(heading, false) as Unit | null);
    return own ?? (units.length === FEET_AND_INCHES ? 'ft' : units.length);
  };

  const qtyHeading = headingOf(columns.qty);
  const respell = byMeasure((field) => respellingUnder(headingOf(columns[field]), field === 'weight'));
  respell.weight ??= respellingTons(chosenWeightUnit(choices), isMetricList);
  return {
    columns,
    units,
    unitColumns,
    respell,
    hasMetricSizes: isMetricList,
    sizeOrder: sizeOrderIn(headingOf(columns.length)) ?? notes.sizeOrder ?? SIDES,
    reachUnits: { cg: reachUnit('cg'), bearing: reachUnit('bearing') },
    reversals: reversalsUnder((field) => headingOf(columns[field])),
    packageColumn: findPackageColumn(columns, headings),
    countsPackages: !!qtyHeading && says(qtyHeading, 'package', 'packages'),
    countsRuns: choices.runs === 'several' && columns.qty === null,
  };
}
