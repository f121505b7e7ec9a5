import type { Context } from '../context';
import { PER_SUM } from '../costs';
import type { Effort } from '../effort';
import type { Item } from '../packing/item';
import type { Supply } from '../packing/rig';
import { snapshotOf, type Cargo, type Stowage } from '../packing/stowage';
import type { Search } from '../search/search';
import type { Column, Demand, Entry, Fleet } from './set-cover';

/** The good loads that a search has met, by their hashes. */
export interface Memory {
  /** Those met since the last recombining, and the rest as the set cover sees them. */
  fresh: Map<number, Cargo>;
  columns: Map<number, Column<Cargo>>;
  /** By kind. */
  demands: Demand[];
  /** All broker trucks are one fleet, under null. */
  fleets: Map<Supply | null, Fleet>;
}

/** Past this many, only the most promising are kept, so that a long search's memory and time stay bounded. */
const MOST_COLUMNS = 6000;

export function emptyMemory(): Memory {
  return { fresh: new Map(), columns: new Map(), demands: [], fleets: new Map() };
}

/** A load with a warning that could not be avoided is no model for another. */
export function isWorthRepeating({ warnings }: Context, load: Cargo): boolean {
  return load.last !== null && (load.settledBy >= 0 || warnings === 'accepted');
}

export function remember({ memory, context }: Pick<Search, 'memory' | 'context'>, load: Stowage): void {
  if (memory === null || !isWorthRepeating(context, load) || memory.columns.has(load.cargoHash)) return;
  memory.fresh.set(load.cargoHash, snapshotOf(load));
}

export function columnOf({ demands, fleets }: Memory, load: Cargo, effort: Effort): Column<Cargo> {
  let entries: Entry | null = null;
  let size = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const demand = demands[spot.item.kind];
    let twins = 0;
    for (let entry = entries; entry !== null; entry = entry.nextEntry)
      if (entry.demand === demand) twins += 1;
    entries = { demand, twins, nextEntry: entries };
    size += 1;
  }
  effort.work += PER_SUM * (20 + size * (4 + size / 2));
  const key = load.rig.isBroker ? null : load.rig.supply;
  const fleet = fleets.get(key) ?? { free: 0 };
  fleets.set(key, fleet);
  return { load, entries, size, fleet, shortfall: 0, movedAt: -Infinity };
}

/** Every load remembered, as columns over the search's items. Their first prices are their worths. */
export function recall(
  memory: Memory,
  items: readonly Item[],
  loadCount: number,
  effort: Effort,
): Column<Cargo>[] {
  const { demands, columns, fresh } = memory;
  if (!demands.length) {
    const perLoad = items.reduce((sum, item) => sum + item.worth, 0) / loadCount;
    for (const { kind, worth } of items) {
      (demands[kind] ??= { wanted: 0, lacking: 0, price: worth / perLoad, urge: 0, offers: [] }).wanted += 1;
    }
  }
  if (columns.size > MOST_COLUMNS) {
    const shortfalls = [...columns.values()].map(({ shortfall }) => shortfall).sort((a, b) => a - b);
    columns.forEach(
      ({ shortfall }, hash) => shortfall > shortfalls[MOST_COLUMNS / 2] && columns.delete(hash),
    );
    effort.work += 30 * PER_SUM * shortfalls.length;
  }
  fresh.forEach((cargo, hash) => columns.set(hash, columnOf(memory, cargo, effort)));
  fresh.clear();
  return [...columns.values()];
}
