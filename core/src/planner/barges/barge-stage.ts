import { unitKey, type Placement } from '../../model';
import { layoutOf, placementsOf, type Layout } from '../balance/layout';
import { isPauseDue, isSpent, shareOf, type Steps } from '../effort';
import { openLoad } from '../first-fit';
import { keyOf, type Item } from '../packing/item';
import { place, PLAIN_STYLE, type Style } from '../packing/place';
import { restow, startRestowing, type Restowing } from '../packing/restow';
import { admits } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { fewerLoads } from '../search/fewer-loads';
import { rebook, type Yard } from '../yard';
import { level } from './level';
import { hardestFirst } from './ranking';

/** The heaviest pieces come first, so they are sent to both ends and sides in turn. */
const BARGE_STYLE: Style = { ...PLAIN_STYLE, rear: 0, outward: true };

/** No stowage is found past this share of the floor. */
const FULLEST = 0.92;
/** Each piece that does not fit gets this share of the work that is left, so the hardest get the most. */
const SHARE_PER_PIECE = 0.08;

export interface BargeStage {
  layouts: Layout[];
  ashore: Item[];
}

export function placeAboard(yard: Yard, loads: readonly Stowage[], item: Item): boolean {
  return loads.some((load) => {
    const looks = load.looks;
    const placed = place(load, item, BARGE_STYLE, 1);
    yard.effort.work += 2 + (load.looks - looks) * (placed ? 0.5 : 0.15);
    return placed;
  });
}

function placeOrOpen(yard: Yard, loads: Stowage[], item: Item): boolean {
  if (placeAboard(yard, loads, item)) return true;
  const load = openLoad(yard, item);
  if (load) loads.push(load);
  return load !== null;
}

function hasHope(loads: readonly Stowage[], item: Item): boolean {
  const spareWeight = loads.reduce((spare, load) => spare + load.rig.payload - load.cargoWeight, 0);
  const spareFloor = loads.reduce((spare, load) => spare + load.rig.area * FULLEST - load.cargoBulk, 0);
  return (
    item.weight <= spareWeight && item.bulk <= spareFloor && loads.some((load) => admits(load.rig, item))
  );
}

/** Goes down the ranking, and stows everything afresh before it gives up on a piece. */
function* stowInOrder(yard: Yard, ranking: readonly Item[], loads: Stowage[], until: number): Steps<Item[]> {
  const { effort } = yard;
  const ashore: Item[] = [];
  for (const item of ranking) {
    if (isPauseDue(effort)) yield;
    if (placeOrOpen(yard, loads, item)) continue;
    const worthTrying =
      !isSpent(effort, until) && item.kind !== ashore[ashore.length - 1]?.kind && hasHope(loads, item);
    if (
      !worthTrying ||
      !(yield* attempt(yard, loads, { pool: [item] }, shareOf(effort, until, SHARE_PER_PIECE)))
    )
      ashore.push(item);
  }
  return ashore;
}

/**
 * Goes down the ranking once more, over the final positions. Restowing and levelling can open a place among the
 * harder pieces that a skipped piece would fit, and then it is that piece's, not an easier one's.
 */
function* settleByRank(
  yard: Yard,
  ranking: readonly Item[],
  layouts: readonly Layout[],
): Steps<{ loads: Stowage[]; ashore: Item[]; changed: boolean }> {
  const berths = new Map<string, { restowing: Restowing; placement: Placement }>();
  const loads = layouts.map((layout) => {
    const restowing = startRestowing(layout.rig, yard.minSide);
    for (const placement of placementsOf(layout)) berths.set(unitKey(placement), { restowing, placement });
    return restowing.stowage;
  });
  const ashore: Item[] = [];
  let changed = false;
  for (const item of ranking) {
    if (isPauseDue(yard.effort)) yield;
    const berth = berths.get(keyOf(item));
    yard.effort.work += berth ? 40 : 2;
    if (berth && restow(berth.restowing, item, berth.placement)) continue;
    const placed = placeOrOpen(yard, loads, item);
    changed ||= placed || berth !== undefined;
    if (!placed) ashore.push(item);
  }
  const used = loads.filter((load) => load.count > 0);
  rebook(loads, used);
  return { loads: used, ashore, changed };
}

/** Puts the hardest pieces to truck on the barges, and uses the fewest barges where all fit. */
export function* bargeStage(yard: Yard, until: number): Steps<BargeStage> {
  const { effort } = yard;
  const ranking = yield* hardestFirst(yard);
  let loads: Stowage[] = [];
  const stowingEnd = shareOf(effort, until, 0.85);
  let ashore = yield* stowInOrder(yard, ranking, loads, stowingEnd);
  const isWaiting = (item: Item): boolean => yard.rigs.some((rig) => admits(rig, item));
  if (!ashore.some(isWaiting)) yield* fewerLoads(yard, loads, { loads: 1, brokerLoads: 0 }, stowingEnd);
  for (let round = 0; round < 3; round++) {
    const layouts: Layout[] = [];
    for (const load of loads) {
      layouts.push(yield* level(yard, load, shareOf(effort, until, 0.7 / (loads.length - layouts.length))));
    }
    if (!ashore.some(isWaiting)) return { layouts, ashore };
    const settled = yield* settleByRank(yard, ranking, layouts);
    if (!settled.changed) return { layouts, ashore };
    ({ loads, ashore } = settled);
  }
  return { layouts: loads.map(layoutOf), ashore };
}
