import { governedRigs, type Context } from '../context';
import { PER_RIG_CONSIDERED } from '../costs';
import { isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { admits } from '../packing/rig';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { attempt, inPlaceOf } from '../search/attempt';

function permitItemsOf(load: Stowage): Item[] {
  return itemsAboard(load).filter((item) => item.needsPermit);
}

/** Whether one of the two could govern a load with the other aboard. */
function mayRideTogether(context: Context, a: Item, b: Item): boolean {
  const takes = (governor: Item, rider: Item): boolean =>
    governedRigs(context, governor).some((rig) => a.weight + b.weight <= rig.payload && admits(rig, rider));
  context.effort.work += 6 * PER_RIG_CONSIDERED;
  return (a.group === b.group || !a.group || !b.group) && (takes(a, b) || takes(b, a));
}

function* makeLegal(context: Context, loads: Stowage[], load: Stowage, until: number): Steps<boolean> {
  const others = loads.filter((other) => other !== load && other.rig.governor).flatMap(permitItemsOf);
  if (!permitItemsOf(load).every((item) => others.some((other) => mayRideTogether(context, item, other))))
    return false;
  const allowance = { ...inPlaceOf(load), permits: 0 };
  return yield* attempt(context, loads, { without: load, pool: itemsAboard(load), allowance }, until);
}

/** Gathers permit pieces on fewer loads, trying first the loads that hold the least of them. */
export function* fewerPermits(context: Context, loads: Stowage[], until: number): Steps {
  const { effort } = context;
  const tried = new Set<number>();
  while (!isSpent(effort, until)) {
    const candidates = loads
      .filter((load) => load.rig.governor && !tried.has(load.rig.governor.kind))
      .map((load) => ({ load, area: permitItemsOf(load).reduce((area, item) => area + item.area, 0) }))
      .sort((a, b) => a.area - b.area);
    if (!candidates.length) return;
    effort.work += 12 * PER_RIG_CONSIDERED * candidates.length;
    const { load } = candidates[0];
    const limit = shareOf(effort, until, Math.max(1 / candidates.length, 0.2));
    if (!(yield* makeLegal(context, loads, load, limit))) tried.add(load.rig.governor?.kind ?? -1);
  }
}
