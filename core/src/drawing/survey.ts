import { formatFeet, formatLength, formatNumber, IN_PER_FT, isOver, KG_PER_LB, MM_PER_IN } from '../model';
import type { Units } from '../model';
import { MAX_LIST_DEG, MAX_TRIM, MIN_GM_FT, type LoadReport } from '../rules';
import { breaks, offCentre, type Figure } from './figures';

const M_PER_FT = (IN_PER_FT * MM_PER_IN) / 1000;

/** The unit of a bearing pressure, and how many of it make a pound on a square foot. */
export function bearingPressure(units: Units): [unit: string, scale: number] {
  return units === 'metric' ? ['kg/m²', KG_PER_LB / M_PER_FT / M_PER_FT] : ['lb/sq ft', 1];
}

/** For a margin of safety, which must never read larger than it is. */
function roundedDown(feet: number, units: Units): string {
  const stepsPerFt = IN_PER_FT * (units === 'metric' ? MM_PER_IN : 10);
  return formatFeet(Math.floor(feet * stepsPerFt + 1e-6) / stepsPerFt, units);
}

function describeList(listDeg: number): string {
  const hundredths = Math.ceil(Math.abs(listDeg) * 100 - 1e-3);
  return hundredths > 0 ? `${formatNumber(hundredths / 100, 2)}° ${listDeg < 0 ? 'left' : 'right'}` : 'None';
}

function describeTrim(trimFt: number, limitFt: number, units: Units): string {
  const trimIn = Math.abs(trimFt) * IN_PER_FT;
  if (!isOver(trimIn, 0)) return 'None';
  return `${formatLength(trimIn, units, limitFt * IN_PER_FT)} by the ${trimFt < 0 ? 'bow' : 'stern'}`;
}

/** What a marine surveyor asks for first, after a barge's tons and its CG from the front. None for a truck. */
export function surveyFigures(report: LoadReport, units: Units): Figure[] {
  const { flotation, vehicle, heaviestBearing } = report;
  if (!flotation || vehicle.kind !== 'barge') return [];
  const trimLimitFt = MAX_TRIM * vehicle.barge.lengthFt;
  const [pressureUnit, scale] = bearingPressure(units);
  const figure = (label: string, value: string, caption: string, isOver = false): Figure => ({
    label,
    value,
    caption,
    isOver,
  });
  return [
    figure('CG across', offCentre(report, units), 'facing the bow'),
    figure('CG height', formatLength(report.cgAboveFloorIn, units), 'from the floor'),
    figure(
      'GM',
      roundedDown(flotation.gmFt, units),
      `at least ${formatFeet(MIN_GM_FT, units)}`,
      breaks(report, 'stability'),
    ),
    figure('List', describeList(flotation.listDeg), `at most ${MAX_LIST_DEG}°`, breaks(report, 'list')),
    figure(
      'Trim',
      describeTrim(flotation.trimFt, trimLimitFt, units),
      `at most ${formatFeet(trimLimitFt, units)}`,
      breaks(report, 'trim'),
    ),
    figure('Freeboard', roundedDown(flotation.freeboardFt, units), 'on level trim'),
    figure(
      'Heaviest bearing',
      `${formatNumber(Math.ceil(heaviestBearing.lbPerSqFt * scale - 1e-6))} ${pressureUnit}`,
      `under ${heaviestBearing.box.label}`,
    ),
  ];
}
