import { allGovernedRigs, rigsFor, withWarnings, type Context } from '../context';
import { isSpent, random, shareOf, type Effort, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, reopen, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { firstFit } from './first-fit';

const ANY_OWN = { own: Infinity };
/** Of the work that is left, for each try. */
const SHARE_PER_TRY = 0.12;
/** A trade's work for each load, and how many may gain nothing before trading stops. */
const WORK_PER_TRADE = 600;
const MOST_MISSES = 150;

/** Tries to make room for each stranded piece, smallest first, on the own trucks in use or idle. */
function* makeRoom(
  context: Context,
  loads: Stowage[],
  stranded: readonly Item[],
  until: number,
): Steps<Item[]> {
  const { effort } = context;
  const left: Item[] = [];
  const share = Math.max(SHARE_PER_TRY, 1 / new Set(stranded.map(({ kind }) => kind)).size);
  for (const item of [...stranded].sort((a, b) => a.share - b.share)) {
    const isWorthTrying = !isSpent(effort, until) && item.kind !== left[left.length - 1]?.kind;
    const change = { pool: [item], allowance: ANY_OWN };
    if (!isWorthTrying || !(yield* attempt(context, loads, change, shareOf(effort, until, share))))
      left.push(item);
  }
  return left;
}

/** One of the items, which are smallest first; more likely a small one. */
function likelySmall(items: readonly Item[], effort: Effort): Item {
  return items[Math.floor(random(effort) * random(effort) * items.length)];
}

/** Leaves pieces behind wherever more can ride in their place, and trades like for like to get there. */
function* tradeForMore(context: Context, loads: Stowage[], stranded: Item[], until: number): Steps<Item[]> {
  const { effort } = context;
  const smallestFirst = (a: Item, b: Item): number => a.share - b.share || a.kind - b.kind;
  for (
    let misses = 0;
    stranded.length > 1 && loads.length && misses < MOST_MISSES && !isSpent(effort, until);
    misses++
  ) {
    const without = loads[Math.floor(random(effort) * loads.length)];
    const cargo = itemsAboard(without);
    const going = likelySmall(cargo.sort(smallestFirst).reverse(), effort);
    stranded.sort(smallestFirst);
    const coming = [...new Set([likelySmall(stranded, effort), likelySmall(stranded, effort)])];
    if (coming.length === 1 && coming[0].share >= going.share && random(effort) < 0.5) continue;
    const change = {
      without,
      pool: [...cargo.filter((item) => item !== going), ...coming],
      allowance: ANY_OWN,
    };
    if (
      !(yield* attempt(context, loads, change, Math.min(until, effort.work + WORK_PER_TRADE * loads.length)))
    )
      continue;
    const before = stranded.length;
    stranded = yield* firstFit(
      context,
      [...stranded.filter((item) => !coming.includes(item)), going],
      loads,
      false,
    );
    if (stranded.length < before) misses = 0;
  }
  return stranded;
}

/**
 * Loads the pieces that no broker can take on the own trucks, and returns those that find no place.
 * Placing them is the first aim, so a warning is accepted where it places more.
 */
export function* placeMost(
  context: Context,
  items: readonly Item[],
  loads: Stowage[],
  until: number,
): Steps<Item[]> {
  const { effort } = context;
  const hasSeat = (item: Item): boolean =>
    rigsFor(context, item).length > 0 || allGovernedRigs(context, item).length > 0;
  const hopeless = items.filter((item) => !hasSeat(item));
  let stranded = yield* firstFit(context, items.filter(hasSeat), loads);
  if (!stranded.length) return hopeless;
  const lenient = context.warnings === 'avoided' ? withWarnings(context, 'acceptedWithoutBroker') : context;
  if (lenient !== context) {
    stranded = yield* makeRoom(context, loads, stranded, shareOf(effort, until, 0.3));
    if (stranded.length)
      loads.splice(0, loads.length, ...loads.map((load) => reopen(load, context.minSide, false)));
  }
  stranded = yield* firstFit(lenient, stranded, loads);
  stranded = yield* makeRoom(lenient, loads, stranded, shareOf(effort, until, 0.5));
  stranded = yield* tradeForMore(lenient, loads, stranded, shareOf(effort, until, 0.7));
  return [...hopeless, ...(yield* makeRoom(lenient, loads, stranded, until))];
}
