import { ListError, type Sheet, type SheetRow, unreadable } from '../../sheet';
import { Package } from './package';
import { readSharedStrings } from './shared-strings';
import { readView, type SheetView, spreadMerges } from './sheet-view';
import { readStyles } from './styles';
import { filledRows, readRowCells, type RowXml } from './worksheet';
import { attributesOf, batchesOf, elementsAt } from './xml';

async function readSheets(zip: Package, pause?: () => Promise<void>): Promise<Sheet[]> {
  const main = (await zip.relationsOf('')).find((relation) => relation.kind === 'officeDocument');
  const path = main?.path ?? 'xl/workbook.xml';
  const isWorkbook = path.endsWith('.xml') && zip.has(path);
  const listed = isWorkbook ? elementsAt(await zip.parse(path), 'workbook', 'sheets', 'sheet') : [];
  if (listed.length === 0) throw unreadable('It is not an .xlsx workbook. Save it as .xlsx or .csv.');
  const relations = await zip.relationsOf(path);

  const { allowance } = zip;

  // Every sheet is counted before any is parsed, so that too much is refused at once.
  const unparsed: (SheetView & { name: string; hidden: boolean; rows: RowXml[] })[] = [];
  for (const { id, name = '', state = 'visible' } of listed.map(attributesOf)) {
    const part = relations.find((relation) => relation.id === id && relation.kind === 'worksheet');
    if (!part) continue;
    const xml = await zip.read(part.path);
    unparsed.push({
      name,
      hidden: state !== 'visible',
      rows: filledRows(xml, allowance),
      ...readView(xml, allowance),
    });
  }

  const partOf = async (kind: string): Promise<string> => {
    const partPath = relations.find((relation) => relation.kind === kind)?.path;
    return partPath && zip.has(partPath) ? zip.read(partPath) : '';
  };
  const allRows = unparsed.flatMap(({ rows }) => rows);
  const tables = {
    strings: await readSharedStrings(await partOf('sharedStrings'), allRows, allowance, pause),
    styles: readStyles(await partOf('styles'), allowance),
  };
  const sheets: Sheet[] = [];
  for (const { merges, ...sheet } of unparsed) {
    const rows: SheetRow[] = [];
    for (const batch of batchesOf(sheet.rows)) {
      rows.push(...readRowCells(batch, tables));
      await pause?.();
    }
    spreadMerges(rows, merges);
    sheets.push({ ...sheet, rows });
  }
  return sheets;
}

/** Every sheet's cells as the sheet shows them. `pause` lets a screen draw between batches of rows. */
export async function readWorkbook(bytes: Uint8Array, pause?: () => Promise<void>): Promise<Sheet[]> {
  try {
    return await readSheets(await Package.open(bytes), pause);
  } catch (error) {
    if (error instanceof ListError) throw error;
    throw unreadable('The workbook is damaged or incomplete. Ask for it again, or save it anew as .xlsx.');
  }
}
