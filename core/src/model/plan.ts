import { z } from 'zod';

import { unitKey } from './piece';

const unitFields = { pieceId: z.string(), unitNo: z.int() };

const placementSchema = z.object({
  ...unitFields,
  /** The piece's own front-left corner, from the front of the deck and the left edge of its usable width. */
  xIn: z.number(),
  yIn: z.number(),
  /** Its underside above its deck segment, cribbing included. */
  zIn: z.number(),
  rotated: z.boolean(),
  /** True where it rides end for end: front end aft, or to the right when it is turned. */
  reversed: z.boolean().optional(),
  /** The `unitKey` of the piece below. */
  onTopOf: z.string().nullable(),
});
export type Placement = z.infer<typeof placementSchema>;

/** A lever estimate, not a scale ticket. */
const axleWeightsSchema = z.object({ steerLb: z.number(), driveLb: z.number(), trailerLb: z.number() });
export type AxleWeights = z.infer<typeof axleWeightsSchema>;

/** A box-hull screen, not a survey. List is to the right, and trim by the stern. */
const stabilitySchema = z.object({ gmFt: z.number(), listDeg: z.number(), trimFt: z.number() });
export type Stability = z.infer<typeof stabilitySchema>;

const loadSchema = z.object({
  carrier: z.enum(['barge', 'own', 'broker']),
  /** The id of the equipment or of the barge. */
  equipmentId: z.string(),
  /** The load's number, from 1 and unique in its plan. */
  index: z.int(),
  /** The rig and its cargo; on a barge, the cargo alone. */
  grossLb: z.number(),
  cgFromFrontIn: z.number(),
  /** From the road; on a barge, from the cargo floor. */
  overallHeightIn: z.number(),
  needsPermit: z.boolean(),
  draftFt: z.number().nullable(),
  airDraftFt: z.number().nullable(),
  /** Trucks only; null where there is no estimate. */
  axles: axleWeightsSchema.nullish(),
  /** Barges only. */
  stability: stabilitySchema.optional(),
  placements: z.array(placementSchema),
  /** Re-stack plans around a locked load. */
  locked: z.boolean().optional(),
  /** A move by hand changed this load. */
  adjusted: z.boolean().optional(),
});
export type Load = z.infer<typeof loadSchema>;
export type Carrier = Load['carrier'];

export const CARRIER_NAMES: Record<Carrier, string> = {
  barge: 'Barge',
  own: 'Own truck',
  broker: 'Broker truck',
};

export const planSchema = z.object({
  /** Barges first, then own trucks, then broker trucks. */
  loads: z.array(loadSchema),
  unassigned: z.array(z.object({ ...unitFields, reason: z.string() })),
  /** No plan takes the pieces that are on trucks on fewer trucks than this. */
  truckLowerBound: z.int(),
  /** How many more trucks the last barge's cargo would take; absent without a barge. */
  lastBargeSavesTrucks: z.int().optional(),
  /** The pieces on the last barge that no truck could take instead. */
  lastBargeOnlyPieces: z.int().optional(),
  /** The highest number given to a load that a move has since emptied, so that no number is used twice. */
  lastLoadIndex: z.int().optional(),
  /** The barges as they lay before Fill barges took left-out pieces off, so that it can always take them back. */
  fullerBarges: z.array(loadSchema.pick({ equipmentId: true, placements: true })).optional(),
  elapsedMs: z.number(),
});
export type Plan = z.infer<typeof planSchema>;
export type UnassignedUnit = Plan['unassigned'][number];

export function countTrucks(plan: { loads: readonly Load[] }): number {
  return plan.loads.filter((load) => load.carrier !== 'barge').length;
}

/** `key` is a `unitKey`. */
export function loadCarrying(loads: readonly Load[], key: string | null): Load | undefined {
  return loads.find((load) => load.placements.some((placement) => unitKey(placement) === key));
}
