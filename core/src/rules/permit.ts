import { isOver, type LegalLimits, type PlanInput } from '../model';
import type { Box } from './boxes';
import { allowanceOf, brokenLimits, type Envelope, type LimitName } from './envelope';
import { rulesOf } from './job-rules';
import { seatAt, type Seat } from './seats';
import type { Truck } from './vehicle';
import { violation, type Fault, type FaultRule } from './violation';

export const SUPERLOAD: LegalLimits = { widthIn: 192, heightIn: 192, lengthIn: Infinity, grossLb: 160_000 };

const PERMIT_RULES: Record<keyof Envelope, FaultRule> = {
  widthIn: 'permitWidth',
  heightIn: 'permitHeight',
  lengthIn: 'permitLength',
  spanIn: 'permitSpan',
  grossLb: 'permitGross',
};
const MEASURES = Object.keys(PERMIT_RULES) as (keyof Envelope)[];

export interface Permit {
  broken: LimitName[];
  governing: Box;
  superload: boolean;
  /** Where the load is past what its governing piece needs alone from a proper seat. */
  faults: Fault[];
}

function properSeatOf(input: PlanInput, truck: Truck, box: Box): Seat | undefined {
  const isItsSeat = (seat: Seat): boolean =>
    seat.truck.id === truck.id &&
    seat.segment.startIn === box.support.segment.startIn &&
    seat.pose.rotated === box.pose.rotated;
  return rulesOf(input).properSeats(box.piece).find(isItsSeat);
}

/** Of the limits that a load breaks, those that its likeliest governor would not break alone in a proper seat, if any. */
function needlessOf(
  input: PlanInput,
  { piece }: Box,
  broken: (keyof Envelope)[],
  pastAlone: (keyof Envelope)[],
): (keyof Envelope)[] {
  const seats = rulesOf(input).properSeats(piece);
  const legal = allowanceOf(null, input.limits);
  const spared = broken.filter(
    (name) => pastAlone.includes(name) || seats.some((seat) => !isOver(seat[name], legal[name])),
  );
  return spared.length ? spared : broken;
}

/** Null within the legal limits. A load that breaks the permit rule still has its flag, under its likeliest piece. */
export function permitOf(
  input: PlanInput,
  truck: Truck,
  boxes: readonly Box[],
  envelope: Envelope,
): Permit | null {
  const { limits } = input;
  const broken = brokenLimits(envelope, limits);
  if (!broken.length) return null;
  const excesses = (seat: Seat | null): (keyof Envelope)[] => {
    const allowed = allowanceOf(seat, limits);
    return MEASURES.filter((name) => isOver(envelope[name], allowed[name]));
  };
  const candidates = boxes
    .filter((box) => !box.base)
    .map((box) => {
      const { segment, reach } = box.support;
      const alone = seatAt(box.piece, truck, { segment, reach, pose: box.pose }, limits);
      return { box, alone, misses: excesses(alone).length };
    })
    .sort((a, b) => a.misses - b.misses || b.alone.excess - a.alone.excess);
  const governor = candidates.find(({ box, alone }) => alone.breaks && properSeatOf(input, truck, box));
  const allowed = allowanceOf(governor?.alone ?? null, limits);
  const past = governor
    ? excesses(governor.alone)
    : needlessOf(input, candidates[0].box, excesses(null), excesses(candidates[0].alone));
  const faults = past
    // Cargo that spans too much makes the load too long as well, and one fault says it.
    .filter((name) => name !== 'spanIn' || !past.includes('lengthIn'))
    .map((name) =>
      violation(PERMIT_RULES[name], causesOf(name, boxes, truck, allowed), envelope[name], allowed[name]),
    );
  const superload = brokenLimits(envelope, SUPERLOAD).length > 0;
  return { broken, governing: (governor ?? candidates[0]).box, superload, faults };
}

/** The pieces that by themselves pass what is allowed. */
function causesOf(name: keyof Envelope, boxes: readonly Box[], { airIn }: Truck, allowed: Envelope): Box[] {
  const figures: Partial<Record<keyof Envelope, (box: Box) => number>> = {
    widthIn: (box) => box.acrossIn + 2 * airIn,
    heightIn: (box) => box.topIn,
    lengthIn: (box) => box.xIn + box.alongIn + airIn,
  };
  return boxes.filter((box) => isOver(figures[name]?.(box) ?? 0, allowed[name]));
}
