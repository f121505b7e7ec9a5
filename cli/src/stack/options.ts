import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { LONGER_EFFORT } from '@truckload/core/planner';

import { LIST_FLAGS, LIST_USAGE, type ListOptions, listOptionsOf } from '../list-flags';

const MAX_EFFORT = 1000;

export const USAGE = `Usage: truckload stack [options] FILE...

Plans packing lists (.csv, .txt, .xlsx) on the open-deck starter trucks, or jobs (.json) on their own.

  --json                 print each plan as one line of JSON
  --pieces               print the list as it was read, in inches and pounds, and plan nothing
  --effort N             search N times as long, from 1 to ${MAX_EFFORT}; the app's Search longer is ${LONGER_EFFORT}
  --xlsx OUT.xlsx        also write the plan's workbook
  --bills OUT.html       also write its bills of lading

${LIST_USAGE}`;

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
      ...LIST_FLAGS,
    },
  });
  const { help, json, pieces, xlsx: xlsxPath, bills: billsPath } = values;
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
  return {
    files,
    help,
    json,
    pieces,
    effort: effortOf(values.effort),
    xlsxPath,
    billsPath,
    list: listOptionsOf(values),
  };
}
