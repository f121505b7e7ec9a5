import { unitKey, type PlanInput, type UnitRef } from '../../model';
import type { Evaluation, Hull } from '../../rules';
import { addAt, isAcceptable } from '../balance/accept';
import { arrange, evaluateLayout, isSound } from '../balance/arrange';
import { layoutOf } from '../balance/layout';
import { levelSlots } from '../balance/level-slots';
import { liesInWindow, windowOf } from '../balance/settle';
import { contextOf, type Context } from '../context';
import { isSpent, runToEnd, shareOf, startEffort } from '../effort';
import { itemsByKey, unitOf, type Item } from '../packing/item';
import { findSlot, PLAIN_STYLE } from '../packing/place';
import { stowageOf } from '../packing/restow';
import { admits } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { hasHope, placeAboard } from './aboard';
import { bargeStage } from './barge-stage';
import { hardestFirst } from './ranking';

/** Fill barges runs between two frames, so it searches far less than Stack. */
export const WORK_TO_FILL = 100_000;
const SHARE_PER_PIECE = 0.3;
/** With no more kinds of piece waiting than this, each is searched for even on a barge that looks full. */
const FEW_KINDS = 3;
/** Places tried for one piece with nothing else moved. */
const LEVEL_TRIES = 6;

/** A barge of the plan that may take more. */
interface OpenBarge {
  before: Evaluation;
  stowage: Stowage;
  /** Whether pieces that were aboard may have moved. */
  isRestowed: boolean;
}

function isLevelAsItLies(context: Context, load: Stowage): boolean {
  return liesInWindow(load, windowOf(load)) && isAcceptable(context, load);
}

function hasPlace(stowage: Stowage, item: Item): boolean {
  return findSlot(stowage, item, PLAIN_STYLE, 1);
}

function addBeside(context: Context, { stowage, isRestowed }: OpenBarge, item: Item): boolean {
  const slots =
    isRestowed || !hasPlace(stowage, item) ? [] : levelSlots(context, stowage, item).slice(0, LEVEL_TRIES);
  return slots.some((slot) => addAt(context, stowage, item, slot, isLevelAsItLies));
}

function mayTake({ spareWeight, rig }: Stowage, item: Item): boolean {
  return item.weight <= spareWeight && admits(rig, item);
}

function restowWith(
  context: Context,
  barge: OpenBarge,
  item: Item,
  until: number,
  isThorough: boolean,
): boolean {
  const loads = [barge.stowage];
  const isAboard =
    placeAboard(context, loads, item) ||
    (!isSpent(context.effort, until) &&
      (isThorough ? mayTake(barge.stowage, item) : hasHope(loads, item)) &&
      runToEnd(attempt(context, loads, { pool: [item] }, until)));
  barge.stowage = loads[0];
  barge.isRestowed ||= isAboard;
  return isAboard;
}

/** Returns the items that stay ashore. */
function addInOrder(context: Context, barges: OpenBarge[], items: readonly Item[], until: number): Item[] {
  const { effort } = context;
  const ashore: Item[] = [];
  const isThorough = new Set(items.map(({ kind }) => kind)).size <= FEW_KINDS;
  items.forEach((item, at) => {
    const limit = shareOf(effort, until, Math.max(SHARE_PER_PIECE, 1 / (items.length - at)));
    const isAboard =
      item.kind !== ashore[ashore.length - 1]?.kind &&
      (barges.some((barge) => addBeside(context, barge, item)) ||
        barges.some((barge, i) =>
          restowWith(context, barge, item, shareOf(effort, limit, 1 / (barges.length - i)), isThorough),
        ));
    if (!isAboard) ashore.push(item);
  });
  return ashore;
}

function stowed(context: Context, { before, stowage, isRestowed }: OpenBarge): Evaluation {
  if (stowage.count === before.boxes.length) return before;
  const layout = isRestowed ? arrange(context, stowage).layout : layoutOf(stowage, context.effort);
  const after = evaluateLayout(context, layout);
  // The rules have the last word over the packer's sums.
  return isSound(after) ? after : before;
}

function addToOpen(
  input: PlanInput,
  open: readonly Evaluation[],
  units: readonly UnitRef[],
  work: number,
): { filled: Evaluation[]; ashore: readonly UnitRef[] } {
  if (!open.length) return { filled: [], ashore: units };
  const aboard = open.flatMap(({ boxes }) => boxes.map((box) => box.placement));
  const hulls = open.map(({ vehicle }) => vehicle);
  const context = contextOf(input, hulls, [...aboard, ...units], [], startEffort());
  // No load may change hull, so none is free while the open ones are restowed.
  for (const supply of context.supplies) supply.left = 0;
  const items = itemsByKey(context.items);
  const barges = open.flatMap((before): OpenBarge | [] => {
    const rig = context.allRigs.find(({ supply }) => supply.vehicle === before.vehicle);
    const isCareful =
      context.warnings === 'avoided' && !before.warnings.some(({ rule }) => rule === 'unsteady');
    const stowage = rig && stowageOf(rig, before.boxes, items, isCareful, context.minSide);
    return stowage ? { before, stowage, isRestowed: false } : [];
  });

  const waiting = new Set(units.map((unit) => items.get(unitKey(unit)) as Item));
  // Most of a job's truck pieces have no free place, and are then not worth ranking.
  const mayBoard = (item: Item): boolean => work > 0 || barges.some(({ stowage }) => hasPlace(stowage, item));
  const tried = context.items.filter((item) => waiting.has(item) && mayBoard(item));
  const ranking = runToEnd(hardestFirst({ ...context, items: tried }));
  const until = context.effort.work + work;
  let ashore = addInOrder(context, barges, ranking, until);
  // Easier pieces may be the ballast that brings a tall one under the bridge, or steadies the barge for it.
  if (work > 0 && ashore.length < ranking.length) ashore = addInOrder(context, barges, ashore, until);
  const after = new Map(barges.map((barge) => [barge.before, stowed(context, barge)]));
  const boarded = new Set(ranking);
  for (const item of ashore) boarded.delete(item);
  return {
    filled: open.map((before) => after.get(before) ?? before),
    ashore: [...waiting].filter((item) => !boarded.has(item)).map(unitOf),
  };
}

/**
 * Adds units to the `open` barges, which must be sound, hardest first, and then to the `unused` hulls. Nothing aboard
 * moves unless that makes room, and nothing changes barge. With no work to restow, it is only slid.
 */
export function addToBarges(
  input: PlanInput,
  open: readonly Evaluation[],
  unused: readonly Hull[],
  units: readonly UnitRef[],
  workToRestow: number,
): Evaluation[] {
  if (!units.length) return [...open];
  const { filled, ashore } = addToOpen(input, open, units, workToRestow);
  if (!unused.length || !ashore.length) return filled;
  const fresh = contextOf(input, unused, ashore, [], startEffort());
  const { layouts } = runToEnd(bargeStage(fresh, WORK_TO_FILL));
  return [...filled, ...layouts.map((layout) => evaluateLayout(fresh, layout)).filter(isSound)];
}
