import { cgWindowOf, type CgWindow } from '../../rules';
import { PER_BLOCK_VISITED, PER_WINDOW } from '../costs';
import { DRAW_MASK, drawPoint, type Effort } from '../effort';
import { standsSteady } from '../packing/lean';
import type { Stowage } from '../packing/stowage';
import { flipStrip, reverseOne } from './flip';
import { layoutOf, type Layout } from './layout';
import { measureTravel, slideBy } from './slide';

/** On each axis, before a load is given up. */
const FLIPS = 8;

/** The centre of gravity's height above the floor, which only a barge's balance depends on. */
export function cgHeightOf(load: Stowage): number {
  let moment = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const { item } = spot;
    moment += item.weight * (spot.bottom + (item.height - item.crib) / 2);
  }
  return moment / load.cargoWeight;
}

export function windowOf(load: Stowage): CgWindow {
  const { vehicle } = load.rig.supply;
  return cgWindowOf(vehicle, load.cargoWeight, vehicle.kind === 'barge' ? cgHeightOf(load) : 0);
}

/** Brings the centre of gravity between `from` and `to` on one axis, moving as little as it can. */
export function steer(layout: Layout, isAlong: boolean, from: number, to: number, seed: number): boolean {
  for (let flips = 0; ;) {
    const cg = isAlong ? layout.cgAlong : layout.cgAcross;
    const miss = cg < from ? from - cg : cg > to ? to - cg : 0;
    if (miss === 0) return true;
    const range = measureTravel(layout, isAlong, miss < 0);
    if (range >= miss && range >= -miss) {
      slideBy(layout, isAlong, miss / range);
      return true;
    }
    let hasMoved = flips++ < FLIPS && reverseOne(layout, isAlong, miss);
    for (; !hasMoved && flips <= FLIPS && layout.blocks.length > 1; flips++) {
      hasMoved = flipStrip(layout, isAlong, miss, (seed + 3 * flips + (isAlong ? 0 : 101)) & DRAW_MASK);
    }
    if (!hasMoved) return false;
  }
}

export function isSteady({ blocks, rig, effort }: Layout): boolean {
  const last = blocks[blocks.length - 1];
  const { airIn } = rig.supply.vehicle;
  effort.work += PER_BLOCK_VISITED * blocks.length * (3 + blocks.length / 4);
  for (let i = 0; i < blocks.length; i++)
    if (blocks[i].carries && !standsSteady(blocks[i], last, airIn)) return false;
  return true;
}

/** Slides and mirrors the layout into the window. The same seed makes the same moves. */
export function steerInto(layout: Layout, { fromIn, toIn, sideIn }: CgWindow, seed: number): boolean {
  const middle = layout.rig.supply.vehicle.widthIn / 2;
  return (
    steer(layout, true, fromIn, toIn, seed) && steer(layout, false, middle - sideIn, middle + sideIn, seed)
  );
}

export function liesInWindow(load: Stowage, { fromIn, toIn, sideIn }: CgWindow): boolean {
  const along = load.momentAlong / load.cargoWeight;
  const aside = load.momentAcross / load.cargoWeight - load.rig.supply.vehicle.widthIn / 2;
  return along >= fromIn && along <= toIn && aside <= sideIn && aside >= -sideIn;
}

/**
 * Looks for a way to slide and mirror the load's stacks that leaves no warning, and notes its seed on the load.
 * Nothing moves: the packer keeps its tight positions, and the seed finds the way again when the plan is drawn up.
 */
export function settles(load: Stowage, effort: Effort, mindsSteadiness = true): boolean {
  const window = windowOf(load);
  effort.work += PER_WINDOW;
  if (window.fromIn > window.toIn) return false;
  const mayTopple = load.leans && mindsSteadiness;
  const seed = drawPoint(effort);
  if (!liesInWindow(load, window) || (mayTopple && !load.isCareful)) {
    const layout = layoutOf(load, effort);
    if (!steerInto(layout, window, seed) || (mayTopple && !isSteady(layout))) return false;
  }
  load.settledBy = seed;
  return true;
}
