import { PER_GATHER, PER_TRADE_PAIR } from '../costs';
import { remember } from '../cover/memory';
import { drawPoint } from '../effort';
import type { Item } from '../packing/item';
import { admits } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { repackWith } from './pack-all';
import { CROWDED } from './parameters';
import { SLOT_MASK, type Search } from './search';

/** The trade found by `findTrade`; reused, to spare an allocation a move. */
const trade: { given: Item | null; returned: Item | null } = { given: null, returned: null };

function mayMove(item: Item, from: Stowage, to: Stowage): boolean {
  return item.kind !== from.rig.governor?.kind && admits(to.rig, item);
}

/** Finds the untried trade that moves the most to the taker, and leaves it fuller than the giver was. */
function findTrade(taker: Stowage, giver: Stowage, takerBulk: number, failures: Uint8Array): boolean {
  const takerWeight = taker.spareWeight;
  const giverWeight = -giver.spareWeight;
  const giverBulk = giver.cargoBulk - giver.rig.area;
  const takerGroup = taker.cargoGroup;
  const giverGroup = giver.cargoGroup;
  const mask = SLOT_MASK;
  let most = (giver.cargoShare > taker.cargoShare ? giver.cargoShare - taker.cargoShare : 0) + 1e-9;
  trade.given = null;
  for (let spot = giver.last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    const share = item.share;
    if (share <= most || (item.group !== 0 && takerGroup !== 0 && item.group !== takerGroup)) continue;
    if (taker.rig !== giver.rig && !mayMove(item, giver, taker)) continue;
    const { weight, bulk, hash } = item;
    if (weight <= takerWeight && bulk <= takerBulk && failures[(taker.cargoHash + hash) & mask] === 0) {
      most = share;
      trade.given = item;
      trade.returned = null;
      continue;
    }
    for (let other = taker.last; other !== null; other = other.previous) {
      const back = other.item;
      if (share - back.share <= most) continue;
      const bulkMoved = bulk - back.bulk;
      if (bulkMoved > takerBulk || bulkMoved < giverBulk) continue;
      const weightMoved = weight - back.weight;
      if (weightMoved > takerWeight || weightMoved < giverWeight) continue;
      if (back.group !== 0 && giverGroup !== 0 && back.group !== giverGroup) continue;
      const hashMoved = hash - back.hash;
      if (
        failures[(taker.cargoHash + hashMoved) & mask] > 0 ||
        failures[(giver.cargoHash - hashMoved) & mask] > 0
      )
        continue;
      if (taker.rig !== giver.rig && !mayMove(back, taker, giver)) continue;
      most = share - back.share;
      trade.given = item;
      trade.returned = back;
    }
  }
  return trade.given !== null;
}

function traded(search: Search, load: Stowage, going: Item | null, coming: Item | null): Stowage | null {
  const packed = repackWith(search.context, load, going, coming);
  if (packed === null)
    search.failures[(load.cargoHash + (coming?.hash ?? 0) - (going?.hash ?? 0)) & SLOT_MASK] += 1;
  return packed;
}

/** Trades an item between two loads so that the fuller gets fuller, which gathers spare room where the pool can use it. */
export function gather(search: Search): void {
  const { loads, failures } = search;
  const { effort } = search.context;
  const { draws } = effort;
  const count = loads.length;
  const at = drawPoint(effort);
  // From the seed's other bits, so that every pair of loads can come up.
  const takerAt = (effort.seed >>> 14) % count;
  const one = (draws[at] * count) | 0;
  const another = (draws[at + 1] * count) | 0;
  const giverAt = loads[one].cargoShare < loads[another].cargoShare ? one : another;
  const taker = loads[takerAt];
  const giver = loads[giverAt];
  const pairSlot = (3 * taker.cargoHash + giver.cargoHash) & SLOT_MASK;
  effort.work += PER_GATHER;
  if (taker === giver || taker.count > CROWDED || giver.count > 2 * CROWDED || failures[pairSlot] > 0) return;

  effort.work += PER_GATHER + PER_TRADE_PAIR * taker.count * giver.count;
  // Some of the free floor is always in scraps.
  if (!findTrade(taker, giver, (taker.rig.area - taker.cargoBulk) * (1 - 0.5 * draws[at + 2]), failures)) {
    failures[pairSlot] = 1;
    return;
  }
  const { given, returned } = trade;
  const fuller = traded(search, taker, returned, given);
  const emptier = fuller && traded(search, giver, given, returned);
  if (!fuller || !emptier) return;
  loads[takerAt] = fuller;
  loads[giverAt] = emptier;
  remember(search, fuller);
  remember(search, emptier);
}
