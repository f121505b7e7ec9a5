import { drawPoint } from '../effort';
import { fillFromFront } from '../packing/fill-from-front';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE, type Style } from '../packing/place';
import type { Rig } from '../packing/rig';
import { startStowage, type Stowage } from '../packing/stowage';
import type { Yard } from '../yard';
import { keepOneEnd, shuffled } from './queue';

/** A load of more pieces than this is crowded, and is often repacked only in part. */
export const CROWDED = 10;

/** What a trial may leave behind, and what it did. */
export interface Leeway {
  /** The value that may still be left behind. */
  spare: number;
  /** Linked by `next`. */
  dropped: Item | null;
}

/** Trials never overlap, so they share one style, which spares an allocation each. */
const style: Style = { ...PLAIN_STYLE };

/**
 * Packs the linked items in a chance order and style, and gives up as soon as more is dropped than `leeway` allows.
 * `parent` is the load that most of them come from, if it is on the same rig.
 */
export function packTrial(
  yard: Yard,
  rig: Rig,
  governor: Item | null,
  items: Item | null,
  leeway: Leeway,
  parent: Stowage | null,
): Stowage | null {
  const { effort, habits } = yard;
  const { draws } = effort;
  const at = drawPoint(effort);
  const forSpace = draws[at];
  const forGap = draws[at + 1];
  const chance = draws[at + 2];
  style.rear = chance * chance * 0.1;
  style.space = (forSpace * forSpace) / rig.floors[0].width;
  style.gap = forGap * forGap;
  style.lowRoof = draws[at + 3] * 8 - 2;
  style.blocks = (at & 1) === 0;
  style.outward = (at & 2) === 0;

  const stowage = startStowage(rig, governor, yard.minSide);
  const isCrowded = parent !== null && parent.count > CROWDED;
  if (isCrowded && governor === null && draws[at + 4] < 0.7)
    items = keepOneEnd(stowage, parent, items, 2 * draws[at + 5] - 1);
  let queue = shuffled(items, draws, at + 7, habits.widestFirst);
  if (rig.overhang === 0 && draws[at + 6] < (isCrowded ? habits.fillsCrowdedFromFront : 0.3)) {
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
    spare -= item.value;
    item.next = leeway.dropped;
    leeway.dropped = item;
  }
  effort.work += 6 + stowage.count * (2.6 + stowage.count * 0.04) + stowage.looks * 0.33;
  return spare >= 0 ? stowage : null;
}
