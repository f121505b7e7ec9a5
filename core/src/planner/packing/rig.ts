import { isOver, TOLERANCE, type Limits } from '../../model';
import { allowanceOf, carrierOf, type Envelope, type Seat, type Segment, type Vehicle } from '../../rules';
import { scatter, type Item } from './item';

/** The rules' tolerance, less a margin for the rounding of positions. */
export const SLACK = TOLERANCE * 0.8;

/** The part of a deck segment that cargo may use. */
export interface Floor {
  segment: Segment;
  x: number;
  y: number;
  length: number;
  width: number;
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
  /** The widest footprint that may overhang the sides; 0 where none may. */
  overhang: number;
  /** The piece that the allowance is for. It must be aboard, on this floor and so turned. */
  governor: { kind: number; floor: number; turned: boolean } | null;
}

function floorsOf(vehicle: Vehicle, allowed: Envelope, legal: Limits, fromIn: number): Floor[] {
  const width = Math.min(vehicle.widthIn, allowed.widthIn);
  const floors: Floor[] = [];
  for (const segment of vehicle.segments) {
    const x = Math.max(segment.startIn, fromIn);
    const length = Math.min(segment.endIn, fromIn + allowed.lengthIn) - x;
    const headroom = vehicle.roof ? vehicle.roof.insideHeightIn : allowed.heightIn - segment.heightIn;
    const stackRoom = Math.min(headroom, legal.heightIn - segment.heightIn);
    if (length > 0)
      floors.push({ segment, x, y: (vehicle.widthIn - width) / 2, length, width, headroom, stackRoom });
  }
  return floors;
}

function rigOf(supply: Supply, allowed: Envelope, legal: Limits, fromIn: number): Rig {
  const { vehicle } = supply;
  const floors = floorsOf(vehicle, allowed, legal, fromIn);
  const mayOverhang = vehicle.kind === 'truck' && !vehicle.roof && allowed.widthIn > vehicle.widthIn;
  return {
    supply,
    isBroker: carrierOf(vehicle) === 'broker',
    emptyHash: scatter(
      floors.reduce((sum, floor) => sum + floor.length * floor.headroom + floor.width, 5000),
    ),
    floors,
    area: floors.reduce((area, floor) => area + (floor.length + SLACK) * (floor.width + SLACK), 0),
    payload: Math.min(vehicle.payloadLb, allowed.grossLb - vehicle.tareLb) + SLACK,
    overhang: mayOverhang ? allowed.widthIn + SLACK : 0,
    governor: null,
  };
}

/** Where cargo starts on a deck longer than cargo may be: centred, but covering as much of `segment` as it can. */
function windowStart(vehicle: Vehicle, lengthIn: number, segment: Segment): number {
  const centredIn = Math.max(0, (vehicle.lengthIn - lengthIn) / 2);
  const flushWithEndIn = segment.endIn - lengthIn;
  const earliestIn = Math.min(segment.startIn, flushWithEndIn);
  return Math.max(earliestIn, Math.min(centredIn, Math.max(segment.startIn, flushWithEndIn)));
}

export function legalRigs(supply: Supply, limits: Limits): Rig[] {
  const { vehicle } = supply;
  if (vehicle.roof && isOver(vehicle.roof.roofHeightIn, limits.heightIn)) return [];
  const starts = new Set(vehicle.segments.map((segment) => windowStart(vehicle, limits.lengthIn, segment)));
  return [...starts].map((fromIn) => rigOf(supply, limits, limits, fromIn)).filter((rig) => rig.payload > 0);
}

export function governedRig(supply: Supply, seat: Seat, kind: number, limits: Limits): Rig {
  const allowed = allowanceOf(seat, limits);
  const rig = rigOf(supply, allowed, limits, windowStart(seat.truck, allowed.lengthIn, seat.segment));
  rig.governor = {
    kind,
    floor: rig.floors.findIndex((floor) => floor.segment.startIn === seat.segment.startIn),
    turned: seat.rotated,
  };
  return rig;
}

export function bargeRig(supply: Supply, limits: Limits): Rig {
  const unlimited = { widthIn: Infinity, heightIn: Infinity, lengthIn: Infinity, grossLb: Infinity };
  return rigOf(supply, unlimited, limits, 0);
}

/** Whether the item would fit the rig if nothing else were aboard. */
export function admits(rig: Rig, item: Item): boolean {
  if (item.weight > rig.payload) return false;
  const { longSide: long, shortSide: short } = item;
  for (const floor of rig.floors) {
    if (item.height > floor.headroom + SLACK) continue;
    const length = floor.length + SLACK;
    const width = floor.width + SLACK;
    if (long <= length ? short <= width || short <= rig.overhang : short <= length && long <= width)
      return true;
  }
  return false;
}

function holdsAllThat(rig: Rig, other: Rig): boolean {
  if (rig.payload < other.payload || rig.overhang < other.overhang) return false;
  if (rig.governor?.turned !== other.governor?.turned) return false;
  const covers = (floor: Floor, small: Floor): boolean =>
    floor.length >= small.length &&
    floor.width >= small.width &&
    floor.headroom >= small.headroom &&
    floor.stackRoom >= small.stackRoom;
  if (other.floors.length === 1) {
    const hosts = rig.governor ? [rig.floors[rig.governor.floor]] : rig.floors;
    return hosts.some((floor) => covers(floor, other.floors[0]));
  }
  return (
    rig.governor?.floor === other.governor?.floor &&
    other.floors.every((floor, i) => i < rig.floors.length && covers(rig.floors[i], floor))
  );
}

/** Leaves out each rig that another, as freely had, outdoes in every way. */
export function withoutOutdone(rigs: readonly Rig[]): Rig[] {
  const replaces = (rig: Rig, other: Rig): boolean =>
    (rig.supply === other.supply || (rig.isBroker && other.isBroker)) && holdsAllThat(rig, other);
  let kept: Rig[] = [];
  for (const rig of rigs) {
    if (!kept.some((other) => replaces(other, rig)))
      kept = [...kept.filter((other) => !replaces(rig, other)), rig];
  }
  return kept;
}
