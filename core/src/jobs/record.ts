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

/** By the job's pieces: its lists as last written, which an edit to its name or shipping leaves alone. */
const lastPacked = new WeakMap<Job['pieces'], Pick<Job, 'badRows' | 'stacked'> & { json: string }>();

function listsJson(job: Job): string {
  const { pieces, badRows, stacked } = job;
  const last = lastPacked.get(pieces);
  if (last?.badRows === badRows && last.stacked === stacked) return last.json;
  const json = JSON.stringify(packLists(job));
  lastPacked.set(pieces, { badRows, stacked, json });
  return json;
}

export function writeRecord(job: Job): string {
  return `{"version":${FORMAT_VERSION},"outline":${JSON.stringify(outlineOf(job))},"lists":${listsJson(job)}}`;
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
