import type { Anchor } from './anchors';
import type { Fleet } from './fleet';
import type { Kind } from './kinds';
import type { Rig } from './rigs';
import { blended, worthOf, type Tariff } from './tariff';

/** Keeps the rounding of a sum from raising a bound. */
const SAFETY = 1e-7;
/** How much of another tariff is blended into the best, for as long as more of it proves more. */
const SHARES = [0.03, 0.08, 0.15, 0.25, 0.35, 0.5, 0.7];

/** What is to be loaded, and how often each deck can be used. */
interface Market {
  kinds: Kind[];
  /** Of each kind; ungrouped kinds are in group 0. */
  groupIndexes: number[];
  groupCount: number;
  anchors: Anchor[];
  /** Decks that between them take at most `loads` loads. */
  supplies: { deckIndexes: number[]; loads: number }[];
}

function marketOf(kinds: Kind[], anchors: Anchor[], { decks }: Fleet, rigs: readonly Rig[]): Market {
  const groups = new Map<string | null, number>([[null, 0]]);
  const groupIndexes = kinds.map(({ group }) => {
    if (group === null) return 0;
    if (!groups.has(group)) groups.set(group, groups.size);
    return groups.get(group) as number;
  });
  const common: Market['supplies'][number] = { deckIndexes: [], loads: Infinity };
  // A deck that needs a permit even when empty takes no more loads than there are pieces to govern them.
  const underPermit: typeof common = { deckIndexes: [], loads: 0 };
  const supplies = [common, underPermit];
  decks.forEach(({ isCommon, isLegal, units }, i) => {
    if (isCommon) common.deckIndexes.push(i);
    else if (isLegal) supplies.push({ deckIndexes: [i], loads: units });
    else underPermit.deckIndexes.push(i);
  });
  for (let i = 0; i < kinds.length; i++) {
    const { governed, count } = kinds[i];
    if (governed.length > 0 && governed.some((rig) => !rigs[rig].deck.isLegal)) underPermit.loads += count;
  }
  return { kinds, groupIndexes, groupCount: groups.size, anchors, supplies };
}

function mostOf(capacities: readonly number[], deckIndexes: readonly number[]): number {
  let most = 0;
  for (let i = 0; i < deckIndexes.length; i++)
    if (capacities[deckIndexes[i]] > most) most = capacities[deckIndexes[i]];
  return most;
}

/** The capacity of the last truck needed for `worth`, when the best are taken first, and what those add above it. */
function marginOf(
  { supplies }: Market,
  capacities: readonly number[],
  worth: number,
): { full: number; extra: number; most: number } {
  const offers = supplies
    .map(({ deckIndexes, loads }, place) => ({ capacity: mostOf(capacities, deckIndexes), loads, place }))
    .sort((a, b) => b.capacity - a.capacity || a.place - b.place);
  let full = 0;
  let offered = 0;
  let taken = 0;
  for (const { capacity, loads } of offers) {
    if (capacity <= 0 || loads <= 0) continue;
    full = capacity;
    if (offered + capacity * loads >= worth) break;
    offered += capacity * loads;
    taken += loads;
  }
  return { full, extra: offered - taken * full, most: offers.length ? offers[0].capacity : 0 };
}

/** How far an anchor's load must fall short of a full one. */
function shortfallOf(
  anchor: Anchor,
  { kinds }: Market,
  { prices, capacities }: Tariff,
  full: number,
): number {
  const { index, companions } = anchor;
  let worth = mostOf(capacities, anchor.deckIndexes);
  if (companions) {
    let all = prices[index];
    for (let i = 0; i < companions.length; i++) all += prices[companions[i]] * kinds[companions[i]].count;
    if (all < worth) worth = all;
  }
  if (prices[index] > worth) worth = prices[index];
  return worth < full ? full - worth : 0;
}

/** The loads that the tariff proves, unrounded. It raises `byGroup` to the loads that each group needs by itself. */
function loadsNeeded(market: Market, tariff: Tariff, byGroup: number[]): number {
  const { kinds, groupIndexes, anchors } = market;
  const { prices, credit } = tariff;
  const { full, extra, most } = marginOf(market, tariff.capacities, worthOf(prices, kinds));
  if (full <= 0) return 0;
  const worths = new Array<number>(market.groupCount).fill(0);
  // A piece may be worth more than a shared load, and ride alone.
  for (let i = 0; i < kinds.length; i++)
    worths[groupIndexes[i]] += (prices[i] < full ? prices[i] : full) * kinds[i].count;
  for (const anchor of anchors)
    worths[groupIndexes[anchor.index]] += anchor.units * shortfallOf(anchor, market, tariff, full);
  let total = 0;
  for (let group = 0; group < worths.length; group++) {
    total += worths[group];
    const worth = worths[group] - credit;
    const loads = Math.max((worth - extra) / full, worth / most);
    if (loads > byGroup[group]) byGroup[group] = loads;
  }
  return (total - credit - extra) / full;
}

function wholeLoads(loads: number): number {
  return Math.ceil(loads - SAFETY);
}

/** The most loads that the anchors, the groups, the tariffs and their blends prove. */
export function loadsProven(
  kinds: Kind[],
  anchors: Anchor[],
  fleet: Fleet,
  rigs: readonly Rig[],
  tariffs: readonly Tariff[],
): number {
  const market = marketOf(kinds, anchors, fleet, rigs);
  const byGroup = new Array<number>(market.groupCount).fill(0);
  let anchored = 0;
  for (const { index, units } of anchors) {
    byGroup[market.groupIndexes[index]] += units;
    anchored += units;
  }
  const [first, ...others] = tariffs
    .map((tariff, place) => ({ tariff, place, loads: loadsNeeded(market, tariff, byGroup) }))
    .sort((a, b) => b.loads - a.loads || a.place - b.place);
  let { tariff: best, loads: most } = first;
  for (const other of others) {
    const from = best;
    for (const share of SHARES) {
      const tariff = blended(from, other.tariff, share);
      const loads = loadsNeeded(market, tariff, byGroup);
      if (loads <= most) break;
      best = tariff;
      most = loads;
    }
  }
  const apart = byGroup.slice(1).reduce((sum, loads) => sum + Math.max(1, wholeLoads(loads)), 0);
  return Math.max(anchored, apart, wholeLoads(most));
}
