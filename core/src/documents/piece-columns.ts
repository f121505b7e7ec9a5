import { handlingOf } from '../drawing';
import { formatSize, formatWeight, type Piece, type Units } from '../model';
import type { Column } from './paper';

export const SIZE_HEAD = 'Size, L × W × H';

/** What every list of pieces says after the mark. */
export function pieceColumns(units: Units): Column<{ piece: Piece }>[] {
  return [
    {
      head: 'Description',
      cell: ({ piece }) => piece.description,
      detail: ({ piece }) => handlingOf(piece, units).join(' · '),
    },
    { head: SIZE_HEAD, kind: 'size', cell: ({ piece }) => formatSize(piece, units) },
    { head: 'Weight each', kind: 'figure', cell: ({ piece }) => formatWeight(piece.weightLb, units) },
  ];
}
