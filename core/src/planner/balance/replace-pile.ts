import { copyOf, weigh, withFloor, type Layout, type Pile } from './layout';
import type { Perch } from './perches';
import { pushApart } from './slide';

function shelfWith({ shelf, pile: going, corner }: Perch, coming: Pile | null): Pile[] | null {
  const piles = shelf.piles.filter((pile) => pile !== going).map(copyOf);
  if (coming === null) return piles;
  const pile = copyOf(coming);
  piles.push(pile);
  // Just past the edge, it comes before the piles that lie on the edge now.
  pile.at = [corner[0], going || corner[1] > 0 ? corner[1] : -1];
  if (going && coming.size[0] > going.size[0]) {
    // It grows first in length, within the lane that it takes over, and then in width.
    pile.size = [coming.size[0], Math.min(going.size[1], coming.size[1])];
    if (!pushApart(piles, 0, shelf.extent[0])) return null;
    pile.size = coming.size;
  }
  return pushApart(piles, 1, shelf.extent[1]) ? piles : null;
}

/** A layout with `coming` in the place of what is on the perch; null if its neighbours cannot make room. */
export function replacePile(layout: Layout, perch: Perch, coming: Pile | null): Layout | null {
  let piles = shelfWith(perch, coming);
  if (piles === null) return null;
  for (let below = perch.shelf.below; below !== null; below = below.shelf.below) {
    const old = below.pile as Pile;
    const base = copyOf(old);
    base.above = piles;
    weigh(base);
    piles = below.shelf.piles.map((pile) => (pile === old ? base : pile));
  }
  return withFloor(layout, perch.shelf.floor, piles);
}
