import {
  formatFeet,
  formatLength,
  formatTons,
  formatWeight,
  isOver,
  LB_PER_TON,
  type Barge,
  type Equipment,
  type Units,
} from '@truckload/core/model';
import { boxImmersion } from '@truckload/core/rules';

import { stepsPerInch } from './barge-values';

const LIGHTEST_RIG_LB = 20_000;

interface UsualRange {
  subject: string;
  figures: (row: Equipment) => number[];
  format: (figure: number, units: Units) => string;
  range: [least: number, most: number];
}

/** Wide enough for real trailers. A figure outside its range was most likely typed in another unit. */
const USUAL_RANGES: UsualRange[] = [
  { subject: 'A payload', figures: (row) => [row.maxPayloadLb], format: formatWeight, range: [2000, 2e6] },
  { subject: 'A deck length', figures: (row) => row.deckLengthsFt, format: formatFeet, range: [2, 200] },
  { subject: 'A deck height', figures: (row) => row.deckHeightsIn, format: formatLength, range: [8, 96] },
  { subject: 'A width', figures: (row) => [row.usableWidthIn], format: formatLength, range: [48, 300] },
];

/** Only figures that have changed since `opened` are queried. */
export function truckDoubts(row: Equipment, opened: Equipment, units: Units): string[] {
  const doubts = USUAL_RANGES.flatMap(({ subject, figures, format, range: [least, most] }) => {
    const odd = figures(row).find(
      (figure) => !figures(opened).includes(figure) && (figure < least || figure > most),
    );
    if (odd === undefined) return [];
    return `${subject} of ${format(odd, units)} is very ${odd < least ? 'small' : 'large'}. Check its unit.`;
  });
  if (row.tareLb === opened.tareLb || !isOver(LIGHTEST_RIG_LB, row.tareLb)) return doubts;
  return [
    `${formatWeight(row.tareLb, units)} is light for a whole rig. Does it include the tractor? Without it, plans understate the gross weight.`,
    ...doubts,
  ];
}

/** As a share of a plain box's figure. Raked ends lower it, and salt water raises it a little. */
const USUAL_IMMERSION = { least: 0.75, most: 1.1 };

/** Owners' sheets often give tons per foot, which would make every draft read far too shallow. */
export function bargeDoubts(barge: Barge, opened: Barge | undefined, units: Units): string[] {
  const shareOf = (hull: Barge): number => hull.tonsPerInchImmersion / boxImmersion(hull);
  const share = shareOf(barge);
  const isUsual = share >= USUAL_IMMERSION.least && share <= USUAL_IMMERSION.most;
  if (isUsual || (opened && share === shareOf(opened))) return [];
  const [usual, typed] = [boxImmersion(barge), barge.tonsPerInchImmersion].map((tons) =>
    formatTons((tons / stepsPerInch(units)) * LB_PER_TON, units),
  );
  const step = units === 'metric' ? 'centimetre' : 'inch';
  return [
    `A hull of this size sinks one ${step} for about ${usual}, not ${typed}. Plans work out draft and air clearance from this figure.`,
  ];
}
