import { z } from 'zod';

import { jobSchema, pieceSchema, planSchema, unitKey } from '../model';
import type { Job, Piece, Placement, Plan, Stacked } from '../model';
import { memoised } from '../rules';
import { isSamePiece, PIECE_FIELDS } from './piece-fields';

// A job's long lists are stored as rows without field names. The snapshot refers to an unchanged piece
// by its place in the job's list, and a placement refers to its piece by its place in the snapshot.

type Row = unknown[];
type PackedPlan = Omit<Plan, 'loads'> & { loads: { placements: Row[] }[] };

/** Only the frame: the rows are checked as they are unpacked. */
export const packedListsSchema = z.object({
  /** The field in each cell of a piece's row. */
  columns: z.array(z.enum(PIECE_FIELDS)),
  pieces: z.custom<Row[]>(Array.isArray),
  snapshot: z.custom<(number | Row)[]>(Array.isArray),
  badRows: z.unknown(),
  plan: z.custom<PackedPlan | null>((plan) => typeof plan === 'object'),
});
type PackedLists = z.infer<typeof packedListsSchema>;

export interface JobLists extends Pick<Job, 'pieces' | 'badRows'> {
  snapshot: Piece[];
  plan: Plan | null;
}

/** Most pieces have no handling rule, and most placements no flag. */
function withoutEmptyEnd(row: Row): Row {
  while (row[row.length - 1] === undefined) row.pop();
  return row;
}

// Writing figures as text is most of the cost of a save, so what an edit leaves alone is written once.
const pieceJson = memoised((piece: Piece) =>
  JSON.stringify(withoutEmptyEnd(PIECE_FIELDS.map((field) => piece[field]))),
);

function unpackPiece(row: Row, columns: readonly (keyof Piece)[]): unknown {
  if (row.length > columns.length) throw new TypeError('A piece has more cells than there are columns');
  const piece: Record<string, unknown> = {};
  for (let i = 0; i < row.length; i++) piece[columns[i]] = row[i];
  return piece;
}

function placesOf(pieces: readonly Piece[]): Map<string, number> {
  return new Map(pieces.map((piece, place) => [piece.id, place]));
}

/** Packing and unpacking both build one of these, so a new field does not compile until both have it. */
type EveryPlacementField = Record<keyof Placement, unknown>;

function packPlacements(placements: readonly Placement[], piecePlaces: Map<string, number>): Row[] {
  const places = new Map(placements.map((placement, place) => [unitKey(placement), place]));
  return placements.map((at) => {
    const cells: EveryPlacementField = {
      pieceId: piecePlaces.get(at.pieceId),
      unitNo: at.unitNo,
      xIn: at.xIn,
      yIn: at.yIn,
      zIn: at.zIn,
      rotated: at.rotated,
      onTopOf: at.onTopOf === null ? null : places.get(at.onTopOf),
      reversed: at.reversed,
    };
    return withoutEmptyEnd(Object.values(cells));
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
    return place !== undefined && isSamePiece(piece, pieces[place]) ? place : pieceJson(piece);
  });
  const columns = `"columns":${JSON.stringify(PIECE_FIELDS)}`;
  const lists = `${columns},"pieces":[${pieces.map(pieceJson).join()}],"snapshot":[${snapshot.join()}]`;
  return `{${lists},"badRows":${JSON.stringify(badRows)},"plan":${stacked && planJson(stacked)}}`;
}

type PlacementRow = [number, number, number, number, number, boolean, number | null, boolean?];

/** Checked by hand, since a schema over a thousand placements takes a phone longer than all the rest. */
function isPlacementRow(row: Row): row is PlacementRow {
  const hasPosition = Number.isFinite(row[2]) && Number.isFinite(row[3]) && Number.isFinite(row[4]);
  const hasPose = typeof row[5] === 'boolean' && typeof (row[7] ?? false) === 'boolean';
  return hasPosition && hasPose && Number.isInteger(row[1]);
}

function unpackPlacements(rows: Row[], snapshot: readonly Piece[]): Placement[] {
  if (!rows.every(isPlacementRow)) throw new TypeError('A placement is damaged');
  const keyOf = (row: PlacementRow): string => unitKey({ pieceId: snapshot[row[0]].id, unitNo: row[1] });
  return rows.map((row) => {
    const placement: Placement = {
      pieceId: snapshot[row[0]].id,
      unitNo: row[1],
      xIn: row[2],
      yIn: row[3],
      zIn: row[4],
      rotated: row[5],
      onTopOf: row[6] === null ? null : keyOf(rows[row[6]]),
      reversed: row[7] ?? undefined,
    } satisfies EveryPlacementField;
    return placement;
  });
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
export function unpackLists(packed: PackedLists): JobLists {
  const unpack = (row: Row): unknown => unpackPiece(row, packed.columns);
  const pieces = jobSchema.shape.pieces.parse(packed.pieces.map(unpack));
  const snapshot = packed.snapshot.map((entry) => {
    if (typeof entry !== 'number') return pieceSchema.parse(unpack(entry));
    if (!pieces[entry]) throw new RangeError(`No piece at place ${entry}`);
    return pieces[entry];
  });
  const badRows = jobSchema.shape.badRows.parse(packed.badRows);
  return { pieces, badRows, snapshot, plan: packed.plan && unpackPlan(packed.plan, snapshot) };
}
