import type { Load, Placement, PlanInput, Stacked } from '../../model';
import { evaluateLoad, rulesOf, unitsLeft, vehicleUnder, type Evaluation, type Vehicle } from '../../rules';
import { isSound } from '../stow';
import { bestBalanced } from './balance-load';
import { stowBeside } from './beside';
import { allowed, refused, shiftedUnits, type Outcome } from './change';
import { pieceOf, placementsIn } from './pile';
import { breachesOf, plainRefusal, type Refusal } from './refusal';

/** For each trailer of the list, which a screen tries between frames. */
const WORK_PER_TRAILER = 20_000;

export type TrailerOption = Outcome & { vehicle: Vehicle };

/** The same stowage about the centre line of a deck that may be wider or narrower. */
function carriedOver(load: Load, from: Vehicle, to: Vehicle): Placement[] {
  const asideIn = (to.widthIn - from.widthIn) / 2;
  return load.placements.map((placement) => ({ ...placement, yIn: placement.yIn + asideIn }));
}

/** Where the cargo merely lies wrong for this deck, the rule of the one piece that cannot ride on it at all. */
function whyNot(input: PlanInput, asItLies: Evaluation): Refusal {
  const { vehicle, boxes } = asItLies;
  if (vehicle.kind === 'barge') {
    return breachesOf(asItLies).find(({ units }) => !units.length) ?? { rule: 'noRoom', unit: null };
  }
  const { properSeats } = rulesOf(input);
  const isProper = (placement: Placement): boolean =>
    properSeats(pieceOf(input, placement)).some((seat) => seat.truck === vehicle);
  const strangers = placementsIn(asItLies).filter((placement) => !isProper(placement));
  const tallestFirst = strangers.sort((a, b) => pieceOf(input, b).heightIn - pieceOf(input, a).heightIn);
  const alone = tallestFirst.length > 0 && stowBeside(input, vehicle, [], [tallestFirst[0]]);
  return (alone && alone.faults[0]) || { rule: 'noRoom', unit: boxes.length > 1 ? null : boxes[0].placement };
}

/** Puts the load on another truck, or another barge. It keeps its number, and its stowage if that raises no warning. */
export function changeTrailer({ input, plan }: Stacked, before: Load, vehicle: Vehicle): Outcome {
  const { index } = before;
  if (before.locked) return refused({ rule: 'locked', index });
  if (unitsLeft(vehicle, plan.loads) <= 0) return refused({ rule: 'allInUse', vehicle });
  const plain = plainRefusal(input, vehicle, [], before.placements);
  if (plain) return refused(plain);
  const placements = carriedOver(before, vehicleUnder(input, before), vehicle);
  const asItLies = evaluateLoad(input, vehicle, placements);
  const isClean = isSound(asItLies) && !asItLies.warnings.length;
  const after = isClean ? asItLies : bestBalanced(input, asItLies, WORK_PER_TRAILER);
  if (!isSound(after)) return refused(whyNot(input, asItLies));
  // A lone piece has no other to lie beside.
  const shifted = placements.length > 1 ? shiftedUnits(placements, placementsIn(after)) : [];
  return allowed({ index, before, after, shifted });
}

/** Each of the job's other trucks, or for a barge its other barges. One at a time, so that a screen can pause. */
export function* trailerOptions(stacked: Stacked, load: Load): Generator<TrailerOption, void> {
  const { trucks, hulls } = rulesOf(stacked.input);
  for (const vehicle of load.carrier === 'barge' ? hulls : trucks) {
    if (vehicle.id !== load.equipmentId) yield { vehicle, ...changeTrailer(stacked, load, vehicle) };
  }
}
