import { PER_BLOCK_PAIR, PER_BLOCK_VISITED } from '../costs';
import type { Block, Layout } from './layout';

/** Blocks that overlap by less than this only touch. */
export const TOUCH = 1e-6;

/** How far the block could go if it were alone on what it rests on. */
function roomOf(block: Block, isAlong: boolean, isBackward: boolean, widthIn: number): number {
  const { below } = block;
  if (!isAlong) {
    // Cargo that is pushed one way spans no more than it did, so it may use all of a deck wider than it may be.
    return isBackward
      ? block.left - (below === null ? 0 : below.left)
      : (below === null ? widthIn : below.right) - block.right;
  }
  if (isBackward) return block.front - (below === null ? block.surface.floor.x : below.front);
  return (below === null ? block.rearmost : below.rear) - block.rear;
}

/** Like `measureTravel`, but all move as one, so that stacks which lean together stay together. */
export function measureShift(layout: Layout, isAlong: boolean, isBackward: boolean): number {
  const { blocks } = layout;
  const { widthIn } = layout.rig.supply.vehicle;
  let least = Infinity;
  for (let i = 0; i < blocks.length; i++) {
    const room = blocks[i].below === null ? roomOf(blocks[i], isAlong, isBackward, widthIn) : Infinity;
    if (room < least) least = room > 0 ? room : 0;
  }
  for (let i = 0; i < blocks.length; i++) blocks[i].travel = blocks[i].below === null ? least : 0;
  layout.effort.work += 2 * PER_BLOCK_VISITED * (blocks.length + 1);
  return least;
}

/** Sets each block's edges, and its travel to the end of what it rests on. Returns the blocks, leading edge first. */
function aimed({ blocks, rig }: Layout, isAlong: boolean, isBackward: boolean): Block[] {
  const { widthIn } = rig.supply.vehicle;
  const queue: Block[] = [];
  for (let i = 0; i < blocks.length; i++) {
    const block = blocks[i];
    const start = isAlong ? block.front : block.left;
    const end = isAlong ? block.rear : block.right;
    const room = roomOf(block, isAlong, isBackward, widthIn);
    const lead = isBackward ? -start : end;
    block.trail = isBackward ? -end : start;
    block.lead = lead;
    block.near = isAlong ? block.left : block.front;
    block.far = isAlong ? block.right : block.rear;
    block.travel = room > 0 ? room : 0;
    let at = i;
    for (; at > 0 && queue[at - 1].lead < lead; at--) queue[at] = queue[at - 1];
    queue[at] = block;
  }
  return queue;
}

/**
 * Works out how far each block could go if all were pushed the same way, keeping their order.
 * Returns how far that would move the centre of gravity.
 */
export function measureTravel(layout: Layout, isAlong: boolean, isBackward: boolean): number {
  const queue = aimed(layout, isAlong, isBackward);
  const count = queue.length;
  let moment = 0;
  let pairs = 0;
  for (let i = 0; i < count; i++) {
    const block = queue[i];
    const { below, lead } = block;
    const near = block.near + TOUCH;
    const far = block.far - TOUCH;
    let { travel } = block;
    let j = i - 1;
    for (; j >= 0 && travel > 0; j--) {
      const other = queue[j];
      if (other.below !== below || other.far <= near || other.near >= far) continue;
      const free = other.trail - lead + other.travel;
      if (free < travel) travel = free > 0 ? free : 0;
    }
    pairs += i - j;
    block.travel = travel;
    moment += travel * block.burden;
  }
  layout.effort.work += 4 * PER_BLOCK_VISITED * (count + 1) + 2 * PER_BLOCK_PAIR * pairs;
  return moment / layout.cargoLb;
}

/** Moves each block by `share` of the travel just measured; backward where it is negative. No share makes two overlap. */
export function slideBy(layout: Layout, isAlong: boolean, share: number): void {
  const { blocks } = layout;
  let moment = 0;
  for (let i = 0; i < blocks.length; i++) {
    const block = blocks[i];
    // From here on, travel is how far it has moved, which what rests on it adds to its own.
    const moved = share * block.travel + (block.below === null ? 0 : block.below.travel);
    block.travel = moved;
    moment += moved * block.item.weight;
    if (isAlong) {
      block.front += moved;
      block.rear += moved;
    } else {
      block.left += moved;
      block.right += moved;
    }
  }
  if (isAlong) layout.cgAlong += moment / layout.cargoLb;
  else layout.cgAcross += moment / layout.cargoLb;
  layout.effort.work += 2 * PER_BLOCK_VISITED * blocks.length;
}

/** Closes the gaps between blocks, and sets them midway on what they rest on. */
export function centre(layout: Layout, isAlong: boolean): void {
  measureTravel(layout, isAlong, true);
  slideBy(layout, isAlong, -1);
  measureTravel(layout, isAlong, false);
  slideBy(layout, isAlong, 0.5);
}
