import type { Item } from './item';
import { bearsRaising } from './lean';
import { findReachSlot } from './reach';
import type { Space } from './spaces';
import { takeRoom, weighIn, type Slot, type Stowage, type Surface } from './stowage';

/** How a place is chosen: the one with the least weighted sum of these. */
export interface Style {
  /** How far back the piece ends. */
  rear: number;
  /** How far to the right the space starts. */
  right: number;
  /** The size of the space. */
  space: number;
  /** The narrower of the two gaps left in the space. */
  gap: number;
  /** The headroom of the surface. */
  lowRoof: number;
  /** Whether a run of identical pieces turns whichever way makes the largest block. */
  blocks: boolean;
  /** Whether a piece goes to the corner of its space that is nearest an end and a side, or else against the lean. */
  outward: boolean;
  /** Whether a piece is stacked only when the floor has no room for it. */
  floorFirst: boolean;
}

export const PLAIN_STYLE: Style = {
  rear: 0.1,
  right: 0,
  space: 0.001,
  gap: 1,
  lowRoof: 1,
  blocks: true,
  outward: false,
  floorFirst: false,
};

/** The place last found. One is reused, to spare an allocation a piece. */
export const slot: Slot = { surface: null, x: 0, y: 0, turned: false };

function blockSize(space: Space, along: number, across: number): number {
  return Math.floor((space.x1 - space.x0) / along) * Math.floor((space.y1 - space.y0) / across);
}

function turnsForBlock(space: Space, item: Item, run: number, turned: boolean): boolean {
  const straight = blockSize(space, item.length, item.width);
  const sideways = blockSize(space, item.width, item.length);
  if (straight === sideways || (turned ? sideways : straight) >= run) return turned;
  return sideways > straight;
}

function moveOutward(
  stowage: Stowage,
  space: Space,
  { x, y, length, width }: Surface['floor'],
  item: Item,
): void {
  // The margin keeps the rounding of a subtraction from overlapping a neighbour.
  const rearmost = space.x1 - (slot.turned ? item.width : item.length) - 1e-9;
  const rightmost = space.y1 - (slot.turned ? item.length : item.width) - 1e-9;
  const nearerRear = space.x0 + space.x1 - 2 * x - length;
  const nearerRight = space.y0 + space.y1 - 2 * y - width;
  const weight = stowage.cargoWeight;
  if (
    rearmost > slot.x &&
    (nearerRear > 1 || (nearerRear > -1 && stowage.momentAlong < weight * (x + length / 2)))
  )
    slot.x = rearmost;
  if (
    rightmost > slot.y &&
    (nearerRight > 1 || (nearerRight > -1 && stowage.momentAcross < weight * (y + width / 2)))
  )
    slot.y = rightmost;
}

/** Sets `slot` to the best place on the surfaces from `first` up to `end`. `run` counts the item and its twins to come. */
export function findSlotOn(
  stowage: Stowage,
  first: Surface | null,
  end: Surface | null,
  item: Item,
  style: Style,
  run: number,
): boolean {
  const { length, width, height, weight, mayTurn } = item;
  const { rear: forRear, right: forRight, space: forSpace, gap: forGap, lowRoof: forRoom } = style;
  const overhang = stowage.rig.overhang;
  let best: Space | null = null;
  let bestSurface = first;
  let bestScore = Infinity;
  let turned = false;
  let looks = 0;
  for (let surface = first; surface !== end && surface !== null; surface = surface.nextSurface) {
    looks += 1;
    if (height > surface.headroom || weight > surface.bears) continue;
    let mustLean = height > surface.steadyRoom && stowage.isCareful;
    for (let space = surface.spaces; space !== null; space = space.next) {
      looks += 1;
      const x = space.x0;
      const along = space.x1 - x;
      let across = space.y1 - space.y0;
      if (overhang > 0 && surface.base === null && across >= surface.floor.width) {
        const narrow = mayTurn ? item.shortSide : width;
        if (narrow > across && narrow <= overhang) across = narrow;
      }
      const fitsStraight = length <= along && width <= across;
      const fitsTurned = width <= along && length <= across && mayTurn;
      if (!fitsStraight && !fitsTurned) continue;
      const cost =
        forSpace * along * across + forRoom * surface.stackRoom + forRear * x + forRight * space.y0;
      // Written out for each way round, since a loop over the two costs as much as the sums.
      let score = Infinity;
      let turns = false;
      if (fitsStraight) {
        score =
          cost +
          forRear * length +
          forGap * (along - length < across - width ? along - length : across - width);
      }
      if (fitsTurned) {
        const gap = along - width < across - length ? along - width : across - length;
        const turnedScore = cost + forRear * width + forGap * gap;
        turns = turnedScore < score;
        if (turns) score = turnedScore;
      }
      if (score >= bestScore) continue;
      if (mustLean && !bearsRaising(stowage, surface, height)) break;
      mustLean = false;
      bestScore = score;
      best = space;
      bestSurface = surface;
      turned = turns;
    }
  }
  stowage.looks += looks;
  if (best === null || bestSurface === null) return false;
  if (run > 1 && mayTurn) turned = turnsForBlock(best, item, run, turned);
  const spare = best.y1 - best.y0 - (turned ? length : width);
  slot.surface = bestSurface;
  slot.x = best.x0;
  slot.y = spare < 0 ? best.y0 + (bestSurface.floor.width - (turned ? length : width)) / 2 : best.y0;
  slot.turned = turned;
  if (style.outward && spare >= 0 && bestSurface.base === null)
    moveOutward(stowage, best, bestSurface.floor, item);
  return true;
}

/** Sets `slot` to a place where the item can be added without moving anything. */
export function findSlot(stowage: Stowage, item: Item, style: Style, run: number): boolean {
  if (item.weight > stowage.spareWeight) return false;
  if (item.group !== 0 && stowage.cargoGroup !== 0 && item.group !== stowage.cargoGroup) return false;
  const tops = item.mayRest ? stowage.tops : null;
  if (tops !== null && !style.floorFirst && findSlotOn(stowage, tops, null, item, style, run)) return true;
  if (findSlotOn(stowage, stowage.floors, null, item, style, run)) return true;
  if (item.longSide > stowage.rig.reachesFrom && findReachSlot(stowage, item, slot)) return true;
  return tops !== null && style.floorFirst && findSlotOn(stowage, tops, null, item, style, run);
}

/** Adds the item without moving anything, and without a thought for balance. */
export function place(stowage: Stowage, item: Item, style: Style, run: number): boolean {
  if (!findSlot(stowage, item, style, run)) return false;
  takeRoom(stowage, weighIn(stowage, item, slot.surface as Surface, slot.x, slot.y, slot.turned));
  return true;
}
