import { berthsOf, reachFrom, type Reach } from '../../rules';
import type { Item } from './item';
import type { Floor, Rig } from './rig';
import type { Slot, Stowage, Surface } from './stowage';

/** One way for a piece that is longer than every segment to ride on a rig. */
export interface ReachSlot {
  floor: Floor;
  turned: boolean;
  reach: Reach;
  /** The furthest back that its footprint may start. */
  latest: number;
}

/** Within the rules' tolerance. */
const HAIR = 0.008;

export function reachesOn(rig: Rig, item: Item): ReachSlot[] {
  let slots = rig.reaches.get(item.kind);
  if (slots) return slots;
  const { vehicle } = rig.supply;
  slots = berthsOf(item.piece, vehicle).flatMap(({ segment, pose, reach }) => {
    const floor = rig.floors.find((candidate) => candidate.segment === segment);
    const way = reach && floor && reachFrom(vehicle, segment, pose, floor.x);
    if (!way || item.height > floor.headroom + HAIR) return [];
    const latest = Math.min(way.latestStartIn, rig.reachesTo - item.longSide);
    const fits = floor.x <= latest + HAIR && item.shortSide <= Math.max(floor.width + HAIR, rig.overhang);
    return fits ? { floor, turned: pose.rotated, reach: way.reach, latest: Math.max(floor.x, latest) } : [];
  });
  rig.reaches.set(item.kind, slots);
  return slots;
}

/** Whether the strip from `left` to `right` is free on this floor and those behind it, from `front` to `rear`. */
export function isStripFree(
  first: Surface,
  front: number,
  rear: number,
  left: number,
  right: number,
): boolean {
  for (let surface: Surface | null = first; surface !== null; surface = surface.nextSurface) {
    const { x, y, length, width } = surface.floor;
    if (x >= rear) break;
    const [x0, x1] = [Math.max(front, x), Math.min(rear, x + length)];
    const [y0, y1] = [Math.max(left, y), Math.min(right, y + width)];
    let space = surface.spaces;
    while (space !== null && (space.x0 > x0 || space.x1 < x1 || space.y0 > y0 || space.y1 < y1))
      space = space.next;
    if (space === null) return false;
  }
  return true;
}

/** Finds a place from which the item reaches past its segment, and takes the floor under all of it. */
export function findReachSlot(stowage: Stowage, item: Item, slot: Slot): boolean {
  const { longSide: along, shortSide: across } = item;
  const ways = reachesOn(stowage.rig, item);
  for (let surface = stowage.floors; surface !== null; surface = surface.nextSurface) {
    const { floor } = surface;
    const way = ways.find((candidate) => candidate.floor === floor);
    for (let space = way ? surface.spaces : null; space !== null && way; space = space.next) {
      stowage.looks += 6;
      const y = across > floor.width + HAIR ? floor.y + (floor.width - across) / 2 : space.y0;
      const isInside = y < floor.y || y + across <= space.y1;
      if (
        space.x0 > way.latest ||
        !isInside ||
        !isStripFree(surface, space.x0, space.x0 + along, y, y + across)
      )
        continue;
      slot.surface = surface;
      slot.x = space.x0;
      slot.y = y;
      slot.turned = way.turned;
      return true;
    }
  }
  return false;
}
