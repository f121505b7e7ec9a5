import { DRAW_MASK } from '../effort';
import type { Item } from '../packing/item';
import { occupy, surfaceOf, type Stowage } from '../packing/stowage';

/** The favoured item is queued as if it were up to this much larger again. */
const MOST_FAVOUR = 2;

/** Relinks the items, largest first by one of five measures, with noise that keeps identical pieces together. */
export function shuffled(
  items: Item | null,
  draws: number[],
  at: number,
  widestFirst: number,
  favoured: Item | null,
): Item | null {
  const measure = draws[at];
  const byWidth = (measure * 100) % 1 < widestFirst;
  const noise = draws[at + 1] * 0.5;
  const stride = (draws[at + 2] * 512) | 1;
  const mask = DRAW_MASK;
  let head: Item | null = null;
  while (items !== null) {
    const item: Item = items;
    items = item.next;
    let size = item.area;
    if (byWidth) size *= item.shortSide;
    else if (measure < 0.4) size = item.value;
    else if (measure < 0.5) size = item.longSide * item.longSide;
    else if (measure < 0.7) size *= item.weight;
    if (item === favoured) size *= 1 + MOST_FAVOUR * draws[at + 3];
    const priority = size * (1 + noise * draws[(at + stride * item.kind) & mask]);
    item.priority = priority;
    if (head === null || head.priority <= priority) {
      item.next = head;
      head = item;
      continue;
    }
    let before: Item = head;
    while (before.next !== null && before.next.priority > priority) before = before.next;
    item.next = before.next;
    before.next = item;
  }
  return head;
}

/**
 * Leaves the items at one end of the parent's floors where they are, since a tight packing is hard to find again, and
 * returns the rest. `cut` is the share of the length kept at the front or, if negative, given up there.
 */
export function keepOneEnd(stowage: Stowage, parent: Stowage, items: Item | null, cut: number): Item | null {
  // Until the queue is shuffled, priority only marks the items that still need a place.
  for (let spot = parent.last; spot !== null; spot = spot.previous) spot.item.priority = 0;
  for (let item = items; item !== null; item = item.next) item.priority = 1;
  for (let spot = parent.last; spot !== null; spot = spot.previous) {
    const { item } = spot;
    if (item.priority === 0 || spot.below !== null) continue;
    const { x, length, segment } = spot.surface.floor;
    if (cut > 0 ? spot.rear > x + cut * length : spot.front < x - cut * length) continue;
    if (item.weight > stowage.spareWeight) continue;
    occupy(stowage, item, surfaceOf(stowage, segment), spot.front, spot.left, spot.turned);
    item.priority = 0;
  }
  let rest: Item | null = null;
  while (items !== null) {
    const item: Item = items;
    items = item.next;
    if (item.priority === 0) continue;
    item.next = rest;
    rest = item;
  }
  return rest;
}
