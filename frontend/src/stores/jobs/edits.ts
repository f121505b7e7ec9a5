import type { Sample } from '@truckload/core/catalog';
import { checkEdit, newJob, unusedName, type JobSeed } from '@truckload/core/jobs';
import type { Job } from '@truckload/core/model';

import { newId } from '@/platform/ids';
import { askToKeepStorage } from '@/platform/keep-storage';

import { useFleet } from '../fleet';
import { useSettings } from '../settings';
import { openRecord, removeRecord, retrySaves, saveEntry } from './records';
import { keyOf, openEntry, openEntryAt, takenNames, type OpenEntry, type UndoStep } from './shelf';

function now(): string {
  return new Date().toISOString();
}

export function requireOpen(id: string): OpenEntry {
  const entry = openEntryAt(keyOf(id));
  if (!entry) throw new Error('This job can no longer be read on this device.');
  return entry;
}

/** Reads a job that may so far only be listed. */
export async function openJob(id: string): Promise<Job> {
  await openRecord(keyOf(id));
  return requireOpen(id).job;
}

/** Saves the job under a new id and a name of its own, so it never replaces another. */
export function addJob(source: Job): string {
  const job = { ...source, id: newId(), name: unusedName(source.name, takenNames()), updatedAt: now() };
  checkEdit(job);
  saveEntry(keyOf(job.id), openEntry(job));
  askToKeepStorage();
  return job.id;
}

/** Throws `InvalidJobError` for pieces that a job cannot hold. */
export function createJob(seed: JobSeed): string {
  const { units, clearance } = useSettings.getState();
  return addJob(newJob(seed, { id: newId(), now: now(), units, clearance }));
}

/** A sample that names its trucks is planned on those alone, whatever else the company has. */
export function createJobFromSample(sample: Sample): string {
  const namesItsTrucks = Object.keys(sample.equipmentSwitches).length > 0;
  const others = namesItsTrucks ? useFleet.getState().equipment.map(({ id }) => [id, false]) : [];
  return createJob({
    ...sample,
    equipmentSwitches: { ...Object.fromEntries(others), ...sample.equipmentSwitches },
  });
}

export function saveEdit(before: OpenEntry, job: Job, history: UndoStep[]): void {
  saveEntry(keyOf(before.job.id), openEntry({ ...job, updatedAt: now() }, history));
}

/** For a job that `useJob` or `openJob` has read. Throws `InvalidJobError`, and changes nothing, on a bad edit. */
export function updateJob(id: string, edit: (job: Job) => Job): void {
  const entry = requireOpen(id);
  const job = edit(entry.job);
  if (job === entry.job) return;
  checkEdit(job, entry.job);
  saveEdit(entry, job, entry.history);
}

export async function renameJob(id: string, name: string): Promise<void> {
  await openJob(id);
  updateJob(id, (job) => ({ ...job, name }));
}

export async function duplicateJob(id: string): Promise<string> {
  return addJob({ ...(await openJob(id)), createdAt: now() });
}

/** The room that this frees goes first to any job that could not be saved. */
export async function deleteJob(id: string): Promise<void> {
  await removeRecord(keyOf(id));
  await retrySaves();
}
