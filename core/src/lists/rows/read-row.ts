import {
  type BadRow,
  doubtAboutPiece,
  formatNumber,
  type ListField,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type PieceFigures,
} from '../../model';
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
  PIECE_KEYS,
  REACH_FIELDS,
  SIDES,
  withinLength,
} from '../figures/piece-fields';
import { splitSize } from '../figures/size-cell';
import { keptMeasure, keptTraits, unitOfWritten, withoutUnsaid } from '../form/kept-cells';
import type { FormUnits } from '../form/piece-form';
import { type Cell, cellAt, clipCell, isFigure, type SheetRow, textAt } from '../sheet';
import type { RowCheck } from './ragged-rows';
import {
  isSizeInOneCell,
  type Layout,
  measuresIn,
  qtyIn,
  reachIn,
  type WeightBasis,
  type Written,
} from './row-cells';
import { doubtAboutRepeat, doubtAboutRow, mergeFault } from './row-doubts';
import { handlingIn } from './row-handling';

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
  /** Those that its figures were given in. */
  units: FormUnits;
  /** Read, but worth a second look. */
  doubt: string | null;
}

export type ReadRow = GoodRow | BadRow;

const QUOTED_LENGTH = 30;
/** What a CG or bearing column says of a piece that is plain. */
const NO_REACH = /^(|-|–|n\/a|none|full|all|cent(er|re|ered|red|ral)|mid(dle)?)$/i;

function describe(field: ListField, cell: Cell, error: string): string {
  const quoted = cell === '' ? '' : ` “${clipCell(String(cell), QUOTED_LENGTH)}”`;
  return `${FIELD_NAMES[field]}${quoted} ${error}`;
}

/** An unlikely piece that the other decimal mark would make likely, as where 6.25 m stands beside 12.400 kg. */
function findTwoWayFigure(
  written: Record<MeasureField, Written>,
  figures: PieceFigures,
  mark: DecimalMark,
): string | null {
  for (const field of MEASURE_FIELDS) {
    const { cell, unit } = written[field];
    if (typeof cell === 'number' || !readsTwoWays(cell)) continue;
    const [ours, other] = [mark, otherMark(mark)].map((each) => parseFigure(field, cell, unit, each));
    if ('error' in ours || 'error' in other) continue;
    if (doubtAboutPiece({ ...figures, [field]: (figures[field] * other.value) / ours.value }) === null) {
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
export function readRow(row: SheetRow, rules: RowRules, above?: SheetRow): ReadRow {
  const { layout, decimalMark } = rules;
  const { columns } = layout;
  const reasons: string[] = [];
  const accept = (field: ListField, cell: Cell, result: Measure | null): number => {
    if (result && 'value' in result) return result.value;
    if (result) reasons.push(describe(field, cell, result.error));
    return NaN;
  };

  const description = textAt(row, columns.description);
  const name = columns.mark === null ? clipCell(description, QUOTED_LENGTH) : textAt(row, columns.mark);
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
  const qtyCell = qtyIn(row, layout);
  const qty = accept('qty', qtyCell, parseQty(qtyCell));
  const share = rules.weightBasis === 'line' ? qty : 1;
  figures.weight /= share;

  const { traits, unclear } = handlingIn(row, layout);
  let unread =
    unclear &&
    describe(
      unclear,
      cellAt(row, columns[unclear]),
      unclear === 'stackable' ? 'is taken as no' : 'is not understood',
    );
  if (traits.group) accept('group', traits.group, checkText('group', traits.group));
  const { length: lengthIn, width: widthIn, height: heightIn, weight: weightLb } = figures;
  const piece: NewPiece = { mark, description, lengthIn, widthIn, heightIn, weightLb, qty, ...traits };
  const units = byMeasure((field) => unitOfWritten(field, written[field])) as FormUnits;
  const reaches = { cg: '', bearing: '' };
  for (const field of REACH_FIELDS) {
    units[field] = layout.reachUnits[field] ?? units.length;
    if (columns[field] === null) continue;
    const reach = reachIn(row, field, layout);
    if (isFigure(reach.cell)) {
      const measure = withinLength(parseFigure(field, reach.cell, reach.unit, decimalMark), lengthIn);
      piece[PIECE_KEYS[field]] = accept(field, reach.cell, measure);
      reaches[field] = keptMeasure(field, reach, decimalMark);
    } else if (!NO_REACH.test(String(reach.cell))) unread ??= describe(field, reach.cell, 'is not a figure');
  }

  const unlikely = reasons.length === 0 ? doubtAboutPiece(figures) : null;
  const twoWay = unlikely && !rules.isMarkChosen && findTwoWayFigure(written, figures, decimalMark);
  const fault =
    rules.checkShape(row, unlikely !== null) ?? mergeFault(row, layout, rules.weightBasis) ?? twoWay;
  if (fault) reasons.unshift(fault);
  if (reasons.length === 0) {
    return {
      row: row.number,
      piece,
      units,
      doubt:
        unlikely ??
        doubtAboutRow(row, columns, rules.totalRow) ??
        doubtAboutRepeat(row, above, layout) ??
        unread,
    };
  }
  const cells = withoutUnsaid({
    mark: clipCell(mark, MAX_NAME_LENGTH),
    description: clipCell(description, MAX_DESCRIPTION_LENGTH),
    ...byMeasure((field) =>
      keptMeasure(field, written[field], decimalMark, field === 'weight' ? share || null : 1),
    ),
    qty: clipCell(String(qtyCell)),
    ...keptTraits({ ...traits, group: clipCell(traits.group ?? '', MAX_NAME_LENGTH) }),
    ...reaches,
  });
  return { row: row.number, reason: reasons.join('. '), cells };
}
