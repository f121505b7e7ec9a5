import { boxImmersion, immersionSteps, type Barge } from './barge';
import type { Equipment } from './equipment';
import { formatLength, formatSize, formatTons, formatWeight } from './format';
import { IN_PER_FT, isOver, LB_PER_TON, type Units } from './measures';
import type { Piece } from './piece';
import { AXLE_POSITION_RANGE, IMMERSION_RANGE, PIECE_RANGES, rangeDoubts, RANGES } from './ranges';

/** Inches and pounds. */
export type PieceFigures = Record<'length' | 'width' | 'height' | 'weight', number>;

/** Why these figures are unlikely for real cargo, which is how a wrong unit shows; null if they are likely. */
export function doubtAboutPiece({ length, width, height, weight }: PieceFigures): string | null {
  const { longestSideIn, acrossIn, lbPerCubicIn } = PIECE_RANGES;
  const longest = Math.max(length, width, height);
  if (longest > longestSideIn.most || Math.min(length, width) > acrossIn.most) {
    return 'Very large: check the unit';
  }
  if (longest < longestSideIn.least) return 'Very small: check the unit';
  const density = weight / (length * width * height);
  if (density > lbPerCubicIn.most) return 'Heavier than solid lead of this size: check the units';
  return density < lbPerCubicIn.least ? 'Very light for its size: check the units' : null;
}

const ALONG_A_PIECE = [
  ['cgIn', 'A centre of gravity'],
  ['bearingIn', 'A bearing length'],
] as const;

type MeasuredPiece = Pick<Piece, 'lengthIn' | 'widthIn' | 'heightIn' | 'weightLb' | 'cgIn' | 'bearingIn'>;

export function pieceDoubts(piece: MeasuredPiece, units: Units): string[] {
  const { lengthIn: length, widthIn: width, heightIn: height, weightLb: weight } = piece;
  const doubt = doubtAboutPiece({ length, width, height, weight });
  const doubts = doubt ? [`${formatSize(piece, units)}, ${formatWeight(weight, units)}. ${doubt}.`] : [];
  for (const [field, subject] of ALONG_A_PIECE) {
    const inches = piece[field];
    if (!inches || inches >= PIECE_RANGES.shareOfLength.least * length) continue;
    const [figure, whole] = [inches, length].map((side) => formatLength(side, units));
    doubts.push(`${subject} of ${figure} is very short for a piece of ${whole}. Check its unit.`);
  }
  return doubts;
}

function axleDoubts({ type, axles, deckLengthsFt }: Omit<Equipment, 'tareLb'>, units: Units): string[] {
  const doubts = rangeDoubts('axles', axles ?? {}, units);
  // A lowboy's entry may list only its well, far ahead of its axles.
  if (doubts.length > 0 || type === 'doubleDrop' || !axles?.trailerAxlesIn) return doubts;
  const deckIn = deckLengthsFt.reduce((total, feet) => total + feet * IN_PER_FT, 0);
  const share = axles.trailerAxlesIn / deckIn;
  if (share >= AXLE_POSITION_RANGE.least && share <= AXLE_POSITION_RANGE.most) return [];
  const [position, deck] = [axles.trailerAxlesIn, deckIn].map((inches) => formatLength(inches, units));
  return [`An axle centre at ${position} does not suit a deck of ${deck}. Check it under Axles.`];
}

export function truckDoubts({ tareLb, ...truck }: Equipment, units: Units): string[] {
  // A light figure is more often the trailer alone than another unit.
  const tareDoubts = isOver(RANGES.truck.tareLb.least, tareLb)
    ? [
        `${formatWeight(tareLb, units)} is light for a whole rig. Does it include the tractor? Without it, plans understate the gross weight.`,
      ]
    : rangeDoubts('truck', { tareLb }, units);
  return [...tareDoubts, ...rangeDoubts('truck', truck, units), ...axleDoubts(truck, units)];
}

/** Owners' sheets often give tons per foot, which would make every draft read far too shallow. */
function immersionDoubts(barge: Barge, units: Units): string[] {
  const share = barge.tonsPerInchImmersion / boxImmersion(barge);
  if (share >= IMMERSION_RANGE.least && share <= IMMERSION_RANGE.most) return [];
  const [usual, typed] = [boxImmersion(barge), barge.tonsPerInchImmersion].map((tons) =>
    formatTons((tons / immersionSteps(units)) * LB_PER_TON, units),
  );
  const step = units === 'metric' ? 'centimetre' : 'inch';
  return [
    `A hull of this size sinks one ${step} for about ${usual}, not ${typed}. Plans work out draft and air clearance from this figure.`,
  ];
}

export function bargeDoubts(barge: Barge, units: Units): string[] {
  return [...rangeDoubts('barge', barge, units), ...immersionDoubts(barge, units)];
}
