import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { columnOf, LENGTH_UNITS, WEIGHT_UNITS } from '@truckload/core/lists';
import { LONGER_EFFORT } from '@truckload/core/planner';

import type { ListOptions } from '../list-file';

const MAX_EFFORT = 1000;

export const USAGE = `Usage: truckload stack [options] FILE...

Plans packing lists (.csv, .txt, .xlsx) on the open-deck starter trucks, or jobs (.json) on their own.

  --json                 print each plan as one line of JSON
  --pieces               print the list as it was read, in inches and pounds, and plan nothing
  --effort N             search N times as long, from 1 to ${MAX_EFFORT}; the app's Search longer is ${LONGER_EFFORT}
  --xlsx OUT.xlsx        also write the plan's workbook
  --bills OUT.html       also write its bills of lading

To say what a list does not:
  --length-unit ${LENGTH_UNITS.join('|')}
  --weight-unit ${WEIGHT_UNITS.join('|')}
  --decimal-mark point|comma
  --weight-per each|line
  --qty-column LETTER|none
  --sheet NAME`;

export interface StackOptions {
  files: string[];
  help: boolean;
  json: boolean;
  pieces: boolean;
  effort: number;
  xlsxPath?: string;
  billsPath?: string;
  list: ListOptions;
}

function oneOf<Choice extends string>(
  flag: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value?.toLowerCase());
  if (value !== undefined && !choice)
    throw new Error(`--${flag} must be one of ${choices.join(', ')}, not "${value}".`);
  return choice;
}

function qtyColumn(value: string | undefined): ListOptions['columns'] {
  if (value === undefined) return undefined;
  if (value.toLowerCase() === 'none') return { qty: null };
  if (/^[a-z]{1,2}$/i.test(value)) return { qty: columnOf(value) };
  throw new Error(`--qty-column must be a column's letter or none, not "${value}".`);
}

function effortOf(value = '1'): number {
  const effort = Number(value);
  if (effort >= 1 && effort <= MAX_EFFORT) return effort;
  throw new Error(`--effort must be a number from 1 to ${MAX_EFFORT}, not "${value}".`);
}

export function parseStackOptions(args: string[]): StackOptions {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean', default: false }] as const;
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { ...flag, short: 'h' },
      json: flag,
      pieces: flag,
      effort: text,
      xlsx: text,
      bills: text,
      'length-unit': text,
      'weight-unit': text,
      'decimal-mark': text,
      'weight-per': text,
      'qty-column': text,
      sheet: text,
    },
  });
  const { help, json, pieces, xlsx: xlsxPath, bills: billsPath, sheet } = values;
  if (!help && !files.length) throw new Error(USAGE);
  if ((xlsxPath || billsPath) && (pieces || files.length > 1)) {
    throw new Error('--xlsx and --bills write one plan: give one file, without --pieces.');
  }
  // In lower case, since on macOS and Windows List.xlsx is list.xlsx.
  const paths = [files[0], xlsxPath, billsPath].flatMap((path) => (path ? resolve(path).toLowerCase() : []));
  if (new Set(paths).size < paths.length) {
    throw new Error(
      '--xlsx and --bills would overwrite the input or each other: give each a file of its own.',
    );
  }
  const decimalMark = oneOf('decimal-mark', values['decimal-mark'], ['point', 'comma']);
  const list: ListOptions = {
    sheet,
    columns: qtyColumn(values['qty-column']),
    lengthUnit: oneOf('length-unit', values['length-unit'], LENGTH_UNITS),
    weightUnit: oneOf('weight-unit', values['weight-unit'], WEIGHT_UNITS),
    weightBasis: oneOf('weight-per', values['weight-per'], ['each', 'line']),
    decimalMark: decimalMark && (decimalMark === 'point' ? '.' : ','),
  };
  return { files, help, json, pieces, effort: effortOf(values.effort), xlsxPath, billsPath, list };
}
