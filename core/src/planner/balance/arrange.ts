import type { Limits } from '../../model';
import { idealCgIn, imbalanceOf } from '../../rules';
import { baysOf, lineUp, mirror, momentOf, reorder, type Bay } from './bays';
import { gravityOfLayout, weigh, type Axis, type Layout, type Pile } from './layout';
import { slide, travelOf, type Travel } from './slide';

/** Slides what rests on the pile toward `target`, a point measured from the pile's own corner. */
function slideTiers(pile: Pile, axis: Axis, target: number): void {
  const { above } = pile;
  for (const upper of above)
    if (upper.above.length) slideTiers(upper, axis, target - pile.size[axis] / 2 + upper.size[axis] / 2);
  slide(travelOf(above, axis, 0, pile.size[axis], 0), axis, target);
  weigh(pile);
}

function balanceLengthwise({ rig }: Layout, baysByFloor: Bay[][], targetIn: number): void {
  const spare = baysByFloor.map((bays, i) =>
    bays.reduce((left, bay) => left - bay.length, rig.floors[i].length),
  );
  let moment = 0;
  baysByFloor.forEach((bays, i) => {
    lineUp(bays, spare[i] / 2);
    for (const bay of bays) moment += momentOf(bay.piles, 0, targetIn - rig.floors[i].x);
  });
  for (const bays of baysByFloor) moment = reorder(bays, moment);
  // Bays slide as one train, so that the cuts between them stay clear for the sideways step.
  const travels: Travel[] = [];
  baysByFloor.forEach((bays, i) => {
    for (const { piles, start, length } of bays) {
      for (const travel of travelOf(piles, 0, start, start + length, rig.floors[i].x)) {
        travel.from -= Math.max(0, spare[i] / 2);
        travel.to += Math.max(0, spare[i] / 2);
        travels.push(travel);
      }
    }
  });
  slide(travels, 0, targetIn);
}

function balanceSideways({ rig, floors }: Layout): void {
  const { width } = rig.floors[0];
  const travelIn = (piles: Pile[]): Travel[] => travelOf(piles, 1, 0, width, 0);
  const leaning = floors.flatMap(baysOf).map(({ piles }) => {
    for (const { pile, from, to } of travelIn(piles)) pile.at[1] = (from + to) / 2;
    return { piles, moment: momentOf(piles, 1, width / 2) };
  });
  let total = 0;
  for (const { piles, moment } of leaning.sort((a, b) => Math.abs(b.moment) - Math.abs(a.moment))) {
    if (total * moment > 0) mirror(piles, 1, width / 2);
    total += total * moment > 0 ? -moment : moment;
  }
  if (Math.abs(total) > 1e-6)
    slide(
      leaning.flatMap(({ piles }) => travelIn(piles)),
      1,
      width / 2,
    );
}

/** Pushes, mirrors and reorders the piles to bring the centre of gravity to its ideal place. Nothing changes floor or base. */
export function arrange(layout: Layout, limits: Limits): Layout {
  const stacks = layout.floors.flat().filter((pile) => pile.above.length);
  for (const pile of stacks) {
    slideTiers(pile, 0, pile.size[0] / 2);
    slideTiers(pile, 1, pile.size[1] / 2);
  }
  const targetIn = idealCgIn(layout.rig.supply.vehicle, gravityOfLayout(layout).cargoLb, limits);
  balanceLengthwise(layout, layout.floors.map(baysOf), targetIn);
  balanceSideways(layout);
  // Upper tiers leave the middle of their bases only to cure a lean.
  const { vehicle } = layout.rig.supply;
  const gravity = gravityOfLayout(layout);
  if (imbalanceOf(vehicle, gravity, limits).sideways) {
    const shiftIn = 2 * (vehicle.widthIn / 2 - gravity.cgFromLeftIn);
    for (const pile of stacks) slideTiers(pile, 1, pile.size[1] / 2 + shiftIn);
  }
  return layout;
}
