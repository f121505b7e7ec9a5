import { doubtAboutPiece } from '../../model';
import { plainFigures } from '../figures/measures';
import { type DecimalMark, parseNumber, readsTwoWays } from '../figures/numbers';
import { byMeasure, MEASURE_FIELDS, parseFigure } from '../figures/piece-fields';
import { type Layout, measuresIn } from '../rows/row-cells';
import type { SheetRow } from '../sheet';

const SAMPLE_ROWS = 50;

function countLikely(rows: SheetRow[], layout: Layout, mark: DecimalMark): number {
  return rows.filter((row) => {
    const written = measuresIn(row, layout);
    const figures = byMeasure((field) => {
      const measure = parseFigure(field, written[field].cell, written[field].unit, mark);
      return 'value' in measure ? measure.value : NaN;
    });
    return !Object.values(figures).some(Number.isNaN) && doubtAboutPiece(figures) === null;
  }).length;
}

/**
 * Figures such as 6,25 or 12,400.5 settle the mark. Where every figure reads both ways, as 2.150 does,
 * the reading that gives real cargo wins. Null where even that leaves it open.
 */
export function findDecimalMark(body: SheetRow[], layout: Layout, isMetricList: boolean): DecimalMark | null {
  const columns = [...new Set(MEASURE_FIELDS.map((field) => layout.columns[field] ?? -1))];
  const votes = { '.': 0, ',': 0 };
  const twoWayRows: SheetRow[] = [];
  for (const row of body) {
    const text = columns
      .map((column) => row.cells[column])
      .filter((cell) => typeof cell === 'string')
      .join(';');
    if (!/[.,]/.test(text)) continue;
    for (const digits of plainFigures(text).match(/\d[\d.,]*\d/g) ?? []) {
      const fitsPoint = parseNumber(digits, '.') !== null;
      if (fitsPoint !== (parseNumber(digits, ',') !== null)) votes[fitsPoint ? '.' : ',']++;
    }
    if (twoWayRows.length < SAMPLE_ROWS && readsTwoWays(text)) twoWayRows.push(row);
    if (votes['.'] + votes[','] >= SAMPLE_ROWS) break;
  }
  if (votes['.'] !== votes[',']) return votes['.'] > votes[','] ? '.' : ',';
  if (twoWayRows.length === 0) return '.';
  const lead = countLikely(twoWayRows, layout, '.') - countLikely(twoWayRows, layout, ',');
  if (lead !== 0) return lead > 0 ? '.' : ',';
  // Nobody measures cargo to a thousandth of a millimetre.
  const inMillimetres = twoWayRows
    .flatMap((row) => Object.values(measuresIn(row, layout)))
    .find(({ cell, unit }) => unit === 'mm' && typeof cell === 'string' && readsTwoWays(cell));
  if (inMillimetres) return String(inMillimetres.cell).includes('.') ? ',' : '.';
  return isMetricList ? null : '.';
}
