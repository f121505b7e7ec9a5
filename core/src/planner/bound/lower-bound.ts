import { OVER_GROSS, rulesOf } from '../../rules';
import type { Item } from '../packing/item';
import type { Yard } from '../yard';
import { capacityBound, sharedPayloadLb } from './capacity';
import { strangersBound } from './strangers';

/** An overweight load is one piece, so a piece that is overweight on every truck has a load to itself. */
export function ridesAlone(yard: Yard, item: Item): boolean {
  return (
    item.needsPermit &&
    rulesOf(yard.input)
      .seats(item.piece)
      .every((seat) => seat.breaks & OVER_GROSS)
  );
}

/** No plan puts these items on fewer trucks, however many own trucks there are. */
export function lowerBound(yard: Yard, items: readonly Item[]): number {
  const { limits } = yard.input;
  const sharing = items.filter((item) => !ridesAlone(yard, item));
  const trucks = rulesOf(yard.input).trucks.filter((truck) => sharedPayloadLb(truck, limits) > 0);
  yard.effort.work += items.length * 12;
  const shared = sharing.length
    ? Math.max(capacityBound(sharing, trucks, limits), strangersBound(yard, sharing))
    : 0;
  return items.length - sharing.length + shared;
}
