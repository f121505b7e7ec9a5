import type { Load, Piece, PlanInput, UnitRef } from '../../model';
import { findVehicle, rulesOf, vehicleUnder, type Evaluation, type Vehicle } from '../../rules';
import { stowAfresh } from '../stow';
import { changedPiece, supposing, type Change } from './change';
import type { Taker } from './cures';
import { perSituation, piecesOf, type Situation } from './situation';

/** Packing costs far more than sums, so a plan's trials handle only this many pieces, those aboard included. */
const PIECES_IN_TRIALS = 100;
const LOADS_PER_PIECE = 2;

/** The units packed on that vehicle under the change, if a way is found. */
export function packedIf(
  input: PlanInput,
  change: Change,
  on: Vehicle,
  units: readonly UnitRef[],
): Evaluation | null {
  const pieces = piecesOf(input, units).map((piece) => changedPiece(piece, change));
  const supposed = { ...supposing(input, change), pieces };
  const vehicle = findVehicle(supposed, on.id, on.kind === 'barge');
  return vehicle ? stowAfresh(supposed, vehicle, units) : null;
}

interface Room {
  load: Load;
  spareLb: number;
  /** With no air, and with whatever is stackable stacked. */
  spareArea: number;
  hasStackable: boolean;
}

function roomOn(input: PlanInput, load: Load): Room {
  const vehicle = vehicleUnder(input, load);
  const mostGrossLb = vehicle.kind === 'truck' ? input.limits.grossLb : Infinity;
  const room = {
    load,
    spareLb: Math.min(vehicle.tareLb + vehicle.payloadLb, mostGrossLb) - load.grossLb,
    spareArea: vehicle.lengthIn * vehicle.widthIn,
    hasStackable: false,
  };
  for (const { pieceId, onTopOf } of load.placements) {
    const piece = rulesOf(input).pieces.get(pieceId) as Piece;
    room.hasStackable ||= piece.stackable;
    if (onTopOf === null) room.spareArea -= piece.lengthIn * Math.min(piece.widthIn, vehicle.widthIn);
  }
  return room;
}

export interface Trial {
  unit: UnitRef;
  loads: Load[];
}

/** By piece id: the own trucks and barges worth repacking for it. The smallest pieces have the best chance. */
export const trialsOf = perSituation(({ input, plan }): Map<string, Trial> => {
  const rooms = plan.loads
    .filter((load) => load.carrier !== 'broker' && !load.locked)
    .map((load) => roomOn(input, load))
    .sort(
      (a, b) =>
        Number(a.load.carrier === 'barge') - Number(b.load.carrier === 'barge') || b.spareArea - a.spareArea,
    );
  const mostLb = rooms.reduce((most, { spareLb }) => Math.max(most, spareLb), 0);
  const areaOf = ({ lengthIn, widthIn }: Piece): number => lengthIn * widthIn;
  const hopeful = piecesOf(input, plan.unassigned).filter(({ weightLb }) => weightLb <= mostLb);
  const trials = new Map<string, Trial>();
  let left = PIECES_IN_TRIALS;
  for (const piece of hopeful.sort((a, b) => areaOf(a) - areaOf(b)).slice(0, PIECES_IN_TRIALS)) {
    const loads: Load[] = [];
    for (const { load, spareLb, spareArea, hasStackable } of rooms) {
      const hasRoom = areaOf(piece) <= spareArea || (hasStackable && piece.stackable);
      if (!hasRoom || piece.weightLb > spareLb || load.placements.length >= left) continue;
      left -= load.placements.length + 1;
      if (loads.push(load) === LOADS_PER_PIECE) break;
    }
    const unit = loads.length > 0 && plan.unassigned.find(({ pieceId }) => pieceId === piece.id);
    if (unit) trials.set(piece.id, { unit, loads });
  }
  return trials;
});

/** The first of the trial's loads that would take its unit beside what it carries. */
export function loadFor({ input }: Situation, { unit, loads }: Trial, change: Change): Taker | null {
  for (const load of loads) {
    const packed = packedIf(input, change, vehicleUnder(input, load), [...load.placements, unit]);
    if (packed) return { vehicle: packed.vehicle, load };
  }
  return null;
}
