import { byId, indexById, type Load, type Piece, type PlanInput } from '../model';
import { memoised } from './memoised';
import { properSeats, seatsOf, type Seat } from './seats';
import { traitsOf } from './traits';
import { hullOf, truckOf, unitsOf, type Hull, type Truck, type Vehicle } from './vehicle';

/** What the rules look up again and again about one input, worked out once. */
export interface JobRules {
  pieces: Map<string, Piece>;
  /** Those with at least one unit, in an order that does not depend on the list's. */
  trucks: Truck[];
  hulls: Hull[];
  trucksById: Map<string, Truck>;
  seats(piece: Piece): Seat[];
  properSeats(piece: Piece): Seat[];
}

export const rulesOf = memoised((input: PlanInput): JobRules => {
  const allTrucks = input.equipment.map((equipment) => truckOf(equipment, input));
  const trucks = allTrucks.filter((truck) => unitsOf(truck) > 0).sort(byId);
  const seats = memoised((piece: Piece) => seatsOf(piece, trucks, input.limits));
  return {
    pieces: indexById(input.pieces),
    trucks,
    hulls: input.barges.map((barge) => hullOf(barge, input)),
    trucksById: indexById(allTrucks),
    seats,
    properSeats: memoised((piece: Piece) => properSeats(seats(piece), input.limits)),
  };
});

export function findVehicle(input: PlanInput, id: string, isBarge: boolean): Vehicle | undefined {
  const { hulls, trucksById } = rulesOf(input);
  return isBarge ? hulls.find((hull) => hull.id === id) : trucksById.get(id);
}

/** A plan's snapshot holds every vehicle that the plan uses. */
export function vehicleOf(input: PlanInput, id: string, isBarge: boolean): Vehicle {
  const vehicle = findVehicle(input, id, isBarge);
  if (!vehicle)
    throw new Error(`The plan uses "${id}", which is not among its ${isBarge ? 'barges' : 'trucks'}.`);
  return vehicle;
}

export function vehicleUnder(input: PlanInput, load: Load): Vehicle {
  return vehicleOf(input, load.equipmentId, load.carrier === 'barge');
}

/** The group of a truck's pieces; null if none has one, and on a barge. */
export function groupOfLoad(input: PlanInput, load: Load): string | null {
  const { pieces } = rulesOf(input);
  for (const { pieceId } of load.carrier === 'barge' ? [] : load.placements) {
    const piece = pieces.get(pieceId);
    if (piece && traitsOf(piece).group !== null) return traitsOf(piece).group;
  }
  return null;
}
