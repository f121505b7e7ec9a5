import { addEitherSide } from '../balance/accept';
import { allGovernedRigs, type Context } from '../context';
import { PER_ITEM_VISITED } from '../costs';
import { isPauseDue, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import type { Stowage } from '../packing/stowage';
import { openLoad, seatedAlone } from '../search/open-load';

/** A piece that has a warning in every free seat still rides, alone. */
function openWarned(context: Context, item: Item): Stowage | null {
  const free = allGovernedRigs(context, item).filter(({ supply }) => supply.left > 0);
  const rig = free.find(({ isBroker }) => isBroker) ?? free[0];
  if (!rig) return null;
  rig.supply.left -= 1;
  return seatedAlone(context, rig, item);
}

/** First-fit decreasing by footprint. Adds to `loads`, and returns the items that found no place. */
export function* firstFit(
  context: Context,
  items: readonly Item[],
  loads: Stowage[],
  mayWarn = true,
): Steps<Item[]> {
  const { effort } = context;
  // Permit pieces go first, since each sets its load's allowance.
  const queue = [...items.filter((item) => item.needsPermit), ...items.filter((item) => !item.needsPermit)];
  const stranded: Item[] = [];
  let at = 0;
  let runEnd = 0;
  for (let i = 0; i < queue.length; i++) {
    const item = queue[i];
    // A twin need not try the loads that refused the piece before it.
    if (i === runEnd) at = 0;
    while (queue[runEnd]?.kind === item.kind) runEnd += 1;
    const from = at;
    while (
      at < loads.length &&
      (item.weight > loads[at].spareWeight ||
        !addEitherSide(context, loads[at], item, PLAIN_STYLE, runEnd - i))
    )
      at += 1;
    effort.work += PER_ITEM_VISITED * (30 + at - from);
    if (at === loads.length) {
      const load =
        openLoad(context, item, undefined, runEnd - i) ?? (mayWarn ? openWarned(context, item) : null);
      if (load) loads.push(load);
      else stranded.push(item);
    }
    if (isPauseDue(effort)) yield;
  }
  return stranded;
}
