import { isPauseDue, isSpent, type Steps } from '../effort';
import { balanced } from '../balance/best-layout';
import { gravityOfLayout, type Layout } from '../balance/layout';
import { itemsAboard, type Stowage } from '../packing/stowage';
import { packAll } from '../search/pack-all';
import type { Yard } from '../yard';

/** Off centre by less than this share of the cargo floor, a barge counts as level. */
const LEVEL_ENOUGH = 0.01;

function tiltOf(layout: Layout): number {
  const { lengthIn, widthIn } = layout.rig.supply.vehicle;
  const { cgFromFrontIn, cgFromLeftIn } = gravityOfLayout(layout);
  return Math.max(Math.abs(cgFromFrontIn / lengthIn - 0.5), Math.abs(cgFromLeftIn / widthIn - 0.5));
}

/** The most level layout that can be found for the barge's cargo. */
export function* level(yard: Yard, load: Stowage, until: number): Steps<Layout> {
  const items = itemsAboard(load);
  let best = balanced(yard, load).layout;
  while (tiltOf(best) > LEVEL_ENOUGH && !isSpent(yard.effort, until)) {
    const stowage = packAll(yard, load.rig, items);
    const layout = stowage && balanced(yard, stowage).layout;
    if (layout && tiltOf(layout) < tiltOf(best)) best = layout;
    if (isPauseDue(yard.effort)) yield;
  }
  return best;
}
