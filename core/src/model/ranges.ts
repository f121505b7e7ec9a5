import { formatFeet, formatLength, formatTons, formatWeight } from './format';
import { isOver, LB_PER_TON, type Units } from './measures';

interface Range {
  subject: string;
  format: (figure: number, units: Units) => string;
  least: number;
  most: number;
}

const measuredIn =
  (format: Range['format']) =>
  (subject: string, least: number, most: number): Range => ({ subject, format, least, most });
const inches = measuredIn(formatLength);
const feet = measuredIn(formatFeet);
const pounds = measuredIn(formatWeight);
const tons = measuredIn((figure, units) => formatTons(figure * LB_PER_TON, units));

/**
 * Wide enough for any real figure, so that one outside its range was most likely given in another unit. It is queried,
 * never refused. The keys are the model's field names.
 */
export const RANGES = {
  truck: {
    /** The whole rig. */
    tareLb: pounds('An empty weight', 20_000, 400_000),
    maxPayloadLb: pounds('A payload', 2_000, 1_000_000),
    deckLengthsFt: feet('A deck length', 2, 200),
    deckHeightsIn: inches('A deck height', 8, 96),
    usableWidthIn: inches('A width', 48, 300),
    insideHeightIn: inches('A door height', 48, 156),
    roofHeightIn: inches('A roof height', 72, 204),
    maxOverhangIn: inches('An overhang', 21, 480),
  },
  axles: {
    kingpinIn: inches('A kingpin position', -600, 180),
    trailerAxlesIn: inches('An axle centre', 120, 2_400),
    emptySteerLb: pounds('An empty steer weight', 4_000, 30_000),
    emptyTrailerLb: pounds('An empty trailer axle weight', 2_000, 200_000),
    steerLimitLb: pounds('A steer axle limit', 8_000, 30_000),
    driveLimitLb: pounds('A drive axle limit', 16_000, 200_000),
    trailerLimitLb: pounds('A trailer axle limit', 16_000, 400_000),
  },
  barge: {
    lengthFt: feet('A hull length', 20, 800),
    widthFt: feet('A hull width', 8, 200),
    hullDepthFt: feet('A hull depth', 3, 40),
    cargoLengthFt: feet('A cargo length', 15, 800),
    cargoWidthFt: feet('A cargo width', 6, 200),
    lightDraftFt: feet('A light draft', 0.6, 8),
    maxDraftFt: feet('A greatest draft', 1.5, 35),
    maxTons: tons('A rated cargo', 10, 40_000),
    hopperDepthFt: feet('A hopper depth', 2, 40),
    coamingFt: feet('A coaming', 0.5, 10),
  },
  limits: {
    widthIn: inches('A legal width', 48, 360),
    heightIn: inches('A legal height', 72, 360),
    lengthIn: inches('A legal length', 120, 3_600),
    grossLb: pounds('A legal gross weight', 5_000, 1_000_000),
    bargeStackIn: inches('A barge stack', 48, 1_200),
  },
  clearance: {
    truckCribIn: inches('Truck cribbing', 0.5, 36),
    truckAirIn: inches('Truck air', 0.5, 36),
    bargeCribIn: inches('Barge cribbing', 0.5, 72),
    bargeAirIn: inches('Barge air', 0.5, 96),
  },
  river: {
    lowestBridgeFt: feet('A bridge', 8, 250),
    deepestDraftFt: feet('A draft', 2, 45),
  },
} satisfies Record<string, Record<string, Range>>;

export const PIECE_RANGES = {
  longestSideIn: { least: 3, most: 400 * 12 },
  /** The narrower of its length and width. */
  acrossIn: { most: 100 * 12 },
  /** From lighter than foam or an empty duct (4 kg a cubic metre) to a little over solid lead. */
  lbPerCubicIn: { least: 0.00015, most: 0.45 },
  /** A CG or a bearing length as a share of the piece's length. Feet read as inches give a twelfth at most. */
  shareOfLength: { least: 0.1 },
};

/** A trailer's axles as a share of its deck's length, which shows a position left over from another deck. */
export const AXLE_POSITION_RANGE = { least: 0.6, most: 1.1 };

/** Tons per inch as a share of a plain box's. Raked ends lower it, and salt water raises it a little. */
export const IMMERSION_RANGE = { least: 0.75, most: 1.1 };

export type RangeGroup = keyof typeof RANGES;
export type RangedFigures<Group extends RangeGroup> = {
  [Field in keyof (typeof RANGES)[Group]]?: number | readonly number[] | null;
};

/** A sentence for each figure outside its range. Nought is the same in every unit, so it is never a slip. */
export function rangeDoubts<Group extends RangeGroup>(
  group: Group,
  figures: RangedFigures<Group>,
  units: Units,
): string[] {
  const ranges: Record<string, Range> = RANGES[group];
  return Object.entries(ranges).flatMap(([field, { subject, format, least, most }]) =>
    [(figures as Record<string, number | number[] | null>)[field] ?? []]
      .flat()
      .filter((figure) => figure !== 0 && (isOver(least, figure) || isOver(figure, most)))
      .map(
        (figure) =>
          `${subject} of ${format(figure, units)} is very ${figure < least ? 'small' : 'large'}. Check its unit.`,
      ),
  );
}
