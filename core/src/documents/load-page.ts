import { axleFigures, drawForPaper, driverNotes, loadingRows, loadTitle, permitFlag } from '../drawing';
import { positionsNote, surveyFigures, type LoadingRow, type ViewOptions } from '../drawing';
import type { Units } from '../model';
import { AIR_CLEARANCE_NOTE, STABILITY_NOTE, type LoadReport } from '../rules';
import { asField, type DescribedLoad } from './described-load';
import { fieldGrid, note, notice, picture, ruledTable, type Column, type Flow } from './paper';
import { SIZE_HEAD } from './piece-columns';

const LOADING_COLUMNS: Column<LoadingRow>[] = [
  { head: 'No.', kind: 'figure', cell: (row) => row.number },
  { head: 'Mark', kind: 'name', cell: (row) => row.label },
  { head: 'Description', cell: (row) => row.box.piece.description, detail: (row) => row.remarks.join(' · ') },
  { head: SIZE_HEAD, kind: 'size', cell: (row) => row.size },
  { head: 'Weight each', kind: 'figure', cell: (row) => row.weight },
  { head: 'From front', kind: 'figure', cell: (row) => row.fromFront },
  { head: 'From left', kind: 'figure', cell: (row) => row.fromLeft },
  // The number alone, since a second long mark would leave no room for the first.
  { head: 'Rests on', cell: (row) => (row.baseNumber ? `No. ${row.baseNumber}` : row.restsOn) },
];

function howItRides(report: LoadReport, units: Units): Flow {
  if (report.vehicle.kind === 'barge') {
    return [
      fieldGrid(surveyFigures(report, units).map(asField), 'quarters'),
      note(`${AIR_CLEARANCE_NOTE} ${STABILITY_NOTE}`),
    ];
  }
  const axles = axleFigures(report, units).map(
    ({ label, value, limit }) => `${label} ${value} of ${limit}. `,
  );
  return axles.length > 0 && note(`${axles.join('')}Estimates, not a scale ticket.`);
}

export function loadPage({ report, figures, warnings }: DescribedLoad, view: ViewOptions): Flow {
  const { units } = view;
  const flag = permitFlag(report);
  const [top, side, key, ...stretches] = drawForPaper(report, view);
  const heading = (part: string): string => `${loadTitle(report.load)}: ${part}`;
  return [
    fieldGrid(figures.map(asField), 'row'),
    howItRides(report, units),
    flag !== null && notice([flag.toUpperCase(), ...report.permitReasons]),
    notice(warnings.concat(driverNotes(report, units))),
    [picture(top), picture(side), picture(key)],
    stretches.map((drawing, i) => picture(drawing, heading(`stretch ${i + 1} of ${stretches.length}`))),
    note(positionsNote(report, units)),
    ruledTable(heading('pieces in loading order'), LOADING_COLUMNS, loadingRows(report, units, [])),
  ];
}
