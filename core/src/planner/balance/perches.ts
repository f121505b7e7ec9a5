import { SLACK, type Floor } from '../packing/rig';
import { carve, type Space } from '../packing/spaces';
import type { Layout, Pair, Pile } from './layout';
import type { Reach } from './reach';
import { travelOf, type Travel } from './slide';

/** A floor or the top of a pile, with what lies on it. */
interface Shelf {
  floor: Floor;
  piles: Pile[];
  extent: Pair;
  stackRoom: number;
  /** The weight that may still rest directly on it. */
  bears: number;
  /** The perch of the pile whose top it is. */
  below: Perch | null;
}

/** A place on a shelf, taken or free. Its reach is that of its edges, on the deck. */
export interface Perch extends Reach {
  shelf: Shelf;
  corner: Pair;
  pile: Pile | null;
  /** The pile's figures, or 0, copied here for the loop that pairs perches. */
  pileLength: number;
  pileWidth: number;
  pileHeight: number;
  pileWeight: number;
  /** The most that it could hold with its neighbours pushed aside, though perhaps not both at once. */
  longest: number;
  widest: number;
}

function perchOn(shelf: Shelf, pile: Pile | null, x0: number, y0: number, x1: number, y1: number): Perch {
  const { floor, extent, below } = shelf;
  return {
    shelf,
    corner: pile ? pile.at : [x0, y0],
    pile,
    pileLength: pile ? pile.size[0] : 0,
    pileWidth: pile ? pile.size[1] : 0,
    pileHeight: 0,
    pileWeight: pile ? pile.weight : 0,
    longest: x1 - x0,
    widest: Math.min(y1 - y0, extent[1]),
    front: (below ? below.front : floor.x) + x0,
    rear: (below ? below.rear - extent[0] : floor.x) + x1,
    left: (below ? below.left : floor.y) + y0,
    right: (below ? below.right - extent[1] : floor.y) + y1,
  };
}

/** The room that opens on a floor when its piles are all pushed to one side, and to the other. */
function addFreePerches(perches: Perch[], shelf: Shelf, across: readonly Travel[], minSide: number): void {
  for (const side of ['from', 'to'] as const) {
    let free: Space | null = { x0: 0, y0: 0, x1: shelf.extent[0], y1: shelf.extent[1], next: null };
    for (const travel of across) {
      const { at, size } = travel.pile;
      free = carve(free, at[0], travel[side], at[0] + size[0], travel[side] + size[1], minSide);
    }
    for (; free !== null; free = free.next)
      perches.push(perchOn(shelf, null, free.x0, free.y0, free.x1, free.y1));
  }
}

/** Adds the perches on and above the shelf, and returns the height of its tallest pile. */
function addPerches(perches: Perch[], shelf: Shelf, minSide: number): number {
  const { floor, piles, extent } = shelf;
  if (!piles.length) {
    perches.push(perchOn(shelf, null, 0, 0, extent[0], extent[1]));
    return 0;
  }
  const along = travelOf(piles, 0, 0, extent[0], 0);
  const across = travelOf(piles, 1, 0, extent[1], 0);
  let tallest = 0;
  for (const { pile, from, to } of across) {
    const { item, size, above } = pile;
    const lengthwise = along.find((travel) => travel.pile === pile) as Travel;
    const perch = perchOn(shelf, pile, lengthwise.from, from, lengthwise.to + size[0], to + size[1]);
    perch.pileHeight = item.height;
    if (item.stackable) {
      const stackRoom = shelf.stackRoom - item.height;
      const bears = above.reduce((left, upper) => left - upper.item.weight, item.weight);
      const top: Shelf = { floor, piles: above, extent: size, stackRoom, bears, below: perch };
      perch.pileHeight += addPerches(perches, top, minSide);
    }
    tallest = Math.max(tallest, perch.pileHeight);
    // A permit piece stays on the rig that was built around it.
    if (!item.needsPermit) perches.push(perch);
  }
  if (!shelf.below) addFreePerches(perches, shelf, across, minSide);
  return tallest;
}

/** Every place in the layout that could give up a pile or take one. */
export function perchesOf({ rig, floors }: Layout, minSide: number): Perch[] {
  const perches: Perch[] = [];
  rig.floors.forEach((floor, i) => {
    const extent: Pair = [floor.length, floor.width];
    const stackRoom = floor.stackRoom + SLACK;
    addPerches(
      perches,
      { floor, piles: floors[i], extent, stackRoom, bears: Infinity, below: null },
      minSide,
    );
  });
  return perches;
}

/** Whether the stacking rules and the height allow the pile of `from` in the place of that of `to`. */
export function mayRestOn({ pile, pileHeight }: Perch, to: Perch): boolean {
  if (pile === null) return true;
  const { stackRoom, bears, below } = to.shelf;
  const { stackable, weight } = pile.item;
  return pileHeight <= stackRoom && (!below || (stackable && weight <= bears + (to.pile?.item.weight ?? 0)));
}
