/** How the search goes about a job. */
export interface SearchParameters {
  /** For each sweep over the loads: replacements for each waiting item, and gathers for each load. */
  replaces: number;
  gathers: number;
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
}

/** One layer on one kind of deck. */
export const PLAIN_PARAMETERS: SearchParameters = {
  replaces: 1,
  gathers: 1.5,
  changesRig: 0,
  bringsPartner: 0.6,
  leavesToPacking: 0.15,
  fillsFromFront: 0.3,
  fillsCrowdedFromFront: 0.9,
  widestFirst: 0,
  gain: 0.05,
  keepsValue: 0,
};

/** With stacks or several kinds of deck, sums say little of what fits, so more is left to trial. */
export const MIXED_PARAMETERS: SearchParameters = {
  replaces: 0.7,
  gathers: 0.3,
  changesRig: 0.35,
  bringsPartner: 0.85,
  leavesToPacking: 0.3,
  fillsFromFront: 0,
  fillsCrowdedFromFront: 0.1,
  widestFirst: 0.5,
  gain: 0.14,
  keepsValue: 0.9,
};
