import { isNear } from '../columns/column-figures';
import type { DecimalMark } from '../figures/numbers';
import { MEASURE_FIELDS, SIDES } from '../figures/piece-fields';
import { mayBeHeader } from '../header/header';
import { cellAt, isFigure, type SheetRow } from '../sheet';
import { type Layout, roughFigure, roughQty } from './row-cells';

export type RowKind = 'piece' | 'total' | 'note' | 'header' | 'contents';

const TOTAL_WORD =
  '(?:(?:grand|sub|page)[ -]?)?(?:totals?|totale[sn]?|totaal|totaux|sous-total|sum|summe|gesamt\\w*|zwischensumme|suma|summa|razem|toplam|итого|всего|合计|总计|小计|合計)';
const ONLY_TOTAL = new RegExp(`^(?:${TOTAL_WORD}|max|maximum|average)\\s*[:.]?$`, 'i');
const WITH_TOTAL = new RegExp(`(?:^|[\\s(/])${TOTAL_WORD}(?![a-z])`, 'i');
const NOTE_LABEL = /:$|^(\* |notes?\b|remarks?\b|n\.b\.|[-=_:]{3})/i;
/** Enough for a size and a weight, as where a row fills in only the list's other system of units. */
const FIGURES_OF_A_PIECE = 4;

interface Sums {
  weight: number;
  weightTimesQty: number;
  length: number;
  longest: number;
}

/** Tells a table's pieces from the totals and notes among them. In doubt a row is a piece, and so comes out red. */
export class RowSorter {
  private readonly pieces: SheetRow[] = [];
  /** Of the first 0, 1, 2... pieces; worked out only when a row looks like a total. */
  private readonly sums: Sums[] = [{ weight: 0, weightTimesQty: 0, length: 0, longest: 0 }];
  private sectionStart = 0;

  constructor(
    readonly layout: Layout,
    private readonly mark: DecimalMark,
  ) {}

  /** Call it on each row in turn. */
  kindOf(row: SheetRow): RowKind {
    const hasSize = SIDES.some((side) => isFigure(cellAt(row, this.layout.columns[side])));
    const kind = hasSize ? this.kindWithSize(row) : this.kindWithoutSize(row);
    if (kind === 'piece') this.pieces.push(row);
    if (kind === 'total') this.sectionStart = this.pieces.length;
    return kind;
  }

  /** Some totals give sizes too: their sums, or the largest. */
  private kindWithSize(row: SheetRow): RowKind {
    const { mark, description } = this.namesOf(row);
    const label = mark || description || String(row.cells[0]);
    const { stackable, included } = this.layout.columns;
    // No total says yes or no, so this is a piece whatever its mark.
    if ([stackable, included].some((column) => /^(yes|no)$/i.test(String(cellAt(row, column)))))
      return 'piece';
    if (ONLY_TOTAL.test(label) && !(mark && description)) return 'total';
    if (NOTE_LABEL.test(label) && roughFigure(row, 'weight', this.layout, this.mark) === 0) return 'note';
    const previous = this.pieces[this.pieces.length - 1];
    const losesName = !mark && !description && previous !== undefined && this.isNamed(previous);
    const isCalledTotal = WITH_TOTAL.test(label);
    if (!(losesName || isCalledTotal) || !this.addsUp(row, 'weight', 2)) return 'piece';
    const isLongest = isNear(roughFigure(row, 'length', this.layout, this.mark), this.sumsSoFar().longest);
    return isCalledTotal || isLongest || this.addsUp(row, 'length', 2) ? 'total' : 'piece';
  }

  private kindWithoutSize(row: SheetRow): RowKind {
    const { columns } = this.layout;
    const { mark, description } = this.namesOf(row);
    const hasPieceMark = /^\S*\d\S*$/.test(mark) && !ONLY_TOTAL.test(description);
    if (hasPieceMark && description) return 'piece';
    const hasWeight = isFigure(cellAt(row, columns.weight));
    const isWordy = !hasWeight && columns.length !== null && row.cells.filter(Boolean).length > 2;
    if (isWordy && mayBeHeader(row)) return 'header';
    const filled = MEASURE_FIELDS.filter((field) => cellAt(row, columns[field]) !== '').length;
    const awaitsSize = filled === MEASURE_FIELDS.length && hasWeight && mark && !WITH_TOTAL.test(mark);
    if (awaitsSize && description && !ONLY_TOTAL.test(description)) return 'piece';
    if (row.cells.some((cell) => WITH_TOTAL.test(String(cell))) && row.cells.some(isFigure)) return 'total';
    if (NOTE_LABEL.test(mark || description)) return 'note';
    const mayBeTotal = !hasPieceMark && !(mark && description);
    if (hasWeight)
      return mayBeTotal && this.addsUp(row, 'weight', this.isNamed(row) ? 2 : 1) ? 'total' : 'piece';

    const figures = row.cells.filter(isFigure).length;
    const followsPackage = this.layout.numbersPackages && this.pieces.length > 0;
    if (followsPackage && !mark && description && filled === 0 && figures > 0) return 'contents';
    const namesPiece =
      isFigure(cellAt(row, columns.qty)) ||
      filled >= 3 ||
      (hasPieceMark && filled > 0) ||
      figures >= FIGURES_OF_A_PIECE;
    return this.isNamed(row) && namesPiece ? 'piece' : 'note';
  }

  private namesOf(row: SheetRow): { mark: string; description: string } {
    const { mark, description } = this.layout.columns;
    return { mark: String(cellAt(row, mark)), description: String(cellAt(row, description)) };
  }

  private isNamed(row: SheetRow): boolean {
    const { mark, description } = this.namesOf(row);
    return mark !== '' || description !== '';
  }

  /** Whether the row's figure is the sum of the pieces above it, or of those since the last total. */
  private addsUp(row: SheetRow, field: 'weight' | 'length', fewestPieces: number): boolean {
    const stated = roughFigure(row, field, this.layout, this.mark);
    const keys: (keyof Sums)[] = field === 'weight' ? ['weight', 'weightTimesQty'] : ['length'];
    const all = this.sumsSoFar();
    return [0, this.sectionStart].some(
      (start) =>
        stated > 0 &&
        this.pieces.length - start >= fewestPieces &&
        keys.some((key) => isNear(stated, all[key] - this.sums[start][key])),
    );
  }

  private sumsSoFar(): Sums {
    for (let i = this.sums.length - 1; i < this.pieces.length; i++) {
      const [piece, before] = [this.pieces[i], this.sums[i]];
      const weight = roughFigure(piece, 'weight', this.layout, this.mark);
      const length = roughFigure(piece, 'length', this.layout, this.mark);
      this.sums.push({
        weight: before.weight + weight,
        weightTimesQty: before.weightTimesQty + weight * roughQty(piece, this.layout),
        length: before.length + length,
        longest: Math.max(before.longest, length),
      });
    }
    return this.sums[this.pieces.length];
  }
}
