import JSZip from 'jszip';

import { SharedStrings } from './shared-strings';
import { stylesXml } from './styles';
import { worksheetXml, type Worksheet } from './worksheet';
import { SPREADSHEET_NS, xmlPart } from './xml';

const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PACKAGE_NS = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIPS_NS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE}.sheet`;

interface Part {
  /** Names both its relationship and its content type. */
  kind: string;
  path: string;
}

function relationshipsXml(parts: Part[]): string {
  const Relationship = parts.map(({ kind, path }, i) => ({
    $Id: `rId${i + 1}`,
    $Type: `${RELATIONSHIPS_NS}/${kind}`,
    $Target: path,
  }));
  return xmlPart({ Relationships: { $xmlns: `${PACKAGE_NS}/relationships`, Relationship } });
}

function contentTypesXml(parts: Part[]): string {
  return xmlPart({
    Types: {
      $xmlns: `${PACKAGE_NS}/content-types`,
      Default: [
        { $Extension: 'rels', $ContentType: 'application/vnd.openxmlformats-package.relationships+xml' },
        { $Extension: 'xml', $ContentType: 'application/xml' },
      ],
      Override: [{ kind: 'sheet.main', path: 'workbook.xml' }, ...parts].map(({ kind, path }) => ({
        $PartName: `/xl/${path}`,
        $ContentType: `${CONTENT_TYPE}.${kind}+xml`,
      })),
    },
  });
}

function workbookXml(sheets: Worksheet[]): string {
  const sheet = sheets.map(({ name }, i) => ({ $name: name, $sheetId: i + 1, '$r:id': `rId${i + 1}` }));
  return xmlPart({
    workbook: {
      $xmlns: SPREADSHEET_NS,
      '$xmlns:r': RELATIONSHIPS_NS,
      bookViews: { workbookView: '' },
      sheets: { sheet },
    },
  });
}

export function writeXlsx(sheets: Worksheet[]): Promise<Uint8Array> {
  const strings = new SharedStrings();
  // The sheets come first: they fill the shared strings, and their positions are their relationship ids.
  const parts = [
    ...sheets.map((sheet, i) => ({
      kind: 'worksheet',
      path: `worksheets/sheet${i + 1}.xml`,
      xml: worksheetXml(sheet, strings),
    })),
    { kind: 'sharedStrings', path: 'sharedStrings.xml', xml: strings.toXml() },
    { kind: 'styles', path: 'styles.xml', xml: stylesXml() },
  ];

  const zip = new JSZip();
  // A worksheet is all ASCII, since its text is in the shared strings. So it needs no encoding, which is slow on Hermes.
  const add = (path: string, xml: string, binary = false): JSZip =>
    zip.file(path, xml, { createFolders: false, binary });
  add('[Content_Types].xml', contentTypesXml(parts));
  add('_rels/.rels', relationshipsXml([{ kind: 'officeDocument', path: 'xl/workbook.xml' }]));
  add('xl/workbook.xml', workbookXml(sheets));
  add('xl/_rels/workbook.xml.rels', relationshipsXml(parts));
  for (const { kind, path, xml } of parts) add(`xl/${path}`, xml, kind === 'worksheet');
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}
