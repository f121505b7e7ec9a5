import { loadFigures, loadingRows, loadTitle, vehicleLine } from '@truckload/core/drawing';
import { countBarges } from '@truckload/core/jobs';
import { countTrucks, formatCount, unitLabel, type Load, type Plan, type Units } from '@truckload/core/model';
import { explainUnassigned, inspectLoad, rulesOf } from '@truckload/core/rules';

import type { JobToPlan } from './read-job';

/** A list's own text must not move the terminal's cursor or break a row. */
function printable(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function tableLines(rows: string[][]): string[] {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd(),
  );
}

function loadLines({ input }: JobToPlan, load: Load, units: Units): string[] {
  const report = inspectLoad(input, load, units);
  const rows = loadingRows(report, units).map((row) => [
    String(row.number),
    row.box.label,
    row.size + (row.turned ? ', turned' : ''),
    row.weight,
    row.fromFront,
    row.fromLeft,
    row.restsOn,
    row.box.piece.description,
  ]);
  const details = [
    loadFigures(report, units)
      .map(({ label, value }) => `${label} ${value}`)
      .join(' · '),
    ...report.permitReasons.map((reason) => `PERMIT  ${reason}`),
    ...report.warningNotes.map((warning) => `Warning: ${warning}`),
    ...tableLines([
      ['No.', 'Mark', 'Size', 'Weight', 'From front', 'From left', 'Rests on', 'Description'],
      ...rows,
    ]),
  ];
  return ['', `${loadTitle(load)}: ${vehicleLine(report)}`, ...details.map((line) => `  ${line}`)];
}

function summaryLine({ name, badRows }: JobToPlan, plan: Plan): string {
  const trucks = countTrucks(plan);
  const barges = countBarges(plan);
  const bound = trucks === plan.truckLowerBound ? 'fewest possible' : `at least ${plan.truckLowerBound}`;
  const parts = [
    barges && formatCount(barges, 'barge'),
    trucks && `${formatCount(trucks, 'truck')} (${bound}${barges ? ' for the pieces left ashore' : ''})`,
    formatCount(plan.loads.filter((load) => load.needsPermit).length, 'permit load'),
    plan.unassigned.length && `${formatCount(plan.unassigned.length, 'piece')} unassigned`,
    badRows && `${formatCount(badRows, 'bad row')} left out`,
  ];
  return `${name}: ${parts.filter(Boolean).join(', ')}`;
}

/** The plan for a person to read. */
export function planText(source: JobToPlan, plan: Plan): string {
  const units = source.job?.units ?? 'imperial';
  const unassigned = plan.unassigned.flatMap(({ pieceId, unitNo }) => {
    const piece = rulesOf(source.input).pieces.get(pieceId);
    return piece ? `  ${unitLabel(piece, unitNo)}: ${explainUnassigned(source.input, piece, units)}` : [];
  });
  return [
    summaryLine(source, plan),
    ...plan.loads.flatMap((load) => loadLines(source, load, units)),
    ...(unassigned.length ? ['', 'Unassigned', ...unassigned] : []),
  ]
    .map(printable)
    .join('\n');
}
