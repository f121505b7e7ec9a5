import {
  equipmentName,
  IN_PER_FT,
  isEnclosed,
  isOver,
  type Barge,
  type Carrier,
  type Clearance,
  type Equipment,
  type PlanInput,
} from '../model';
import { bargeCapacityLb } from './barge';
import type { Hull, Segment, Truck, Vehicle } from './report';

export function truckOf(equipment: Equipment, clearance: Clearance): Truck {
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
    roof: isEnclosed(equipment) && insideHeightIn && roofHeightIn ? { insideHeightIn, roofHeightIn } : null,
  };
}

export function hullOf(barge: Barge, clearance: Clearance): Hull {
  const lengthIn = barge.cargoLengthFt * IN_PER_FT;
  return {
    kind: 'barge',
    barge,
    id: barge.id,
    name: barge.name,
    lengthIn,
    widthIn: barge.cargoWidthFt * IN_PER_FT,
    segments: [{ startIn: 0, endIn: lengthIn, heightIn: 0 }],
    cribIn: clearance.bargeCribIn,
    airIn: clearance.bargeAirIn,
    payloadLb: bargeCapacityLb(barge),
    tareLb: 0,
    roof: null,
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

/** The segment that holds the span from `fromIn` to `toIn`, if one does. */
export function segmentUnder(vehicle: Vehicle, fromIn: number, toIn: number): Segment | undefined {
  return vehicle.segments.find((segment) => !isOver(segment.startIn, fromIn) && !isOver(toIn, segment.endIn));
}

/** A load's overall height when its cargo reaches `cargoTopIn`: a box stands as high whatever is in it. */
export function overallHeightIn(vehicle: Vehicle, cargoTopIn: number): number {
  return vehicle.roof ? vehicle.roof.roofHeightIn : cargoTopIn;
}

/** Only an open truck deck lets a piece overhang, and only narrow side across. Sizes include the air. */
export function mayOverhang(vehicle: Vehicle, alongIn: number, acrossIn: number): boolean {
  return vehicle.kind === 'truck' && !vehicle.roof && !isOver(acrossIn, alongIn);
}

export function findVehicle(input: PlanInput, id: string, isBarge: boolean): Vehicle | undefined {
  if (isBarge) {
    const barge = input.barges.find((entry) => entry.id === id);
    return barge && hullOf(barge, input.clearance);
  }
  const equipment = input.equipment.find((entry) => entry.id === id);
  return equipment && truckOf(equipment, input.clearance);
}

/** A plan's snapshot holds every vehicle that the plan uses. */
export function vehicleOf(input: PlanInput, id: string, isBarge: boolean): Vehicle {
  const vehicle = findVehicle(input, id, isBarge);
  if (!vehicle)
    throw new Error(`The plan uses "${id}", which is not among its ${isBarge ? 'barges' : 'trucks'}.`);
  return vehicle;
}
