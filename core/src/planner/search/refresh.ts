import { remember } from '../cover/memory';
import { PER_ITEM_VISITED } from '../costs';
import { random } from '../effort';
import type { Item } from '../packing/item';
import type { Search } from './search';
import { noLeeway, packTrial } from './trial';

/** A larger pool costs the packing more than its choice gains. */
const MOST_OFFERED = 12;

const leeway = noLeeway();

/** Repacks a legal load from its own pieces and the whole pool, and keeps the result unless it is worth less. False if it cannot be tried. */
export function refresh(search: Search, index: number): boolean {
  const { context, pool, loads } = search;
  const load = loads[index];
  if (load.rig.governor !== null || pool.length > MOST_OFFERED) return false;
  let items: Item | null = null;
  let value = 0;
  for (let i = 0; i < pool.length; i++) {
    const item = pool[i];
    if (item.group !== 0 && item.group !== load.cargoGroup) return false;
    value += item.value;
    item.next = items;
    items = item;
  }
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    spot.item.next = items;
    items = spot.item;
  }
  context.effort.work += PER_ITEM_VISITED * (load.count + 8 * pool.length);
  leeway.spare = value * (1 + (context.parameters.mostLoss * random(context.effort)) / pool.length);
  leeway.dropped = null;
  const packed = packTrial(context, load.rig, null, items, leeway, load);
  if (packed === null) return true;
  loads[index] = packed;
  remember(search, packed);
  pool.length = 0;
  for (let item = leeway.dropped as Item | null; item !== null; item = item.next) pool.push(item);
  return true;
}
