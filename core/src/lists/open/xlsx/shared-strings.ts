import type { Allowance } from './allowance';
import type { RowXml } from './worksheet';
import { batchesOf, childrenOf, parseBatch, richText } from './xml';

const REFERENCE = /\st=["']s["'][^>]*>[^]*?<(?:\w+:)?v[^>]*>\s*(\d+)/g;

/** By their numbers, the strings that these rows use. A workbook can keep a million that none does. */
export async function readSharedStrings(
  stringsXml: string,
  rows: RowXml[],
  allowance: Allowance,
  pause?: () => Promise<void>,
): Promise<Map<number, string>> {
  const used = new Set<number>();
  for (const { xml } of rows) {
    for (let found = REFERENCE.exec(xml); found; found = REFERENCE.exec(xml)) used.add(Number(found[1]));
  }
  const items: { index: number; xml: string }[] = [];
  const itemTag = /<(\w+:)?si\b[^<>]*>/g;
  for (let index = 0, tag; items.length < used.size && (tag = itemTag.exec(stringsXml)); index++) {
    if (!used.has(index)) continue;
    const closing = tag[0].endsWith('/>') ? '/>' : `</${tag[1] ?? ''}si>`;
    const end = stringsXml.indexOf(closing, tag.index);
    if (end < 0) throw new Error('A string is not closed');
    items.push({ index, xml: allowance.charge(stringsXml.slice(tag.index, end + closing.length)) });
  }

  const strings = new Map<number, string>();
  for (const batch of batchesOf(items)) {
    parseBatch(batch).forEach((item, i) => strings.set(batch[i].index, richText(childrenOf(item, 'si'))));
    await pause?.();
  }
  return strings;
}
