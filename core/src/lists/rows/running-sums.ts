import { isNear } from '../columns/column-figures';
import type { DecimalMark } from '../figures/numbers';
import { byMeasure, type MeasureField, SIDES } from '../figures/piece-fields';
import { cellAt, isFigure, type SheetRow } from '../sheet';
import { type Layout, roughFigure, roughQty } from './row-cells';

export type Summed = MeasureField | 'qty';
type Sums = Record<Summed | 'weightTimesQty' | 'longest', number>;

/** A table's pieces so far, to hold a row that may be their total against. */
export class RunningSums {
  readonly pieces: SheetRow[] = [];
  /** Of the first 0, 1, 2... pieces; worked out only when a row looks like a total. */
  private readonly sums: Sums[] = [{ ...byMeasure(() => 0), qty: 0, weightTimesQty: 0, longest: 0 }];
  private sectionStart = 0;

  constructor(
    private readonly layout: Layout,
    private readonly mark: DecimalMark,
  ) {}

  endSection(): void {
    this.sectionStart = this.pieces.length;
  }

  /** Whether the row's figure is the sum of the pieces above it, or of those since the last total. */
  addsUp(row: SheetRow, field: Summed, fewestPieces = 2): boolean {
    const stated = this.figureOf(row, field);
    const keys: (keyof Sums)[] = field === 'weight' ? ['weight', 'weightTimesQty'] : [field];
    const all = this.soFar();
    return [0, this.sectionStart].some(
      (start) =>
        stated > 0 &&
        this.pieces.length - start >= fewestPieces &&
        keys.some((key) => isNear(stated, all[key] - this.sums[start][key])),
    );
  }

  /** Whether its sizes, and its quantity or else its weight, are all sums. No piece's are, whatever it is called. */
  addsUpEverywhere(row: SheetRow): boolean {
    const last = this.pieces[this.pieces.length - 1];
    const fields = [...SIDES, this.figureOf(row, 'qty') > 0 ? 'qty' : 'weight'] as const;
    // The first test spares most lists their sums.
    return (
      !!last &&
      fields.every((field) => this.figureOf(row, field) > this.figureOf(last, field)) &&
      fields.every((field) => this.addsUp(row, field))
    );
  }

  isLongest(row: SheetRow): boolean {
    return isNear(this.figureOf(row, 'length'), this.soFar().longest);
  }

  private figureOf(row: SheetRow, field: Summed): number {
    if (field !== 'qty') return roughFigure(row, field, this.layout, this.mark);
    return isFigure(cellAt(row, this.layout.columns.qty)) ? roughQty(row, this.layout) : 0;
  }

  private soFar(): Sums {
    for (let i = this.sums.length - 1; i < this.pieces.length; i++) {
      const [piece, before] = [this.pieces[i], this.sums[i]];
      const figures = byMeasure((field) => this.figureOf(piece, field));
      const qty = roughQty(piece, this.layout);
      this.sums.push({
        ...byMeasure((field) => before[field] + figures[field]),
        qty: before.qty + qty,
        weightTimesQty: before.weightTimesQty + figures.weight * qty,
        longest: Math.max(before.longest, figures.length),
      });
    }
    return this.sums[this.pieces.length];
  }
}
