import { isPauseDue, isSpent, random, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import type { Stowage } from '../packing/stowage';
import { repackWith } from '../search/pack-all';
import { rebook, type Yard } from '../yard';
import { balanced, bestLayout, type Balanced } from './best-layout';
import { CG_DEMERITS } from './demerits';
import { tradePiles } from './trade-piles';
import { visitUnbalanced } from './visit-unbalanced';

const SWAPS_PER_LOAD = 1500;

function pickFrom(yard: Yard, load: Stowage): Item | null {
  let spot = load.last;
  for (let skip = Math.floor(random(yard.effort) * load.count); spot !== null && skip > 0; skip--)
    spot = spot.previous;
  return spot && spot.item;
}

/** Trades one piece, or hands one over, between a load with a warning and another, if that leaves them better off. */
function trySwap(yard: Yard, loads: Balanced[], at: number): void {
  const otherAt = Math.floor(random(yard.effort) * loads.length);
  const load = loads[at];
  const other = loads[otherAt];
  const chance = random(yard.effort);
  const given = chance < 0.85 ? pickFrom(yard, load.cargo) : null;
  const taken = chance > 0.25 ? pickFrom(yard, other.cargo) : null;
  yard.effort.work += 3;
  const weight = (given?.weight ?? 0) - (taken?.weight ?? 0);
  const bulk = (given?.bulk ?? 0) - (taken?.bulk ?? 0);
  const hasRoom = ({ cargo }: Balanced, sign: number): boolean =>
    cargo.cargoWeight + sign * weight <= cargo.rig.payload && cargo.cargoBulk + sign * bulk <= cargo.rig.area;
  if (other === load || given?.kind === taken?.kind || !hasRoom(other, 1) || !hasRoom(load, -1)) return;
  const theirs = repackWith(yard, other.cargo, taken, given);
  const ours = theirs?.count ? repackWith(yard, load.cargo, given, taken) : null;
  if (!theirs || !ours?.count) return;
  const next = balanced(yard, ours);
  if (next.demerits >= load.demerits) return;
  const otherNext = balanced(yard, theirs);
  if (next.demerits + otherNext.demerits >= load.demerits + other.demerits) return;
  loads[at] = next;
  loads[otherAt] = otherNext;
}

function* swapWhileOver(yard: Yard, loads: Balanced[], demerits: number, until: number): Steps {
  const { effort } = yard;
  for (let round = 0; round < SWAPS_PER_LOAD && loads.length > 1 && !isSpent(effort, until); round++) {
    yield* visitUnbalanced(effort, loads, demerits, until, (at) => trySwap(yard, loads, at));
  }
}

/** Gives each load its best rig and layout, then trades piles and pieces to cure the loads that still lean. */
export function* balanceTrucks(yard: Yard, stowages: readonly Stowage[], until: number): Steps<Balanced[]> {
  const { effort } = yard;
  const loads: Balanced[] = [];
  for (const stowage of stowages) {
    loads.push(balanced(yard, stowage));
    if (isPauseDue(effort)) yield;
  }
  function* chooseRigs(indexes: number[], limit: number): Steps {
    for (const [done, at] of indexes.entries()) {
      // Most loads need little, so each may use several times its even share.
      const best = yield* bestLayout(
        yard,
        loads[at],
        shareOf(effort, limit, Math.min(1, 4 / (indexes.length - done))),
      );
      rebook([loads[at].cargo], [best.cargo]);
      loads[at] = best;
      if (isPauseDue(effort)) yield;
    }
  }
  const all = loads.map((_, at) => at);
  yield* chooseRigs(all, shareOf(effort, until, 0.5));
  const before = [...loads];
  const swapsEnd = shareOf(effort, until, 0.9);
  yield* tradePiles(yard, loads, swapsEnd);
  yield* swapWhileOver(yard, loads, CG_DEMERITS, shareOf(effort, swapsEnd, 0.8));
  yield* swapWhileOver(yard, loads, 1, swapsEnd);
  yield* chooseRigs(
    all.filter((at) => loads[at] !== before[at] || loads[at].demerits >= CG_DEMERITS),
    until,
  );
  return loads;
}
