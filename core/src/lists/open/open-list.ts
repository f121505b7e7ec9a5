import { textDecode } from '@borewit/text-codec';

import { findHeader, namesEveryMeasure } from '../header/header';
import {
  MAX_FILE_BYTES,
  noRows,
  SAVE_AS_UNICODE,
  type Sheet,
  tooLarge,
  trimCell,
  unreadable,
} from '../sheet';
import { decodeText } from './decode-text';
import { readText } from './read-text';
import { readWorkbook } from './xlsx/read-workbook';

const ZIP = 'PK\x03\x04';
/** Holds both an old .xls and an .xlsx with a password. */
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';
const ENCRYPTION_STREAM = 'EncryptionInfo'.split('').join('\0');
const SAVE_AS = 'Save it as .xlsx or .csv.';
const HEAD_LENGTH = 2000;
/** Programs that "export to Excel" often write one of these under the name .xls. */
const OTHER_TEXT: [RegExp, string][] = [
  [
    /^\s*<[^]*<\/?(\w+:)?(html|head|body|table|tr|workbook)\b|^\s*<(\?xml|!doctype|html|table|meta|style)|^MIME-Version:/i,
    `a web page or XML, whatever its name. ${SAVE_AS}`,
  ],
  [/^\s*\{\\rtf/, 'a word processor document. Copy its table and use Paste.'],
  [/^\s*(\[\s*)?\{\s*"/, 'JSON, and no packing list. A job file opens as a job of its own, from Jobs.'],
];
/** Chinese, Russian and the like, read as Windows-1252. No western word has such a run. */
const GARBLED = /[\u0081-\u009f\u00a1-\u00ff]{4}/;

function trimmed(sheet: Sheet): Sheet {
  const rows = sheet.rows
    .map((row) => ({
      ...row,
      cells: row.cells.map((cell) => (typeof cell === 'string' ? trimCell(cell) : cell)),
    }))
    .filter((row) => row.cells.some((cell) => cell !== ''));
  return { ...sheet, rows };
}

function filled(sheets: Sheet[]): Sheet[] {
  const withRows = sheets.filter((sheet) => sheet.rows.length > 0);
  if (withRows.length === 0) throw noRows();
  return withRows;
}

export function openPastedList(text: string): Sheet[] {
  return filled([readText(text)]);
}

/** The sheets that hold anything. The content decides how a file is read, not its name. Throws `ListError`. */
export async function openListFile(bytes: Uint8Array, pause?: () => Promise<void>): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
  const signature = textDecode(bytes.subarray(0, 4), 'latin1');
  if (signature === ZIP) return filled((await readWorkbook(bytes, pause)).map(trimmed));
  if (signature === COMPOUND_FILE) {
    const isLocked = textDecode(bytes, 'latin1').includes(ENCRYPTION_STREAM);
    throw unreadable(
      isLocked ? 'It has a password. Save a copy without one.' : `It is an old .xls workbook. ${SAVE_AS}`,
    );
  }
  if (signature === '%PDF')
    throw unreadable('It is a PDF. Copy its table and use Paste, or ask for the spreadsheet.');

  const text = decodeText(bytes);
  const head = text.slice(0, HEAD_LENGTH);
  const other = OTHER_TEXT.find(([pattern]) => pattern.test(head));
  if (other) throw unreadable(`It is ${other[1]}`);
  const [sheet] = openPastedList(text);
  const [isBinary, isGarbled] = [head.includes('\0'), GARBLED.test(text)];
  if ((isBinary || isGarbled) && !namesEveryMeasure(findHeader(sheet.rows))) {
    throw unreadable(
      isBinary
        ? `It is not a workbook, nor text that the app can read. ${SAVE_AS}`
        : `Its text is in a local encoding that the app does not have. ${SAVE_AS_UNICODE}`,
    );
  }
  return [{ ...sheet, isGarbled }];
}
