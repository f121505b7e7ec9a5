import { formatLength, formatWeight, isOver, type Limits, type Units } from '../model';
import type { Box, Envelope, LimitName, Vehicle } from './report';
import { overallHeightIn } from './vehicle';

export const LIMIT_NAMES: readonly LimitName[] = ['widthIn', 'heightIn', 'lengthIn', 'grossLb'];

export const LIMIT_WORDS: Record<LimitName, string> = {
  widthIn: 'width',
  heightIn: 'height',
  lengthIn: 'length',
  grossLb: 'gross weight',
};

export function formatFigure(name: LimitName, value: number, units: Units, limit?: number): string {
  return (name === 'grossLb' ? formatWeight : formatLength)(value, units, limit);
}

export function brokenLimits(envelope: Envelope, limits: Envelope): LimitName[] {
  return LIMIT_NAMES.filter((name) => isOver(envelope[name], limits[name]));
}

/** What a load may measure under a governing piece that measures `alone` by itself. */
export function allowanceOf(alone: Envelope, limits: Limits): Envelope {
  return {
    widthIn: Math.max(limits.widthIn, alone.widthIn),
    heightIn: Math.max(limits.heightIn, alone.heightIn),
    lengthIn: Math.max(limits.lengthIn, alone.lengthIn),
    grossLb: Math.max(limits.grossLb, alone.grossLb),
  };
}

export function envelopeOf(vehicle: Vehicle, boxes: readonly Box[]): Envelope {
  let [front, rear, left, right] = [Infinity, -Infinity, Infinity, -Infinity];
  let top = 0;
  let grossLb = vehicle.tareLb;
  for (const box of boxes) {
    if (box.xIn < front) front = box.xIn;
    if (box.yIn < left) left = box.yIn;
    if (box.xIn + box.alongIn > rear) rear = box.xIn + box.alongIn;
    if (box.yIn + box.acrossIn > right) right = box.yIn + box.acrossIn;
    if (box.topIn > top) top = box.topIn;
    grossLb += box.piece.weightLb;
  }
  return {
    widthIn: right - left + 2 * vehicle.airIn,
    heightIn: overallHeightIn(vehicle, top),
    lengthIn: rear - front + 2 * vehicle.airIn,
    grossLb,
  };
}
