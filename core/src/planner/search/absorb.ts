import { PER_ITEM_VISITED, PER_SWEEP } from '../costs';
import { isPauseDue, isSpent, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { exchange } from './exchange';
import { gather } from './gather';
import { open } from './open';
import type { Search } from './search';

/** An item gains this much faster for each sweep that it has waited without a break. */
const IMPATIENCE = 0.1;
/** Every so many sweeps, values fall this much of the way back. */
const SWEEPS_PER_FADE = 20;
const FADE = 0.1;
/** After this much work the table of failures is too full to tell one set from another. */
const WORK_PER_FORGETTING = 1_000_000;

/**
 * What a waiting item gains each sweep, as a share of its size. A few loads of plain cargo pack tightest when little
 * is given up at a time; a few loads of mixed cargo get stuck unless they are shaken harder.
 */
function gainFor({ loads, context }: Search): number {
  if (context.isMixed) return 0.05 * Math.min(2, Math.max(1, 30 / loads.length));
  const scale = Math.min(1, loads.length / 11);
  return 0.05 * scale * scale;
}

function sweepFrom(search: Search, from: number, until: number): number {
  const { loads, pool } = search;
  const { effort } = search.context;
  let index = from;
  for (const count = loads.length; index < count && pool.length > 0 && effort.work < until; index++) {
    exchange(search, index);
    gather(search);
    if (index & 1) gather(search);
  }
  return index;
}

/** Works the pool into the loads. What stays in the pool gains value each sweep, until it outbids something aboard. */
export function* absorb(search: Search, items: readonly Item[], until: number): Steps<boolean> {
  const { loads, pool } = search;
  const { effort, parameters } = search.context;
  const gain = gainFor(search);
  let forgetAt = effort.work + WORK_PER_FORGETTING;
  let sweeps = 0;
  let index = 0;
  for (const item of items) {
    item.value = item.worth + parameters.keepsValue * (item.value - item.worth);
    item.waitingSince = item.lastWaited = -1;
  }
  open(search);
  while (pool.length && loads.length && !isSpent(effort, until)) {
    if (isPauseDue(effort)) yield;
    index = sweepFrom(search, index, until < effort.pauseAt ? until : effort.pauseAt);
    if (index < loads.length) continue;
    index = 0;
    for (const item of pool) {
      if (item.lastWaited !== sweeps - 1) item.waitingSince = sweeps;
      item.lastWaited = sweeps;
      item.value += gain * item.share * (1 + IMPATIENCE * (sweeps - item.waitingSince));
    }
    effort.work += PER_SWEEP + PER_ITEM_VISITED * pool.length;
    if (search.allowance.own + search.allowance.broker > 0) open(search);
    if (++sweeps % SWEEPS_PER_FADE) continue;
    for (const item of items) item.value += (item.worth - item.value) * FADE;
    effort.work += (PER_ITEM_VISITED * items.length) / 2;
    if (effort.work < forgetAt) continue;
    search.failures.fill(0);
    forgetAt = effort.work + WORK_PER_FORGETTING;
  }
  return !pool.length;
}
