import { TOLERANCE } from '../../model';
import type { Box } from '../../rules';
import type { Item } from './item';
import type { Rig } from './rig';
import { emptyStowage, restow, type Position, type Stowage } from './stowage';

/** Whether a box of a sound load also lies within the rig, which may be built round another governing piece. */
function liesOn(rig: Rig, box: Box, { item, front, left, surface: { floor } }: Position): boolean {
  const rear = front + (box.pose.rotated ? item.width : item.length);
  const across = box.pose.rotated ? item.length : item.width;
  if (box.placement.zIn + box.piece.heightIn > (box.base ? floor.stackRoom : floor.headroom) + TOLERANCE)
    return false;
  if (box.base) return true;
  const isWithinSides = left >= floor.y - TOLERANCE && left + across <= floor.y + floor.width + TOLERANCE;
  const endIn = box.support.reach ? rig.reachesTo : floor.x + floor.length;
  return (
    front >= floor.x - TOLERANCE && rear <= endIn + TOLERANCE && (isWithinSides || across <= rig.overhang)
  );
}

/** A sound load of a plan as a stowage on the rig; null if it does not lie on it. */
export function stowageOf(
  rig: Rig,
  boxes: readonly Box[],
  items: Map<string, Item>,
  isCareful: boolean,
  minSide: number,
): Stowage | null {
  const { airIn } = rig.supply.vehicle;
  const positions = new Map<Box | null, Position>();
  for (const box of boxes) {
    const floor = rig.floors.find(({ segment }) => segment === box.support.segment);
    if (!floor) return null;
    const position: Position = {
      item: items.get(box.key) as Item,
      front: box.xIn - airIn,
      left: box.yIn - airIn,
      turned: box.pose.rotated,
      reversed: box.pose.reversed,
      below: positions.get(box.base) ?? null,
      surface: { floor },
      index: positions.size,
    };
    if (!liesOn(rig, box, position)) return null;
    positions.set(box, position);
  }
  const stowage = emptyStowage(rig, minSide, isCareful);
  return restow(stowage, [...positions.values()]).length ? null : stowage;
}
