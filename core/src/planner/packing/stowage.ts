import { MAX_SLENDERNESS, raisePeaks, type Column } from '../../rules';
import type { Hole } from './hole';
import type { Item } from './item';
import type { Raising } from './lean';
import { SLACK, type Floor, type Rig } from './rig';
import { carve, type Space } from './spaces';

/** Covers the rounding of sizes converted from metric, and is too small to add up over tiers. */
const ROUNDING = 1e-8;

/** A floor, or the top of a piece that may carry others. Its spaces are in the deck's coordinates. */
export interface Surface {
  spaces: Space | null;
  floor: Floor;
  base: Spot | null;
  /** Above the floor. */
  elevation: number;
  headroom: number;
  stackRoom: number;
  /** The height that may be added before some piece beneath needs a neighbour to lean on. */
  steadyRoom: number;
  raising: Raising | null;
  /** The weight that may still rest directly on it. */
  bears: number;
  nextSurface: Surface | null;
}

/** A free place for one item. */
export interface Slot {
  surface: Surface | null;
  x: number;
  y: number;
  turned: boolean;
}

/** Where one item lies. A spot never moves, so the last one of a load is a snapshot of it. */
export interface Spot extends Column {
  item: Item;
  surface: Surface;
  turned: boolean;
  reversed: boolean;
  /** Its place in the order of packing. */
  index: number;
  below: Spot | null;
  previous: Spot | null;
}

/** A load as it stood at one moment. Its pieces lie as they were packed; `balance` says where they ride. */
export interface Cargo {
  rig: Rig;
  last: Spot | null;
  /** Whether its stacks were kept steady, and its weight within what the axles allow, as it was packed. */
  isCareful: boolean;
  /** The seed with which it settles free of warnings; -1 if none is known. */
  settledBy: number;
}

/** A load that is being packed. Its totals are named apart from an item's, since Hermes caches a property by its name alone. */
export interface Stowage extends Cargo {
  floors: Surface | null;
  tops: Surface | null;
  count: number;
  /** The weight that may still be added. */
  spareWeight: number;
  cargoWeight: number;
  cargoBulk: number;
  cargoHash: number;
  cargoShare: number;
  cargoGroup: number;
  momentAlong: number;
  momentAcross: number;
  /** Whether some stack is too slender to stand alone. */
  leans: boolean;
  /** The search's note of its holes, made when `holesAt` was its last spot. */
  holes: Hole | null;
  holesAt: Spot | null;
  /** Spaces narrower than this are of no use to any piece. */
  minSide: number;
  /** The work of packing it, in spaces looked at. */
  looks: number;
}

export function emptyStowage(rig: Rig, minSide: number, isCareful: boolean): Stowage {
  let floors: Surface | null = null;
  for (let i = rig.floors.length - 1; i >= 0; i--) {
    const floor = rig.floors[i];
    const { x, y } = floor;
    floors = {
      spaces: { x0: x, y0: y, x1: x + floor.length + SLACK, y1: y + floor.width + SLACK, next: null },
      floor,
      base: null,
      elevation: 0,
      headroom: floor.headroom + SLACK,
      stackRoom: floor.stackRoom + SLACK,
      steadyRoom: Infinity,
      raising: null,
      bears: Infinity,
      nextSurface: floors,
    };
  }
  // Constants first, which Hermes sets all at once.
  return {
    last: null,
    settledBy: -1,
    tops: null,
    count: 0,
    cargoWeight: 0,
    cargoBulk: 0,
    cargoShare: 0,
    cargoGroup: 0,
    momentAlong: 0,
    momentAcross: 0,
    leans: false,
    holes: null,
    holesAt: null,
    looks: 0,
    rig,
    isCareful,
    floors,
    spareWeight: isCareful ? rig.cleanPayload : rig.payload,
    cargoHash: rig.emptyHash,
    minSide,
  };
}

/** Hermes fills a literal of constants twice as fast as it builds a large one of variables. */
function blankSpot(): Spot {
  // prettier-ignore
  return {
    front: 0, rear: 0, left: 0, right: 0, bottom: 0, peak: 0, level: 0, carries: false, below: null, previous: null,
    item: null as never, surface: null as never, turned: false, reversed: false, index: 0,
  };
}

/** Counts the item as aboard at a place known to be free, without yet taking the room. `addAt` can undo it. */
export function weighIn(
  stowage: Stowage,
  item: Item,
  surface: Surface,
  x: number,
  y: number,
  turned: boolean,
): Spot {
  const along = turned ? item.width : item.length;
  const across = turned ? item.length : item.width;
  const { weight, height, cgShift } = item;
  const { elevation } = surface;
  const spot = blankSpot();
  spot.front = x;
  spot.rear = x + along;
  spot.left = y;
  spot.right = y + across;
  spot.bottom = elevation + item.crib;
  spot.peak = elevation + height;
  spot.level = surface.floor.x;
  spot.below = surface.base;
  spot.previous = stowage.last;
  spot.item = item;
  spot.surface = surface;
  spot.turned = turned;
  spot.index = stowage.count++;
  stowage.last = spot;
  stowage.cargoWeight += weight;
  stowage.momentAlong += weight * (x + along / 2 + (turned ? 0 : cgShift));
  stowage.momentAcross += weight * (y + across / 2 + (turned ? cgShift : 0));
  if (height > surface.steadyRoom) stowage.leans = true;
  return spot;
}

/** Sets a spot that was just weighed in end for end. */
export function reverse(stowage: Stowage, spot: Spot): void {
  const moment = 2 * spot.item.weight * spot.item.cgShift;
  spot.reversed = true;
  if (spot.turned) stowage.momentAcross -= moment;
  else stowage.momentAlong -= moment;
}

/** Takes the room for the spot that was last weighed in, and opens its top. */
export function takeRoom(stowage: Stowage, spot: Spot): void {
  const { item, surface, front, rear, left, right } = spot;
  const { weight, height } = item;
  const { minSide } = stowage;
  surface.spaces = carve(surface.spaces, front, left, rear, right, minSide);
  surface.bears -= weight;
  stowage.spareWeight -= weight;
  stowage.cargoBulk += item.bulk;
  stowage.cargoHash += item.hash;
  stowage.cargoShare += item.share;
  if (item.group !== 0) stowage.cargoGroup = item.group;
  if (surface.base !== null) raisePeaks(spot);
  else if (rear - front > stowage.rig.reachesFrom) {
    for (let behind = surface.nextSurface; behind !== null; behind = behind.nextSurface) {
      behind.spaces = carve(behind.spaces, front, left, rear, right, minSide);
    }
  }
  const room = surface.stackRoom - height;
  if (!item.mayCarry || room <= 0) return;
  const { rig } = stowage;
  const ownRoom = rig.topples
    ? MAX_SLENDERNESS * (item.shortSide - 2 * rig.supply.vehicle.airIn) + item.crib
    : Infinity;
  stowage.tops = {
    spaces: { x0: front, y0: left, x1: rear + ROUNDING, y1: right + ROUNDING, next: null },
    floor: surface.floor,
    base: spot,
    elevation: spot.peak,
    headroom: room,
    stackRoom: room,
    steadyRoom: (ownRoom < surface.steadyRoom ? ownRoom : surface.steadyRoom) - height,
    raising: null,
    bears: weight + ROUNDING,
    nextSurface: stowage.tops,
  };
}

/** Puts the item at a place known to be free. */
export function occupy(
  stowage: Stowage,
  item: Item,
  surface: Surface,
  x: number,
  y: number,
  turned: boolean,
): Spot {
  const spot = weighIn(stowage, item, surface, x, y, turned);
  takeRoom(stowage, spot);
  return spot;
}

export function surfaceOf(stowage: Stowage, segment: Floor['segment']): Surface {
  let surface = stowage.floors as Surface;
  while (surface.floor.segment !== segment) surface = surface.nextSurface as Surface;
  return surface;
}

/** Puts the first item aboard, at the front of a segment. One that is too wide rides centred. */
export function seatFirst(stowage: Stowage, item: Item, segment: Floor['segment'], turned: boolean): void {
  const surface = surfaceOf(stowage, segment);
  const { x, y, width } = surface.floor;
  const spare = width - (turned ? item.length : item.width);
  occupy(stowage, item, surface, x, spare < -SLACK ? y + spare / 2 : y, turned);
}

/** In the order that they were placed, so each base comes before what rests on it. */
export function spotsOf(cargo: Cargo): Spot[] {
  const spots: Spot[] = [];
  for (let spot = cargo.last; spot !== null; spot = spot.previous) spots.push(spot);
  return spots.reverse();
}

export function itemsAboard(cargo: Cargo): Item[] {
  return spotsOf(cargo).map((spot) => spot.item);
}

export function snapshotOf({ rig, last, isCareful, settledBy }: Cargo): Cargo {
  return { rig, last, isCareful, settledBy };
}

/** Where an item lies: a spot, or one that has been moved. */
export interface Position {
  item: Item;
  front: number;
  left: number;
  turned: boolean;
  reversed: boolean;
  below: Position | null;
  surface: Pick<Surface, 'floor'>;
  /** The number that those resting on it know it by. */
  index: number;
}

/**
 * Puts items at the given places on an empty load; each base must come before what rests on it.
 * Leaves out `without` and all that it carries, and returns those, `without` first.
 */
export function restow(
  stowage: Stowage,
  positions: readonly Position[],
  without: Position | null = null,
): Item[] {
  const tops: (Surface | null)[] = [];
  const loose: Item[] = [];
  for (let i = 0; i < positions.length; i++) {
    const position = positions[i];
    const { item, below } = position;
    const surface = below === null ? surfaceOf(stowage, position.surface.floor.segment) : tops[below.index];
    tops[position.index] = null;
    if (surface === null || position === without) {
      loose.push(item);
      continue;
    }
    const spot = weighIn(stowage, item, surface, position.front, position.left, position.turned);
    if (position.reversed) reverse(stowage, spot);
    takeRoom(stowage, spot);
    if (stowage.tops !== null && stowage.tops.base === spot) tops[position.index] = stowage.tops;
  }
  return loose;
}

/** The cargo on its rig again, ready to take more: in the same places, or at `positions`. */
export function reopen(
  cargo: Cargo,
  minSide: number,
  isCareful = cargo.isCareful,
  positions: readonly Position[] = spotsOf(cargo),
): Stowage {
  const stowage = emptyStowage(cargo.rig, minSide, isCareful);
  restow(stowage, positions);
  stowage.settledBy = cargo.settledBy;
  return stowage;
}
