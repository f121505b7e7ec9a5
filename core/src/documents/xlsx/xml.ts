import { XMLBuilder } from 'fast-xml-parser';

export const SPREADSHEET_NS = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** `sheetData` arrives as ready markup: it holds only numbers, and the builder is slow on Hermes. */
const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '$',
  suppressEmptyNode: true,
  stopNodes: ['worksheet.sheetData'],
});

/** Keys that start with `$` are attributes. */
export function xmlPart(root: object): string {
  return XML_DECLARATION + builder.build(root);
}
