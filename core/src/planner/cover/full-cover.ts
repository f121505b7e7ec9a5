import { rebook, type Context } from '../context';
import { isPauseDue, shareOf, type Steps } from '../effort';
import type { Item } from '../packing/item';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { packAll } from '../search/pack-all';
import { firstFit } from '../trucks/first-fit';
import { choosePatterns } from './choose-patterns';
import { fullPatterns } from './full-patterns';

/** This is worth trying where the fewest loads would be this full by weight, of at most so many pieces. */
const FULL = 0.995;
const MOST_PIECES_A_LOAD = 4;
/** A full load may fall short by this many times the mean. */
const SPREAD = 2;
const PACKING_TRIES = 12;

/**
 * Where the fewest loads must all be full nearly to the pound, trading pieces one at a time seldom finds them.
 * This lists the full loads and chooses among them as a set cover, and replaces `loads` if that takes no more trucks.
 */
export function* coverWithFullLoads(
  context: Context,
  loads: Stowage[],
  fewest: number,
  until: number,
): Steps {
  const { effort, rigs } = context;
  const [rig] = rigs;
  const items = loads.flatMap(itemsAboard).sort((a, b) => b.weight - a.weight || a.kind - b.kind);
  const isPlain = !context.isMixed && loads.every((load) => load.rig === rig && load.cargoGroup === 0);
  if (!isPlain || loads.length <= fewest || items.length > MOST_PIECES_A_LOAD * fewest) return;
  const weight = context.warnings === 'avoided' ? rig.cleanPayload : rig.payload;
  const spareOf = (most: number, measure: (item: Item) => number): number =>
    most - items.reduce((sum, item) => sum + measure(item), 0) / fewest;
  const [spareWeight, spareBulk] = [
    spareOf(weight, (item) => item.weight),
    spareOf(rig.area, (item) => item.bulk),
  ];
  if (spareWeight > (1 - FULL) * weight) return;

  const kinds: Item[][] = [];
  items.forEach((item, i) =>
    item.kind === items[i - 1]?.kind ? kinds[kinds.length - 1].push(item) : kinds.push([item]),
  );
  const stocks = kinds.map((twins) => ({
    weight: twins[0].weight,
    bulk: twins[0].bulk,
    count: twins.length,
  }));
  const full = { weight, bulk: rig.area, spareWeight: SPREAD * spareWeight, spareBulk: SPREAD * spareBulk };
  const patterns = yield* fullPatterns(stocks, full, effort, shareOf(effort, until, 0.4));
  if (!patterns?.length) return;

  const covering: Stowage[] = [];
  const rest: Item[] = [];
  for (const pattern of yield* choosePatterns(
    patterns,
    stocks.map(({ count }) => count),
    effort,
    until,
  )) {
    const cargo = pattern.map((kind) => kinds[kind].pop() as Item);
    let load: Stowage | null = null;
    for (let tries = 0; !load && tries < PACKING_TRIES; tries++) load = packAll(context, rig, cargo);
    if (load) covering.push(load);
    else rest.push(...cargo);
    if (isPauseDue(effort)) yield;
  }
  rebook(loads, covering);
  const stranded = yield* firstFit(
    context,
    rest.concat(...kinds).sort((a, b) => a.kind - b.kind),
    covering,
    false,
  );
  if (stranded.length || covering.length > loads.length) rebook(covering, loads);
  else loads.splice(0, loads.length, ...covering);
}
