import { isOver, LB_PER_TON, TOLERANCE, type Piece, type UnitRef } from '../../model';
import { airClearanceFt, bargeDraftFt, gmFtOf, MIN_GM_FT } from '../barge';
import type { Box } from '../boxes';
import { mayOverhangSides } from '../support';
import { traitsOf } from '../traits';
import type { Hull, Vehicle } from '../vehicle';
import { violation, type Fault } from '../violation';

export function payloadFault(vehicle: Vehicle, cargoLb: number): Fault | null {
  if (!isOver(cargoLb, vehicle.payloadLb)) return null;
  if (vehicle.kind === 'truck') return violation('payload', [], cargoLb, vehicle.payloadLb);
  const { barge, deepestDraftFt } = vehicle;
  const ratedLb = barge.maxTons * LB_PER_TON;
  if (isOver(cargoLb, ratedLb)) return violation('bargeTons', [], cargoLb, ratedLb);
  const draftFt = bargeDraftFt(barge, cargoLb);
  return deepestDraftFt < barge.maxDraftFt
    ? violation('lowWater', [], draftFt, deepestDraftFt)
    : violation('bargeDraft', [], draftFt, barge.maxDraftFt);
}

/** Whether the barge floats upright and passes the bridge, wherever the cargo lies. */
export function riverFaults(hull: Hull, cargoLb: number, cgAboveFloorIn: number, tallestIn: number): Fault[] {
  const faults: Fault[] = [];
  const gmFt = gmFtOf(hull.barge, cargoLb, cgAboveFloorIn);
  if (gmFt < MIN_GM_FT) faults.push(violation('stability', [], gmFt, MIN_GM_FT));
  const clearanceFt = airClearanceFt(hull.barge, cargoLb, tallestIn);
  // A hundredth of an inch, as everywhere: a hundredth of a foot would show on the card.
  if (isOver(12 * clearanceFt, 12 * hull.lowestBridgeFt)) {
    faults.push(violation('bridge', [], clearanceFt, hull.lowestBridgeFt));
  }
  return faults;
}

/** The job's low water or low bridge, if it stops the barge even with nothing aboard. */
export function emptyBargeFault(hull: Hull): Fault | null {
  const { lightDraftFt } = hull.barge;
  if (lightDraftFt >= hull.deepestDraftFt)
    return violation('lowWater', [], lightDraftFt, hull.deepestDraftFt);
  return riverFaults(hull, 0, 0, 0).find(({ rule }) => rule === 'bridge') ?? null;
}

export function doorFault(
  vehicle: Vehicle,
  box: { placement: UnitRef },
  topAboveDeckIn: number,
): Fault | null {
  const doorIn = vehicle.roof?.insideHeightIn ?? Infinity;
  return isOver(topAboveDeckIn, doorIn) ? violation('door', [box], topAboveDeckIn, doorIn) : null;
}

/** Barges ignore groups. */
export function groupFault(
  vehicle: Vehicle,
  boxes: readonly { piece: Piece; placement: UnitRef }[],
): Fault | null {
  if (vehicle.kind === 'barge') return null;
  const grouped = boxes.filter(({ piece }) => traitsOf(piece).group !== null);
  const other = grouped.find(({ piece }) => traitsOf(piece).group !== traitsOf(grouped[0].piece).group);
  return other ? violation('groups', [other, grouped[0]]) : null;
}

function staysWithinSides(vehicle: Vehicle, box: Box): boolean {
  const leftIn = box.yIn - vehicle.airIn;
  const rightIn = vehicle.widthIn - (box.yIn + box.acrossIn + vehicle.airIn);
  if (!isOver(0, leftIn) && !isOver(0, rightIn)) return true;
  const isCentred = Math.abs(leftIn - rightIn) <= 2 * TOLERANCE;
  return isCentred && mayOverhangSides(vehicle, box.piece, box.pose);
}

function supportFault(vehicle: Vehicle, box: Box): Fault {
  if (vehicle.kind === 'barge' || !box.support.reach) return violation('offDeck', [box]);
  const pastIn = box.xIn + box.alongIn + vehicle.airIn - vehicle.lengthIn;
  return isOver(pastIn, vehicle.maxOverhangIn)
    ? violation('pastTail', [box], pastIn, vehicle.maxOverhangIn)
    : violation('offDeck', [box]);
}

/** Whether each piece is physically on the vehicle, in a pose that it may take. */
export function deckFaults(vehicle: Vehicle, boxes: readonly Box[]): Fault[] {
  const faults: Fault[] = [];
  for (const box of boxes) {
    if (!box.base && !box.support.holds) faults.push(supportFault(vehicle, box));
    if (!box.base && !staysWithinSides(vehicle, box)) faults.push(violation('offSide', [box]));
    if (box.pose.rotated && traitsOf(box.piece).poses.length === 1) faults.push(violation('turned', [box]));
    const door = doorFault(vehicle, box, box.placement.zIn + box.piece.heightIn);
    if (door) faults.push(door);
  }
  return faults;
}
