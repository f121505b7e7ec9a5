import type { PlanInput } from '../../model';
import { memoised, rulesOf, traitsOf, unitsOf } from '../../rules';
import { isLegalEmpty, sharedPayloadLb, SLACK } from './fleet';
import type { Kind } from './kinds';

interface LegalFloor {
  payloadLb: number;
  alongIn: number;
  acrossIn: number;
  heightIn: number;
  isHired: boolean;
}

/** Each segment on which a piece rides legally, the brokers' first and the roomiest of those first. */
export const legalFloorsOf = memoised((input: PlanInput): LegalFloor[] =>
  rulesOf(input)
    .trucks.filter((truck) => isLegalEmpty(truck, input))
    .flatMap((truck) =>
      truck.segments.map(({ startIn, endIn, heightIn }) => ({
        payloadLb: sharedPayloadLb(truck),
        alongIn: endIn - startIn,
        acrossIn: Math.min(input.limits.widthIn, truck.roof ? truck.widthIn : Infinity),
        heightIn: truck.roof ? truck.roof.insideHeightIn : input.limits.heightIn - heightIn,
        isHired: unitsOf(truck) === Infinity,
      })),
    )
    .sort((a, b) => Number(b.isHired) - Number(a.isHired) || b.alongIn - a.alongIn),
);

/** Saves working out the seats of a piece that is plainly legal. */
export function plainFloorFor(
  kind: Kind,
  floors: readonly LegalFloor[],
  { truckAirIn }: PlanInput['clearance'],
): LegalFloor | null {
  const { lengthIn, widthIn } = kind.piece;
  const isTurned = widthIn > lengthIn && traitsOf(kind.piece).poses.length > 1;
  const alongIn = (isTurned ? widthIn : lengthIn) + 2 * truckAirIn;
  const acrossIn = (isTurned ? lengthIn : widthIn) + 2 * truckAirIn;
  const heightIn = kind.heightIn + SLACK / 2;
  for (let i = 0; i < floors.length; i++) {
    const floor = floors[i];
    if (heightIn > floor.heightIn || acrossIn > floor.acrossIn) continue;
    if (alongIn <= floor.alongIn && kind.weightLb <= floor.payloadLb) return floor;
  }
  return null;
}
