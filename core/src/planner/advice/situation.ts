import type { Load, Piece, Plan, PlanInput, UnitRef } from '../../model';
import {
  carrierOf,
  memoised,
  properSeats,
  rulesOf,
  seatsOf,
  unitsOf,
  type Seat,
  type Truck,
} from '../../rules';
import { changedPiece, supposing, type Change } from './change';

/** As much of a plan as advice reads. */
export interface Situation {
  input: PlanInput;
  plan: Pick<Plan, 'loads'> & { unassigned: readonly UnitRef[] };
}

/** Remembers an answer for as long as the plan and its input live. */
export function perSituation<Value>(make: (situation: Situation) => Value): (situation: Situation) => Value {
  const byInput = memoised((input: PlanInput) =>
    memoised((plan: Situation['plan']) => make({ input, plan })),
  );
  return ({ input, plan }) => byInput(input)(plan);
}

/** The rows that these units are of, each once. */
export function piecesOf(input: PlanInput, units: readonly UnitRef[]): Piece[] {
  const { pieces } = rulesOf(input);
  return [...new Set(units.flatMap(({ pieceId }) => pieces.get(pieceId) ?? []))];
}

const ownLoadCounts = memoised((loads: readonly Load[]) => {
  const counts = new Map<string, number>();
  for (const { carrier, equipmentId } of loads) {
    if (carrier === 'own') counts.set(equipmentId, (counts.get(equipmentId) ?? 0) + 1);
  }
  return counts;
});

export function idleUnits({ plan }: Situation, truck: Truck): number {
  return unitsOf(truck) - (carrierOf(truck) === 'own' ? (ownLoadCounts(plan.loads).get(truck.id) ?? 0) : 0);
}

/** The piece's proper seats under the change. */
export function seatsIf(input: PlanInput, piece: Piece, change: Change): Seat[] {
  const seats = seatsOf(changedPiece(piece, change), rulesOf(supposing(input, change)).trucks, input.limits);
  return seats.length ? properSeats(seats, input.limits) : seats;
}

/** The lightest rig among the seats, as Stack would choose. */
export function lightestOf(seats: readonly Seat[]): { vehicle: Truck } | null {
  if (!seats.length) return null;
  return {
    vehicle: seats.reduce((best, seat) => (seat.truck.tareLb < best.truck.tareLb ? seat : best)).truck,
  };
}
