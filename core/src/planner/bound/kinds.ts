import type { Piece, PlanInput, UnitRef } from '../../model';
import { rulesOf, traitsOf } from '../../rules';
import { SLACK, type Fleet } from './fleet';

/** The units of one piece. Sizes have their air and cribbing, less all that the tolerances could forgive. */
export interface Kind {
  piece: Piece;
  count: number;
  weightLb: number;
  heightIn: number;
  /** With its narrow side across, if it may turn. */
  alongIn: number;
  acrossIn: number;
  /** Whether it may pass the sides or the end of a segment. */
  overhangs: boolean;
  /** Whether it could also lie with its long side across. */
  turns: boolean;
  /** The length of one segment that it is sure to cover. */
  onDeckIn: number;
  /** The part of `alongIn` that may be all that is on the deck; Infinity if the piece states none. */
  bearingIn: number;
  /** Whether any piece of the job is low enough to go over it, or under it. */
  carries: boolean;
  rests: boolean;
  /** Its footprint is at most this much larger than stated. */
  playIn: number;
  group: string | null;
  /** The rigs that it may govern, by index. */
  governed: number[];
}

function kindOf(piece: Piece, count: number, { clearance }: PlanInput): Kind {
  const { poses, isCribbed, mayCarry, mayRestOnAnother, group } = traitsOf(piece);
  const { lengthIn, widthIn } = piece;
  const airIn = 2 * clearance.truckAirIn;
  const turns = poses.length > 1;
  const isWiderThanLong = turns && widthIn > lengthIn;
  const heightIn = piece.heightIn + (isCribbed ? clearance.truckCribIn : 0) - SLACK;
  return {
    piece,
    count,
    weightLb: piece.weightLb,
    heightIn: heightIn > 0 ? heightIn : 0,
    alongIn: (isWiderThanLong ? widthIn : lengthIn) + airIn,
    acrossIn: (isWiderThanLong ? lengthIn : widthIn) + airIn,
    overhangs: false,
    turns,
    onDeckIn: 0,
    bearingIn: (poses[0].bearingIn ?? Infinity) + clearance.truckAirIn,
    carries: mayCarry,
    rests: mayRestOnAnother,
    playIn: 0,
    group,
    governed: [],
  };
}

/** Settles what may be stacked, and shrinks each footprint by what it may overlap or stick out. */
function forgive(kinds: readonly Kind[], fleet: Fleet, unitCount: number): void {
  const roomIn = fleet.stackRoomIn;
  let lowestBaseIn = Infinity;
  let lowestUpperIn = Infinity;
  for (const { carries, rests, heightIn } of kinds) {
    if (carries && heightIn < lowestBaseIn) lowestBaseIn = heightIn;
    if (rests && heightIn < lowestUpperIn) lowestUpperIn = heightIn;
  }
  // Each tier may stick out past the one below, on both sides.
  const tiers = Math.min(
    unitCount,
    1 + Math.max(0, roomIn - lowestBaseIn) / (lowestUpperIn + Number.EPSILON),
  );
  for (const kind of kinds) {
    kind.carries &&= kind.heightIn + lowestUpperIn <= roomIn;
    kind.rests &&= kind.heightIn + lowestBaseIn <= roomIn;
    const playIn = (kind.rests ? 2 * tiers - 1 : 1) * SLACK;
    // Either side of a square piece counts as its narrow one.
    const isSquare = kind.turns && kind.alongIn <= kind.acrossIn + SLACK;
    kind.overhangs = (isSquare ? kind.alongIn : kind.acrossIn) > fleet.narrowestOpenIn;
    if (isSquare) kind.alongIn = kind.acrossIn;
    kind.alongIn = kind.alongIn > playIn ? kind.alongIn - playIn : 0;
    kind.acrossIn = kind.acrossIn > playIn ? kind.acrossIn - playIn : 0;
    kind.playIn = playIn + SLACK;
  }
}

/** Rules out the turn that would be wider than every deck and every base. */
function limitTurns(kinds: readonly Kind[], widestDeckIn: number): void {
  let widestBaseIn = widestDeckIn;
  for (const { carries, acrossIn, playIn } of kinds)
    if (carries && acrossIn + playIn > widestBaseIn) widestBaseIn = acrossIn + playIn;
  for (const kind of kinds) kind.turns &&= kind.alongIn <= (kind.rests ? widestBaseIn : widestDeckIn);
}

/** In an order that does not depend on the list's. */
export function kindsOf(input: PlanInput, units: readonly UnitRef[], fleet: Fleet): Kind[] {
  const { pieces } = rulesOf(input);
  const counts = new Map<string, number>();
  for (const { pieceId } of units) counts.set(pieceId, (counts.get(pieceId) ?? 0) + 1);
  const kinds = Array.from(counts.keys())
    .sort()
    .map((id) => kindOf(pieces.get(id) as Piece, counts.get(id) as number, input));
  forgive(kinds, fleet, units.length);
  limitTurns(kinds, fleet.widestIn);
  return kinds;
}

function mayRestOn(upper: Kind, base: Kind): boolean {
  // The weight that a base bears has the same tolerance, tier by tier, as its edges.
  if (!upper.rests || !base.carries || upper.weightLb > base.weightLb + upper.playIn) return false;
  const alongIn = base.alongIn + base.playIn;
  const acrossIn = base.acrossIn + base.playIn;
  return (
    (upper.alongIn <= alongIn && upper.acrossIn <= acrossIn) ||
    (upper.alongIn <= acrossIn && upper.acrossIn <= alongIn)
  );
}

/** Whether one could be over the other, directly or not. */
export function mayStack(a: Kind, b: Kind, roomIn: number): boolean {
  return a.heightIn + b.heightIn <= roomIn && (mayRestOn(a, b) || mayRestOn(b, a));
}
