import {
  columnLetter,
  type ColumnUnit,
  FEET_AND_INCHES,
  LENGTH_UNITS,
  type Mapping,
  OWN_HEADER_ROW,
  rowText,
  type Sheet,
  WEIGHT_UNITS,
} from '@truckload/core/lists';

import type { Option } from '@/ui';

/** A dropdown's value for no column, or no header. */
const NONE = 'none';
export const LINE_BY_LINE = 'Read line by line';
const HEADER_CHOICES = 60;
const LABEL_LENGTH = 60;

const UNIT_NAMES: Record<ColumnUnit, string> = {
  in: 'Inches',
  ft: 'Feet',
  mm: 'Millimetres',
  cm: 'Centimetres',
  m: 'Metres',
  [FEET_AND_INCHES]: 'Feet, then a column of inches',
  lb: 'Pounds',
  kg: 'Kilograms',
  t: 'Tonnes (1,000 kg)',
  ton: 'Short tons (2,000 lb)',
  lt: 'Long tons (2,240 lb)',
  kip: 'Kips (1,000 lb)',
};

function unitOptions<Unit extends ColumnUnit>(units: readonly Unit[]): Option<Unit>[] {
  return units.map((value) => ({ value, label: UNIT_NAMES[value] }));
}

export const LENGTH_OPTIONS = unitOptions(LENGTH_UNITS);
export const SIDE_OPTIONS = unitOptions([...LENGTH_UNITS, FEET_AND_INCHES]);
export const WEIGHT_OPTIONS = unitOptions(WEIGHT_UNITS);

export const DECIMAL_OPTIONS = [
  { value: '.', label: 'Point: 1,250.5' },
  { value: ',', label: 'Comma: 1.250,5' },
] as const;

export const BASIS_OPTIONS = [
  { value: 'each', label: 'One piece' },
  { value: 'line', label: 'The whole line' },
] as const;

export const RUN_OPTIONS = [
  { value: 'several', label: 'That many packages' },
  { value: 'one', label: 'One package' },
] as const;

export function countOptions(column: number): Option<string>[] {
  return [
    { value: NONE, label: 'One piece' },
    { value: String(column), label: `As many as in ${columnLetter(column)}` },
  ];
}

export function toOption(place: number | null): string {
  return place === null ? NONE : String(place);
}

export function fromOption(value: string): number | null {
  return value === NONE ? null : Number(value);
}

export function columnLabel({ columnNames }: Mapping, column: number): string {
  return [columnLetter(column), columnNames[column]?.slice(0, LABEL_LENGTH)].filter(Boolean).join(': ');
}

export function columnOptions(mapping: Mapping): Option<string>[] {
  const columns = mapping.columnNames.map((_, column) => ({
    value: String(column),
    label: columnLabel(mapping, column),
  }));
  return [{ value: NONE, label: 'No column' }, ...columns];
}

export function headerOptions(sheet: Sheet, { headerRow }: Mapping): Option<string>[] {
  const rows = sheet.rows
    .filter((row, i) => i < HEADER_CHOICES || row.number === headerRow)
    .map((row) => ({
      value: String(row.number),
      label:
        row.number === OWN_HEADER_ROW
          ? LINE_BY_LINE
          : `Row ${row.number}: ${rowText(row, ', ').slice(0, LABEL_LENGTH)}`,
    }));
  return [{ value: NONE, label: 'No header' }, ...rows];
}
