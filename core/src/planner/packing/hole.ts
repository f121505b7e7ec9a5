import type { Item } from './item';

/**
 * The room that one piece of a load would leave if it came off, with what it carries, and its neighbours were pushed
 * away. Fields are named apart from an item's, since Hermes caches a property by its name alone.
 */
export interface Hole {
  held: Item;
  /** The piece's place in the order of packing. */
  heldAt: number;
  holeAlong: number;
  holeAcross: number;
  holeHeight: number;
  holeWeight: number;
  isOnTop: boolean;
  /** All that the piece carries. */
  upperWorth: number;
  upperHeight: number;
  /** What rests directly on it, which another piece would have to bear and hold. */
  tierWeight: number;
  tierLong: number;
  tierShort: number;
  nextHole: Hole | null;
}
