import { truckLowerBound } from '../bound/lower-bound';
import type { Context } from '../context';
import { PER_ITEM_BOUNDED } from '../costs';
import { emptyMemory, remember } from '../cover/memory';
import { isSpent, shareOf, type Steps } from '../effort';
import { unitOf, type Item } from '../packing/item';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { revalue, worthAboard } from '../search/revalue';

/** What is kept back from the broker loads, to see whether an own truck can be spared instead. */
const SHARE_FOR_OWN = 0.03;

export function boundOf(context: Context, items: readonly Item[]): number {
  context.effort.work += PER_ITEM_BOUNDED * items.length;
  return truckLowerBound(context.input, items.map(unitOf));
}

function weakestOf(loads: readonly Stowage[]): Stowage {
  const worths = loads.map(worthAboard);
  return loads[worths.indexOf(Math.min(...worths))];
}

/** Empties one load after another into the rest, down to `fewest`: broker loads first, onto idle own trucks too. */
export function* fewerLoads(
  context: Context,
  loads: Stowage[],
  fewest: number,
  until: number,
  onFewer?: () => void,
): Steps {
  const { effort, supplies } = context;
  const memory = emptyMemory();
  function* empty(candidates: Stowage[], own: number, limit: number): Steps<boolean> {
    // A piece that has a warning alone seldom finds a load to share.
    const clean = candidates.filter((load) => load.settledBy >= 0);
    const without = weakestOf(clean.length ? clean : candidates);
    const emptied = yield* attempt(
      context,
      loads,
      { without, pool: itemsAboard(without), allowance: { own }, memory },
      limit,
    );
    if (emptied) onFewer?.();
    return emptied;
  }
  while (!isSpent(effort, until)) {
    if (context.parameters.learnsWorth) revalue(loads, effort);
    for (const load of loads) remember({ memory, context }, load);
    const hired = loads.filter((load) => load.rig.isBroker);
    const hasIdleOwn = supplies.some(({ left }) => left > 0 && left < Infinity);
    const mayShrink = loads.length > fewest;
    if (hired.length && (mayShrink || hasIdleOwn)) {
      const share = !mayShrink ? 0.3 : hired.length < loads.length ? 1 - SHARE_FOR_OWN : 1;
      if (yield* empty(hired, Infinity, shareOf(effort, until, share))) continue;
    }
    const own = loads.filter((load) => !load.rig.isBroker);
    if (!own.length || !mayShrink || !(yield* empty(own, 0, until))) return;
  }
}

/** Two groups never share, so each has its own turn, together with the loads that have no group. */
export function* fewerLoadsByGroup(
  context: Context,
  loads: Stowage[],
  fewest: number,
  until: number,
  onFewer: (loads: number) => void,
): Steps {
  const groups = [...new Set(loads.map((load) => load.cargoGroup))].filter((group) => group !== 0);
  if (groups.length < 2) return yield* fewerLoads(context, loads, fewest, until, () => onFewer(loads.length));
  const sizeOf = (group: number): number => loads.filter((load) => load.cargoGroup === group).length;
  const turns = groups.map((group) => ({ group, size: sizeOf(group) })).sort((a, b) => a.size - b.size);
  let sizeLeft = turns.reduce((sum, { size }) => sum + size, 0);
  for (const { group, size } of turns) {
    if (isSpent(context.effort, until)) return;
    const part = loads.filter((load) => load.cargoGroup === group || load.cargoGroup === 0);
    const rest = loads.filter((load) => !part.includes(load));
    const partFewest =
      part.length > 1 ? Math.max(fewest - rest.length, boundOf(context, part.flatMap(itemsAboard))) : 1;
    const limit = shareOf(context.effort, until, size / sizeLeft);
    yield* fewerLoads(context, part, partFewest, limit, () => onFewer(rest.length + part.length));
    loads.splice(0, loads.length, ...rest, ...part);
    sizeLeft -= size;
  }
}
