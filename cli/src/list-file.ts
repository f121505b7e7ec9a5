import { readFile, stat } from 'node:fs/promises';

import {
  chooseSheet,
  columnLetter,
  describeDifferences,
  describeQuestions,
  differencesFrom,
  LENGTH_UNITS,
  ListError,
  MAX_FILE_BYTES,
  noRows,
  openListFile,
  type Question,
  readList,
  holdToPieceLimit,
  isBadRow,
  isGoodRow,
  type Sheet,
  tooLarge,
  totalsOf,
  unreadable,
  WEIGHT_UNITS,
} from '@truckload/core/lists';
import type { Piece } from '@truckload/core/model';

import type { ListOptions } from './list-flags';

interface RowRemark {
  row: number;
  reason: string;
}

export interface ListFile {
  pieces: Piece[];
  bad: RowRemark[];
  skipped: RowRemark[];
  /** Rows that were read, but are worth a second look. */
  doubts: RowRemark[];
  /** What was assumed of the whole list. */
  notices: string[];
}

const NAME_THE_COLUMNS = 'Head the columns Length, Width, Height and Weight, or map them in the app.';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder.',
  EACCES: 'Permission was denied.',
};

async function readBytes(path: string): Promise<Uint8Array> {
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
    return await readFile(path);
  } catch (error) {
    const fault = FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    throw fault ? unreadable(fault) : error;
  }
}

function sheetNamed(sheets: Sheet[], name: string): Sheet {
  const sheet = sheets.find((candidate) => candidate.name.trim().toLowerCase() === name.trim().toLowerCase());
  if (sheet) return sheet;
  throw new ListError(
    `No sheet "${name}" has rows`,
    `Choose from: ${sheets.map((each) => each.name).join(', ')}.`,
  );
}

function remedyFor(question: Question): string {
  if (question.kind === 'count')
    return `Pass --qty-column ${columnLetter(question.column)}, or --qty-column none for one piece a row.`;
  if (question.kind === 'runs') return 'Pass --runs several|one, or name a --qty-column.';
  if (!('field' in question))
    return question.kind === 'decimalMark'
      ? 'Pass --decimal-mark point|comma.'
      : 'Pass --weight-per each|line.';
  if (question.kind === 'column') return NAME_THE_COLUMNS;
  return question.field === 'weight'
    ? `Pass --weight-unit ${WEIGHT_UNITS.join('|')}.`
    : `Pass --length-unit ${LENGTH_UNITS.join('|')}.`;
}

/** Reads a .csv, .txt or .xlsx list. What the app would ask the user is a `ListError` here, naming the flag. */
export async function readListFile(
  path: string,
  { sheet: name, ...choices }: ListOptions = {},
): Promise<ListFile> {
  const sheets = await openListFile(await readBytes(path));
  const { index, otherLists } = chooseSheet(sheets);
  const sheet = name === undefined ? sheets[index] : sheetNamed(sheets, name);
  const { mapping, questions, notices, rows, skipped, stated, groupOffers, isMetric } = readList(
    sheet,
    choices,
  );
  if (mapping.headerRow === null) {
    throw new ListError('No header row found', NAME_THE_COLUMNS);
  }
  for (const field of ['qty', 'group'] as const) {
    const column = mapping.columns[field];
    if (column !== null && column >= mapping.columnNames.length)
      throw new ListError(`The list has no column ${columnLetter(column)}`, `Check --${field}-column.`);
  }
  if (questions.length > 0) {
    throw new ListError(
      describeQuestions(questions).join('. '),
      [...new Set(questions.map(remedyFor))].join(' '),
    );
  }
  if (rows.length === 0) throw noRows();

  const held = holdToPieceLimit(rows);
  const good = held.filter(isGoodRow);
  const unread =
    name === undefined && otherLists.length > 0
      ? [`Only the sheet "${sheet.name}" was read. Pass --sheet for: ${otherLists.join(', ')}.`]
      : [];
  const read = totalsOf(good.map(({ piece }) => piece));
  const difference = describeDifferences(differencesFrom(stated, read, isMetric ? 'metric' : 'imperial'));
  const offers = (choices.columns?.group === undefined ? groupOffers : []).map(
    ({ column, name: heading, groups }) =>
      `To keep each ${heading} on its own trucks, in ${groups} groups, pass --group-column ${columnLetter(column)}.`,
  );
  return {
    pieces: good.map(({ piece }, i) => ({ id: `p${i + 1}`, ...piece })),
    bad: held.filter(isBadRow).map(({ row, reason }) => ({ row, reason })),
    skipped: skipped.map(({ row, reason, text }) => ({ row, reason: `${reason}: ${text}` })),
    doubts: good.flatMap(({ row, doubt }) => (doubt ? { row, reason: doubt } : [])),
    notices: [...unread, ...notices, ...offers, ...(difference ? [`${difference}.`] : [])],
  };
}
