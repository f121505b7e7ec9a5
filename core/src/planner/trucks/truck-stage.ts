import { arrange } from '../balance/arrange';
import type { Layout } from '../balance/layout';
import { allGovernedRigs, governedRigs, rebook, type Context } from '../context';
import { coverWithFullLoads } from '../cover/full-cover';
import { isPauseDue, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, reopen, type Cargo, type Stowage } from '../packing/stowage';
import { boundOf, fewerLoads, fewerLoadsByGroup } from './fewer-loads';
import { fewerPermits } from './fewer-permits';
import { fewerWarnings } from './fewer-warnings';
import { finishLoads } from './finish';
import { firstFit } from './first-fit';
import { placeMost } from './place-most';

/** How the work is divided; what a step does not use passes to the next. */
const SHARE_FOR_STRANDED = 0.6;
const SHARE_FOR_WARNINGS = 0.04;
const SHARE_FOR_COVER = 0.6;
const SHARE_FOR_PERMITS = 0.05;
/** A small job's count of loads settles early, so its permits can have more. */
const SMALL_JOB = 100;
const SMALL_JOB_SHARE_FOR_PERMITS = 0.15;
/** Kept back to finish the loads and to check them. One layer on one kind of deck leaves little to choose. */
const FINISHING_PER_ITEM = { mixed: 300, plain: 80 };

export interface TruckStage {
  loads: Cargo[];
  layouts: Layout[];
  stranded: Item[];
  lowerBound: number;
}

/** Pieces that no broker truck can take have first call on the own trucks. */
function* firstPlan(
  context: Context,
  items: readonly Item[],
  loads: Stowage[],
  until: number,
): Steps<Item[]> {
  for (const item of context.items) {
    item.isHirable ||= allGovernedRigs(context, item).some((rig) => rig.isBroker);
    if (isPauseDue(context.effort)) yield;
  }
  const stranded = yield* placeMost(
    context,
    items.filter((item) => !item.isHirable),
    loads,
    until,
  );
  yield* firstFit(
    context,
    items.filter((item) => item.isHirable),
    loads,
  );
  // A stranded piece may yet ride under another piece's permit.
  return yield* firstFit(context, stranded, loads);
}

/** An overweight load is one piece, so the search has nothing to do with it. */
function isLone(context: Context, { count, last }: Stowage): boolean {
  if (count !== 1 || !last?.item.needsPermit) return false;
  const { grossLb } = context.input.limits;
  return (
    governedRigs(context, last.item).every(
      ({ supply }) => supply.vehicle.tareLb + last.item.weight > grossLb,
    ) && context.allRigs.every((rig) => rig.payload < last.item.weight)
  );
}

/** First-fit decreasing, then a search for each of Stack's aims in turn. */
export function* truckStage(
  context: Context,
  items: readonly Item[],
  until: number,
  onCount: (trucks: number) => void,
): Steps<TruckStage> {
  const { effort } = context;
  const searchEnd = until - items.length * FINISHING_PER_ITEM[context.isMixed ? 'mixed' : 'plain'];
  const first: Stowage[] = [];
  const unplaced = yield* firstPlan(context, items, first, shareOf(effort, searchEnd, SHARE_FOR_STRANDED));
  onCount(first.length);
  yield;
  const lone = first.filter((load) => isLone(context, load));
  const shared = first.filter((load) => !lone.includes(load));
  const fewest = boundOf(context, shared.flatMap(itemsAboard));
  yield;
  const acceptsWarnings = context.warnings === 'accepted';
  if (!acceptsWarnings)
    yield* fewerWarnings(
      context,
      shared,
      shareOf(effort, searchEnd, unplaced.length ? 0.5 : SHARE_FOR_WARNINGS),
    );
  yield* coverWithFullLoads(context, shared, fewest, shareOf(effort, searchEnd, SHARE_FOR_COVER));
  const permitsEnd = shareOf(effort, searchEnd, acceptsWarnings ? 1 - SHARE_FOR_WARNINGS : 1);
  const mayMergePermits = shared.filter((load) => load.rig.governor).length > 1;
  const permitsShare = !mayMergePermits
    ? 0
    : items.length > SMALL_JOB
      ? SHARE_FOR_PERMITS
      : SMALL_JOB_SHARE_FOR_PERMITS;
  yield* fewerLoadsByGroup(context, shared, fewest, shareOf(effort, permitsEnd, 1 - permitsShare), (count) =>
    onCount(lone.length + count),
  );
  yield* fewerPermits(context, shared, permitsEnd);
  if (acceptsWarnings) yield* fewerWarnings(context, shared, searchEnd);

  const loads = [...lone, ...shared];
  const waiting = yield* firstFit(context, unplaced, loads);
  const layouts = yield* finishLoads(context, loads, until);
  // A load that moved to a lighter rig may have freed the own truck that a waiting piece needs.
  const late: Stowage[] = [];
  const stranded = yield* firstFit(context, waiting, late);
  for (const load of late) layouts.push(arrange(context, load).layout);
  loads.push(...late);
  const isAsBounded = stranded.length === unplaced.length;
  return {
    loads,
    layouts,
    stranded,
    lowerBound: isAsBounded ? lone.length + fewest : boundOf(context, loads.flatMap(itemsAboard)),
  };
}

/** What it would take to truck the `extra` items as well. */
export function* costOfTrucking(
  context: Context,
  loads: readonly Cargo[],
  extra: readonly Item[],
  until: number,
): Steps<{ trucks: number; stranded: number }> {
  const trying = loads.map((load) => reopen(load, context.minSide));
  const stranded = yield* firstFit(context, extra, trying);
  const lone = trying.filter((load) => isLone(context, load));
  const shared = trying.filter((load) => !lone.includes(load));
  const fewest = Math.max(loads.length - lone.length, boundOf(context, shared.flatMap(itemsAboard)));
  yield* fewerLoads(context, shared, fewest, until);
  rebook([...lone, ...shared], loads);
  return { trucks: Math.max(0, lone.length + shared.length - loads.length), stranded: stranded.length };
}
