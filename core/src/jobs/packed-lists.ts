import { dequal } from 'dequal';

import { jobSchema, pieceSchema, planSchema, unitKey } from '../model';
import type { Job, Piece, Placement, Plan, Stacked } from '../model';
import { memoised } from '../rules';

// A job's long lists are stored as rows without field names. The snapshot refers to an unchanged piece
// by its place in the job's list, and a placement refers to its piece by its place in the snapshot.

type Row = unknown[];
type PackedPlan = Omit<Plan, 'loads'> & { loads: { placements: Row[] }[] };

interface PackedLists {
  pieces: Row[];
  badRows: unknown;
  snapshot: (number | Row)[];
  plan: PackedPlan | null;
}

export interface JobLists extends Pick<Job, 'pieces' | 'badRows'> {
  snapshot: Piece[];
  plan: Plan | null;
}

const PIECE_COLUMNS = [
  'id',
  'mark',
  'description',
  'lengthIn',
  'widthIn',
  'heightIn',
  'weightLb',
  'qty',
  'stackable',
  'included',
] as const satisfies (keyof Piece)[];

// Writing figures as text is most of the cost of a save, so what an edit leaves alone is written once.
const pieceJson = memoised((piece: Piece) => JSON.stringify(PIECE_COLUMNS.map((column) => piece[column])));

function unpackPiece(row: Row): unknown {
  const piece: Record<string, unknown> = {};
  for (let i = 0; i < PIECE_COLUMNS.length; i++) piece[PIECE_COLUMNS[i]] = row[i];
  return piece;
}

function placesOf(pieces: readonly Piece[]): Map<string, number> {
  return new Map(pieces.map((piece, place) => [piece.id, place]));
}

function packPlacements(placements: readonly Placement[], piecePlaces: Map<string, number>): Row[] {
  const places = new Map(placements.map((placement, place) => [unitKey(placement), place]));
  return placements.map(({ pieceId, unitNo, xIn, yIn, zIn, rotated, onTopOf }) => {
    const base = onTopOf === null ? null : places.get(onTopOf);
    return [piecePlaces.get(pieceId), unitNo, xIn, yIn, zIn, rotated, base];
  });
}

const planJson = memoised(({ input, plan }: Stacked): string => {
  const places = placesOf(input.pieces);
  const loads = plan.loads.map((load) => ({ ...load, placements: packPlacements(load.placements, places) }));
  return JSON.stringify({ ...plan, loads });
});

export function packLists({ pieces, badRows, stacked }: Job): string {
  const places = placesOf(pieces);
  const snapshot = (stacked?.input.pieces ?? []).map((piece) => {
    const place = places.get(piece.id);
    return place !== undefined && dequal(piece, pieces[place]) ? place : pieceJson(piece);
  });
  const lists = `"pieces":[${pieces.map(pieceJson).join()}],"snapshot":[${snapshot.join()}]`;
  return `{${lists},"badRows":${JSON.stringify(badRows)},"plan":${stacked && planJson(stacked)}}`;
}

type PlacementRow = [number, number, number, number, number, boolean, number | null];

/** Checked by hand, since a schema over a thousand placements takes a phone longer than all the rest. */
function isPlacementRow(row: Row): row is PlacementRow {
  const hasPosition = Number.isFinite(row[2]) && Number.isFinite(row[3]) && Number.isFinite(row[4]);
  return hasPosition && Number.isInteger(row[1]) && typeof row[5] === 'boolean';
}

function unpackPlacements(rows: Row[], snapshot: readonly Piece[]): Placement[] {
  if (!rows.every(isPlacementRow)) throw new TypeError('A placement is damaged');
  const keyOf = (row: PlacementRow): string => unitKey({ pieceId: snapshot[row[0]].id, unitNo: row[1] });
  return rows.map((row) => ({
    pieceId: snapshot[row[0]].id,
    unitNo: row[1],
    xIn: row[2],
    yIn: row[3],
    zIn: row[4],
    rotated: row[5],
    onTopOf: row[6] === null ? null : keyOf(rows[row[6]]),
  }));
}

function unpackPlan(packed: PackedPlan, snapshot: readonly Piece[]): Plan {
  const plan = planSchema.parse({
    ...packed,
    loads: packed.loads.map((load) => ({ ...load, placements: [] })),
  });
  plan.loads.forEach((load, i) => (load.placements = unpackPlacements(packed.loads[i].placements, snapshot)));
  return plan;
}

/** Throws on anything but what `packLists` wrote. */
export function unpackLists(text: string): JobLists {
  const packed: PackedLists = JSON.parse(text);
  const pieces = jobSchema.shape.pieces.parse(packed.pieces.map(unpackPiece));
  const snapshot = packed.snapshot.map((entry) => {
    if (typeof entry !== 'number') return pieceSchema.parse(unpackPiece(entry));
    if (!pieces[entry]) throw new RangeError(`No piece at place ${entry}`);
    return pieces[entry];
  });
  const badRows = jobSchema.shape.badRows.parse(packed.badRows);
  return { pieces, badRows, snapshot, plan: packed.plan && unpackPlan(packed.plan, snapshot) };
}
