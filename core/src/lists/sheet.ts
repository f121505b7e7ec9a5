import { formatNumber } from '../model';

/** A number where a workbook holds one, so no decimal mark can misread it. Blank is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
  /** By column, a number whose format pads it, as in the mark 1.10. */
  shown?: Record<number, string | undefined>;
  /** By column, what a cell that is merged down from a row above shows. Its own place in `cells` is blank. */
  merged?: Record<number, Cell>;
  hidden?: boolean;
  /** Most of its cells have a line through them. */
  struckOut?: boolean;
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Blank rows are left out. */
  rows: SheetRow[];
  hiddenColumns?: number[];
  /** What parts the cells of a text list. */
  separator?: string;
  /** Its words were saved in an encoding that the app does not have. */
  isGarbled?: boolean;
}

const MB = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * MB;
export const MAX_UNZIPPED_BYTES = 100 * MB;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 256;
export const MAX_WORKBOOK_CELLS = 200_000;
export const MAX_TEXT_CELLS = 2_000_000;
/** Of the XML that holds a workbook's filled cells, their text and their formats. */
export const MAX_PARSED_BYTES = 16 * MB;
/** The number of the header that the app puts over lines of prose. */
export const OWN_HEADER_ROW = 0;
export const SAVE_AS_UNICODE = 'Save it as .xlsx, or as “CSV UTF-8”.';
/** Each is read as a possible heading, which costs far more than a figure. */
export const MAX_WORDY_CELLS = 100_000;
const MAX_CELL_LENGTH = 1000;
const MAX_KEPT_LENGTH = 100;

/** A refusal of the whole list, worded for the user. */
export class ListError extends Error {
  constructor(
    readonly title: string,
    readonly detail: string,
  ) {
    super(`${title}. ${detail}`);
  }
}

export function unreadable(cause: string): ListError {
  return new ListError("Can't read this file", cause);
}

export function noRows(): ListError {
  return new ListError('No rows found', 'There are no pieces in this list.');
}

export function tooLarge(limit: number, state = ''): ListError {
  return unreadable(`It is larger than ${limit / MB} MB${state}.`);
}

export function tooMany(limit: number, things: string): ListError {
  return unreadable(
    `It has more than ${formatNumber(limit)} ${things}. Copy this job's rows into a file of their own.`,
  );
}

export function tooWordy(): ListError {
  return new ListError(
    "Can't read this sheet",
    `It has more than ${formatNumber(MAX_WORDY_CELLS)} cells in rows that give no size or weight. Copy the pieces into a file of their own.`,
  );
}

export function sideBySide(): ListError {
  return new ListError("Can't read this sheet", 'It has two lists side by side. Move one below the other.');
}

/** Text this long is a bad cell whatever follows, and cutting it bounds the work on it. */
export function trimCell(text: string): string {
  return text.trim().slice(0, MAX_CELL_LENGTH);
}

export function clipCell(text: string, most = MAX_KEPT_LENGTH): string {
  return text.length > most ? `${text.slice(0, most - 1)}…` : text;
}

/** A cell that names something, as the sheet shows it. */
export function textAt(row: SheetRow, column: number | null): string {
  return row.shown?.[column ?? -1] ?? String(cellAt(row, column));
}

export function cellAt(row: SheetRow, column: number | null): Cell {
  return column === null ? '' : (row.cells[column] ?? '');
}

/** The filled cells on one line. */
export function rowText(row: SheetRow, separator = ' '): string {
  return row.cells
    .filter((cell) => cell !== '')
    .join(separator)
    .replace(/\s+/g, ' ');
}

export function widthOf(rows: SheetRow[]): number {
  return rows.reduce((width, row) => Math.max(width, row.cells.length), 0);
}

const STARTS_AS_FIGURE = /^(?:[~≈(Øø-]|approx\.?|ca\.?|[lwhb] ?[:=]?)? ?[.,]?[\d０-９¼½¾]/i;

export function isFigure(cell: Cell): boolean {
  return typeof cell === 'number' || STARTS_AS_FIGURE.test(cell);
}

const PENDING =
  /^(\?+|later|pending|unknown|open|offen|folgt|待定)$|\bt\.?b\.?[dac]\b|\bto (follow|come|be (confirmed|advised|determined|measured|weighed))|\bnot (yet )?(measured|weighed|known)/i;

/** Whether the cell says that a figure is still to come. */
export function isPending(cell: Cell): boolean {
  return typeof cell === 'string' && PENDING.test(cell);
}

/** The row with what the cells merged down over it show. */
export function withMergedCells(row: SheetRow): SheetRow {
  if (!row.merged) return row;
  const cells = Object.assign([...row.cells], row.merged);
  return { ...row, cells: Array.from(cells, (cell: Cell | undefined) => cell ?? '') };
}

export function isMergedAt(row: SheetRow, column: number | null): boolean {
  return row.merged?.[column ?? -1] !== undefined;
}

/** Whether most of a column's filled cells pass the test; false for an empty column. */
export function mostly(rows: SheetRow[], column: number, test: (cell: Cell) => boolean): boolean {
  const filled = rows.map((row) => cellAt(row, column)).filter((cell) => cell !== '');
  return filled.filter(test).length * 2 > filled.length;
}

/** A, B, ... Z, AA. */
export function columnLetter(column: number): string {
  return (
    (column >= 26 ? columnLetter(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26))
  );
}

/** The column that a reference such as C or AB12 starts with, from 0. */
export function columnOf(reference: string): number {
  let column = 0;
  for (let i = 0; reference.charCodeAt(i) >= 65; i++) column = column * 26 + (reference.charCodeAt(i) & 31);
  return column - 1;
}
