import { PER_BLOCK_VISITED } from '../costs';
import { SLACK } from '../packing/rig';
import type { Block, Layout } from './layout';
import { TOUCH } from './slide';

/** A mirror is worth making if it moves the centre of gravity between these shares of the way to the window. */
const LEAST_GAIN = 0.01;
const MOST_GAIN = 4;

/** How far the block's own centre of gravity is past its middle, on the axis. */
function shiftOf(block: Block, isAlong: boolean): number {
  if (block.turned === isAlong) return 0;
  return block.reversed ? -block.item.cgShift : block.item.cgShift;
}

function moveCg(layout: Layout, isAlong: boolean, moment: number): void {
  if (isAlong) layout.cgAlong += moment / layout.cargoLb;
  else layout.cgAcross += moment / layout.cargoLb;
}

/** Sets one piece end for end, if that moves the centre of gravity the way of `miss`. */
export function reverseOne(layout: Layout, isAlong: boolean, miss: number): boolean {
  for (const block of layout.blocks) {
    const shift = block.item.cgShift === 0 || !block.mayReverse ? 0 : shiftOf(block, isAlong);
    if (shift * miss >= 0) continue;
    block.reversed = !block.reversed;
    moveCg(layout, isAlong, -2 * shift * block.item.weight);
    return true;
  }
  return false;
}

/** The strip last found: from `start` to `end` on the axis that it cuts. */
const strip = { start: 0, end: 0 };

/** Finds the narrowest strip that holds both stacks and cuts through none. `level` is null to cut across all floors. */
function findStrip(
  blocks: readonly Block[],
  one: Block,
  other: Block,
  cutsAlong: boolean,
  level: number | null,
): void {
  let start = cutsAlong
    ? one.front < other.front
      ? one.front
      : other.front
    : one.left < other.left
      ? one.left
      : other.left;
  let end = cutsAlong
    ? one.rear > other.rear
      ? one.rear
      : other.rear
    : one.right > other.right
      ? one.right
      : other.right;
  for (let grew = true; grew;) {
    grew = false;
    for (let i = 0; i < blocks.length; i++) {
      const block = blocks[i];
      const from = cutsAlong ? block.front : block.left;
      const to = cutsAlong ? block.rear : block.right;
      if (from >= end - TOUCH || to <= start + TOUCH || (from >= start && to <= end)) continue;
      if (level !== null && block.level !== level) continue;
      if (from < start) start = from;
      if (to > end) end = to;
      grew = true;
    }
  }
  strip.start = start;
  strip.end = end;
}

/**
 * Mirrors a strip of the floor, picked by the three draws from `at`, if that moves the centre of gravity the way
 * of `miss`. Mirrors within mirrors reach every order of the strips.
 */
export function flipStrip(layout: Layout, isAlong: boolean, miss: number, at: number): boolean {
  if (isAlong && layout.reaches) return false;
  const { blocks, effort } = layout;
  const { draws } = effort;
  const count = blocks.length;
  const one = blocks[(draws[at] * count) | 0].foot as Block;
  const picked = blocks[(draws[at + 1] * count) | 0].foot as Block;
  const cutsAlong = draws[at + 2] < 0.6;
  const level = layout.reaches ? null : one.level;
  findStrip(blocks, one, picked.level === one.level ? picked : one, cutsAlong, level);
  const { start, end } = strip;
  const { floor } = one.surface;
  // Packing uses the slack at the far edge, and a mirror must not add it at the near one. Wide cargo stays centred.
  const slack = !isAlong && layout.rig.overhang > floor.width + 2 * SLACK ? 0 : SLACK;
  const acrossFloor = slack + (isAlong ? 2 * floor.x + floor.length : 2 * floor.y + floor.width);
  const pivot = cutsAlong === isAlong ? start + end : acrossFloor;
  effort.work += 4 * PER_BLOCK_VISITED * (count + 1);

  let moment = 0;
  const inStrip: Block[] = [];
  for (let i = 0; i < count; i++) {
    const block = blocks[i];
    const middle = (cutsAlong ? block.front + block.rear : block.left + block.right) / 2;
    if (middle < start || middle > end || (level !== null && block.level !== level)) continue;
    inStrip.push(block);
    const shift = block.item.cgShift === 0 ? 0 : shiftOf(block, isAlong);
    moment +=
      block.item.weight *
      (pivot - (isAlong ? block.front + block.rear : block.left + block.right) - 2 * shift);
  }
  const gain = moment / (layout.cargoLb * miss);
  if (gain < LEAST_GAIN || gain > MOST_GAIN) return false;
  for (let i = 0; i < inStrip.length; i++) {
    const block = inStrip[i];
    const { front, left } = block;
    if (isAlong) {
      block.front = pivot - block.rear;
      block.rear = pivot - front;
    } else {
      block.left = pivot - block.right;
      block.right = pivot - left;
    }
    if (block.item.cgShift !== 0 && block.turned !== isAlong) block.reversed = !block.reversed;
  }
  moveCg(layout, isAlong, moment);
  return true;
}
