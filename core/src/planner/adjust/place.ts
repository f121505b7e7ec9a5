import { unitKey, type Load, type Placement, type PlanInput } from '../../model';
import { boxesOf, evaluateLoad, poseOf, rulesOf, tiersOf, traitsOf, vehicleUnder } from '../../rules';
import type { Box, Evaluation, Vehicle, Violation } from '../../rules';
import { allowed, isSameSpot, refused, type Outcome } from './change';
import { liftPile, pieceOf, setDown, type Heading, type Pile, type Spot } from './pile';
import { breachesOf } from './refusal';
import { roomsOnDeck, roomsOnTop, within } from './rooms';

/** Free spots put to the rules, nearest first, before a turn or a new base is refused. */
const TRIES = 4;

/** A piece picked up on its own load, with what rests on it. */
export interface Grip {
  input: PlanInput;
  load: Load;
  vehicle: Vehicle;
  pile: Pile;
  rest: Placement[];
  /** What stays, by what it rests on; null is the deck. */
  tiers: Map<Box | null, Box[]>;
  others: Box[];
}

/** The load with the held pile set down somewhere. */
export interface Trial {
  grip: Grip;
  pile: Pile;
  evaluation: Evaluation;
  /** The spot may be kept only if there are none. */
  breaches: Violation[];
}

/** `key` is the `unitKey` of a piece on the load. */
export function gripOf(input: PlanInput, load: Load, key: string): Grip {
  const vehicle = vehicleUnder(input, load);
  const { pile, rest } = liftPile(load.placements, key);
  const others = boxesOf(vehicle, rest, rulesOf(input).pieces);
  return { input, load, vehicle, pile, rest, others, tiers: tiersOf(others) };
}

export function baseOf({ others }: Grip, onTopOf: string | null): Box | null {
  return others.find(({ key }) => key === onTopOf) ?? null;
}

/** The pile exactly at the spot. */
export function tryAt(grip: Grip, spot: Spot): Trial {
  const { input, vehicle, rest } = grip;
  const pile = setDown(input, vehicle, rest, grip.pile, spot);
  const evaluation = evaluateLoad(input, vehicle, rest.concat(pile));
  return { grip, pile, evaluation, breaches: breachesOf(evaluation) };
}

/** The pile at the nearest spot that keeps the rules. Where there is none, the nearest try says what is in the way. */
function tryNear(grip: Grip, { rotated, reversed }: Heading, onTopOf: string | null): Trial {
  const { input, vehicle, tiers } = grip;
  const [foot] = grip.pile;
  const piece = pieceOf(input, foot);
  const [was, pose] = [poseOf(piece, foot.rotated), poseOf(piece, rotated, reversed)];
  const xIn = foot.xIn + (was.alongIn - pose.alongIn) / 2;
  const yIn = foot.yIn + (was.acrossIn - pose.acrossIn) / 2;
  const base = baseOf(grip, onTopOf);
  const roomsAmong = (neighbours: Box[]): Spot[] =>
    (base
      ? roomsOnTop(vehicle, base, neighbours, pose)
      : roomsOnDeck(vehicle, input.limits, neighbours, piece, pose)
    ).map(({ along, across }) => ({
      xIn: within(along, xIn),
      yIn: within(across, yIn),
      rotated,
      reversed,
      onTopOf,
    }));
  const distance = (spot: Spot): number => Math.abs(spot.xIn - xIn) + Math.abs(spot.yIn - yIn);
  const nearestFirst = (spots: Spot[]): Spot[] => spots.sort((a, b) => distance(a) - distance(b));

  let nearest: Trial | undefined;
  for (const spot of nearestFirst(roomsAmong(tiers.get(base) ?? [])).slice(0, TRIES)) {
    const trial = tryAt(grip, spot);
    if (!trial.breaches.length) return trial;
    nearest ??= trial;
  }
  const inPlace = base
    ? {
        xIn: base.xIn + (base.alongIn - pose.alongIn) / 2,
        yIn: base.yIn + (base.acrossIn - pose.acrossIn) / 2,
      }
    : { xIn, yIn };
  return (
    nearest ?? tryAt(grip, nearestFirst(roomsAmong([]))[0] ?? { ...inPlace, rotated, reversed, onTopOf })
  );
}

/** A quarter turn about its middle; a second one turns it back. */
export function tryTurned(grip: Grip): Trial {
  const { rotated, reversed, onTopOf } = grip.pile[0];
  return tryNear(grip, { rotated: !rotated, reversed }, onTopOf);
}

export function tryEndForEnd(grip: Grip): Trial {
  const [foot] = grip.pile;
  return tryAt(grip, { ...foot, reversed: !foot.reversed });
}

function lacksRoom({ breaches }: Trial): boolean {
  return breaches.some(({ rule }) => rule === 'overlap' || rule === 'sticksOut' || rule === 'offDeck');
}

/** On another piece, or with null on the deck. It turns only if it must. */
export function tryOn(grip: Grip, onTopOf: string | null): Trial {
  const [foot] = grip.pile;
  const asItFaces = tryNear(grip, foot, onTopOf);
  if (!lacksRoom(asItFaces) || traitsOf(pieceOf(grip.input, foot)).poses.length === 1) return asItFaces;
  const turned = tryNear(grip, { ...foot, rotated: !foot.rotated }, onTopOf);
  return lacksRoom(turned) ? asItFaces : turned;
}

export interface BaseOption {
  /** Null is the deck. */
  base: Box | null;
  /** The rule that it would break there; null if it may rest there. */
  breach: Violation | null;
}

/** The deck and every other piece aboard, but for what it rests on now. One at a time, so that a screen can pause. */
export function* baseOptions(grip: Grip): Generator<BaseOption, void> {
  for (const base of [null, ...grip.others]) {
    const key = base && base.key;
    if (key === grip.pile[0].onTopOf) continue;
    // Most pieces are ruled out by their own stack, which spares judging the whole load for each.
    const stack = new Set<Box>();
    for (let box = base; box; box = box.base) stack.add(box);
    const others = grip.others.filter((box) => stack.has(box) || box.base === base);
    const alone = base && tryOn({ ...grip, others, rest: others.map((box) => box.placement) }, key);
    const moved = unitKey(grip.pile[0]);
    const [own] = (alone?.breaches ?? []).filter(({ units }) =>
      units.some((unit) => unitKey(unit) === moved),
    );
    yield { base, breach: own ?? tryOn(grip, key).breaches[0] ?? null };
  }
}

/** There are no changes if the pile lies where it lay. */
export function outcomeOf({ grip, pile, evaluation, breaches }: Trial): Outcome {
  const { index, locked } = grip.load;
  if (locked) return refused({ rule: 'locked', index });
  if (isSameSpot(pile[0], grip.pile[0])) return allowed();
  if (breaches.length) return refused(breaches[0]);
  return allowed({ index, before: grip.load, after: evaluation, shifted: [] });
}
