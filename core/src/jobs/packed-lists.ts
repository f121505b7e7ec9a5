import { dequal } from 'dequal';
import { z } from 'zod';

import { jobSchema, pieceSchema, planSchema, unitKey } from '../model';
import type { Job, Piece, Placement, Plan } from '../model';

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

function packPiece(piece: Piece): Row {
  return PIECE_COLUMNS.map((column) => piece[column]);
}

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

function unpackPlacements(rows: Row[], snapshot: readonly Piece[]): unknown[] {
  const idOf = (row: Row): string => snapshot[row[0] as number].id;
  const keyOf = (row: Row): string => unitKey({ pieceId: idOf(row), unitNo: row[1] as number });
  return rows.map((row) => ({
    pieceId: idOf(row),
    unitNo: row[1],
    xIn: row[2],
    yIn: row[3],
    zIn: row[4],
    rotated: row[5],
    onTopOf: row[6] === null ? null : keyOf(rows[row[6] as number]),
  }));
}

export function packLists({ pieces, badRows, stacked }: Job): string {
  const snapshot = stacked?.input.pieces ?? [];
  const places = placesOf(pieces);
  const snapshotPlaces = placesOf(snapshot);
  const packed: PackedLists = {
    pieces: pieces.map(packPiece),
    badRows,
    snapshot: snapshot.map((piece) => {
      const place = places.get(piece.id);
      return place !== undefined && dequal(piece, pieces[place]) ? place : packPiece(piece);
    }),
    plan: stacked && {
      ...stacked.plan,
      loads: stacked.plan.loads.map((load) => ({
        ...load,
        placements: packPlacements(load.placements, snapshotPlaces),
      })),
    },
  };
  return JSON.stringify(packed);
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
  const plan = packed.plan && {
    ...packed.plan,
    loads: packed.plan.loads.map((load) => ({
      ...load,
      placements: unpackPlacements(load.placements, snapshot),
    })),
  };
  return {
    pieces,
    badRows: jobSchema.shape.badRows.parse(packed.badRows),
    snapshot,
    plan: z.nullable(planSchema).parse(plan),
  };
}
