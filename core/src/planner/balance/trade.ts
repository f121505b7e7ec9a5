import { clamp } from '../../model';
import { idealCgIn } from '../../rules';
import type { Yard } from '../yard';
import { rebalanced, type Balanced } from './best-layout';
import { demeritsAt } from './demerits';
import type { Pile } from './layout';
import { mayRestOn, perchesOf, type Perch } from './perches';
import { reachOf, type Reach } from './reach';
import { replacePile } from './replace-pile';

/** A trade that promises to spare fewer demerits than this is not worth laying out. */
const LEAST_GAIN = 0.04;
const TRADES_LAID_OUT = 2;

/** A load, with what it takes to judge a trade without laying it out. */
export interface Trader {
  load: Balanced;
  perches: Perch[];
  moments: Reach;
  /** Its demerits as `forecast` sees them. */
  standing: number;
}

function addTo(moments: Reach, perch: Perch, pile: Pile | null, sign: number): void {
  if (pile === null) return;
  const { size, centre } = pile;
  const weight = sign * pile.weight;
  moments.front += weight * (perch.front + centre[0]);
  moments.rear += weight * (perch.rear - size[0] + centre[0]);
  moments.left += weight * (perch.left + centre[1]);
  moments.right += weight * (perch.right - size[1] + centre[1]);
}

/** The least demerits that sliding can leave, given `playIn` more room to each side. */
function forecast(yard: Yard, load: Balanced, cargoLb: number, moments: Reach, playIn: number): number {
  const { limits } = yard.input;
  const { vehicle } = load.layout.rig.supply;
  const { front, rear, left, right } = moments;
  const cgFromFrontIn = clamp(idealCgIn(vehicle, cargoLb, limits), front / cargoLb, rear / cargoLb);
  const cgFromLeftIn = clamp(vehicle.widthIn / 2, left / cargoLb - playIn, right / cargoLb + playIn);
  yard.effort.work += 5;
  return demeritsAt(vehicle, { cargoLb, cgFromFrontIn, cgFromLeftIn }, limits);
}

export function traderOf(yard: Yard, load: Balanced): Trader {
  const { layout, cargo } = load;
  const moments = reachOf(layout);
  const standing = load.demerits && forecast(yard, load, cargo.cargoWeight, moments, 0);
  yard.effort.work += 12 + cargo.count * (10 + cargo.count * 0.2);
  return { load, perches: perchesOf(layout, yard.minSide), moments, standing };
}

/** The demerits that the trader would be spared with the pile of `source` on its `perch`. */
function gainOf(yard: Yard, trader: Trader, perch: Perch, source: Perch): number {
  const { load, standing } = trader;
  const cargoLb = load.cargo.cargoWeight - perch.pileWeight + source.pileWeight;
  // No load is left empty; the margin is for the rounding of sums.
  if (cargoLb <= perch.pileWeight * 1e-9) return -Infinity;
  const { front, rear, left, right } = trader.moments;
  const moments = { front, rear, left, right };
  addTo(moments, perch, perch.pile, -1);
  addTo(moments, perch, source.pile, 1);
  // A narrower pile lets those beside it move in, along its share of the floor.
  const { below, extent } = perch.shelf;
  const freedIn = below || perch.pileWidth < source.pileWidth ? 0 : perch.pileWidth - source.pileWidth;
  return standing - forecast(yard, load, cargoLb, moments, (freedIn * perch.pileLength) / extent[0]);
}

interface Trade {
  from: Perch;
  to: Perch;
  gain: number;
}

/** The swaps and gifts of piles that should help `ours` by more than they harm `theirs`, best first. */
function promisingTrades(yard: Yard, ours: Trader, theirs: Trader): Trade[] {
  const most = theirs.load.cargo.rig.payload - theirs.load.cargo.cargoWeight;
  const least = ours.load.cargo.cargoWeight - ours.load.cargo.rig.payload;
  const { perches } = theirs;
  const count = perches.length;
  const trades: Trade[] = [];
  for (const from of ours.perches) {
    const { pileLength, pileWidth, pileWeight, longest, widest } = from;
    for (let i = 0; i < count; i++) {
      const to = perches[i];
      if (pileLength > to.longest || to.pileLength > longest) continue;
      if (pileWidth > to.widest || to.pileWidth > widest) continue;
      const moved = pileWeight - to.pileWeight;
      if (moved === 0 || moved > most || moved < least) continue;
      if (!mayRestOn(from, to) || !mayRestOn(to, from)) continue;
      let gain = gainOf(yard, ours, from, to);
      if (gain >= LEAST_GAIN) gain += gainOf(yard, theirs, to, from);
      if (gain >= LEAST_GAIN) trades.push({ from, to, gain });
    }
  }
  yard.effort.work += 2 + ours.perches.length * (0.2 + 0.06 * count);
  return trades.sort((a, b) => b.gain - a.gain);
}

/** The two loads after a trade that leaves them better balanced; null if none is found. */
export function trade(yard: Yard, ours: Trader, theirs: Trader): [Balanced, Balanced] | null {
  for (const { from, to } of promisingTrades(yard, ours, theirs).slice(0, TRADES_LAID_OUT)) {
    yard.effort.work += 10 + 4 * (from.shelf.piles.length + to.shelf.piles.length);
    const theirLayout = replacePile(theirs.load.layout, to, from.pile);
    const ourLayout = theirLayout && replacePile(ours.load.layout, from, to.pile);
    if (!theirLayout || !ourLayout) continue;
    const before = ours.load.demerits + theirs.load.demerits;
    const load = rebalanced(yard, ourLayout);
    if (load.demerits >= ours.load.demerits) continue;
    const other = rebalanced(yard, theirLayout);
    if (load.demerits + other.demerits < before - 1e-6) return [load, other];
  }
  return null;
}
