import { isOver, TOLERANCE, type LegalLimits } from '../../model';
import { airClearanceFt, allowanceOf, carrierOf, cgWindowOf, longestSegmentIn, mayTopple } from '../../rules';
import type { Envelope, Hull, Seat, Segment, Truck, Vehicle } from '../../rules';
import { scatter, type Item } from './item';
import { reachesOn, type ReachSlot } from './reach';

/** The rules' tolerance, less a margin for the rounding of positions. */
export const SLACK = TOLERANCE * 0.8;

/** The part of a deck segment that cargo may use, in the deck's own coordinates. */
export interface Floor {
  segment: Segment;
  x: number;
  y: number;
  length: number;
  width: number;
  /** How far back cargo may be slid: past the floor's end, on a deck longer than cargo may be. */
  slidesTo: number;
  /** The height allowed to a piece on the floor, and to a stack. */
  headroom: number;
  stackRoom: number;
}

/** A vehicle and how many of it are still free. */
export interface Supply {
  vehicle: Vehicle;
  left: number;
}

/**
 * A vehicle with the legal limits, or a governing piece's allowance, built into its floors and payload.
 * Whatever fits a rig keeps the permit rule, so the packer never has to think of permits.
 */
export interface Rig {
  supply: Supply;
  isBroker: boolean;
  /** Added to the hashes of the items aboard. */
  emptyHash: number;
  floors: Floor[];
  area: number;
  payload: number;
  /** The most that the axles let it carry with no warning. */
  cleanPayload: number;
  topples: boolean;
  /** The widest footprint that may overhang the sides; 0 where none may. */
  overhang: number;
  /** A footprint longer than this may reach past its segment, as far as `reachesTo`. Infinity where none may. */
  reachesFrom: number;
  reachesTo: number;
  /** By kind, filled as they are asked for. */
  reaches: Map<number, ReachSlot[]>;
  /** The piece that the allowance is for. It must be aboard, in this seat. */
  governor: { kind: number; seat: Seat } | null;
}

function floorOf(vehicle: Vehicle, segment: Segment, allowed: Envelope, fromIn: number): Floor {
  const width = Math.min(vehicle.widthIn, allowed.widthIn);
  const x = Math.max(segment.startIn, fromIn);
  const headroom = vehicle.roof ? vehicle.roof.insideHeightIn : allowed.heightIn - segment.heightIn;
  return {
    segment,
    x,
    y: (vehicle.widthIn - width) / 2,
    length: Math.min(segment.endIn - x, allowed.spanIn),
    width,
    slidesTo: segment.endIn,
    headroom,
    stackRoom: Math.min(headroom, vehicle.stackLimitIn - segment.heightIn),
  };
}

function cleanPayloadOf(vehicle: Vehicle, payload: number): number {
  const hasWindow = (cargoLb: number): boolean => {
    const { fromIn, toIn } = cgWindowOf(vehicle, cargoLb);
    return fromIn <= toIn;
  };
  if (vehicle.kind === 'barge' || hasWindow(payload)) return payload;
  let [clean, warned] = [0, payload];
  while (warned - clean > 1) {
    const middle = (clean + warned) / 2;
    if (hasWindow(middle)) clean = middle;
    else warned = middle;
  }
  return warned;
}

function rigOf(supply: Supply, allowed: Envelope, floors: Floor[], governor: Rig['governor']): Rig {
  const { vehicle } = supply;
  const isOpenTruck = vehicle.kind === 'truck' && !vehicle.roof;
  const payload = Math.min(vehicle.payloadLb, allowed.grossLb - vehicle.tareLb) + SLACK;
  const longest = longestSegmentIn(vehicle) + TOLERANCE;
  const axles = vehicle.kind === 'truck' ? Object.values(vehicle.axles) : [];
  const figures = [
    payload,
    ...axles,
    ...floors.map((floor) => floor.length * Math.min(floor.headroom, 1e4) + floor.width),
  ];
  return {
    supply,
    isBroker: carrierOf(vehicle) === 'broker',
    emptyHash: scatter(figures.reduce((sum, figure) => sum + figure)),
    floors,
    area: floors.reduce((area, floor) => area + (floor.length + SLACK) * (floor.width + SLACK), 0),
    payload,
    cleanPayload: cleanPayloadOf(vehicle, payload),
    topples: mayTopple(vehicle),
    overhang: isOpenTruck && allowed.widthIn > vehicle.widthIn ? allowed.widthIn + SLACK : 0,
    reachesFrom: isOpenTruck && allowed.spanIn > longest ? longest : Infinity,
    reachesTo: Math.min(allowed.lengthIn, floors[0].x + allowed.spanIn),
    reaches: new Map(),
    governor,
  };
}

/** Null for a truck that needs a permit even when empty. */
export function legalRig(supply: Supply, truck: Truck, limits: LegalLimits): Rig | null {
  const isTooHigh = isOver(truck.roof?.roofHeightIn ?? 0, limits.heightIn);
  if (isTooHigh || isOver(truck.lengthIn, limits.lengthIn) || truck.tareLb >= limits.grossLb) return null;
  const allowed = allowanceOf(null, limits);
  return rigOf(
    supply,
    allowed,
    truck.segments.map((segment) => floorOf(truck, segment, allowed, 0)),
    null,
  );
}

export function governedRig(supply: Supply, seat: Seat, kind: number, limits: LegalLimits): Rig {
  const { truck } = seat;
  const allowed = allowanceOf(seat, limits);
  // A piece that is legal only by the last hair of the tolerance leaves none for a rider.
  if (!seat.breaks) allowed.grossLb = seat.grossLb;
  // Cargo may span less than the load's length. Behind a piece past the tail that cuts the front of the deck off.
  // On a long trailer it is kept to one segment, where it can slide as a whole.
  const isLongTrailer = allowed.lengthIn === truck.lengthIn && isOver(truck.lengthIn, allowed.spanIn);
  const fromIn = isLongTrailer ? 0 : Math.min(seat.segment.startIn, allowed.lengthIn - allowed.spanIn);
  const floors = (isLongTrailer ? [seat.segment] : truck.segments)
    .map((segment) => floorOf(truck, segment, allowed, fromIn))
    .filter((floor) => floor.length > 0);
  return rigOf(supply, allowed, floors, { kind, seat });
}

export function bargeRig(supply: Supply, hull: Hull): Rig {
  // As deep as it may float, so no higher cargo can pass the bridge. Each load is tested at its own draft.
  const probeIn = 1e6;
  const heightIn = probeIn + 12 * (hull.lowestBridgeFt - airClearanceFt(hull.barge, hull.payloadLb, probeIn));
  const allowed = { widthIn: Infinity, heightIn, lengthIn: Infinity, spanIn: Infinity, grossLb: Infinity };
  return rigOf(supply, allowed, [floorOf(hull, hull.segments[0], allowed, 0)], null);
}

/** Whether the item would fit the rig if nothing else were aboard. */
export function admits(rig: Rig, item: Item): boolean {
  if (item.weight > rig.payload) return false;
  const { mayTurn } = item;
  const along = mayTurn ? item.longSide : item.length;
  const across = mayTurn ? item.shortSide : item.width;
  const { floors } = rig;
  for (let i = 0; i < floors.length; i++) {
    const floor = floors[i];
    if (item.height > floor.headroom + SLACK) continue;
    const length = floor.length + SLACK;
    const width = floor.width + SLACK;
    if (
      along <= length
        ? across <= width || across <= rig.overhang
        : mayTurn && across <= length && along <= width
    )
      return true;
  }
  return along > rig.reachesFrom && reachesOn(rig, item).length > 0;
}
