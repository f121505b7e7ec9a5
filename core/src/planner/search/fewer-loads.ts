import { isSpent, shareOf, type Steps } from '../effort';
import { emptyStowage, itemsAboard, type Stowage } from '../packing/stowage';
import type { Yard } from '../yard';
import { attempt } from './attempt';

/** Counts that no plan can beat, so the search ends there. */
export interface Goal {
  loads: number;
  brokerLoads: number;
}

/** What is kept back from the broker loads, to see whether an own truck can be spared instead. */
const SHARE_FOR_OWN = 0.06;

function weakestOf(loads: readonly Stowage[]): Stowage {
  const worths = loads.map((load) => itemsAboard(load).reduce((worth, item) => worth + item.worth, 0));
  return loads[worths.indexOf(Math.min(...worths))];
}

/** An empty load on each idle own truck, up to two of a kind: one broker load needs no more. */
function idleOwnLoads(yard: Yard): Stowage[] {
  return yard.supplies.flatMap((supply) => {
    const rig = yard.rigs.find((candidate) => candidate.supply === supply && !candidate.isBroker);
    return rig ? Array.from({ length: Math.min(supply.left, 2) }, () => emptyStowage(rig, yard.minSide)) : [];
  });
}

/** Empties one load after another into the rest: broker loads first, then the others. */
export function* fewerLoads(
  yard: Yard,
  loads: Stowage[],
  goal: Goal,
  until: number,
  onFewer?: () => void,
): Steps {
  const { effort } = yard;
  function* empty(candidates: Stowage[], extra: Stowage[], limit: number): Steps<boolean> {
    const without = weakestOf(candidates);
    const emptied = yield* attempt(yard, loads, { without, extra, pool: itemsAboard(without) }, limit);
    if (emptied) onFewer?.();
    return emptied;
  }
  while (!isSpent(effort, until)) {
    const hired = loads.filter((load) => load.rig.isBroker);
    const idle = idleOwnLoads(yard);
    const mayShrink = loads.length > goal.loads;
    if (hired.length > goal.brokerLoads && (mayShrink || idle.length)) {
      const limit =
        hired.length < loads.length && mayShrink ? shareOf(effort, until, 1 - SHARE_FOR_OWN) : until;
      if (yield* empty(hired, idle, limit)) continue;
    }
    const own = loads.filter((load) => !load.rig.isBroker);
    if (!own.length || !mayShrink || !(yield* empty(own, [], until))) return;
  }
}
