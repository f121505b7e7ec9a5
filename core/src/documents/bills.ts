import CRC32 from 'crc-32';

import { driverNotes, loadFigures, loadTitle, type LoadFigure } from '../drawing';
import { formatNumber, formatWeight, type Piece, type Shipping, type Units } from '../model';
import { AIR_CLEARANCE_NOTE, formatFigure, type LimitName, type LoadReport } from '../rules';
import { html, type Content, type Markup } from './html';
import { letterhead } from './letterhead';
import { BLANK_LINE, fieldGrid, note, notice, paperDocument, ruledTable, sheet, type Field } from './paper';
import {
  bridgeWarnings,
  chosenReports,
  documentName,
  piecesAboard,
  printStamp,
  type Paperwork,
} from './paperwork';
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

const SIGNING_LINES = html`${BLANK_LINE}<small>Signed</small>${BLANK_LINE}<small>Name and date</small>`;
const SIGNATURES = [
  fieldGrid(
    ['Shipper', 'Carrier', 'Consignee'].map((party) => [`${party} signature`, SIGNING_LINES]),
    'thirds',
  ),
  fieldGrid([['Exceptions noted', '']], 'row'),
];

/** Names its bill, since a long list can push the signatures onto a page of their own. */
function receipt(number: string): Markup {
  const line = `Received the freight on bill ${number}, in apparent good order except as noted.`;
  return html`<div class="receipt">
    <p>${line}</p>
    ${SIGNATURES}
  </div>`;
}

/** The same on every reprint. Its last part changes with the freight, as Re-stack reuses loads' numbers. */
function billNumber(jobId: string, { load, boxes }: LoadReport): string {
  const packages = boxes.map(({ piece }) =>
    JSON.stringify([
      piece.mark,
      piece.description,
      piece.lengthIn,
      piece.widthIn,
      piece.heightIn,
      piece.weightLb,
    ]),
  );
  const checksum = (CRC32.str(packages.sort().join()) >>> 0).toString(16).padStart(8, '0');
  return `${jobId.slice(0, 8)}-${String(load.index).padStart(3, '0')}-${checksum.slice(2)}`.toUpperCase();
}

function parties(shipping: Shipping): Markup {
  const names = Object.keys(SHIPPING_LABELS) as (keyof Shipping)[];
  return fieldGrid(
    names.map((name) => [SHIPPING_LABELS[name], shipping[name].trim()]),
    'halves',
  );
}

function conveyance({ load, vehicle }: LoadReport, companyName: string): Field[] {
  const isBarge = vehicle.kind === 'barge';
  return [
    ['Carrier', load.carrier === 'own' ? companyName : ''],
    [isBarge ? 'Barge' : 'Equipment', vehicle.name],
    [isBarge ? 'Barge no.' : 'Unit no.', ''],
  ];
}

function loadedFigures(report: LoadReport, units: Units): Field[] {
  const { envelope, limits, vehicle, permit } = report;
  const measured = (name: LimitName): string => formatFigure(name, envelope[name], units, limits[name]);
  const size: Field[] = [
    ['Cargo length', measured('lengthIn')],
    ['Cargo width', measured('widthIn')],
    [vehicle.kind === 'barge' ? 'Height from floor' : 'Overall height', measured('heightIn')],
  ];
  if (vehicle.kind === 'truck') {
    return [...size, ['Gross weight', measured('grossLb')], ['Permit', permit ? 'REQUIRED' : 'Not needed']];
  }
  const afloat: LoadFigure['id'][] = ['gross', 'draft', 'airClearance'];
  const figures = loadFigures(report, units).filter(({ id }) => afloat.includes(id));
  return [...size, ...figures.map(({ label, value }): Field => [label, value])];
}

function freight(number: string, report: LoadReport, units: Units): Content {
  return ruledTable<{ piece: Piece }>(
    `Freight on bill ${number}`,
    [
      {
        head: 'Packages',
        kind: 'figure',
        cell: ({ piece }) => piece.qty,
        total: formatNumber(report.boxes.length),
      },
      { head: 'Mark', kind: 'name', cell: ({ piece }) => piece.mark, total: 'Total' },
      ...pieceColumns(units),
      {
        head: 'Weight',
        kind: 'figure',
        cell: ({ piece }) => formatWeight(piece.weightLb * piece.qty, units),
        total: formatWeight(report.cargoLb, units),
      },
    ],
    piecesAboard([report]).map((piece) => ({ piece })),
  );
}

/** One bill for each truck and barge, each starting a page. Throws when the plan is stale. */
export function billsHtml(paperwork: Paperwork): string {
  const { job, companyName, isStale } = paperwork;
  if (isStale) throw new Error(NO_BILLS_WHEN_STALE);
  const { style, issuer } = letterhead(paperwork);
  const stamp = printStamp(paperwork);
  const partiesBox = parties(job.shipping);

  const bills = chosenReports(paperwork).map((report) => {
    const number = billNumber(job.id, report);
    const subtitle = `No. ${number} · ${stamp}\n${job.name} · ${loadTitle(report.load)}`;
    return sheet({ issuer, title: 'Bill of lading', subtitle }, [
      partiesBox,
      fieldGrid(conveyance(report, companyName), 'thirds'),
      fieldGrid(loadedFigures(report, job.units), 'row'),
      report.vehicle.kind === 'barge' && note(AIR_CLEARANCE_NOTE),
      notice([...bridgeWarnings(report, job), ...report.permitReasons, ...driverNotes(report, job.units)]),
      freight(number, report, job.units),
      receipt(number),
    ]);
  });
  return paperDocument(documentName(paperwork, 'bills of lading'), [style, bills]);
}
