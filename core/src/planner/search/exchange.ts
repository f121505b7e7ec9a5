import { drawPoint } from '../effort';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE } from '../packing/place';
import { admits, type Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { cannotFit } from './cannot-fit';
import { chooseGovernor, chooseRig, governorOf } from './choose-rig';
import { chooseLeavers, type Leaving } from './leavers';
import { SLOT_MASK, type Search } from './search';
import { CROWDED, packTrial, type Leeway } from './trial';

/** A set of items is given up after failing this often. */
const PATIENCE = 2;

const leaving: Leaving = { weightOver: 0, bulkOver: 0, fullHash: 0, mostValue: 0, first: null, second: null };
const leeway: Leeway = { spare: 0, dropped: null };

/** Repacks the load on `rig` with the entrants and without the leavers; more may drop out, up to `spare` in value. */
function repack(
  search: Search,
  load: Stowage,
  rig: Rig,
  governor: Item | null,
  entrant: Item,
  partner: Item | null,
  spare: number,
): Stowage | null {
  const { first, second } = leaving;
  const isNewRig = rig !== load.rig;
  let items: Item | null = null;
  let dropped: Item | null = null;
  let hash = leaving.fullHash;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    if (item === governor) continue;
    if (item === first || item === second || (isNewRig && !admits(rig, item))) {
      spare -= item.value;
      hash -= item.hash;
      item.next = dropped;
      dropped = item;
    } else {
      item.next = items;
      items = item;
    }
  }
  if (spare < 0) return null;
  if (entrant !== governor) {
    entrant.next = items;
    items = entrant;
  }
  if (partner !== null) {
    partner.next = items;
    items = partner;
  }
  leeway.spare = spare;
  leeway.dropped = dropped;
  search.yard.effort.work += 3;
  const isHopeless = first !== null && cannotFit(rig, items);
  const packed = isHopeless
    ? null
    : packTrial(search.yard, rig, governor, items, leeway, isNewRig ? null : load);
  if (packed === null) search.failures[hash & SLOT_MASK] += isHopeless ? PATIENCE : 1;
  else search.failures[packed.cargoHash & SLOT_MASK] = 0;
  return packed;
}

/** Puts the repacked load in place, sends what dropped out to the pool, and tops the load up from it. */
function accept(search: Search, index: number, packed: Stowage, entrant: Item, partner: Item | null): void {
  const { loads, pool } = search;
  const { rig } = packed;
  loads[index].rig.supply.left += 1;
  rig.supply.left -= 1;
  loads[index] = packed;
  const looks = packed.looks;
  let waiting = 0;
  for (let i = 0, count = pool.length; i < count; i++) {
    const item = pool[i];
    if (item === entrant || item === partner) continue;
    if (packed.cargoBulk + item.bulk > rig.area || !place(packed, item, PLAIN_STYLE, 1))
      pool[waiting++] = item;
  }
  for (let item = leeway.dropped; item !== null; item = item.next) pool[waiting++] = item;
  pool.length = waiting;
  search.yard.effort.work += 1 + waiting * 0.3 + (packed.looks - looks) * 0.2;
}

/** Tries to get one or two waiting items onto a load, in exchange for items of no more value. */
export function exchange(search: Search, index: number): void {
  const { yard, pool, failures } = search;
  const { effort, habits } = yard;
  const { draws } = effort;
  const load = search.loads[index];
  const at = drawPoint(effort);
  const pick = (draws[at] * pool.length) | 0;
  const entrant = pool[pick];
  let rig: Rig | null = load.rig;
  effort.work += 2 + load.count * 0.25;
  if (load.cargoBulk + entrant.bulk <= rig.area && place(load, entrant, PLAIN_STYLE, 1)) {
    pool[pick] = pool[pool.length - 1];
    pool.pop();
    return;
  }

  let governor = rig.governor === null ? null : governorOf(load);
  if (draws[at + 1] < habits.changesRig || !admits(rig, entrant)) {
    governor = chooseGovernor(load, entrant, draws[at + 2]);
    if (governor !== null && rig.governor === null && !search.mayAddPermits) return;
    rig = chooseRig(yard, load, entrant, governor, draws[at + 3]);
    if (rig === null) return;
  }

  const hasPartner = pool.length > 1 && draws[at + 4] < habits.bringsPartner;
  const partner = hasPartner
    ? pool[(pick + 1 + ((draws[at + 5] * (pool.length - 1)) | 0)) % pool.length]
    : null;
  // A little value may be lost, which lets pieces of nearly one size change places.
  const spare = (entrant.value + (partner === null ? 0 : partner.value)) * (1 + 0.02 * draws[at + 6]);
  // Some of the free floor is always in scraps, so more must leave than the sums say.
  const scraps = rig.area > load.cargoBulk ? (rig.area - load.cargoBulk) * draws[at + 7] * 0.2 : 0;
  leaving.weightOver =
    load.cargoWeight + entrant.weight + (partner === null ? 0 : partner.weight) - rig.payload;
  leaving.bulkOver =
    load.cargoBulk + entrant.bulk + (partner === null ? 0 : partner.bulk) + scraps - rig.area;
  leaving.fullHash =
    load.cargoHash -
    load.rig.emptyHash +
    rig.emptyHash +
    entrant.hash +
    (partner === null ? 0 : partner.hash);
  leaving.mostValue = spare;
  leaving.first = null;
  leaving.second = null;
  const needsRoom =
    leaving.weightOver > 0 || leaving.bulkOver > 0 || failures[leaving.fullHash & SLOT_MASK] >= PATIENCE;
  if (needsRoom && load.count <= CROWDED) {
    chooseLeavers(leaving, load.last, governor, entrant, failures, PATIENCE);
    effort.work += 0.5 + load.count * load.count * 0.03;
    // An entrant of twice the size of those aboard may need more than two to leave, which only the packing can choose.
    if (leaving.first === null && entrant.share * load.count < 2 * load.cargoShare) return;
    if (draws[at + 8] < habits.leavesToPacking) leaving.first = leaving.second = null;
  }
  const packed = repack(search, load, rig, governor, entrant, partner, spare);
  if (packed !== null) accept(search, index, packed, entrant, partner);
}
