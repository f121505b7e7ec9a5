import { z } from 'zod';

import { bargeSchema } from './barge';
import { equipmentSchema } from './equipment';
import { aboveZero, describeIssues, yesOrNo, zeroOrMore } from './fields';
import { pieceListSchema } from './piece';

/** The four limits past which a truck needs a permit. */
export const legalLimitsSchema = z.object(
  { widthIn: aboveZero, heightIn: aboveZero, lengthIn: aboveZero, grossLb: aboveZero },
  'must hold widthIn, heightIn, lengthIn and grossLb',
);
export type LegalLimits = z.infer<typeof legalLimitsSchema>;

const BARGE_STACK_IN = 240;

export const limitsSchema = legalLimitsSchema.extend({
  /** How high a stack may stand above a barge's cargo floor. */
  bargeStackIn: aboveZero.default(BARGE_STACK_IN),
});
export type Limits = z.infer<typeof limitsSchema>;
export const DEFAULT_LIMITS: Limits = {
  widthIn: 102,
  heightIn: 162,
  lengthIn: 636,
  grossLb: 80_000,
  bargeStackIn: BARGE_STACK_IN,
};

export const clearanceSchema = z.object(
  { truckCribIn: zeroOrMore, truckAirIn: zeroOrMore, bargeCribIn: zeroOrMore, bargeAirIn: zeroOrMore },
  'must hold truckCribIn, truckAirIn, bargeCribIn and bargeAirIn',
);
export type Clearance = z.infer<typeof clearanceSchema>;
/** Air counts toward a permit, so any truck air by default would flag a legal 102 in piece. */
export const DEFAULT_CLEARANCE: Clearance = {
  truckCribIn: 4,
  truckAirIn: 0,
  bargeCribIn: 12,
  bargeAirIn: 12,
};

export const MAX_BARGES = 50;
export const MAX_EQUIPMENT = 500;

function refuseRepeatedIds(rows: { id: string }[], context: z.RefinementCtx): void {
  const seen = new Set<string>();
  rows.forEach(({ id }, i) => {
    if (seen.has(id)) context.addIssue({ code: 'custom', path: [i, 'id'], message: `repeats "${id}"` });
    seen.add(id);
  });
}

/** Everything that decides a plan. It is the command line's job format, and the snapshot that a plan keeps. */
export const planInputSchema = z.object(
  {
    limits: limitsSchema.default(DEFAULT_LIMITS),
    clearance: clearanceSchema.default(DEFAULT_CLEARANCE),
    equipment: z
      .array(equipmentSchema, 'must be a list')
      .max(MAX_EQUIPMENT, `must have at most ${MAX_EQUIPMENT} entries`)
      .superRefine(refuseRepeatedIds),
    /** One entry for each available barge, each with an id of its own. */
    barges: z
      .array(bargeSchema, 'must be a list')
      .max(MAX_BARGES, `must have at most ${MAX_BARGES} entries`)
      .superRefine(refuseRepeatedIds)
      .default([]),
    pieces: pieceListSchema.superRefine(refuseRepeatedIds),
    /** Asks for the fewest loads even where some then have a balance or axle warning. */
    acceptWarnings: yesOrNo.nullish(),
    /** From the water. No barge's air clearance passes it. */
    lowestBridgeFt: aboveZero.nullish(),
    /** Low water: lowers the draft that a barge may have. */
    deepestDraftFt: aboveZero.nullish(),
  },
  'must be an object with equipment and pieces',
);
export type PlanInput = z.infer<typeof planInputSchema>;

export class InvalidJobError extends Error {}

export function parsePlanInput(data: unknown): PlanInput {
  const parsed = planInputSchema.safeParse(data);
  if (!parsed.success) throw new InvalidJobError(`Invalid job: ${describeIssues(parsed.error)}`);
  return parsed.data;
}
