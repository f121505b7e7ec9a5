import { add, isAcceptable } from '../balance/accept';
import { allGovernedRigs, rigsFor, startLoad, type Context } from '../context';
import { PER_RIG_CONSIDERED, PER_TRIAL } from '../costs';
import type { Item } from '../packing/item';
import { PLAIN_STYLE } from '../packing/place';
import { admits, type Rig } from '../packing/rig';
import { seatFirst, type Stowage } from '../packing/stowage';

function roomierFirst(a: Rig, b: Rig): number {
  return Number(a.isBroker) - Number(b.isBroker) || b.area * b.cleanPayload - a.area * a.cleanPayload;
}

/** The item alone in the seat that a governed rig is built for; on the truck's legal rig where the seat is legal. */
export function seatedAlone(context: Context, rig: Rig, item: Item): Stowage {
  const seat = rig.governor?.seat;
  const legal = seat?.breaks === 0 && context.allRigs.find(({ supply }) => supply === rig.supply);
  context.effort.work += PER_TRIAL;
  if (!legal || !admits(legal, item)) return startLoad(context, rig, item);
  const load = startLoad(context, legal, null);
  seatFirst(load, item, seat.segment, seat.pose.rotated);
  return load;
}

function acceptableOn(context: Context, rig: Rig, item: Item, run: number): Stowage | null {
  if (rig.governor === null) {
    const load = startLoad(context, rig, null);
    return add(context, load, item, PLAIN_STYLE, run) ? load : null;
  }
  const load = seatedAlone(context, rig, item);
  return isAcceptable(context, load) ? load : null;
}

/**
 * Books a new, acceptable load for the item on the roomiest rig that is free and `isAllowed`, an own truck's if it can.
 * Before it gives up, it tries each proper seat.
 */
export function openLoad(
  context: Context,
  item: Item,
  isAllowed: (rig: Rig) => boolean = () => true,
  run = 1,
): Stowage | null {
  const firstOn = (rigs: Rig[]): Stowage | null => {
    context.effort.work += 4 * PER_RIG_CONSIDERED * (rigs.length + 2);
    for (const rig of rigs
      .filter((candidate) => candidate.supply.left > 0 && isAllowed(candidate))
      .sort(roomierFirst)) {
      const load = acceptableOn(context, rig, item, run);
      if (load) return load;
    }
    return null;
  };
  const load = firstOn(rigsFor(context, item)) ?? firstOn(allGovernedRigs(context, item));
  if (load) load.rig.supply.left -= 1;
  return load;
}
