import { formatLength, formatWeight, isOver, type Limits, type PlanInput, type Units } from '../model';
import { allowanceOf, brokenLimits, envelopeOf, formatFigure, LIMIT_WORDS } from './envelope';
import { rulesOf } from './job-rules';
import type { Box, Envelope, LimitName, Permit, Vehicle } from './report';
import { segmentUnder } from './vehicle';

const SUPERLOAD: Envelope = { widthIn: 192, heightIn: 192, lengthIn: Infinity, grossLb: 160_000 };

const OVER_WORDS: Record<LimitName, string> = {
  widthIn: 'Over-width',
  heightIn: 'Over-height',
  lengthIn: 'Over-length',
  grossLb: 'Overweight',
};

function isInProperSeat(input: PlanInput, vehicle: Vehicle, box: Box): boolean {
  const segment = segmentUnder(vehicle, box.xIn, box.xIn + box.alongIn);
  return rulesOf(input)
    .properSeats(box.piece)
    .some(
      (seat) =>
        seat.truck.id === vehicle.id &&
        seat.segment.startIn === segment?.startIn &&
        seat.rotated === box.placement.rotated,
    );
}

/** The piece that alone causes all of the load's excess, from a proper seat. Without one, the load is not allowed. */
function governingBox(
  input: PlanInput,
  vehicle: Vehicle,
  boxes: readonly Box[],
  envelope: Envelope,
): Box | undefined {
  return boxes.find(
    (box) =>
      !box.base &&
      !brokenLimits(envelope, allowanceOf(envelopeOf(vehicle, [box]), input.limits)).length &&
      isInProperSeat(input, vehicle, box),
  );
}

export function excessFault(name: LimitName, value: number, limit: number, units: Units): string {
  const figure = formatFigure(name, value, units, limit);
  return `A ${LIMIT_WORDS[name]} of ${figure} is over the legal ${formatFigure(name, limit, units)}`;
}

export function permitFaults(
  input: PlanInput,
  vehicle: Vehicle,
  boxes: readonly Box[],
  envelope: Envelope,
  units: Units,
): string[] {
  const broken = vehicle.kind === 'truck' ? brokenLimits(envelope, input.limits) : [];
  if (!broken.length || governingBox(input, vehicle, boxes, envelope)) return [];
  return broken.map(
    (name) =>
      `${excessFault(name, envelope[name], input.limits[name], units)}, and no one piece needs that permit`,
  );
}

export function permitOf(
  input: PlanInput,
  vehicle: Vehicle,
  boxes: readonly Box[],
  envelope: Envelope,
): Permit | null {
  const broken = vehicle.kind === 'truck' ? brokenLimits(envelope, input.limits) : [];
  if (!broken.length) return null;
  // A load that an edit has outdated may have no governing piece, and is still shown with its flag.
  const governing =
    governingBox(input, vehicle, boxes, envelope) ??
    boxes.reduce((most, box) =>
      envelopeOf(vehicle, [box])[broken[0]] > envelopeOf(vehicle, [most])[broken[0]] ? box : most,
    );
  return { broken, governing, superload: brokenLimits(envelope, SUPERLOAD).length > 0 };
}

function airNote(name: LimitName, box: Box, limit: number, units: Units): string {
  const bareIn = name === 'widthIn' ? box.acrossIn : name === 'lengthIn' ? box.alongIn : Infinity;
  return isOver(bareIn, limit)
    ? ''
    : ` Only the air around it causes this: the bare piece is ${formatLength(bareIn, units)}.`;
}

export function permitReasons(permit: Permit, envelope: Envelope, limits: Limits, units: Units): string[] {
  const reasons = permit.broken.map((name) => {
    const figure = formatFigure(name, envelope[name], units, limits[name]);
    const against = `${figure} against the legal ${formatFigure(name, limits[name], units)}`;
    const air = airNote(name, permit.governing, limits[name], units);
    return `${OVER_WORDS[name]}: ${against}, because of ${permit.governing.label}.${air}`;
  });
  if (!permit.superload) return reasons;
  const past = `${formatLength(SUPERLOAD.widthIn, units)} wide or high, or ${formatWeight(SUPERLOAD.grossLb, units)}`;
  return [...reasons, `Superload: past ${past}. It needs a route study and may not move by road at all.`];
}
