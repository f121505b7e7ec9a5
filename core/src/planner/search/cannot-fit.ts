import type { Item } from '../packing/item';
import { SLACK, type Rig } from '../packing/rig';

/**
 * A quick proof that the linked items cannot all lie on a rig's one floor, which spares most trials that would fail.
 * Pieces over half the width go in single file. Pieces that are too long to lie across the bulkiest one lie beside it.
 */
export function cannotFit(rig: Rig, items: Item | null): boolean {
  if (rig.floors.length > 1 || rig.governor !== null || rig.overhang > 0) return false;
  const length = rig.floors[0].length + SLACK;
  const width = rig.floors[0].width + SLACK;
  const half = (length > width ? length : width) / 2;
  let file = 0;
  let bulkiest: Item | null = null;
  for (let item = items; item !== null; item = item.next) {
    const { longSide, shortSide } = item;
    if (longSide > rig.reachesFrom) return false;
    if (item.mayRest) continue;
    if (shortSide + shortSide > width) file += longSide > width ? longSide : shortSide;
    if (
      longSide > half &&
      (bulkiest === null || longSide + shortSide > bulkiest.longSide + bulkiest.shortSide)
    )
      bulkiest = item;
  }
  if (file > length) return true;
  if (bulkiest === null) return false;
  const room = half + half;
  const longerThan = room - bulkiest.shortSide > half ? room - bulkiest.shortSide : half;
  const widerThan = room - bulkiest.longSide;
  const liesLengthwise = bulkiest.longSide > width;
  let abreast = 0;
  for (let item = items; item !== null; item = item.next) {
    const isParallel = liesLengthwise
      ? item.longSide > half && item.longSide > width
      : item.longSide > longerThan && item.shortSide > widerThan;
    if ((isParallel || item === bulkiest) && !item.mayRest) abreast += item.shortSide;
  }
  return abreast > (liesLengthwise ? width : room);
}
