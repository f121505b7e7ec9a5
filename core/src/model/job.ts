import { z } from 'zod';

import { idText, aboveZero, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, textUpTo, yesOrNo } from './fields';
import { badRowSchema, MAX_KEPT_BAD_ROWS } from './list-fields';
import { unitsSchema } from './measures';
import { pieceListSchema } from './piece';
import { planSchema } from './plan';
import { clearanceSchema, legalLimitsSchema, MAX_BARGES, planInputSchema } from './plan-input';

const shippingLine = textUpTo(MAX_DESCRIPTION_LENGTH);

/** What a bill of lading names besides the cargo. Empty fields print as lines to fill in. */
const shippingSchema = z.object({
  shipper: shippingLine,
  consignee: shippingLine,
  origin: shippingLine,
  destination: shippingLine,
  reference: shippingLine,
  shipDate: shippingLine,
});
export type Shipping = z.infer<typeof shippingSchema>;
export const EMPTY_SHIPPING: Shipping = {
  shipper: '',
  consignee: '',
  origin: '',
  destination: '',
  reference: '',
  shipDate: '',
};

/** A plan with the inputs that made it. It is always drawn from these, never from today's. */
const stackedSchema = z.object({ input: planInputSchema, plan: planSchema });
export type Stacked = z.infer<typeof stackedSchema>;

/** A job as the app keeps it. The order of `pieces` is the user's sort order. */
export const jobSchema = z.object({
  id: idText,
  name: textUpTo(MAX_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  units: unitsSchema,
  clearance: clearanceSchema,
  /** The barge in each slot of the tow; its length is the barge count. */
  bargeIds: z.array(idText).max(MAX_BARGES),
  /** By equipment id. An entry that is absent follows the default for its kind. */
  equipmentSwitches: z.record(z.string(), z.boolean()),
  /** Its own, for a job in another state or country; null for those in Setup. */
  limits: legalLimitsSchema.nullable(),
  acceptWarnings: yesOrNo,
  lowestBridgeFt: aboveZero.nullable(),
  deepestDraftFt: aboveZero.nullable(),
  shipping: shippingSchema,
  pieces: pieceListSchema,
  badRows: z.array(badRowSchema).max(MAX_KEPT_BAD_ROWS),
  /** Counts also the bad rows past those kept. */
  badRowCount: z.int().min(0),
  stacked: stackedSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;
export type JobState = 'draft' | 'stacked' | 'stale';
