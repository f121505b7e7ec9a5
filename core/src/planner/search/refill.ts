import { isAcceptable } from '../balance/accept';
import { layoutOf } from '../balance/layout';
import { isSteady } from '../balance/settle';
import type { Context } from '../context';
import { PER_ITEM_PACKED, PER_LOOK, PER_TRIAL } from '../costs';
import { drawPoint } from '../effort';
import type { Hole } from '../packing/hole';
import type { Item } from '../packing/item';
import { place, PLAIN_STYLE, type Style } from '../packing/place';
import { emptyStowage, restow, type Stowage } from '../packing/stowage';
import { pushAway } from './holes';
import type { Leeway } from './trial';

/** Turns each piece to take the least length, which leaves the rest of the hole in one piece. */
const SHORT_STYLE: Style = { ...PLAIN_STYLE, rear: 1 };

/**
 * The load with a hole opened and filled: by the entrant and its partner, then by what the hole's piece carried, then by
 * that piece. The others keep their order. Null if more is left over than `leeway` allows, or the load is not acceptable.
 */
export function refill(
  context: Context,
  load: Stowage,
  hole: Hole,
  entrant: Item,
  partner: Item | null,
  leeway: Leeway,
): Stowage | null {
  const { effort } = context;
  const layout = layoutOf(load, effort);
  const gone = layout.blocks[hole.heldAt];
  const across = gone.right - gone.left;
  const needsWidth = entrant.shortSide > across || entrant.longSide > hole.holeAlong || !entrant.mayTurn;
  pushAway(layout, gone, true);
  if (needsWidth || drawPoint(effort) & 1) pushAway(layout, gone, false);
  const packed = emptyStowage(load.rig, context.minSide, context.warnings === 'avoided');
  const loose = restow(packed, layout.blocks, gone);

  const first = partner !== null && partner.area > entrant.area ? partner : entrant;
  const second = first === entrant ? partner : entrant;
  const isIn =
    place(packed, first, SHORT_STYLE, 1) && (second === null || place(packed, second, SHORT_STYLE, 1));
  let spare = isIn ? leeway.spare : -1;
  leeway.dropped = null;
  for (let i = 1; i <= loose.length && spare >= 0; i++) {
    const item = loose[i % loose.length];
    if (place(packed, item, SHORT_STYLE, 1)) continue;
    spare -= item.value;
    item.next = leeway.dropped;
    leeway.dropped = item;
  }
  effort.work += PER_TRIAL + PER_ITEM_PACKED * packed.count + PER_LOOK * packed.looks;
  // A stack may have lost what it leaned on.
  if (spare < 0 || (packed.leans && packed.isCareful && !isSteady(packed.rig, packed.last, effort)))
    return null;
  return isAcceptable(context, packed) ? packed : null;
}
