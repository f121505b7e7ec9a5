import { driverNotes, gearNeeded, loadTitle, tieDownsNote } from '../drawing';
import { formatCount, formatNumber, formatWeight, type Shipping, type Units } from '../model';
import { tieDownsOf, type LoadReport, type TieDowns } from '../rules';
import { billFigures } from './bill-figures';
import { billNumbering } from './bill-number';
import { warningsOf } from './described-load';
import { forPaper, stationeryOf } from './for-paper';
import { fieldGrid, heading, note, notice, paperDocument, ruledTable, sheet, together } from './paper';
import type { Block, Column, Field } from './paper';
import { chosenReports, documentName, piecesAboard, type Aboard, type Paperwork } from './paperwork';
import { pieceColumns } from './piece-columns';

export const SHIPPING_LABELS: Record<keyof Shipping, string> = {
  shipper: 'Shipper',
  consignee: 'Consignee',
  origin: 'Origin',
  destination: 'Destination',
  reference: 'Reference',
  shipDate: 'Ship date',
};

const NO_BILLS_WHEN_STALE = 'A plan that is out of date prints no bills of lading. Re-stack it first.';

const RECEIPT = together(
  heading('Received the freight on this bill, in apparent good order except as noted.'),
  fieldGrid(
    [
      ...['Shipper', 'Carrier', 'Consignee'].map((party): Field => [
        `${party} signature`,
        '',
        'With name and date',
      ]),
      ['Exceptions noted', ''],
    ],
    'thirds',
  ),
);

/** Who sends it and from where, above who gets it and where. */
const PARTIES: (keyof Shipping)[] = [
  'shipper',
  'origin',
  'shipDate',
  'consignee',
  'destination',
  'reference',
];

function parties(shipping: Shipping): Block {
  return fieldGrid(
    PARTIES.map((name) => [SHIPPING_LABELS[name], shipping[name]]),
    'thirds',
  );
}

function conveyance(report: LoadReport, companyName: string): Block {
  const { load, vehicle } = report;
  const isBarge = vehicle.kind === 'barge';
  const gear = gearNeeded(report);
  return fieldGrid(
    [
      ['Carrier', load.carrier === 'own' ? companyName : ''],
      [isBarge ? 'Barge' : 'Equipment', gear ? `${vehicle.name}, ${gear}` : vehicle.name],
      [isBarge ? 'Barge no.' : 'Unit no.', ''],
    ],
    'thirds',
  );
}

function freightColumns(units: Units): Column<Aboard>[] {
  const weightOf = ({ piece, qty }: Aboard): number => piece.weightLb * qty;
  return [
    {
      head: 'Packages',
      kind: 'figure',
      cell: ({ qty }) => qty,
      total: (rows) => formatNumber(rows.reduce((count, { qty }) => count + qty, 0)),
    },
    { head: 'Mark', kind: 'name', cell: ({ piece }) => piece.mark, total: () => 'Total' },
    ...pieceColumns(units),
    {
      head: 'Weight total',
      kind: 'figure',
      cell: (row) => formatWeight(weightOf(row), units),
      total: (rows) =>
        formatWeight(
          rows.reduce((sum, row) => sum + weightOf(row), 0),
          units,
        ),
    },
  ];
}

/** Lone pieces of one mark that take the same tie-downs share a line. */
interface TieDownLine {
  stack: TieDowns;
  alike: number;
}

function tieDownLines(report: LoadReport): TieDownLine[] {
  const lines = new Map<string, TieDownLine>();
  for (const stack of tieDownsOf(report)) {
    const key = stack.pieceCount > 1 ? stack.base.key : `${stack.count} for ${stack.base.piece.id}`;
    lines.set(key, { stack, alike: (lines.get(key)?.alike ?? 0) + 1 });
  }
  return Array.from(lines.values());
}

function whatIsHeld({ alike, stack: { pieceCount } }: TieDownLine): string {
  if (pieceCount > 1) return `The stack: this and the ${formatCount(pieceCount - 1, 'piece')} on it`;
  return alike > 1 ? `Each of ${formatNumber(alike)} pieces` : 'The piece';
}

function tieDownColumns(units: Units): Column<TieDownLine>[] {
  return [
    {
      head: 'Mark',
      kind: 'name',
      cell: ({ stack: { base }, alike }) => (alike > 1 ? base.piece.mark : base.label),
    },
    { head: 'For', cell: whatIsHeld },
    { head: 'Weight each', kind: 'figure', cell: ({ stack }) => formatWeight(stack.weightLb, units) },
    { head: 'Least tie-downs', kind: 'figure', cell: ({ stack }) => stack.count },
    {
      head: 'Total working load limit',
      kind: 'size',
      cell: ({ stack }) => formatWeight(stack.workingLoadLb, units),
    },
  ];
}

/** One bill for each truck and barge, each starting a page. Throws when the plan is stale. */
export function billsHtml(asTyped: Paperwork): string {
  if (asTyped.isStale) throw new Error(NO_BILLS_WHEN_STALE);
  const paperwork = forPaper(asTyped);
  const { job, companyName } = paperwork;
  const { units } = job;
  const numberOf = billNumbering(paperwork);
  const partiesBox = parties(job.shipping);
  const freight = freightColumns(units);
  const securing = { columns: tieDownColumns(units), note: note(tieDownsNote(units)) };

  const bills = chosenReports(paperwork).map((report) => {
    const subtitle = `No. ${numberOf(report)}\n${job.name} · ${loadTitle(report.load)}`;
    const tieDowns = tieDownLines(report);
    return sheet({ issuer: companyName, title: 'Bill of lading', subtitle }, [
      partiesBox,
      conveyance(report, companyName),
      billFigures(report, units),
      notice([
        ...report.permitReasons,
        ...warningsOf(report, paperwork).map((warning) => `Warning: ${warning}`),
        ...driverNotes(report, units),
      ]),
      ruledTable('Freight', freight, piecesAboard([report])),
      tieDowns.length > 0 && [ruledTable('Tie-downs', securing.columns, tieDowns), securing.note],
      RECEIPT,
    ]);
  });
  return paperDocument(documentName(asTyped, 'bills of lading'), bills, {
    ...stationeryOf(paperwork),
    isLooseLeaf: true,
  });
}
