import { ListError, MAX_ROWS, type Sheet, type SheetRow, unreadable } from '../../sheet';
import { Package, type Relation } from './package';
import { readStyles } from './styles';
import { filledRows, readRowCells, type RowXml, type WorkbookTables } from './worksheet';
import { attributesOf, childrenOf, elementsAt, parseXml, richText } from './xml';

const ROWS_PER_BATCH = 200;

async function readTables(zip: Package, relations: Relation[]): Promise<WorkbookTables> {
  const partOf = async (kind: string): Promise<string> => {
    const path = relations.find((relation) => relation.kind === kind)?.path;
    return path && zip.has(path) ? zip.read(path) : '';
  };
  const items = elementsAt(parseXml(await partOf('sharedStrings')), 'sst', 'si');
  return {
    strings: items.map((item) => richText(childrenOf(item, 'si'))),
    styles: readStyles(await partOf('styles')),
  };
}

async function readSheets(zip: Package, pause?: () => Promise<void>): Promise<Sheet[]> {
  const main = (await zip.relationsOf('')).find((relation) => relation.kind === 'officeDocument');
  const path = main?.path ?? 'xl/workbook.xml';
  const isWorkbook = path.endsWith('.xml') && zip.has(path);
  const listed = isWorkbook ? elementsAt(parseXml(await zip.read(path)), 'workbook', 'sheets', 'sheet') : [];
  if (listed.length === 0) throw unreadable('It is not an .xlsx workbook. Save it as .xlsx or .csv.');
  const relations = await zip.relationsOf(path);

  // Every sheet is counted before any is parsed, so that too many rows are refused at once.
  const unparsed: { name: string; hidden: boolean; rows: RowXml[] }[] = [];
  let rowsLeft = MAX_ROWS;
  for (const { id, name = '', state = 'visible' } of listed.map(attributesOf)) {
    const part = relations.find((relation) => relation.id === id && relation.kind === 'worksheet');
    if (!part) continue;
    const rows = filledRows(await zip.read(part.path), rowsLeft);
    rowsLeft -= rows.length;
    unparsed.push({ name, hidden: state !== 'visible', rows });
  }

  const tables = await readTables(zip, relations);
  const sheets: Sheet[] = [];
  for (const sheet of unparsed) {
    const rows: SheetRow[] = [];
    for (let start = 0; start < sheet.rows.length; start += ROWS_PER_BATCH) {
      rows.push(...readRowCells(sheet.rows.slice(start, start + ROWS_PER_BATCH), tables));
      await pause?.();
    }
    sheets.push({ ...sheet, rows });
  }
  return sheets;
}

/** Every sheet's cells as they are stored. `pause` lets a screen draw between batches of rows. */
export async function readWorkbook(bytes: Uint8Array, pause?: () => Promise<void>): Promise<Sheet[]> {
  try {
    return await readSheets(await Package.open(bytes), pause);
  } catch (error) {
    if (error instanceof ListError) throw error;
    throw unreadable('The workbook is damaged or incomplete. Ask for it again, or save it anew as .xlsx.');
  }
}
