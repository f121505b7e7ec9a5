import { clamp, formatLength, formatWeight, isOver, type Limits, type Units } from '../model';
import { weightOf } from './boxes';
import type { Axles, Box, Vehicle } from './report';

/** The middle 40 % of the whole deck's length. */
export const CG_BAND = { from: 0.3, to: 0.7 } as const;
/** As a share of the deck's width, off the centre line. */
export const MAX_SIDE_OFFSET = 0.1;

export const TANDEM_LIMIT_LB = 34_000;
export const KINGPIN_FROM_NOSE_IN = 30;
export const TRAILER_AXLES_FROM_TAIL_IN = 90;
const TARE_SHARES: Axles = { steerLb: 0.34, driveLb: 0.39, trailerLb: 0.27 };

export const AXLE_ESTIMATE_NOTE =
  'Axle weights are a lever estimate from typical axle positions, not a scale ticket.';

/** The cargo's weight and where it acts. */
export interface Gravity {
  cargoLb: number;
  cgFromFrontIn: number;
  cgFromLeftIn: number;
}

export function gravityOf(boxes: readonly Box[]): Gravity {
  const cargoLb = weightOf(boxes);
  let along = 0;
  let across = 0;
  for (const box of boxes) {
    along += box.piece.weightLb * (box.xIn + box.alongIn / 2);
    across += box.piece.weightLb * (box.yIn + box.acrossIn / 2);
  }
  return { cargoLb, cgFromFrontIn: along / cargoLb, cgFromLeftIn: across / cargoLb };
}

/** From the kingpin to the trailer's axles; null where the estimate does not apply. */
function leverIn(vehicle: Vehicle, cargoLb: number, limits: Limits): number | null {
  const spanIn = vehicle.lengthIn - KINGPIN_FROM_NOSE_IN - TRAILER_AXLES_FROM_TAIL_IN;
  const usesMoreAxles = isOver(vehicle.tareLb + cargoLb, limits.grossLb);
  return vehicle.kind === 'barge' || usesMoreAxles || spanIn <= 0 ? null : spanIn;
}

export function estimateAxles(
  vehicle: Vehicle,
  { cargoLb, cgFromFrontIn }: Gravity,
  limits: Limits,
): Axles | null {
  const spanIn = leverIn(vehicle, cargoLb, limits);
  if (spanIn === null) return null;
  const onTrailerLb = (cargoLb * (cgFromFrontIn - KINGPIN_FROM_NOSE_IN)) / spanIn;
  return {
    steerLb: vehicle.tareLb * TARE_SHARES.steerLb,
    driveLb: vehicle.tareLb * TARE_SHARES.driveLb + cargoLb - onTrailerLb,
    trailerLb: vehicle.tareLb * TARE_SHARES.trailerLb + onTrailerLb,
  };
}

/** Mid-deck, moved within the band as far as the tandems need; where both cannot be met, they share the excess. */
export function idealCgIn(vehicle: Vehicle, cargoLb: number, limits: Limits): number {
  const middleIn = vehicle.lengthIn / 2;
  const spanIn = leverIn(vehicle, cargoLb, limits);
  if (spanIn === null) return middleIn;
  const cgWith = (onTrailerLb: number): number => KINGPIN_FROM_NOSE_IN + (spanIn * onTrailerLb) / cargoLb;
  const foremostIn = cgWith(cargoLb - (TANDEM_LIMIT_LB - vehicle.tareLb * TARE_SHARES.driveLb));
  const rearmostIn = cgWith(TANDEM_LIMIT_LB - vehicle.tareLb * TARE_SHARES.trailerLb);
  const marginIn = Math.min(6, (rearmostIn - foremostIn) / 2);
  const forTandemsIn = clamp(middleIn, foremostIn + marginIn, rearmostIn - marginIn);
  return clamp(forTandemsIn, vehicle.lengthIn * CG_BAND.from + 1, vehicle.lengthIn * CG_BAND.to - 1);
}

/** How far past each warning's threshold a load is, as a share of the deck or of the tandem figure; 0 within it. */
export interface Imbalance {
  lengthwise: number;
  sideways: number;
  drives: number;
  trailer: number;
}

function excess(value: number, limit: number, whole: number): number {
  return isOver(value, limit) ? (value - limit) / whole : 0;
}

export function imbalanceOf(vehicle: Vehicle, gravity: Gravity, limits: Limits): Imbalance {
  const { lengthIn, widthIn } = vehicle;
  const axles = estimateAxles(vehicle, gravity, limits);
  return {
    lengthwise: excess(
      Math.abs(gravity.cgFromFrontIn - lengthIn / 2),
      lengthIn * (CG_BAND.to - 0.5),
      lengthIn,
    ),
    sideways: excess(Math.abs(gravity.cgFromLeftIn - widthIn / 2), widthIn * MAX_SIDE_OFFSET, widthIn),
    drives: excess(axles?.driveLb ?? 0, TANDEM_LIMIT_LB, TANDEM_LIMIT_LB),
    trailer: excess(axles?.trailerLb ?? 0, TANDEM_LIMIT_LB, TANDEM_LIMIT_LB),
  };
}

export function balanceWarnings(vehicle: Vehicle, gravity: Gravity, limits: Limits, units: Units): string[] {
  const imbalance = imbalanceOf(vehicle, gravity, limits);
  const axles = estimateAxles(vehicle, gravity, limits);
  const warnings: string[] = [];
  if (imbalance.lengthwise) {
    const share = (100 * gravity.cgFromFrontIn) / vehicle.lengthIn;
    const percent = share < 50 ? Math.floor(share) : Math.ceil(share);
    warnings.push(`The centre of gravity is at ${percent} % of the deck's length, outside its middle 40 %.`);
  }
  if (imbalance.sideways) {
    const offsetIn = gravity.cgFromLeftIn - vehicle.widthIn / 2;
    const offset = `${formatLength(Math.abs(offsetIn), units)} ${offsetIn < 0 ? 'left' : 'right'}`;
    warnings.push(`The centre of gravity is ${offset} of the centre line, over 10 % of the deck's width.`);
  }
  const tandemWarning = (name: string, weightLb: number): string =>
    `The ${name} tandem carries an estimated ${formatWeight(weightLb, units, TANDEM_LIMIT_LB)}, over ${formatWeight(TANDEM_LIMIT_LB, units)}.`;
  if (axles && imbalance.drives) warnings.push(tandemWarning('drive', axles.driveLb));
  if (axles && imbalance.trailer) warnings.push(tandemWarning('trailer', axles.trailerLb));
  return warnings;
}
