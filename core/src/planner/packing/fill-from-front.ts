import type { Item } from './item';
import { findSlotOn, slot, type Style } from './place';
import type { Space } from './spaces';
import { occupy, type Stowage, type Surface } from './stowage';

/** Edges closer than this are flush. */
const FLUSH = 0.02;

/** The foremost space of a floor, and how far back the cargo reaches on its higher and its lower side. */
const notch = { hugsLeft: true, highSide: 0, lowSide: 0 };

function findNotch(spaces: Space): Space {
  let front = spaces;
  for (let space = spaces.next; space !== null; space = space.next) {
    if (space.x0 < front.x0 || (space.x0 === front.x0 && space.y1 - space.y0 < front.y1 - front.y0))
      front = space;
  }
  const { x0, y0, x1, y1 } = front;
  let left = x1;
  let right = x1;
  for (let space: Space | null = spaces; space !== null; space = space.next) {
    if (space.x0 < left && space.y0 < y0 && space.y1 > y0) left = space.x0;
    if (space.x0 < right && space.y1 > y1 && space.y0 < y1) right = space.x0;
  }
  notch.hugsLeft = left >= right;
  notch.highSide = (left >= right ? left : right) - x0;
  notch.lowSide = (left >= right ? right : left) - x0;
  return front;
}

function discard(surface: Surface, space: Space): void {
  if (surface.spaces === space) surface.spaces = space.next;
  for (let before = surface.spaces; before !== null; before = before.next)
    if (before.next === space) before.next = space.next;
}

/** Stacks whatever of the queue fits on the tops that have come since `oldTops`. Returns the rest. */
function stackUp(stowage: Stowage, oldTops: Surface | null, queue: Item | null, style: Style): Item | null {
  let before: Item | null = null;
  for (let item = queue; item !== null; item = item.next) {
    const mayStack = item.mayRest && item.weight <= stowage.spareWeight;
    if (!mayStack || !findSlotOn(stowage, stowage.tops, oldTops, item, style, 1)) {
      before = item;
      continue;
    }
    occupy(stowage, item, slot.surface as Surface, slot.x, slot.y, slot.turned);
    if (before === null) queue = item.next;
    else before.next = item.next;
  }
  return queue;
}

/**
 * The other way round from `place`: takes the floor's foremost space and finds the item that fits it best, which packs
 * many small pieces more tightly. `turns` picks which way each item is tried first. The items must be free to share a truck.
 * Returns what is left of the queue.
 */
export function fillFromFront(
  stowage: Stowage,
  floor: Surface,
  queue: Item | null,
  style: Style,
  turns: number,
): Item | null {
  const { headroom } = floor;
  const flush = FLUSH;
  let sliver = Infinity;
  for (let item = queue; item !== null; item = item.next)
    if (item.shortSide < sliver) sliver = item.shortSide;
  while (queue !== null && floor.spaces !== null) {
    const space = findNotch(floor.spaces);
    const { highSide, lowSide } = notch;
    const along = space.x1 - space.x0;
    const across = space.y1 - space.y0;
    const { spareWeight } = stowage;
    const sizeWorth = 3 / queue.priority;
    let looks = 7 + stowage.count * 0.5;
    let best: Item | null = null;
    let beforeBest: Item | null = null;
    let bestFit = -Infinity;
    let turned = false;
    for (
      let item: Item | null = queue, before: Item | null = null;
      item !== null;
      before = item, item = item.next
    ) {
      looks += 1;
      const worth = sizeWorth * item.priority;
      // The queue is in falling order, so nothing later can make up for its size by fitting well.
      if (worth + 4 <= bestFit) break;
      if (
        item.shortSide > across ||
        item.shortSide > along ||
        item.height > headroom ||
        item.weight > spareWeight
      )
        continue;
      const { length: itemLength, width: itemWidth } = item;
      for (let way = 0, turn = (item.hash & turns) !== 0; way < 2; way++, turn = !turn) {
        const length = turn ? itemWidth : itemLength;
        const width = turn ? itemLength : itemWidth;
        const behind = along - length;
        const beside = across - width;
        if (behind < 0 || beside < 0 || (turn && !item.mayTurn)) continue;
        // Each flush edge earns points, and a strip too narrow for any item loses some.
        let fit = worth;
        if (beside < flush) fit += length - lowSide < flush && lowSide - length < flush ? 3 : 2;
        else if (beside < sliver) fit -= (1.5 * beside) / width;
        if (length - highSide < flush && highSide - length < flush) fit += 1;
        else if (behind < sliver) fit -= (1.5 * behind) / length;
        if (fit <= bestFit) continue;
        bestFit = fit;
        best = item;
        beforeBest = before;
        turned = turn;
      }
    }
    stowage.looks += looks;
    if (best === null) {
      discard(floor, space);
      continue;
    }
    if (beforeBest === null) queue = best.next;
    else beforeBest.next = best.next;
    const oldTops = stowage.tops;
    const rightmost = space.y1 - (turned ? best.length : best.width) - 1e-9;
    occupy(
      stowage,
      best,
      floor,
      space.x0,
      notch.hugsLeft || rightmost < space.y0 ? space.y0 : rightmost,
      turned,
    );
    if (stowage.tops !== oldTops) queue = stackUp(stowage, oldTops, queue, style);
  }
  return queue;
}
