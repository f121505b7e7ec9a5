import type { Item } from './item';
import { SLACK, type Rig } from './rig';

/** Stacks are seldom perfect, so this much of a stackable piece's footprint counts as if it took floor. */
const UNSTACKED = 0.45;
/** How full a well-packed floor is. */
const GOOD_FILL = 0.9;
/** Permit pieces have fewer loads to go to. */
const PERMIT_WORTH = 0.05;

function reckonBulk(items: readonly Item[], rigs: readonly Rig[], minSide: number): void {
  const floors = rigs.flatMap((rig) => rig.floors);
  const narrowest = Math.min(...floors.map((floor) => floor.width));
  const widest = Math.max(...floors.map((floor) => floor.width)) + SLACK;
  const stackRoom = Math.max(...floors.map((floor) => floor.stackRoom));
  for (const item of items) {
    const { longSide, shortSide } = item;
    // A strip too narrow for any piece is lost with the piece beside it.
    const [along, across] = item.mayTurn ? [longSide, shortSide] : [item.length, item.width];
    const lengthwise = along * (widest - across < minSide ? narrowest : across);
    const crosswise =
      longSide > widest || !item.mayTurn
        ? Infinity
        : shortSide * (widest - longSide < minSide ? narrowest : longSide);
    const floorArea = lengthwise < crosswise ? lengthwise : crosswise;
    item.bulk =
      (item.mayRest || item.mayCarry) && item.height < stackRoom
        ? (floorArea * item.height) / stackRoom
        : floorArea;
  }
}

/** Sets each item's bulk, share and worth. Whichever of floor and payload the job is shorter of counts most. */
export function appraise(items: readonly Item[], rigs: readonly Rig[], minSide: number): void {
  if (!rigs.length) return;
  reckonBulk(items, rigs, minSide);
  const { area, payload } = rigs.reduce((best, rig) =>
    rig.area * rig.payload > best.area * best.payload ? rig : best,
  );
  let floorNeed = 0;
  let payloadNeed = 0;
  for (const item of items) {
    item.share =
      (item.mayRest || item.mayCarry ? UNSTACKED * item.area + (1 - UNSTACKED) * item.bulk : item.bulk) /
      area;
    floorNeed += item.share / GOOD_FILL;
    payloadNeed += item.weight / payload;
  }
  const forFloor = (floorNeed * floorNeed) / (floorNeed * floorNeed + payloadNeed * payloadNeed) || 0;
  for (const item of items) {
    item.share = forFloor * item.share + ((1 - forFloor) * item.weight) / payload;
    // To the power 1.125, so that a piece outbids two of half its size. Math.pow differs between engines; sqrt does not.
    item.worth =
      item.share * Math.sqrt(Math.sqrt(Math.sqrt(item.share))) + (item.needsPermit ? PERMIT_WORTH : 0);
    item.value = item.worth;
  }
}
