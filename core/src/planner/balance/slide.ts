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
    }))
    .sort((a, b) => a.pile.at[axis] - b.pile.at[axis]);
  for (let i = 0; i < row.length; i++) {
    const early = row[i];
    const late = row[row.length - 1 - i];
    for (let j = 0; j < i; j++) {
      const before = row[j];
      if (before.low < early.high && early.low < before.high && before.from + before.size > early.from) {
        early.from = before.from + before.size;
      }
      const after = row[row.length - 1 - j];
      if (after.low < late.high && late.low < after.high && after.to - late.size < late.to)
        late.to = after.to - late.size;
    }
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
