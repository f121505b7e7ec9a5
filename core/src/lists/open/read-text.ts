import { findHeader, namesEveryMeasure } from '../header/header';
import {
  MAX_COLUMNS,
  MAX_FILE_BYTES,
  MAX_ROWS,
  MAX_TEXT_CELLS,
  type Sheet,
  type SheetRow,
  tooLarge,
  tooMany,
  trimCell,
} from '../sheet';
import { isProse, proseRows } from './read-prose';
import { ALIGNED, hasTypedCommas, splitRecords, TYPED_COMMA } from './split-text';

const SEPARATORS = ['\t', ';', ',', '|', ALIGNED];
const MAX_LINES = MAX_ROWS * 5;
const SAMPLE_LINES = 60;
const SAMPLE_LENGTH = 20_000;
/** A formatted sheet exports up to a million rows of bare separators. */
const EMPTY_ROWS = /\n[\s,;|"]{500}/g;
const FILLED = /[^\s,;|"]/;

/** A stretch of lines between runs of empty rows. */
interface Block {
  firstRow: number;
  text: string;
}

function countOf(character: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count++;
  return count;
}

function blocksOf(text: string): Block[] {
  const blocks: Block[] = [];
  let [start, firstRow] = [0, 1];
  const gaps = new RegExp(EMPTY_ROWS);
  for (let gap = gaps.exec(text); gap; gap = gaps.exec(text)) {
    const length = text.slice(gap.index).search(FILLED);
    const end = length < 0 ? text.length : text.lastIndexOf('\n', gap.index + length) + 1;
    blocks.push({ firstRow, text: text.slice(start, gap.index) });
    firstRow += countOf('\n', text.slice(start, end));
    start = gaps.lastIndex = end;
  }
  return [...blocks, { firstRow, text: text.slice(start) }];
}

/** Spreadsheet exports write ="007" to keep it text. */
function tidyCell(cell: string): string {
  const text = trimCell(cell);
  return text[0] === '=' ? text.replace(/^="(.*)"$/, '$1') : text;
}

function rowsOf(blocks: Block[], split: (text: string) => string[][]): SheetRow[] {
  return blocks
    .flatMap(({ firstRow, text }) =>
      split(text).map((cells, i) => ({
        number: firstRow + i,
        cells: cells.slice(0, MAX_COLUMNS).map(tidyCell),
      })),
    )
    .filter((row) => row.cells.some(Boolean));
}

/** The separator that yields the best header; failing that, the most cells. Decimal commas fool a plain count. */
function findSeparator(sample: string): { separator: string; hasHeader: boolean } {
  const comma = hasTypedCommas(sample) ? TYPED_COMMA : ',';
  const scored = SEPARATORS.filter((separator) => sample.includes(separator)).map((each) => {
    const separator = each === ',' ? comma : each;
    const rows = rowsOf([{ firstRow: 1, text: sample }], (text) => splitRecords(text, separator));
    const header = findHeader(rows);
    const cells = rows.reduce((count, row) => count + row.cells.length, 0);
    return { separator, score: header?.score ?? 0, cells, hasHeader: namesEveryMeasure(header) };
  });
  return (
    scored.sort((a, b) => b.score - a.score || b.cells - a.cells)[0] ?? { separator: ',', hasHeader: false }
  );
}

/** Reads pasted cells or lines, or the text of a .csv or .txt file. */
export function readText(written: string): Sheet {
  if (written.length > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
  const blocks = blocksOf(written.replace(/\r\n?/g, '\n').replace(/[\0\ufeff\u200b]/g, ''));
  const whole = blocks.map(({ text }) => text).join('\n');
  // Lines may be blank or lie within a cell, so this only spares the parser what is far past the limit.
  if (countOf('\n', whole) > MAX_LINES) throw tooMany(MAX_ROWS, 'rows');
  const sample = whole.trimStart().slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINES).join('\n');
  const { separator, hasHeader } = findSeparator(sample);
  if (whole.length > MAX_TEXT_CELLS && countOf(separator, whole) > MAX_TEXT_CELLS)
    throw tooMany(MAX_TEXT_CELLS, 'cells');

  const isTable = hasHeader || !isProse(sample);
  const rows = rowsOf(blocks, (text) =>
    isTable ? splitRecords(text, separator) : text.split('\n').map((line) => [line]),
  );
  if (rows.length > MAX_ROWS) throw tooMany(MAX_ROWS, 'rows');
  return { name: 'List', hidden: false, ...(isTable ? { rows, separator } : { rows: proseRows(rows) }) };
}
