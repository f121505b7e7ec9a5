import type { SharedStrings } from './shared-strings';
import { STYLE } from './styles';
import { SPREADSHEET_NS, xmlPart } from './xml';

export type Cell = string | number | null;

export interface Worksheet {
  name: string;
  /** A line in bold above the heads. */
  notice: string | null;
  /** At most 52. */
  heads: string[];
  rows: Cell[][];
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
const COLUMN_NAMES = [...LETTERS, ...LETTERS.map((letter) => `A${letter}`)];
const NARROWEST = 9;
const WIDEST = 60;

function rowXml(cells: Cell[], rowNo: number, textStyles: number[], strings: SharedStrings): string {
  const row = String(rowNo);
  let xml = `<row r="${row}">`;
  for (let i = 0; i < cells.length; i++) {
    const cell = cells[i];
    if (cell === null || cell === '') continue;
    xml += '<c r="' + COLUMN_NAMES[i] + row;
    xml +=
      typeof cell === 'number'
        ? '"><v>' + cell
        : '" s="' + textStyles[i] + '" t="s"><v>' + strings.indexOf(cell);
    xml += '</v></c>';
  }
  return xml + '</row>';
}

function columnWidth({ heads, rows }: Worksheet, column: number): number {
  let width = Math.max(NARROWEST, heads[column].length);
  for (const row of rows) {
    const cell = row[column];
    if (typeof cell === 'string' && cell.length > width) width = cell.length;
  }
  return Math.min(WIDEST, width) + 3;
}

export function worksheetXml(sheet: Worksheet, strings: SharedStrings): string {
  const headRow = sheet.notice ? 2 : 1;
  const headStyles = sheet.heads.map((_, column) =>
    sheet.rows.some((row) => typeof row[column] === 'number') ? STYLE.figureHead : STYLE.head,
  );
  const textStyles = sheet.heads.map(() => STYLE.text);
  const sheetData = [
    sheet.notice ? rowXml([sheet.notice], 1, [STYLE.notice], strings) : '',
    rowXml(sheet.heads, headRow, headStyles, strings),
    ...sheet.rows.map((row, i) => rowXml(row, headRow + 1 + i, textStyles, strings)),
  ].join('');
  const pane = {
    $ySplit: headRow,
    $topLeftCell: `A${headRow + 1}`,
    $activePane: 'bottomLeft',
    $state: 'frozen',
  };
  const col = sheet.heads.map((_, i) => ({
    $min: i + 1,
    $max: i + 1,
    $width: columnWidth(sheet, i),
    $customWidth: 1,
  }));
  return xmlPart({
    worksheet: {
      $xmlns: SPREADSHEET_NS,
      sheetViews: { sheetView: { $workbookViewId: 0, pane } },
      cols: { col },
      sheetData,
    },
  });
}
