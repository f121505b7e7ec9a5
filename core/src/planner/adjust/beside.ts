import { isOver, unitKey, type Placement, type PlanInput } from '../../model';
import {
  boxesOf,
  cgWindowOf,
  evaluateLoad,
  gravityOf,
  memoised,
  poseOf,
  rulesOf,
  tiersOf,
  traitsOf,
  weightOf,
} from '../../rules';
import type { Box, Evaluation, Gravity, Vehicle } from '../../rules';
import { compareAims } from '../aims';
import { idealCgIn } from '../stow';
import { liftPile, pieceOf, placementsIn, setDown, type Heading, type Pile, type Spot } from './pile';
import { roomsOnDeck, roomsOnTop, within, type Room } from './rooms';

/** Spots put to the rules for one pile. Few fail, since they are free and ranked first. */
const TRIES = 4;

interface Candidate {
  spot: Spot;
  /** Less is better, in order. */
  aims: number[];
}

function headingsOf(input: PlanInput, pile: Pile): Heading[] {
  const traits = pile.map((unit) => traitsOf(pieceOf(input, unit)));
  const { rotated, reversed = false } = pile[0];
  const turns = traits.every(({ poses }) => poses.length > 1) ? [false, true] : [rotated];
  const ends = traits[0].isLopsided || pile.length > 1 || reversed ? [false, true] : [false];
  return turns.flatMap((turn) => ends.map((end) => ({ rotated: turn, reversed: end })));
}

/** A pile as one body, with its foot's corner at the front left of a deck. */
interface Body {
  heading: Heading;
  heightIn: number;
  own: Gravity;
}

/** By the cribbing, which is all that differs as a pile is tried on every load of a plan. */
const knownBodies = memoised((_pile: Pile) => new Map<number, Body[]>());

function bodiesOf(input: PlanInput, vehicle: Vehicle, pile: Pile): Body[] {
  const known = knownBodies(pile);
  const bodies =
    known.get(vehicle.cribIn) ??
    headingsOf(input, pile).map((heading) => {
      const atOrigin = setDown(input, vehicle, [], pile, { ...heading, xIn: 0, yIn: 0, onTopOf: null });
      const boxes = boxesOf(vehicle, atOrigin, rulesOf(input).pieces);
      const heightIn = Math.max(...boxes.map((box) => box.placement.zIn + box.piece.heightIn));
      return { heading, heightIn, own: gravityOf(boxes) };
    });
  known.set(vehicle.cribIn, bodies);
  return bodies;
}

/** In each free place, the spot that best balances the load; the best first. */
function candidatesFor(input: PlanInput, vehicle: Vehicle, boxes: readonly Box[], pile: Pile): Candidate[] {
  const { limits } = input;
  const foot = pieceOf(input, pile[0]);
  const tiers = tiersOf(boxes);
  const aboard = gravityOf(boxes);
  const highestIn = boxes.reduce((most, box) => Math.max(most, box.topIn), limits.heightIn);
  const carriers = traitsOf(foot).mayRestOnAnother
    ? boxes.filter(
        (box) =>
          traitsOf(box.piece).mayCarry &&
          !isOver(weightOf(tiers.get(box) ?? []) + foot.weightLb, box.piece.weightLb),
      )
    : [];

  return bodiesOf(input, vehicle, pile).flatMap(({ heading, heightIn, own }) => {
    const isLowEnough = (base: Box): boolean =>
      !isOver(base.topIn + heightIn, vehicle.stackLimitIn) &&
      !isOver(
        base.topIn + heightIn - base.support.segment.heightIn,
        vehicle.roof?.insideHeightIn ?? Infinity,
      );
    const pose = poseOf(foot, heading.rotated, heading.reversed);
    const rooms = carriers
      .filter(isLowEnough)
      .flatMap((base) => roomsOnTop(vehicle, base, tiers.get(base) ?? [], pose))
      .concat(roomsOnDeck(vehicle, limits, tiers.get(null) ?? [], foot, pose));
    if (!rooms.length) return [];

    const cargoLb = aboard.cargoLb + own.cargoLb;
    const share = own.cargoLb / cargoLb;
    /** The load's centre of gravity with the pile's corner at 0. */
    const joint = (axis: 'cgFromFrontIn' | 'cgFromLeftIn' | 'cgAboveFloorIn'): number =>
      share * own[axis] + (boxes.length ? (1 - share) * aboard[axis] : 0);
    const [alongIn, acrossIn] = [joint('cgFromFrontIn'), joint('cgFromLeftIn') - vehicle.widthIn / 2];
    const window = cgWindowOf(vehicle, cargoLb, joint('cgAboveFloorIn'));
    const idealIn = idealCgIn(vehicle, window);

    return rooms.map(({ along, across, base, segment }: Room): Candidate => {
      const xIn = within(along, Math.round((idealIn - alongIn) / share));
      const yIn = within(across, -acrossIn / share);
      const [cgIn, asideIn] = [alongIn + share * xIn, Math.abs(acrossIn + share * yIn)];
      const outsideIn =
        Math.max(0, window.fromIn - cgIn, cgIn - window.toIn) + Math.max(0, asideIn - window.sideIn);
      const topIn = (base ? base.topIn : segment.heightIn) + heightIn;
      const aims = [
        vehicle.kind === 'truck' && isOver(topIn, highestIn) ? topIn : 0,
        outsideIn,
        base ? base.tier : 0,
        // To the foot, so that a piece is not turned for a trifle.
        Math.round((Math.abs(cgIn - idealIn) + asideIn) / 12),
        Number(heading.rotated) + 2 * Number(heading.reversed),
      ];
      return { spot: { ...heading, xIn, yIn, onTopOf: base && base.key }, aims };
    });
  });
}

function topples({ warnings }: Evaluation): number {
  return warnings.filter(({ rule }) => rule === 'unsteady').length;
}

function besideAsOne(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  pile: Pile,
): Evaluation | null {
  const boxes = boxesOf(vehicle, aboard, rulesOf(input).pieces);
  const [{ onTopOf }] = pile;
  const ranked = candidatesFor(input, vehicle, boxes, pile).sort(
    (a, b) =>
      (onTopOf === null ? 0 : Number(b.spot.onTopOf === onTopOf) - Number(a.spot.onTopOf === onTopOf)) ||
      compareAims(a.aims, b.aims),
  );
  let best: Evaluation | null = null;
  for (const { spot } of ranked.slice(0, TRIES)) {
    const tried = evaluateLoad(input, vehicle, [...aboard, ...setDown(input, vehicle, aboard, pile, spot)]);
    const isBetter =
      !tried.faults.length && (!best || best.faults.length > 0 || topples(tried) < topples(best));
    if (!best || isBetter) best = tried;
    if (!best.faults.length && !topples(best)) break;
  }
  return best;
}

/**
 * The pile added where it balances best, with nothing that is aboard moved. It goes as one body if it can, and
 * otherwise piece by piece, each back on its base where that is allowed. The result may break a rule, which then says
 * what stands in the way; null means that there is no room.
 */
export function stowBeside(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  pile: Pile,
): Evaluation | null {
  const asOne = besideAsOne(input, vehicle, aboard, pile);
  if (!asOne?.faults.length || pile.length === 1) return asOne;
  let load = besideAsOne(input, vehicle, aboard, [pile[0]]);
  for (const rider of pile.filter(({ onTopOf }) => onTopOf === unitKey(pile[0]))) {
    if (!load || load.faults.length) break;
    load = stowBeside(input, vehicle, placementsIn(load), liftPile(pile, unitKey(rider)).pile);
  }
  return load && !load.faults.length ? load : asOne;
}
