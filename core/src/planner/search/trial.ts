import { isAcceptable } from '../balance/accept';
import { startLoad, type Context } from '../context';
import { PER_ITEM_PACKED, PER_LOOK, PER_PAIR_PACKED, PER_TRIAL } from '../costs';
import { drawPoint } from '../effort';
import { fillFromFront } from '../packing/fill-from-front';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE, type Style } from '../packing/place';
import type { Rig } from '../packing/rig';
import type { Stowage } from '../packing/stowage';
import { CROWDED } from './parameters';
import { keepOneEnd, shuffled } from './queue';

/** What a trial may leave behind, and what it did. */
export interface Leeway {
  /** The value that may still be left behind. */
  spare: number;
  /** Linked by `next`. */
  dropped: Item | null;
  /** The item that the trial is for. It is packed early, and may not be left behind. */
  entrant: Item | null;
  /** Set where the items were packed, whether or not the load was then acceptable. */
  didFit: boolean;
}

export function noLeeway(): Leeway {
  return { spare: 0, dropped: null, entrant: null, didFit: false };
}

/** Trials never overlap, so they share one style, which spares an allocation each. */
const style: Style = { ...PLAIN_STYLE };

/**
 * Packs the linked items, which must be free to share a truck, in a chance order and style. It gives up as soon as more
 * is dropped than `leeway` allows, or if the load is not acceptable. `isLow` fills the floor before it stacks.
 * `parent` is the load that most of them come from, if it is on the same rig.
 */
export function packTrial(
  context: Context,
  rig: Rig,
  governor: Item | null,
  items: Item | null,
  leeway: Leeway,
  parent: Stowage | null,
  isLow = false,
): Stowage | null {
  const { effort, parameters } = context;
  const { draws } = effort;
  const at = drawPoint(effort);
  const forSpace = draws[at];
  const forGap = draws[at + 1];
  const chance = draws[at + 2];
  style.rear = chance * chance * 0.1;
  style.space = (forSpace * forSpace) / rig.floors[0].width;
  style.gap = forGap * forGap;
  style.lowRoof = isLow ? -20 * draws[at + 3] : draws[at + 3] * 8 - 2;
  style.blocks = (at & 1) === 0;
  style.outward = (at & 2) === 0;
  style.floorFirst = isLow;

  const stowage = startLoad(context, rig, governor);
  const isCrowded = parent !== null && parent.count > CROWDED;
  if (isCrowded && governor === null && draws[at + 4] < 0.7)
    items = keepOneEnd(stowage, parent, items, 2 * draws[at + 5] - 1);
  let queue = shuffled(items, draws, at + 7, parameters.widestFirst, leeway.entrant);
  if (
    rig.overhang === 0 &&
    !isLow &&
    draws[at + 6] < (isCrowded ? parameters.fillsCrowdedFromFront : parameters.fillsFromFront)
  ) {
    const turns = 1 << ((at >> 2) & 15);
    for (let floor = stowage.floors; floor !== null; floor = floor.nextSurface)
      queue = fillFromFront(stowage, floor, queue, style, turns);
  }
  let { spare } = leeway;
  for (let run = 0; queue !== null && spare >= 0; run--) {
    const item: Item = queue;
    queue = item.next;
    if (run < 1 && style.blocks) {
      run = 1;
      for (let twin = queue; twin !== null && twin.kind === item.kind; twin = twin.next) run += 1;
    }
    if (place(stowage, item, style, run)) continue;
    spare -= item === leeway.entrant ? Infinity : item.value;
    item.next = leeway.dropped;
    leeway.dropped = item;
  }
  const { count } = stowage;
  effort.work += PER_TRIAL + count * (PER_ITEM_PACKED + count * PER_PAIR_PACKED) + stowage.looks * PER_LOOK;
  leeway.didFit = spare >= 0;
  return spare >= 0 && isAcceptable(context, stowage) ? stowage : null;
}
