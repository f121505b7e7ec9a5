import type { Units } from '../model';
import type { LoadReport } from '../rules';
import { axleFigures } from './figures';
import type { Projection } from './projection';
import { sceneOf } from './scene';
import type { Sheet } from './sheet';

const NOTES = ['axle estimates', 'estimated'];
const GAP = 4;

/**
 * Each axle group's weight under its wheels with its limit below, and a note in the widest gap to say that these are estimates.
 * Without room for all of that, the rows stay empty. Returns their foot.
 */
export function drawAxleWeights(
  sheet: Sheet,
  projection: Projection,
  report: LoadReport,
  units: Units,
  top: number,
): number {
  const figures = axleFigures(report, units);
  if (figures.length === 0) return top;
  const { axleGroupsIn } = sceneOf(report);
  const gaps: { left: number; width: number }[] = [];
  let taken = 0;
  const labels = figures.flatMap(({ value, limit, isOver }, i) => {
    const axleX = projection.x(axleGroupsIn[i]);
    if (axleX < 0 || axleX > sheet.width) return [];
    const most = `of ${limit.split(' ')[0]}`;
    const width = Math.max(sheet.textWidth(value), sheet.textWidth(most)) + GAP;
    const left = Math.max(taken, Math.min(axleX - width / 2, sheet.width - width));
    gaps.push({ left: taken, width: left - taken });
    taken = left + width;
    return { value, most, isOver, x: left + width / 2 };
  });
  gaps.push({ left: taken, width: sheet.width - taken });
  const [widest] = gaps.sort((a, b) => b.width - a.width);
  const note = NOTES.find((text) => sheet.textWidth(text) <= widest.width);

  if (note && labels.length > 0 && taken <= sheet.width) {
    const y = top + sheet.rowHeight / 2;
    for (const { value, most, isOver, x } of labels) {
      sheet.text(isOver ? 'limitNote' : 'figure', value, x, y);
      sheet.text('note', most, x, y + sheet.fontSize + 1);
    }
    sheet.text('note', note, widest.left + widest.width / 2, y);
  }
  return top + sheet.rowHeight + sheet.fontSize + 1;
}
