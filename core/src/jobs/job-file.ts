import { z } from 'zod';

import { JOB_UPGRADES, readFormat, versionOf } from '../formats';
import { InvalidJobError, jobSchema, parsePlanInput } from '../model';
import type { Job, PlanInput } from '../model';
import { checkEdit } from './check-edit';
import { planSettingSchema } from './outline';
import { isDrawable } from './drawable';
import { choicesOf } from './today';

const FORMAT = 'truckload-jobs';
export const MAX_JOB_FILE_BYTES = 50 * 1024 * 1024;

const filedJobSchema = z.object({
  job: jobSchema,
  /** The limits, trucks and barges at the time of export, for the command line. The app uses its own. */
  setting: planSettingSchema.nullable(),
});
export type FiledJob = z.infer<typeof filedJobSchema>;

const markSchema = z.object({ format: z.literal(FORMAT) });
const JOB_FILE = {
  upgrades: JOB_UPGRADES.file,
  schema: z.object({ jobs: z.array(filedJobSchema, 'must be a list') }),
};

/** `unreadable` takes stored records that this version cannot read, word for word, so a backup omits nothing. */
export function writeJobFile(jobs: FiledJob[], unreadable: string[] = []): string {
  return JSON.stringify({ format: FORMAT, version: versionOf(JOB_FILE), jobs, unreadable });
}

function filedJobsOf(data: unknown): FiledJob[] {
  const reading = readFormat(JOB_FILE, data);
  if (!('value' in reading)) {
    throw new InvalidJobError(
      reading.problem === 'newer'
        ? 'This job file is from a newer version. Update the app to open it.'
        : `This job file is damaged: ${reading.cause}`,
    );
  }
  for (const { job } of reading.value.jobs) {
    checkEdit(job);
    if (job.stacked && !isDrawable(job.stacked)) {
      throw new InvalidJobError(
        'This job file is damaged: its plan has an empty load, or names a piece or a truck that it lacks.',
      );
    }
  }
  return reading.value.jobs;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null when the text is not a job file. Throws `InvalidJobError`, fit to show, for one that cannot be read. */
export function jobsInFile(text: string): Job[] | null {
  const data = parseJson(text);
  return markSchema.safeParse(data).success ? filedJobsOf(data).map(({ job }) => job) : null;
}

/** Throws `InvalidJobError` with a message fit to show. */
export function readJobFile(text: string): Job[] {
  const jobs = jobsInFile(text);
  if (!jobs) throw new InvalidJobError('This is not a job file. To bring in a packing list, use New job.');
  return jobs;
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
  return parsePlanInput({ ...setting, ...choicesOf(job, setting.limits), pieces: job.pieces });
}
