import { rebook, type Context } from '../context';
import { PER_ATTEMPT, PER_ITEM_ATTEMPTED } from '../costs';
import type { Memory } from '../cover/memory';
import type { Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, reopen, snapshotOf, type Stowage } from '../packing/stowage';
import { absorb } from './absorb';
import { SLOT_MASK, type Allowance, type Search } from './search';

/** A change to try: a load may go, and the `pool` must find room on those that remain or that the allowance opens. */
export interface Attempt {
  without?: Stowage;
  /** Takes the place of `without`. */
  instead?: Stowage;
  pool: Item[];
  allowance?: Partial<Allowance>;
  memory?: Memory | null;
}

/** An allowance of one load like this one, for an attempt that takes it apart. */
export function inPlaceOf({ rig }: Stowage): Allowance {
  return { own: Number(!rig.isBroker), broker: Number(rig.isBroker), permits: Number(rig.governor !== null) };
}

/** Makes the change in `loads` if every item finds a place, and otherwise leaves them as they were. */
export function* attempt(context: Context, loads: Stowage[], change: Attempt, until: number): Steps<boolean> {
  const before = loads.map(snapshotOf);
  const trying = loads.filter((load) => load !== change.without);
  if (change.instead) trying.push(change.instead);
  rebook(loads, trying);
  const items = trying.flatMap(itemsAboard).concat(change.pool);
  context.effort.work += PER_ATTEMPT + PER_ITEM_ATTEMPTED * items.length;
  const search: Search = {
    context,
    failures: new Uint8Array(SLOT_MASK + 1),
    loads: trying,
    pool: [...change.pool],
    allowance: { own: 0, broker: 0, permits: Infinity, ...change.allowance },
    memory: change.memory ?? null,
    unopened: new Set(),
  };
  const succeeded = yield* absorb(search, items, until);
  const after = succeeded
    ? trying.filter((load) => load.count > 0)
    : loads.map((load, i) => (load.last === before[i].last ? load : reopen(before[i], context.minSide)));
  rebook(trying, after);
  loads.splice(0, loads.length, ...after);
  return succeeded;
}
