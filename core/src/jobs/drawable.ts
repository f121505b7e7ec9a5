import { unitKey, type Stacked } from '../model';

/** A plan that breaks a rule opens as stale, but one with an empty load or an unknown name cannot be drawn. */
export function isDrawable({ input, plan }: Stacked): boolean {
  const pieceIds = new Set(input.pieces.map(({ id }) => id));
  return (
    plan.unassigned.every(({ pieceId }) => pieceIds.has(pieceId)) &&
    plan.loads.every(({ carrier, equipmentId, placements }) => {
      const vehicles: { id: string }[] = carrier === 'barge' ? input.barges : input.equipment;
      const aboard = new Set(placements.map(unitKey));
      return (
        placements.length > 0 &&
        vehicles.some(({ id }) => id === equipmentId) &&
        placements.every((at) => pieceIds.has(at.pieceId) && (at.onTopOf === null || aboard.has(at.onTopOf)))
      );
    })
  );
}
