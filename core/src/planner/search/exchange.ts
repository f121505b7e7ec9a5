import { add } from '../balance/accept';
import { PER_EJECTION_PAIR, PER_EXCHANGE, PER_ITEM_PACKED } from '../costs';
import { remember } from '../cover/memory';
import { drawPoint } from '../effort';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import { admits, type Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { cannotFit } from './cannot-fit';
import { chooseGovernor, chooseRig, governorOf } from './choose-rig';
import { commit } from './commit';
import { chooseEjected, type Ejection } from './ejection';
import { CROWDED } from './parameters';
import { partnerFor, SLOT_MASK, type Search } from './search';
import { noLeeway, packTrial } from './trial';

/** A set of items is given up after failing this often. */
const PATIENCE = 3;
/** Repacking seldom makes room with nothing ejected, so it is mostly not tried. */
const SKIPS_INSERTION = 0.9;

const ejection: Ejection = {
  weightOver: 0,
  bulkOver: 0,
  fullHash: 0,
  mostValue: 0,
  first: null,
  second: null,
};
const leeway = noLeeway();

/** Repacks the load on `rig` with the entrants and without the ejected; more may drop out, up to `spare` in value. */
function repack(
  search: Search,
  load: Stowage,
  rig: Rig,
  governor: Item | null,
  entrant: Item,
  partner: Item | null,
  spare: number,
  isLow: boolean,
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
  leeway.entrant = entrant;
  leeway.dropped = dropped;
  search.context.effort.work += PER_ITEM_PACKED;
  const isHopeless = first !== null && cannotFit(rig, items);
  const packed = isHopeless
    ? null
    : packTrial(search.context, rig, governor, items, leeway, isNewRig ? null : load, isLow);
  if (packed === null) search.failures[hash & SLOT_MASK] += isHopeless ? PATIENCE : 1;
  else search.failures[packed.cargoHash & SLOT_MASK] = 0;
  return packed;
}

function hasAnyWorthUpTo(load: Stowage, value: number): boolean {
  let spot = load.last;
  while (spot !== null && spot.item.value > value) spot = spot.previous;
  return spot !== null;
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
    remember(search, load);
    return;
  }

  let governor = rig.governor === null ? null : governorOf(load);
  if (draws[at + 1] < parameters.changesRig || !admits(rig, entrant)) {
    governor = chooseGovernor(load, entrant, draws[at + 2]);
    if (governor !== null && rig.governor === null && search.allowance.permits <= 0) return;
    rig = chooseRig(context, load, entrant, governor, draws[at + 3]);
    if (rig === null) return;
  }

  const partner = draws[at + 4] < parameters.bringsPartner ? partnerFor(pool, pick, draws[at + 5]) : null;
  const payload = context.warnings === 'avoided' ? rig.cleanPayload : rig.payload;
  const spare =
    (entrant.value + (partner === null ? 0 : partner.value)) * (1 + parameters.mostLoss * draws[at + 6]);
  if (rig === load.rig && draws[at + 9] < SKIPS_INSERTION && !hasAnyWorthUpTo(load, spare)) return;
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
  leeway.didFit = false;
  let packed = repack(search, load, rig, governor, entrant, partner, spare, false);
  // Pieces that fit but do not balance may do so unstacked, where they can go to both ends.
  if (packed === null && leeway.didFit)
    packed = repack(search, load, rig, governor, entrant, partner, spare, true);
  if (packed !== null) commit(search, index, packed, entrant, partner, leeway.dropped);
}
