import { PER_SUM } from '../costs';
import { isPauseDue, isSpent, random, type Effort, type Steps } from '../effort';

/** One way to fill a load, and how many times the estimate now expects it to be used. */
interface Pattern {
  kinds: number[];
  uses: number;
}

/** Rounds of scaling before the first choice of a dive, and before each later one. */
const FIRST_ROUNDS = 12;
const LATER_ROUNDS = 2;
/** How many loads are taken apart for another dive, at least and at most. */
const RELEASED = { least: 10, most: 50 };
/** A pattern that is expected this often is taken without scaling again. */
const SURE = 0.7;

function inStock(patterns: readonly Pattern[], left: readonly number[], effort: Effort): Pattern[] {
  const kept: Pattern[] = [];
  for (let p = 0; p < patterns.length; p++) {
    const { kinds } = patterns[p];
    let i = 0;
    // A pattern lists the twins of a kind together.
    for (let twins = 0; i < kinds.length; i++) {
      twins = i > 0 && kinds[i] === kinds[i - 1] ? twins + 1 : 1;
      if (left[kinds[i]] < twins) break;
    }
    if (i === kinds.length) kept.push(patterns[p]);
  }
  effort.work += 2 * PER_SUM * patterns.length;
  return kept;
}

/** Scales the patterns' uses toward using each kind exactly as often as it is left. Scarce kinds' patterns rise. */
function rescale(
  patterns: readonly Pattern[],
  left: readonly number[],
  used: number[],
  effort: Effort,
): void {
  used.fill(0);
  for (let p = 0; p < patterns.length; p++) {
    const { kinds, uses } = patterns[p];
    for (let i = 0; i < kinds.length; i++) used[kinds[i]] += uses;
  }
  for (let p = 0; p < patterns.length; p++) {
    const pattern = patterns[p];
    const { kinds } = pattern;
    let ratio = 1;
    for (let i = 0; i < kinds.length; i++) ratio *= left[kinds[i]] / used[kinds[i]];
    pattern.uses = pattern.uses * Math.sqrt(ratio) + 1e-9;
  }
  effort.work += PER_SUM * (8 * patterns.length + used.length / 10);
}

/** Takes the likeliest pattern again and again, until none is in stock. */
function* dive(all: readonly Pattern[], left: number[], chosen: Pattern[], effort: Effort): Steps {
  const used = left.map(() => 0);
  let live = inStock(all, left, effort);
  for (const pattern of live) pattern.uses = 0.2 + random(effort);
  for (let rounds = FIRST_ROUNDS; live.length > 0; rounds = LATER_ROUNDS) {
    for (let round = 0; round < rounds; round++) {
      rescale(live, left, used, effort);
      if (isPauseDue(effort)) yield;
    }
    let best = live[0];
    for (const pattern of live) if (pattern.uses > best.uses) best = pattern;
    const sure = live.filter((pattern) => pattern === best || pattern.uses > SURE);
    for (const pattern of sure) {
      if (!inStock([pattern], left, effort).length) continue;
      chosen.push(pattern);
      for (const kind of pattern.kinds) left[kind] -= 1;
      pattern.uses = Math.max(pattern.uses - 1, pattern.uses / 10);
    }
    effort.work += 2 * PER_SUM * live.length;
    live = inStock(live, left, effort);
  }
}

/** Chooses as many of the patterns, with repeats, as the counts of each kind allow. It stops when it has used them all. */
export function* choosePatterns(
  lists: readonly number[][],
  counts: readonly number[],
  effort: Effort,
  until: number,
): Steps<number[][]> {
  const patterns = lists.map((kinds): Pattern => ({ kinds, uses: 0 }));
  let best: Pattern[] = [];
  let left = [...counts];
  do {
    const share = (RELEASED.least + random(effort) * (RELEASED.most - RELEASED.least)) / best.length;
    const trying = [...left];
    const chosen = best.filter(({ kinds }) => {
      if (random(effort) >= share) return true;
      for (const kind of kinds) trying[kind] += 1;
      return false;
    });
    effort.work += 6 * PER_SUM * best.length;
    yield* dive(patterns, trying, chosen, effort);
    if (chosen.length >= best.length) [best, left] = [chosen, trying];
  } while (left.some((count) => count > 0) && !isSpent(effort, until));
  return best.map(({ kinds }) => kinds);
}
