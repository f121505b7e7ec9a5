import { type BadRow, countPieces, formatNumber, MAX_PIECES } from '../../model';
import type { NewPiece } from '../figures/piece-fields';
import { pieceToCells, withoutUnsaid } from '../form/kept-cells';
import type { GoodRow, ReadRow } from '../rows/read-row';

const PAST_LIMIT = `A job holds at most ${formatNumber(MAX_PIECES)} pieces`;

export function isGoodRow(row: ReadRow): row is GoodRow {
  return 'piece' in row;
}

export function isBadRow(row: ReadRow): row is BadRow {
  return !isGoodRow(row);
}

/** Turns red the rows that the job has no room for. `piecesInJob` are those that it keeps. */
export function holdToPieceLimit(rows: ReadRow[], piecesInJob = 0): ReadRow[] {
  let count = piecesInJob;
  return rows.map((row) => {
    if (!isGoodRow(row)) return row;
    if (count + row.piece.qty > MAX_PIECES)
      return { row: row.row, reason: PAST_LIMIT, cells: withoutUnsaid(pieceToCells(row.piece, row.units)) };
    count += row.piece.qty;
    return row;
  });
}

export interface ListTotals {
  pieces: number;
  weightLb: number;
  largest: NewPiece | null;
  heaviest: NewPiece | null;
}

/** The figures to hold against the shipper's. Largest is by volume. */
export function totalsOf(pieces: NewPiece[]): ListTotals {
  const most = (sizeOf: (piece: NewPiece) => number): NewPiece | null =>
    pieces.reduce<NewPiece | null>(
      (best, piece) => (best && sizeOf(best) >= sizeOf(piece) ? best : piece),
      null,
    );
  return {
    pieces: countPieces(pieces),
    weightLb: pieces.reduce((sum, piece) => sum + piece.weightLb * piece.qty, 0),
    largest: most((piece) => piece.lengthIn * piece.widthIn * piece.heightIn),
    heaviest: most((piece) => piece.weightLb),
  };
}
