import { type BadRow, countPieces, formatNumber, MAX_PIECES } from '../model';
import type { NewPiece } from './piece-fields';
import { pieceToCells } from './bad-rows';
import type { GoodRow, ReadRow } from './read-row';

export interface SettledRows {
  good: GoodRow[];
  bad: BadRow[];
}

const PAST_LIMIT = `A job holds at most ${formatNumber(MAX_PIECES)} pieces`;

/** Holds the rows to the job's piece limit. `piecesInJob` are those that the job keeps. */
export function settleRows(rows: ReadRow[], piecesInJob = 0): SettledRows {
  const settled: SettledRows = { good: [], bad: [] };
  let count = piecesInJob;
  for (const row of rows) {
    if (!('piece' in row)) {
      settled.bad.push(row);
    } else if (count + row.piece.qty > MAX_PIECES) {
      settled.bad.push({ row: row.row, reason: PAST_LIMIT, cells: pieceToCells(row.piece) });
    } else {
      count += row.piece.qty;
      settled.good.push(row);
    }
  }
  return settled;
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
