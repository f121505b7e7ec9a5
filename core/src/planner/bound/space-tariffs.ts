import { byHeight, upright, withDenseByWeight } from './columns';
import type { Fleet } from './fleet';
import type { Floor } from './floors';
import type { Kind } from './kinds';
import { LEAST_GAIN, promisingSteps, stepped, type Step } from './scales';
import { capacitiesOf, spaceOf, spaceTariff, volumesOf, type Space } from './space';
import type { Tariff } from './tariff';

type Direction = 'across' | 'along' | 'up';

const ALL_TURNS: readonly Direction[] = ['across', 'along', 'up', 'across'];
const FLAT_TURNS: readonly Direction[] = ['across', 'along', 'across'];
/** Rounding seldom lifts a view that proves less than this share of the best to the best. */
const WORTH_ROUNDING = 0.5;

/** The loads that the room taken proves, if all were on the best common deck. */
function roughLoads(space: Space): number {
  const { counts, floors } = space.legend;
  const volumes = volumesOf(space);
  const capacities = capacitiesOf(space);
  let worth = 0;
  for (let n = 0; n < counts.length; n++) worth += volumes[n] * counts[n];
  let common = 0;
  let any = 0;
  for (let i = 0; i < floors.length; i++) {
    const capacity = capacities[floors[i].deckIndex];
    if (capacity > any) any = capacity;
    if (capacity > common && floors[i].isCommon) common = capacity;
  }
  return worth / (common || any || Infinity);
}

/** What each size on the axis is multiplied by, where each piece lies the way that now costs it least. */
function massesOf({ legend, across, along, up }: Space, direction: Direction): number[] {
  const { counts, turned } = legend;
  const widths = across.sizes;
  const lengths = along.sizes;
  const masses = new Array<number>(direction === 'up' ? counts.length : widths.length).fill(0);
  for (let n = 0; n < counts.length; n++) {
    const other = turned[n];
    const pose = other !== 0 && widths[other] * lengths[other] < 0.999 * widths[n] * lengths[n] ? other : n;
    if (direction === 'up') masses[n] = counts[n] * widths[pose] * lengths[pose];
    else masses[pose] = counts[n] * up.sizes[n] * (direction === 'across' ? lengths[pose] : widths[pose]);
  }
  return masses;
}

function withStep({ legend, across, along, up }: Space, direction: Direction, step: Step): Space {
  return {
    legend,
    across: direction === 'across' ? stepped(across, step) : across,
    along: direction === 'along' ? stepped(along, step) : along,
    up: direction === 'up' ? stepped(up, step) : up,
  };
}

/** Rounds one direction after another, and keeps each step that proves more loads. */
function rounded(
  plain: Space,
  plainLoads: number,
  turns: readonly Direction[],
): { space: Space; loads: number } {
  const { across, along, legend } = plain;
  // On a deck that is about square, a piece would turn away from a step that is taken one way only.
  const isSquare = legend.turned.every(
    (other, n) => other !== 0 && along.sizes[n] > 0.7 * across.sizes[other],
  );
  const best = { space: plain, loads: plainLoads };
  const keepIfBetter = (space: Space): void => {
    const loads = roughLoads(space);
    if (loads <= best.loads) return;
    best.space = space;
    best.loads = loads;
  };
  const tried: Partial<Record<Direction, Space>> = {};
  for (const direction of turns) {
    const from = best.space;
    if (tried[direction] === from) continue;
    tried[direction] = from;
    for (const step of promisingSteps(from[direction].sizes, massesOf(from, direction))) {
      const space = withStep(from, direction, step);
      keepIfBetter(space);
      if (isSquare && direction !== 'up')
        keepIfBetter(withStep(space, direction === 'across' ? 'along' : 'across', step));
    }
  }
  return best;
}

/** Prices by the room that pieces take: first their plain volumes, then the views that may prove more. */
export function spaceTariffs(
  kinds: readonly Kind[],
  floors: readonly Floor[],
  fleet: Fleet,
  payloadLb: number,
  toBeat: number,
): Tariff[] {
  const spaces: Space[] = [];
  let mostLoads = toBeat;
  const addRounded = (space: Space, turns: readonly Direction[]): void => {
    const plainLoads = roughLoads(space);
    if (plainLoads < LEAST_GAIN) return;
    const best = rounded(space, plainLoads, plainLoads < WORTH_ROUNDING * mostLoads ? [] : turns);
    if (best.space !== spaces[0]) spaces.push(best.space);
    if (best.loads > mostLoads) mostLoads = best.loads;
  };
  const whole = byHeight(kinds, floors, fleet);
  spaces.push(spaceOf(kinds, floors, fleet, whole));
  if (kinds.some((kind) => kind.rests)) {
    addRounded(spaces[0], ALL_TURNS);
    const standing = upright(kinds, fleet, -Infinity);
    addRounded(spaceOf(kinds, floors, fleet, standing), FLAT_TURNS);
    const dense = withDenseByWeight(standing, kinds, fleet, payloadLb);
    if (dense) addRounded(spaceOf(kinds, floors, fleet, dense), ALL_TURNS);
  } else addRounded(spaces[0], FLAT_TURNS);
  const ceilings = new Set(floors.filter((floor) => floor.isCommon).map((floor) => floor.clearIn));
  ceilings.forEach((overIn) => {
    const low = floors.filter((floor) => floor.clearIn > overIn);
    if (low.length && kinds.some((kind) => kind.heightIn > overIn))
      addRounded(spaceOf(kinds, low, fleet, upright(kinds, fleet, overIn)), FLAT_TURNS);
  });
  return spaces.map((space) => spaceTariff(space, kinds.length, fleet.decks.length));
}
