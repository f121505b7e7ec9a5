import { PER_HOLE, PER_REPLACE } from '../costs';
import { drawPoint } from '../effort';
import type { Hole } from '../packing/hole';
import type { Item } from '../packing/item';
import type { Stowage } from '../packing/stowage';
import { commit } from './commit';
import { holesOf } from './holes';
import { refill } from './refill';
import { partnerFor, SLOT_MASK, type Search } from './search';
import { noLeeway } from './trial';

/** How many loads one move looks through. */
export const LOADS_SCANNED = 30;

/** The best hole found so far; reused, to spare an allocation a move. */
const best = { hole: null as Hole | null, cost: 0, takesPartner: false };
const leeway = noLeeway();

/** One behind the other, or side by side. `a` is known to fit alone. */
function pairFits(a: Item, b: Item, hole: Hole): boolean {
  const { holeAlong: along, holeAcross: across } = hole;
  if (b.shortSide > across || a.area + b.area > along * across || a.weight + b.weight > hole.holeWeight)
    return false;
  const aLength = a.longSide <= across && a.mayTurn ? a.shortSide : a.longSide;
  const bLength = b.longSide <= across && b.mayTurn ? b.shortSide : b.longSide;
  return (
    aLength + bLength <= along ||
    (a.shortSide + b.shortSide <= across && a.longSide <= along && b.longSide <= along)
  );
}

function takesOverTier(load: Stowage, hole: Hole, item: Item): boolean {
  return (
    item.mayCarry &&
    item.weight >= hole.tierWeight &&
    item.longSide >= hole.tierLong &&
    item.shortSide >= hole.tierShort &&
    item.height + hole.upperHeight <= hole.holeHeight &&
    item.weight - hole.held.weight <= load.spareWeight
  );
}

function failureSlot(load: Stowage, hole: Hole, entrant: Item): number {
  return (load.cargoHash + 3 * entrant.hash - hole.held.hash) & SLOT_MASK;
}

/** Sets `best` if one of the load's holes takes the entrant for less value ejected than it holds. */
function scan(load: Stowage, entrant: Item, partner: Item | null, failures: Uint8Array): boolean {
  const { weight, height, length, width, mayTurn } = entrant;
  let found = false;
  for (let hole = load.holes; hole !== null; hole = hole.nextHole) {
    const along = hole.holeAlong;
    const across = hole.holeAcross;
    if ((length > along || width > across) && (width > along || length > across || !mayTurn)) continue;
    if (weight > hole.holeWeight || height > hole.holeHeight || (hole.isOnTop && !entrant.mayRest)) continue;
    const { held } = hole;
    let cost = held.value;
    if (hole.tierWeight > 0 && !takesOverTier(load, hole, entrant)) cost += hole.upperWorth;
    let takesPartner = false;
    if (weight <= load.spareWeight && pairFits(entrant, held, hole)) cost = 0;
    else if (held.kind === entrant.kind) continue;
    else if (partner !== null && cost - partner.value < best.cost && partner.height <= hole.holeHeight) {
      takesPartner = (partner.mayRest || !hole.isOnTop) && pairFits(entrant, partner, hole);
      if (takesPartner) cost -= partner.value;
    }
    if (cost >= best.cost || failures[failureSlot(load, hole, entrant)] > 0) continue;
    best.hole = hole;
    best.cost = cost;
    best.takesPartner = takesPartner;
    found = true;
  }
  return found;
}

/**
 * Puts a waiting item, or two, in the place of the least valuable piece whose hole it fits, or beside that piece.
 * Holes are remembered, so this looks at hundreds of places for the cost of one repacking.
 */
export function replace(search: Search): void {
  const { context, pool, loads, failures } = search;
  const { effort } = context;
  const { draws } = effort;
  const at = drawPoint(effort);
  const pick = (draws[at] * pool.length) | 0;
  const entrant = pool[pick];
  const partner = partnerFor(pool, pick, draws[at + 1]);
  const group = entrant.group || (partner === null ? 0 : partner.group);
  const count = loads.length;
  let bestAt = -1;
  let looks = 0;
  best.cost = entrant.value;
  for (
    let left = count < LOADS_SCANNED ? count : LOADS_SCANNED, index = (draws[at + 2] * count) | 0;
    left > 0;
    left--
  ) {
    index = index + 1 < count ? index + 1 : 0;
    const load = loads[index];
    if (group !== 0 && load.cargoGroup !== 0 && load.cargoGroup !== group) continue;
    if (load.holesAt !== load.last) {
      load.holes = holesOf(load, effort);
      load.holesAt = load.last;
    }
    looks += load.count + 2;
    if (scan(load, entrant, partner, failures)) bestAt = index;
  }
  effort.work += PER_REPLACE + PER_HOLE * looks;
  if (bestAt < 0) return;
  const hole = best.hole as Hole;
  const second = best.takesPartner ? partner : null;
  leeway.spare = entrant.value + (second === null ? 0 : second.value);
  const packed = refill(context, loads[bestAt], hole, entrant, second, leeway);
  if (packed === null) failures[failureSlot(loads[bestAt], hole, entrant)] += 1;
  else commit(search, bestAt, packed, entrant, second, leeway.dropped);
}
