import { type MeasureField, roughCount } from '../figures/piece-fields';
import { type Heading, says, unitIn } from '../header/heading';
import { cellAt, type SheetRow } from '../sheet';
import { columnFigures } from './column-figures';
import { sideRank, weightRank } from './column-ranks';
import type { Columns } from './columns';

/**
 * "Crate weight" may be the packed crate's or the empty one's, and so may "Skid height". Where the figures are
 * under half those of another column for the same measure, they are the packing's, and that column is the piece's.
 */
export function columnPastPacking(
  field: MeasureField,
  columns: Columns,
  headings: Heading[],
  body: SheetRow[],
): number | null {
  const chosen = columns[field];
  if (chosen === null || !says(headings[chosen], 'package', 'packing') || says(headings[chosen], 'gross'))
    return chosen;
  const isWeight = field === 'weight';
  const rank = isWeight ? weightRank : sideRank(field);
  const hasUnit = (column: number): boolean => unitIn(headings[column], isWeight) !== null;
  const figures = columnFigures(field, chosen, headings, body);
  const counts = body.map((row) => roughCount(cellAt(row, columns.qty)));

  const dwarfs = (column: number): boolean => {
    const mayBeLine = isWeight || says(headings[column], 'total');
    const larger = columnFigures(field, column, headings, body).filter(
      (figure, i) => figure / (mayBeLine ? counts[i] : 1) > figures[i] * 2,
    );
    return hasUnit(column) === hasUnit(chosen) && larger.length * 2 > body.length;
  };
  const rivals = headings
    .map((heading, column) => ({ column, rank: rank(heading), isTotal: Number(says(heading, 'total')) }))
    .filter((rival) => rival.rank > 0 && !headings[rival.column].isHidden && dwarfs(rival.column));
  // Beside the packing's own figure, only a total takes in both.
  return rivals.sort((a, b) => b.isTotal - a.isTotal || b.rank - a.rank)[0]?.column ?? chosen;
}
