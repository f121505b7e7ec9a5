import { axleGroupOf, formatFeet, formatLength, formatNumber, formatTons, formatWeight } from '../model';
import { IN_PER_FT, isOver, type Units } from '../model';
import {
  formatFigure,
  memoised,
  type LimitName,
  type LoadReport,
  type Truck,
  type Violation,
} from '../rules';

export interface Figure {
  label: string;
  value: string;
  /** What the figure is measured from or held against. */
  caption: string;
  /** It is past a legal limit, or one of the river's. */
  isOver: boolean;
}

export interface LoadFigure extends Figure {
  id: 'pieces' | 'gross' | 'cg' | 'height' | 'width' | 'length' | 'draft' | 'airClearance';
}

export function breaks({ faults, warnings }: LoadReport, name: Violation['rule']): boolean {
  return faults.some(({ rule }) => rule === name) || warnings.some(({ rule }) => rule === name);
}

/** How far the centre of gravity lies to which side of the centre line. */
export function offCentre({ cgFromLeftIn, vehicle }: LoadReport, units: Units): string {
  const rightIn = cgFromLeftIn - vehicle.widthIn / 2;
  if (!isOver(Math.abs(rightIn), 0)) return 'On centre';
  return `${formatLength(Math.abs(rightIn), units)} ${rightIn < 0 ? 'left' : 'right'}`;
}

function figure(
  id: LoadFigure['id'],
  label: string,
  value: string,
  caption: string,
  isOver = false,
): LoadFigure {
  return { id, label, value, caption, isOver };
}

/** A load's figures, as its card, its screen and its page all give them. */
export function loadFigures(report: LoadReport, units: Units): LoadFigure[] {
  const { load, vehicle, limits, envelope, cargoLb, cgFromFrontIn } = report;
  const count = formatNumber(report.boxes.length);
  const share = Math.round((100 * cgFromFrontIn) / vehicle.lengthIn);
  const cg = figure('cg', 'CG from front', formatLength(cgFromFrontIn, units), `${share} % of the deck`);

  if (vehicle.kind === 'barge') {
    const { payloadLb, barge, deepestDraftFt, lowestBridgeFt } = vehicle;
    const afloat = (
      id: LoadFigure['id'],
      label: string,
      feet: number,
      limitFt: number,
      of: string,
    ): LoadFigure => {
      const [valueIn, limitIn] = [feet * IN_PER_FT, limitFt * IN_PER_FT];
      const hasLimit = Number.isFinite(limitFt);
      const caption = hasLimit ? `${of} ${formatFeet(limitFt, units)}` : 'above the water';
      return figure(id, label, formatLength(valueIn, units, limitIn), caption, isOver(valueIn, limitIn));
    };
    return [
      figure('pieces', 'Pieces', count, formatWeight(cargoLb, units)),
      figure('gross', 'Cargo', formatTons(cargoLb, units), `of ${formatTons(payloadLb, units)}`),
      cg,
      figure('height', 'Height', formatLength(envelope.heightIn, units), 'from the floor'),
      afloat('draft', 'Draft', load.draftFt ?? 0, Math.min(barge.maxDraftFt, deepestDraftFt), 'max'),
      afloat('airClearance', 'Air clearance', load.airDraftFt ?? 0, lowestBridgeFt, 'bridge'),
    ];
  }

  const against = (id: LoadFigure['id'], label: string, limit: LimitName): LoadFigure => {
    const value = formatFigure(limit, envelope[limit], units, limits[limit]);
    return figure(
      id,
      label,
      value,
      `legal ${formatFigure(limit, limits[limit], units)}`,
      report.permit?.broken.includes(limit),
    );
  };
  return [
    figure('pieces', 'Pieces', count, formatWeight(cargoLb, units)),
    against('gross', 'Gross', 'grossLb'),
    cg,
    against('height', 'Height', 'heightIn'),
    against('width', 'Width', 'widthIn'),
    against('length', 'Length', 'lengthIn'),
  ];
}

const TRAILER_LABELS = { tandem: 'Trailer axles', spread: 'Trailer spread', tridem: 'Trailer tridem' };

/** Many loads of a plan ride on one vehicle. */
const axleLimitsOf = memoised(({ axles }: Truck) => {
  const inUnits = (units: Units): string[] =>
    [axles.steerLimitLb, axles.driveLimitLb, axles.trailerLimitLb].map((lb) => formatWeight(lb, units));
  return { imperial: inUnits('imperial'), metric: inUnits('metric') };
});

export interface AxleFigure extends Figure {
  limit: string;
}

/** The estimated weight on the steer axle, the drives and the trailer's axles; none where there is no estimate. */
export function axleFigures(report: LoadReport, units: Units): AxleFigure[] {
  const { axles, vehicle } = report;
  if (!axles || vehicle.kind !== 'truck') return [];
  const { steerLimitLb, driveLimitLb, trailerLimitLb } = vehicle.axles;
  const limits = axleLimitsOf(vehicle)[units];
  const group = (
    at: number,
    label: string,
    weightLb: number,
    limitLb: number,
    isOver: boolean,
  ): AxleFigure => {
    const limit = limits[at];
    const value = formatWeight(weightLb, units, isOver ? limitLb : undefined);
    return { label, value, limit, caption: `limit ${limit}`, isOver };
  };
  return [
    group(0, 'Steer axle', axles.steerLb, steerLimitLb, isOver(axles.steerLb, Math.ceil(steerLimitLb))),
    group(1, 'Drive axles', axles.driveLb, driveLimitLb, breaks(report, 'driveAxles')),
    group(
      2,
      TRAILER_LABELS[axleGroupOf(vehicle.equipment)],
      axles.trailerLb,
      trailerLimitLb,
      breaks(report, 'trailerAxles'),
    ),
  ];
}

export const NO_AXLE_ESTIMATE = 'No axle estimate: this load does not ride on an ordinary five or six axles.';
