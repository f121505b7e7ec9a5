import { PER_ITEM_VISITED, PER_SWEEP } from '../costs';
import { recombine } from '../cover/recombine';
import { isPauseDue, isSpent, random, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { exchange } from './exchange';
import { gather } from './gather';
import { open } from './open';
import { refresh } from './refresh';
import { LOADS_SCANNED, replace } from './replace';
import type { Search } from './search';

/** An item gains this much faster for each sweep that it has waited without a break. */
const IMPATIENCE = 0.1;
/** What a waiting item gains for good each sweep, as a share of its size. */
const LEARNING = 0.001;
/** This much of the gain goes by the job's mean size and not the item's own, so that a small item does not wait for ever. */
const GAIN_BY_MEAN = 0.5;
/** Every so many sweeps, values fall this much of the way back. */
const SWEEPS_PER_FADE = 20;
const FADE = 0.05;
/** After this much work the table of failures is too full to tell one set from another. */
const WORK_PER_FORGETTING = 400_000;
/** Recombining gets this share of the work that was done before it. */
const SHARE_TO_RECOMBINE = 0.28;
/** Loads of more pieces than this seldom complement each other. */
const MOST_RECOMBINED = 12;
/** A larger pool gets no more replacements a sweep. */
const MOST_REPLACED = 10;

/** A few loads of plain cargo pack tightest when little is given up at a time. */
function gainFor({ loads, context }: Search): number {
  const scale = context.isMixed ? 1 : Math.min(1, loads.length / 11);
  return context.parameters.gain * scale * scale;
}

/** Where a sweep has got to, and the moves that it owes. */
interface Sweep {
  index: number;
  replaces: number;
  gathers: number;
}

function sweepOn(search: Search, sweep: Sweep, until: number): void {
  const { loads, pool } = search;
  const { effort, parameters } = search.context;
  const count = loads.length;
  const replacesPerItem = parameters.replaces / (count < LOADS_SCANNED ? count : LOADS_SCANNED);
  let { index, replaces, gathers } = sweep;
  for (; index < count && pool.length > 0 && effort.work < until; index++) {
    if (parameters.refreshes === 0 || random(effort) >= parameters.refreshes || !refresh(search, index))
      exchange(search, index);
    replaces += replacesPerItem * (pool.length < MOST_REPLACED ? pool.length : MOST_REPLACED);
    for (; replaces >= 1 && pool.length > 0 && effort.work < until; replaces--) replace(search);
    for (gathers += parameters.gathers; gathers >= 1; gathers--) gather(search);
  }
  sweep.index = index;
  sweep.replaces = replaces;
  sweep.gathers = gathers;
}

/** Works the pool into the loads. What stays in the pool gains value each sweep, until it outbids something aboard. */
export function* absorb(search: Search, items: readonly Item[], until: number): Steps<boolean> {
  const { loads, pool } = search;
  const { effort, parameters } = search.context;
  const sweep: Sweep = { index: 0, replaces: 0, gathers: 0 };
  let forgetAt = effort.work + WORK_PER_FORGETTING;
  let sweeps = 0;
  let recombineAt = effort.work + parameters.recombinesAfter;
  let meanShare = 0;
  for (const item of items) {
    item.value = item.worth + parameters.keepsValue * (item.value - item.worth);
    item.waitingSince = item.lastWaited = -1;
    meanShare += item.share / items.length;
  }
  open(search);
  const gain = gainFor(search);
  while (pool.length && loads.length && !isSpent(effort, until)) {
    if (isPauseDue(effort)) yield;
    sweepOn(search, sweep, until < effort.pauseAt ? until : effort.pauseAt);
    if (sweep.index < loads.length) continue;
    sweep.index = 0;
    for (const item of pool) {
      if (item.lastWaited !== sweeps - 1) item.waitingSince = sweeps;
      item.lastWaited = sweeps;
      if (parameters.learnsWorth) item.worth += LEARNING * item.share;
      const size = item.share + GAIN_BY_MEAN * (meanShare - item.share);
      item.value += gain * size * (1 + IMPATIENCE * (sweeps - item.waitingSince));
    }
    effort.work += PER_SWEEP + PER_ITEM_VISITED * pool.length;
    if (search.allowance.own + search.allowance.broker > 0) open(search);
    if (
      search.memory !== null &&
      items.length <= MOST_RECOMBINED * loads.length &&
      effort.work > recombineAt &&
      pool.length
    ) {
      yield* recombine(
        search,
        search.memory,
        items,
        Math.min(until - effort.work, SHARE_TO_RECOMBINE * parameters.recombinesAfter),
      );
      recombineAt = effort.work + parameters.recombinesAfter;
    }
    if (++sweeps % SWEEPS_PER_FADE) continue;
    for (const item of items) item.value += (item.worth - item.value) * FADE;
    effort.work += (PER_ITEM_VISITED * items.length) / 2;
    if (effort.work < forgetAt) continue;
    search.failures.fill(0);
    forgetAt = effort.work + WORK_PER_FORGETTING;
  }
  return !pool.length;
}
