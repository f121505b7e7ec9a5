import Papa from 'papaparse';

import { findHeader } from '../header/header';
import {
  MAX_COLUMNS,
  MAX_FILE_BYTES,
  MAX_ROWS,
  type Sheet,
  type SheetRow,
  tooLarge,
  tooManyRows,
  trimCell,
} from '../sheet';

/** Columns lined up with spaces, as in an e-mail or text copied from a PDF. */
export const ALIGNED = '  ';
const SEPARATORS = ['\t', ';', ',', '|', ALIGNED];
const MAX_LINES = MAX_ROWS * 5;
const SAMPLE_LINES = 60;
const SAMPLE_LENGTH = 20_000;

function splitRecords(text: string, separator: string): string[][] {
  if (separator === ALIGNED) return text.split('\n').map((line) => line.trim().split(/\s{2,}/));
  const options = { delimiter: separator, newline: '\n' } as const;
  const tight = text
    .replace(new RegExp(`(^|[${separator}]) +"(?!"(?! *([${separator}]|$)))`, 'gm'), '$1"')
    .replace(/" +$/gm, '"');
  const whole = Papa.parse<string[]>(tight, options);
  // A ditto mark opens a quote that the next one closes, which swallows the cells or rows between them.
  const swallows = (cell: string): boolean => cell[0] === separator && cell.endsWith(separator);
  const isSound = ({ data, errors }: Papa.ParseResult<string[]>): boolean =>
    errors.length === 0 && !data.some((cells) => cells.some(swallows));
  if (isSound(whole)) return whole.data;
  // A stray quote would swallow the rows after it, so each line stands alone.
  return tight.split('\n').map((line) => {
    const alone = Papa.parse<string[]>(line, options);
    return isSound(alone) ? (alone.data[0] ?? []) : line.split(separator);
  });
}

/** Spreadsheet exports write ="007" to keep it text. */
function tidyCell(cell: string): string {
  const text = trimCell(cell);
  return text[0] === '=' ? text.replace(/^="(.*)"$/, '$1') : text;
}

function splitRows(text: string, separator: string): SheetRow[] {
  return splitRecords(text, separator)
    .map((cells, i) => ({ number: i + 1, cells: cells.slice(0, MAX_COLUMNS).map(tidyCell) }))
    .filter((row) => row.cells.some(Boolean));
}

/** The separator that yields the best header; failing that, the most cells. Decimal commas fool a plain count. */
function findSeparator(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINES).join('\n');
  const scored = SEPARATORS.filter((separator) => sample.includes(separator)).map((separator) => {
    const rows = splitRows(sample, separator);
    const cells = rows.reduce((count, row) => count + row.cells.length, 0);
    return { separator, header: findHeader(rows)?.score ?? 0, cells };
  });
  return scored.sort((a, b) => b.header - a.header || b.cells - a.cells)[0]?.separator ?? ',';
}

/** A formatted sheet exports up to a million rows of bare separators after its last figure. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n\r\t ,;'.includes(text[end - 1])) end--;
  const lastLine = text.slice(end).search(/[\r\n]/);
  return lastLine < 0 ? text : text.slice(0, end + lastLine);
}

/** Reads pasted cells, or the text of a .csv or .txt file. */
export function readText(written: string): Sheet {
  if (written.length > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
  const text = withoutBlankEnd(written)
    .replace(/\r\n?/g, '\n')
    .replace(/[\ufeff\u200b]/g, '');
  // Lines may be blank or lie within a cell, so this only spares the parser what is far past the limit.
  if (text.split('\n', MAX_LINES + 1).length > MAX_LINES) throw tooManyRows();
  const separator = findSeparator(text);
  const rows = splitRows(text, separator);
  if (rows.length > MAX_ROWS) throw tooManyRows();
  return { name: 'List', hidden: false, rows, separator };
}
