import {
  formatFeet,
  formatLength,
  formatTons,
  formatWeight,
  isOver,
  LB_PER_TON,
  TOLERANCE,
  type Units,
} from '../model';
import { bargeDraftFt } from './barge';
import type { Box, Vehicle } from './report';
import { mayOverhang, segmentUnder } from './vehicle';

export function payloadFault(vehicle: Vehicle, cargoLb: number, units: Units): string | null {
  const { payloadLb } = vehicle;
  if (!isOver(cargoLb, payloadLb)) return null;
  if (vehicle.kind === 'truck') {
    return `${formatWeight(cargoLb, units, payloadLb)} is over the ${formatWeight(payloadLb, units)} payload`;
  }
  const { barge } = vehicle;
  const cargo = formatTons(cargoLb, units, payloadLb);
  if (isOver(cargoLb, barge.maxTons * LB_PER_TON)) {
    return `${cargo} is over the barge's ${formatTons(barge.maxTons * LB_PER_TON, units)}`;
  }
  const draft = formatFeet(bargeDraftFt(barge, cargoLb), units);
  return `${cargo} would draw ${draft}, past the barge's ${formatFeet(barge.maxDraftFt, units)}`;
}

export function roofFault(
  vehicle: Vehicle,
  label: string,
  topAboveDeckIn: number,
  units: Units,
): string | null {
  const doorIn = vehicle.roof?.insideHeightIn ?? Infinity;
  if (!isOver(topAboveDeckIn, doorIn)) return null;
  const height = formatLength(topAboveDeckIn, units, doorIn);
  return `${label} stands ${height} high on its cribbing, over the ${formatLength(doorIn, units)} door`;
}

function staysWithinSides(vehicle: Vehicle, box: Box): boolean {
  const air = 2 * vehicle.airIn;
  const leftIn = box.yIn - vehicle.airIn;
  const rightIn = vehicle.widthIn - (leftIn + box.acrossIn + air);
  if (!isOver(0, leftIn) && !isOver(0, rightIn)) return true;
  const isCentred = Math.abs(leftIn - rightIn) <= 2 * TOLERANCE;
  return isCentred && mayOverhang(vehicle, box.alongIn + air, box.acrossIn + air);
}

/** Whether each piece is physically on the vehicle. */
export function deckFaults(vehicle: Vehicle, boxes: readonly Box[], units: Units): string[] {
  const faults: string[] = [];
  for (const box of boxes) {
    if (!segmentUnder(vehicle, box.xIn - vehicle.airIn, box.xIn + box.alongIn + vehicle.airIn)) {
      faults.push(`${box.label} does not lie on one level of the deck`);
    }
    if (!box.base && !staysWithinSides(vehicle, box)) faults.push(`${box.label} hangs off the side`);
    const roof = roofFault(vehicle, box.label, box.placement.zIn + box.piece.heightIn, units);
    if (roof) faults.push(roof);
  }
  return faults;
}
