import { isOver, TOLERANCE } from '../../model';
import { tiersOf, weightOf, type Box } from '../boxes';
import { cribUnder, traitsOf } from '../traits';
import type { Vehicle } from '../vehicle';
import { violation, type Fault } from '../violation';

function overlapFaults(tier: readonly Box[], airIn: number): Fault[] {
  const faults: Fault[] = [];
  const gap = 2 * airIn - TOLERANCE;
  const row = [...tier].sort((a, b) => a.xIn - b.xIn);
  row.forEach((box, i) => {
    for (let j = i + 1; j < row.length && row[j].xIn < box.xIn + box.alongIn + gap; j++) {
      const other = row[j];
      const besideIt =
        other.yIn >= box.yIn + box.acrossIn + gap || box.yIn >= other.yIn + other.acrossIn + gap;
      const aheadOfIt = box.xIn >= other.xIn + other.alongIn + gap;
      if (!besideIt && !aheadOfIt) faults.push(violation('overlap', [box, other]));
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

function restingFault(box: Box, base: Box): Fault | null {
  const [upper, lower] = [traitsOf(box.piece), traitsOf(base.piece)];
  if (!upper.mayRestOnAnother) return violation(upper.mayCarry ? 'bottomOnly' : 'notStackable', [box, base]);
  if (!lower.mayCarry) return violation(lower.mayRestOnAnother ? 'topOnly' : 'notStackable', [box, base]);
  return liesWithin(box, base) ? null : violation('sticksOut', [box, base]);
}

function tierFaults(tier: readonly Box[], base: Box, stackLimitIn: number): Fault[] {
  const faults: Fault[] = [];
  for (const box of tier) {
    const resting = restingFault(box, base);
    if (resting) faults.push(resting);
    if (isOver(box.topIn, stackLimitIn))
      faults.push(violation('stackHeight', [box], box.topIn, stackLimitIn));
  }
  const tierLb = weightOf(tier);
  const baseLb = base.piece.weightLb;
  if (isOver(tierLb, baseLb)) faults.push(violation('crushes', [...tier, base], tierLb, baseLb));
  return faults;
}

/** How the pieces rest on each other and keep apart; the same on trucks and barges. */
export function stackFaults(vehicle: Vehicle, boxes: readonly Box[]): Fault[] {
  const faults: Fault[] = [];
  for (const box of boxes) {
    const { base, placement } = box;
    const restsAtIn = (base ? base.placement.zIn + base.piece.heightIn : 0) + cribUnder(box.piece, vehicle);
    if (placement.onTopOf !== null && !base) faults.push(violation('unsupported', [box]));
    else if (Math.abs(placement.zIn - restsAtIn) > TOLERANCE) faults.push(violation('cribbing', [box]));
  }
  tiersOf(boxes).forEach((tier, base) => {
    if (tier.length > 1) faults.push(...overlapFaults(tier, vehicle.airIn));
    if (base) faults.push(...tierFaults(tier, base, vehicle.stackLimitIn));
  });
  return faults;
}
