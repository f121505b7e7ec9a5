import { TOLERANCE } from '../../model';
import { OVER_GROSS, rulesOf, type Seat } from '../../rules';
import type { Item } from '../packing/item';
import type { Yard } from '../yard';
import { sharedPayloadLb } from './capacity';

/** Pieces further down the order than this seldom add to the count. */
const MOST_CANDIDATES = 150;

interface Candidate {
  item: Item;
  /** The seats that it could have on a shared load, by truck. */
  seats: Seat[][];
}

/** What any load of the job could be allowed, whichever piece governs it. */
interface Allowances {
  breaks: number[];
  heightIn: number;
  lengthIn: number;
}

function allowancesOf(yard: Yard, items: readonly Item[]): Allowances {
  const { limits } = yard.input;
  const seats = items
    .filter((item) => item.needsPermit)
    .flatMap((item) => rulesOf(yard.input).properSeats(item.piece));
  const shared = seats.filter((seat) => !(seat.breaks & OVER_GROSS));
  return {
    breaks: [...new Set([0, ...shared.map((seat) => seat.breaks)])],
    heightIn: shared.reduce((most, seat) => Math.max(most, seat.heightIn), limits.heightIn) + TOLERANCE,
    lengthIn: shared.reduce((most, seat) => Math.max(most, seat.lengthIn), limits.lengthIn) + TOLERANCE,
  };
}

function mayShareTruck(a: Seat, b: Seat, bothStack: boolean, allowed: Allowances): boolean {
  const breaks = a.breaks | b.breaks;
  if (breaks && !allowed.breaks.some((set) => (breaks & ~set) === 0)) return false;
  const lengthIn = Math.min(a.segment.endIn - a.segment.startIn, allowed.lengthIn);
  return (
    bothStack ||
    a.segment !== b.segment ||
    a.lengthIn + b.lengthIn <= lengthIn + 3 * TOLERANCE ||
    a.widthIn + b.widthIn <= a.truck.widthIn + 3 * TOLERANCE
  );
}

/**
 * The size of a set of pieces of which no two can share a load. It errs toward sharing, so the bound stays true.
 * Two stackable pieces always count as sharing, since a third could carry both.
 */
export function strangersBound(yard: Yard, items: readonly Item[]): number {
  const rules = rulesOf(yard.input);
  const allowed = allowancesOf(yard, items);
  const payloads = rules.trucks.map((truck) => sharedPayloadLb(truck, yard.input.limits));
  const mayShare = (a: Candidate, b: Candidate): boolean => {
    const weight = a.item.weight + b.item.weight;
    const bothStack = a.item.stackable && b.item.stackable;
    yard.effort.work += 3;
    for (let truck = 0; truck < payloads.length; truck++) {
      if (weight > payloads[truck]) continue;
      for (const seat of a.seats[truck]) {
        for (const other of b.seats[truck]) if (mayShareTruck(seat, other, bothStack, allowed)) return true;
      }
    }
    return false;
  };
  const heaviest = Math.max(...payloads);
  const awkwardness = (item: Item): number =>
    item.weight / heaviest +
    (item.stackable ? 0 : item.area / (allowed.lengthIn * yard.input.limits.widthIn));
  const strangers: Candidate[] = [];
  let misses = 0;
  const ranked = items.map((item) => ({ item, rank: awkwardness(item) })).sort((a, b) => b.rank - a.rank);
  for (const { item } of ranked.slice(0, MOST_CANDIDATES)) {
    const seats: Seat[][] = rules.trucks.map(() => []);
    for (const seat of rules.seats(item.piece)) {
      if (seat.heightIn <= allowed.heightIn) seats[rules.trucks.indexOf(seat.truck)].push(seat);
    }
    yard.effort.work += 8 * seats.length;
    const candidate = { item, seats };
    // The newest member is the smallest, so it is the likeliest to share.
    if (!strangers.some((stranger) => mayShare(candidate, stranger))) strangers.unshift(candidate);
    else if (++misses > MOST_CANDIDATES / 3) break;
  }
  return strangers.length;
}
