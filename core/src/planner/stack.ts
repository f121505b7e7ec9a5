import { countPieces, countTrucks, type Load, type Plan, type PlanInput } from '../model';
import { improvement } from './aims';
import { runToEnd, skipTo, startEffort, type Steps } from './effort';
import { defaultWork, planLoads, type Planning } from './planning';

export interface StackOptions {
  /** Loads to keep as they are, with their numbers. They must pass the check against `input`. */
  locked?: readonly Load[];
  /** Milliseconds, for `elapsedMs`. */
  now?: () => number;
}

/** Search longer searches this many times as long as Stack, Stack's own plan included. */
export const LONGER_EFFORT = 15;

function planningOf(input: PlanInput, locked: readonly Load[], effort: number, seed: number): Planning {
  return { input, locked, effort: startEffort(seed), until: defaultWork(input) * effort, onCount: () => {} };
}

/** A longer search plans afresh with another seed, so that it can also stow the barges better. */
function longerPlanningOf(input: PlanInput, locked: readonly Load[], effort: number, round = 1): Planning {
  return planningOf(input, locked, effort - 1, 1 + round);
}

function betterOf(input: PlanInput, known: Plan, found: Plan): Plan {
  return improvement(input, known, found) ? found : known;
}

/**
 * Plans the job. The same input gives the same plan on every engine, in whatever order the list is.
 * An `effort` above 1 goes on to search longer, and 0 gives the first fit.
 */
export function stack(input: PlanInput, options: StackOptions & { effort?: number } = {}): Plan {
  const { locked = [], now = (): number => 0, effort = 1 } = options;
  const startedAt = now();
  let plan = runToEnd(planLoads(planningOf(input, locked, Math.min(1, effort), 1)));
  if (effort > 1) plan = betterOf(input, plan, runToEnd(planLoads(longerPlanningOf(input, locked, effort))));
  return { ...plan, elapsedMs: now() - startedAt };
}

export interface StackProgress {
  trucks: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface SlicedStackOptions extends StackOptions {
  now: () => number;
  /** Lets the screen draw. The time that this takes is not counted, since a phone may suspend the app in it. */
  pause: () => Promise<void>;
  /** Search longer: looks for a better plan than this one, and returns this one if there is none. */
  longerThan?: Plan;
  /** Which longer search of this plan it is, from 1. Each tries other chances. */
  round?: number;
  onProgress?: (progress: StackProgress) => void;
  shouldStop?: () => boolean;
}

const SLICE_MS = 20;
/** The search ends here on a slow phone, which leaves it time to finish the plan within 5 s for 500 pieces. */
const SEARCH_MS_PER_500_PIECES = 3800;
const LONGER_SEARCH_MS = 28_000;
/** Until this share of its time has passed, a run may be behind without harm: a screen may have been opening. */
const KEEPS_PACE_FROM = 0.5;
/** No step works this long, so the rest of such a time is the app's being suspended. */
const LONGEST_STEP_MS = 250;

/** Barges are stowed before any truck is loaded, so with barges a plan without search gives the first count. */
function* countFirst(planning: Planning): Steps<Plan> {
  if (planning.input.barges.length) yield* planLoads({ ...planning, effort: startEffort(), until: 0 });
  return yield* planLoads(planning);
}

/**
 * `stack` for a screen: it pauses often, reports as it goes, and can be stopped with its best plan so far.
 * If it falls behind it skips work, so that each step still has its turn.
 */
export async function stackInSlices(input: PlanInput, options: SlicedStackOptions): Promise<Plan> {
  const { locked = [], now, pause, shouldStop, longerThan, onProgress } = options;
  const allowedMs = longerThan
    ? LONGER_SEARCH_MS
    : SEARCH_MS_PER_500_PIECES * Math.max(1, countPieces(input.pieces) / 500);
  const planning = longerThan
    ? longerPlanningOf(input, locked, LONGER_EFFORT, options.round)
    : planningOf(input, locked, 1, 1);
  const { effort, until } = planning;
  let trucks = longerThan && countTrucks(longerThan);
  planning.onCount = (count) => (trucks = longerThan ? Math.min(count, countTrucks(longerThan)) : count);
  const steps = longerThan ? planLoads(planning) : countFirst(planning);
  let workedMs = 0;
  let sliceMs = 0;
  for (;;) {
    const due = Math.min(1, workedMs / allowedMs);
    if (due >= KEEPS_PACE_FROM) skipTo(effort, due * until);
    effort.stopped ||= Boolean(shouldStop?.());
    const resumedAt = now();
    const step = steps.next();
    const stepMs = Math.min(LONGEST_STEP_MS, now() - resumedAt);
    workedMs += stepMs;
    if (step.done) {
      const plan = { ...step.value, elapsedMs: workedMs };
      return longerThan ? betterOf(input, longerThan, plan) : plan;
    }
    sliceMs += stepMs;
    if (sliceMs < SLICE_MS) continue;
    if (trucks !== undefined)
      onProgress?.({ trucks, fraction: Math.min(1, Math.max(due, effort.work / until)) });
    await pause();
    sliceMs = 0;
  }
}
