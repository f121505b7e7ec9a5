import { settles } from '../balance/settle';
import { withWarnings, type Context } from '../context';
import { isPauseDue, isSpent, shareOf, type Steps } from '../effort';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { attempt, inPlaceOf } from '../search/attempt';

/** Takes each load that has a warning apart, to see if its pieces can ride with none on as many trucks and permits. */
export function* fewerWarnings(context: Context, loads: Stowage[], until: number): Steps {
  const { effort } = context;
  const careful = withWarnings(context, 'avoided');
  const warned: Stowage[] = [];
  for (const load of loads) {
    if (load.settledBy < 0 && !settles(load, effort)) warned.push(load);
    if (isPauseDue(effort)) yield;
  }
  for (let i = 0; i < warned.length && !isSpent(effort, until); i++) {
    // An earlier cure may have changed this load, and then it has no warning.
    const [first] = itemsAboard(warned[i]);
    const load = loads.find((other) => other.settledBy < 0 && itemsAboard(other).includes(first));
    if (!load) continue;
    const allowance = inPlaceOf(load);
    // Unless warnings are accepted, curing one comes before sparing an own truck or a permit.
    if (context.warnings === 'avoided') Object.assign(allowance, { own: Infinity, permits: Infinity });
    const limit = shareOf(effort, until, Math.max(0.1, 1 / (warned.length - i)));
    yield* attempt(careful, loads, { without: load, pool: itemsAboard(load), allowance }, limit);
  }
}
