import type { Item } from '../packing/item';
import type { Stowage } from '../packing/stowage';
import type { Yard } from '../yard';

/** Masks the hash of a rig and its items down to a slot of `failures`. */
export const SLOT_MASK = 0x3ffff;

/** Loads, and the items that are waiting for a place on them. */
export interface Search {
  yard: Yard;
  loads: Stowage[];
  pool: Item[];
  /** How often each set of items has failed to fit, so that work goes to sets that have not been tried. */
  failures: Uint8Array;
  /** Whether a legal load may become a permit load. */
  mayAddPermits: boolean;
}
