import {
  type BadRow,
  formatNumber,
  type ListField,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '../../model';
import { readStackable } from '../columns/stackable';
import type { Measure } from '../figures/measures';
import { type DecimalMark, otherMark, readsTwoWays } from '../figures/numbers';
import {
  byMeasure,
  checkText,
  FIELD_NAMES,
  MEASURE_FIELDS,
  type MeasureField,
  type NewPiece,
  parseFigure,
  parseQty,
  SIDES,
} from '../figures/piece-fields';
import { splitSize } from '../figures/size-cell';
import { readYesNo } from '../figures/yes-no';
import { doubtAbout, type Figures } from '../plausible';
import { type Cell, cellAt, type SheetRow } from '../sheet';
import { clipCell, keptMeasure } from './bad-rows';
import type { RowCheck } from './ragged-rows';
import { isSizeInOneCell, type Layout, measuresIn, type WeightBasis, type Written } from './row-cells';
import { doubtAboutRow } from './row-doubts';

export interface RowRules {
  layout: Layout;
  decimalMark: DecimalMark;
  /** The user chose the mark, so no figure is in doubt over it. */
  isMarkChosen: boolean;
  weightBasis: WeightBasis;
  checkShape: RowCheck;
  /** The number of the table's total row, where it has just one. */
  totalRow: number | null;
}

export interface GoodRow {
  row: number;
  piece: NewPiece;
  /** Read, but worth a second look. */
  doubt: string | null;
}

export type ReadRow = GoodRow | BadRow;

const QUOTED_LENGTH = 30;

function describe(field: ListField, cell: Cell, error: string): string {
  const quoted = cell === '' ? '' : ` “${clipCell(String(cell), QUOTED_LENGTH)}”`;
  return `${FIELD_NAMES[field]}${quoted} ${error}`;
}

/** An unlikely piece that the other decimal mark would make likely, as where 6.25 m stands beside 12.400 kg. */
function findTwoWayFigure(
  written: Record<MeasureField, Written>,
  figures: Figures,
  mark: DecimalMark,
): string | null {
  for (const field of MEASURE_FIELDS) {
    const { cell, unit } = written[field];
    if (typeof cell === 'number' || !readsTwoWays(cell)) continue;
    const [ours, other] = [mark, otherMark(mark)].map((each) => parseFigure(field, cell, unit, each));
    if ('error' in ours || 'error' in other) continue;
    if (doubtAbout({ ...figures, [field]: (figures[field] * other.value) / ours.value }) === null) {
      return describe(
        field,
        cell,
        `may be ${formatNumber(1000)} times too ${other.value > ours.value ? 'small' : 'large'}: check its point or comma`,
      );
    }
  }
  return null;
}

/** One row as a piece, or as a bad row with every reason. */
export function readRow(row: SheetRow, rules: RowRules): ReadRow {
  const { layout, decimalMark } = rules;
  const { columns } = layout;
  const reasons: string[] = [];
  const accept = (field: ListField, cell: Cell, result: Measure | null): number => {
    if (result && 'value' in result) return result.value;
    if (result) reasons.push(describe(field, cell, result.error));
    return NaN;
  };

  const description = String(cellAt(row, columns.description));
  const name =
    columns.mark === null ? clipCell(description, QUOTED_LENGTH) : String(cellAt(row, columns.mark));
  const mark = name || `Row ${row.number}`;
  accept('mark', mark, checkText('mark', mark));
  accept('description', description, checkText('description', description));

  const written = measuresIn(row, layout);
  const isSizeUnsplit = isSizeInOneCell(columns) && !splitSize(cellAt(row, columns.length));
  if (isSizeUnsplit) {
    reasons.push(
      `Size “${clipCell(String(written.length.cell), QUOTED_LENGTH)}” is not length x width x height`,
    );
    for (const side of SIDES) written[side].cell = '';
  }
  const figures = byMeasure((field) => {
    const { cell, unit } = written[field];
    return isSizeUnsplit && field !== 'weight'
      ? NaN
      : accept(field, cell, parseFigure(field, cell, unit, decimalMark));
  });
  const qtyCell = cellAt(row, columns.qty);
  const qty = accept('qty', qtyCell, parseQty(qtyCell));
  const share = rules.weightBasis === 'line' ? qty : 1;
  figures.weight /= share;

  const stackCell = cellAt(row, columns.stackable);
  const stackable = readStackable(stackCell, layout.isStackableReversed);
  const unlikely = reasons.length === 0 ? doubtAbout(figures) : null;
  const twoWay = unlikely && !rules.isMarkChosen && findTwoWayFigure(written, figures, decimalMark);
  const fault = rules.checkShape(row, unlikely !== null) ?? twoWay;
  if (fault) reasons.unshift(fault);

  if (reasons.length > 0) {
    const cells = {
      mark: clipCell(mark, MAX_NAME_LENGTH),
      description: clipCell(description, MAX_DESCRIPTION_LENGTH),
      ...byMeasure((field) =>
        keptMeasure(field, written[field], decimalMark, field === 'weight' ? share || null : 1),
      ),
      qty: clipCell(String(qtyCell)),
      stackable: stackable ? 'yes' : 'no',
    };
    return { row: row.number, reason: reasons.join('. '), cells };
  }
  const { length: lengthIn, width: widthIn, height: heightIn, weight: weightLb } = figures;
  const included = readYesNo(cellAt(row, columns.included)) !== false;
  return {
    row: row.number,
    piece: { mark, description, lengthIn, widthIn, heightIn, weightLb, qty, stackable, included },
    doubt:
      unlikely ??
      doubtAboutRow(row, columns, rules.totalRow) ??
      (readYesNo(stackCell) === undefined ? describe('stackable', stackCell, 'is taken as no') : null),
  };
}
