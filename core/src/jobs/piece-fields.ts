import { withoutPlainHandling, type Piece } from '../model';

/**
 * Every field of a piece, and whether it bears on how a unit rides. Saving, staleness and locks all read
 * this table, and a new field does not compile until it is here.
 */
const BEARS_ON_RIDE: Record<keyof Piece, boolean> = {
  id: false,
  mark: false,
  description: false,
  lengthIn: true,
  widthIn: true,
  heightIn: true,
  weightLb: true,
  qty: false,
  stackable: true,
  included: false,
  group: true,
  tier: true,
  mayTurn: true,
  cribbed: true,
  cgIn: true,
  bearingIn: true,
};

export const PIECE_FIELDS = Object.keys(BEARS_ON_RIDE) as (keyof Piece)[];
const CARGO_FIELDS = PIECE_FIELDS.filter((field) => BEARS_ON_RIDE[field]);

function sameIn(fields: (keyof Piece)[], a: Piece, b: Piece): boolean {
  if (a === b) return true;
  const [before, after] = [withoutPlainHandling(a), withoutPlainHandling(b)];
  return fields.every((field) => before[field] === after[field]);
}

/** A handling field that is absent equals one that holds its default. */
export function isSamePiece(a: Piece, b: Piece): boolean {
  return sameIn(PIECE_FIELDS, a, b);
}

/** New wording or another quantity leaves a unit as it rides. */
export function isSameCargo(a: Piece, b: Piece): boolean {
  return sameIn(CARGO_FIELDS, a, b);
}
