import { bookingLine, formatOverhang, permitFlag, type LoadFigure } from '../drawing';
import { formatFeet, formatLength, formatNumber, formatWeight, type Carrier, type Units } from '../model';
import type { LoadReport } from '../rules';
import type { DescribedLoad } from './described-load';
import { fieldGrid, heading, notice, ruledTable, together, type Field, type Flow } from './paper';
import { unreadRows, type Paperwork } from './paperwork';

function totals(reports: LoadReport[], strandedCount: number, { job, loadIndexes }: Paperwork): Field[] {
  const sum = (figure: (report: LoadReport) => number): number =>
    reports.reduce((total, report) => total + figure(report), 0);
  const count = (carrier: Carrier): string =>
    formatNumber(sum(({ load }) => Number(load.carrier === carrier)));
  const fields: Field[] = [
    ['Barges', count('barge')],
    ['Own trucks', count('own')],
    ['Broker trucks', count('broker')],
    ['Permit loads', formatNumber(sum(({ permit }) => Number(permit !== null)))],
    ['Pieces loaded', formatNumber(sum(({ boxes }) => boxes.length))],
    [
      'Cargo weight, total',
      formatWeight(
        sum(({ cargoLb }) => cargoLb),
        job.units,
      ),
    ],
  ];
  return loadIndexes ? fields : [...fields, ['Pieces with no load', formatNumber(strandedCount)]];
}

/** How many of each truck and barge the plan takes, which is what the planner has to book. */
function equipmentToOrder(reports: LoadReport[]): Flow {
  const byLine = new Map<string, { line: string; loads: number; permits: number }>();
  for (const report of reports) {
    const line = bookingLine(report);
    const { loads = 0, permits = 0 } = byLine.get(line) ?? {};
    byLine.set(line, { line, loads: loads + 1, permits: permits + Number(report.permit !== null) });
  }
  // With no two loads alike, the list of loads says the same.
  return (
    byLine.size < reports.length &&
    ruledTable(
      'Equipment',
      [
        { head: 'Carried by', cell: ({ line }) => line },
        { head: 'Loads', kind: 'figure', cell: ({ loads }) => formatNumber(loads) },
        { head: 'With a permit', kind: 'figure', cell: ({ permits }) => formatNumber(permits) },
      ],
      [...byLine.values()],
    )
  );
}

function settings({ stacked, job: { units } }: Paperwork): Field[] {
  const { limits, clearance, barges, lowestBridgeFt, deepestDraftFt } = stacked.input;
  const fields: Field[] = [
    ['Legal width', formatLength(limits.widthIn, units)],
    ['Legal height', formatLength(limits.heightIn, units)],
    ['Legal length', formatLength(limits.lengthIn, units)],
    ['Legal gross', formatWeight(limits.grossLb, units)],
    ['Cribbing on trucks', formatLength(clearance.truckCribIn, units)],
    ['Air on trucks', formatLength(clearance.truckAirIn, units)],
    ['Cribbing on barges', formatLength(clearance.bargeCribIn, units)],
    ['Air on barges', formatLength(clearance.bargeAirIn, units)],
  ];
  if (barges.length === 0) return fields;
  fields.push(['Highest stack on barges', formatLength(limits.bargeStackIn, units)]);
  if (lowestBridgeFt) fields.push(['Lowest bridge', formatFeet(lowestBridgeFt, units)]);
  if (deepestDraftFt) fields.push(['Deepest draft', formatFeet(deepestDraftFt, units)]);
  return fields;
}

function figureOf({ figures }: DescribedLoad, id: LoadFigure['id']): string {
  return figures.find((figure) => figure.id === id)?.value ?? '';
}

function remarks(load: DescribedLoad, units: Units): string {
  const standing =
    load.report.vehicle.kind === 'barge'
      ? `Draft ${figureOf(load, 'draft')}, air clearance ${figureOf(load, 'airClearance')}`
      : (permitFlag(load.report) ?? 'Legal');
  const overhang = load.report.overhangIn > 0 ? `; overhang ${formatOverhang(load.report, units)}` : '';
  return `${standing}${overhang}${load.warnings.length > 0 ? '; see its warning' : ''}`;
}

export function planSummary(loads: DescribedLoad[], strandedCount: number, paperwork: Paperwork): Flow {
  const reports = loads.map(({ report }) => report);
  const unread = unreadRows(paperwork);
  return [
    unread && notice([`${unread.caution} See the last pages.`]),
    fieldGrid(totals(reports, strandedCount, paperwork), 'quarters'),
    equipmentToOrder(reports),
    together(heading('Limits and clearances used'), fieldGrid(settings(paperwork), 'quarters')),
    ruledTable<DescribedLoad>(
      'Loads',
      [
        { head: 'Load', kind: 'figure', cell: ({ report }) => report.load.index },
        { head: 'Carried by', cell: ({ report }) => bookingLine(report) },
        { head: 'Pieces', kind: 'figure', cell: (load) => figureOf(load, 'pieces') },
        { head: 'Gross', kind: 'figure', cell: (load) => figureOf(load, 'gross') },
        { head: 'Height', kind: 'figure', cell: (load) => figureOf(load, 'height') },
        { head: 'Width', kind: 'figure', cell: (load) => figureOf(load, 'width') },
        { head: 'Remarks', cell: (load) => remarks(load, paperwork.job.units) },
      ],
      loads,
    ),
  ];
}
