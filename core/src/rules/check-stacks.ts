import { formatLength, formatWeight, isOver, TOLERANCE, type Limits, type Units } from '../model';
import { tiersOf, weightOf } from './boxes';
import type { Box, Vehicle } from './report';

function overlapFaults(tier: readonly Box[], airIn: number): string[] {
  const faults: string[] = [];
  const gap = 2 * airIn - TOLERANCE;
  const row = [...tier].sort((a, b) => a.xIn - b.xIn);
  row.forEach((box, i) => {
    for (let j = i + 1; j < row.length && row[j].xIn < box.xIn + box.alongIn + gap; j++) {
      const other = row[j];
      const besideIt =
        other.yIn >= box.yIn + box.acrossIn + gap || box.yIn >= other.yIn + other.acrossIn + gap;
      const aheadOfIt = box.xIn >= other.xIn + other.alongIn + gap;
      if (!besideIt && !aheadOfIt) faults.push(`${box.label} overlaps ${other.label}`);
    }
  });
  return faults;
}

function liesWithin(box: Box, base: Box): boolean {
  return (
    !isOver(base.xIn, box.xIn) &&
    !isOver(base.yIn, box.yIn) &&
    !isOver(box.xIn + box.alongIn, base.xIn + base.alongIn) &&
    !isOver(box.yIn + box.acrossIn, base.yIn + base.acrossIn)
  );
}

function tierFaults(tier: readonly Box[], base: Box, limits: Limits, units: Units): string[] {
  const faults: string[] = [];
  for (const box of tier) {
    if (!box.piece.stackable || !base.piece.stackable) {
      faults.push(`${box.label} rests on ${base.label}, and they are not both stackable`);
    }
    if (!liesWithin(box, base)) faults.push(`${box.label} sticks out past ${base.label}`);
    if (isOver(box.topIn, limits.heightIn)) {
      const height = formatLength(box.topIn, units, limits.heightIn);
      faults.push(
        `The stack under ${box.label} is ${height} high, over ${formatLength(limits.heightIn, units)}`,
      );
    }
  }
  const tierLb = weightOf(tier);
  const baseLb = base.piece.weightLb;
  if (isOver(tierLb, baseLb)) {
    const weight = formatWeight(tierLb, units, baseLb);
    faults.push(`${weight} rests on ${base.label}, which weighs ${formatWeight(baseLb, units)}`);
  }
  return faults;
}

/** How the pieces rest on each other and keep apart; the same on trucks and barges. */
export function stackFaults(vehicle: Vehicle, boxes: readonly Box[], limits: Limits, units: Units): string[] {
  const faults: string[] = [];
  for (const { base, placement, label } of boxes) {
    const restsAtIn = base ? base.placement.zIn + base.piece.heightIn : 0;
    if (placement.onTopOf !== null && !base) faults.push(`${label} rests on a piece that is not under it`);
    else if (Math.abs(placement.zIn - restsAtIn - vehicle.cribIn) > TOLERANCE) {
      faults.push(`${label} is not on its cribbing`);
    }
  }
  tiersOf(boxes).forEach((tier, base) => {
    if (tier.length > 1) faults.push(...overlapFaults(tier, vehicle.airIn));
    if (base) faults.push(...tierFaults(tier, base, limits, units));
  });
  return faults;
}
