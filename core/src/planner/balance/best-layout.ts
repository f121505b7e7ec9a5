import { isOver } from '../../model';
import { overallHeightIn } from '../../rules';
import { isPauseDue, isSpent, type Steps } from '../effort';
import type { Item } from '../packing/item';
import type { Rig } from '../packing/rig';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { packAll, packInOrder } from '../search/pack-all';
import { mayChangeRig, rigsForAll, type Yard } from '../yard';
import { arrange } from './arrange';
import { CG_DEMERITS, demeritsOf } from './demerits';
import { cargoOf, layoutOf, type Layout } from './layout';

/** A load with its balanced layout. */
export interface Balanced {
  cargo: Stowage;
  layout: Layout;
  demerits: number;
}

const TRIES_PER_RIG = 4;
const TRIES_TO_CURE = 3;
const MOST_IN_A_TRIAL = 400;

export function balanced(yard: Yard, stowage: Stowage): Balanced {
  const { limits } = yard.input;
  const layout = arrange(layoutOf(stowage), limits);
  yard.effort.work += 15 + stowage.count * (10 + stowage.count * 0.2);
  return { cargo: stowage, layout, demerits: demeritsOf(layout, limits) };
}

export function rebalanced(yard: Yard, layout: Layout): Balanced {
  const stowage = cargoOf(layout, yard.minSide);
  yard.effort.work += 3 + 2 * stowage.count;
  return balanced(yard, stowage);
}

function heightOn(rig: Rig, items: readonly Item[]): number {
  const governor = items.find((item) => item.kind === rig.governor?.kind);
  if (!rig.governor || !governor) return 0;
  return overallHeightIn(
    rig.supply.vehicle,
    rig.floors[rig.governor.floor].segment.heightIn + governor.height,
  );
}

/** Own trucks first; then the lowest deck if the load is over-height on all of them; then the lightest. */
function inOrderOfChoice(yard: Yard, rigs: readonly Rig[], items: readonly Item[]): Rig[] {
  const choices = rigs.map((rig) => ({ rig, heightIn: heightOn(rig, items) }));
  const alwaysOver = choices.every(({ heightIn }) => isOver(heightIn, yard.input.limits.heightIn));
  return choices
    .sort(
      (a, b) =>
        Number(a.rig.isBroker) - Number(b.rig.isBroker) ||
        (alwaysOver ? a.heightIn - b.heightIn : 0) ||
        a.rig.supply.vehicle.tareLb - b.rig.supply.vehicle.tareLb ||
        a.heightIn - b.heightIn,
    )
    .map(({ rig }) => rig);
}

/** The best balanced of a few packings on one rig, starting from `best`; null if the items never all fitted. */
export function* bestOnRig(
  yard: Yard,
  rig: Rig,
  items: readonly Item[],
  best: Balanced | null,
  until: number,
): Steps<Balanced | null> {
  for (let tries = 0; !isSpent(yard.effort, until); tries++) {
    const allowed = !best
      ? TRIES_PER_RIG
      : best.demerits >= CG_DEMERITS
        ? TRIES_TO_CURE
        : Math.floor(best.demerits);
    const isHuge = items.length > MOST_IN_A_TRIAL;
    if (tries >= allowed || (isHuge && tries > 0)) break;
    const stowage = isHuge ? yield* packInOrder(yard, rig, items) : packAll(yard, rig, items);
    const next = stowage && balanced(yard, stowage);
    if (next && (!best || next.demerits < best.demerits)) best = next;
    if (isPauseDue(yard.effort)) yield;
  }
  return best;
}

/** The load on the rig and in the packing that Stack's aims prefer: own, then balanced, then light. */
export function* bestLayout(yard: Yard, current: Balanced, until: number): Steps<Balanced> {
  if (isSpent(yard.effort, until)) return current;
  const from = current.cargo.rig;
  const items = itemsAboard(current.cargo);
  const others = rigsForAll(yard, items).filter((rig) => rig !== from && mayChangeRig(from, rig));
  let best: Balanced | null = null;
  for (const rig of inOrderOfChoice(yard, [from, ...others], items)) {
    if (best && (!best.demerits || rig.isBroker !== best.cargo.rig.isBroker)) break;
    const next = yield* bestOnRig(yard, rig, items, rig === from ? current : null, until);
    // A later rig is a worse choice, so it must spare a whole warning.
    if (next && (!best || next.demerits < best.demerits - 0.8)) best = next;
  }
  return best ?? current;
}
