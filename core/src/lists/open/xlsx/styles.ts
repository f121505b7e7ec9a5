import type { Allowance } from './allowance';
import { builtInFormat, formatOf, type NumberFormat } from './number-formats';
import { attributesOf, childrenOf, cutOut, elementsAt, parseXml, type XmlNode } from './xml';

export interface CellStyle {
  format: NumberFormat | undefined;
  isStruckOut: boolean;
}

function isStruckOut(font: XmlNode): boolean {
  const [strike] = elementsAt(childrenOf(font, 'font'), 'strike');
  return !!strike && !['0', 'false'].includes(attributesOf(strike).val ?? '');
}

/** By a cell's style index. */
export function readStyles(stylesXml: string, allowance: Allowance): CellStyle[] {
  const listIn = (list: string, item: string): XmlNode[] =>
    elementsAt(parseXml(allowance.charge(cutOut(stylesXml, list))), list, item);
  const custom = new Map(
    listIn('numFmts', 'numFmt')
      .map(attributesOf)
      .map(({ numFmtId, formatCode = '' }) => [numFmtId, formatOf(formatCode)]),
  );
  const struckFonts = listIn('fonts', 'font').map(isStruckOut);
  return listIn('cellXfs', 'xf').map((style) => {
    const { numFmtId, fontId } = attributesOf(style);
    return {
      format: custom.has(numFmtId) ? custom.get(numFmtId) : builtInFormat(Number(numFmtId)),
      isStruckOut: struckFonts[Number(fontId)] ?? false,
    };
  });
}
