/** How the search goes about a job. Each figure is a chance or a share, from 0 to 1. */
export interface SearchParameters {
  /** That a move tries another rig, brings a second item, and lets the packing choose what is ejected. */
  changesRig: number;
  bringsPartner: number;
  leavesToPacking: number;
  /** That a crowded load is packed space by space, and that the widest items are packed first. */
  fillsCrowdedFromFront: number;
  widestFirst: number;
  /** What an item keeps, of the value that it gained in the last attempt. */
  keepsValue: number;
}

/** One layer on one kind of deck. */
export const PLAIN_PARAMETERS: SearchParameters = {
  changesRig: 0,
  bringsPartner: 0.6,
  leavesToPacking: 0.15,
  fillsCrowdedFromFront: 0.9,
  widestFirst: 0,
  keepsValue: 0,
};

/** With stacks or several kinds of deck, sums say little of what fits, so more is left to trial. */
export const MIXED_PARAMETERS: SearchParameters = {
  changesRig: 0.25,
  bringsPartner: 0.85,
  leavesToPacking: 0.5,
  fillsCrowdedFromFront: 0.3,
  widestFirst: 0.5,
  keepsValue: 0.7,
};
