import { formatLength, formatWeight, isOver, type LegalLimits, type Units } from '../model';
import type { Box } from './boxes';
import { overallHeightIn, type Vehicle } from './vehicle';

export type LimitName = keyof LegalLimits;
export const LIMIT_NAMES: readonly LimitName[] = ['widthIn', 'heightIn', 'lengthIn', 'grossLb'];

/** What a permit is judged on, air included. Length runs from the front of the deck to its end or the cargo's. */
export interface Envelope extends LegalLimits {
  /** From the front of the cargo to its rear. */
  spanIn: number;
}

export const LIMIT_WORDS: Record<LimitName, string> = {
  widthIn: 'width',
  heightIn: 'height',
  lengthIn: 'length',
  grossLb: 'gross weight',
};

export function formatFigure(name: LimitName, value: number, units: Units, limit?: number): string {
  return (name === 'grossLb' ? formatWeight : formatLength)(value, units, limit);
}

export function brokenLimits(figures: LegalLimits, limits: LegalLimits): LimitName[] {
  return LIMIT_NAMES.filter((name) => isOver(figures[name], limits[name]));
}

/** What a load may measure under a governing piece that measures `alone` by itself, or under none. */
export function allowanceOf(alone: Envelope | null, limits: LegalLimits): Envelope {
  return {
    widthIn: Math.max(limits.widthIn, alone?.widthIn ?? 0),
    heightIn: Math.max(limits.heightIn, alone?.heightIn ?? 0),
    lengthIn: Math.max(limits.lengthIn, alone?.lengthIn ?? 0),
    spanIn: Math.max(limits.lengthIn, alone?.spanIn ?? 0),
    grossLb: Math.max(limits.grossLb, alone?.grossLb ?? 0),
  };
}

export function envelopeOf(vehicle: Vehicle, boxes: readonly Box[]): Envelope {
  let front = Infinity;
  let rear = -Infinity;
  let left = Infinity;
  let right = -Infinity;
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
    lengthIn: Math.max(vehicle.lengthIn, rear + vehicle.airIn),
    spanIn: rear - front + 2 * vehicle.airIn,
    grossLb,
  };
}
