import type { AxleWeights, Load, Placement, PlanInput, Stability } from '../model';
import { estimateAxles } from './axles';
import { bargeWarnings, steadinessWarnings, truckWarnings } from './balance';
import { airClearanceFt, bargeDraftFt, stabilityOf } from './barge';
import { boxesOf, gravityOf, inLoadingOrder, type Box, type Gravity } from './boxes';
import { deckFaults, groupFault, payloadFault, riverFaults } from './check/deck';
import { stackFaults } from './check/stacks';
import { envelopeOf, type Envelope } from './envelope';
import { rulesOf, vehicleUnder } from './job-rules';
import { permitOf, type Permit } from './permit';
import { carrierOf, type Hull, type Vehicle } from './vehicle';
import type { Fault, Warning } from './violation';

/** How a loaded barge floats. */
export interface Flotation extends Stability {
  draftFt: number;
  airClearanceFt: number;
  /** From the water to the main deck, on level trim. */
  freeboardFt: number;
}

/** All that the rules have to say of some cargo on a vehicle. */
export interface Evaluation extends Gravity {
  vehicle: Vehicle;
  /** In loading order: front to rear, each base before what rests on it. */
  boxes: Box[];
  envelope: Envelope;
  permit: Permit | null;
  /** Null on barges and on weight permits, which use more axles. */
  axles: AxleWeights | null;
  /** Null on trucks. */
  flotation: Flotation | null;
  faults: Fault[];
  warnings: Warning[];
}

function flotationOf({ barge }: Hull, gravity: Gravity, tallestIn: number): Flotation {
  const draftFt = bargeDraftFt(barge, gravity.cargoLb);
  return {
    ...stabilityOf(barge, gravity),
    draftFt,
    airClearanceFt: airClearanceFt(barge, gravity.cargoLb, tallestIn),
    freeboardFt: barge.hullDepthFt - draftFt,
  };
}

/** The one judge of a load, for Stack, moves by hand, screens and paper. It needs at least one known piece. */
export function evaluateLoad(
  input: PlanInput,
  vehicle: Vehicle,
  placements: readonly Placement[],
): Evaluation {
  const boxes = inLoadingOrder(boxesOf(vehicle, placements, rulesOf(input).pieces));
  const envelope = envelopeOf(vehicle, boxes);
  const gravity = gravityOf(boxes);
  const { cargoLb, cgFromFrontIn, cgFromLeftIn, cgAboveFloorIn } = gravity;
  const faults = [payloadFault(vehicle, cargoLb), groupFault(vehicle, boxes)]
    .filter((fault) => fault !== null)
    .concat(deckFaults(vehicle, boxes), stackFaults(vehicle, boxes));
  const warnings: Warning[] = [];
  let permit: Permit | null = null;
  let axles: AxleWeights | null = null;
  let flotation: Flotation | null = null;
  if (vehicle.kind === 'truck') {
    permit = permitOf(input, vehicle, boxes, envelope);
    axles = estimateAxles(vehicle, cargoLb, cgFromFrontIn);
    if (permit) faults.push(...permit.faults);
    warnings.push(...truckWarnings(vehicle, gravity, axles));
  } else {
    flotation = flotationOf(vehicle, gravity, envelope.heightIn);
    faults.push(...riverFaults(vehicle, cargoLb, cgAboveFloorIn, envelope.heightIn));
    warnings.push(...bargeWarnings(vehicle, flotation));
  }
  warnings.push(...steadinessWarnings(vehicle, boxes));
  return {
    vehicle,
    boxes,
    envelope,
    cargoLb,
    cgFromFrontIn,
    cgFromLeftIn,
    cgAboveFloorIn,
    permit,
    axles,
    flotation,
    faults,
    warnings,
  };
}

/** Whether a barge that carries more than one piece lists or trims too far, which nothing may leave it doing. */
export function isOutOfLevel({ boxes, warnings }: Evaluation): boolean {
  return boxes.length > 1 && warnings.some(({ rule }) => rule === 'list' || rule === 'trim');
}

/** A plan's load, on its own vehicle. */
export function evaluateAsItLies(input: PlanInput, load: Load): Evaluation {
  return evaluateLoad(input, vehicleUnder(input, load), load.placements);
}

/** The evaluated cargo as a plan's load. */
export function loadFrom(evaluation: Evaluation, index: number): Load {
  const { vehicle, envelope, flotation } = evaluation;
  const load: Load = {
    carrier: carrierOf(vehicle),
    equipmentId: vehicle.id,
    index,
    grossLb: envelope.grossLb,
    cgFromFrontIn: evaluation.cgFromFrontIn,
    overallHeightIn: envelope.heightIn,
    needsPermit: evaluation.permit !== null,
    draftFt: flotation && flotation.draftFt,
    airDraftFt: flotation && flotation.airClearanceFt,
    placements: evaluation.boxes.map((box) => box.placement),
  };
  if (flotation)
    load.stability = { gmFt: flotation.gmFt, listDeg: flotation.listDeg, trimFt: flotation.trimFt };
  else load.axles = evaluation.axles;
  return load;
}

/** A load with its figures worked out, and its placements in loading order. */
export function loadOf(
  input: PlanInput,
  vehicle: Vehicle,
  placements: readonly Placement[],
  index: number,
): Load {
  return loadFrom(evaluateLoad(input, vehicle, placements), index);
}
