import { allGovernedRigs, rigsFor, withWarnings, type Context } from '../context';
import { isSpent, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { emptyStowage, itemsAboard, restowed, spotsOf, type Stowage } from '../packing/stowage';
import { attempt } from '../search/attempt';
import { firstFit } from './first-fit';

const ANY_OWN = { own: Infinity };
/** Of the work that is left, for each try. */
const SHARE_PER_TRY = 0.12;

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

/** Leaves a large piece behind wherever two stranded ones can ride in its place. */
function* tradeOneForTwo(context: Context, loads: Stowage[], stranded: Item[], until: number): Steps<Item[]> {
  const { effort } = context;
  const tried = new Set<number>();
  while (stranded.length > 1 && !isSpent(effort, until)) {
    const [largest] = loads
      .flatMap(itemsAboard)
      .filter(({ kind }) => !tried.has(kind))
      .sort((a, b) => b.share - a.share);
    if (!largest) break;
    const without = loads.find((load) => itemsAboard(load).includes(largest)) as Stowage;
    const coming = stranded.filter(({ kind }) => kind !== largest.kind).slice(0, 2);
    const pool = [...itemsAboard(without).filter((item) => item !== largest), ...coming];
    const isTraded =
      coming.length === 2 &&
      (yield* attempt(
        context,
        loads,
        { without, pool, allowance: ANY_OWN },
        shareOf(effort, until, SHARE_PER_TRY),
      ));
    if (!isTraded) {
      tried.add(largest.kind);
      continue;
    }
    const waiting = [...stranded.filter((item) => !coming.includes(item)), largest];
    stranded = (yield* firstFit(context, waiting, loads, false)).sort((a, b) => a.share - b.share);
  }
  return stranded;
}

function loosened(context: Context, load: Stowage): Stowage {
  const copy = restowed(emptyStowage(load.rig, context.minSide, false), spotsOf(load));
  copy.settledBy = load.settledBy;
  return copy;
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
    if (stranded.length) loads.splice(0, loads.length, ...loads.map((load) => loosened(context, load)));
  }
  stranded = yield* firstFit(lenient, stranded, loads);
  stranded = yield* makeRoom(lenient, loads, stranded, shareOf(effort, until, 0.5));
  stranded = yield* tradeOneForTwo(lenient, loads, stranded, shareOf(effort, until, 0.7));
  return [...hopeless, ...(yield* makeRoom(lenient, loads, stranded, until))];
}
