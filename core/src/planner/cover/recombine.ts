import { rebook } from '../context';
import { PER_ITEM_PACKED, PER_SUM } from '../costs';
import { isSpent, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, reopen, snapshotOf, spotsOf, type Cargo } from '../packing/stowage';
import type { Search } from '../search/search';
import { columnOf, isWorthRepeating, recall, type Memory } from './memory';
import { coverDemands, settlePrices, type Column, type Demand } from './set-cover';
import { trim } from './trim';

/** The cover chooses among this many of the most promising columns for each load, and three times as deep on own trucks. */
const COLUMNS_PER_LOAD = 18;
/** A column that falls short of a load by this much is no use. */
const HOPELESS = 0.5;
/** How far each item's worth moves toward the cover's price for it. */
const TRUST_IN_PRICES = 0.1;

function promising(columns: readonly Column<Cargo>[], loadCount: number): Column<Cargo>[] {
  const most = COLUMNS_PER_LOAD * loadCount;
  return columns
    .filter(({ shortfall }) => shortfall < HOPELESS)
    .sort((a, b) => a.shortfall - b.shortfall)
    .filter(({ load }, rank) => rank < (load.rig.isBroker ? most : 3 * most));
}

function offer(columns: readonly Column<Cargo>[], demands: readonly Demand[]): void {
  for (const demand of demands) demand.offers = [];
  for (const column of columns) {
    column.movedAt = -Infinity;
    for (let entry = column.entries; entry !== null; entry = entry.nextEntry) {
      if (entry.twins === 0) entry.demand.offers.push(column);
    }
  }
}

/** Puts the cargoes in the place of the search's loads, with its own items dealt out to them by kind. */
function adopt({ context, loads, pool, allowance, unopened }: Search, cargoes: readonly Cargo[]): void {
  // An emptied load has lost its governing piece too, so its truck is opened afresh.
  for (const { rig, last } of cargoes) if (last === null) allowance[rig.isBroker ? 'broker' : 'own'] += 1;
  unopened.clear();
  const twins: Item[][] = [];
  for (const item of [...pool, ...loads.flatMap(itemsAboard)]) (twins[item.kind] ??= []).push(item);
  const adopted = cargoes
    .filter(({ last }) => last !== null)
    .map((cargo) => {
      const positions = spotsOf(cargo).map((spot) => ({
        ...spot,
        item: twins[spot.item.kind].pop() as Item,
      }));
      context.effort.work += 3 * PER_ITEM_PACKED * positions.length;
      return reopen(cargo, context.minSide, cargo.isCareful, positions);
    });
  rebook(loads, adopted);
  loads.splice(0, loads.length, ...adopted);
  pool.splice(0, pool.length, ...twins.flat());
}

function learnPrices(items: readonly Item[], demands: readonly Demand[]): void {
  const priceOf = ({ kind }: Item): number => demands[kind].price;
  const scale =
    items.reduce((sum, item) => sum + item.worth, 0) / items.reduce((sum, item) => sum + priceOf(item), 1e-9);
  for (const item of items) {
    const change = TRUST_IN_PRICES * (priceOf(item) * scale - item.worth);
    item.worth += change;
    item.value += change;
  }
}

/**
 * Looks among the good loads that the search has met for as many as it has now, on the same trucks, that leave less in
 * the pool: a set cover. Its prices also tell the search which pieces are hard to place.
 */
export function* recombine(search: Search, memory: Memory, items: readonly Item[], work: number): Steps {
  const { context, loads } = search;
  const { effort } = context;
  const until = effort.work + work;
  const columns = recall(memory, items, loads.length, effort);
  const start = loads.map((load) => columnOf(memory, snapshotOf(load), effort));
  const demands = memory.demands.filter(Boolean);
  yield* settlePrices(columns, demands, loads.length + 1, effort);
  let offered = [
    ...promising(columns, loads.length),
    ...start.filter(({ load }) => isWorthRepeating(context, load)),
  ];
  effort.work += 25 * PER_SUM * columns.length;
  const end = Math.max(until, effort.work + work / 3);
  while (!isSpent(effort, end)) {
    offer(offered, demands);
    effort.work += 15 * PER_SUM * offered.length;
    memory.fleets.forEach((fleet) => (fleet.free = 0));
    for (const column of start) column.fleet.free += 1;
    const chosen = yield* coverDemands(start, demands, effort, end);
    if (!chosen) break;
    const cargoes = chosen.map(({ load }) => load);
    const stuck =
      chosen[
        trim(
          context,
          cargoes,
          memory.demands.map(({ wanted }) => wanted),
        )
      ];
    if (!stuck) {
      adopt(search, cargoes);
      break;
    }
    offered = offered.filter((column) => column !== stuck);
  }
  learnPrices(items, memory.demands);
}
