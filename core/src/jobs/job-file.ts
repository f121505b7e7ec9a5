import { z } from 'zod';

import { describeIssues, InvalidJobError, jobSchema, parsePlanInput } from '../model';
import type { Job, PlanInput } from '../model';
import { checkEdit } from './check-edit';
import { planSettingSchema } from './outline';
import { isDrawable } from './drawable';
import { FORMAT_VERSION, isNewerVersion } from './version';

const FORMAT = 'truckload-jobs';
export const MAX_JOB_FILE_BYTES = 50 * 1024 * 1024;

const filedJobSchema = z.object({
  job: jobSchema,
  /** The limits, trucks and barges at the time of export, for the command line. The app uses its own. */
  setting: planSettingSchema.nullable(),
});
export type FiledJob = z.infer<typeof filedJobSchema>;

const markSchema = z.object({ format: z.literal(FORMAT) });
const jobFileSchema = markSchema.extend({
  version: z.literal(FORMAT_VERSION, `must be ${FORMAT_VERSION}`),
  jobs: z.array(filedJobSchema, 'must be a list'),
});

/** `unreadable` takes stored records that this version cannot read, word for word, so a backup omits nothing. */
export function writeJobFile(jobs: FiledJob[], unreadable: string[] = []): string {
  return JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, jobs, unreadable });
}

function filedJobsOf(data: unknown): FiledJob[] {
  if (isNewerVersion(data)) {
    throw new InvalidJobError('This job file is from a newer version. Update the app to open it.');
  }
  const parsed = jobFileSchema.safeParse(data);
  if (!parsed.success) throw new InvalidJobError(`This job file is damaged: ${describeIssues(parsed.error)}`);
  for (const { job } of parsed.data.jobs) {
    checkEdit(job);
    if (job.stacked && !isDrawable(job.stacked)) {
      throw new InvalidJobError(
        'This job file is damaged: its plan has an empty load, or names a piece or a truck that it lacks.',
      );
    }
  }
  return parsed.data.jobs;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Throws `InvalidJobError` with a message fit to show. */
export function readJobFile(text: string): Job[] {
  const data = parseJson(text);
  if (!markSchema.safeParse(data).success) {
    throw new InvalidJobError('This is not a job file. To bring in a packing list, use New job.');
  }
  return filedJobsOf(data).map(({ job }) => job);
}

/** Null when the data is not a job file; throws `InvalidJobError` when it is one that cannot be planned. */
export function planInputOfFile(data: unknown): PlanInput | null {
  if (!markSchema.safeParse(data).success) return null;
  const filed = filedJobsOf(data);
  if (filed.length !== 1 || !filed[0].setting) {
    throw new InvalidJobError(
      'This file is a backup of a whole company. Open it in the app and export one job.',
    );
  }
  const { job, setting } = filed[0];
  return parsePlanInput({ ...setting, clearance: job.clearance, pieces: job.pieces });
}
