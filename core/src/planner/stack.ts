import { countPieces, countTrucks, type Load, type Plan, type PlanInput } from '../model';
import { runToEnd, skipTo, startEffort, type Steps } from './effort';
import { defaultWork, planLoads, type Planning } from './planning';

export interface StackOptions {
  /** Loads to keep as they are, with their numbers. They must pass the check against `input`. */
  locked?: readonly Load[];
  /** Milliseconds, for `elapsedMs`. */
  now?: () => number;
}

/** Plans the job. The same input gives the same plan on every engine, in whatever order the list is. */
export function stack(input: PlanInput, options: StackOptions & { searches?: boolean } = {}): Plan {
  const { locked = [], now = (): number => 0, searches = true } = options;
  const startedAt = now();
  const until = searches ? defaultWork(input) : 0;
  const effort = startEffort();
  const plan = runToEnd(planLoads({ input, locked, effort, until, onCount: () => {} }));
  return { ...plan, elapsedMs: now() - startedAt };
}

export interface StackProgress {
  trucks: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface SlicedStackOptions extends StackOptions {
  now: () => number;
  /** Lets the screen draw. */
  pause: () => Promise<void>;
  /** Search longer: looks for a better plan than this one, and returns this one if there is none. */
  longerThan?: Plan;
  onProgress?: (progress: StackProgress) => void;
  shouldStop?: () => boolean;
}

const SLICE_MS = 20;
/** The search ends here on a slow phone, which leaves it time to finish the plan within 5 s for 500 pieces. */
const SEARCH_MS_PER_500_PIECES = 4200;
const LONGER_SEARCH_MS = 29_000;
/** Until this share of its time has passed, a run may be behind without harm: a screen may have been opening. */
const KEEPS_PACE_FROM = 0.5;

/** Barges are stowed before any truck is loaded, so with barges a plan without search gives the first count. */
function* countFirst(planning: Planning): Steps<Plan> {
  if (planning.input.barges.length) yield* planLoads({ ...planning, effort: startEffort(), until: 0 });
  return yield* planLoads(planning);
}

/** One run of the planner, in slices. If it falls behind it skips work, so that each step still has its turn. */
async function runInSlices(
  input: PlanInput,
  options: SlicedStackOptions,
  round: number,
  endsAt: number,
  report: (trucks: number, worked: number) => void,
): Promise<Plan> {
  const { locked = [], now, pause, shouldStop, longerThan } = options;
  const effort = startEffort(round + 1);
  const until = defaultWork(input) * 3 ** round;
  let trucks = longerThan && countTrucks(longerThan);
  const planning: Planning = { input, locked, effort, until, onCount: (count) => (trucks = count) };
  const steps = trucks === undefined ? countFirst(planning) : planLoads(planning);
  const startedAt = now();
  let sliceStartedAt = startedAt;
  for (;;) {
    const due = Math.min(1, (now() - startedAt) / Math.max(1, endsAt - startedAt));
    if (due >= KEEPS_PACE_FROM) skipTo(effort, due * until);
    effort.stopped ||= Boolean(shouldStop?.());
    const step = steps.next();
    if (step.done) return step.value;
    if (now() - sliceStartedAt < SLICE_MS) continue;
    if (trucks !== undefined) report(trucks, effort.work / until);
    await pause();
    sliceStartedAt = now();
  }
}

/** Stack's aims that a longer search can improve, in order; less is better. */
function aimsOf(plan: Plan): number[] {
  const count = (test: (load: Load) => boolean): number => plan.loads.filter(test).length;
  return [
    plan.unassigned.length,
    count((load) => load.carrier === 'broker'),
    plan.loads.length,
    count((load) => load.needsPermit),
  ];
}

function isBetter(plan: Plan, than: Plan): boolean {
  const old = aimsOf(than);
  return (
    (aimsOf(plan)
      .map((aim, i) => aim - old[i])
      .find((difference) => difference !== 0) ?? 0) < 0
  );
}

/** Plans again and again, each time with a new seed and three times the work. */
async function searchLonger(input: PlanInput, options: SlicedStackOptions, best: Plan): Promise<Plan> {
  const { now, onProgress, shouldStop } = options;
  const startedAt = now();
  const report = (trucks: number): void =>
    onProgress?.({
      trucks: Math.min(trucks, countTrucks(best)),
      fraction: Math.min(1, (now() - startedAt) / LONGER_SEARCH_MS),
    });
  // With barges the bound holds only for the pieces now ashore, and a better stowage changes those.
  const cannotImprove = (): boolean =>
    !input.barges.length && !best.unassigned.length && countTrucks(best) <= best.truckLowerBound;
  for (let round = 1; round <= 6 && now() - startedAt < LONGER_SEARCH_MS && !shouldStop?.(); round++) {
    const plan = await runInSlices(input, options, round, startedAt + LONGER_SEARCH_MS, report);
    if (isBetter(plan, best)) best = plan;
    if (cannotImprove()) break;
  }
  return best;
}

/** `stack` for a screen: it pauses often, reports as it goes, and can be stopped with its best plan so far. */
export async function stackInSlices(input: PlanInput, options: SlicedStackOptions): Promise<Plan> {
  const { now, longerThan, onProgress } = options;
  const startedAt = now();
  const allowedMs = SEARCH_MS_PER_500_PIECES * Math.max(1, countPieces(input.pieces) / 500);
  const report = (trucks: number, worked: number): void =>
    onProgress?.({ trucks, fraction: Math.min(1, Math.max(worked, (now() - startedAt) / allowedMs)) });
  const plan = longerThan
    ? await searchLonger(input, options, longerThan)
    : await runInSlices(input, options, 0, startedAt + allowedMs, report);
  return plan === longerThan ? plan : { ...plan, elapsedMs: now() - startedAt };
}
