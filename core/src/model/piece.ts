import { z } from 'zod';

import {
  aboveZero,
  idText,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  textUpTo,
  withoutBlanks,
  yesOrNo,
  zeroOrMore,
} from './fields';
import { formatNumber } from './format';
import { isOver } from './measures';
import { isolate } from './text-direction';

const MAX_QTY = 999;
export const MAX_PIECES = 1000;

const QTY_RULE = `must be a whole number from 1 to ${MAX_QTY}`;

const handlingSchema = z.object({
  /** For a stackable piece: "bottom" may carry others and never rests on one; "top" is the reverse. */
  tier: z.enum(['bottom', 'top'], 'must be bottom or top').nullish(),
  /** False where its length must run along the deck. */
  mayTurn: yesOrNo.nullish(),
  /** False where it stands on its own skids, tracks or wheels. */
  cribbed: yesOrNo.nullish(),
  /** Its centre of gravity, from its front end. */
  cgIn: zeroOrMore.nullish(),
  /** The length, from its front end, that must be on the deck. */
  bearingIn: aboveZero.nullish(),
  /** A sequence, lot or destination. Two groups never share a truck. */
  group: textUpTo(MAX_NAME_LENGTH).nullish(),
});
export type Handling = z.infer<typeof handlingSchema>;

/** What each handling field means when it is absent. */
const PLAIN_HANDLING: Required<Handling> = {
  tier: null,
  mayTurn: true,
  cribbed: true,
  cgIn: null,
  bearingIn: null,
  group: '',
};
export const HANDLING_FIELDS = Object.keys(PLAIN_HANDLING) as (keyof Handling)[];

/** The form that `pieceSchema` gives: a handling field is present only where it says something. */
export function withoutPlainHandling<Row extends Handling>(row: Row): Row {
  return withoutBlanks(row, PLAIN_HANDLING as Partial<Record<keyof Row, unknown>>);
}

export const pieceSchema = z
  .object({
    id: idText,
    mark: textUpTo(MAX_NAME_LENGTH),
    description: textUpTo(MAX_DESCRIPTION_LENGTH).default(''),
    lengthIn: aboveZero,
    widthIn: aboveZero,
    heightIn: aboveZero,
    weightLb: aboveZero,
    qty: z.int(QTY_RULE).min(1, QTY_RULE).max(MAX_QTY, QTY_RULE).default(1),
    stackable: yesOrNo.default(false),
    included: yesOrNo.default(true),
    ...handlingSchema.shape,
  })
  .superRefine((piece, context) => {
    for (const field of ['cgIn', 'bearingIn'] as const) {
      if (isOver(piece[field] ?? 0, piece.lengthIn)) {
        context.addIssue({ code: 'custom', path: [field], message: "must be within the piece's length" });
      }
    }
  })
  .overwrite(withoutPlainHandling);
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

/** The mark, with the unit's number where the row has several: "CW-1 #3". It is safe to join into a sentence. */
export function unitLabel(piece: Piece, unitNo: number): string {
  const mark = isolate(piece.mark);
  return piece.qty > 1 ? `${mark} #${unitNo}` : mark;
}

export function includedUnits(pieces: readonly Piece[]): UnitRef[] {
  return pieces
    .filter((piece) => piece.included)
    .flatMap((piece) => Array.from({ length: piece.qty }, (_, i) => ({ pieceId: piece.id, unitNo: i + 1 })));
}
