import { byId, indexById, type Piece, type PlanInput } from '../model';
import { memoised } from './memoised';
import type { Hull, Truck } from './report';
import { properSeats, seatsOf, type Seat } from './seats';
import { hullOf, truckOf, unitsOf } from './vehicle';

/** What the rules look up again and again about one input, worked out once. */
export interface JobRules {
  pieces: Map<string, Piece>;
  /** Those with at least one unit, in an order that does not depend on the list's. */
  trucks: Truck[];
  hulls: Hull[];
  seats(piece: Piece): Seat[];
  properSeats(piece: Piece): Seat[];
}

export const rulesOf = memoised((input: PlanInput): JobRules => {
  const trucks = input.equipment
    .map((equipment) => truckOf(equipment, input.clearance))
    .filter((truck) => unitsOf(truck) > 0)
    .sort(byId);
  const seats = memoised((piece: Piece) => seatsOf(piece, trucks, input.limits));
  return {
    pieces: indexById(input.pieces),
    trucks,
    hulls: input.barges.map((barge) => hullOf(barge, input.clearance)),
    seats,
    properSeats: memoised((piece: Piece) => properSeats(seats(piece), input.limits)),
  };
});
