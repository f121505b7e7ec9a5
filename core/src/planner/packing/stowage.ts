import type { Item } from './item';
import { SLACK, type Floor, type Rig } from './rig';
import { carve, type Space } from './spaces';

/** Covers the rounding of sizes converted from metric, and is too small to add up over tiers. */
const ROUNDING = 1e-8;

/** A floor, or the top of a stackable piece. Positions on it count from its own front-left corner. */
export interface Surface {
  spaces: Space | null;
  floor: Floor;
  base: Spot | null;
  headroom: number;
  stackRoom: number;
  /** The weight that may still rest directly on it. */
  bears: number;
  nextSurface: Surface | null;
}

/** Where one item lies. Spots never change, so the last one of a load is a snapshot of it. */
export interface Spot {
  item: Item;
  surface: Surface;
  x: number;
  y: number;
  turned: boolean;
  previous: Spot | null;
}

/** A load as it stood at one moment. */
export interface Cargo {
  rig: Rig;
  last: Spot | null;
}

/** A load that is being packed. Its totals are named apart from an item's, since Hermes caches a property by its name alone. */
export interface Stowage extends Cargo {
  floors: Surface | null;
  tops: Surface | null;
  count: number;
  cargoWeight: number;
  cargoBulk: number;
  cargoHash: number;
  cargoShare: number;
  /** Spaces narrower than this are of no use to any piece. */
  minSide: number;
  /** The work of packing it, in spaces looked at. */
  looks: number;
}

export function emptyStowage(rig: Rig, minSide: number): Stowage {
  let floors: Surface | null = null;
  for (let i = rig.floors.length - 1; i >= 0; i--) {
    const floor = rig.floors[i];
    floors = {
      spaces: { x0: 0, y0: 0, x1: floor.length + SLACK, y1: floor.width + SLACK, next: null },
      floor,
      base: null,
      headroom: floor.headroom + SLACK,
      stackRoom: floor.stackRoom + SLACK,
      bears: Infinity,
      nextSurface: floors,
    };
  }
  return {
    rig,
    last: null,
    floors,
    tops: null,
    count: 0,
    cargoWeight: 0,
    cargoBulk: 0,
    cargoHash: rig.emptyHash,
    cargoShare: 0,
    minSide,
    looks: 0,
  };
}

/** Puts the item at a place known to be free. One that overhangs takes its floor's whole width. */
export function occupy(
  stowage: Stowage,
  item: Item,
  surface: Surface,
  x: number,
  y: number,
  turned: boolean,
): Spot {
  const along = turned ? item.width : item.length;
  const across = turned ? item.length : item.width;
  const weight = item.weight;
  const spot: Spot = { item, surface, x, y, turned, previous: stowage.last };
  surface.spaces = carve(surface.spaces, x, y, x + along, y + across, stowage.minSide);
  surface.bears -= weight;
  stowage.last = spot;
  stowage.count += 1;
  stowage.cargoWeight += weight;
  stowage.cargoBulk += item.bulk;
  stowage.cargoHash += item.hash;
  stowage.cargoShare += item.share;
  if (item.stackable) {
    const room = surface.stackRoom - item.height;
    if (room > 0) {
      stowage.tops = {
        spaces: { x0: 0, y0: 0, x1: along + ROUNDING, y1: across + ROUNDING, next: null },
        floor: surface.floor,
        base: spot,
        headroom: room,
        stackRoom: room,
        bears: weight + ROUNDING,
        nextSurface: stowage.tops,
      };
    }
  }
  return spot;
}

export function surfaceOf(stowage: Stowage, floor: Floor): Surface {
  let surface = stowage.floors as Surface;
  while (surface.floor !== floor) surface = surface.nextSurface as Surface;
  return surface;
}

/** A new load on the rig, with its governing piece aboard if it has one. */
export function startStowage(rig: Rig, governor: Item | null, minSide: number): Stowage {
  const stowage = emptyStowage(rig, minSide);
  if (rig.governor !== null && governor !== null) {
    occupy(stowage, governor, surfaceOf(stowage, rig.floors[rig.governor.floor]), 0, 0, rig.governor.turned);
  }
  return stowage;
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

export function snapshotOf({ rig, last }: Cargo): Cargo {
  return { rig, last };
}

/** The same cargo in the same places, ready to take more. */
export function reopen(cargo: Cargo, minSide: number): Stowage {
  const stowage = emptyStowage(cargo.rig, minSide);
  const tops = new Map<Spot, Surface | null>();
  for (const spot of spotsOf(cargo)) {
    const { base, floor } = spot.surface;
    const surface = base ? (tops.get(base) as Surface) : surfaceOf(stowage, floor);
    const copy = occupy(stowage, spot.item, surface, spot.x, spot.y, spot.turned);
    if (stowage.tops?.base === copy) tops.set(spot, stowage.tops);
  }
  return stowage;
}
