import { unitKey, type Stacked } from '../model';

/** A plan that breaks a rule opens as stale, but one that names things it does not hold cannot be drawn. */
export function refersOnlyToItsSnapshot({ input, plan }: Stacked): boolean {
  const pieceIds = new Set(input.pieces.map(({ id }) => id));
  return (
    plan.unassigned.every(({ pieceId }) => pieceIds.has(pieceId)) &&
    plan.loads.every(({ carrier, equipmentId, placements }) => {
      const vehicles: { id: string }[] = carrier === 'barge' ? input.barges : input.equipment;
      const aboard = new Set(placements.map(unitKey));
      return (
        vehicles.some(({ id }) => id === equipmentId) &&
        placements.every((at) => pieceIds.has(at.pieceId) && (at.onTopOf === null || aboard.has(at.onTopOf)))
      );
    })
  );
}
