import { CARRIER_NAMES, IN_PER_FT, KG_PER_LB, MM_PER_IN, type Piece, type Units } from '../model';
import type { Box, LoadReport } from '../rules';
import { bridgeWarnings, chosenReports, OUT_OF_DATE, piecesAboard, strandedUnits } from './paperwork';
import type { Paperwork, StrandedUnit } from './paperwork';
import type { Cell, Worksheet } from './xlsx/worksheet';
import { writeXlsx } from './xlsx/write-xlsx';

type Column<Row> = [head: string, cell: (row: Row) => Cell];
type Measure = <Row>(head: string, figure: (row: Row) => number | null) => Column<Row>;
type Measures = Record<'inches' | 'feet' | 'pounds', Measure>;

/** Hundredths, rounded up so that no figure reads smaller than it is. */
const roundedUp = (value: number): number => Math.ceil(value * 100 - 1e-6) / 100;
/** Drops only the noise of converting units, so that the list imports back as it was. */
const exact = (value: number): number => (Number.isInteger(value) ? value : Number(value.toPrecision(14)));

function measuresIn(units: Units, round: (value: number) => number): Measures {
  const measure =
    (unit: string, scale: number): Measure =>
    (head, figure) => [
      `${head} (${unit})`,
      (row) => {
        const value = figure(row);
        return value === null ? null : round(value * scale);
      },
    ];
  return units === 'metric'
    ? {
        inches: measure('mm', MM_PER_IN),
        feet: measure('m', (IN_PER_FT * MM_PER_IN) / 1000),
        pounds: measure('kg', KG_PER_LB),
      }
    : { inches: measure('in', 1), feet: measure('ft', 1), pounds: measure('lb', 1) };
}

const yesNo = (flag: boolean): string => (flag ? 'Yes' : 'No');

function loadColumns({ inches, feet, pounds }: Measures, job: Paperwork['job']): Column<LoadReport>[] {
  return [
    ['Load', ({ load }) => load.index],
    ['Carrier', ({ load }) => CARRIER_NAMES[load.carrier]],
    ['Equipment', ({ vehicle }) => vehicle.name],
    ['Pieces', ({ boxes }) => boxes.length],
    pounds('Cargo', ({ cargoLb }) => cargoLb),
    pounds('Gross', ({ envelope }) => envelope.grossLb),
    inches('Cargo length', ({ envelope }) => envelope.lengthIn),
    inches('Cargo width', ({ envelope }) => envelope.widthIn),
    inches('Overall height', ({ envelope }) => envelope.heightIn),
    inches('CG from front', ({ cgFromFrontIn }) => cgFromFrontIn),
    inches('CG from left', ({ cgFromLeftIn }) => cgFromLeftIn),
    feet('Draft', ({ load }) => load.draftFt),
    feet('Air clearance', ({ load }) => load.airDraftFt),
    ['Permit', ({ permit }) => yesNo(permit !== null)],
    ['Permit reasons', ({ permitReasons }) => permitReasons.join(' ')],
    ['Warnings', (report) => [...bridgeWarnings(report, job), ...report.warningNotes].join(' ')],
  ];
}

interface Placed {
  index: number;
  order: number;
  box: Box;
}

function placementColumns({ inches, pounds }: Measures): Column<Placed>[] {
  return [
    ['Load', ({ index }) => index],
    ['Order', ({ order }) => order],
    ['Mark', ({ box }) => box.piece.mark],
    ['Unit', ({ box }) => box.placement.unitNo],
    ['Description', ({ box }) => box.piece.description],
    pounds('Weight', ({ box }) => box.piece.weightLb),
    inches('From front', ({ box }) => box.xIn),
    inches('From left', ({ box }) => box.yIn),
    inches('Above deck', ({ box }) => box.placement.zIn),
    ['Turned', ({ box }) => yesNo(box.placement.rotated)],
    ['On top of', ({ box }) => box.base?.label ?? null],
  ];
}

function pieceColumns({ inches, pounds }: Measures): Column<Piece>[] {
  return [
    ['Mark', (piece) => piece.mark],
    ['Description', (piece) => piece.description],
    inches('Length', (piece) => piece.lengthIn),
    inches('Width', (piece) => piece.widthIn),
    inches('Height', (piece) => piece.heightIn),
    pounds('Weight each', (piece) => piece.weightLb),
    ['Qty', (piece) => piece.qty],
    ['Stackable', (piece) => yesNo(piece.stackable)],
    ['Included', (piece) => yesNo(piece.included)],
  ];
}

const STRANDED_COLUMNS: Column<StrandedUnit>[] = [
  ['Piece', ({ label }) => label],
  ['Description', ({ piece }) => piece.description],
  ['Reason', ({ reason }) => reason],
];

export function planWorkbook(paperwork: Paperwork): Promise<Uint8Array> {
  const { job, stacked, loadIndexes, isStale } = paperwork;
  const sheet = <Row>(name: string, columns: Column<Row>[], rows: readonly Row[]): Worksheet => {
    const cells = columns.map(([, cell]) => cell);
    return {
      name,
      notice: isStale ? OUT_OF_DATE : null,
      heads: columns.map(([head]) => head),
      rows: rows.map((row) => cells.map((cell) => cell(row))),
    };
  };

  const reports = chosenReports(paperwork);
  const placed = reports.flatMap(({ load, boxes }) =>
    boxes.map((box, i) => ({ index: load.index, order: i + 1, box })),
  );
  const pieces = loadIndexes ? piecesAboard(reports) : stacked.input.pieces;
  const stranded = strandedUnits(paperwork);
  const measures = measuresIn(job.units, roundedUp);
  return writeXlsx([
    sheet('Loads', loadColumns(measures, job), reports),
    sheet('Placements', placementColumns(measures), placed),
    sheet('Pieces', pieceColumns(measuresIn(job.units, exact)), pieces),
    ...(stranded.length ? [sheet('Unassigned', STRANDED_COLUMNS, stranded)] : []),
  ]);
}
