import { isAcceptable } from '../balance/accept';
import { isSteady } from '../balance/settle';
import { rigsForAll, type Context } from '../context';
import { PER_ITEM_PACKED } from '../costs';
import { emptyStowage, itemsAboard, restow, spotsOf, type Cargo } from '../packing/stowage';
import { packAll } from '../search/pack-all';

const PACKING_TRIES = 6;

function sizeOf({ last }: Cargo): number {
  return last === null ? 0 : last.index + 1;
}

/** The cargo less one piece of the kind, on the same truck or another broker's; null if no acceptable load is found. */
function withoutOne(context: Context, cargo: Cargo, kind: number): Cargo | null {
  const { rig } = cargo;
  const spots = spotsOf(cargo);
  // The last packed is the least likely to carry or to govern.
  const gone = spots.filter(({ item }) => item.kind === kind).pop();
  if (!gone) return null;
  context.effort.work += 2 * PER_ITEM_PACKED * spots.length;
  if (spots.length === 1 || (!gone.carries && (gone.index > 0 || rig.governor === null))) {
    const load = emptyStowage(rig, context.minSide, cargo.isCareful);
    restow(load, spots, gone);
    if ((!load.leans || isSteady(rig, load.last, context.effort)) && isAcceptable(context, load)) return load;
  }
  const rest = itemsAboard(cargo).filter((item) => item !== gone.item);
  const rigs = rigsForAll(context, rest).filter(
    (other) => other.supply === rig.supply || (rig.isBroker && other.isBroker),
  );
  let packed: Cargo | null = null;
  for (let tries = 0; !packed && rigs.length && tries < PACKING_TRIES; tries++) {
    packed = packAll(context, rigs[tries % rigs.length], rest, tries % 2 === 1);
  }
  return packed;
}

/**
 * Takes off the loads whatever they hold more of than `counts` has, by kind. Returns -1, or the place of a load that
 * could not spare a piece that no other could spare either.
 */
export function trim(context: Context, loads: Cargo[], counts: readonly number[]): number {
  const holders: number[][] = [];
  loads.forEach((load, at) => {
    for (let spot = load.last; spot !== null; spot = spot.previous) (holders[spot.item.kind] ??= []).push(at);
  });
  for (let kind = 0; kind < holders.length; kind++) {
    // The load of fewest pieces first, since it may be emptied.
    const untried = new Set(holders[kind]?.sort((a, b) => sizeOf(loads[a]) - sizeOf(loads[b]) || a - b));
    for (let surplus = (holders[kind]?.length ?? 0) - counts[kind]; surplus > 0;) {
      const [at] = untried;
      const lighter = withoutOne(context, loads[at], kind);
      if (lighter) {
        loads[at] = lighter;
        surplus -= 1;
      } else if (untried.size === 1) return at;
      else untried.delete(at);
    }
  }
  return -1;
}
