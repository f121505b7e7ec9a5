import JSZip from 'jszip';

import { columnLetter } from '../sheet';

type Cells = (string | number)[][];

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const relations = (targets: [string, string][]) =>
  `<Relationships>${targets.map(([kind, target], i) => `<Relationship Id="rId${i}" Type="${RELATIONS}/${kind}" Target="${target}"/>`).join('')}</Relationships>`;

/** A workbook laid out as Excel writes one. A sheet is its cells, or the XML of its rows; a name in brackets is hidden. */
export function buildWorkbook(
  sheets: Record<string, Cells | string>,
  parts: Record<string, string | Uint8Array> = {},
  { hidden = [], merged = [] }: { hidden?: number[]; merged?: string[] } = {},
): Promise<Uint8Array> {
  const strings = new Map<string, number>();
  const cellXml = (cell: string | number, reference: string) => {
    if (cell === '') return `<c r="${reference}" s="0"/>`;
    if (typeof cell === 'number') return `<c r="${reference}" s="0"><v>${cell}</v></c>`;
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `<c r="${reference}" s="0" t="s"><v>${strings.get(cell)}</v></c>`;
  };
  const rowsXml = (rows: Cells) =>
    rows
      .map(
        (cells, i) =>
          `<row r="${i + 1}" spans="1:${cells.length}">${cells.map((cell, column) => cellXml(cell, columnLetter(column) + (i + 1))).join('')}</row>`,
      )
      .join('');

  const columns = hidden.map((column) => `<col min="${column + 1}" max="${column + 1}" hidden="1"/>`);
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`);
  const zip = new JSZip();
  const names = Object.keys(sheets);
  Object.values(sheets).forEach((rows, i) =>
    zip.file(
      `xl/worksheets/sheet${i}.xml`,
      `<worksheet><cols>${columns.join('')}</cols><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData><mergeCells>${merges.join('')}</mergeCells></worksheet>`,
    ),
  );
  const items = [...strings.keys()].map(
    (text) => `<si><t>${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></si>`,
  );
  const listed = names.map(
    (name, i) => `<sheet name="${name}" r:id="rId${i}"${name.startsWith('(') ? ' state="hidden"' : ''}/>`,
  );
  zip.file('_rels/.rels', relations([['officeDocument', 'xl/workbook.xml']]));
  zip.file(
    'xl/workbook.xml',
    `<workbook xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
  );
  zip.file('xl/sharedStrings.xml', `<sst>${items.join('')}</sst>`);
  zip.file(
    'xl/_rels/workbook.xml.rels',
    relations([
      ...names.map((_, i): [string, string] => ['worksheet', `worksheets/sheet${i}.xml`]),
      ['sharedStrings', 'sharedStrings.xml'],
      ['styles', 'styles.xml'],
    ]),
  );
  for (const [path, content] of Object.entries(parts)) zip.file(path, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
