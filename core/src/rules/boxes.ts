import { unitKey, unitLabel, type Piece, type Placement } from '../model';
import type { Box, Vehicle } from './report';

function boxOf(vehicle: Vehicle, piece: Piece, placement: Placement): Box {
  const alongIn = placement.rotated ? piece.widthIn : piece.lengthIn;
  const middleIn = placement.xIn + alongIn / 2;
  const { segments } = vehicle;
  const segment = segments.find(({ endIn }) => middleIn <= endIn) ?? segments[segments.length - 1];
  const bottomIn = segment.heightIn + placement.zIn;
  return {
    key: unitKey(placement),
    label: unitLabel(piece, placement.unitNo),
    piece,
    placement,
    xIn: placement.xIn,
    yIn: placement.yIn,
    alongIn,
    acrossIn: placement.rotated ? piece.lengthIn : piece.widthIn,
    bottomIn,
    topIn: bottomIn + piece.heightIn,
    tier: 1,
    base: null,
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
    const box = boxOf(vehicle, piece, placement);
    box.base = placement.onTopOf === null ? null : (lower.get(placement.onTopOf) ?? null);
    if (box.base) box.tier = box.base.tier + 1;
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
