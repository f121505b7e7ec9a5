import type { Placement } from '../../model';
import { raisePeaks, type Column } from '../../rules';
import { PER_BLOCK } from '../costs';
import type { Effort } from '../effort';
import { keyOf, type Item } from '../packing/item';
import { reachesOn } from '../packing/reach';
import type { Rig } from '../packing/rig';
import type { Position, Stowage, Surface } from '../packing/stowage';

/** A piece of a load that can be pushed about. What rests on it moves with it. */
export interface Block extends Column, Position {
  item: Item;
  surface: Surface;
  below: Block | null;
  previous: Block | null;
  /** The block at the foot of its stack. */
  foot: Block | null;
  /** Its weight with all that it carries. */
  burden: number;
  /** How far back a block on the deck may end. */
  rearmost: number;
  mayReverse: boolean;
  /** Its edges as the slide in hand sees them, leading edge last, and how far it can go. */
  trail: number;
  lead: number;
  near: number;
  far: number;
  travel: number;
}

/** A copy of a load whose blocks can be moved, each base before what rests on it. */
export interface Layout {
  rig: Rig;
  blocks: Block[];
  cargoLb: number;
  cgAlong: number;
  cgAcross: number;
  /** Whether some piece reaches past its segment. */
  reaches: boolean;
  effort: Effort;
}

/** As with a spot, Hermes makes this twice as fast from constants. */
function blankBlock(): Block {
  // prettier-ignore
  return {
    front: 0, rear: 0, left: 0, right: 0, bottom: 0, peak: 0, level: 0, carries: false, below: null, previous: null,
    item: null as never, surface: null as never, turned: false, reversed: false, index: 0,
    foot: null, burden: 0, rearmost: 0, mayReverse: true, trail: 0, lead: 0, near: 0, far: 0, travel: 0,
  };
}

/** Holds a long piece to the way that it reaches. */
function limitReach(rig: Rig, block: Block): void {
  const way = reachesOn(rig, block.item).find(({ floor }) => floor === block.surface.floor);
  block.rearmost = way ? way.latest + block.rear - block.front : block.rear;
  block.mayReverse = way !== undefined && way.reach !== 'bearing';
}

export function layoutOf(load: Stowage, effort: Effort): Layout {
  const { rig, count, cargoWeight } = load;
  const blocks = new Array<Block>(count);
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const { item, surface } = spot;
    const block = blankBlock();
    block.front = spot.front;
    block.rear = spot.rear;
    block.left = spot.left;
    block.right = spot.right;
    block.bottom = spot.bottom;
    block.peak = surface.elevation + item.height;
    block.level = spot.level;
    block.item = item;
    block.surface = surface;
    block.turned = spot.turned;
    block.reversed = spot.reversed;
    block.index = spot.index;
    block.burden = item.weight;
    block.rearmost = surface.floor.slidesTo;
    blocks[spot.index] = block;
  }
  let reaches = false;
  for (let i = 0; i < count; i++) {
    const block = blocks[i];
    const { base } = block.surface;
    const below = base === null ? null : blocks[base.index];
    block.below = below;
    block.foot = below === null ? block : below.foot;
    if (i > 0) block.previous = blocks[i - 1];
    for (let under = below; under !== null; under = under.below) under.burden += block.item.weight;
    if (below !== null) raisePeaks(block);
    else if (block.rear - block.front > rig.reachesFrom) {
      limitReach(rig, block);
      reaches = true;
    }
  }
  effort.work += PER_BLOCK * (count + 1);
  return {
    rig,
    blocks,
    cargoLb: cargoWeight,
    cgAlong: load.momentAlong / cargoWeight,
    cgAcross: load.momentAcross / cargoWeight,
    reaches,
    effort,
  };
}

/** A thousandth of an inch keeps stored plans short, and is within what the rigs' slack leaves of the tolerance. */
export function asStored(inches: number): number {
  return Math.round(inches * 1000) / 1000 + 0;
}

export function placementsOf({ rig, blocks }: Layout): Placement[] {
  const { airIn } = rig.supply.vehicle;
  return blocks.map(({ item, front, left, bottom, turned, reversed, below }) => {
    const placement: Placement = {
      pieceId: item.piece.id,
      unitNo: item.unitNo,
      xIn: asStored(front + airIn),
      yIn: asStored(left + airIn),
      zIn: asStored(bottom),
      rotated: turned,
      onTopOf: below && keyOf(below.item),
    };
    if (reversed) placement.reversed = true;
    return placement;
  });
}
