import type { Placement, PlanInput } from '../../model';
import {
  evaluateLoad,
  memoised,
  rulesOf,
  vehicleOf,
  type Evaluation,
  type Fault,
  type Vehicle,
} from '../../rules';
import { isSound, rebalanced, stowAfresh, WORK_TO_FIT } from '../stow';
import { stowBeside } from './beside';
import { pieceOf, placementsIn, type Pile } from './pile';
import { breachesOf, plainRefusal, type Refusal } from './refusal';

/** The cargo as it lies if that keeps the rules, or else restowed. If nothing does, it is returned as it lies. */
export function mended(input: PlanInput, asItLies: Evaluation, work = WORK_TO_FIT): Evaluation {
  if (isSound(asItLies)) return asItLies;
  return rebalanced(input, asItLies.vehicle, placementsIn(asItLies), work) ?? asItLies;
}

/** What is left when pieces are taken off a load. It may break a rule. */
export function leftBehind(input: PlanInput, vehicle: Vehicle, rest: readonly Placement[]): Evaluation {
  // Only one load gives up a piece, so it is worth more work than each of those that might take it.
  return mended(input, evaluateLoad(input, vehicle, rest), 10 * WORK_TO_FIT);
}

/** The same job with no piece kept to a tier or from turning; null if none is. */
const withFreeHandling = memoised((input: PlanInput): PlanInput | null =>
  input.pieces.some(({ tier, mayTurn }) => tier || mayTurn === false)
    ? { ...input, pieces: input.pieces.map((piece) => ({ ...piece, tier: null, mayTurn: true })) }
    : null,
);

/** The handling rule but for which the pile would find a spot. */
function handlingBar(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  pile: Pile,
): Fault | undefined {
  const free = withFreeHandling(input);
  const freeVehicle = free && vehicleOf(free, vehicle.id, vehicle.kind === 'barge');
  // A copy, since the ways that a pile may face are remembered with it.
  const fit = freeVehicle && stowBeside(free, freeVehicle, aboard, [...pile]);
  return fit && isSound(fit) ? evaluateLoad(input, vehicle, placementsIn(fit)).faults[0] : undefined;
}

/** The permit that would keep the pile's foot off the load even if there were room. */
function permitBar(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  [foot]: Pile,
): Fault | undefined {
  const seats = rulesOf(input).seats(pieceOf(input, foot));
  if (seats.some((seat) => seat.truck === vehicle && !seat.breaks)) return undefined;
  const alone = vehicle.kind === 'truck' && stowBeside(input, vehicle, [], [foot]);
  const permit = alone && evaluateLoad(input, vehicle, [...aboard, ...placementsIn(alone)]).permit;
  // How long the load would be depends on the packing.
  return permit
    ? permit.faults.find(({ rule }) => rule === 'permitWidth' || rule === 'permitHeight')
    : undefined;
}

/** Finds room for the pile among what is aboard, moving nothing else if it can. */
export function withPile(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  pile: Pile,
): Evaluation | Refusal {
  const plain = plainRefusal(input, vehicle, aboard, pile);
  if (plain) return plain;
  const beside = stowBeside(input, vehicle, aboard, pile);
  const fit = beside ? mended(input, beside) : stowAfresh(input, vehicle, [...aboard, ...pile]);
  if (fit) return breachesOf(fit)[0] ?? fit;
  return (
    permitBar(input, vehicle, aboard, pile) ?? {
      rule: 'noRoom',
      unit: pile[0],
      barredBy: handlingBar(input, vehicle, aboard, pile),
    }
  );
}
