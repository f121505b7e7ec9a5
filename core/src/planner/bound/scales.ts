/**
 * Dual feasible functions. Each step rounds sizes up or down so that those that fit in a room together still do,
 * which charges a piece for the gap that it must leave. Steps may follow each other.
 */

/** Sizes and the rooms that hold them, along one direction or by weight. The commonest room is 1. */
export interface Axis {
  sizes: number[];
  rooms: number[];
}

/** `cut` is the share of a room at which sizes start to be rounded. */
export interface Step {
  family: 'ends' | 'stairs' | 'ramps';
  cut: number;
  /** How many whole cuts a room holds. */
  stairs: number;
}

/** Keeps sizes that a step has put exactly on an edge from being rounded up together by the next. */
const SHRINK = 1 - 1e-9;
const HAIR = 1e-6;
/** A room that earlier steps left this near to 1 is 1. */
const NOISE = 1e-12;
/** In loads. */
export const LEAST_GAIN = 0.03;
/** Cuts are tried at each of so many parts of a room: fewer for a short list, which has less time. */
const PARTS = { coarse: 36, fine: 120 };
const FEW_SIZES = 60;
/** Finer stairs than this gain next to nothing. */
const MOST_STAIRS = 8;

/** Sizes near either end go to that end. */
function toEnds(sizes: readonly number[], cut: number, shrink: number): number[] {
  const result: number[] = [];
  for (let i = 0; i < sizes.length; i++) {
    const size = sizes[i] * shrink;
    result.push(size < cut ? 0 : size > 1 - cut && size < 1 ? 1 : size);
  }
  return result;
}

/** Sizes under a half go down a stair, and those over it up. */
function toStairs(sizes: readonly number[], cut: number, stairs: number, shrink: number): number[] {
  const result: number[] = [];
  for (let i = 0; i < sizes.length; i++) {
    const size = sizes[i] * shrink;
    result.push(
      size > 0.5 && size < 1
        ? 1 - (((1 - size) / cut) | 0) / stairs
        : size === 1
          ? 1
          : Math.floor(size / cut) / stairs,
    );
  }
  return result;
}

/** Each stair is flat for as long as a room's remainder, and then rises to the next. */
function toRamps(sizes: readonly number[], cut: number, stairs: number, shrink: number): number[] {
  const flat = 1 - stairs * cut;
  const result: number[] = [];
  for (let i = 0; i < sizes.length; i++) {
    const size = sizes[i] * shrink;
    const stair = Math.floor(size / cut);
    const rise = size - stair * cut - flat;
    result.push((rise > 0 ? stair + rise / (cut - flat) : stair) / stairs);
  }
  return result;
}

export function stepped({ sizes, rooms }: Axis, { family, cut, stairs }: Step): Axis {
  if (family === 'ramps')
    return { sizes: toRamps(sizes, cut, stairs, SHRINK), rooms: toRamps(rooms, cut, stairs, 1) };
  const axis =
    family === 'ends'
      ? { sizes: toEnds(sizes, cut, SHRINK), rooms: toEnds(rooms, cut, 1) }
      : { sizes: toStairs(sizes, cut, stairs, SHRINK), rooms: toStairs(rooms, cut, stairs, 1) };
  // A larger room than the commonest can hold more of the sizes that were rounded up.
  for (let i = 0; i < rooms.length; i++) {
    const room = rooms[i];
    if (room <= 1) continue;
    if (room < 1 + NOISE) axis.rooms[i] = 1;
    else if (family === 'ends') axis.rooms[i] = room + cut * Math.floor(room / (1 - cut));
    else axis.rooms[i] = (Math.floor(room / cut) + Math.floor(2 * room)) / stairs;
  }
  return axis;
}

/** The step of each family that would add most to the sum of size times mass. */
export function promisingSteps(sizes: readonly number[], masses: readonly number[]): Step[] {
  const parts = sizes.length > FEW_SIZES ? PARTS.fine : PARTS.coarse;
  // Of the sizes under each part: their mass, and their mass times size.
  const mass = new Array<number>(parts + 1).fill(0);
  const sum = new Array<number>(parts + 1).fill(0);
  for (let i = 0; i < sizes.length; i++) {
    if (sizes[i] >= 1) continue;
    const part = ((sizes[i] * SHRINK * parts) | 0) + 1;
    mass[part] += masses[i];
    sum[part] += masses[i] * sizes[i];
  }
  for (let part = 1; part <= parts; part++) {
    mass[part] += mass[part - 1];
    sum[part] += sum[part - 1];
  }
  const half = parts / 2;
  const allMass = mass[parts];
  const allSum = sum[parts];
  const best: Partial<Record<Step['family'], Step>> = {};
  const most = { ends: allSum + LEAST_GAIN, stairs: allSum + LEAST_GAIN, ramps: allSum + LEAST_GAIN };
  for (let cut = 1; cut < parts; cut++) {
    const ends = cut > half ? 0 : sum[parts - cut] - sum[cut] + allMass - mass[parts - cut];
    if (ends > most.ends) {
      most.ends = ends;
      best.ends = { family: 'ends', cut: cut / parts, stairs: 1 };
    }
    // Stairs are a hair longer than the cut, so that sizes just over a third count as a half.
    const count = ((parts - 1) / cut) | 0;
    if (count > MOST_STAIRS) continue;
    const flat = parts - count * cut;
    let stairs = count * (allMass - mass[half]);
    let ramps = 0;
    for (let edge = cut; edge < parts; edge += cut) {
      if (edge < half) stairs += 2 * mass[half] - mass[edge] - mass[parts - edge];
      const foot = edge - cut + flat;
      ramps += allMass - mass[edge];
      if (foot < edge)
        ramps += ((sum[edge] - sum[foot]) * parts - foot * (mass[edge] - mass[foot])) / (cut - flat);
    }
    if (cut < half && stairs / count > most.stairs) {
      most.stairs = stairs / count;
      best.stairs = { family: 'stairs', cut: cut / parts + HAIR, stairs: count };
    }
    if (ramps / count > most.ramps) {
      most.ramps = ramps / count;
      best.ramps = { family: 'ramps', cut: cut / parts + HAIR, stairs: count };
    }
  }
  return [best.ends, best.stairs, best.ramps].filter((step) => step !== undefined);
}
