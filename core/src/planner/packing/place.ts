import type { Item } from './item';
import type { Space } from './spaces';
import { occupy, type Stowage, type Surface } from './stowage';

/** How a place is chosen: the one with the least weighted sum of these. */
export interface Style {
  /** How far back the piece ends. */
  rear: number;
  /** The size of the space. */
  space: number;
  /** The narrower of the two gaps left in the space. */
  gap: number;
  /** The headroom of the surface. */
  lowRoof: number;
  /** Whether a run of identical pieces turns whichever way makes the largest block. */
  blocks: boolean;
  /** Whether a piece goes to the corner of its space that is nearest an end and a side of the deck. */
  outward: boolean;
}

export const PLAIN_STYLE: Style = {
  rear: 0.1,
  space: 0.001,
  gap: 1,
  lowRoof: 1,
  blocks: true,
  outward: false,
};

function blockSize(space: Space, along: number, across: number): number {
  return Math.floor((space.x1 - space.x0) / along) * Math.floor((space.y1 - space.y0) / across);
}

function turnsForBlock(space: Space, item: Item, run: number, turned: boolean): boolean {
  const straight = blockSize(space, item.length, item.width);
  const sideways = blockSize(space, item.width, item.length);
  if (straight === sideways || (turned ? sideways : straight) >= run) return turned;
  return sideways > straight;
}

/** Puts the item on the best of the surfaces from `first` up to `end`. `run` counts it and its twins still to come. */
export function placeOn(
  stowage: Stowage,
  first: Surface | null,
  end: Surface | null,
  item: Item,
  style: Style,
  run: number,
): boolean {
  const { length, width, height, weight } = item;
  const { rear: forRear, space: forSpace, gap: forGap, lowRoof: forRoom } = style;
  const overhang = stowage.rig.overhang;
  let best: Space | null = null;
  let bestSurface = first;
  let bestScore = Infinity;
  let turned = false;
  let looks = 0;
  for (let surface = first; surface !== end && surface !== null; surface = surface.nextSurface) {
    looks += 1;
    if (height > surface.headroom || weight > surface.bears) continue;
    for (let space = surface.spaces; space !== null; space = space.next) {
      looks += 1;
      const x = space.x0;
      const along = space.x1 - x;
      let across = space.y1 - space.y0;
      if (overhang > 0 && surface.base === null && across >= surface.floor.width) {
        const narrow = item.shortSide;
        if (narrow > across && narrow <= overhang) across = narrow;
      }
      const fitsStraight = length <= along && width <= across;
      const fitsTurned = width <= along && length <= across;
      if (!fitsStraight && !fitsTurned) continue;
      const cost = forSpace * along * across + forRoom * surface.stackRoom + forRear * x;
      // Written out for each way round, since a loop over the two costs as much as the sums.
      if (fitsStraight) {
        const gap = along - length < across - width ? along - length : across - width;
        const score = cost + forRear * length + forGap * gap;
        if (score < bestScore) {
          bestScore = score;
          best = space;
          bestSurface = surface;
          turned = false;
        }
      }
      if (fitsTurned) {
        const gap = along - width < across - length ? along - width : across - length;
        const score = cost + forRear * width + forGap * gap;
        if (score < bestScore) {
          bestScore = score;
          best = space;
          bestSurface = surface;
          turned = true;
        }
      }
    }
  }
  stowage.looks += looks;
  if (best === null || bestSurface === null) return false;
  if (run > 1) turned = turnsForBlock(best, item, run, turned);
  let x = best.x0;
  let y = best.y0;
  if (style.outward && bestSurface.base === null) {
    const floor = bestSurface.floor;
    // The margin keeps the rounding of a subtraction from overlapping a neighbour.
    const rearmost = best.x1 - (turned ? width : length) - 1e-9;
    const rightmost = best.y1 - (turned ? length : width) - 1e-9;
    if (floor.length - best.x1 < x - 1 && rearmost > x) x = rearmost;
    if (floor.width - best.y1 < y - 1 && rightmost > y) y = rightmost;
  }
  occupy(stowage, item, bestSurface, x, y, turned);
  return true;
}

/** Adds the item without moving anything, on top of another piece if it can, since that spares floor. */
export function place(stowage: Stowage, item: Item, style: Style, run: number): boolean {
  if (stowage.cargoWeight + item.weight > stowage.rig.payload) return false;
  if (item.stackable && stowage.tops !== null && placeOn(stowage, stowage.tops, null, item, style, run))
    return true;
  return placeOn(stowage, stowage.floors, null, item, style, run);
}
