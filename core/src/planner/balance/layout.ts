import type { Placement } from '../../model';
import type { Gravity } from '../../rules';
import { keyOf, type Item } from '../packing/item';
import type { Floor, Rig } from '../packing/rig';
import { emptyStowage, occupy, spotsOf, surfaceOf } from '../packing/stowage';
import type { Cargo, Spot, Stowage, Surface } from '../packing/stowage';

/** 0 runs along the deck and 1 across it. */
export type Axis = 0 | 1;
export type Pair = [along: number, across: number];

/** A piece and all that rests on it, which move as one. */
export interface Pile {
  item: Item;
  turned: boolean;
  /** Its footprint's corner, on the floor or the pile below. */
  at: Pair;
  size: Pair;
  weight: number;
  /** Where its weight acts, from its own corner. */
  centre: Pair;
  above: Pile[];
}

/** A load whose piles can be pushed about. `floors` goes with the rig's. */
export interface Layout {
  rig: Rig;
  floors: Pile[][];
}

/** Works out a pile's weight and centre from those above it. */
export function weigh(pile: Pile): void {
  let weight = pile.item.weight;
  let along = (weight * pile.size[0]) / 2;
  let across = (weight * pile.size[1]) / 2;
  for (const upper of pile.above) {
    weight += upper.weight;
    along += upper.weight * (upper.at[0] + upper.centre[0]);
    across += upper.weight * (upper.at[1] + upper.centre[1]);
  }
  pile.weight = weight;
  pile.centre = [along / weight, across / weight];
}

export function layoutOf(cargo: Cargo): Layout {
  const { rig } = cargo;
  const floors = rig.floors.map((): Pile[] => []);
  const piles = new Map<Spot, Pile>();
  for (const spot of spotsOf(cargo)) {
    const { item, turned, surface } = spot;
    const size: Pair = turned ? [item.width, item.length] : [item.length, item.width];
    const overhangs = !surface.base && size[1] > surface.floor.width;
    const at: Pair = [spot.x, overhangs ? (surface.floor.width - size[1]) / 2 : spot.y];
    const pile: Pile = { item, turned, at, size, weight: 0, centre: size, above: [] };
    piles.set(spot, pile);
    (surface.base ? (piles.get(surface.base) as Pile).above : floors[rig.floors.indexOf(surface.floor)]).push(
      pile,
    );
  }
  [...piles.values()].reverse().forEach(weigh);
  return { rig, floors };
}

/** The layout as the packer sees it, ready to take more. */
export function cargoOf({ rig, floors }: Layout, minSide: number): Stowage {
  const stowage = emptyStowage(rig, minSide);
  const add = (piles: Pile[], surface: Surface): void => {
    for (const { item, at, turned, above } of piles) {
      occupy(stowage, item, surface, at[0], at[1], turned);
      if (above.length) add(above, stowage.tops as Surface);
    }
  };
  floors.forEach((piles, i) => add(piles, surfaceOf(stowage, rig.floors[i])));
  return stowage;
}

/** A pile that can be pushed about without moving the original. They share what rests on them. */
export function copyOf({ item, turned, at, size, weight, centre, above }: Pile): Pile {
  return { item, turned, at: [at[0], at[1]], size, weight, centre, above };
}

export function withFloor({ rig, floors }: Layout, floor: Floor, piles: Pile[]): Layout {
  return { rig, floors: floors.map((others, i) => (rig.floors[i] === floor ? piles : others)) };
}

export function gravityOfLayout({ rig, floors }: Layout): Gravity {
  let cargoLb = 0;
  let along = 0;
  let across = 0;
  floors.forEach((piles, i) => {
    for (const pile of piles) {
      cargoLb += pile.weight;
      along += pile.weight * (rig.floors[i].x + pile.at[0] + pile.centre[0]);
      across += pile.weight * (rig.floors[i].y + pile.at[1] + pile.centre[1]);
    }
  });
  return { cargoLb, cgFromFrontIn: along / cargoLb, cgFromLeftIn: across / cargoLb };
}

/** A thousandth of an inch keeps stored plans short, and is within what the rigs' slack leaves of the tolerance. */
function rounded(inches: number): number {
  return Math.round(inches * 1000) / 1000 + 0;
}

export function placementsOf({ rig, floors }: Layout): Placement[] {
  const { airIn, cribIn } = rig.supply.vehicle;
  const placements: Placement[] = [];
  const add = (piles: Pile[], x: number, y: number, z: number, onTopOf: string | null): void => {
    for (const { item, turned, at, above } of piles) {
      placements.push({
        pieceId: item.piece.id,
        unitNo: item.unitNo,
        xIn: rounded(x + at[0] + airIn),
        yIn: rounded(y + at[1] + airIn),
        zIn: rounded(z + cribIn),
        rotated: turned,
        onTopOf,
      });
      if (above.length) add(above, x + at[0], y + at[1], z + item.height, keyOf(item));
    }
  };
  floors.forEach((piles, i) => add(piles, rig.floors[i].x, rig.floors[i].y, 0, null));
  return placements;
}
