import { jobsInFile, MAX_JOB_FILE_BYTES, readJobFile, readRecord, writeJobFile } from '@truckload/core/jobs';
import type { Job } from '@truckload/core/model';

import { pickFile } from '@/platform/pick-file';
import { shareFile } from '@/platform/share';
import { keysStartingWith, readText } from '@/platform/storage';

import { addJob, openJob } from './edits';
import { entriesOf, jobsPrefix, keyOf, openEntryAt, useShelf } from './shelf';
import { todaysInput } from './today';

// Each of these rejects with a message fit to show.

function shareJson(name: string, content: string): Promise<void> {
  return shareFile({ name: `${name}.truckload.json`, mimeType: 'application/json', content });
}

export async function exportJobs(ids: string[]): Promise<void> {
  const filed = (await Promise.all(ids.map(openJob))).map((job) => {
    const { pieces: _pieces, ...setting } = todaysInput(job);
    return { job, setting };
  });
  await shareJson(filed.length === 1 ? filed[0].job.name : 'Jobs', writeJobFile(filed));
}

/** Hands over a record that this version cannot read, word for word. */
export async function exportUnreadable(id: string): Promise<void> {
  await shareJson('Unreadable job', (await readText(keyOf(id))) ?? '');
}

/** Stored jobs, and those in memory only because their write failed. */
async function companyJobKeys(companyId: string): Promise<string[]> {
  const inMemory = entriesOf(useShelf.getState().entries, companyId).map(([key]) => key);
  return [...new Set([...(await keysStartingWith(jobsPrefix(companyId))), ...inMemory])];
}

export async function countCompanyJobs(companyId: string): Promise<number> {
  return (await companyJobKeys(companyId)).length;
}

/** One file with all of a company's jobs on this device. It works while signed out. */
export async function exportCompanyJobs(companyId: string): Promise<void> {
  const jobs: Job[] = [];
  const unreadable: string[] = [];
  for (const key of await companyJobKeys(companyId)) {
    const open = openEntryAt(key);
    const text = open ? '' : ((await readText(key)) ?? '');
    const reading = open ? { value: open.job } : readRecord(text);
    if ('value' in reading) jobs.push(reading.value);
    else unreadable.push(text);
  }
  const filed = jobs.map((job) => ({ job, setting: null }));
  await shareJson('All jobs', writeJobFile(filed, unreadable));
}

/** Adds the jobs and gives their ids, or null where the file is no job file. */
export function addJobsFromFile(bytes: Uint8Array): string[] | null {
  return jobsInFile(new TextDecoder().decode(bytes))?.map(addJob) ?? null;
}

/** Asks for a job file and adds its jobs. Resolves with their ids, or with null if the user cancels. */
export async function openJobFile(): Promise<string[] | null> {
  const file = await pickFile(['job'], MAX_JOB_FILE_BYTES);
  return file && readJobFile(new TextDecoder().decode(file.bytes)).map(addJob);
}
