import { loadFigures, permitFlag, vehicleLine, type LoadFigure } from '../drawing';
import { formatFeet, formatLength, formatNumber, formatWeight, type Carrier } from '../model';
import type { LoadReport } from '../rules';
import { html, type Content } from './html';
import { fieldGrid, ruledTable, type Field } from './paper';
import { bridgeWarnings, type Paperwork } from './paperwork';

/** A load with the words that both the summary and its own page use. */
export interface DescribedLoad {
  report: LoadReport;
  figures: LoadFigure[];
  warnings: string[];
}

export function describeLoad(report: LoadReport, { job }: Paperwork): DescribedLoad {
  const warnings = [...bridgeWarnings(report, job), ...report.warningNotes];
  return { report, figures: loadFigures(report, job.units), warnings };
}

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
      'Cargo weight',
      formatWeight(
        sum(({ cargoLb }) => cargoLb),
        job.units,
      ),
    ],
  ];
  return loadIndexes ? fields : [...fields, ['Pieces with no load', formatNumber(strandedCount)]];
}

/** How many of each truck and barge the plan takes, which is what the planner has to book. */
function equipmentToOrder(reports: LoadReport[]): Content {
  const byLine = new Map<string, { line: string; loads: number; permits: number }>();
  for (const report of reports) {
    const line = vehicleLine(report);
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

function settings({ stacked, job: { units, lowestBridgeFt } }: Paperwork): Field[] {
  const { limits, clearance } = stacked.input;
  const fields: Field[] = [
    ['Legal width', formatLength(limits.widthIn, units)],
    ['Legal height', formatLength(limits.heightIn, units)],
    ['Legal cargo length', formatLength(limits.lengthIn, units)],
    ['Legal gross', formatWeight(limits.grossLb, units)],
    ['Cribbing on trucks', formatLength(clearance.truckCribIn, units)],
    ['Air on trucks', formatLength(clearance.truckAirIn, units)],
    ['Cribbing on barges', formatLength(clearance.bargeCribIn, units)],
    ['Air on barges', formatLength(clearance.bargeAirIn, units)],
  ];
  return lowestBridgeFt ? [...fields, ['Lowest bridge', formatFeet(lowestBridgeFt, units)]] : fields;
}

function figureOf({ figures }: DescribedLoad, id: LoadFigure['id']): string {
  return figures.find((figure) => figure.id === id)?.value ?? '';
}

function remarks(load: DescribedLoad): string {
  const standing =
    load.report.vehicle.kind === 'barge'
      ? `Draft ${figureOf(load, 'draft')}, air clearance ${figureOf(load, 'airClearance')}`
      : (permitFlag(load.report) ?? 'Legal');
  return load.warnings.length ? `${standing}; see its warning` : standing;
}

export function planSummary(loads: DescribedLoad[], strandedCount: number, paperwork: Paperwork): Content {
  const reports = loads.map(({ report }) => report);
  return [
    fieldGrid(totals(reports, strandedCount, paperwork), 'quarters'),
    equipmentToOrder(reports),
    html`<h2>Limits and clearances used</h2>`,
    fieldGrid(settings(paperwork), 'quarters'),
    loads.length > 0 &&
      ruledTable<DescribedLoad>(
        'Loads',
        [
          { head: 'Load', kind: 'figure', cell: ({ report }) => report.load.index },
          { head: 'Carried by', cell: ({ report }) => vehicleLine(report) },
          { head: 'Pieces', kind: 'figure', cell: (load) => figureOf(load, 'pieces') },
          { head: 'Gross', kind: 'figure', cell: (load) => figureOf(load, 'gross') },
          { head: 'Height', kind: 'figure', cell: (load) => figureOf(load, 'height') },
          { head: 'Width', kind: 'figure', cell: (load) => figureOf(load, 'width') },
          { head: 'Remarks', cell: remarks },
        ],
        loads,
      ),
  ];
}
