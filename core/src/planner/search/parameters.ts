import type { Item } from '../packing/item';

/** A load of more pieces than this is crowded. */
export const CROWDED = 10;

/** How the search goes about a job. */
export interface SearchParameters {
  /** For each sweep over the loads: replacements for each waiting item, and gathers for each load. */
  replaces: number;
  gathers: number;
  /** The chance that a load's turn is a refresh and not an exchange. */
  refreshes: number;
  /** The chance that an exchange tries another rig, brings a second item, and lets the packing choose what is ejected. */
  changesRig: number;
  bringsPartner: number;
  leavesToPacking: number;
  /** The chance that a load, or a crowded one, is packed space by space, and that the widest items are packed first. */
  fillsFromFront: number;
  fillsCrowdedFromFront: number;
  widestFirst: number;
  /** What a waiting item gains each sweep, as a share of its size, and what it keeps of that for the next attempt. */
  gain: number;
  keepsValue: number;
  /** The share of what it brings that a move may lose, which lets pieces of nearly one size change places. */
  mostLoss: number;
  /** The work for which a search is stuck before it recombines the loads that it has met. */
  recombinesAfter: number;
  /** Whether an item's worth is learned from how the search fares, where its size says too little. */
  learnsWorth: boolean;
}

/** One layer on one kind of deck. */
export const PLAIN_PARAMETERS: SearchParameters = {
  replaces: 0.4,
  gathers: 1.8,
  refreshes: 0,
  changesRig: 0,
  bringsPartner: 0.8,
  leavesToPacking: 0.15,
  fillsFromFront: 0.3,
  fillsCrowdedFromFront: 0.9,
  widestFirst: 0,
  gain: 0.06,
  keepsValue: 0,
  mostLoss: 0.05,
  recombinesAfter: 90_000,
  learnsWorth: false,
};

/** The same with many pieces a load, which lie too tightly to be pushed apart. */
export const CROWDED_PARAMETERS: SearchParameters = {
  ...PLAIN_PARAMETERS,
  replaces: 0,
  gathers: 0.5,
  refreshes: 0.8,
  bringsPartner: 0.9,
  fillsCrowdedFromFront: 0.8,
  gain: 0.05,
  mostLoss: 0.02,
};

/** With stacks or several kinds of deck, sums say little of what fits, so more is left to trial. */
export const MIXED_PARAMETERS: SearchParameters = {
  replaces: 0.7,
  gathers: 0.3,
  refreshes: 0.2,
  changesRig: 0.35,
  bringsPartner: 0.85,
  leavesToPacking: 0.3,
  fillsFromFront: 0,
  fillsCrowdedFromFront: 0.1,
  widestFirst: 0.5,
  gain: 0.14,
  keepsValue: 0.9,
  mostLoss: 0.02,
  recombinesAfter: 130_000,
  learnsWorth: true,
};

export function parametersFor(isMixed: boolean, items: readonly Item[]): SearchParameters {
  if (isMixed) return MIXED_PARAMETERS;
  const loads = items.reduce((sum, item) => sum + item.share, 0);
  return items.length > CROWDED * loads ? CROWDED_PARAMETERS : PLAIN_PARAMETERS;
}
