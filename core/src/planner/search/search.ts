import type { Context } from '../context';
import type { Item } from '../packing/item';
import type { Stowage } from '../packing/stowage';

/** Masks the hash of a rig and its items down to a slot of `failures`. */
export const SLOT_MASK = 0x3ffff;

/** How many more loads of each sort a search may have than it starts with. An own truck may stand in for a broker's. */
export interface Allowance {
  own: number;
  broker: number;
  permits: number;
}

/** Loads, and a pool of items that must be worked into them. */
export interface Search {
  context: Context;
  loads: Stowage[];
  pool: Item[];
  /** By the hash of a set of items on a rig: how often it has failed to pack. */
  failures: Uint8Array;
  allowance: Allowance;
  /** The kinds for which no load could be opened. */
  unopened: Set<number>;
}
