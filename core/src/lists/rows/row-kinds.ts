import type { DecimalMark } from '../figures/numbers';
import { MEASURE_FIELDS, SIDES } from '../figures/piece-fields';
import { type Cell, cellAt, isFigure, isMergedAt, isPending, type SheetRow, textAt } from '../sheet';
import type { Layout } from './row-cells';
import {
  COUNT_LABEL,
  HEADING_OR_SENTENCE,
  NOTE_LABEL,
  STATISTIC_LABEL,
  TOTAL_LABEL,
  WHOLE_LIST_LABEL,
  WITH_TOTAL,
} from './row-labels';
import { RunningSums } from './running-sums';

export type RowKind = 'piece' | 'total' | 'statistic' | 'note' | 'contents' | 'columnNumbers';

/** Where a row stands among the others. */
export interface Place {
  followsBlankRow: boolean;
  /** No row below it gives a size. */
  isBelowSizes: boolean;
}

/** Enough for a size and a weight, as where a row fills in only the list's other system of units. */
const FIGURES_OF_A_PIECE = 4;
const FEWEST_COLUMN_NUMBERS = 5;

const shapeOf = (mark: string): string => mark.replace(/\d+/g, '0');
const isShouted = (text: string): boolean => /[A-Z]{4}/.test(text) && text === text.toUpperCase();

export function hasSize(row: SheetRow, { columns }: Layout): boolean {
  return SIDES.some((side) => isFigure(cellAt(row, columns[side])));
}

/**
 * Tells a table's pieces from the totals and notes among them. A row is skipped only on a sign that it is
 * something else. In doubt it is a piece, and so comes out red.
 */
export class RowSorter {
  private readonly sums: RunningSums;
  private readonly markShapes: Set<string>;
  /** A "Pkg" that is 1 on every row counts packages, and does not number them. */
  private readonly numbersDiffer: boolean;
  /** A blank row, a total or a note has come since the last piece. */
  private isSetOff = false;
  /** The table opened with a heading, so a name alone on a row is another. */
  private hasSections = false;

  constructor(
    private readonly layout: Layout,
    private readonly sample: SheetRow[],
    mark: DecimalMark,
  ) {
    this.sums = new RunningSums(layout, mark);
    const marks = sample.filter((row) => hasSize(row, layout)).map((row) => textAt(row, layout.columns.mark));
    this.numbersDiffer = sample.length < 2 || sample.some((row) => textAt(row, layout.packageColumn) !== '1');
    this.markShapes = new Set(marks.filter((each) => /\d/.test(each)).map(shapeOf));
  }

  /** Call it on each row in turn. `isPiece` is the user's word. */
  kindOf(row: SheetRow, place: Place, isPiece: boolean): RowKind {
    this.isSetOff ||= place.followsBlankRow;
    const kind = isPiece
      ? 'piece'
      : this.isInPackageAbove(row)
        ? 'contents'
        : hasSize(row, this.layout)
          ? this.kindWithSize(row, place.isBelowSizes)
          : this.kindWithoutSize(row, this.isSetOff && place.isBelowSizes);
    if (kind === 'piece') this.sums.pieces.push(row);
    if (kind === 'total') this.sums.endSection();
    this.isSetOff = kind !== 'piece' && kind !== 'contents';
    return kind;
  }

  /** Some totals give sizes too: their sums, or the largest. */
  private kindWithSize(row: SheetRow, isLast: boolean): RowKind {
    const { sums, layout } = this;
    const previous = sums.pieces[sums.pieces.length - 1];
    const isNumbering = !previous && row.cells.length >= FEWEST_COLUMN_NUMBERS;
    if (isNumbering && row.cells.filter((cell) => cell !== '').every((cell, i) => Number(cell) === i + 1))
      return 'columnNumbers';
    // No total says yes or no, so this is a piece whatever its mark.
    const { stackable, included, weight } = layout.columns;
    if ([stackable, included].some((column) => /^(yes|no)$/i.test(String(cellAt(row, column)))))
      return 'piece';

    const names = this.namesOf(row);
    const label = names[0] ?? String(row.cells[0]);
    if (names.length === 2 && this.isPieceMark(label) && !TOTAL_LABEL.test(names[1])) return 'piece';
    if (names.length < 2) {
      if (STATISTIC_LABEL.test(label)) return 'statistic';
      if (TOTAL_LABEL.test(label) && previous) return 'total';
    }
    const hasAllSides = SIDES.every((side) => isFigure(cellAt(row, layout.columns[side])));
    if (NOTE_LABEL.test(label) && !hasAllSides && !isFigure(cellAt(row, weight))) return 'note';
    if (isLast && sums.addsUpEverywhere(row)) return 'total';
    const isCalledTotal = WITH_TOTAL.test(`${label} ${names[1] ?? ''}`);
    const losesName = names.length === 0 && !!previous && this.namesOf(previous).length > 0;
    if (!isCalledTotal && !losesName && !WHOLE_LIST_LABEL.test(label) && !COUNT_LABEL.test(label))
      return 'piece';
    const columnsAdded = [...MEASURE_FIELDS, 'qty' as const].filter((field) =>
      sums.addsUp(row, field),
    ).length;
    const weighsAll = sums.addsUp(row, 'weight') && (isCalledTotal || sums.isLongest(row));
    return weighsAll || columnsAdded >= 2 ? 'total' : 'piece';
  }

  private kindWithoutSize(row: SheetRow, isInFooter: boolean): RowKind {
    const { columns } = this.layout;
    const names = this.namesOf(row);
    const measures = MEASURE_FIELDS.map((field) => cellAt(row, columns[field])).filter((cell) => cell !== '');
    const hasPieceMark = this.isPieceMark(textAt(row, columns.mark));
    if (hasPieceMark && names.length === 2 && !TOTAL_LABEL.test(names[1])) return 'piece';
    if (names.length < 2 && STATISTIC_LABEL.test(names[0] ?? '')) return 'statistic';
    if (this.isTotal(row, names, measures)) return 'total';
    if (measures.some(isPending)) return 'piece';

    const [hasWeight, hasQty] = [columns.weight, columns.qty].map((column) => isFigure(cellAt(row, column)));
    const isNote = NOTE_LABEL.test(names[0] ?? '');
    if (hasWeight || hasQty) return isNote && isInFooter ? 'note' : 'piece';
    if (isNote || names.length === 0) return 'note';
    const isFilledIn =
      measures.length >= (isInFooter && !hasPieceMark ? 3 : 1) ||
      row.cells.filter(isFigure).length >= FIGURES_OF_A_PIECE;
    return isFilledIn || this.namesPiece(row, names, isInFooter) ? 'piece' : 'note';
  }

  /** A weight that happens to be a sum does not make a named row a total. */
  private isTotal(row: SheetRow, names: string[], measures: Cell[]): boolean {
    const labels = (names.length > 0 ? [...names, ...measures, row.cells[0]] : row.cells).map(String);
    if (labels.some((label) => TOTAL_LABEL.test(label))) return true;
    if (measures.some(isPending) || !row.cells.some(isFigure)) return false;
    const { sums } = this;
    const speaksOfAll = labels.some((label) =>
      [WITH_TOTAL, COUNT_LABEL, WHOLE_LIST_LABEL].some((each) => each.test(label)),
    );
    const isUnnamed = names.length === 0;
    if (isUnnamed && speaksOfAll) return true;
    const fewest = isUnnamed || speaksOfAll ? 1 : 2;
    const [weighsAll, countsAll] = [sums.addsUp(row, 'weight', fewest), sums.addsUp(row, 'qty')];
    // A line of totals leaves the column of weights each blank.
    const countsOnly = countsAll && !isFigure(cellAt(row, this.layout.columns.weight));
    return isUnnamed || speaksOfAll
      ? weighsAll ||
          countsOnly ||
          names.some((name) => WHOLE_LIST_LABEL.test(name) && /weight|wt|p[a-z]+es/i.test(name))
      : weighsAll && countsAll && names.length < 2;
  }

  /** For a row that holds nothing but names: a piece not yet measured, or a heading or a remark? */
  private namesPiece(row: SheetRow, names: string[], isInFooter: boolean): boolean {
    const mark = textAt(row, this.layout.columns.mark);
    const [name] = names;
    if (this.markShapes.has(shapeOf(mark)) && !isInFooter) return true;
    const isProse = HEADING_OR_SENTENCE.test(name.replace(/\bdim(ension)?s? (?=t)/i, ''));
    if (row.cells.some(isPending) && !isProse) return true;
    if (isInFooter) return false;
    if (names.length === 2 || this.isPieceMark(mark)) return !isProse;

    const [usual] = this.sample.filter((piece) => hasSize(piece, this.layout));
    const isFirst = this.sums.pieces.length === 0;
    const saysLess =
      !!usual && (this.namesOf(usual).length > 1 || cellAt(usual, this.layout.columns.qty) !== '');
    const standsOut = isShouted(name) && !(usual && this.namesOf(usual).some(isShouted));
    this.hasSections ||= isFirst && !isProse && (saysLess || standsOut);
    return !(isProse || standsOut || this.hasSections || (this.isSetOff && !isFirst));
  }

  /** A row that shares the case above it, and has no size, weight or count of packages of its own. */
  private isInPackageAbove(row: SheetRow): boolean {
    const { columns, packageColumn, countsPackages } = this.layout;
    if (packageColumn === null && !countsPackages && !row.merged) return false;
    const previous = this.sums.pieces[this.sums.pieces.length - 1];
    const isOwn = (column: number | null): boolean => cellAt(row, column) !== '' && !isMergedAt(row, column);
    if (!previous || this.isSetOff || MEASURE_FIELDS.some((field) => isOwn(columns[field]))) return false;
    if (countsPackages && isOwn(columns.qty)) return false;
    if (row.cells.some((cell) => isPending(cell) || WITH_TOTAL.test(String(cell)))) return false;
    const number = textAt(row, packageColumn);
    if (number !== '') return this.numbersDiffer && number === textAt(previous, packageColumn);
    if (isMergedAt(row, columns.length)) return packageColumn !== null || isMergedAt(row, columns.mark);
    const lacksNumber =
      columns.mark !== null && !isOwn(columns.mark) && (countsPackages || packageColumn === columns.mark);
    return lacksNumber && isOwn(columns.description) && row.cells.some(isFigure);
  }

  private isPieceMark(mark: string): boolean {
    return /^\S*\d\S*$/.test(mark) || this.markShapes.has(shapeOf(mark));
  }

  private namesOf(row: SheetRow): string[] {
    const { mark, description } = this.layout.columns;
    return [textAt(row, mark), textAt(row, description)].filter(Boolean);
  }
}
