import { balanceTrucks } from './balance/balance-trucks';
import { balanced } from './balance/best-layout';
import type { Layout } from './balance/layout';
import { lowerBound, ridesAlone } from './bound/lower-bound';
import { isSpent, shareOf, type Steps } from './effort';
import { firstFit } from './first-fit';
import type { Item } from './packing/item';
import { itemsAboard, reopen, type Cargo, type Stowage } from './packing/stowage';
import { attempt } from './search/attempt';
import { fewerLoads, type Goal } from './search/fewer-loads';
import { fewerPermits } from './search/fewer-permits';
import { rebook, rigsFor, type Yard } from './yard';

/** How the work is divided; what a step does not use passes to the next. */
const SHARE_FOR_STRANDED = 0.5;
const LARGE_JOB_SHARES = { permits: 0.05, balance: 0.2 };
/** A small job's count of loads settles early and it has few to balance, so its permits can have more. */
const SMALL_JOB_SHARES = { permits: 0.15, balance: 0.15 };
const SMALL_JOB = 100;
/** One layer on one kind of deck leaves little to choose. */
const SHARE_FOR_PLAIN_BALANCE = 0.04;

export interface TruckStage {
  loads: Cargo[];
  layouts: Layout[];
  stranded: Item[];
  lowerBound: number;
}

/** Tries to make room for pieces that the own trucks could not take, smallest first. */
function* makeRoom(yard: Yard, loads: Stowage[], stranded: readonly Item[], until: number): Steps<Item[]> {
  const left: Item[] = [];
  for (const item of [...stranded].reverse()) {
    const worthTrying =
      !isSpent(yard.effort, until) && item.kind !== left[0]?.kind && rigsFor(yard, item).length > 0;
    if (!worthTrying || !(yield* attempt(yard, loads, { pool: [item] }, shareOf(yard.effort, until, 0.3))))
      left.unshift(item);
  }
  return left;
}

/** Pieces that no broker truck can take have first call on the own trucks. */
function* firstPlan(yard: Yard, items: readonly Item[], loads: Stowage[], until: number): Steps<Item[]> {
  const ownOnly: Item[] = [];
  const hirable: Item[] = [];
  let group = hirable;
  items.forEach((item, i) => {
    if (item.kind !== items[i - 1]?.kind)
      group = rigsFor(yard, item).some((rig) => rig.isBroker) ? hirable : ownOnly;
    group.push(item);
  });
  const stranded = yield* makeRoom(yard, loads, yield* firstFit(yard, ownOnly, loads), until);
  yield* firstFit(yard, hirable, loads);
  // A stranded piece may yet ride under another piece's permit.
  return yield* firstFit(yard, stranded, loads);
}

function isLone(yard: Yard, load: Stowage): boolean {
  return load.count === 1 && load.last !== null && ridesAlone(yard, load.last.item);
}

function goalFor(yard: Yard, loads: readonly Stowage[]): Goal {
  const items = loads.flatMap(itemsAboard);
  const fewest = lowerBound(yard, items);
  const ownUnits = yard.supplies.reduce(
    (units, { left }) => units + (left < Infinity ? left : 0),
    loads.filter((load) => !load.rig.isBroker).length,
  );
  const brokerOnly = ownUnits ? items.filter((item) => rigsFor(yard, item).every((rig) => rig.isBroker)) : [];
  return { loads: fewest, brokerLoads: Math.max(fewest - ownUnits, lowerBound(yard, brokerOnly)) };
}

/** First-fit decreasing, then the search for fewer loads, fewer permits and balance. */
export function* truckStage(
  yard: Yard,
  items: readonly Item[],
  until: number,
  onCount: (trucks: number) => void,
): Steps<TruckStage> {
  const { effort } = yard;
  const first: Stowage[] = [];
  const unplaced = yield* firstPlan(yard, items, first, shareOf(effort, until, SHARE_FOR_STRANDED));
  onCount(first.length);
  yield;
  const lone = first.filter((load) => isLone(yard, load));
  const shared = first.filter((load) => !isLone(yard, load));
  const goal = goalFor(yard, shared);
  yield;
  const shares = items.length > SMALL_JOB ? LARGE_JOB_SHARES : SMALL_JOB_SHARES;
  const balanceStart = shareOf(effort, until, 1 - (yard.isMixed ? shares.balance : SHARE_FOR_PLAIN_BALANCE));
  const mayMergePermits = shared.filter((load) => load.rig.governor).length > 1;
  const permitsShare = mayMergePermits ? shares.permits : 0;
  yield* fewerLoads(yard, shared, goal, shareOf(effort, balanceStart, 1 - permitsShare), () =>
    onCount(lone.length + shared.length),
  );
  yield* fewerPermits(yard, shared, balanceStart);
  const stowages = [...lone, ...shared];
  const waiting = yield* firstFit(yard, unplaced, stowages);
  const loads = yield* balanceTrucks(yard, stowages, until);
  // A load that moved to a lighter rig may have freed the own truck that a waiting piece needs.
  const late: Stowage[] = [];
  // Rigs allow a hair less than the rules do. As a governor, a piece gets exactly its proper seats.
  for (const item of waiting) item.needsPermit = true;
  const stranded = yield* firstFit(yard, waiting, late);
  loads.push(...late.map((load) => balanced(yard, load)));
  return {
    loads: loads.map((load) => load.cargo),
    layouts: loads.map((load) => load.layout),
    stranded,
    lowerBound: lone.length + goal.loads,
  };
}

/** What it would take to truck the `extra` items as well. */
export function* costOfTrucking(
  yard: Yard,
  loads: readonly Cargo[],
  extra: readonly Item[],
  until: number,
): Steps<{ trucks: number; stranded: number }> {
  const trying = loads.map((load) => reopen(load, yard.minSide));
  const stranded = yield* firstFit(yard, extra, trying);
  const shared = trying.filter((load) => !isLone(yard, load));
  const lone = trying.filter((load) => isLone(yard, load));
  const fewest = Math.max(loads.length - lone.length, lowerBound(yard, shared.flatMap(itemsAboard)));
  yield* fewerLoads(yard, shared, { loads: fewest, brokerLoads: 0 }, until);
  rebook([...lone, ...shared], loads);
  return { trucks: Math.max(0, lone.length + shared.length - loads.length), stranded: stranded.length };
}
