import {
  formatFeet,
  formatLength,
  formatNumber,
  formatTons,
  formatWeight,
  IN_PER_FT,
  isolate,
  isOver,
  unitLabel,
} from '../model';
import type { LegalLimits, PlanInput, Units } from '../model';
import type { Box } from './boxes';
import { formatFigure, type Envelope, type LimitName } from './envelope';
import { rulesOf } from './job-rules';
import { SUPERLOAD, type Permit } from './permit';
import type { FaultRule, Violation, WarningRule } from './violation';

/** A violation with its pieces' names, and its value and limit in each measure. */
interface Words extends Pick<Violation, 'value' | 'limit'> {
  names: string[];
  groups: string[];
  units: Units;
  length: [value: string, limit: string];
  weight: [value: string, limit: string];
  feet: [value: string, limit: string];
}

const needless = (what: string, [value, limit]: [string, string]): string =>
  `A ${what} of ${value} is over ${limit}, and no one piece needs that permit`;

/** Rounded away from the limit, so that an excess never reads as it. */
const tenthsAbove = (value: number): string => formatNumber(Math.ceil(Math.abs(value) * 10) / 10, 1);

const SENTENCES: Record<FaultRule | WarningRule, (words: Words) => string> = {
  payload: ({ weight }) => `${weight[0]} is over the ${weight[1]} payload`,
  bargeTons: ({ value, limit, units }) =>
    `${formatTons(value, units, limit)} is over the barge's ${formatTons(limit, units)}`,
  bargeDraft: ({ feet }) => `It would draw ${feet[0]}, past the barge's ${feet[1]}`,
  lowWater: ({ feet }) => `It would draw ${feet[0]}, and the job's deepest draft is ${feet[1]}`,
  bridge: ({ feet }) => `It needs ${feet[0]} of air clearance, and the job's lowest bridge is ${feet[1]}`,
  stability: ({ value, limit, units }) =>
    `The barge is top-heavy: its GM is ${formatFeet(Math.floor(value * IN_PER_FT) / IN_PER_FT, units)}, under ${formatFeet(limit, units)}`,
  groups: ({ names, groups }) =>
    `${names[0]} is in group ${groups[0]} and ${names[1]} in group ${groups[1]}, and two groups never share a truck`,
  offDeck: ({ names }) => `${names[0]} does not lie on one level of the deck`,
  pastTail: ({ names, length }) =>
    `${names[0]} passes the tail by ${length[0]}, over the ${length[1]} allowed`,
  offSide: ({ names }) => `${names[0]} hangs off the side`,
  door: ({ names, length }) => `${names[0]} stands ${length[0]} above the floor, over the ${length[1]} door`,
  turned: ({ names }) => `${names[0]} may not be turned`,
  overlap: ({ names }) => `${names[0]} overlaps ${names[1]}`,
  unsupported: ({ names }) => `${names[0]} rests on a piece that is not under it`,
  cribbing: ({ names }) => `${names[0]} is not on its cribbing`,
  notStackable: ({ names }) => `${names[0]} rests on ${names[1]}, and they are not both stackable`,
  topOnly: ({ names }) => `${names[0]} rests on ${names[1]}, which is top load only`,
  bottomOnly: ({ names }) => `${names[0]} is bottom load only, and rests on ${names[1]}`,
  sticksOut: ({ names }) => `${names[0]} sticks out past ${names[1]}`,
  stackHeight: ({ names, length }) => `The stack under ${names[0]} is ${length[0]} high, over ${length[1]}`,
  crushes: ({ names, weight }) =>
    `${weight[0]} rests on ${names[names.length - 1]}, which weighs ${weight[1]}`,
  permitWidth: ({ length }) => needless('width', length),
  permitHeight: ({ length }) => needless('height', length),
  permitLength: ({ length }) => needless('length', length),
  permitSpan: ({ length }) => needless('cargo length', length),
  permitGross: ({ weight }) => needless('gross weight', weight),
  noVehicle: () => 'Its truck or barge is not available to this job',
  unknownPiece: () => 'It carries a piece that is no longer on the list',
  empty: () => 'It is empty',
  figuresChanged: () => 'Its weight, height or permit is no longer as planned',
  listedTwice: ({ names }) => `${names[0]} is in the plan twice, or is not an included piece`,
  notListed: ({ names }) => `${names[0]} is not in the plan`,
  tooFewVehicles: ({ value, limit }) =>
    `The plan uses ${value} of a truck or barge, and the job has ${limit}`,
  lengthwise: ({ value, limit }) =>
    `The centre of gravity is at ${(value < limit ? Math.floor : Math.ceil)(100 * value)} % of the deck's length, outside its middle 40 %`,
  sideways: ({ value, limit, units }) =>
    `The centre of gravity is ${formatLength(Math.abs(value), units, limit)} ${value < 0 ? 'left' : 'right'} of the centre line, over 10 % of the deck's width`,
  driveAxles: ({ weight }) => `The drive axles carry an estimated ${weight[0]}, over ${weight[1]}`,
  trailerAxles: ({ weight }) => `The trailer's axles carry an estimated ${weight[0]}, over ${weight[1]}`,
  unsteady: ({ names, length }) =>
    `${names[0]} and what it carries stand ${length[0]} high, and are steady only to ${length[1]} at their width`,
  list: ({ value, limit }) =>
    `The barge lists ${tenthsAbove(value)}° to the ${value < 0 ? 'left' : 'right'}, over ${limit}°`,
  trim: ({ value, limit, units }) =>
    `The barge trims ${formatLength(Math.abs(value) * IN_PER_FT, units, limit * IN_PER_FT)} by the ${value < 0 ? 'bow' : 'stern'}, over ${formatFeet(limit, units)}`,
};

/** A sentence with no full stop, so that it can also be a clause. */
export function describeViolation(input: PlanInput, violation: Violation, units: Units): string {
  const { rule, value, limit } = violation;
  const pieces = violation.units.map(({ pieceId }) => rulesOf(input).pieces.get(pieceId));
  const inFeet = formatLength(value * IN_PER_FT, units, limit * IN_PER_FT);
  return SENTENCES[rule]({
    value,
    limit,
    units,
    names: pieces.map((piece, i) => (piece ? unitLabel(piece, violation.units[i].unitNo) : 'A piece')),
    groups: pieces.map((piece) => isolate(piece?.group ?? '')),
    length: [formatLength(value, units, limit), formatLength(limit, units)],
    weight: [formatWeight(value, units, limit), formatWeight(limit, units)],
    feet: [inFeet, formatFeet(limit, units)],
  });
}

const OVER_WORDS: Record<LimitName, string> = {
  widthIn: 'Over-width',
  heightIn: 'Over-height',
  lengthIn: 'Over-length',
  grossLb: 'Overweight',
};

function causeOf(name: LimitName, box: Box, envelope: Envelope, limit: number, units: Units): string {
  const isLength = name === 'lengthIn';
  if (isLength && !isOver(envelope.spanIn, limit)) return `the trailer that ${box.label} needs.`;
  const bareIn = name === 'widthIn' ? box.acrossIn : isLength ? box.alongIn : Infinity;
  if (isOver(bareIn, limit)) return `${box.label}.`;
  return `${box.label}. Only the air around it causes this: the bare piece is ${formatLength(bareIn, units)}.`;
}

/** One sentence for each limit broken, with its figure and the governing piece; then the superload note. */
export function describePermit(
  permit: Permit,
  envelope: Envelope,
  limits: LegalLimits,
  units: Units,
): string[] {
  const reasons = permit.broken.map((name) => {
    const figure = formatFigure(name, envelope[name], units, limits[name]);
    const against = `${figure} against the legal ${formatFigure(name, limits[name], units)}`;
    const cause = permit.faults.length
      ? '. No one piece needs all of this permit.'
      : `, because of ${causeOf(name, permit.governing, envelope, limits[name], units)}`;
    return `${OVER_WORDS[name]}: ${against}${cause}`;
  });
  if (!permit.superload) return reasons;
  const past = `${formatLength(SUPERLOAD.widthIn, units)} wide or high, or ${formatWeight(SUPERLOAD.grossLb, units)}`;
  return [...reasons, `Superload: past ${past}. It needs a route study and may not move by road at all.`];
}
