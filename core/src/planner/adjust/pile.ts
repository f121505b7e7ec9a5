import { unitKey, type Piece, type Placement, type PlanInput, type UnitRef } from '../../model';
import { cribUnder, lowestFirst, poseOf, rulesOf, type Evaluation, type Vehicle } from '../../rules';
import { asStored } from '../balance/layout';

/** A unit and all that rests on it, the unit first and each base before what it carries. */
export type Pile = readonly Placement[];

export type Heading = Pick<Placement, 'rotated' | 'reversed'>;
/** Where the foot of a pile lies. Its height follows from what it rests on. */
export type Spot = Heading & Pick<Placement, 'xIn' | 'yIn' | 'onTopOf'>;

export function pieceOf(input: PlanInput, unit: UnitRef): Piece {
  return rulesOf(input).pieces.get(unit.pieceId) as Piece;
}

export function liftPile(placements: readonly Placement[], key: string): { pile: Pile; rest: Placement[] } {
  const lifted = new Set<string | null>();
  const pile: Placement[] = [];
  const rest: Placement[] = [];
  for (const placement of lowestFirst(placements)) {
    const own = unitKey(placement);
    const goes = own === key || lifted.has(placement.onTopOf);
    if (goes) lifted.add(own);
    (goes ? pile : rest).push(placement);
  }
  return { pile, rest };
}

export function placementsIn({ boxes }: Evaluation): Placement[] {
  return boxes.map((box) => box.placement);
}

/** A unit that is on no load. */
export function loosePile({ pieceId, unitNo }: UnitRef): Pile {
  return [{ pieceId, unitNo, xIn: 0, yIn: 0, zIn: 0, rotated: false, onTopOf: null }];
}

/** Quarter turns of the front end: forward, left, aft, right. */
function quartersOf({ rotated, reversed }: Heading): number {
  return Number(rotated) + (reversed ? 2 : 0);
}

/** The pile's placements with its foot at the spot. It turns as one body, and takes the vehicle's cribbing. */
export function setDown(
  input: PlanInput,
  vehicle: Vehicle,
  rest: readonly Placement[],
  pile: Pile,
  spot: Spot,
): Placement[] {
  const [foot] = pile;
  const turns = (quartersOf(spot) - quartersOf(foot) + 4) % 4;
  const [cos, sin] = [[1, 0, -1, 0][turns], [0, 1, 0, -1][turns]];
  const [was, now] = [foot, spot].map(({ rotated }) => poseOf(pieceOf(input, foot), rotated));
  const base = spot.onTopOf === null ? undefined : rest.find((other) => unitKey(other) === spot.onTopOf);
  const tops = new Map([[spot.onTopOf, base ? base.zIn + pieceOf(input, base).heightIn : 0]]);

  return pile.map((from) => {
    const piece = pieceOf(input, from);
    const quarters = (quartersOf(from) + turns) % 4;
    const rotated = quarters % 2 === 1;
    const [before, after] = [poseOf(piece, from.rotated), poseOf(piece, rotated)];
    // From the middle of the foot to the middle of this piece.
    const aftIn = from.xIn - foot.xIn + (before.alongIn - was.alongIn) / 2;
    const rightIn = from.yIn - foot.yIn + (before.acrossIn - was.acrossIn) / 2;
    const onTopOf = from === foot ? spot.onTopOf : from.onTopOf;
    const placement: Placement = {
      pieceId: from.pieceId,
      unitNo: from.unitNo,
      xIn: asStored(spot.xIn + (now.alongIn - after.alongIn) / 2 + cos * aftIn - sin * rightIn),
      yIn: asStored(spot.yIn + (now.acrossIn - after.acrossIn) / 2 + sin * aftIn + cos * rightIn),
      zIn: asStored((tops.get(onTopOf) ?? 0) + cribUnder(piece, vehicle)),
      rotated,
      onTopOf,
    };
    if (quarters > 1) placement.reversed = true;
    tops.set(unitKey(from), placement.zIn + piece.heightIn);
    return placement;
  });
}
