import { SLACK, type Fleet } from './fleet';
import { commonFloors, type Floor } from './floors';
import { mayStack, type Kind } from './kinds';

/** A piece is measured by weight only where that makes this much more of it. */
const MARKEDLY_MORE = 1.3;
const LEAST_WEIGHT_SHARE = 0.2;
/** Pairs that may be compared, for each kind and in all cases. */
const PAIRS = { perKind: 12, fixed: 400 };

/** One view of what stands over a point of a floor: the shares there add up to 1, or the floor's room if that is more. */
export interface Columns {
  /** By kind. */
  shares: number[];
  onFloor(stackRoomIn: number): number;
  /** The room over a kind, by index. */
  onTopOf(index: number): number;
}

/** The room for stacks on the main floor of the deck that holds most. */
function mainStackRoomIn(floors: readonly Floor[]): number {
  const volumes: number[] = [];
  for (const { deckIndex, lengthIn, widthIn, stackRoomIn } of floors)
    volumes[deckIndex] = (volumes[deckIndex] ?? 0) + lengthIn * widthIn * stackRoomIn;
  const main = floors.reduce((best, floor) =>
    (volumes[floor.deckIndex] - volumes[best.deckIndex] || floor.lengthIn - best.lengthIn) > 0 ? floor : best,
  );
  return Math.max(main.stackRoomIn, SLACK);
}

/** A piece that may be stacked takes its own height, and any other a whole column. */
export function byHeight(kinds: readonly Kind[], floors: readonly Floor[], fleet: Fleet): Columns {
  const columnIn = mainStackRoomIn(commonFloors(floors));
  return {
    shares: kinds.map(({ carries, rests, heightIn }) =>
      (carries || rests) && heightIn < columnIn ? heightIn / columnIn : 1,
    ),
    onFloor: (stackRoomIn) => stackRoomIn / columnIn,
    onTopOf: (index) => (fleet.stackRoomIn - kinds[index].heightIn) / columnIn,
  };
}

/** Only the pieces over `overIn` high of which no two fit one above the other. */
export function upright(kinds: readonly Kind[], fleet: Fleet, overIn: number): Columns {
  const halfIn = fleet.stackRoomIn / 2;
  return {
    shares: kinds.map(({ carries, rests, heightIn }) =>
      heightIn > overIn && (heightIn > halfIn || !(carries || rests)) ? 1 : 0,
    ),
    onFloor: () => 1,
    onTopOf: (index) => (kinds[index].heightIn > halfIn ? 0 : 1),
  };
}

/**
 * The same view, with dense pieces measured by their share of a payload. No column may mix the two measures, so a
 * piece that could be stacked with a larger one of the other sort takes the lesser of its two shares.
 */
export function withDenseByWeight(
  columns: Columns,
  kinds: readonly Kind[],
  fleet: Fleet,
  payloadLb: number,
): Columns | null {
  const { shares } = columns;
  const isDense = (i: number): boolean => {
    const share = kinds[i].weightLb / payloadLb;
    return share > LEAST_WEIGHT_SHARE && share > MARKEDLY_MORE * shares[i];
  };
  const stackable = kinds.map((_, i) => i).filter((i) => kinds[i].carries || kinds[i].rests);
  if (!stackable.some(isDense)) return null;
  const stakes = kinds.map(
    ({ alongIn, acrossIn, weightLb, count }, i) =>
      count * alongIn * acrossIn * Math.abs(weightLb / payloadLb - shares[i]),
  );
  const byWeight: Kind[] = [];
  const asBefore: Kind[] = [];
  const result = shares.slice();
  let pairsLeft = PAIRS.fixed + PAIRS.perKind * kinds.length;
  for (const i of stackable.sort((a, b) => stakes[b] - stakes[a] || a - b)) {
    const kind = kinds[i];
    const weight = kind.weightLb / payloadLb;
    if (weight >= shares[i] && !isDense(i)) continue;
    const others = weight > shares[i] ? asBefore : byWeight;
    pairsLeft -= others.length;
    const mayMix =
      pairsLeft < 0 ||
      others.some(
        (other) => kind.weightLb + other.weightLb <= payloadLb && mayStack(kind, other, fleet.stackRoomIn),
      );
    if (!mayMix) (weight > shares[i] ? byWeight : asBefore).push(kind);
    result[i] = mayMix ? Math.min(weight, shares[i]) : Math.max(weight, shares[i]);
  }
  return {
    shares: result,
    onFloor: columns.onFloor,
    onTopOf: (index) => Math.max(columns.onTopOf(index), asBefore.includes(kinds[index]) ? 0 : 1),
  };
}
