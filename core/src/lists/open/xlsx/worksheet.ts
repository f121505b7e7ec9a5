import { type Cell, columnOf, MAX_COLUMNS, type SheetRow, tooManyRows } from '../../sheet';
import type { CellStyle } from './styles';
import { attributesOf, childrenOf, parseXml, richText, textOf, unescapeText, type XmlNode } from './xml';

export interface WorkbookTables {
  strings: string[];
  styles: (CellStyle | undefined)[];
}

export interface RowXml {
  number: number;
  xml: string;
}

const HOLDS_VALUE = /<(?:\w+:)?(?:v|is|f)[\s>]/;
const EXCEL_DIGITS = 15;

/** Cuts out the rows that hold something, unparsed: a formatted sheet can have a million that do not. */
export function filledRows(sheetXml: string, most: number): RowXml[] {
  const rowTag = /<(\w+:)?row(\s[^<>]*)?>/g;
  const rows: RowXml[] = [];
  let number = 0;
  for (let tag = rowTag.exec(sheetXml); tag; tag = rowTag.exec(sheetXml)) {
    number = Number(/\sr=["'](\d+)/.exec(tag[0])?.[1] ?? number + 1);
    if (tag[0].endsWith('/>')) continue;
    const closing = `</${tag[1] ?? ''}row>`;
    const end = sheetXml.indexOf(closing, tag.index);
    if (end < 0) throw new Error('A row is not closed');
    rowTag.lastIndex = end + closing.length;
    const xml = sheetXml.slice(tag.index, rowTag.lastIndex);
    if (HOLDS_VALUE.test(xml) && rows.push({ number, xml }) > most) throw tooManyRows();
  }
  return rows;
}

function readCell(node: XmlNode, tables: WorkbookTables): Cell {
  const { t: type, s: style = 0 } = attributesOf(node);
  let stored = '';
  let formula: string | null = null;
  for (const child of childrenOf(node, 'c')) {
    if ('v' in child) stored = textOf(child, 'v');
    else if ('is' in child) return richText(childrenOf(child, 'is'));
    else if ('f' in child) formula = textOf(child, 'f');
  }
  // A formula that was never worked out must not pass for a blank, which as a quantity means 1.
  if (stored === '') return formula === null || type === 'str' ? '' : `=${formula}`;
  if (type === 's') return tables.strings[Number(stored)] ?? '#REF!';
  if (type === 'b') return stored === '1' || stored === 'true' ? 'TRUE' : 'FALSE';
  const exact = Number(stored);
  if ((type && type !== 'n') || !Number.isFinite(exact)) return unescapeText(stored);
  const value = stored.length > EXCEL_DIGITS ? Number(exact.toPrecision(EXCEL_DIGITS)) : exact;
  return tables.styles[Number(style)]?.format?.(value) ?? value;
}

export function readRowCells(rows: RowXml[], tables: WorkbookTables): SheetRow[] {
  return parseXml(rows.map((row) => row.xml).join('')).map((row, i) => {
    const cells: Cell[] = [];
    let column = -1;
    let struckLead = 0;
    for (const node of childrenOf(row, 'row')) {
      if (!('c' in node)) continue;
      const { r: reference, s: style = 0 } = attributesOf(node);
      column = reference ? columnOf(reference) : column + 1;
      const cell = column >= 0 && column < MAX_COLUMNS ? readCell(node, tables) : '';
      if (cell === '') continue;
      while (cells.length < column) cells.push('');
      cells[column] = cell;
      struckLead += tables.styles[Number(style)]?.isStruckOut ? 1 : -1;
    }
    const { hidden } = attributesOf(row);
    return {
      number: rows[i].number,
      cells,
      hidden: hidden === '1' || hidden === 'true',
      struckOut: struckLead > 0,
    };
  });
}
