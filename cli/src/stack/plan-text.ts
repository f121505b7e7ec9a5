import {
  axleFigures,
  bookingLine,
  driverNotes,
  loadFigures,
  loadingRows,
  loadTitle,
  surveyFigures,
  type Figure,
} from '@truckload/core/drawing';
import { countBarges, countPermits, isFewestPossible } from '@truckload/core/jobs';
import { countTrucks, formatCount, groupLabel, unitLabel } from '@truckload/core/model';
import type { Load, Plan, Stacked, Units } from '@truckload/core/model';
import { advise, adviceTitle, explainUnassigned } from '@truckload/core/planner';
import { AXLE_ESTIMATE_NOTE, groupOfLoad, inspectLoad, rulesOf, STABILITY_NOTE } from '@truckload/core/rules';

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

function figuresLine(figures: readonly Figure[]): string {
  return figures.map(({ label, value }) => `${label} ${value}`).join(' · ');
}

function loadLines({ input }: JobToPlan, load: Load, units: Units): string[] {
  const report = inspectLoad(input, load, units);
  const rows = loadingRows(report, units).map((row) => [
    String(row.number),
    row.box.label,
    row.size,
    row.weight,
    row.fromFront,
    row.fromLeft,
    row.restsOn,
    [row.box.piece.description, ...row.remarks].filter(Boolean).join(' · '),
  ]);
  const axles = axleFigures(report, units).map((axle) => ({
    ...axle,
    value: `${axle.value} of ${axle.limit}`,
  }));
  const details = [
    figuresLine(loadFigures(report, units)),
    figuresLine(axles),
    figuresLine(surveyFigures(report, units)),
    ...report.permitReasons.map((reason) => `PERMIT  ${reason}`),
    ...report.warningNotes.map((warning) => `Warning: ${warning}`),
    ...driverNotes(report, units),
    ...tableLines([
      ['No.', 'Mark', 'Size', 'Weight', 'From front', 'From left', 'Rests on', 'Description'],
      ...rows,
    ]),
  ];
  const group = groupOfLoad(input, load);
  const title = `${loadTitle(load)}: ${bookingLine(report)}${group === null ? '' : ` · ${groupLabel(group)}`}`;
  return ['', title, ...details.filter(Boolean).map((line) => `  ${line}`)];
}

function summaryLine({ name, badRows }: JobToPlan, plan: Plan): string {
  const trucks = countTrucks(plan);
  const barges = countBarges(plan);
  const bound = isFewestPossible(plan) ? 'fewest possible' : `at least ${plan.truckLowerBound}`;
  const parts = [
    barges && formatCount(barges, 'barge'),
    trucks && `${formatCount(trucks, 'truck')} (${bound}${barges ? ' for the pieces left ashore' : ''})`,
    formatCount(countPermits(plan), 'permit load'),
    plan.unassigned.length && `${formatCount(plan.unassigned.length, 'piece')} unassigned`,
    badRows && `${formatCount(badRows, 'bad row')} left out`,
  ];
  return `${name}: ${parts.filter(Boolean).join(', ')}`;
}

function section(heading: string, lines: string[]): string[] {
  return lines.length ? ['', heading, ...lines.map((line) => `  ${line}`)] : [];
}

function unassignedLines(stacked: Stacked, units: Units): string[] {
  return stacked.plan.unassigned.flatMap(({ pieceId, unitNo }) => {
    const piece = rulesOf(stacked.input).pieces.get(pieceId);
    return piece ? `${unitLabel(piece, unitNo)}: ${explainUnassigned(stacked, piece, units)}` : [];
  });
}

/** The plan for a person to read. */
export function planText(source: JobToPlan, plan: Plan): string {
  const units = source.job?.units ?? 'imperial';
  const stacked = { input: source.input, plan };
  const notes = [
    plan.loads.some((load) => load.axles) && AXLE_ESTIMATE_NOTE,
    countBarges(plan) > 0 && STABILITY_NOTE,
  ].filter((note) => note !== false);
  return [
    summaryLine(source, plan),
    ...plan.loads.flatMap((load) => loadLines(source, load, units)),
    ...section('Unassigned', unassignedLines(stacked, units)),
    ...section(
      'Advice',
      advise(stacked, { units }).map((advice) => `${adviceTitle(advice)}: ${advice.text}`),
    ),
    ...section('Notes', notes),
  ]
    .map(printable)
    .join('\n');
}
