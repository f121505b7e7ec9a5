import { PER_SUM } from '../costs';
import { isPauseDue, isSpent, random, type Effort, type Steps } from '../effort';

/** One kind of piece, as the cover sees it. */
export interface Demand {
  wanted: number;
  /** How many the chosen columns lack; negative where they have too many. */
  lacking: number;
  /** What one is reckoned to be worth, where a load is 1, and how much the search now wants it covered. */
  price: number;
  urge: number;
  offers: Column<unknown>[];
}

/** One piece of a column. `twins` counts those of its kind before it. */
export interface Entry {
  demand: Demand;
  twins: number;
  nextEntry: Entry | null;
}

/** Trucks that can stand in for each other, and how many are unused. */
export interface Fleet {
  free: number;
}

/** A load that is known to be good. */
export interface Column<Load> {
  load: Load;
  entries: Entry | null;
  size: number;
  fleet: Fleet;
  /** What its pieces' prices fall short of a load by. */
  shortfall: number;
  /** The step at which it was last chosen or dropped. */
  movedAt: number;
}

const PRICING_ROUNDS = 45;
/** Between full rounds, only the columns that fall short by less than this are priced. */
const FULL_ROUND_EVERY = 10;
const NEARLY_FULL = 0.08;
const FIRST_STEP = 0.6;
/** No piece is worth nothing, and what stays uncovered gains this much urge each step. */
const LEAST_PRICE = 0.01;
const URGE_PER_STEP = 0.006;

/** Sets each column's shortfall, and counts those that have none as chosen. Returns the Lagrangian bound. */
function priceOnce(columns: readonly Column<unknown>[], demands: readonly Demand[], effort: Effort): number {
  let bound = 0;
  let looks = 0;
  for (const demand of demands) {
    demand.lacking = demand.wanted;
    bound += demand.wanted * demand.price;
  }
  for (let i = 0; i < columns.length; i++) {
    const column = columns[i];
    let shortfall = 1;
    for (let entry = column.entries; entry !== null; entry = entry.nextEntry) shortfall -= entry.demand.price;
    column.shortfall = shortfall;
    looks += column.size + 2;
    if (shortfall >= 0) continue;
    let times = Infinity;
    for (let entry = column.entries; entry !== null; entry = entry.nextEntry) {
      const most = entry.demand.wanted / (entry.twins + 1);
      if (most < times) times = most;
    }
    for (let entry = column.entries; entry !== null; entry = entry.nextEntry) entry.demand.lacking -= times;
    bound += times * shortfall;
    looks += 3 * column.size;
  }
  effort.work += PER_SUM * (0.6 * looks + 8 * demands.length);
  return bound;
}

/** Moves the prices toward those of the linear programme, by subgradient steps toward a bound of `loads`. */
export function* settlePrices(
  columns: readonly Column<unknown>[],
  demands: readonly Demand[],
  loads: number,
  effort: Effort,
): Steps {
  let near = columns;
  for (let round = 0; round < PRICING_ROUNDS; round++) {
    const isFull = round % FULL_ROUND_EVERY === 0;
    const bound = priceOnce(isFull ? columns : near, demands, effort);
    if (isFull) near = columns.filter(({ shortfall }) => shortfall < NEARLY_FULL);
    let norm = 0;
    for (const { lacking, price, wanted } of demands)
      if (lacking > 0 || price > 0) norm += (lacking * lacking) / wanted;
    const step = (FIRST_STEP * (1 - round / PRICING_ROUNDS) * Math.max(0.1, loads - bound)) / (norm + 1e-9);
    for (const demand of demands)
      demand.price = Math.max(0, demand.price + (step * demand.lacking) / demand.wanted);
    if (isPauseDue(effort)) yield;
  }
  priceOnce(columns, demands, effort);
}

function choose(column: Column<unknown>, times: number, step: number): void {
  for (let entry = column.entries; entry !== null; entry = entry.nextEntry) entry.demand.lacking -= times;
  column.fleet.free -= times;
  column.movedAt = step;
}

function leastMissed(chosen: readonly Column<unknown>[], step: number): number {
  let least = Infinity;
  let at = 0;
  for (let i = 0; i < chosen.length; i++) {
    const column = chosen[i];
    let loss = column.movedAt >= step - 1 ? 1e9 : 0;
    for (let entry = column.entries; entry !== null && loss <= least; entry = entry.nextEntry) {
      const { demand } = entry;
      if (demand.lacking + entry.twins >= 0) loss += demand.urge;
    }
    if (loss < least || (loss === least && column.movedAt < chosen[at].movedAt)) {
      least = loss;
      at = i;
    }
  }
  return at;
}

function mostWanted(offers: readonly Column<unknown>[], step: number): Column<unknown> | null {
  let most = 0;
  let best: Column<unknown> | null = null;
  for (let i = 0; i < offers.length; i++) {
    const column = offers[i];
    if (column.fleet.free <= 0 || column.movedAt >= step - 1) continue;
    let gain = 0;
    for (let entry = column.entries; entry !== null; entry = entry.nextEntry) {
      const { demand } = entry;
      if (demand.lacking > entry.twins) gain += demand.urge;
    }
    if (gain > most || (gain === most && best !== null && column.movedAt < best.movedAt)) {
      most = gain;
      best = column;
    }
  }
  return best;
}

/**
 * Swaps columns in and out of `start`, raising the urge for whatever stays uncovered, until all is covered or the work is
 * spent. Returns the choice that left the least price uncovered, or null if that is `start`.
 * Each demand's `offers` must be set.
 */
export function* coverDemands<Load>(
  start: readonly Column<Load>[],
  demands: readonly Demand[],
  effort: Effort,
  until: number,
): Steps<Column<Load>[] | null> {
  const chosen = [...start];
  for (const demand of demands) {
    demand.lacking = demand.wanted;
    demand.urge = demand.price + LEAST_PRICE;
  }
  for (const column of chosen) choose(column, 1, -Infinity);
  let best: Column<Load>[] | null = null;
  let least = Infinity;
  const lacking: Demand[] = [];
  for (let step = 0; !isSpent(effort, until); step++) {
    let uncovered = 0;
    let count = 0;
    for (let i = 0; i < demands.length; i++) {
      const demand = demands[i];
      if (demand.lacking <= 0) continue;
      uncovered += demand.lacking * (demand.price + LEAST_PRICE);
      demand.urge += URGE_PER_STEP;
      lacking[count++] = demand;
    }
    if (uncovered < least) {
      least = uncovered;
      best = step === 0 ? null : [...chosen];
    }
    if (count === 0) break;
    const at = leastMissed(chosen, step);
    const dropped = chosen[at];
    choose(dropped, -1, step);
    for (let entry = dropped.entries; entry !== null; entry = entry.nextEntry)
      if (entry.demand.lacking > 0) lacking[count++] = entry.demand;
    const { offers } = lacking[(random(effort) * count) | 0];
    chosen[at] = (mostWanted(offers, step) as Column<Load> | null) ?? dropped;
    choose(chosen[at], 1, step);
    effort.work +=
      PER_SUM * (30 + 0.6 * demands.length + (chosen.length + offers.length) * (1.5 + 0.7 * dropped.size));
    if (isPauseDue(effort)) yield;
  }
  return best;
}
