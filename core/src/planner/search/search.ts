import type { Context } from '../context';
import type { Memory } from '../cover/memory';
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
  /** Where it keeps the good loads that it meets, if it recombines them. */
  memory: Memory | null;
  /** The kinds for which no load could be opened. */
  unopened: Set<number>;
}

/** Another waiting item, picked by `chance`, if it may share a truck with the one at `pick`. */
export function partnerFor(pool: readonly Item[], pick: number, chance: number): Item | null {
  const count = pool.length;
  if (count < 2) return null;
  const partner = pool[(pick + 1 + ((chance * (count - 1)) | 0)) % count];
  const { group } = pool[pick];
  return group === 0 || partner.group === 0 || partner.group === group ? partner : null;
}
