import { FEW_AFLOAT, isAcceptable } from '../balance/accept';
import { arrange } from '../balance/arrange';
import type { Layout } from '../balance/layout';
import type { Context } from '../context';
import { PER_ITEM_PACKED, PER_ITEM_VISITED } from '../costs';
import { isPauseDue, isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { admits } from '../packing/rig';
import { itemsAboard, reopen, spotsOf, type Spot, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { openLoad } from '../search/open-load';
import { fewerLoads } from '../trucks/fewer-loads';
import { bestLoad } from '../trucks/finish';
import { placeAboard } from './aboard';
import { hardestFirst } from './ranking';

/** No stowage of many pieces is found past this share of the floor. */
const FULLEST = 0.92;
/** Harder pieces that take no more of the floor than this leave room worth trying. */
const AMPLE = 0.55;
/** Each piece that does not fit gets this share of the work that is left, so the hardest get the most. */
const SHARE_PER_PIECE = 0.08;

export interface BargeStage {
  layouts: Layout[];
  ashore: Item[];
}

function placeOrOpen(context: Context, loads: Stowage[], item: Item): boolean {
  if (placeAboard(context, loads, item)) return true;
  const load = context.supplies.some(({ left }) => left > 0) ? openLoad(context, item) : null;
  if (load) loads.push(load);
  return load !== null;
}

export function hasHope(loads: readonly Stowage[], item: Item): boolean {
  const spareWeight = loads.reduce((spare, load) => spare + load.spareWeight, 0);
  const spareFloor = loads.reduce(
    (spare, load) => spare + load.rig.area * (load.count < FEW_AFLOAT ? 1 : FULLEST) - load.cargoBulk,
    0,
  );
  return (
    item.weight <= spareWeight && item.bulk <= spareFloor && loads.some((load) => admits(load.rig, item))
  );
}

/** Goes down the ranking, and stows everything afresh before it gives up on a piece. */
function* stowInOrder(
  context: Context,
  ranking: readonly Item[],
  loads: Stowage[],
  until: number,
): Steps<Item[]> {
  const { effort } = context;
  const ashore: Item[] = [];
  for (const item of ranking) {
    if (isPauseDue(effort)) yield;
    const isTwin = item.kind === ashore[ashore.length - 1]?.kind;
    if (!isTwin && placeOrOpen(context, loads, item)) continue;
    const isWorthTrying = !isTwin && !isSpent(effort, until) && hasHope(loads, item);
    const change = { pool: [item], allowance: { own: Infinity } };
    if (!isWorthTrying || !(yield* attempt(context, loads, change, shareOf(effort, until, SHARE_PER_PIECE))))
      ashore.push(item);
  }
  return ashore;
}

/** The load with the item in the place of another that carries nothing; null unless it fits there and floats level. */
function inPlaceOf(context: Context, load: Stowage, spot: Spot, item: Item): Stowage | null {
  const [along, across] = [spot.rear - spot.front + 1e-9, spot.right - spot.left + 1e-9];
  const turned = item.length > along || item.width > across;
  if (turned && (!item.mayTurn || item.width > along || item.length > across)) return null;
  if (item.weight > load.spareWeight + spot.item.weight || item.height > spot.surface.headroom) return null;
  const positions = spotsOf(load).map((other) =>
    other === spot ? { ...spot, item, turned, reversed: false } : other,
  );
  const traded = reopen(load, context.minSide, false, positions);
  context.effort.work += 4 * PER_ITEM_PACKED * load.count;
  return isAcceptable(context, traded) ? traded : null;
}

/** Restowing can open a place that a skipped piece would fit, and then it is that piece's, not an easier one's. */
function* giveHardestTheirDue(context: Context, ranking: readonly Item[], loads: Stowage[]): Steps<Item[]> {
  const ranks = new Map(ranking.map((item, rank) => [item, rank]));
  const isHarder = (item: Item, than: Item): boolean => (ranks.get(item) ?? 0) < (ranks.get(than) ?? 0);
  const aboard = new Set(loads.flatMap(itemsAboard));
  const ashore: Item[] = [];
  const takesEasierPlace = (item: Item, load: Stowage, at: number): boolean => {
    context.effort.work += PER_ITEM_VISITED * load.count;
    for (let spot = load.last; spot !== null; spot = spot.previous) {
      if (spot.below !== null || spot.carries || spot.item.area < item.area || spot.item.kind === item.kind)
        continue;
      const traded = isHarder(item, spot.item) && inPlaceOf(context, load, spot, item);
      if (!traded) continue;
      aboard.delete(spot.item);
      loads[at] = traded;
      return true;
    }
    return false;
  };
  const clearsEasier = (item: Item, load: Stowage, at: number): boolean => {
    const spots = spotsOf(load);
    const staying = new Set<Spot | null>();
    let area = 0;
    for (const spot of spots.filter((other) => isHarder(other.item, item))) {
      for (let under: Spot | null = spot; under !== null; under = under.below) staying.add(under);
      area += spot.item.area;
    }
    context.effort.work += 2 * PER_ITEM_VISITED * load.count;
    if (staying.size === load.count || area > AMPLE * load.rig.area || !admits(load.rig, item)) return false;
    const cleared = [
      reopen(
        load,
        context.minSide,
        !load.leans && load.isCareful,
        spots.filter((spot) => staying.has(spot)),
      ),
    ];
    context.effort.work += 2 * PER_ITEM_PACKED * staying.size;
    if (!placeAboard(context, cleared, item)) return false;
    for (const spot of spots) if (!staying.has(spot)) aboard.delete(spot.item);
    loads[at] = cleared[0];
    return true;
  };
  for (const item of ranking) {
    if (isPauseDue(context.effort)) yield;
    if (aboard.has(item)) continue;
    const isTwin = item.kind === ashore[ashore.length - 1]?.kind;
    if (
      isTwin ||
      !(
        placeOrOpen(context, loads, item) ||
        loads.some((load, at) => takesEasierPlace(item, load, at) || clearsEasier(item, load, at))
      )
    )
      ashore.push(item);
  }
  return ashore;
}

/** Puts the hardest pieces to truck on the barges, and uses the fewest barges where all fit. */
export function* bargeStage(context: Context, until: number): Steps<BargeStage> {
  const { effort } = context;
  const ranking = yield* hardestFirst(context);
  const loads: Stowage[] = [];
  const stowingEnd = shareOf(effort, until, 0.85);
  let ashore = yield* stowInOrder(context, ranking, loads, stowingEnd);
  const isWaiting = (item: Item): boolean => context.rigs.some((rig) => admits(rig, item));
  if (!ashore.some(isWaiting)) {
    yield* fewerLoads(context, loads, 1, stowingEnd);
    for (let i = 0; i < loads.length; i++) {
      const limit = shareOf(effort, until, 1 / (loads.length - i));
      loads[i] = (yield* bestLoad(
        context,
        itemsAboard(loads[i]),
        [loads[i].rig],
        loads[i],
        limit,
      )) as Stowage;
    }
  }
  if (ashore.length) ashore = yield* giveHardestTheirDue(context, ranking, loads);
  const layouts: Layout[] = [];
  for (const load of loads) {
    layouts.push(arrange(context, load).layout);
    if (isPauseDue(effort)) yield;
  }
  return { layouts, ashore };
}
