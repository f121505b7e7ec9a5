import { isOver, TOLERANCE, type PlanInput } from '../../model';
import { axleRoomOf, CG_BAND, memoised, rulesOf, unitsOf, type Truck } from '../../rules';

/** The rules' tolerance, and a little for the rounding of sums. */
export const SLACK = 1.01 * TOLERANCE;
/** Axle weights are estimated, and their limits read, to the pound. */
const AXLE_ROUNDING_LB = 3;
/** A fleet with more shapes of trailer than this is merged further, so that the bound stays quick. */
const MOST_DECKS = 16;

/** Trucks that are alike, as one that is at least as good as each of them. It carries two pieces or more. */
export interface Deck {
  trucks: Truck[];
  /** How many loads it can take. */
  units: number;
  /** False where it needs a permit even when empty. */
  isLegal: boolean;
  /** Whether it can be had, legally, as often as needed. */
  isCommon: boolean;
  payloadLb: number;
  /** The most that it can carry with no warning. */
  balancedLb: number;
  widthIn: number;
  /** Infinity on an open deck. */
  insideHeightIn: number;
  segments: { lengthIn: number; heightIn: number; stackRoomIn: number }[];
}

export interface Fleet {
  decks: Deck[];
  deckIndexOf: Map<Truck, number>;
  /** The most that a stack may stand above any deck. */
  stackRoomIn: number;
  widestIn: number;
  /** A wider piece may hang over the sides. */
  narrowestOpenIn: number;
}

/** A load that is overweight is one piece. */
export function sharedPayloadLb(truck: Truck): number {
  return Math.min(truck.payloadLb, truck.legalGrossLb - truck.tareLb);
}

export function isLegalEmpty(truck: Truck, { limits }: PlanInput): boolean {
  return !isOver(truck.lengthIn, limits.lengthIn) && !isOver(truck.roof?.roofHeightIn ?? 0, limits.heightIn);
}

/** Past this weight, no centre of gravity is both within its band and light enough on each group of axles. */
function balancedPayloadLb(truck: Truck): number {
  const { kingpinIn, trailerAxlesIn } = truck.axles;
  const leverIn = trailerAxlesIn - kingpinIn;
  if (leverIn <= 0) return Infinity;
  const room = axleRoomOf(truck);
  const kingpinLb = room.kingpinLb + AXLE_ROUNDING_LB;
  const trailerLb = room.trailerLb + AXLE_ROUNDING_LB;
  const leastOnKingpin = (trailerAxlesIn - CG_BAND.to * truck.lengthIn - SLACK) / leverIn;
  const leastOnTrailer = (CG_BAND.from * truck.lengthIn - SLACK - kingpinIn) / leverIn;
  return Math.min(
    kingpinLb + trailerLb,
    leastOnKingpin > 0 ? kingpinLb / leastOnKingpin : Infinity,
    leastOnTrailer > 0 ? trailerLb / leastOnTrailer : Infinity,
  );
}

function deckOf(trucks: Truck[], input: PlanInput): Deck {
  const most = (measure: (truck: Truck) => number): number => Math.max(...trucks.map(measure));
  const insideHeightIn = most((truck) => truck.roof?.insideHeightIn ?? Infinity) + SLACK;
  const units = trucks.reduce((sum, truck) => sum + unitsOf(truck), 0);
  const isLegal = isLegalEmpty(trucks[0], input);
  return {
    trucks,
    units,
    isLegal,
    isCommon: isLegal && units === Infinity,
    payloadLb: most(sharedPayloadLb) + SLACK,
    balancedLb:
      Math.max(
        0,
        most((truck) => Math.min(sharedPayloadLb(truck), balancedPayloadLb(truck))),
      ) + SLACK,
    widthIn: most((truck) => truck.widthIn) + SLACK,
    insideHeightIn,
    segments: trucks[0].segments.map((_, i) => {
      const heightIn = -most((truck) => -truck.segments[i].heightIn);
      return {
        lengthIn: most(({ segments }) => segments[i].endIn - segments[i].startIn) + SLACK,
        heightIn,
        stackRoomIn: Math.max(0, Math.min(insideHeightIn, input.limits.heightIn - heightIn + SLACK)),
      };
    }),
  };
}

function grouped(trucks: readonly Truck[], keyOf: (truck: Truck) => string): Truck[][] {
  const groups = new Map<string, Truck[]>();
  for (const truck of trucks) {
    const key = keyOf(truck);
    groups.set(key, [...(groups.get(key) ?? []), truck]);
  }
  return Array.from(groups.values());
}

/** Trucks of one shape, with the own ones apart only where they carry more than a broker's. */
function sortedIntoDecks(trucks: readonly Truck[], input: PlanInput): Truck[][] {
  const familyOf = (truck: Truck): string =>
    [isLegalEmpty(truck, input), truck.equipment.type, truck.segments.length].join();
  const shapeOf = ({ equipment, roof }: Truck): string =>
    [equipment.deckLengthsFt, equipment.deckHeightsIn, equipment.usableWidthIn, roof?.insideHeightIn].join();
  const shapes = grouped(trucks, (truck) => `${familyOf(truck)} ${shapeOf(truck)}`);
  const isHired = (truck: Truck): boolean => unitsOf(truck) === Infinity;
  if (shapes.length > MOST_DECKS) return grouped(trucks, (truck) => `${familyOf(truck)} ${isHired(truck)}`);
  return shapes.flatMap((alike) => {
    const hiredLb = Math.max(...alike.filter(isHired).map(sharedPayloadLb));
    return grouped(alike, (truck) => String(sharedPayloadLb(truck) > hiredLb));
  });
}

export const fleetOf = memoised((input: PlanInput): Fleet => {
  const trucks = rulesOf(input).trucks.filter((truck) => sharedPayloadLb(truck) + SLACK > 0);
  const decks = sortedIntoDecks(trucks, input).map((alike) => deckOf(alike, input));
  return {
    decks,
    deckIndexOf: new Map(decks.flatMap((deck, i) => deck.trucks.map((truck) => [truck, i] as const))),
    stackRoomIn: Math.max(0, ...decks.flatMap(({ segments }) => segments.map((s) => s.stackRoomIn))),
    widestIn: Math.max(0, ...decks.map((deck) => deck.widthIn + SLACK)),
    narrowestOpenIn: Math.min(...trucks.map((truck) => (truck.roof ? Infinity : truck.widthIn))),
  };
});
