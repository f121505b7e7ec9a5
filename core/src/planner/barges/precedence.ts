import { FEW_AFLOAT, isAcceptable } from '../balance/accept';
import { windowOf } from '../balance/settle';
import type { Context } from '../context';
import { PER_ITEM_PACKED, PER_ITEM_VISITED } from '../costs';
import { isPauseDue, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { admits } from '../packing/rig';
import { itemsAboard, reopen, spotsOf, type Spot, type Stowage } from '../packing/stowage';
import { packAll } from '../search/pack-all';
import { hasHope, placeAboard, placeOrOpen } from './aboard';

/** Harder pieces that take no more of the floor than this leave room worth trying. */
const AMPLE = 0.55;
/** Easier pieces put ashore to level a barge for a harder one, and passes down the ranking. */
const MOST_SHED = 8;
const MOST_PASSES = 3;
const PACKING_TRIES = 10;

/** Whether an item comes after the one that wants a place. */
type IsEasier = (item: Item) => boolean;

/** Pieces may have lost what they leaned on, so steadiness is tested afresh. */
function withOnly(context: Context, load: Stowage, spots: readonly Spot[]): Stowage {
  context.effort.work += 4 * PER_ITEM_PACKED * spots.length;
  return reopen(load, context.minSide, false, spots);
}

/** The easier piece, with nothing on it, whose going would best level the load. */
function mostTilting(load: Stowage, isEasier: IsEasier): Spot | null {
  const { lengthIn, widthIn } = load.rig.supply.vehicle;
  const { fromIn, toIn, sideIn } = windowOf(load);
  const halfIn = (toIn - fromIn) / 2;
  const aft = (load.momentAlong / load.cargoWeight - lengthIn / 2) / (halfIn * halfIn);
  const right = (load.momentAcross / load.cargoWeight - widthIn / 2) / (sideIn * sideIn);
  let worst: Spot | null = null;
  let most = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const tilt =
      spot.item.weight *
      (aft * (spot.front + spot.rear - lengthIn) + right * (spot.left + spot.right - widthIn));
    if (tilt <= most || spot.carries || !isEasier(spot.item)) continue;
    most = tilt;
    worst = spot;
  }
  return worst;
}

/** The item as it would lie in the place of a piece that stands bare on the floor; null if it does not fit there. */
function inPlaceOf(load: Stowage, spot: Spot, item: Item): Spot | null {
  if (spot.below !== null || spot.carries || spot.item.area < item.area) return null;
  const [along, across] = [spot.rear - spot.front + 1e-9, spot.right - spot.left + 1e-9];
  const turned = item.length > along || item.width > across;
  if (turned && (!item.mayTurn || item.width > along || item.length > across)) return null;
  const isTooMuch = item.weight > load.spareWeight + spot.item.weight || item.height > spot.surface.headroom;
  return isTooMuch ? null : { ...spot, item, turned, reversed: false };
}

function levelled(context: Context, load: Stowage, isEasier: IsEasier): Stowage | null {
  for (let shed = 0; !isAcceptable(context, load); shed++) {
    const going = shed < MOST_SHED ? mostTilting(load, isEasier) : null;
    if (!going) return null;
    load = withOnly(
      context,
      load,
      spotsOf(load).filter((spot) => spot !== going),
    );
  }
  return load;
}

/** The barge with the item aboard at the cost of easier pieces: in one's place, or else with all of them cleared away. */
function atEasiersCost(context: Context, load: Stowage, item: Item, isEasier: IsEasier): Stowage | null {
  if (!admits(load.rig, item)) return null;
  const spots = spotsOf(load);
  const staying = new Set<Spot>();
  let area = 0;
  let hasEasierPlace = false;
  context.effort.work += 3 * PER_ITEM_VISITED * load.count;
  for (const spot of spots) {
    if (!isEasier(spot.item)) {
      for (let under: Spot | null = spot; under !== null; under = under.below) staying.add(under);
      area += spot.item.area;
      continue;
    }
    const instead = inPlaceOf(load, spot, item);
    const traded =
      instead &&
      levelled(
        context,
        withOnly(
          context,
          load,
          spots.map((other) => (other === spot ? instead : other)),
        ),
        isEasier,
      );
    if (traded) return traded;
    hasEasierPlace ||= instead !== null;
  }
  if (staying.size === load.count || (area > AMPLE * load.rig.area && !hasEasierPlace)) return null;
  const cleared = [
    withOnly(
      context,
      load,
      spots.filter((spot) => staying.has(spot)),
    ),
  ];
  if (placeAboard(context, cleared, item)) return cleared[0];
  const isWorthRepacking = staying.size < FEW_AFLOAT && hasHope(cleared, item);
  let packed: Stowage | null = null;
  for (let tries = isWorthRepacking ? PACKING_TRIES : 0; !packed && tries > 0; tries--) {
    packed = packAll(context, load.rig, [item, ...itemsAboard(cleared[0])]);
  }
  return packed;
}

/**
 * Restowing can open a place that a skipped piece would fit, and then it is that piece's, not an easier one's.
 * Returns the items that stay ashore.
 */
export function* giveHardestTheirDue(
  context: Context,
  ranking: readonly Item[],
  loads: Stowage[],
): Steps<Item[]> {
  const ranks = new Map(ranking.map((item, rank) => [item, rank]));
  let aboard = new Set(loads.flatMap(itemsAboard));
  const boards = (item: Item, rank: number): boolean => {
    if (placeOrOpen(context, loads, item)) return true;
    const isEasier: IsEasier = (other) => other.kind !== item.kind && (ranks.get(other) ?? 0) > rank;
    return loads.some(
      (load, at) => (loads[at] = atEasiersCost(context, load, item, isEasier) ?? load) !== load,
    );
  };
  for (let pass = 0, hasChanged = true; hasChanged && pass < MOST_PASSES; pass++) {
    hasChanged = false;
    let refusedKind = -1;
    for (let rank = 0; rank < ranking.length; rank++) {
      const item = ranking[rank];
      if (aboard.has(item) || item.kind === refusedKind) continue;
      if (boards(item, rank)) {
        aboard = new Set(loads.flatMap(itemsAboard));
        context.effort.work += 4 * PER_ITEM_VISITED * aboard.size;
        hasChanged = true;
      } else refusedKind = item.kind;
      if (isPauseDue(context.effort)) yield;
    }
  }
  return ranking.filter((item) => !aboard.has(item));
}
