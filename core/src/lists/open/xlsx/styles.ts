import { builtInFormat, formatOf, type NumberFormat } from './number-formats';
import { attributesOf, childrenOf, elementsAt, parseXml, type XmlNode } from './xml';

export interface CellStyle {
  format: NumberFormat | undefined;
  isStruckOut: boolean;
}

/** Styles can run to megabytes, of which three lists matter. */
function listIn(stylesXml: string, list: string, item: string): XmlNode[] {
  const start = stylesXml.search(new RegExp(`<(\\w+:)?${list}\\b`));
  const end = new RegExp(`</(\\w+:)?${list}>`).exec(stylesXml);
  return end ? elementsAt(parseXml(stylesXml.slice(start, end.index + end[0].length)), list, item) : [];
}

function isStruckOut(font: XmlNode): boolean {
  const [strike] = elementsAt(childrenOf(font, 'font'), 'strike');
  return !!strike && !['0', 'false'].includes(attributesOf(strike).val ?? '');
}

/** By a cell's style index. */
export function readStyles(stylesXml: string): CellStyle[] {
  const custom = new Map(
    listIn(stylesXml, 'numFmts', 'numFmt')
      .map(attributesOf)
      .map(({ numFmtId, formatCode = '' }) => [numFmtId, formatOf(formatCode)]),
  );
  const struckFonts = listIn(stylesXml, 'fonts', 'font').map(isStruckOut);
  return listIn(stylesXml, 'cellXfs', 'xf').map((style) => {
    const { numFmtId, fontId } = attributesOf(style);
    return {
      format: custom.has(numFmtId) ? custom.get(numFmtId) : builtInFormat(Number(numFmtId)),
      isStruckOut: struckFonts[Number(fontId)] ?? false,
    };
  });
}
