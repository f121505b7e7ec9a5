import { useSyncExternalStore } from 'react';

/** A screen that has just opened or changed draws its lists first. */
const SETTLE_MS = 400;
/** Between slices of about 20 ms, so that the screen has most of the time. */
const REST_MS = 30;

/** Work that nobody waits for. It goes on only while it is watched, and keeps its place when it is not. */
export interface SpareTimeTask<Result> {
  watch(onDone: () => void): () => void;
  /** Undefined until it ends, and null if it failed. */
  result(): Result | null | undefined;
}

export function spareTimeTask<Result>(
  work: (rest: () => Promise<void>) => Promise<Result>,
): SpareTimeTask<Result> {
  const watchers = new Set<() => void>();
  let result: Result | null | undefined;
  let resume: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resumeIn(ms: number): void {
    clearTimeout(timer);
    if (resume && watchers.size > 0) timer = setTimeout(resume, ms);
  }
  async function rest(): Promise<void> {
    await new Promise<void>((resolve) => {
      resume = resolve;
      resumeIn(REST_MS);
    });
    resume = undefined;
  }
  void rest()
    .then(() => work(rest))
    .catch(() => null)
    .then((value) => {
      result = value;
      watchers.forEach((onDone) => onDone());
    });

  return {
    result: () => result,
    watch(onDone) {
      watchers.add(onDone);
      resumeIn(SETTLE_MS);
      return () => {
        watchers.delete(onDone);
        resumeIn(SETTLE_MS);
      };
    },
  };
}

const unwatched = () => (): void => {};

export function useSpareTime<Result>(
  task: SpareTimeTask<Result> | null,
  mayWork: boolean,
): Result | null | undefined {
  return useSyncExternalStore(task && mayWork ? task.watch : unwatched, () => (task ? task.result() : null));
}
