import type { Equipment, Load, Piece, PlanInput, UnassignedUnit, UnitRef, Units } from '../../model';
import { carrierOf, fitsEmpty, memoised, rulesOf } from '../../rules';
import type { Steps } from '../effort';
import { describeHindrance, hindranceOf, idleBargeFor } from './ashore';
import { loadFor, trialsOf } from './beside';
import { changedPiece } from './change';
import { curesFor, describeCures, type Cure, type Goal } from './cures';
import { clearanceLevers, handlingLevers, reachLevers, switchLevers, trimLevers } from './levers';
import { misfitOf } from './misfit';
import { idleUnits, lightestOf, perSituation, piecesOf, seatsIf, type Situation } from './situation';

/** What would find an Unassigned piece a place. With `beyondTheJob`, also other trucks or a little off the piece. */
export function curesOfUnassigned(
  situation: Situation,
  piece: Piece,
  units: Units,
  beyondTheJob?: { switchedOff: readonly Equipment[] },
): Cure[] {
  const { input } = situation;
  const trial = trialsOf(situation).get(piece.id);
  const aboard = trial
    ? piecesOf(
        input,
        trial.loads.flatMap((load) => load.placements),
      )
    : [];
  // Where no truck can carry it at all, a reason names what tips it even if the truck that then could is in use.
  const needsIdle = beyondTheJob || rulesOf(input).seats(piece).length > 0;
  const goal: Goal = (change) =>
    lightestOf(
      seatsIf(input, piece, change).filter(({ truck }) => !needsIdle || idleUnits(situation, truck) > 0),
    ) ??
    idleBargeFor(situation, changedPiece(piece, change), change) ??
    (trial ? loadFor(situation, trial, change) : null);
  const levers = [
    ...clearanceLevers(input, units),
    ...(beyondTheJob ? switchLevers(beyondTheJob.switchedOff) : []),
    ...handlingLevers(piece, aboard, units),
    ...reachLevers(piece, units),
    ...(beyondTheJob ? trimLevers(piece, units) : []),
  ];
  return curesFor(levers, goal);
}

function allInUse(input: PlanInput, piece: Piece): { cause: string; remedy: string } {
  const rules = rulesOf(input);
  const names = [...new Set(rules.properSeats(piece).map((seat) => seat.truck.name))].join(' or ');
  const brokers = rules.seats(piece).some(({ truck }) => carrierOf(truck) === 'broker')
    ? 'on the broker trucks it would need a permit that it can avoid'
    : 'no broker truck can carry it';
  return {
    cause: `Every own ${names} is in use, and ${brokers}`,
    remedy: 'It needs one more, or a broker truck like it',
  };
}

function reasonOf(situation: Situation, piece: Piece, units: Units): string {
  const { input } = situation;
  const { trucks, hulls, seats } = rulesOf(input);
  const cures = curesOfUnassigned(situation, piece, units);
  if (cures[0]?.pulls.length === 0) return `There is room for it ${describeCures(cures)}. Move it there.`;
  const hasSeats = seats(piece).length > 0;
  const { cause, remedy } = hasSeats ? allInUse(input, piece) : misfitOf(piece, trucks, units);
  const hindrance = hindranceOf(situation, piece);
  const barge = !hulls.length ? 'a' : hulls.some((hull) => fitsEmpty(piece, hull)) ? 'another' : 'a larger';
  const sentences = [
    `${cause}.`,
    !cures.length && `${remedy}${hasSeats || hindrance ? '' : `, or ${barge} barge`}.`,
    hindrance && describeHindrance(hindrance, units),
    cures.length > 0 && `It would fit ${describeCures(cures)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

const reasonsOf = perSituation((situation) => ({
  imperial: memoised((piece: Piece) => reasonOf(situation, piece, 'imperial')),
  metric: memoised((piece: Piece) => reasonOf(situation, piece, 'metric')),
}));

/** Why nothing that is left can take the piece, and what would. */
export function explainUnassigned(situation: Situation, piece: Piece, units: Units): string {
  return reasonsOf(situation)[units](piece);
}

/** The units that these loads leave over, each with the reason that the screen gives in inches and pounds. */
export function* withReasons(
  input: PlanInput,
  loads: Load[],
  unassigned: readonly UnitRef[],
): Steps<UnassignedUnit[]> {
  const situation = { input, plan: { loads, unassigned } };
  const explained: UnassignedUnit[] = [];
  for (const { pieceId, unitNo } of unassigned) {
    const piece = rulesOf(input).pieces.get(pieceId);
    explained.push({ pieceId, unitNo, reason: piece ? explainUnassigned(situation, piece, 'imperial') : '' });
    yield;
  }
  return explained;
}
