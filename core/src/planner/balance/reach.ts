import type { Axis, Layout } from './layout';
import { travelOf } from './slide';

/** One figure for each way that cargo can be pushed as far as it goes. */
export interface Reach {
  front: number;
  rear: number;
  left: number;
  right: number;
}

/** The least and the most that sliding can make of the cargo's moment about the deck's front or left edge. */
export function momentsOf({ rig, floors }: Layout, axis: Axis): { least: number; most: number } {
  let least = 0;
  let most = 0;
  rig.floors.forEach(({ x, y, length, width }, i) => {
    for (const { pile, from, to, origin } of travelOf(
      floors[i],
      axis,
      0,
      axis ? width : length,
      axis ? y : x,
    )) {
      least += pile.weight * (origin + from + pile.centre[axis]);
      most += pile.weight * (origin + to + pile.centre[axis]);
    }
  });
  return { least, most };
}

export function reachOf(layout: Layout): Reach {
  const along = momentsOf(layout, 0);
  const across = momentsOf(layout, 1);
  return { front: along.least, rear: along.most, left: across.least, right: across.most };
}
