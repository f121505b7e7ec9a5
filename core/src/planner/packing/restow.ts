import { unitKey, type Placement } from '../../model';
import { lowestFirst } from '../../rules';
import { keyOf, type Item } from './item';
import { SLACK, type Rig } from './rig';
import { emptyStowage, occupy, surfaceOf, type Stowage, type Surface } from './stowage';

/** Rebuilds a stowage from a plan's placements, one by one. */
export interface Restowing {
  stowage: Stowage;
  /** The top of each restowed piece that can bear another, by its key. */
  tops: Map<string, Surface>;
  corners: Map<string, Placement>;
}

export function startRestowing(rig: Rig, minSide: number): Restowing {
  // Rounded positions can make an exact gap look a hair too narrow for the piece that is in it.
  return {
    stowage: emptyStowage(rig, Math.max(minSide - SLACK, SLACK)),
    tops: new Map(),
    corners: new Map(),
  };
}

function isFree(surface: Surface, x: number, y: number, along: number, across: number): boolean {
  // A piece that overhangs needs only the floor's width to be free.
  const left = Math.max(y, 0);
  const right = surface.base ? y + across : Math.min(y + across, surface.floor.width);
  for (let space = surface.spaces; space !== null; space = space.next) {
    const inX = space.x0 <= x + SLACK && x + along <= space.x1 + SLACK;
    if (inX && space.y0 <= left + SLACK && right <= space.y1 + SLACK) return true;
  }
  return false;
}

/** Puts the item back where `placement` has it, unless its base is missing or the place is taken. */
export function restow({ stowage, tops, corners }: Restowing, item: Item, placement: Placement): boolean {
  const { rig } = stowage;
  const { airIn } = rig.supply.vehicle;
  const { rotated, onTopOf } = placement;
  const along = rotated ? item.width : item.length;
  const across = rotated ? item.length : item.width;
  const middle = placement.xIn - airIn + along / 2;
  const floor = rig.floors.find(({ x, length }) => x <= middle && middle <= x + length);
  const surface = onTopOf === null ? floor && surfaceOf(stowage, floor) : tops.get(onTopOf);
  if (!surface || item.weight > surface.bears || stowage.cargoWeight + item.weight > rig.payload)
    return false;
  const base = onTopOf === null ? undefined : corners.get(onTopOf);
  const x = placement.xIn - (base ? base.xIn : surface.floor.x + airIn);
  const y = placement.yIn - (base ? base.yIn : surface.floor.y + airIn);
  if (!isFree(surface, x, y, along, across)) return false;
  const spot = occupy(stowage, item, surface, x, y, rotated);
  if (stowage.tops?.base === spot) {
    tops.set(keyOf(item), stowage.tops);
    corners.set(keyOf(item), placement);
  }
  return true;
}

/** The placements as a stowage on the rig; null if they do not lie on it. */
export function stowageOf(
  rig: Rig,
  placements: readonly Placement[],
  items: Map<string, Item>,
  minSide: number,
): Stowage | null {
  const restowing = startRestowing(rig, minSide);
  const isWhole = lowestFirst(placements).every((placement) =>
    restow(restowing, items.get(unitKey(placement)) as Item, placement),
  );
  return isWhole ? restowing.stowage : null;
}

export function itemsByKey(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [keyOf(item), item]));
}
