import type { Piece } from '../model';
import { memoised } from './memoised';

/** One way for a piece to lie. Sizes are the bare piece's, and its centre of gravity counts from its front-left corner. */
export interface Pose {
  rotated: boolean;
  reversed: boolean;
  alongIn: number;
  acrossIn: number;
  cgAlongIn: number;
  cgAcrossIn: number;
  /** The length from the front that must be on the deck, where the rest may clear what lies behind. */
  bearingIn: number | null;
}

/** A piece's handling rules as data, so that nothing else has to read its fields. */
export interface Traits {
  /** Unturned, then turned if it may be; each front end first. */
  poses: Pose[];
  /** Whether riding end for end moves its weight. */
  isLopsided: boolean;
  isCribbed: boolean;
  mayCarry: boolean;
  mayRestOnAnother: boolean;
  /** It shares a truck only with its own group, and with pieces that have none. */
  group: string | null;
}

export function poseOf(piece: Piece, rotated: boolean, reversed = false): Pose {
  const { lengthIn, widthIn } = piece;
  const ownCgIn = piece.cgIn ?? (piece.bearingIn ?? lengthIn) / 2;
  const cgIn = reversed ? lengthIn - ownCgIn : ownCgIn;
  return {
    rotated,
    reversed,
    alongIn: rotated ? widthIn : lengthIn,
    acrossIn: rotated ? lengthIn : widthIn,
    cgAlongIn: rotated ? widthIn / 2 : cgIn,
    cgAcrossIn: rotated ? cgIn : widthIn / 2,
    bearingIn: rotated || reversed ? null : (piece.bearingIn ?? null),
  };
}

export const traitsOf = memoised((piece: Piece): Traits => {
  const unturned = poseOf(piece, false);
  return {
    poses: piece.mayTurn === false ? [unturned] : [unturned, poseOf(piece, true)],
    isLopsided: unturned.cgAlongIn !== piece.lengthIn / 2,
    isCribbed: piece.cribbed !== false,
    mayCarry: piece.stackable && piece.tier !== 'top',
    mayRestOnAnother: piece.stackable && piece.tier !== 'bottom',
    group: piece.group || null,
  };
});

/** The cribbing under the piece, where the job's is `cribIn`. */
export function cribUnder(piece: Piece, { cribIn }: { cribIn: number }): number {
  return traitsOf(piece).isCribbed ? cribIn : 0;
}
