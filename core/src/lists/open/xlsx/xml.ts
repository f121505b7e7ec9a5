import { XMLParser } from 'fast-xml-parser';

/** A node as fast-xml-parser gives it in document order: one key for the tag, and `:@` for its attributes. */
export type XmlNode = Record<string, unknown>;

const BATCH_LENGTH = 60_000;

const OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  // Also turns on numeric references such as &#176;.
  htmlEntities: true,
  jPath: false,
};
const parser = new XMLParser(OPTIONS);
const plainParser = new XMLParser({ ...OPTIONS, removeNSPrefix: false, processEntities: false });

export function parseXml(xml: string): XmlNode[] {
  return parser.parse(xml) as XmlNode[];
}

/** Rows or strings. Most have no prefix and no entity, and parse a quarter faster for it. */
export function parseBatch(items: { xml: string }[]): XmlNode[] {
  const xml = items.map((item) => item.xml).join('');
  return (/<\w+:|&/.test(xml) ? parser : plainParser).parse(xml) as XmlNode[];
}

export function attributesOf(node: XmlNode): Record<string, string | undefined> {
  return (node[':@'] ?? {}) as Record<string, string>;
}

export function childrenOf(node: XmlNode | undefined, tag: string): XmlNode[] {
  return (node?.[tag] ?? []) as XmlNode[];
}

/** The elements at the end of a path of tags. */
export function elementsAt(nodes: XmlNode[], ...path: string[]): XmlNode[] {
  const [tag, ...rest] = path;
  const found = nodes.filter((node) => tag in node);
  return rest.length > 0 ? found.flatMap((node) => elementsAt(childrenOf(node, tag), ...rest)) : found;
}

export function textOf(node: XmlNode, tag: string): string {
  let text = '';
  for (const child of childrenOf(node, tag)) text += child['#text'] ?? '';
  return text;
}

/** Excel writes a character that XML cannot hold as _x000D_. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Plain text and formatted runs, without the phonetic guides. */
export function richText(nodes: XmlNode[]): string {
  let text = '';
  for (const node of nodes) {
    if ('t' in node) text += unescapeText(textOf(node, 't'));
    else if ('r' in node) text += richText(childrenOf(node, 'r'));
  }
  return text;
}

/** One list out of a part that may run to megabytes, unparsed; '' where the part has none. */
export function cutOut(xml: string, list: string): string {
  const start = xml.search(new RegExp(`<(\\w+:)?${list}\\b`));
  const end = start < 0 ? null : new RegExp(`</(\\w+:)?${list}>`).exec(xml.slice(start));
  return end ? xml.slice(start, start + end.index + end[0].length) : '';
}

export function isTrue(attribute: string | undefined): boolean {
  return attribute === '1' || attribute === 'true';
}

/** Runs of items short enough to parse between two frames. */
export function batchesOf<Item extends { xml: string }>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let length = Infinity;
  for (const item of items) {
    if (length > BATCH_LENGTH) {
      batches.push([]);
      length = 0;
    }
    batches[batches.length - 1].push(item);
    length += item.xml.length;
  }
  return batches;
}
