import {
  describeHandling,
  formatLength,
  formatWeight,
  groupLabel,
  isolate,
  KG_PER_LB,
  MM_PER_IN,
  TOLERANCE,
  type Clearance,
  type Equipment,
  type Handling,
  type Piece,
  type PlanInput,
  type Units,
} from '../../model';
import { memoised, traitsOf, type Truck } from '../../rules';
import type { Lever } from './cures';

/** Advice comes in figures that a yard can measure. */
const STEP = {
  imperial: { inches: 0.5, pounds: 50, leastCribIn: 1 },
  metric: { inches: 10 / MM_PER_IN, pounds: 25 / KG_PER_LB, leastCribIn: 30 / MM_PER_IN },
};

/** What counts as a near miss. */
const NEAR = { heightIn: 6, widthIn: 6, lengthIn: 24, overhangIn: 24, weightShare: 0.1, bearingShare: 0.25 };

const stepsIn = (amount: number, step: number): number => Math.floor((amount + TOLERANCE) / step);

export function describeClearance(field: keyof Clearance, inches: number, units: Units): string {
  const what = `${field.startsWith('barge') ? 'barge ' : ''}${field.endsWith('AirIn') ? 'air' : 'cribbing'}`;
  return inches > 0 ? `${formatLength(inches, units)} of ${what}` : `no ${what}`;
}

function lessClearance({ clearance }: PlanInput, field: keyof Clearance, units: Units): Lever {
  const { inches, leastCribIn } = STEP[units];
  const isCrib = field.endsWith('CribIn');
  const above = Math.ceil((clearance[field] - TOLERANCE) / inches);
  const at = (step: number): number => (above - step) * inches;
  return {
    name: isCrib ? 'cribbing' : field,
    // No job is advised to do without cribbing, though one piece may be.
    steps: above - (isCrib ? stepsIn(leastCribIn, inches) : 0),
    change: (step) => ({ clearance: { [field]: at(step) } }),
    words: (step) => `with ${describeClearance(field, at(step), units)}`,
  };
}

function once(name: string, words: string, change: ReturnType<Lever['change']>): Lever {
  return { name, steps: 1, change: () => change, words: () => words };
}

const isUsable = ({ steps }: Lever): boolean => steps > 0;

const NO_CRIBBING = once('cribbing', 'with no cribbing', {
  piece: (piece) => ({ ...piece, cribbed: false }),
});
const LEVELLERS = once('levellers', 'with levellers', { levellers: true });

function jobLeversIn(input: PlanInput, units: Units): Lever[] {
  const fields: (keyof Clearance)[] = input.barges.length
    ? ['truckAirIn', 'truckCribIn', 'bargeAirIn', 'bargeCribIn']
    : ['truckAirIn', 'truckCribIn'];
  return fields.map((field) => lessClearance(input, field, units)).filter(isUsable);
}

const jobLevers = memoised((input: PlanInput) => ({
  imperial: jobLeversIn(input, 'imperial'),
  metric: jobLeversIn(input, 'metric'),
}));

/** Less air and less cribbing. */
export function clearanceLevers(input: PlanInput, units: Units): Lever[] {
  return jobLevers(input)[units];
}

/** Switches on one of these trucks, the lightest first. */
export function switchLevers(switchedOff: readonly Equipment[]): Lever[] {
  return [...switchedOff]
    .sort((a, b) => a.tareLb - b.tareLb)
    .map((truck) => once('switch', '', { switchOn: [truck] }));
}

/** Lifts a handling rule from every piece that has it as `marked` does. */
function without(field: keyof Handling, marked: Piece, units: Units): Lever {
  const [rule] = describeHandling(marked, units, [field]);
  return once(rule, `without the rule "${rule}"`, {
    piece: (piece) => (piece[field] === marked[field] ? { ...piece, [field]: null } : piece),
  });
}

/** The handling rules of the piece, and of the `others` that it might ride with. */
export function handlingLevers(piece: Piece, others: readonly Piece[], units: Units): Lever[] {
  const { isCribbed, group } = traitsOf(piece);
  const levers = isCribbed ? [NO_CRIBBING] : [];
  const all = [piece, ...others];
  const unturned = all.find(({ mayTurn }) => mayTurn === false);
  if (unturned) levers.push(without('mayTurn', unturned, units));
  if (!others.length) return levers;
  for (const tier of ['top', 'bottom']) {
    const marked = all.find((other) => other.stackable && other.tier === tier);
    if (marked) levers.push(without('tier', marked, units));
  }
  if (group === null) return levers;
  const mixed = once('group', `if ${isolate(groupLabel(group))} could share a truck with another group`, {
    piece: (other) => ({ ...other, group: null }),
  });
  return [mixed, ...levers];
}

/** What lets a long piece reach further: levellers, more overhang, or less of it on the deck. */
export function reachLevers({ bearingIn }: Piece, units: Units): Lever[] {
  const { inches } = STEP[units];
  const overhang: Lever = {
    name: 'overhang',
    steps: stepsIn(NEAR.overhangIn, inches),
    change: (step) => ({ moreOverhangIn: step * inches }),
    words: (_step, truck) =>
      `with ${formatLength((truck as Truck).maxOverhangIn, units)} of overhang allowed`,
  };
  if (!bearingIn) return [LEVELLERS, overhang];
  const at = (step: number): number => (Math.ceil((bearingIn - TOLERANCE) / inches) - step) * inches;
  const bearing: Lever = {
    name: 'bearing',
    steps: stepsIn(NEAR.bearingShare * bearingIn, inches),
    change: (step) => ({
      piece: (other) => (other.bearingIn === bearingIn ? { ...other, bearingIn: at(step) } : other),
    }),
    words: (step) =>
      `with a bearing length of ${formatLength(at(step), units)}, not ${formatLength(bearingIn, units)}`,
  };
  return [LEVELLERS, overhang, bearing].filter(isUsable);
}

/** Takes a little off the piece itself. */
export function trimLevers(piece: Piece, units: Units): Lever[] {
  const { inches, pounds } = STEP[units];
  const trim = (
    field: 'weightLb' | 'heightIn' | 'widthIn' | 'lengthIn',
    most: number,
    side?: string,
  ): Lever => {
    const [size, format] = side ? [inches, formatLength] : [pounds, formatWeight];
    return {
      name: field,
      steps: stepsIn(Math.min(most, piece[field] / 2), size),
      change: (step) => ({
        piece: (other) => (other.id === piece.id ? { ...other, [field]: piece[field] - step * size } : other),
      }),
      words: (step) => `if ${format(step * size, units)} comes off${side ? ` its ${side}` : ''}`,
    };
  };
  return [
    trim('weightLb', NEAR.weightShare * piece.weightLb),
    trim('heightIn', NEAR.heightIn, 'height'),
    trim('widthIn', NEAR.widthIn, 'width'),
    trim('lengthIn', NEAR.lengthIn, 'length'),
  ].filter(isUsable);
}
