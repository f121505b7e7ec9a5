import { type Choices, columnOf, LENGTH_UNITS, WEIGHT_UNITS } from '@truckload/core/lists';

export interface ListOptions extends Omit<Choices, 'headerRow' | 'units'> {
  sheet?: string;
}

export const LIST_USAGE = `To say what a list does not:
  --length-unit ${LENGTH_UNITS.join('|')}
  --weight-unit ${WEIGHT_UNITS.join('|')}
  --decimal-mark point|comma
  --weight-per each|line
  --qty-column LETTER|none
  --runs several|one     how many packages a row numbered like 1-4 is
  --group-column LETTER|none
  --piece-rows 7,12      skipped rows that are pieces
  --sheet NAME`;

const text = { type: 'string' } as const;

/** For `parseArgs`. */
export const LIST_FLAGS = {
  'length-unit': text,
  'weight-unit': text,
  'decimal-mark': text,
  'weight-per': text,
  'qty-column': text,
  runs: text,
  'group-column': text,
  'piece-rows': text,
  sheet: text,
};
type Flag = keyof typeof LIST_FLAGS;

export function listOptionsOf(values: Partial<Record<Flag, string>>): ListOptions {
  function oneOf<Choice extends string>(flag: Flag, choices: readonly Choice[]): Choice | undefined {
    const value = values[flag];
    const choice = choices.find((candidate) => candidate === value?.toLowerCase());
    if (value !== undefined && !choice)
      throw new Error(`--${flag} must be one of ${choices.join(', ')}, not "${value}".`);
    return choice;
  }

  function columnFor(field: 'qty' | 'group'): ListOptions['columns'] {
    const value = values[`${field}-column`];
    if (value === undefined) return {};
    if (value.toLowerCase() === 'none') return { [field]: null };
    if (/^[a-z]{1,2}$/i.test(value)) return { [field]: columnOf(value) };
    throw new Error(`--${field}-column must be a column's letter or none, not "${value}".`);
  }

  const rows = values['piece-rows'];
  if (rows !== undefined && !/^\d+(, ?\d+)*$/.test(rows))
    throw new Error(`--piece-rows must be row numbers with commas between them, not "${rows}".`);
  const decimalMark = oneOf('decimal-mark', ['point', 'comma']);
  return {
    sheet: values.sheet,
    columns: { ...columnFor('qty'), ...columnFor('group') },
    lengthUnit: oneOf('length-unit', LENGTH_UNITS),
    weightUnit: oneOf('weight-unit', WEIGHT_UNITS),
    weightBasis: oneOf('weight-per', ['each', 'line']),
    decimalMark: decimalMark && (decimalMark === 'point' ? '.' : ','),
    runs: oneOf('runs', ['several', 'one']),
    pieceRows: rows?.split(',').map(Number),
  };
}
