import {
  formatLength,
  IN_PER_FT,
  isOver,
  type Load,
  type Piece,
  type PlanInput,
  type Units,
} from '../../model';
import {
  bargeCapacityLb,
  cribUnder,
  evaluateLoad,
  fitsEmpty,
  memoised,
  payloadFault,
  riverFaults,
  rulesOf,
  traitsOf,
  violation,
  weightOf,
  type Box,
  type Fault,
  type FaultRule,
  type Hull,
} from '../../rules';
import { supposing, type Change } from './change';
import { perSituation, type Situation } from './situation';

/** Under this share of a barge's floor, want of room is not what keeps a piece off it. */
const CROWDED = 0.6;

const WORDS = {
  bridge: [
    'The lowest bridge',
    (is, limit) => `the barge would need ${is} above the water, and has ${limit}`,
  ],
  lowWater: ['The deepest draft', (is, limit) => `the barge would draw ${is}, and may draw ${limit}`],
  stability: ['Stability', (is, limit) => `the barge's GM would be ${is}, under ${limit}`],
  stackHeight: [
    'The barge stack height',
    (is, limit) => `the floor is full, and a stack would stand ${is}, over ${limit}`,
  ],
} satisfies Partial<Record<FaultRule, [cause: string, why: (value: string, limit: string) => string]>>;

/** What a barge carries, in the figures that the river's rules read. */
interface Barge {
  hull: Hull;
  /** The same hull with no limit of weight, to ask about size alone. */
  space: Hull;
  cargoLb: number;
  /** Weight times height above the floor. */
  moment: number;
  tallestIn: number;
  floorUsed: number;
  /** Pieces that may carry another and do not, the lowest first. */
  tops: Box[];
}

export interface Hindrance {
  hull: Hull;
  fault: Fault;
}

const footprintOf = ({ lengthIn, widthIn }: Piece, { airIn }: Hull): number =>
  (lengthIn + 2 * airIn) * (widthIn + 2 * airIn);

const emptyBarge = memoised((hull: Hull): Barge => ({
  hull,
  space: { ...hull, payloadLb: Infinity },
  cargoLb: 0,
  moment: 0,
  tallestIn: 0,
  floorUsed: 0,
  tops: [],
}));

function loadedBarge(input: PlanInput, hull: Hull, load: Load): Barge {
  const { boxes, cgAboveFloorIn, envelope } = evaluateLoad(input, hull, load.placements);
  const bases = new Set(boxes.map((box) => box.base));
  return {
    ...emptyBarge(hull),
    cargoLb: weightOf(boxes),
    moment: weightOf(boxes) * cgAboveFloorIn,
    tallestIn: envelope.heightIn,
    floorUsed: boxes.reduce((area, box) => area + (box.base ? 0 : footprintOf(box.piece, hull)), 0),
    tops: boxes
      .filter((box) => traitsOf(box.piece).mayCarry && !bases.has(box))
      .sort((a, b) => a.topIn - b.topIn),
  };
}

/** Idle barges of one size count once. */
const bargesOf = perSituation(({ input, plan }): Barge[] => {
  const barges = new Map<string, Barge>();
  for (const hull of rulesOf(input).hulls) {
    const load = plan.loads.find(
      ({ carrier, equipmentId }) => carrier === 'barge' && equipmentId === hull.id,
    );
    const key = JSON.stringify({ ...hull.barge, id: load?.index });
    if (!barges.has(key)) barges.set(key, load ? loadedBarge(input, hull, load) : emptyBarge(hull));
  }
  return [...barges.values()];
});

function faultWith(
  { hull, cargoLb, moment, tallestIn }: Barge,
  piece: Piece,
  restsAtIn: number,
): Fault | null {
  const bottomIn = restsAtIn + cribUnder(piece, hull);
  const topIn = bottomIn + piece.heightIn;
  if (restsAtIn > 0 && isOver(topIn, hull.stackLimitIn)) {
    return violation('stackHeight', [], topIn, hull.stackLimitIn);
  }
  const totalLb = cargoLb + piece.weightLb;
  const cgIn = (moment + piece.weightLb * (bottomIn + piece.heightIn / 2)) / totalLb;
  return (
    payloadFault(hull, totalLb) ?? riverFaults(hull, totalLb, cgIn, Math.max(tallestIn, topIn))[0] ?? null
  );
}

function mayRestOn(piece: Piece, base: Box): boolean {
  return (
    piece.weightLb <= base.piece.weightLb &&
    traitsOf(piece).poses.some((pose) => pose.alongIn <= base.alongIn && pose.acrossIn <= base.acrossIn)
  );
}

/** 'full' also where the barge itself is too small; null where nothing seems to keep the piece off. */
function obstacleOn(barge: Barge, piece: Piece): Fault | 'full' | null {
  const { hull } = barge;
  const isTooHeavy = isOver(barge.cargoLb + piece.weightLb, bargeCapacityLb(hull.barge));
  if (isTooHeavy || !fitsEmpty(piece, barge.space)) return 'full';
  const onFloor = faultWith(barge, piece, 0);
  const isCrowded = barge.floorUsed + footprintOf(piece, hull) > CROWDED * hull.lengthIn * hull.widthIn;
  if (onFloor || !barge.cargoLb || !isCrowded) return onFloor;
  const base = traitsOf(piece).mayRestOnAnother && barge.tops.find((top) => mayRestOn(piece, top));
  return (base && faultWith(barge, piece, base.topIn)) || 'full';
}

/** The rule of the river that keeps the piece off the barges as they are loaded, if that is what does. */
export function hindranceOf(situation: Situation, piece: Piece): Hindrance | null {
  let first: Hindrance | null = null;
  for (const barge of bargesOf(situation)) {
    const fault = obstacleOn(barge, piece);
    if (fault === null) return null;
    if (fault !== 'full') first ??= { hull: barge.hull, fault };
  }
  return first;
}

/** A barge with nothing aboard that would take the piece, as the change has left it. */
export function idleBargeFor(situation: Situation, piece: Piece, change: Change): { vehicle: Hull } | null {
  const idle = bargesOf(situation).filter(({ cargoLb }) => !cargoLb);
  if (!idle.length) return null;
  const vehicle = rulesOf(supposing(situation.input, change)).hulls.find(
    (hull) => idle.some((barge) => barge.hull.id === hull.id) && obstacleOn(emptyBarge(hull), piece) === null,
  );
  return vehicle ? { vehicle } : null;
}

/** `name` is the piece's, where the reader has several in view. */
export function describeHindrance({ hull, fault }: Hindrance, units: Units, name = 'it'): string {
  const { rule, value, limit } = fault;
  const inches = rule === 'stackHeight' ? 1 : IN_PER_FT;
  // A GM that falls short is rounded down, as an excess is rounded up.
  const figure = rule === 'stability' ? Math.floor(value * inches) : value * inches;
  const [cause, why] = WORDS[rule as keyof typeof WORDS];
  const figures = why(formatLength(figure, units, limit * inches), formatLength(limit * inches, units));
  return `${cause} keeps ${name} off the ${hull.name}: ${figures}.`;
}
