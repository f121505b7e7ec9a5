import { leastExcess, rulesOf } from '../../rules';
import { PER_SEAT } from '../costs';
import { isPauseDue, type Steps } from '../effort';
import type { Item } from '../packing/item';
import type { Context } from '../context';

/** Excesses closer than this differ only by rounding. */
const SAME_EXCESS = 1e-9;

/** Hardest to truck first: what no truck can carry, then by permit excess, then by weight. */
export function* hardestFirst(context: Context): Steps<Item[]> {
  const rules = rulesOf(context.input);
  const ranked: { item: Item; excess: number }[] = [];
  for (const item of context.items) {
    const twin = ranked[ranked.length - 1];
    const isTwin = twin?.item.kind === item.kind;
    ranked.push({ item, excess: isTwin ? twin.excess : leastExcess(rules.seats(item.piece)) });
    context.effort.work += PER_SEAT * (isTwin ? 0.5 : 1 + rules.trucks.length);
    if (isPauseDue(context.effort)) yield;
  }
  return ranked
    .sort((a, b) =>
      Math.abs(a.excess - b.excess) > SAME_EXCESS ? b.excess - a.excess : b.item.weight - a.item.weight,
    )
    .map(({ item }) => item);
}
