import { z } from 'zod';

import { aboveZero, idText, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, textUpTo } from './fields';
import { formatNumber } from './format';

const MAX_QTY = 999;
export const MAX_PIECES = 1000;

const QTY_RULE = `must be a whole number from 1 to ${MAX_QTY}`;

export const pieceSchema = z.object({
  id: idText,
  mark: textUpTo(MAX_NAME_LENGTH),
  description: textUpTo(MAX_DESCRIPTION_LENGTH).default(''),
  lengthIn: aboveZero,
  widthIn: aboveZero,
  heightIn: aboveZero,
  weightLb: aboveZero,
  qty: z.int(QTY_RULE).min(1, QTY_RULE).max(MAX_QTY, QTY_RULE).default(1),
  stackable: z.boolean('must be true or false').default(false),
  included: z.boolean('must be true or false').default(true),
});
export type Piece = z.infer<typeof pieceSchema>;

/** "Pieces" always means the sum of the quantities. */
export function countPieces(pieces: readonly Pick<Piece, 'qty'>[]): number {
  return pieces.reduce((count, piece) => count + piece.qty, 0);
}

export const pieceListSchema = z
  .array(pieceSchema, 'must be a list')
  .refine(
    (pieces) => countPieces(pieces) <= MAX_PIECES,
    `must add up to at most ${formatNumber(MAX_PIECES)} pieces`,
  );

/** One physical piece of a list row; `unitNo` counts from 1. */
export interface UnitRef {
  pieceId: string;
  unitNo: number;
}

export function unitKey(unit: UnitRef): string {
  return `${unit.pieceId}#${unit.unitNo}`;
}

/** The mark, with the unit's number where the row has several: "CW-1 #3". */
export function unitLabel(piece: Piece, unitNo: number): string {
  return piece.qty > 1 ? `${piece.mark} #${unitNo}` : piece.mark;
}

export function includedUnits(pieces: readonly Piece[]): UnitRef[] {
  return pieces
    .filter((piece) => piece.included)
    .flatMap((piece) => Array.from({ length: piece.qty }, (_, i) => ({ pieceId: piece.id, unitNo: i + 1 })));
}
