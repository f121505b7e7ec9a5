import { type Cell, columnOf, MAX_COLUMNS, type SheetRow } from '../../sheet';
import type { Allowance } from './allowance';
import type { CellStyle } from './styles';
import {
  attributesOf,
  childrenOf,
  isTrue,
  parseBatch,
  richText,
  textOf,
  unescapeText,
  type XmlNode,
} from './xml';

export interface WorkbookTables {
  strings: Map<number, string>;
  styles: (CellStyle | undefined)[];
}

export interface RowXml {
  number: number;
  xml: string;
}

const HOLDS_VALUE = /<(?:\w+:)?(?:v|is|f)[\s>]/;
const CELL_TAG = /<(?:\w+:)?c\b/g;
const BLANK_CELL = /<(?:\w+:)?c\s[^<>]*(?:\/>|><\/(?:\w+:)?c>)/g;
const CELL_WITHOUT_PLACE = /<(?:\w+:)?c\b(?![^<>]*\sr=)/;
const EXCEL_DIGITS = 15;

/** Cuts out the rows that hold something, unparsed: a formatted sheet can have a million that do not. */
export function filledRows(sheetXml: string, allowance: Allowance): RowXml[] {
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
    if (!HOLDS_VALUE.test(xml)) continue;
    // A blank cell may go unless the next one's column is counted from it.
    const filled = xml.includes('/>') && !CELL_WITHOUT_PLACE.test(xml) ? xml.replace(BLANK_CELL, '') : xml;
    allowance.chargeRow(filled.match(CELL_TAG)?.length ?? 0);
    rows.push({ number, xml: allowance.charge(filled) });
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
  if (type === 's') return tables.strings.get(Number(stored)) ?? '#REF!';
  if (type === 'b') return stored === '1' || stored === 'true' ? 'TRUE' : 'FALSE';
  const exact = Number(stored);
  if ((type && type !== 'n') || !Number.isFinite(exact)) return unescapeText(stored);
  const value = stored.length > EXCEL_DIGITS ? Number(exact.toPrecision(EXCEL_DIGITS)) : exact;
  return tables.styles[Number(style)]?.format?.cellOf(value) ?? value;
}

export function readRowCells(rows: RowXml[], tables: WorkbookTables): SheetRow[] {
  return parseBatch(rows).map((row, i) => {
    const cells: Cell[] = [];
    const shown: Record<number, string> = {};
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
      const { format, isStruckOut } = tables.styles[Number(style)] ?? {};
      if (format?.decimals && typeof cell === 'number') {
        const padded = cell.toFixed(Math.min(format.decimals, EXCEL_DIGITS));
        if (Number(padded) === cell) shown[column] = padded;
      }
      struckLead += isStruckOut ? 1 : -1;
    }
    return {
      number: rows[i].number,
      cells,
      shown,
      hidden: isTrue(attributesOf(row).hidden),
      struckOut: struckLead > 0,
    };
  });
}
