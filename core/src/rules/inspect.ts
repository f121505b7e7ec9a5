import type { Limits, Load, Placement, PlanInput, Units } from '../model';
import { balanceWarnings, estimateAxles, gravityOf } from './balance';
import { airClearanceFt, bargeDraftFt } from './barge';
import { boxesOf, inLoadingOrder } from './boxes';
import { brokenLimits, envelopeOf } from './envelope';
import { rulesOf } from './job-rules';
import { permitOf, permitReasons } from './permit';
import type { Box, LoadReport, Vehicle } from './report';
import { carrierOf, vehicleOf } from './vehicle';

export type LoadFigures = Omit<Load, 'carrier' | 'equipmentId' | 'index' | 'placements'>;

export function figuresOf(vehicle: Vehicle, boxes: readonly Box[], limits: Limits): LoadFigures {
  const envelope = envelopeOf(vehicle, boxes);
  const { cargoLb, cgFromFrontIn } = gravityOf(boxes);
  const barge = vehicle.kind === 'barge' ? vehicle.barge : null;
  return {
    grossLb: envelope.grossLb,
    cgFromFrontIn,
    overallHeightIn: envelope.heightIn,
    needsPermit: !barge && brokenLimits(envelope, limits).length > 0,
    draftFt: barge && bargeDraftFt(barge, cargoLb),
    airDraftFt: barge && airClearanceFt(barge, cargoLb, envelope.heightIn),
  };
}

/** A load with its figures worked out, and its placements in loading order. */
export function loadOf(
  input: PlanInput,
  vehicle: Vehicle,
  placements: readonly Placement[],
  index: number,
): Load {
  const boxes = inLoadingOrder(boxesOf(vehicle, placements, rulesOf(input).pieces));
  return {
    carrier: carrierOf(vehicle),
    equipmentId: vehicle.id,
    index,
    ...figuresOf(vehicle, boxes, input.limits),
    placements: boxes.map((box) => box.placement),
  };
}

export function vehicleUnder(input: PlanInput, load: Load): Vehicle {
  return vehicleOf(input, load.equipmentId, load.carrier === 'barge');
}

export function inspectLoad(input: PlanInput, load: Load, units: Units): LoadReport {
  const { limits } = input;
  const vehicle = vehicleUnder(input, load);
  const boxes = inLoadingOrder(boxesOf(vehicle, load.placements, rulesOf(input).pieces));
  const envelope = envelopeOf(vehicle, boxes);
  const gravity = gravityOf(boxes);
  const permit = permitOf(input, vehicle, boxes, envelope);
  return {
    load,
    vehicle,
    limits,
    boxes,
    envelope,
    ...gravity,
    permit,
    permitReasons: permit ? permitReasons(permit, envelope, limits, units) : [],
    axles: estimateAxles(vehicle, gravity, limits),
    warnings: balanceWarnings(vehicle, gravity, limits, units),
  };
}
