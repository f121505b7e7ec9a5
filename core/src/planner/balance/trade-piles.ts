import { isSpent, shareOf, type Steps } from '../effort';
import type { Yard } from '../yard';
import { rebalanced, type Balanced } from './best-layout';
import { CG_DEMERITS } from './demerits';
import { changeLanes } from './lanes';
import { trade, traderOf, type Trader } from './trade';
import { visitUnbalanced } from './visit-unbalanced';

/** The rest is kept for tandem warnings. */
const SHARE_FOR_CG = 0.95;
/** The pieces of a fuller load are too small to cure another, and pairing them all would hold up the screen. */
const MOST_PIECES = 40;

function inBetterLanes(yard: Yard, load: Balanced): Balanced {
  const layout = changeLanes(load.layout, yard.effort);
  const next = layout === load.layout ? load : rebalanced(yard, layout);
  return next.demerits < load.demerits ? next : load;
}

/** Each load with a warning meets every other in turn and trades piles with it, until no meeting helps. */
export function* tradePiles(yard: Yard, loads: Balanced[], until: number): Steps {
  const { effort } = yard;
  const known = new Map<Balanced, { trader: Trader; met: Set<Balanced> }>();
  function recordOf(load: Balanced): { trader: Trader; met: Set<Balanced> } {
    const record = known.get(load) ?? { trader: traderOf(yard, load), met: new Set([load]) };
    known.set(load, record);
    return record;
  }

  function meet(at: number, otherAt: number): boolean {
    if (loads[at].demerits >= CG_DEMERITS && !known.has(loads[at]))
      loads[at] = inBetterLanes(yard, loads[at]);
    const load = loads[at];
    const other = loads[otherAt];
    effort.work += 1;
    if (!load.demerits || Math.max(load.cargo.count, other.cargo.count) > MOST_PIECES) return false;
    const { trader, met } = recordOf(load);
    const traded = met.has(other) ? null : trade(yard, trader, recordOf(other).trader);
    met.add(other);
    if (traded) [loads[at], loads[otherAt]] = traded;
    return traded !== null;
  }

  function* meetWhileOver(demerits: number, limit: number): Steps {
    for (let step = 1, lastStep = loads.length; step <= lastStep && !isSpent(effort, limit); step++) {
      yield* visitUnbalanced(effort, loads, demerits, limit, (at) => {
        if (meet(at, (at + step) % loads.length)) lastStep = step + loads.length;
      });
    }
  }
  yield* meetWhileOver(CG_DEMERITS, shareOf(effort, until, SHARE_FOR_CG));
  yield* meetWhileOver(1, until);
}
