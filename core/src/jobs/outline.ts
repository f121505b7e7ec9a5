import { z } from 'zod';

import { countPieces, jobSchema, planInputSchema, type Job, type JobState, type Limits } from '../model';
import { changedSettings } from './setting-changes';
import { coversPieces } from './staleness';
import { planSettingOf, type Fleet, type PlanSetting } from './today';

export const planSettingSchema = planInputSchema.omit({ pieces: true });

const rowsSchema = z.array(z.custom<never>((row) => typeof row === 'object' && row !== null));

/** The list only compares a plan's setting with today's. Its figures are validated when the job is opened. */
const comparableSetting: z.ZodType<PlanSetting> = planSettingSchema.extend({
  equipment: rowsSchema,
  barges: rowsSchema,
});

/** A job without its long lists: enough to show it in Jobs, and to tell its state. */
export const outlineSchema = z.object({
  job: jobSchema.omit({ pieces: true, badRows: true, stacked: true }),
  pieceCount: z.int(),
  plan: z
    .object({
      loadCount: z.int(),
      unassignedCount: z.int(),
      /** Null in a record from an earlier release, until its plan is checked by today's rules. */
      coversPieces: z.boolean().nullable(),
      setting: comparableSetting,
    })
    .nullable(),
});
export type JobOutline = z.infer<typeof outlineSchema>;

export function outlineOf({ pieces, badRows: _badRows, stacked, ...job }: Job): JobOutline {
  const pieceCount = countPieces(pieces);
  if (!stacked) return { job, pieceCount, plan: null };
  const { pieces: _snapshot, ...setting } = stacked.input;
  const counts = { loadCount: stacked.plan.loads.length, unassignedCount: stacked.plan.unassigned.length };
  return { job, pieceCount, plan: { ...counts, coversPieces: coversPieces(stacked, pieces), setting } };
}

export function needsCheck({ plan }: JobOutline): boolean {
  return plan?.coversPieces === null;
}

export function outlineState({ job, plan }: JobOutline, fleet: Fleet, limits: Limits): JobState {
  if (!plan) return 'draft';
  if (!plan.coversPieces) return 'stale';
  return changedSettings(plan.setting, planSettingOf(job, fleet, limits)).length ? 'stale' : 'stacked';
}
