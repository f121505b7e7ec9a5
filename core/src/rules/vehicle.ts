import { axleLayoutOf, equipmentName, IN_PER_FT, isEnclosed, typicalOverhangIn } from '../model';
import type { AxleLayout, Barge, Carrier, Equipment, PlanInput } from '../model';
import { bargeCapacityLb } from './barge';

export interface Segment {
  startIn: number;
  endIn: number;
  /** From the road; 0 on a barge. */
  heightIn: number;
}

interface Deck {
  id: string;
  name: string;
  lengthIn: number;
  widthIn: number;
  segments: Segment[];
  cribIn: number;
  airIn: number;
  /** The trailer's rating, or what takes the barge to its tons or its draft. */
  payloadLb: number;
  /** The whole empty rig; 0 for a barge, whose gross is its cargo. */
  tareLb: number;
  /** How high a stack may stand, from the road or from a barge's cargo floor. */
  stackLimitIn: number;
  /** Null on an open deck. */
  roof: { insideHeightIn: number; roofHeightIn: number } | null;
}

export interface Truck extends Deck {
  kind: 'truck';
  equipment: Equipment;
  axles: AxleLayout;
  legalGrossLb: number;
  /** How far a piece that is longer than every segment may pass the tail. */
  maxOverhangIn: number;
}

export interface Hull extends Deck {
  kind: 'barge';
  barge: Barge;
  /** The job's river; Infinity where it sets no limit. */
  lowestBridgeFt: number;
  deepestDraftFt: number;
}

/** A trailer or a barge, with the clearance that its cargo gets and the limits of the job. */
export type Vehicle = Truck | Hull;

type Conditions = Pick<PlanInput, 'clearance' | 'limits' | 'lowestBridgeFt' | 'deepestDraftFt'>;

export function truckOf(equipment: Equipment, { clearance, limits }: Conditions): Truck {
  let lengthIn = 0;
  const segments = equipment.deckLengthsFt.map((feet, i): Segment => {
    const startIn = lengthIn;
    lengthIn += feet * IN_PER_FT;
    return { startIn, endIn: lengthIn, heightIn: equipment.deckHeightsIn[i] };
  });
  const { insideHeightIn, roofHeightIn } = equipment;
  return {
    kind: 'truck',
    equipment,
    id: equipment.id,
    name: equipmentName(equipment),
    lengthIn,
    widthIn: equipment.usableWidthIn,
    segments,
    cribIn: clearance.truckCribIn,
    airIn: clearance.truckAirIn,
    payloadLb: equipment.maxPayloadLb,
    tareLb: equipment.tareLb,
    stackLimitIn: limits.heightIn,
    roof: isEnclosed(equipment) && insideHeightIn && roofHeightIn ? { insideHeightIn, roofHeightIn } : null,
    axles: axleLayoutOf(equipment, limits.grossLb),
    legalGrossLb: limits.grossLb,
    maxOverhangIn: equipment.maxOverhangIn ?? typicalOverhangIn(equipment.type),
  };
}

export function hullOf(barge: Barge, conditions: Conditions): Hull {
  const lengthIn = barge.cargoLengthFt * IN_PER_FT;
  const deepestDraftFt = conditions.deepestDraftFt ?? Infinity;
  return {
    kind: 'barge',
    barge,
    id: barge.id,
    name: barge.name,
    lengthIn,
    widthIn: barge.cargoWidthFt * IN_PER_FT,
    segments: [{ startIn: 0, endIn: lengthIn, heightIn: 0 }],
    cribIn: conditions.clearance.bargeCribIn,
    airIn: conditions.clearance.bargeAirIn,
    payloadLb: bargeCapacityLb(barge, deepestDraftFt),
    tareLb: 0,
    stackLimitIn: conditions.limits.bargeStackIn,
    roof: null,
    lowestBridgeFt: conditions.lowestBridgeFt ?? Infinity,
    deepestDraftFt,
  };
}

export function carrierOf(vehicle: Vehicle): Carrier {
  return vehicle.kind === 'barge' ? 'barge' : vehicle.equipment.ownership;
}

/** How many loads of one job the vehicle can take. */
export function unitsOf(vehicle: Vehicle): number {
  if (vehicle.kind === 'barge') return 1;
  return vehicle.equipment.ownership === 'own' ? vehicle.equipment.unitCount : Infinity;
}

/** A load's overall height when its cargo reaches `cargoTopIn`: a box stands as high whatever is in it. */
export function overallHeightIn(vehicle: Vehicle, cargoTopIn: number): number {
  return vehicle.roof ? vehicle.roof.roofHeightIn : cargoTopIn;
}

export function longestSegmentIn({ segments }: Vehicle): number {
  let longestIn = 0;
  for (const { startIn, endIn } of segments) if (endIn - startIn > longestIn) longestIn = endIn - startIn;
  return longestIn;
}
