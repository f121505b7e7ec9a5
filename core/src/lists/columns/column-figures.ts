import { type MeasureField, parseFigure } from '../figures/piece-fields';
import { type Heading, unitIn } from '../header/heading';
import { cellAt, type SheetRow } from '../sheet';

/**
 * A column's figures for comparing with another's, before the list's units and decimal mark are known; 0 for none.
 * 2.150 is taken as about 2 in metres or tonnes, and as 2,150 in anything else.
 */
export function columnFigures(
  field: MeasureField,
  column: number,
  headings: Heading[],
  body: SheetRow[],
): number[] {
  const stated = unitIn(headings[column], field === 'weight') ?? (field === 'weight' ? 'lb' : 'in');
  const unit = stated === 'tons' || stated === 'T' ? 't' : stated;
  const likelier = unit === 'm' || unit === 't' ? Math.min : Math.max;
  return body.map((row) => {
    const readings = (['.', ','] as const)
      .map((mark) => parseFigure(field, cellAt(row, column), unit, mark))
      .flatMap((measure) => ('value' in measure ? measure.value : []));
    return readings.length > 0 ? likelier(...readings) : 0;
  });
}

/** Shippers round each line, so their total is near the sum and not on it. */
const SUM_TOLERANCE = 0.005;

export function isNear(value: number, target: number, tolerance = SUM_TOLERANCE): boolean {
  return Math.abs(value - target) <= target * tolerance;
}
