import { countTrucks, isOver, TOLERANCE, unitKey } from '../../model';
import type { Load, Placement, Plan, PlanInput, Stacked, UnitRef } from '../../model';
import { evaluateLoad, loadFrom, vehicleUnder } from '../../rules';
import type { Evaluation, Permit, Warning } from '../../rules';
import { inPlanOrder, truckLowerBoundOf } from '../assemble';
import type { Refusal } from './refusal';

/** What a change by hand would do to one load. */
export interface LoadChange {
  index: number;
  /** Null for a new load. */
  before: Load | null;
  /** Null where the load is emptied, and leaves the plan. */
  after: Evaluation | null;
  /** Pieces that the user did not ask to move, and that lie elsewhere or on something else. */
  shifted: UnitRef[];
}

/** The loads that would change, the one that takes the piece first; or why none may. */
export type Outcome = { refusal: null; changes: LoadChange[] } | { refusal: Refusal; changes?: undefined };

export function refused(refusal: Refusal): Outcome {
  return { refusal };
}

export function allowed(...changes: LoadChange[]): Outcome {
  return { refusal: null, changes };
}

const evaluations = new WeakMap<Load, Evaluation>();

/** The load as it lies. */
export function evaluationOf(input: PlanInput, load: Load): Evaluation {
  // Each input has vehicles of its own.
  const vehicle = vehicleUnder(input, load);
  let evaluation = evaluations.get(load);
  if (evaluation?.vehicle !== vehicle)
    evaluations.set(load, (evaluation = evaluateLoad(input, vehicle, load.placements)));
  return evaluation;
}

/** The load with other cargo, or other figures; it keeps its number and its flags. */
export function restated(load: Load, evaluation: Evaluation): Load {
  const next = { ...load, ...loadFrom(evaluation, load.index) };
  evaluations.set(next, evaluation);
  return next;
}

export function isSameSpot(a: Placement, b: Placement): boolean {
  return (
    Math.abs(a.xIn - b.xIn) <= TOLERANCE &&
    Math.abs(a.yIn - b.yIn) <= TOLERANCE &&
    a.rotated === b.rotated &&
    !a.reversed === !b.reversed &&
    a.onTopOf === b.onTopOf
  );
}

/** Those of `before` that are still aboard, but not as they lay. */
export function shiftedUnits(
  before: readonly Placement[],
  after: readonly Placement[],
  isAsItLay = isSameSpot,
): UnitRef[] {
  const now = new Map(after.map((placement) => [unitKey(placement), placement]));
  return before.filter((placement) => !isAsItLay(placement, now.get(unitKey(placement)) ?? placement));
}

function excessOf({ value, limit }: Warning): number {
  return Math.abs(Math.abs(value) - limit);
}

/** The warnings that the load did not have, or had less of. */
export function newWarnings(input: PlanInput, { before, after }: LoadChange): Warning[] {
  if (!after?.warnings.length) return [];
  const known = before ? evaluationOf(input, before).warnings : [];
  const nameOf = ({ rule, units }: Warning): string => [rule, ...units.map(unitKey)].join();
  return after.warnings.filter(
    (warning) =>
      !known.some((old) => nameOf(old) === nameOf(warning) && excessOf(warning) <= excessOf(old) + 1e-6),
  );
}

/** The load's permit, if it had none or the permit must now cover more. */
export function newPermit(input: PlanInput, { before, after }: LoadChange): Permit | null {
  if (!after?.permit || !before?.needsPermit) return after?.permit ?? null;
  const { envelope } = evaluationOf(input, before);
  return after.permit.broken.some((name) => isOver(after.envelope[name], envelope[name]))
    ? after.permit
    : null;
}

/** The highest number that the plan has given to a load, including those that have left it. */
export function lastIndexOf({ loads, lastLoadIndex = 0 }: Pick<Plan, 'loads' | 'lastLoadIndex'>): number {
  return loads.reduce((last, { index }) => Math.max(last, index), lastLoadIndex);
}

function unitsAfloat(loads: readonly Load[]): string {
  return loads
    .flatMap(({ carrier, equipmentId, placements }) =>
      carrier === 'barge' ? placements.map((placement) => `${equipmentId} ${unitKey(placement)}`) : [],
    )
    .sort()
    .join('\n');
}

/** The plan with the changes made, and their loads marked as adjusted. */
export function withChanges({ input, plan }: Stacked, changes: readonly LoadChange[]): Plan {
  const gone = changes.flatMap(({ before }) => before ?? []);
  const made = changes.flatMap(({ index, after }) =>
    after ? { ...loadFrom(after, index), adjusted: true } : [],
  );
  const loads = inPlanOrder([...plan.loads.filter((load) => !gone.includes(load)), ...made]);
  const next: Plan = { ...plan, loads };
  if (lastIndexOf(next) < lastIndexOf(plan)) next.lastLoadIndex = lastIndexOf(plan);

  const count = (some: Load[]): number => some.reduce((sum, load) => sum + load.placements.length, 0);
  if (count(gone) === count(made) && unitsAfloat(gone) === unitsAfloat(made)) {
    const reachesBound = loads.length < plan.loads.length && countTrucks(next) <= plan.truckLowerBound;
    return reachesBound ? { ...next, truckLowerBound: truckLowerBoundOf(input, loads) } : next;
  }
  // Other pieces go by road now, so what Stack found for the trucks no longer holds.
  const placed = new Set(made.flatMap((load) => load.placements.map(unitKey)));
  delete next.lastBargeSavesTrucks;
  delete next.lastBargeOnlyPieces;
  return {
    ...next,
    unassigned: plan.unassigned.filter((unit) => !placed.has(unitKey(unit))),
    truckLowerBound: truckLowerBoundOf(input, loads),
  };
}
