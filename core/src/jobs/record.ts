import { z } from 'zod';

import { JOB_UPGRADES, readFormat, versionOf, type Format } from '../formats';
import type { Job } from '../model';
import { isDrawable } from './drawable';
import { outlineOf, outlineSchema, planSettingSchema, type JobOutline } from './outline';
import { packedListsSchema, packLists, unpackLists } from './packed-lists';

const OUTLINE = { upgrades: JOB_UPGRADES.outline, schema: outlineSchema };
const LISTS = { upgrades: JOB_UPGRADES.lists, schema: packedListsSchema };

/** The lists are JSON inside a string, so that Jobs reads a hundred outlines without building their pieces. */
const recordSchema = z.object({ version: z.number(), outline: z.unknown(), lists: z.string() });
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
  const outline = JSON.stringify(outlineOf(job));
  return `{"version":${versionOf(OUTLINE)},"outline":${outline},"lists":${listsJson(job)}}`;
}

function readPart<Part>(format: Format<Part>, data: unknown, version: number): Part {
  const reading = readFormat(format, data, version);
  if ('value' in reading) return reading.value;
  throw new TypeError(`A part of the record is ${reading.problem}`);
}

function read<T>(text: string, take: (record: JobRecord, outline: JobOutline) => T): RecordReading<T> {
  try {
    const data = JSON.parse(text);
    const outline = readFormat(OUTLINE, data.outline, data.version ?? null);
    return 'value' in outline
      ? { value: take(recordSchema.parse(data), outline.value) }
      : { problem: outline.problem };
  } catch {
    return { problem: 'damaged' };
  }
}

export function readRecordOutline(text: string): RecordReading<JobOutline> {
  return read(text, (_record, outline) => outline);
}

export function readRecord(text: string): RecordReading<Job> {
  return read(text, ({ version, lists }, outline) => {
    const { pieces, badRows, snapshot, plan } = unpackLists(readPart(LISTS, JSON.parse(lists), version));
    const input = outline.plan && { ...planSettingSchema.parse(outline.plan.setting), pieces: snapshot };
    const stacked = plan && input && { input, plan };
    if (stacked && !isDrawable(stacked)) throw new RangeError('The plan cannot be drawn');
    return { ...outline.job, pieces, badRows, stacked };
  });
}
