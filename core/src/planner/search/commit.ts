import { add } from '../balance/accept';
import { PER_ITEM_VISITED } from '../costs';
import { remember } from '../cover/memory';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import type { Stowage } from '../packing/stowage';
import type { Search } from './search';

/** Puts a repacked load in place, tops it up from the pool, and sends the linked `ejected` items there. */
export function commit(
  search: Search,
  index: number,
  packed: Stowage,
  entrant: Item,
  partner: Item | null,
  ejected: Item | null,
): void {
  const { loads, pool, context } = search;
  const { rig } = packed;
  const before = loads[index].rig;
  search.allowance.permits += Number(before.governor !== null) - Number(rig.governor !== null);
  before.supply.left += 1;
  rig.supply.left -= 1;
  loads[index] = packed;
  let waiting = 0;
  for (let i = 0, count = pool.length; i < count; i++) {
    const item = pool[i];
    if (item === entrant || item === partner) continue;
    if (packed.cargoBulk + item.bulk > rig.area || !add(context, packed, item, PLAIN_STYLE))
      pool[waiting++] = item;
  }
  for (let item = ejected; item !== null; item = item.next) pool[waiting++] = item;
  pool.length = waiting;
  remember(search, packed);
  context.effort.work += PER_ITEM_VISITED * (waiting + 4);
}
