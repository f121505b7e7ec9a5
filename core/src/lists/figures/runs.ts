const RUN = /^(\D*)(\d+) ?(?:-|–|~|to|thru|bis) ?(\D*)(\d+)$/i;

export interface Run {
  prefix: string;
  first: number;
  last: number;
  /** As in B1-B4, which no single mark looks like. */
  repeatsPrefix: boolean;
}

/** The packages that a mark such as "5-8" or "A2-A3" numbers. It may not be a run at all, as 8-5 cannot be. */
export function runIn(mark: string): Run | null {
  const [, prefix, first, again, last] = RUN.exec(mark) ?? [];
  if (!last || (again && !prefix.trim().endsWith(again.trim()))) return null;
  return { prefix, first: Number(first), last: Number(last), repeatsPrefix: again !== '' };
}

/** Four for "5-8", and one for any mark that is no run. */
export function packagesIn(mark: string): number {
  const run = runIn(mark);
  return run ? Math.max(1, run.last - run.first + 1) : 1;
}
