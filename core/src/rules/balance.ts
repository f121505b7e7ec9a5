import { isOver, TOLERANCE, type AxleWeights, type Stability } from '../model';
import { axleWindowOf } from './axles';
import { levelWithinIn, MAX_LIST_DEG, MAX_TRIM } from './barge';
import type { Box, Gravity } from './boxes';
import { columnsOf, MAX_SLENDERNESS, mayTopple, steadyingWidthIn, widthNeededIn } from './steadiness';
import type { Hull, Truck, Vehicle } from './vehicle';
import { violation, type Warning } from './violation';

/** The middle 40 % of the whole deck's length. */
export const CG_BAND = { from: 0.3, to: 0.7 } as const;
/** As a share of the deck's width, off the centre line. */
export const MAX_SIDE_OFFSET = 0.1;

/** Where the cargo's centre of gravity raises no warning. Nowhere does if `fromIn` is past `toIn`. */
export interface CgWindow {
  fromIn: number;
  toIn: number;
  /** To either side of the centre line. */
  sideIn: number;
}

/** The height of the centre of gravity matters only afloat. */
export function cgWindowOf(vehicle: Vehicle, cargoLb: number, cgAboveFloorIn = 0): CgWindow {
  const { lengthIn } = vehicle;
  if (vehicle.kind === 'barge') {
    const { along, across } = levelWithinIn(vehicle.barge, cargoLb, cgAboveFloorIn);
    return { fromIn: lengthIn / 2 - along, toIn: lengthIn / 2 + along, sideIn: across };
  }
  const window = {
    fromIn: CG_BAND.from * lengthIn,
    toIn: CG_BAND.to * lengthIn,
    sideIn: MAX_SIDE_OFFSET * vehicle.widthIn,
  };
  const byAxles = axleWindowOf(vehicle, cargoLb);
  if (byAxles !== null && byAxles.fromIn > window.fromIn) window.fromIn = byAxles.fromIn;
  if (byAxles !== null && byAxles.toIn < window.toIn) window.toIn = byAxles.toIn;
  return window;
}

export function truckWarnings(truck: Truck, gravity: Gravity, axles: AxleWeights | null): Warning[] {
  const warnings: Warning[] = [];
  const { lengthIn, widthIn } = truck;
  const share = gravity.cgFromFrontIn / lengthIn;
  if (isOver(CG_BAND.from * lengthIn, gravity.cgFromFrontIn))
    warnings.push(violation('lengthwise', [], share, CG_BAND.from));
  if (isOver(gravity.cgFromFrontIn, CG_BAND.to * lengthIn))
    warnings.push(violation('lengthwise', [], share, CG_BAND.to));
  const rightIn = gravity.cgFromLeftIn - widthIn / 2;
  const sideIn = MAX_SIDE_OFFSET * widthIn;
  if (isOver(Math.abs(rightIn), sideIn)) warnings.push(violation('sideways', [], rightIn, sideIn));
  const driveLimitLb = Math.ceil(truck.axles.driveLimitLb - TOLERANCE);
  const trailerLimitLb = Math.ceil(truck.axles.trailerLimitLb - TOLERANCE);
  if (axles && isOver(axles.driveLb, driveLimitLb))
    warnings.push(violation('driveAxles', [], axles.driveLb, driveLimitLb));
  if (axles && isOver(axles.trailerLb, trailerLimitLb))
    warnings.push(violation('trailerAxles', [], axles.trailerLb, trailerLimitLb));
  return warnings;
}

export function bargeWarnings({ barge }: Hull, { listDeg, trimFt }: Stability): Warning[] {
  const warnings: Warning[] = [];
  const mostTrimFt = MAX_TRIM * barge.lengthFt;
  if (isOver(Math.abs(listDeg), MAX_LIST_DEG)) warnings.push(violation('list', [], listDeg, MAX_LIST_DEG));
  if (isOver(Math.abs(trimFt), mostTrimFt)) warnings.push(violation('trim', [], trimFt, mostTrimFt));
  return warnings;
}

/** One warning for each stack that stands too high for its width, at its lowest such piece. */
export function steadinessWarnings(vehicle: Vehicle, boxes: readonly Box[]): Warning[] {
  if (!mayTopple(vehicle) || !boxes.some((box) => box.base)) return [];
  const columns = columnsOf(boxes, vehicle.airIn);
  const warnings: Warning[] = [];
  const toppling = new Set<Box | null>();
  boxes.forEach((box, i) => {
    if (toppling.has(box.base)) return toppling.add(box);
    const column = columns[i];
    const neededIn = widthNeededIn(column);
    const widthIn = steadyingWidthIn(column, columns[columns.length - 1], vehicle.airIn, neededIn);
    if (widthIn >= neededIn) return;
    toppling.add(box);
    warnings.push(violation('unsteady', [box], column.peak - column.bottom, MAX_SLENDERNESS * widthIn));
  });
  return warnings;
}
