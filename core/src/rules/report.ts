import type { Barge, Equipment, LegalLimits, Limits, Load, Piece, Placement } from '../model';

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
  /** Null on an open deck. */
  roof: { insideHeightIn: number; roofHeightIn: number } | null;
}

export type Truck = Deck & { kind: 'truck'; equipment: Equipment };
export type Hull = Deck & { kind: 'barge'; barge: Barge };
/** A trailer or a barge, with the clearance that its cargo gets. */
export type Vehicle = Truck | Hull;

/** A placed unit. Its footprint is this box with the vehicle's air on each side. */
export interface Box {
  key: string;
  label: string;
  piece: Piece;
  placement: Placement;
  xIn: number;
  yIn: number;
  /** The piece's own size along and across the deck, as it is turned. */
  alongIn: number;
  acrossIn: number;
  /** From the road; on a barge, from the cargo floor. */
  bottomIn: number;
  topIn: number;
  /** 1 on the deck. */
  tier: number;
  base: Box | null;
}

export type LimitName = keyof LegalLimits;
/** A load's width, height, length and gross. Width and length include the air. */
export type Envelope = LegalLimits;

export interface Permit {
  broken: LimitName[];
  governing: Box;
  superload: boolean;
}

/** A lever estimate from typical axle positions. */
export interface Axles {
  steerLb: number;
  driveLb: number;
  trailerLb: number;
}

/** All that screens and paper say about a load, with its sentences in the units asked for. */
export interface LoadReport {
  load: Load;
  vehicle: Vehicle;
  limits: Limits;
  /** In loading order: front to rear, each base before what rests on it. */
  boxes: Box[];
  cargoLb: number;
  envelope: Envelope;
  cgFromFrontIn: number;
  cgFromLeftIn: number;
  permit: Permit | null;
  /** One sentence for each limit broken, with its figure and the governing piece; then the superload note. */
  permitReasons: string[];
  /** Null on barges and on weight permits, which use more axles. */
  axles: Axles | null;
  /** Balance and tandem warnings. */
  warnings: string[];
}
