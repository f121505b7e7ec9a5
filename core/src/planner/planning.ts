import { countPieces, countTrucks, unitKey, type Load, type Plan, type PlanInput } from '../model';
import {
  checkAllotment,
  describeViolation,
  loadFrom,
  rulesOf,
  unplannedUnits,
  type Evaluation,
  type Fault,
} from '../rules';
import { withReasons } from './advice/unassigned';
import { handToIdleOwn, numbered, truckLowerBoundOf } from './assemble';
import { evaluateLayout } from './balance/arrange';
import type { Layout } from './balance/layout';
import { bargeStage } from './barges/barge-stage';
import { contextOf, type Context } from './context';
import { isPauseDue, shareOf, type Effort, type Steps } from './effort';
import { keyOf, unitOf, type Item } from './packing/item';
import { costOfTrucking, truckStage } from './trucks/truck-stage';

const SHARE_FOR_BARGES = 0.35;
const SHARE_FOR_LAST_BARGE = 0.12;

/** Work by piece count, between which it is interpolated. The planner's speed targets on Hermes set these. */
const WORK_BY_PIECES = [
  [0, 50_000],
  [20, 900_000],
  [60, 1_950_000],
  [500, 1_950_000],
  [1000, 4_000_000],
];

export function defaultWork(input: PlanInput): number {
  const pieces = countPieces(input.pieces.filter((piece) => piece.included));
  const at = WORK_BY_PIECES.findIndex(
    ([count], i) => i > 0 && (pieces <= count || i === WORK_BY_PIECES.length - 1),
  );
  const [[fromCount, fromWork], [toCount, toWork]] = WORK_BY_PIECES.slice(at - 1);
  return fromWork + ((toWork - fromWork) * (pieces - fromCount)) / (toCount - fromCount);
}

export interface Planning {
  input: PlanInput;
  locked: readonly Load[];
  effort: Effort;
  /** The work to spend. */
  until: number;
  /** Told the number of trucks each time that it falls. */
  onCount(trucks: number): void;
}

function assertNone(input: PlanInput, [fault]: readonly Fault[]): void {
  if (!fault) return;
  throw new Error(
    `Stack made a plan that breaks a rule, so it is not shown (${describeViolation(input, fault, 'imperial')}).`,
  );
}

/** The rules judge each load from its placements alone, and a plan with a fault is never shown. */
function* checked(context: Context, layouts: readonly Layout[]): Steps<Evaluation[]> {
  const evaluations: Evaluation[] = [];
  for (const layout of layouts) {
    const evaluation = evaluateLayout(context, layout);
    assertNone(context.input, evaluation.faults);
    evaluations.push(evaluation);
    if (isPauseDue(context.effort)) yield;
  }
  return evaluations;
}

/** Barges, then trucks. */
export function* planLoads(planning: Planning): Steps<Plan> {
  const { input, locked, effort, until } = planning;
  const { trucks, hulls } = rulesOf(input);
  const lockedTrucks = countTrucks({ loads: locked });
  let ashore = unplannedUnits(input, { loads: [...locked], unassigned: [] });

  let barges: Load[] = [];
  if (hulls.length) {
    const river = contextOf(input, hulls, ashore, locked, effort);
    const afloat = yield* bargeStage(river, shareOf(effort, until, SHARE_FOR_BARGES));
    barges = (yield* checked(river, afloat.layouts)).map((evaluation) => loadFrom(evaluation, 0));
    ashore = afloat.ashore.map(unitOf);
  }
  const lastBarge = numbered(input, [], barges).pop()?.placements ?? [];
  const onLastBarge = new Set(lastBarge.map(unitKey));

  const context = contextOf(input, trucks, [...ashore, ...lastBarge], locked, effort);
  const isAshore = (item: Item): boolean => !onLastBarge.size || !onLastBarge.has(keyOf(item));
  yield;
  const trucksEnd = shareOf(effort, until, lastBarge.length ? 1 - SHARE_FOR_LAST_BARGE : 1);
  const road = yield* truckStage(context, context.items.filter(isAshore), trucksEnd, (count) =>
    planning.onCount(lockedTrucks + count),
  );
  const trucked = yield* checked(context, road.layouts);
  handToIdleOwn(input, locked, trucked);

  const loads = numbered(input, locked, [...barges, ...trucked.map((evaluation) => loadFrom(evaluation, 0))]);
  const plan: Plan = {
    loads,
    unassigned: yield* withReasons(input, loads, road.stranded.map(unitOf)),
    truckLowerBound: lockedTrucks ? truckLowerBoundOf(input, loads) : road.lowerBound,
    elapsedMs: 0,
  };
  if (lastBarge.length) {
    const cost = yield* costOfTrucking(
      context,
      road.loads,
      context.items.filter((item) => !isAshore(item)),
      // This figure changes no load, so it does not get all the work that an easy plan leaves over.
      Math.min(until, effort.work + 2 * SHARE_FOR_LAST_BARGE * until),
    );
    plan.lastBargeSavesTrucks = cost.trucks;
    plan.lastBargeOnlyPieces = cost.stranded;
  }
  assertNone(input, checkAllotment(input, plan));
  return plan;
}
