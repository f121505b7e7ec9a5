import { compareAims } from '../aims';
import { add } from '../balance/accept';
import { arrange } from '../balance/arrange';
import type { Layout } from '../balance/layout';
import { allGovernedRigs, mayChangeRig, rebook, rigsForAll, withWarnings, type Context } from '../context';
import { PER_ITEM_PACKED } from '../costs';
import { isPauseDue, isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { findSlotOn, PLAIN_STYLE, type Style } from '../packing/place';
import type { Rig } from '../packing/rig';
import { itemsAboard, reopen, spotsOf, type Stowage } from '../packing/stowage';
import { seatedAlone } from '../search/open-load';
import { packAll, packInOrder } from '../search/pack-all';
import { OVER_HEIGHT } from '../../rules';
import { settles } from '../balance/settle';

/** Fills the floor before it stacks, and then stacks on the lowest top. */
export const LOW_STYLE: Style = { ...PLAIN_STYLE, floorFirst: true, lowRoof: -20 };
/** Tries on each rig: at least, whatever work is left, and at most. */
const LEAST_TRIALS = 2;
const MOST_TRIALS = 40;
/** One trial of more pieces than this would hold up the screen. */
const MOST_FOR_A_TRIAL = 150;

function heightOf(load: Stowage): number {
  let height = 0;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    height = Math.max(height, spot.surface.floor.segment.heightIn + spot.peak);
  }
  return height;
}

function isOverHeight({ governor }: Rig): boolean {
  return governor !== null && (governor.seat.breaks & OVER_HEIGHT) !== 0;
}

/** Stack's aims for a load's rig, in order; less is better. Its warnings come between the first two and the rest. */
function rigAimsAmong(rigs: readonly Rig[], items: readonly Item[]): (rig: Rig) => number[] {
  const tareOf = (rig: Rig): number => rig.supply.vehicle.tareLb;
  // Over-height rigs compete for lightness as one, and among them the lowest deck wins.
  const overHeightTare = Math.min(...rigs.filter(isOverHeight).map(tareOf));
  const longest = Math.max(...items.map((item) => item.longSide));
  return (rig) => [
    Number(rig.isBroker),
    Number(Boolean(rig.governor?.seat.breaks)),
    Number(longest > rig.reachesFrom),
    ...(isOverHeight(rig) ? [overHeightTare, rig.governor?.seat.heightIn ?? 0] : [tareOf(rig), 0]),
    tareOf(rig),
  ];
}

interface Candidate {
  load: Stowage;
  aims: number[];
}

function candidateOf(context: Context, load: Stowage, onRig: number[]): Candidate {
  const penalty = load.settledBy >= 0 || settles(load, context.effort) ? 0 : arrange(context, load).penalty;
  const [isBroker, isPermit, ...rest] = onRig;
  // A warning that can be avoided comes first, unless the job accepts them.
  const isWarned = context.input.acceptWarnings ? 0 : Number(penalty > 0);
  return { load, aims: [isWarned, isBroker, isPermit, penalty, ...rest, heightOf(load)] };
}

/** Takes each piece that has nothing on it down to the floor, where there is room for it and the load stays acceptable. */
export function unstacked(context: Context, load: Stowage): Stowage {
  for (const { item } of spotsOf(load)
    .filter((spot) => spot.below !== null)
    .sort((a, b) => b.bottom - a.bottom)) {
    if (!findSlotOn(load, load.floors, null, item, LOW_STYLE, 1)) continue;
    const spots = spotsOf(load);
    if (spots.some((spot) => spot.item === item && spot.carries)) continue;
    // Without the piece a neighbour may lose its prop, so steadiness is tested afresh.
    const lower = reopen(
      load,
      context.minSide,
      false,
      spots.filter((spot) => spot.item !== item),
    );
    context.effort.work += 2 * PER_ITEM_PACKED * spots.length;
    if (add(context, lower, item, LOW_STYLE) && heightOf(lower) <= heightOf(load)) load = lower;
  }
  return load;
}

function* packingsOn(
  context: Context,
  rig: Rig,
  items: readonly Item[],
  until: number,
  keep: (load: Stowage) => boolean,
): Steps {
  if (items.length === 1) {
    const seats = allGovernedRigs(context, items[0]).filter(
      (other) => other === rig || (!rig.governor && other.supply === rig.supply),
    );
    for (const seat of seats) keep(seatedAlone(context, seat, items[0]));
    return;
  }
  if (items.length > MOST_FOR_A_TRIAL) {
    const load = yield* packInOrder(context, rig, items, LOW_STYLE);
    if (load) keep(load);
    return;
  }
  for (
    let trial = 0;
    trial < LEAST_TRIALS || (trial < MOST_TRIALS && !isSpent(context.effort, until));
    trial++
  ) {
    const load = packAll(context, rig, items, trial % 3 !== 2);
    if (isPauseDue(context.effort)) yield;
    if (load && keep(load)) return;
  }
}

/** The best load of these items that the work finds on one of the rigs, by Stack's last aims. */
export function* bestLoad(
  context: Context,
  items: readonly Item[],
  rigs: readonly Rig[],
  known: Stowage | null,
  until: number,
): Steps<Stowage | null> {
  const { effort } = context;
  const rigAims = rigAimsAmong(known ? [known.rig, ...rigs] : rigs, items);
  let best = known && candidateOf(context, known, rigAims(known.rig));
  const ranked = rigs.map((rig) => ({ rig, aims: rigAims(rig) })).sort((a, b) => compareAims(a.aims, b.aims));
  const isClean = (): boolean => best !== null && best.load.settledBy >= 0;
  const isStacked = (): boolean => best !== null && spotsOf(best.load).some((spot) => spot.below !== null);
  for (let i = 0; i < ranked.length; i++) {
    const { rig, aims } = ranked[i];
    const order = best && isClean() ? compareAims(aims, rigAims(best.load.rig)) : -1;
    if (order > 0) break;
    if (order === 0 && !isStacked() && rig.floors.length === 1 && items.length > 1) continue;
    const limit = shareOf(effort, until, 1 / Math.min(3, ranked.length - i));
    yield* packingsOn(context, rig, items, limit, (load) => {
      const candidate = candidateOf(context, load, aims);
      if (!best || compareAims(candidate.aims, best.aims) < 0) best = candidate;
      return isClean() && best.load.rig === rig && !isStacked();
    });
  }
  if (!best) return null;
  const isSmall = items.length <= MOST_FOR_A_TRIAL;
  return isSmall && isClean() ? unstacked(withWarnings(context, 'avoided'), best.load) : best.load;
}

/** Moves each load to the best rig that is free, packs it as low as it goes, and says where its pieces ride. */
export function* finishLoads(context: Context, loads: Stowage[], until: number): Steps<Layout[]> {
  const { effort } = context;
  const layouts: Layout[] = [];
  for (let i = 0; i < loads.length; i++) {
    const load = loads[i];
    const items = itemsAboard(load);
    const rigs = rigsForAll(context, items).filter((rig) => mayChangeRig(load.rig, rig));
    const judge = load.settledBy >= 0 ? withWarnings(context, 'avoided') : withWarnings(context, 'accepted');
    const best = (yield* bestLoad(
      judge,
      items,
      rigs,
      load,
      shareOf(effort, until, 1 / (loads.length - i)),
    )) as Stowage;
    rebook([load], [best]);
    loads[i] = best;
    layouts.push(arrange(context, best).layout);
    if (isPauseDue(effort)) yield;
  }
  return layouts;
}
