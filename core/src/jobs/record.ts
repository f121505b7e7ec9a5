import { z } from 'zod';

import type { Job } from '../model';
import { outlineOf, outlineSchema, planSettingSchema, type JobOutline } from './outline';
import { packLists, unpackLists } from './packed-lists';
import { isDrawable } from './drawable';
import { FORMAT_VERSION, isNewerVersion } from './version';

/** The lists are JSON inside a string, so that Jobs reads a hundred outlines without building their pieces. */
const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  outline: outlineSchema,
  lists: z.string(),
});
type JobRecord = z.infer<typeof recordSchema>;

export type RecordProblem = 'damaged' | 'newer';
export type RecordReading<T> = { value: T } | { problem: RecordProblem };

export function writeRecord(job: Job): string {
  const record: JobRecord = { version: FORMAT_VERSION, outline: outlineOf(job), lists: packLists(job) };
  return JSON.stringify(record);
}

function read<T>(text: string, take: (record: JobRecord) => T): RecordReading<T> {
  try {
    const data: unknown = JSON.parse(text);
    return isNewerVersion(data) ? { problem: 'newer' } : { value: take(recordSchema.parse(data)) };
  } catch {
    return { problem: 'damaged' };
  }
}

export function readRecordOutline(text: string): RecordReading<JobOutline> {
  return read(text, (record) => record.outline);
}

export function readRecord(text: string): RecordReading<Job> {
  return read(text, ({ outline, lists }) => {
    const { pieces, badRows, snapshot, plan } = unpackLists(lists);
    const input = outline.plan && { ...planSettingSchema.parse(outline.plan.setting), pieces: snapshot };
    const stacked = plan && input && { input, plan };
    if (stacked && !isDrawable(stacked)) throw new RangeError('The plan cannot be drawn');
    return { ...outline.job, pieces, badRows, stacked };
  });
}
