import { includedUnits, type PlanInput } from '../../model';
import { rulesOf } from '../../rules';
import { arrange, evaluateLayout } from '../balance/arrange';
import { contextOf, rebook, startLoad, type Context } from '../context';
import { startEffort } from '../effort';
import { place, PLAIN_STYLE } from '../packing/place';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { SLOT_MASK, type Search } from '../search/search';

export function truckContext(input: PlanInput, seed = 1): Context {
  return contextOf(input, rulesOf(input).trucks, includedUnits(input.pieces), [], startEffort(seed));
}

/** The first unit of each marked piece, or the next one where a mark repeats. */
export function itemsMarked(context: Context, marks: string) {
  return [...marks].map((mark, i) => {
    const unitNo = [...marks.slice(0, i + 1)].filter((other) => other === mark).length;
    return context.items.find((item) => item.piece.id === mark && item.unitNo === unitNo)!;
  });
}

/** The marked pieces placed in that order on the first rig, with no thought for balance. */
export function packed(context: Context, marks: string): Stowage {
  const load = startLoad(context, context.rigs[0], null);
  for (const item of itemsMarked(context, marks)) {
    if (!place(load, item, PLAIN_STYLE, 1)) throw new Error(`${item.piece.id} does not fit`);
  }
  return load;
}

export function searchOf(context: Context, loads: string[], pool: string): Search {
  const search = {
    context,
    loads: loads.map((marks) => packed(context, marks)),
    pool: itemsMarked(context, pool),
    failures: new Uint8Array(SLOT_MASK + 1),
    allowance: { own: 0, broker: 0, permits: Infinity },
    memory: null,
    unopened: new Set<number>(),
  };
  rebook([], search.loads);
  return search;
}

export const marksOf = (items: { piece: { id: string } }[]) =>
  items
    .map(({ piece }) => piece.id)
    .sort()
    .join('');

/** Each load's marks, then the pool's. */
export const stateOf = ({ loads, pool }: Search) => [
  ...loads.map((load) => marksOf(itemsAboard(load))),
  marksOf(pool),
];

/** What the rules make of the load as it would ride. */
export const judged = (context: Context, load: Stowage) =>
  evaluateLayout(context, arrange(context, load).layout);
