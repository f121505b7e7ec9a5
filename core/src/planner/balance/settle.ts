import { cgWindowOf, type CgWindow, type Column } from '../../rules';
import { PER_BLOCK_VISITED, PER_WINDOW } from '../costs';
import { DRAW_MASK, drawPoint, type Effort } from '../effort';
import { standsSteady } from '../packing/lean';
import type { Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { flipStrip, reverseOne } from './flip';
import { layoutOf, type Layout } from './layout';
import { measureShift, measureTravel, slideBy } from './slide';

/** On each axis, before a load is given up. */
const FLIPS = 8;
/** Sliding looks at every pair, so a load of more pieces than this moves only as one. */
export const MOST_SLID = 150;
/** Added to a seed, this keeps the stacks from sliding apart. */
export const AS_ONE = DRAW_MASK + 1;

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
    const range = (seed >= AS_ONE ? measureShift : measureTravel)(layout, isAlong, miss < 0);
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

/** Whether each of the columns linked from `last` stands or leans steadily. */
export function isSteady({ supply }: Rig, last: Column | null, effort: Effort): boolean {
  const { airIn } = supply.vehicle;
  let count = 0;
  let column = last;
  for (; column !== null && (!column.carries || standsSteady(column, last, airIn)); column = column.previous)
    count += 1;
  effort.work += PER_BLOCK_VISITED * count * (3 + count / 4);
  return column === null;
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

/** Whether moving all of a one-floor load as one would do, which needs no layout to tell. */
function shiftsIntoWindow(load: Stowage, { fromIn, toIn, sideIn }: CgWindow, effort: Effort): boolean {
  const { floors, supply } = load.rig;
  if (floors.length > 1) return false;
  let front = Infinity;
  let rear = -Infinity;
  let left = Infinity;
  let right = -Infinity;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    if (spot.front < front) front = spot.front;
    if (spot.rear > rear) rear = spot.rear;
    if (spot.left < left) left = spot.left;
    if (spot.right > right) right = spot.right;
  }
  effort.work += PER_BLOCK_VISITED * (load.count + 4);
  const { widthIn } = supply.vehicle;
  const along = load.momentAlong / load.cargoWeight;
  const aside = load.momentAcross / load.cargoWeight - widthIn / 2;
  const hasAlong =
    along < fromIn
      ? floors[0].slidesTo - rear > fromIn - along
      : along <= toIn || front - floors[0].x > along - toIn;
  return (
    hasAlong &&
    (aside < -sideIn ? widthIn - right > -sideIn - aside : aside <= sideIn || left > aside - sideIn)
  );
}

function settlesBy(
  load: Stowage,
  window: CgWindow,
  seed: number,
  mayTopple: boolean,
  effort: Effort,
): boolean {
  const layout = layoutOf(load, effort);
  return (
    steerInto(layout, window, seed) &&
    (!mayTopple || isSteady(load.rig, layout.blocks[load.count - 1], effort))
  );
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
  const maySlide = load.count <= MOST_SLID;
  const isSteadyAsPacked = !mayTopple || load.isCareful;
  if (isSteadyAsPacked && (liesInWindow(load, window) || shiftsIntoWindow(load, window, effort)))
    load.settledBy = seed + AS_ONE;
  else if (maySlide && settlesBy(load, window, seed, mayTopple, effort)) load.settledBy = seed;
  else if ((!maySlide || mayTopple) && settlesBy(load, window, seed + AS_ONE, mayTopple, effort))
    load.settledBy = seed + AS_ONE;
  else return false;
  return true;
}
