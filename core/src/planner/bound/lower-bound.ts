import type { Piece, PlanInput, UnitRef } from '../../model';
import { rulesOf, traitsOf } from '../../rules';
import { capacityBound, sharedPayloadLb } from './capacity';

/** No plan puts these units on fewer trucks, however many own trucks there are. */
export function truckLowerBound(input: PlanInput, units: readonly UnitRef[]): number {
  const rules = rulesOf(input);
  const trucks = rules.trucks.filter((truck) => sharedPayloadLb(truck, input.limits) > 0);
  const mostSharedLb = Math.max(0, ...trucks.map((truck) => sharedPayloadLb(truck, input.limits)));
  const pieces = units.map(({ pieceId }) => rules.pieces.get(pieceId) as Piece);
  // An overweight load is one piece.
  const sharing = pieces.filter((piece) => piece.weightLb <= mostSharedLb);
  const groups = new Set(sharing.map((piece) => traitsOf(piece).group).filter((group) => group !== null));
  return pieces.length - sharing.length + Math.max(groups.size, capacityBound(sharing, trucks, input.limits));
}
