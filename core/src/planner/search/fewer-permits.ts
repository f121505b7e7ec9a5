import { isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE } from '../packing/place';
import { admits } from '../packing/rig';
import { emptyStowage, itemsAboard, type Stowage } from '../packing/stowage';
import { governedRigs, mayChangeRig, type Yard } from '../yard';
import { attempt } from './attempt';

function permitItemsOf(load: Stowage): Item[] {
  return itemsAboard(load).filter((item) => item.needsPermit);
}

/** Whether one of the two could govern a load with the other aboard. */
function mayRideTogether(yard: Yard, a: Item, b: Item): boolean {
  const takes = (governor: Item, rider: Item): boolean =>
    governedRigs(yard, governor).some((rig) => a.weight + b.weight <= rig.payload && admits(rig, rider));
  yard.effort.work += 4;
  return takes(a, b) || takes(b, a);
}

function* makeLegal(yard: Yard, loads: Stowage[], load: Stowage, until: number): Steps<boolean> {
  const others = loads.filter((other) => other !== load && other.rig.governor).flatMap(permitItemsOf);
  const hasHope = permitItemsOf(load).every((item) =>
    others.some((other) => mayRideTogether(yard, item, other)),
  );
  const free = yard.rigs.filter((rig) => mayChangeRig(load.rig, rig));
  const rig = free.find(({ supply }) => supply === load.rig.supply) ?? free[0];
  if (!hasHope || !rig) return false;
  const legal = emptyStowage(rig, yard.minSide);
  const pool = itemsAboard(load).filter((item) => !place(legal, item, PLAIN_STYLE, 1));
  return yield* attempt(yard, loads, { without: load, extra: [legal], pool, mayAddPermits: false }, until);
}

/** Gathers permit pieces on fewer loads, trying first the loads that hold the least of them. */
export function* fewerPermits(yard: Yard, loads: Stowage[], until: number): Steps {
  const { effort } = yard;
  const tried = new Set<number>();
  while (!isSpent(effort, until)) {
    const candidates = loads
      .filter((load) => load.rig.governor && !tried.has(load.rig.governor.kind))
      .map((load) => ({ load, area: permitItemsOf(load).reduce((area, item) => area + item.area, 0) }))
      .sort((a, b) => a.area - b.area);
    if (!candidates.length) return;
    effort.work += candidates.length * 8;
    const { load } = candidates[0];
    const limit = shareOf(effort, until, Math.max(1 / candidates.length, 0.2));
    if (!(yield* makeLegal(yard, loads, load, limit))) tried.add(load.rig.governor?.kind ?? -1);
  }
}
