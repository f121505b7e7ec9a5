import { readFile, stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';

import { isOnByDefault, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { MAX_JOB_FILE_BYTES, planInputOfFile, readJobFile } from '@truckload/core/jobs';
import { parsePlanInput, type Job, type PlanInput } from '@truckload/core/model';

import { readListFile, type ListFile } from '../list-file';
import type { ListOptions } from '../list-flags';

export interface JobToPlan {
  name: string;
  input: PlanInput;
  /** Where the file is one that the app exported. */
  job?: Job;
  /** Rows of a list that are not in the job. */
  badRows: number;
  /** Where the file is a list: those rows, with their reasons. */
  bad?: ListFile['bad'];
}

export async function namingFile<Result>(path: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw new Error(`${path}: ${error instanceof Error ? error.message : error}`, { cause: error });
  }
}

/** On standard error, so that no row vanishes unmentioned and standard output stays the result alone. */
export function printRemarks({ notices, skipped, doubts, bad }: ListFile): void {
  for (const notice of notices) console.error(notice);
  for (const { row, reason } of skipped) console.error(`Row ${row} skipped. ${reason}`);
  for (const { row, reason } of doubts) console.error(`Row ${row} is worth a look. ${reason}`);
  for (const { row, reason } of bad) console.error(`Row ${row} is left out. ${reason}`);
}

async function readJsonJob(path: string, fileName: string): Promise<JobToPlan> {
  if ((await stat(path)).size > MAX_JOB_FILE_BYTES)
    throw new Error(`A job may be at most ${MAX_JOB_FILE_BYTES / 2 ** 20} MB.`);
  const text = new TextDecoder().decode(await readFile(path));
  const data = JSON.parse(text) as { name?: unknown };
  const filed = planInputOfFile(data);
  if (filed) {
    const [job] = readJobFile(text);
    return { name: job.name, input: filed, job, badRows: job.badRowCount };
  }
  const input = parsePlanInput(data);
  return { name: typeof data.name === 'string' ? data.name : fileName, input, badRows: 0 };
}

export async function readJob(path: string, options: ListOptions): Promise<JobToPlan> {
  const name = basename(path, extname(path));
  if (extname(path).toLowerCase() === '.json') return readJsonJob(path, name);
  const list = await readListFile(path, options);
  printRemarks(list);
  if (!list.pieces.length) throw new Error('No row could be read as a piece.');
  const input = parsePlanInput({ equipment: STARTER_EQUIPMENT.filter(isOnByDefault), pieces: list.pieces });
  return { name, input, badRows: list.bad.length, bad: list.bad };
}
