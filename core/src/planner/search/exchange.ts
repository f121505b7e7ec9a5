import { add } from '../balance/accept';
import { PER_EJECTION_PAIR, PER_EXCHANGE, PER_ITEM_PACKED, PER_ITEM_VISITED } from '../costs';
import { drawPoint } from '../effort';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import { admits, type Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { cannotFit } from './cannot-fit';
import { chooseGovernor, chooseRig, governorOf } from './choose-rig';
import { chooseEjected, type Ejection } from './ejection';
import { SLOT_MASK, type Search } from './search';
import { CROWDED, packTrial, type Leeway } from './trial';

/** A set of items is given up after failing this often. */
const PATIENCE = 2;

const ejection: Ejection = {
  weightOver: 0,
  bulkOver: 0,
  fullHash: 0,
  mostValue: 0,
  first: null,
  second: null,
};
const leeway: Leeway = { spare: 0, dropped: null };

/** Repacks the load on `rig` with the entrants and without the ejected; more may drop out, up to `spare` in value. */
function repack(
  search: Search,
  load: Stowage,
  rig: Rig,
  governor: Item | null,
  entrant: Item,
  partner: Item | null,
  spare: number,
): Stowage | null {
  const { first, second } = ejection;
  const isNewRig = rig !== load.rig;
  const group = entrant.group || (partner === null ? 0 : partner.group);
  const isNewGroup = group !== 0 && group !== load.cargoGroup;
  let items: Item | null = null;
  let dropped: Item | null = null;
  let hash = ejection.fullHash;
  for (let spot = load.last; spot !== null; spot = spot.previous) {
    const item = spot.item;
    const isBarred = isNewGroup && item.group !== 0;
    if (item === governor) {
      if (isBarred) return null;
    } else if (item === first || item === second || isBarred || (isNewRig && !admits(rig, item))) {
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
  search.context.effort.work += PER_ITEM_PACKED;
  const isHopeless = first !== null && cannotFit(rig, items);
  const packed = isHopeless
    ? null
    : packTrial(search.context, rig, governor, items, leeway, isNewRig ? null : load);
  if (packed === null) search.failures[hash & SLOT_MASK] += isHopeless ? PATIENCE : 1;
  else search.failures[packed.cargoHash & SLOT_MASK] = 0;
  return packed;
}

/** Puts the repacked load in place, sends what dropped out to the pool, and tops the load up from it. */
function accept(search: Search, index: number, packed: Stowage, entrant: Item, partner: Item | null): void {
  const { loads, pool, context } = search;
  const { rig } = packed;
  search.allowance.permits += Number(loads[index].rig.governor !== null) - Number(rig.governor !== null);
  loads[index].rig.supply.left += 1;
  rig.supply.left -= 1;
  loads[index] = packed;
  let waiting = 0;
  for (let i = 0, count = pool.length; i < count; i++) {
    const item = pool[i];
    if (item === entrant || item === partner) continue;
    if (packed.cargoBulk + item.bulk > rig.area || !add(context, packed, item, PLAIN_STYLE))
      pool[waiting++] = item;
  }
  for (let item = leeway.dropped; item !== null; item = item.next) pool[waiting++] = item;
  pool.length = waiting;
  context.effort.work += PER_ITEM_VISITED * (waiting + 4);
}

/** Tries to get one or two waiting items onto a load, in exchange for items of no more value. */
export function exchange(search: Search, index: number): void {
  const { context, pool, failures } = search;
  const { effort, parameters } = context;
  const { draws } = effort;
  const load = search.loads[index];
  const at = drawPoint(effort);
  const pick = (draws[at] * pool.length) | 0;
  const entrant = pool[pick];
  let rig: Rig | null = load.rig;
  effort.work += PER_EXCHANGE;
  const mayJoin = load.cargoBulk + entrant.bulk <= rig.area && entrant.weight <= load.spareWeight;
  if (mayJoin && add(context, load, entrant, PLAIN_STYLE)) {
    pool[pick] = pool[pool.length - 1];
    pool.pop();
    return;
  }

  let governor = rig.governor === null ? null : governorOf(load);
  if (draws[at + 1] < parameters.changesRig || !admits(rig, entrant)) {
    governor = chooseGovernor(load, entrant, draws[at + 2]);
    if (governor !== null && rig.governor === null && search.allowance.permits <= 0) return;
    rig = chooseRig(context, load, entrant, governor, draws[at + 3]);
    if (rig === null) return;
  }

  const hasPartner = pool.length > 1 && draws[at + 4] < parameters.bringsPartner;
  let partner = hasPartner
    ? pool[(pick + 1 + ((draws[at + 5] * (pool.length - 1)) | 0)) % pool.length]
    : null;
  if (partner !== null && partner.group !== 0 && entrant.group !== 0 && partner.group !== entrant.group)
    partner = null;
  const payload = context.warnings === 'avoided' ? rig.cleanPayload : rig.payload;
  // A little value may be lost, which lets pieces of nearly one size change places.
  const spare = (entrant.value + (partner === null ? 0 : partner.value)) * (1 + 0.02 * draws[at + 6]);
  // Some of the free floor is always in scraps, so more must leave than the sums say.
  const scraps = rig.area > load.cargoBulk ? (rig.area - load.cargoBulk) * draws[at + 7] * 0.2 : 0;
  ejection.weightOver = load.cargoWeight + entrant.weight + (partner === null ? 0 : partner.weight) - payload;
  ejection.bulkOver =
    load.cargoBulk + entrant.bulk + (partner === null ? 0 : partner.bulk) + scraps - rig.area;
  ejection.fullHash =
    load.cargoHash -
    load.rig.emptyHash +
    rig.emptyHash +
    entrant.hash +
    (partner === null ? 0 : partner.hash);
  ejection.mostValue = spare;
  ejection.first = null;
  ejection.second = null;
  const needsRoom =
    ejection.weightOver > 0 || ejection.bulkOver > 0 || failures[ejection.fullHash & SLOT_MASK] >= PATIENCE;
  if (needsRoom && load.count <= CROWDED) {
    chooseEjected(ejection, load.last, governor, entrant, failures, PATIENCE);
    effort.work += PER_EJECTION_PAIR * (load.count * load.count + 16);
    // An entrant of twice the size of those aboard may need more than two to leave, which only the packing can choose.
    if (ejection.first === null && entrant.share * load.count < 2 * load.cargoShare) return;
    if (draws[at + 8] < parameters.leavesToPacking) ejection.first = ejection.second = null;
  }
  const packed = repack(search, load, rig, governor, entrant, partner, spare);
  if (packed !== null) accept(search, index, packed, entrant, partner);
}
