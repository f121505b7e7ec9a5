import { drawPoint, type Effort } from '../effort';
import type { Floor } from '../packing/rig';
import { copyOf, gravityOfLayout, withFloor, type Layout, type Pile } from './layout';
import { momentsOf } from './reach';
import { pushApart } from './slide';

const TRIES_PER_PILE = 2;
/** A floor with more piles than this has no long lanes, and each try would cost too much. */
const MOST_PILES = 16;

/** The piles with a long one taken to the other side; null if they then do not fit. */
function withOneCrossed({ length, width }: Floor, old: readonly Pile[], effort: Effort): Pile[] | null {
  const { draws } = effort;
  const at = drawPoint(effort);
  const piles = old.map(copyOf);
  const one = piles[(draws[at] * piles.length) | 0];
  const other = piles[(draws[at + 1] * piles.length) | 0];
  const long = one.size[0] > other.size[0] ? one : other;
  const along = [0, long.at[0], length - long.size[0]][(draws[at + 2] * 3) | 0];
  long.at = [along, long.at[1] + long.size[1] / 2 > width / 2 ? -1 : width];
  effort.work += 4 + piles.length * (2 + 0.15 * piles.length);
  return pushApart(piles, 1, width) && pushApart(piles, 0, length) ? piles : null;
}

/** Reorders the piles across the deck, so that long heavy ones can lie on both sides of wide light ones. */
export function changeLanes(layout: Layout, effort: Effort): Layout {
  const level = (gravityOfLayout(layout).cargoLb * layout.rig.supply.vehicle.widthIn) / 2;
  const leanOf = (candidate: Layout): number => {
    const { least, most } = momentsOf(candidate, 1);
    return Math.max(0, least - level, level - most);
  };
  const first = leanOf(layout);
  let best = { layout, lean: first };
  layout.rig.floors.forEach((floor, i) => {
    const count = layout.floors[i].length;
    if (count < 3 || count > MOST_PILES) return;
    for (let tries = TRIES_PER_PILE * count; tries > 0 && best.lean > 0; tries--) {
      const piles = withOneCrossed(floor, best.layout.floors[i], effort);
      if (!piles) continue;
      const next = withFloor(best.layout, floor, piles);
      const lean = leanOf(next);
      if (lean <= best.lean) best = { layout: next, lean };
      effort.work += 6 + 4 * count;
    }
  });
  return best.lean < 0.98 * first ? best.layout : layout;
}
