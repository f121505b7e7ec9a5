import {
  axleFigures,
  drawForPaper,
  drawingToSvg,
  loadingRows,
  loadTitle,
  permitFlag,
  positionsNote,
} from '../drawing';
import type { Drawing, LoadingRow } from '../drawing';
import type { Units } from '../model';
import { AIR_CLEARANCE_NOTE, AXLE_ESTIMATE_NOTE, type LoadReport } from '../rules';
import { html, trusted, type Content } from './html';
import { fieldGrid, note, notice, ruledTable, type Column, type Field } from './paper';
import { CONTENT_WIDTH_PX } from './paper-style';
import type { Paperwork } from './paperwork';
import { SIZE_HEAD } from './piece-columns';
import type { DescribedLoad } from './plan-summary';

const LOADING_COLUMNS: Column<LoadingRow>[] = [
  { head: 'No.', kind: 'figure', cell: (row) => row.number },
  { head: 'Mark', kind: 'name', cell: (row) => row.box.label },
  { head: 'Description', kind: 'name', cell: (row) => row.box.piece.description },
  { head: SIZE_HEAD, kind: 'figure', cell: (row) => row.size },
  { head: 'Weight', kind: 'figure', cell: (row) => row.weight },
  { head: 'From front', kind: 'figure', cell: (row) => row.fromFront },
  { head: 'From left', kind: 'figure', cell: (row) => row.fromLeft },
  { head: 'Rests on', kind: 'name', cell: (row) => (row.turned ? `${row.restsOn}, turned` : row.restsOn) },
];

function estimateNote(report: LoadReport, units: Units): Content {
  if (report.vehicle.kind === 'barge') return note(AIR_CLEARANCE_NOTE);
  const axles = axleFigures(report, units).map(({ label, value }) => `${label}: ${value}. `);
  return axles.length > 0 && note(axles.join('') + AXLE_ESTIMATE_NOTE);
}

function figure(drawing: Drawing, caption?: string): Content {
  const svg = trusted(drawingToSvg(drawing));
  return html`<figure>${caption ? html`<figcaption>${caption}</figcaption>` : null}${svg}</figure>`;
}

export function loadPage({ report, figures, warnings }: DescribedLoad, { job, isStale }: Paperwork): Content {
  const { units } = job;
  const flag = permitFlag(report);
  const fields = figures.map(({ label, value, caption }): Field => [
    label,
    html`${value}<small>${caption}</small>`,
  ]);
  const [top, side, key, ...stretches] = drawForPaper(report, {
    units,
    width: CONTENT_WIDTH_PX,
  });
  // Whatever can run onto a further page says whose it is.
  const heading = (part: string): string =>
    `${loadTitle(report.load)}: ${part}${isStale ? ' (OUT OF DATE)' : ''}`;
  return [
    fieldGrid(fields, 'row'),
    flag !== null && notice([flag.toUpperCase(), ...report.permitReasons]),
    notice(warnings),
    [top, side, key].map((drawing) => figure(drawing)),
    stretches.map((drawing, i) => figure(drawing, heading(`stretch ${i + 1} of ${stretches.length}`))),
    ruledTable(heading('pieces in loading order'), LOADING_COLUMNS, loadingRows(report, units)),
    note(positionsNote(report, units)),
    estimateNote(report, units),
  ];
}
