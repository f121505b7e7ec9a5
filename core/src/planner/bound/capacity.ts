import { TOLERANCE, type Limits, type Piece } from '../../model';
import { cribUnder, longestSegmentIn, traitsOf, type Truck } from '../../rules';

/** A piece's footprint and height on a truck, and whether it may be part of a stack. */
interface Item {
  longSide: number;
  shortSide: number;
  height: number;
  stackable: boolean;
}

function itemOf(piece: Piece, truck: Truck): Item {
  const { mayCarry, mayRestOnAnother } = traitsOf(piece);
  return {
    longSide: Math.max(piece.lengthIn, piece.widthIn) + 2 * truck.airIn,
    shortSide: Math.min(piece.lengthIn, piece.widthIn) + 2 * truck.airIn,
    height: piece.heightIn + cribUnder(piece, truck),
    stackable: mayCarry || mayRestOnAnother,
  };
}

/** Keeps the rounding of a sum from raising a bound. */
const SAFETY = 1e-6;

/** The most that a truck with more than one piece aboard may carry. */
export function sharedPayloadLb(truck: Truck, limits: Limits): number {
  return Math.min(truck.payloadLb, limits.grossLb - truck.tareLb) + TOLERANCE;
}

/** Loads needed for shares of one load. Only k shares above 1 / (k + 1) fit together, so each counts as 1 / k. */
function loadsForShares(shares: readonly number[]): number {
  let most = shares.reduce((total, share) => total + share, 0);
  for (let k = 1; k <= 4; k++) {
    let total = 0;
    for (const share of shares) if (share > SAFETY) total += Math.floor((k + 1) * share - SAFETY) / k;
    most = Math.max(most, total);
  }
  return Math.ceil(most - SAFETY);
}

function floorBound(items: readonly Item[], trucks: readonly Truck[], limits: Limits): number {
  const most = (measure: (truck: Truck) => number): number => Math.max(...trucks.map(measure));
  const longest = items.reduce((length, item) => Math.max(length, item.longSide), 0);
  const mayReach = (truck: Truck): boolean => !truck.roof && longest > longestSegmentIn(truck);
  const lengthOf = (truck: Truck): number =>
    (mayReach(truck) ? limits.lengthIn : Math.min(truck.lengthIn, limits.lengthIn)) +
    2 * TOLERANCE * truck.segments.length;
  const widest = most((truck) => truck.widthIn) + 2 * TOLERANCE;
  const narrowest = -most((truck) => -truck.widthIn);
  const stackRoom =
    TOLERANCE +
    most((truck) => {
      const open = limits.heightIn - Math.min(...truck.segments.map((segment) => segment.heightIn));
      return Math.min(open, truck.roof?.insideHeightIn ?? open);
    });
  // What rests on an overhanging base has more than the deck's width to itself.
  const widestBase = items.reduce((w, item) => (item.stackable ? Math.max(w, item.shortSide) : w), narrowest);
  let area = 0;
  let extraLength = 0;
  const lanes: number[] = [];
  for (const item of items) {
    const { longSide: long, shortSide: short } = item;
    const mayTurn = long <= widest;
    const onDeck = mayTurn ? short * Math.min(long, narrowest) : long * Math.min(short, narrowest);
    area +=
      item.stackable && item.height < stackRoom
        ? (onDeck * item.height * narrowest) / (stackRoom * widestBase)
        : onDeck;
    // Each over-length piece may govern a load that is longer than the legal one.
    extraLength += Math.max(0, long - limits.lengthIn);
    if (!item.stackable && 2 * short > widest + TOLERANCE) lanes.push(mayTurn ? short : long);
  }
  const deckLength = most(lengthOf);
  const deckArea = most((truck) => lengthOf(truck) * (truck.widthIn + 2 * TOLERANCE));
  const inSingleFile = extraLength
    ? Math.ceil((lanes.reduce((total, lane) => total + lane, 0) - extraLength) / deckLength - SAFETY)
    : loadsForShares(lanes.map((lane) => lane / deckLength));
  return Math.max(inSingleFile, Math.ceil((area - extraLength * widest) / deckArea - SAFETY));
}

/** Loads needed by weight and by floor, for items that can all share a load. */
export function capacityBound(pieces: readonly Piece[], trucks: readonly Truck[], limits: Limits): number {
  if (!pieces.length) return 0;
  const payloadLb = Math.max(...trucks.map((truck) => sharedPayloadLb(truck, limits)));
  return Math.max(
    loadsForShares(pieces.map((piece) => piece.weightLb / payloadLb)),
    floorBound(
      pieces.map((piece) => itemOf(piece, trucks[0])),
      trucks,
      limits,
    ),
  );
}
