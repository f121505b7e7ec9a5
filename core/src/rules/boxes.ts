import { unitKey, unitLabel, type Piece, type Placement } from '../model';
import { supportOf, type Support } from './support';
import { poseOf, type Pose } from './traits';
import type { Vehicle } from './vehicle';

/** A placed unit. Its footprint is this box with the vehicle's air on each side. */
export interface Box {
  key: string;
  label: string;
  piece: Piece;
  placement: Placement;
  pose: Pose;
  /** That of the piece at the foot of its stack. */
  support: Support;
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

function boxOf(vehicle: Vehicle, piece: Piece, placement: Placement, base: Box | null): Box {
  const pose = poseOf(piece, placement.rotated, placement.reversed);
  const support = base ? base.support : supportOf(vehicle, pose, placement.xIn);
  const bottomIn = support.segment.heightIn + placement.zIn;
  return {
    key: unitKey(placement),
    label: unitLabel(piece, placement.unitNo),
    piece,
    placement,
    pose,
    support,
    xIn: placement.xIn,
    yIn: placement.yIn,
    alongIn: pose.alongIn,
    acrossIn: pose.acrossIn,
    bottomIn,
    topIn: bottomIn + piece.heightIn,
    tier: base ? base.tier + 1 : 1,
    base,
  };
}

/** So that each base comes before what rests on it. */
export function lowestFirst(placements: readonly Placement[]): Placement[] {
  return [...placements].sort((a, b) => a.zIn - b.zIn);
}

/** The placements that stay when only `keeps` are kept: what rested on another loses its place with it. */
export function remaining(placements: readonly Placement[], keeps: (key: string) => boolean): Placement[] {
  const kept = new Map<string, Placement>();
  for (const placement of lowestFirst(placements)) {
    const key = unitKey(placement);
    if (keeps(key) && (placement.onTopOf === null || kept.has(placement.onTopOf))) kept.set(key, placement);
  }
  return [...kept.values()];
}

/** The placements as boxes, lowest first. One whose piece is unknown is left for the plan's check to name. */
export function boxesOf(
  vehicle: Vehicle,
  placements: readonly Placement[],
  pieces: Map<string, Piece>,
): Box[] {
  const boxes: Box[] = [];
  const lower = new Map<string, Box>();
  for (const placement of lowestFirst(placements)) {
    const piece = pieces.get(placement.pieceId);
    if (!piece) continue;
    const base = placement.onTopOf === null ? null : (lower.get(placement.onTopOf) ?? null);
    const box = boxOf(vehicle, piece, placement, base);
    lower.set(box.key, box);
    boxes.push(box);
  }
  return boxes;
}

/** The boxes by what they rest on; null is the deck. */
export function tiersOf(boxes: readonly Box[]): Map<Box | null, Box[]> {
  const tiers = new Map<Box | null, Box[]>();
  for (const box of boxes) {
    const tier = tiers.get(box.base);
    if (tier) tier.push(box);
    else tiers.set(box.base, [box]);
  }
  return tiers;
}

/** Front to rear, then left to right, with each stack finished before the next is begun. */
export function inLoadingOrder(boxes: readonly Box[]): Box[] {
  const tiers = tiersOf(boxes);
  const ordered: Box[] = [];
  const load = (base: Box | null): void => {
    for (const box of tiers.get(base)?.sort((a, b) => a.xIn - b.xIn || a.yIn - b.yIn) ?? []) {
      ordered.push(box);
      load(box);
    }
  };
  load(null);
  return ordered;
}

export function weightOf(boxes: readonly Box[]): number {
  return boxes.reduce((total, box) => total + box.piece.weightLb, 0);
}

/** The cargo's weight and where it acts. */
export interface Gravity {
  cargoLb: number;
  cgFromFrontIn: number;
  cgFromLeftIn: number;
  /** Above the deck or cargo floor, with each piece's weight at its mid-height. */
  cgAboveFloorIn: number;
}

export function gravityOf(boxes: readonly Box[]): Gravity {
  let cargoLb = 0;
  let along = 0;
  let across = 0;
  let up = 0;
  for (const { piece, pose, placement } of boxes) {
    const { weightLb } = piece;
    cargoLb += weightLb;
    along += weightLb * (placement.xIn + pose.cgAlongIn);
    across += weightLb * (placement.yIn + pose.cgAcrossIn);
    up += weightLb * (placement.zIn + piece.heightIn / 2);
  }
  return {
    cargoLb,
    cgFromFrontIn: along / cargoLb,
    cgFromLeftIn: across / cargoLb,
    cgAboveFloorIn: up / cargoLb,
  };
}
