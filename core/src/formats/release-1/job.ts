import { z } from 'zod';

import { aboveZero, id, text, zeroOrMore } from './fields';
import { barge1Schema, equipment1Schema, type Barge1, type Equipment1 } from './fleet';

const pieceSchema = z.object({
  id,
  mark: text(200),
  description: text(500).default(''),
  lengthIn: aboveZero,
  widthIn: aboveZero,
  heightIn: aboveZero,
  weightLb: aboveZero,
  qty: z.int('must be a whole number').default(1),
  stackable: z.boolean('must be true or false').default(false),
  included: z.boolean('must be true or false').default(true),
});

/** The order of the cells in a stored piece's row. */
export const PIECE_COLUMNS_1 = Object.keys(pieceSchema.shape);

const badRowSchema = z.object({
  row: z.int(),
  reason: z.string(),
  cells: z.record(
    z.enum(['mark', 'description', 'length', 'width', 'height', 'weight', 'qty', 'stackable']),
    z.string(),
  ),
});

const clearanceSchema = z.object({
  truckCribIn: zeroOrMore,
  truckAirIn: zeroOrMore,
  bargeCribIn: zeroOrMore,
  bargeAirIn: zeroOrMore,
});

const settingSchema = z.object({
  limits: z
    .object({ widthIn: aboveZero, heightIn: aboveZero, lengthIn: aboveZero, grossLb: aboveZero })
    .default({ widthIn: 102, heightIn: 162, lengthIn: 636, grossLb: 80_000 }),
  clearance: clearanceSchema.default({ truckCribIn: 4, truckAirIn: 0, bargeCribIn: 12, bargeAirIn: 12 }),
  equipment: z.array(equipment1Schema, 'must be a list'),
  barges: z.array(barge1Schema, 'must be a list').default([]),
});
export type Setting1 = z.infer<typeof settingSchema>;

const unit = { pieceId: z.string(), unitNo: z.int() };

const loadSchema = z.object({
  carrier: z.enum(['barge', 'own', 'broker']),
  equipmentId: z.string(),
  index: z.int(),
  grossLb: z.number(),
  cgFromFrontIn: z.number(),
  overallHeightIn: z.number(),
  needsPermit: z.boolean(),
  draftFt: z.number().nullable(),
  airDraftFt: z.number().nullable(),
  placements: z.array(
    z.object({
      ...unit,
      xIn: z.number(),
      yIn: z.number(),
      zIn: z.number(),
      rotated: z.boolean(),
      onTopOf: z.string().nullable(),
    }),
  ),
  locked: z.boolean().optional(),
  adjusted: z.boolean().optional(),
});

const planSchema = z.object({
  loads: z.array(loadSchema),
  unassigned: z.array(z.object({ ...unit, reason: z.string() })),
  truckLowerBound: z.int(),
  lastBargeSavesTrucks: z.int().optional(),
  lastBargeOnlyPieces: z.int().optional(),
  elapsedMs: z.number(),
});

const line = text(500);

/** A job without its long lists. */
const headSchema = z.object({
  id,
  name: text(200),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  units: z.enum(['imperial', 'metric']),
  clearance: clearanceSchema,
  bargeIds: z.array(id),
  equipmentSwitches: z.record(z.string(), z.boolean()),
  lowestBridgeFt: aboveZero.nullable(),
  shipping: z.object({
    shipper: line,
    consignee: line,
    origin: line,
    destination: line,
    reference: line,
    shipDate: line,
  }),
  badRowCount: z.int().min(0),
});
export type JobHead1 = z.infer<typeof headSchema>;

const pieces = z.array(pieceSchema, 'must be a list');

export const jobFile1Schema = z.object({
  jobs: z.array(
    z.object({
      job: headSchema.extend({
        pieces,
        badRows: z.array(badRowSchema),
        stacked: z.object({ input: settingSchema.extend({ pieces }), plan: planSchema }).nullable(),
      }),
      setting: settingSchema.nullable(),
    }),
    'must be a list',
  ),
});

/** Left to the job's opening to validate, so that a hundred outlines are quick to list. */
const unchecked = <Row>(): z.ZodType<Row[]> =>
  z.array(z.custom<Row>((row) => typeof row === 'object' && row !== null));

export const outline1Schema = z.object({
  job: headSchema,
  pieceCount: z.int(),
  plan: z
    .object({
      loadCount: z.int(),
      unassignedCount: z.int(),
      coversPieces: z.boolean(),
      setting: settingSchema.extend({ equipment: unchecked<Equipment1>(), barges: unchecked<Barge1>() }),
    })
    .nullable(),
});

/** Pieces and placements are rows without field names, which are checked as they are unpacked. */
export const lists1Schema = z.object({
  pieces: z.unknown(),
  snapshot: z.unknown(),
  badRows: z.unknown(),
  plan: z.unknown(),
});
