import { PER_SUM } from '../costs';
import { isPauseDue, isSpent, type Effort, type Steps } from '../effort';

/** A kind of piece by the two sums that fill a load, and how many of it there are. */
export interface Stock {
  weight: number;
  bulk: number;
  count: number;
}

/** What a load may hold, and how far short of that it still counts as full. */
export interface Fullness {
  weight: number;
  bulk: number;
  spareWeight: number;
  spareBulk: number;
}

const MOST_PIECES = 4;
/** With more ways than this to fill a load, choosing among them is not what is hard. */
const MOST_PATTERNS = 6000;

/**
 * Every way to fill a load with a few pieces, by subset sums. A pattern lists places in `stocks`, which must be heaviest
 * first. Larger patterns are left out when the work runs short; null if there are too many.
 */
export function* fullPatterns(
  stocks: readonly Stock[],
  full: Fullness,
  effort: Effort,
  until: number,
): Steps<number[][] | null> {
  const { spareWeight, spareBulk } = full;
  const count = stocks.length;
  const lightest = stocks[count - 1].weight;
  const patterns: number[][] = [];
  const chosen: number[] = [];
  const isInStock = (at: number): boolean => stocks[at].count > chosen.filter((other) => other === at).length;

  /** The last two pieces, from both ends of the list inward. */
  function finish(from: number, weight: number, bulk: number): void {
    let last = count - 1;
    let looks = 0;
    for (let at = from; at <= last; at++) {
      const weightLeft = weight - stocks[at].weight;
      const bulkLeft = bulk - stocks[at].bulk;
      while (last >= at && stocks[last].weight < weightLeft - spareWeight) last -= 1;
      looks += 2;
      for (let other = last; other >= at && stocks[other].weight <= weightLeft; other--) {
        const spare = bulkLeft - stocks[other].bulk;
        looks += 1;
        if (spare < 0 || spare > spareBulk || !isInStock(at)) continue;
        chosen.push(at);
        if (isInStock(other)) patterns.push([...chosen, other]);
        chosen.pop();
        looks += 20;
      }
    }
    effort.work += PER_SUM * (looks + 5);
  }

  function* extend(from: number, pieces: number, weight: number, bulk: number): Steps {
    for (let at = from; at < count && stocks[at].weight * pieces >= weight - spareWeight; at++) {
      if (isSpent(effort, until) || patterns.length > MOST_PATTERNS) return;
      const stock = stocks[at];
      if (stock.weight + (pieces - 1) * lightest > weight || stock.bulk > bulk || !isInStock(at)) continue;
      chosen.push(at);
      if (pieces > 3) yield* extend(at, pieces - 1, weight - stock.weight, bulk - stock.bulk);
      else finish(at, weight - stock.weight, bulk - stock.bulk);
      chosen.pop();
      if (isPauseDue(effort)) yield;
    }
  }

  finish(0, full.weight, full.bulk);
  const meanPieces =
    full.weight /
    (stocks.reduce((sum, stock) => sum + stock.weight * stock.count, 0) /
      stocks.reduce((sum, stock) => sum + stock.count, 0));
  for (let pieces = 3; pieces <= Math.min(MOST_PIECES, Math.ceil(meanPieces - 0.01)); pieces++)
    yield* extend(0, pieces, full.weight, full.bulk);
  return patterns.length > MOST_PATTERNS ? null : patterns;
}
