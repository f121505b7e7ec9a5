import { SPREADSHEET_NS, xmlPart } from './xml';

/** Positions in `cellXfs`. Numbers take the first, which needs no naming. */
export const STYLE = { text: 1, head: 2, notice: 3, figureHead: 4 } as const;

/** Excel's built-in "Text" format, which keeps `007` as it is when someone edits the cell. */
const TEXT_FORMAT = 49;

export function stylesXml(): string {
  const font = { sz: { $val: 11 }, name: { $val: 'Calibri' } };
  const fill = (patternFill: object): object => ({ patternFill });
  const plain = { $numFmtId: 0, $fontId: 0, $fillId: 0, $borderId: 0 };
  const bold = { ...plain, $fontId: 1, $applyFont: 1 };
  const head = { ...bold, $fillId: 2, $applyFill: 1 };
  // Text would otherwise touch the figure to its left.
  const indented = { $applyAlignment: 1, alignment: { $horizontal: 'left', $indent: 1 } };
  return xmlPart({
    styleSheet: {
      $xmlns: SPREADSHEET_NS,
      fonts: { font: [font, { b: '', ...font }] },
      fills: {
        // Excel reserves the first two fills.
        fill: [
          fill({ $patternType: 'none' }),
          fill({ $patternType: 'gray125' }),
          fill({ $patternType: 'solid', fgColor: { $rgb: 'FFDDF5E8' } }),
        ],
      },
      borders: { border: { left: '', right: '', top: '', bottom: '', diagonal: '' } },
      cellStyleXfs: { xf: plain },
      cellXfs: {
        xf: [
          plain,
          { ...plain, $numFmtId: TEXT_FORMAT, $applyNumberFormat: 1, ...indented },
          { ...head, ...indented },
          bold,
          { ...head, $applyAlignment: 1, alignment: { $horizontal: 'right' } },
        ],
      },
      cellStyles: { cellStyle: { $name: 'Normal', $xfId: 0, $builtinId: 0 } },
    },
  });
}
