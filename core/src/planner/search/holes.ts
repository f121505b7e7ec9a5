import { layoutOf, type Block, type Layout } from '../balance/layout';
import { measureTravel, slideBy } from '../balance/slide';
import { PER_BLOCK } from '../costs';
import type { Effort } from '../effort';
import type { Hole } from '../packing/hole';
import type { Stowage } from '../packing/stowage';

/** Covers the rounding of sums of positions. */
const ROUNDING = 1e-6;

/** Each piece's hole as it lies, before anything is pushed. */
function ownRooms(load: Stowage, blocks: readonly Block[]): Hole[] {
  const holes: Hole[] = [];
  for (let i = 0; i < blocks.length; i++) {
    const block = blocks[i];
    const { item, surface } = block;
    const byPayload = load.spareWeight + block.burden;
    const byBase = surface.bears + item.weight;
    holes[i] = {
      held: item,
      heldAt: i,
      holeAlong: block.rear - block.front + ROUNDING,
      holeAcross: block.right - block.left + ROUNDING,
      holeHeight: surface.headroom,
      holeWeight: byPayload < byBase ? byPayload : byBase,
      isOnTop: block.below !== null,
      upperWorth: 0,
      upperHeight: block.peak - surface.elevation - item.height + surface.headroom - surface.stackRoom,
      tierWeight: 0,
      tierLong: 0,
      tierShort: 0,
      nextHole: null,
    };
  }
  return holes;
}

/** The hole of each piece but the governing one, linked. Pushing is reckoned on each axis alone, so it only promises room. */
export function holesOf(load: Stowage, effort: Effort): Hole | null {
  const { rig } = load;
  const floor = rig.floors[0];
  // Cargo that must span less than the deck cannot be pushed both ways.
  if (
    load.count === 0 ||
    floor.width < rig.supply.vehicle.widthIn ||
    floor.x + floor.length < floor.slidesTo - ROUNDING
  )
    return null;
  const layout = layoutOf(load, effort);
  const { blocks } = layout;
  const count = blocks.length;
  const holes = ownRooms(load, blocks);
  for (let way = 0; way < 4; way++) {
    measureTravel(layout, way < 2, (way & 1) === 0);
    if (way < 2) for (let i = 0; i < count; i++) holes[i].holeAlong += blocks[i].travel;
    else for (let i = 0; i < count; i++) holes[i].holeAcross += blocks[i].travel;
  }
  let first: Hole | null = null;
  // A governing piece is packed first.
  for (let i = count - 1; i >= (rig.governor === null ? 0 : 1); i--) {
    const hole = holes[i];
    const { held } = hole;
    const { base } = blocks[i].surface;
    if (base !== null) {
      const under = holes[base.index];
      under.upperWorth += hole.upperWorth + held.worth;
      under.tierWeight += held.weight;
      if (held.longSide > under.tierLong) under.tierLong = held.longSide;
      if (held.shortSide > under.tierShort) under.tierShort = held.shortSide;
    } else if (rig.overhang > 0 && hole.holeAcross >= floor.width) hole.holeAcross = rig.overhang;
    hole.nextHole = first;
    first = hole;
  }
  effort.work += 2 * PER_BLOCK * count;
  return first;
}

/** Pushes the neighbours on either side of a block as far from it as they go. */
export function pushAway(layout: Layout, from: Block, isAlong: boolean): void {
  const { blocks } = layout;
  const start = (isAlong ? from.front : from.left) + ROUNDING;
  const end = (isAlong ? from.rear : from.right) - ROUNDING;
  for (let way = -1; way < 2; way += 2) {
    measureTravel(layout, isAlong, way < 0);
    for (let i = 0; i < blocks.length; i++) {
      const block = blocks[i];
      const isBeyond =
        way < 0 ? (isAlong ? block.rear : block.right) <= start : (isAlong ? block.front : block.left) >= end;
      if (!isBeyond || block.below !== from.below) block.travel = 0;
    }
    slideBy(layout, isAlong, way);
  }
}
