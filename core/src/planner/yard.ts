import type { Load, PlanInput, UnitRef } from '../model';
import { rulesOf, unitsLeft, type Vehicle } from '../rules';
import type { Effort } from './effort';
import { appraise } from './packing/appraise';
import { itemsOf, shortestSideOf, type Item } from './packing/item';
import {
  admits,
  bargeRig,
  governedRig,
  legalRigs,
  withoutOutdone,
  type Rig,
  type Supply,
} from './packing/rig';
import type { Cargo } from './packing/stowage';
import { MIXED_HABITS, PLAIN_HABITS, type Habits } from './search/habits';

/** Units to be loaded and the vehicles that they may go on: trucks, or barges, never both. */
export interface Yard {
  input: PlanInput;
  effort: Effort;
  items: Item[];
  minSide: number;
  /** Whether there are stacks, or several kinds of deck. */
  isMixed: boolean;
  habits: Habits;
  supplies: Supply[];
  /** Every rig that needs no permit. */
  allRigs: Rig[];
  /** Those of them that are worth a search's time. */
  rigs: Rig[];
  /** By kind, filled as they are asked for. */
  allGoverned: Map<number, Rig[]>;
  governed: (Rig[] | null)[];
}

/** `taken` are loads outside this planning, whose vehicles are not free. */
export function yardOf(
  input: PlanInput,
  vehicles: readonly Vehicle[],
  units: readonly UnitRef[],
  taken: readonly Load[],
  effort: Effort,
): Yard {
  const supplies = vehicles.map((vehicle): Supply => ({ vehicle, left: unitsLeft(vehicle, taken) }));
  const allRigs = supplies.flatMap((supply) =>
    supply.vehicle.kind === 'barge' ? [bargeRig(supply, input.limits)] : legalRigs(supply, input.limits),
  );
  const rigs = withoutOutdone(allRigs);
  const items = itemsOf(rulesOf(input).pieces, vehicles[0] ?? { airIn: 0, cribIn: 0 }, units);
  const minSide = shortestSideOf(items);
  if (vehicles[0]?.kind === 'truck') {
    for (const item of items) item.needsPermit = !rigs.some((rig) => admits(rig, item));
  }
  appraise(items, rigs, minSide);
  effort.work += items.length * 12;
  const isMixed = rigs.length > 1 || items.some((item) => item.stackable);
  return {
    input,
    effort,
    items,
    minSide,
    isMixed,
    habits: isMixed ? MIXED_HABITS : PLAIN_HABITS,
    supplies,
    allRigs,
    rigs,
    allGoverned: new Map(),
    governed: items.map(() => null),
  };
}

/** One rig for each proper seat of a piece that needs a permit. */
function allGovernedRigs(yard: Yard, item: Item): Rig[] {
  const known = yard.allGoverned.get(item.kind);
  if (known) return known;
  const rigs: Rig[] = [];
  for (const seat of rulesOf(yard.input).properSeats(item.piece)) {
    const supply = yard.supplies.find(({ vehicle }) => vehicle.id === seat.truck.id);
    if (supply) rigs.push(governedRig(supply, seat, item.kind, yard.input.limits));
  }
  yard.allGoverned.set(item.kind, rigs);
  yard.effort.work += 10 * yard.supplies.length + 20 * rigs.length;
  return rigs;
}

export function governedRigs(yard: Yard, item: Item): Rig[] {
  return (yard.governed[item.kind] ??= withoutOutdone(allGovernedRigs(yard, item)));
}

/** The rigs on which the item could start a load. */
export function rigsFor(yard: Yard, item: Item): Rig[] {
  return item.needsPermit ? governedRigs(yard, item) : yard.rigs.filter((rig) => admits(rig, item));
}

/** The rigs that might hold all of the items at once; only packing them can tell. */
export function rigsForAll(yard: Yard, items: readonly Item[]): Rig[] {
  const governors = new Map(items.filter((item) => item.needsPermit).map((item) => [item.kind, item]));
  const rigs = governors.size
    ? [...governors.values()].flatMap((item) => allGovernedRigs(yard, item))
    : yard.allRigs;
  let weight = 0;
  for (const item of items) weight += item.weight;
  yard.effort.work += 5 + rigs.length * items.length * 0.5;
  return rigs.filter(
    (rig) =>
      (weight <= rig.payload || (items.length === 1 && rig.governor !== null)) &&
      items.every((item) => item.kind === rig.governor?.kind || admits(rig, item)),
  );
}

/** A load may keep its vehicle or take a free one, but never gives up an own truck for a broker's. */
export function mayChangeRig(from: Rig, to: Rig): boolean {
  return to.supply === from.supply || (to.supply.left > 0 && (from.isBroker || !to.isBroker));
}

/** Frees the vehicles of `previous` and books those of `loads`. */
export function rebook(previous: readonly Cargo[], loads: readonly Cargo[]): void {
  for (const { rig } of previous) rig.supply.left += 1;
  for (const { rig } of loads) rig.supply.left -= 1;
}
