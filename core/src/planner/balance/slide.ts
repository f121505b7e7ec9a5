import type { Axis, Pile } from './layout';

/** Piles that overlap by less than this, through rounding, do not block each other. */
export const TOUCHING = 0.002;

/** How far a pile can go each way along an axis when all the others go that way too. */
export interface Travel {
  pile: Pile;
  from: number;
  to: number;
  /** Where its surface starts, on the axis that the target is measured on. */
  origin: number;
}

/** A pile that overhangs, or uses up the tolerance, has one place: the middle. */
function withinReason(travel: Travel): Travel {
  if (travel.to < travel.from) travel.from = travel.to = (travel.from + travel.to) / 2;
  return travel;
}

/** The travel of piles that share the stretch from `start` to `end` of one surface. */
export function travelOf(
  piles: readonly Pile[],
  axis: Axis,
  start: number,
  end: number,
  origin: number,
): Travel[] {
  if (piles.length === 1)
    return [withinReason({ pile: piles[0], from: start, to: end - piles[0].size[axis], origin })];
  const other = 1 - axis;
  const row = piles
    .map((pile) => ({
      pile,
      from: start,
      to: end - pile.size[axis],
      origin,
      size: pile.size[axis],
      low: pile.at[other] + TOUCHING,
      high: pile.at[other] + pile.size[other],
      // How far this and all earlier piles of a pass reach, which ends the look back on a crowded floor.
      furthest: 0,
    }))
    .sort((a, b) => a.pile.at[axis] - b.pile.at[axis]);
  for (let i = 0; i < row.length; i++) {
    const one = row[i];
    for (let j = i - 1; j >= 0 && row[j].furthest > one.from; j--) {
      const { low, high, from, size } = row[j];
      if (low < one.high && one.low < high && from + size > one.from) one.from = from + size;
    }
    one.furthest = Math.max(one.from + one.size, i > 0 ? row[i - 1].furthest : start);
  }
  for (let last = row.length - 1, i = last; i >= 0; i--) {
    const one = row[i];
    for (let j = i + 1; j <= last && row[j].furthest - one.size < one.to; j++) {
      const { low, high, to } = row[j];
      if (low < one.high && one.low < high && to - one.size < one.to) one.to = to - one.size;
    }
    one.furthest = Math.min(one.to, i < last ? row[i + 1].furthest : end);
  }
  return row.map(withinReason);
}

/** Moves every pile the same share of its travel, which keeps them apart, to bring their weight nearest `target`. */
export function slide(travels: readonly Travel[], axis: Axis, target: number): void {
  let short = 0;
  let reach = 0;
  for (const { pile, from, to, origin } of travels) {
    short += pile.weight * (target - origin - from - pile.centre[axis]);
    reach += pile.weight * (to - from);
  }
  const share = short <= 0 ? 0 : short >= reach ? 1 : short / reach;
  for (const { pile, from, to } of travels) pile.at[axis] = from + share * (to - from);
}

/** Moves the piles as little as will part them along the axis, in their order; false if they need more than `room`. */
export function pushApart(piles: Pile[], axis: Axis, room: number): boolean {
  const other = 1 - axis;
  const meet = (a: Pile, b: Pile): boolean =>
    a.at[other] + TOUCHING < b.at[other] + b.size[other] &&
    b.at[other] + TOUCHING < a.at[other] + a.size[other];
  piles.sort((a, b) => a.at[axis] - b.at[axis]);
  for (let i = 0; i < piles.length; i++) {
    let start = Math.max(0, piles[i].at[axis]);
    for (let j = 0; j < i; j++) {
      const end = piles[j].at[axis] + piles[j].size[axis];
      if (end > start && meet(piles[i], piles[j])) start = end;
    }
    piles[i].at[axis] = start;
  }
  for (let i = piles.length - 1; i >= 0; i--) {
    const pile = piles[i];
    let end = Math.min(room, pile.at[axis] + pile.size[axis]);
    for (let j = i + 1; j < piles.length; j++) {
      if (piles[j].at[axis] < end && meet(pile, piles[j])) end = piles[j].at[axis];
    }
    pile.at[axis] = end - pile.size[axis];
    if (pile.at[axis] > -1e-8) continue;
    // Only a pile that overhangs may pass the edge, and then nothing lies beside it.
    if (pile.size[axis] <= room || piles.some((beside) => beside !== pile && meet(pile, beside)))
      return false;
    pile.at[axis] /= 2;
  }
  return true;
}
