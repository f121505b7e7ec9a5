import { add } from '../balance/accept';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import type { Rig } from '../packing/rig';
import { openLoad } from './open-load';
import type { Search } from './search';

/** Starts a load with the most valuable waiting item that the allowance has one for, and fills it from the pool. */
export function open(search: Search): void {
  const { context, allowance, unopened } = search;
  const hasOwn = allowance.own > 0 && context.supplies.some(({ left }) => left > 0 && left < Infinity);
  if (!hasOwn && allowance.broker <= 0) return;
  const isAllowed = (rig: Rig): boolean =>
    (!rig.isBroker || allowance.broker > 0) && (!rig.governor?.seat.breaks || allowance.permits > 0);
  const waiting = search.pool.filter((item) => !unopened.has(item.kind)).sort((a, b) => b.value - a.value);
  for (const item of waiting) {
    const load = unopened.has(item.kind) ? null : openLoad(context, item, isAllowed);
    if (!load) {
      unopened.add(item.kind);
      continue;
    }
    if (load.rig.isBroker || allowance.own <= 0) allowance.broker -= 1;
    else allowance.own -= 1;
    if (load.rig.governor) allowance.permits -= 1;
    search.loads.push(load);
    const waits = (other: Item): boolean => other !== item && !add(context, load, other, PLAIN_STYLE);
    search.pool.splice(0, search.pool.length, ...search.pool.filter(waits));
    return;
  }
}
