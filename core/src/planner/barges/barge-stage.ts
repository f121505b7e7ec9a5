import { arrange } from '../balance/arrange';
import type { Layout } from '../balance/layout';
import type { Context } from '../context';
import { isPauseDue, isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { admits } from '../packing/rig';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { fewerLoads } from '../trucks/fewer-loads';
import { bestLoad } from '../trucks/finish';
import { hasHope, placeOrOpen } from './aboard';
import { giveHardestTheirDue } from './precedence';
import { hardestFirst } from './ranking';

/** Each piece that does not fit gets this share of the work that is left, so the hardest get the most. */
const SHARE_PER_PIECE = 0.08;

export interface BargeStage {
  layouts: Layout[];
  ashore: Item[];
}

/** Goes down the ranking, and stows everything afresh before it gives up on a piece. */
function* stowInOrder(
  context: Context,
  ranking: readonly Item[],
  loads: Stowage[],
  until: number,
): Steps<Item[]> {
  const { effort } = context;
  const ashore: Item[] = [];
  for (const item of ranking) {
    if (isPauseDue(effort)) yield;
    const isTwin = item.kind === ashore[ashore.length - 1]?.kind;
    if (!isTwin && placeOrOpen(context, loads, item)) continue;
    const isWorthTrying = !isTwin && !isSpent(effort, until) && hasHope(loads, item);
    const change = { pool: [item], allowance: { own: Infinity } };
    if (!isWorthTrying || !(yield* attempt(context, loads, change, shareOf(effort, until, SHARE_PER_PIECE))))
      ashore.push(item);
  }
  return ashore;
}

/** Puts the hardest pieces to truck on the barges, and uses the fewest barges where all fit. */
export function* bargeStage(context: Context, until: number): Steps<BargeStage> {
  const { effort } = context;
  const ranking = yield* hardestFirst(context);
  const loads: Stowage[] = [];
  const stowingEnd = shareOf(effort, until, 0.85);
  let ashore = yield* stowInOrder(context, ranking, loads, stowingEnd);
  const isWaiting = (item: Item): boolean => context.rigs.some((rig) => admits(rig, item));
  if (!ashore.some(isWaiting)) {
    yield* fewerLoads(context, loads, 1, stowingEnd);
    for (let i = 0; i < loads.length; i++) {
      const limit = shareOf(effort, until, 1 / (loads.length - i));
      loads[i] = (yield* bestLoad(
        context,
        itemsAboard(loads[i]),
        [loads[i].rig],
        loads[i],
        limit,
      )) as Stowage;
    }
  }
  if (ashore.length) ashore = yield* giveHardestTheirDue(context, ranking, loads);
  const layouts: Layout[] = [];
  for (const load of loads) {
    layouts.push(arrange(context, load).layout);
    if (isPauseDue(effort)) yield;
  }
  return { layouts, ashore };
}
