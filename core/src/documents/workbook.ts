import { bearingPressure, driverNotes } from '../drawing';
import { TIER_WORDS } from '../lists';
import {
  CARRIER_NAMES,
  IN_PER_FT,
  KG_PER_LB,
  MM_PER_IN,
  RULE_FIELDS,
  type Piece,
  type Units,
} from '../model';
import { describeHandling, HANDLING_FIELDS, type AxleLayout, type Handling } from '../model';
import {
  AXLE_ESTIMATE_NOTE,
  groupOfLoad,
  STABILITY_NOTE,
  traitsOf,
  type Box,
  type LoadReport,
} from '../rules';
import { warningsOf } from './described-load';
import {
  chosenLoadsLabel,
  chosenReports,
  OUT_OF_DATE,
  piecesAboard,
  strandedUnits,
  unreadRows,
} from './paperwork';
import type { Paperwork, StrandedUnit, UnreadRow } from './paperwork';
import type { Cell, Worksheet } from './xlsx/worksheet';
import { writeXlsx } from './xlsx/write-xlsx';

type Column<Row> = [head: string, cell: (row: Row) => Cell];
type Measure = <Row>(head: string, figure: (row: Row) => number | null | undefined) => Column<Row>;
type Measures = Record<'inches' | 'feet' | 'pounds', Measure>;

/** Hundredths, rounded up so that no figure reads smaller than it is. */
const roundedUp = (value: number): number => Math.ceil(value * 100 - 1e-6) / 100 + 0;
/** For a figure whose sign gives a side. */
const roundedOut = (value: number): number => Math.sign(value) * roundedUp(Math.abs(value)) + 0;
/** For a margin of safety, which must never read larger than it is. */
const roundedDown = (value: number): number => 0 - roundedUp(-value);
/** Drops only the noise of converting units, so that the list imports back as it was. */
const exact = (value: number): number => (Number.isInteger(value) ? value : Number(value.toPrecision(14)));

function measuresIn(units: Units, round: (value: number) => number): Measures {
  const measure =
    (unit: string, scale: number): Measure =>
    (head, figure) => [
      `${head} (${unit})`,
      (row) => {
        const value = figure(row);
        return typeof value === 'number' ? round(value * scale) : null;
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

function loadColumns({ inches, feet, pounds }: Measures, paperwork: Paperwork): Column<LoadReport>[] {
  const { units } = paperwork.job;
  const margin = measuresIn(units, roundedDown).feet;
  const [pressureUnit, pressureScale] = bearingPressure(units);
  const limitsOf = ({ vehicle, axles }: LoadReport): AxleLayout | null =>
    axles && vehicle.kind === 'truck' ? vehicle.axles : null;
  return [
    ['Load', ({ load }) => load.index],
    ['Carrier', ({ load }) => CARRIER_NAMES[load.carrier]],
    ['Equipment', ({ vehicle }) => vehicle.name],
    ['Pieces', ({ boxes }) => boxes.length],
    pounds('Cargo', ({ cargoLb }) => cargoLb),
    pounds('Gross', ({ envelope }) => envelope.grossLb),
    inches('Cargo length', ({ envelope }) => envelope.spanIn),
    inches('Cargo width', ({ envelope }) => envelope.widthIn),
    inches('Overall height', ({ envelope }) => envelope.heightIn),
    inches('CG from front', ({ cgFromFrontIn }) => cgFromFrontIn),
    inches('CG from left', ({ cgFromLeftIn }) => cgFromLeftIn),
    feet('Draft', ({ load }) => load.draftFt),
    feet('Air clearance', ({ load }) => load.airDraftFt),
    ['Permit', ({ permit }) => yesNo(permit !== null)],
    ['Permit reasons', ({ permitReasons }) => permitReasons.join(' ')],
    ['Warnings', (report) => warningsOf(report, paperwork).join(' ')],
    ['For the driver', (report) => driverNotes(report, units).join(' ')],
    ['Group', ({ load }) => groupOfLoad(paperwork.stacked.input, load)],
    inches('Rear overhang', ({ overhangIn }) => overhangIn || null),
    pounds('Steer axle, estimated', ({ axles }) => axles?.steerLb),
    pounds('Drive axles, estimated', ({ axles }) => axles?.driveLb),
    pounds('Trailer axles, estimated', ({ axles }) => axles?.trailerLb),
    pounds('Steer limit', (report) => limitsOf(report)?.steerLimitLb),
    pounds('Drive limit', (report) => limitsOf(report)?.driveLimitLb),
    pounds('Trailer limit', (report) => limitsOf(report)?.trailerLimitLb),
    inches('CG above floor', ({ flotation, cgAboveFloorIn }) => flotation && cgAboveFloorIn),
    margin('GM', ({ flotation }) => flotation?.gmFt),
    ['List to the right (°)', ({ flotation }) => flotation && roundedOut(flotation.listDeg)],
    measuresIn(units, roundedOut).feet('Trim by the stern', ({ flotation }) => flotation?.trimFt),
    margin('Freeboard', ({ flotation }) => flotation?.freeboardFt),
    [
      `Heaviest bearing (${pressureUnit})`,
      ({ flotation, heaviestBearing }) => flotation && roundedUp(heaviestBearing.lbPerSqFt * pressureScale),
    ],
    ['Basis', ({ flotation, axles }) => (flotation ? STABILITY_NOTE : axles && AXLE_ESTIMATE_NOTE)],
  ];
}

interface Placed {
  index: number;
  order: number;
  box: Box;
}

function placementColumns({ inches, pounds }: Measures, units: Units): Column<Placed>[] {
  return [
    ['Load', ({ index }) => index],
    ['Order', ({ order }) => order],
    ['Mark', ({ box }) => box.piece.mark],
    ['Unit', ({ box }) => box.placement.unitNo],
    ['Description', ({ box }) => box.piece.description],
    pounds('Weight each', ({ box }) => box.piece.weightLb),
    inches('From front', ({ box }) => box.xIn),
    inches('From left', ({ box }) => box.yIn),
    inches('Above deck', ({ box }) => box.placement.zIn),
    ['Turned', ({ box }) => yesNo(box.placement.rotated)],
    ['On top of', ({ box }) => box.base?.label ?? null],
    ['End for end', ({ box }) => yesNo(box.pose.reversed)],
    ['Group', ({ box }) => traitsOf(box.piece).group],
    ['Handling', ({ box }) => describeHandling(box.piece, units, RULE_FIELDS).join(', ')],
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

/** Under the heads that the importer takes without asking. */
function handlingColumns({ inches }: Measures): Record<keyof Handling, Column<Piece>> {
  return {
    tier: ['Tier', ({ tier }) => (tier ? TIER_WORDS[tier] : null)],
    mayTurn: ['May turn', ({ mayTurn }) => yesNo(mayTurn !== false)],
    cribbed: ['Cribbed', ({ cribbed }) => yesNo(cribbed !== false)],
    cgIn: inches('CG from front', ({ cgIn }) => cgIn),
    bearingIn: inches('Bearing length', ({ bearingIn }) => bearingIn),
    group: ['Load group', ({ group }) => group ?? null],
  };
}

/** A handling column that no piece uses is left out. */
function listColumns(pieces: readonly Piece[], units: Units): Column<Piece>[] {
  const measures = measuresIn(units, exact);
  const handling = handlingColumns(measures);
  const used = HANDLING_FIELDS.filter((field) => pieces.some((piece) => piece[field] !== undefined));
  return [...pieceColumns(measures), ...used.map((field) => handling[field])];
}

const STRANDED_COLUMNS: Column<StrandedUnit>[] = [
  ['Piece', ({ label }) => label],
  ['Description', ({ piece }) => piece.description],
  ['Reason', ({ reason }) => reason],
];

const UNREAD_COLUMNS: Column<UnreadRow>[] = [
  ['Row', ({ row }) => row],
  ['Mark', ({ cells }) => cells?.mark ?? null],
  ['Description', ({ cells }) => cells?.description ?? null],
  ['Reason', ({ reason }) => reason],
];

export function planWorkbook(paperwork: Paperwork): Promise<Uint8Array> {
  const { job, stacked, loadIndexes, isStale } = paperwork;
  const unread = unreadRows(paperwork);
  const chosen = chosenLoadsLabel(paperwork);
  const notices = [
    isStale && OUT_OF_DATE,
    chosen && `PART OF THE PLAN: ${chosen}.`,
    unread && `${unread.caution} See the sheet "Rows not read". ${unread.more ?? ''}`.trim(),
  ];
  const sheet = <Row>(name: string, columns: Column<Row>[], rows: readonly Row[]): Worksheet => {
    const cells = columns.map(([, cell]) => cell);
    return {
      name,
      notice: notices.filter(Boolean).join(' ') || null,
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
    sheet('Loads', loadColumns(measures, paperwork), reports),
    sheet('Placements', placementColumns(measures, job.units), placed),
    sheet('Pieces', listColumns(pieces, job.units), pieces),
    ...(stranded.length ? [sheet('Unassigned', STRANDED_COLUMNS, stranded)] : []),
    ...(unread ? [sheet('Rows not read', UNREAD_COLUMNS, unread.rows)] : []),
  ]);
}
