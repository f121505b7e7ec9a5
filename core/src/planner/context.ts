import type { Load, PlanInput, UnitRef } from '../model';
import { rulesOf, unitsLeft, type Seat, type Vehicle } from '../rules';
import { PER_ITEM_PREPARED, PER_RIG_CONSIDERED, PER_RIG_MADE, PER_SEAT } from './costs';
import type { Effort } from './effort';
import { appraise } from './packing/appraise';
import { itemsOf, type Item } from './packing/item';
import { withoutOutdone } from './packing/outdone';
import { admits, bargeRig, governedRig, legalRig, type Rig, type Supply } from './packing/rig';
import { emptyStowage, seatFirst, type Cargo, type Stowage } from './packing/stowage';
import { parametersFor, type SearchParameters } from './search/parameters';

/** Which loads may have a warning: none, those of pieces that no broker can take, or any. */
export type WarningPolicy = 'avoided' | 'acceptedWithoutBroker' | 'accepted';

/** Units to be loaded and the vehicles that they may go on: trucks, or barges, never both. */
export interface Context {
  input: PlanInput;
  effort: Effort;
  items: Item[];
  minSide: number;
  /** Whether there are stacks, or several kinds of deck. */
  isMixed: boolean;
  parameters: SearchParameters;
  warnings: WarningPolicy;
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
export function contextOf(
  input: PlanInput,
  vehicles: readonly Vehicle[],
  units: readonly UnitRef[],
  taken: readonly Load[],
  effort: Effort,
): Context {
  const supplies = vehicles.map((vehicle): Supply => ({ vehicle, left: unitsLeft(vehicle, taken) }));
  const allRigs = supplies.flatMap((supply) => {
    const { vehicle } = supply;
    return vehicle.kind === 'barge'
      ? bargeRig(supply, vehicle)
      : (legalRig(supply, vehicle, input.limits) ?? []);
  });
  const items = itemsOf(rulesOf(input).pieces, vehicles[0] ?? { airIn: 0, cribIn: 0, kind: 'truck' }, units);
  const longestSide = items.reduce((most, item) => Math.max(most, item.longSide), 0);
  const minSide = items.reduce((least, item) => Math.min(least, item.shortSide), Infinity);
  const best = withoutOutdone(allRigs);
  // An outdone rig may still be the only one on which a long piece can reach.
  const isNeeded = (rig: Rig): boolean =>
    longestSide > rig.reachesFrom &&
    items.some(
      (item) =>
        item.longSide > rig.reachesFrom &&
        admits(rig, item) &&
        !best.some((other) => other.isBroker && admits(other, item)),
    );
  const rigs = allRigs.filter((rig) => best.includes(rig) || isNeeded(rig));
  const isMixed = rigs.length > 1 || items.some((item) => item.mayRest);
  if (vehicles[0]?.kind === 'truck') markPermits(items, rigs);
  appraise(items, rigs, minSide);
  effort.work += PER_ITEM_PREPARED * items.length + PER_RIG_MADE * vehicles.length;
  return {
    input,
    effort,
    items,
    minSide,
    isMixed,
    parameters: parametersFor(isMixed, items),
    warnings: input.acceptWarnings ? 'accepted' : 'avoided',
    supplies,
    allRigs,
    rigs,
    allGoverned: new Map(),
    governed: items.map(() => null),
  };
}

function markPermits(items: readonly Item[], rigs: readonly Rig[]): void {
  const hired = rigs.filter((rig) => rig.isBroker);
  for (const item of items) {
    const isLegalByBroker = hired.some((rig) => admits(rig, item));
    item.needsPermit = !isLegalByBroker && !rigs.some((rig) => admits(rig, item));
    item.isHirable = isLegalByBroker;
  }
}

export function properSeatsOf(context: Context, item: Item): Seat[] {
  return rulesOf(context.input).properSeats(item.piece);
}

/** One rig for each proper seat of the piece. */
export function allGovernedRigs(context: Context, item: Item): Rig[] {
  const known = context.allGoverned.get(item.kind);
  if (known) return known;
  const rigs: Rig[] = [];
  for (const seat of properSeatsOf(context, item)) {
    const supply = context.supplies.find(({ vehicle }) => vehicle === seat.truck);
    if (supply) rigs.push(governedRig(supply, seat, item.kind, context.input.limits));
  }
  context.allGoverned.set(item.kind, rigs);
  context.effort.work += PER_SEAT * context.supplies.length + PER_RIG_MADE * rigs.length;
  return rigs;
}

export function governedRigs(context: Context, item: Item): Rig[] {
  return (context.governed[item.kind] ??= withoutOutdone(allGovernedRigs(context, item)));
}

/** The rigs on which the item could start a load. */
export function rigsFor(context: Context, item: Item): Rig[] {
  return item.needsPermit ? governedRigs(context, item) : context.rigs.filter((rig) => admits(rig, item));
}

/** The rigs that might hold all of the items at once; only packing them can tell. */
export function rigsForAll(context: Context, items: readonly Item[]): Rig[] {
  const governors = new Map(items.filter((item) => item.needsPermit).map((item) => [item.kind, item]));
  const rigs = governors.size
    ? [...governors.values()].flatMap((item) => allGovernedRigs(context, item))
    : context.allRigs;
  let weight = 0;
  for (const item of items) weight += item.weight;
  context.effort.work += PER_RIG_CONSIDERED * (rigs.length + 2) * (items.length + 2);
  return rigs.filter(
    (rig) =>
      (weight <= rig.payload || (items.length === 1 && rig.governor !== null)) &&
      items.every((item) => item.kind === rig.governor?.kind || admits(rig, item)),
  );
}

/** A new load on the rig, with its governing piece aboard if it has one. */
export function startLoad(context: Context, rig: Rig, governor: Item | null): Stowage {
  const load = emptyStowage(rig, context.minSide, context.warnings === 'avoided');
  if (rig.governor !== null && governor !== null) {
    const { segment, pose } = rig.governor.seat;
    seatFirst(load, governor, segment, pose.rotated);
  }
  return load;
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

/** The same items and vehicles under another policy. */
export function withWarnings(context: Context, warnings: WarningPolicy): Context {
  return { ...context, warnings };
}
