import type { Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, reopen, snapshotOf, type Stowage } from '../packing/stowage';
import { rebook, type Yard } from '../yard';
import { absorb } from './absorb';
import { SLOT_MASK } from './search';

/** A change to try: some loads go or come, and the `pool` must find room on those that remain. */
export interface Attempt {
  without?: Stowage;
  extra?: Stowage[];
  pool: Item[];
  mayAddPermits?: boolean;
}

/** Makes the change in `loads` if every item finds a place, and otherwise leaves them as they were. */
export function* attempt(yard: Yard, loads: Stowage[], change: Attempt, until: number): Steps<boolean> {
  const before = loads.map(snapshotOf);
  const trying = [...loads.filter((load) => load !== change.without), ...(change.extra ?? [])];
  rebook(loads, trying);
  const items = trying.flatMap(itemsAboard).concat(change.pool);
  yard.effort.work += 100 + items.length;
  const search = {
    yard,
    failures: new Uint8Array(SLOT_MASK + 1),
    loads: trying,
    pool: [...change.pool],
    mayAddPermits: change.mayAddPermits ?? true,
  };
  const succeeded = yield* absorb(search, items, until);
  const after = succeeded
    ? trying.filter((load) => load.count > 0)
    : loads.map((load, i) => (load.last === before[i].last ? load : reopen(before[i], yard.minSide)));
  rebook(trying, after);
  loads.splice(0, loads.length, ...after);
  return succeeded;
}
