import { unitKey, type Load, type PlanInput, type UnitRef } from '../../model';
import { evaluateLoad, loadFrom, loadOf, unitsLeft, vehicleUnder, type Hull } from '../../rules';
import { numbered } from '../assemble';
import { isAcceptable } from '../balance/accept';
import { arrange, evaluateLayout, isSound } from '../balance/arrange';
import { layoutOf, placementsOf } from '../balance/layout';
import { contextOf, type Context } from '../context';
import { isSpent, runToEnd, shareOf, startEffort } from '../effort';
import { itemsByKey, unitOf, type Item } from '../packing/item';
import { stowageOf } from '../packing/restow';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { addBeside } from '../stow';
import { bestLoad } from '../trucks/finish';
import { placeAboard } from './aboard';
import { bargeStage, hasHope } from './barge-stage';
import { hardestFirst } from './ranking';

const SHARE_PER_PIECE = 0.3;

/** A barge of the plan that may take more. */
interface Berth {
  load: Load;
  stowage: Stowage;
  /** Whether pieces that were aboard have moved. */
  isRestowed: boolean;
}

function restowWith(context: Context, berth: Berth, item: Item, until: number): boolean {
  const loads = [berth.stowage];
  const isAboard =
    placeAboard(context, loads, item) ||
    (!isSpent(context.effort, until) &&
      hasHope(loads, item) &&
      runToEnd(attempt(context, loads, { pool: [item] }, until)));
  berth.stowage = loads[0];
  berth.isRestowed ||= isAboard;
  return isAboard;
}

/** A barge that lost a piece may have been left out of level. */
function relevel(context: Context, berth: Berth, until: number): void {
  const { stowage } = berth;
  const level = isAcceptable(context, stowage)
    ? stowage
    : runToEnd(bestLoad(context, itemsAboard(stowage), [stowage.rig], null, until));
  if (!level) return;
  berth.stowage = level;
  berth.isRestowed = true;
}

function loadAt(context: Context, { load, stowage, isRestowed }: Berth): Load {
  if (!isRestowed && stowage.count === load.placements.length) return load;
  const layout = isRestowed ? arrange(context, stowage).layout : layoutOf(stowage, context.effort);
  return { ...load, ...loadOf(context.input, stowage.rig.supply.vehicle, placementsOf(layout), load.index) };
}

/**
 * Adds units to the `open` barges of `loads`, hardest first, and then to the hulls that are unused. Nothing aboard moves
 * unless that makes room or levels the barge, and nothing changes barge. The open loads must keep the rules.
 */
export function addToBarges(
  input: PlanInput,
  hulls: readonly Hull[],
  loads: readonly Load[],
  open: readonly Load[],
  units: readonly UnitRef[],
  work: number,
): { loads: Load[]; restowed: number[] } {
  const context = contextOf(
    input,
    hulls,
    [...open.flatMap((load) => load.placements), ...units],
    loads,
    startEffort(),
  );
  const { effort } = context;
  // No load may change hull, so none is free while the open ones are restowed.
  for (const supply of context.supplies) supply.left = 0;
  const items = itemsByKey(context.items);
  const isLevel = new Set<Berth>();
  const berths = open.flatMap((load): Berth[] => {
    const evaluation = evaluateLoad(input, vehicleUnder(input, load), load.placements);
    const rig = context.allRigs.find(({ supply }) => supply.vehicle === evaluation.vehicle);
    const isCareful =
      context.warnings === 'avoided' && !evaluation.warnings.some(({ rule }) => rule === 'unsteady');
    const stowage = rig && stowageOf(rig, evaluation.boxes, items, isCareful, context.minSide);
    if (!stowage) return [];
    const berth = { load, stowage, isRestowed: false };
    if (isSound(evaluation)) isLevel.add(berth);
    return [berth];
  });

  const waiting = new Set(units.map((unit) => items.get(unitKey(unit))));
  const ashore: Item[] = [];
  for (const item of runToEnd(hardestFirst(context)).filter((other) => waiting.has(other))) {
    const until = shareOf(effort, work, waiting.size === 1 ? 1 : SHARE_PER_PIECE);
    const isAboard =
      item.kind !== ashore[ashore.length - 1]?.kind &&
      (berths.some((berth) => !berth.isRestowed && addBeside(context, berth.stowage, item)) ||
        berths.some((berth, i) =>
          restowWith(context, berth, item, shareOf(effort, until, 1 / (berths.length - i))),
        ));
    if (!isAboard) ashore.push(item);
  }
  for (const berth of berths) {
    const isUntouched = berth.stowage.count === berth.load.placements.length;
    if (isUntouched && !isLevel.has(berth)) relevel(context, berth, effort.work + work / 2);
  }

  const changed = new Map(berths.map((berth) => [berth.load, loadAt(context, berth)]));
  const filled = loads.map((load) => changed.get(load) ?? load);
  const restowed = berths.filter((berth) => berth.isRestowed).map(({ load }) => load.index);
  const unused = hulls.filter((hull) => unitsLeft(hull, loads) > 0);
  if (!unused.length || !ashore.length) return { loads: filled, restowed };
  const fresh = contextOf(input, unused, ashore.map(unitOf), [], startEffort());
  const { layouts } = runToEnd(bargeStage(fresh, work));
  return {
    loads: numbered(
      input,
      filled,
      layouts.map((layout) => loadFrom(evaluateLayout(fresh, layout), 0)),
    ),
    restowed,
  };
}
