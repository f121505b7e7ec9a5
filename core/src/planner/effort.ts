export const DRAW_MASK = 0x3fff;
const DRAWS_PER_POINT = 16;

/** About 10 ms of work on Hermes: how often the planner offers to pause. */
const WORK_PER_SLICE = 10_000;

/** Planning that pauses now and then. Whoever runs it resumes it at once, or lets the screen draw first. */
export type Steps<Result = void> = Generator<void, Result, void>;

/**
 * Counts work and supplies chance. Work is counted, not timed, and chance is seeded, so a job gives the same plan on
 * every engine. One unit of work is about a microsecond on Hermes 0.12.
 */
export interface Effort {
  work: number;
  pauseAt: number;
  /** Set from outside to end the search with the best plan so far. */
  stopped: boolean;
  seed: number;
  /** Numbers from 0 to 1, for inner loops that cannot afford a call for each. */
  draws: number[];
}

/** Steps the xorshift seed, and gives a place in `draws` from which `DRAWS_PER_POINT` may be read. */
export function drawPoint(effort: Effort): number {
  let bits = effort.seed;
  bits ^= bits << 13;
  bits ^= bits >>> 17;
  bits ^= bits << 5;
  effort.seed = bits;
  return bits & DRAW_MASK;
}

/** From 0 up to 1. */
export function random(effort: Effort): number {
  drawPoint(effort);
  return (effort.seed >>> 0) / 4294967296;
}

let sharedDraws: number[] | undefined;

export function startEffort(seed = 1): Effort {
  const effort: Effort = { work: 0, pauseAt: WORK_PER_SLICE, stopped: false, seed: 0x2545f491, draws: [] };
  effort.draws = sharedDraws ??= Array.from({ length: DRAW_MASK + DRAWS_PER_POINT }, () => random(effort));
  effort.seed = Math.imul(seed, 0x9e3779b1) | 1;
  return effort;
}

export function isSpent(effort: Effort, until: number): boolean {
  return effort.stopped || effort.work >= until;
}

/** The point at which `share` of the work that is left before `until` has been done. */
export function shareOf(effort: Effort, until: number, share: number): number {
  return effort.work + (until - effort.work) * share;
}

/** Counts the work up to `work` as done. The next pause is as far off as it was. */
export function skipTo(effort: Effort, work: number): void {
  if (work <= effort.work) return;
  effort.pauseAt += work - effort.work;
  effort.work = work;
}

export function isPauseDue(effort: Effort): boolean {
  if (effort.work < effort.pauseAt) return false;
  effort.pauseAt = effort.work + WORK_PER_SLICE;
  return true;
}

export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
