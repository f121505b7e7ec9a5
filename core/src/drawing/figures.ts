import { formatFeet, formatLength, formatNumber, formatTons, formatWeight, type Units } from '../model';
import { formatFigure, type LimitName, type LoadReport } from '../rules';

export interface LoadFigure {
  id: 'pieces' | 'gross' | 'cg' | 'height' | 'width' | 'length' | 'draft' | 'airClearance';
  label: string;
  value: string;
  /** What the figure is measured from or held against. */
  caption: string;
  /** It is past a legal limit. */
  isOver: boolean;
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
    const capacity = formatTons(vehicle.payloadLb, units);
    return [
      figure('pieces', 'Pieces', count, formatWeight(cargoLb, units)),
      figure('gross', 'Cargo', formatTons(cargoLb, units), `of ${capacity}`),
      cg,
      figure('height', 'Height', formatLength(envelope.heightIn, units), 'from the floor'),
      figure(
        'draft',
        'Draft',
        formatFeet(load.draftFt ?? 0, units),
        `max ${formatFeet(vehicle.barge.maxDraftFt, units)}`,
      ),
      figure('airClearance', 'Air clearance', formatFeet(load.airDraftFt ?? 0, units), 'above the water'),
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

/** The estimated weight on each axle group; none where the estimate does not apply. */
export function axleFigures(
  report: LoadReport,
  units: Units,
): Pick<LoadFigure, 'label' | 'value' | 'isOver'>[] {
  const { axles, vehicle, warnings } = report;
  if (!axles || vehicle.kind !== 'truck') return [];
  const has = (name: string): boolean => warnings.some(({ rule }) => rule === name);
  const { driveLimitLb, trailerLimitLb } = vehicle.axles;
  return [
    { label: 'Steer axle, estimated', value: formatWeight(axles.steerLb, units), isOver: false },
    {
      label: 'Drive tandem, estimated',
      value: formatWeight(axles.driveLb, units, driveLimitLb),
      isOver: has('driveAxles'),
    },
    {
      label: 'Trailer tandem, estimated',
      value: formatWeight(axles.trailerLb, units, trailerLimitLb),
      isOver: has('trailerAxles'),
    },
  ];
}
