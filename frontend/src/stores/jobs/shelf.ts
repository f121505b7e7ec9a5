import { outlineOf, type JobOutline, type RecordProblem } from '@truckload/core/jobs';
import type { Job, Stacked } from '@truckload/core/model';
import { create } from 'zustand';

import { companyKey } from '@/platform/storage';

/** A plan to go back to, with the name of what replaced it. */
export interface UndoStep {
  action: string;
  stacked: Stacked;
  /** What the job's settings were, where the action changed them with the plan. */
  settings: Partial<Job>;
}

export interface OpenEntry {
  kind: 'open';
  outline: JobOutline;
  job: Job;
  history: UndoStep[];
}

export type Entry =
  | OpenEntry
  | { kind: 'listed'; outline: JobOutline }
  | { kind: 'unreadable'; problem: RecordProblem | 'refused' };

interface Shelf {
  companyId: string | null;
  status: 'loading' | 'ready' | 'failed';
  /** By storage key, which names the company, so an unsaved job can wait here while another signs in. */
  entries: Record<string, Entry | undefined>;
  /** By storage key: why the last write failed. */
  saveErrors: Record<string, string | undefined>;
  /** By storage key: jobs that were split off because another tab changed the original meanwhile. */
  splitCopies: string[];
}

export const useShelf = create<Shelf>(() => ({
  companyId: null,
  status: 'loading',
  entries: {},
  saveErrors: {},
  splitCopies: [],
}));

/** Each job is one key, and the keys are the list, so no write can damage another job or the list. */
export function jobsPrefix(companyId: string): string {
  return companyKey(companyId, 'job/');
}

export function keyOf(id: string, companyId = useShelf.getState().companyId): string {
  return jobsPrefix(companyId ?? '') + id;
}

export function idOf(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function entriesOf(entries: Shelf['entries'], companyId: string | null): [string, Entry][] {
  const prefix = keyOf('', companyId);
  return Object.entries(entries).flatMap(([key, entry]) =>
    entry && key.startsWith(prefix) ? [[key, entry] as [string, Entry]] : [],
  );
}

export function openEntry(job: Job, history: UndoStep[] = []): OpenEntry {
  return { kind: 'open', outline: outlineOf(job), job, history };
}

export function openEntryAt(key: string): OpenEntry | null {
  const entry = useShelf.getState().entries[key];
  return entry?.kind === 'open' ? entry : null;
}

export function setEntry(key: string, entry: Entry | undefined): void {
  useShelf.setState(({ entries }) => ({ entries: { ...entries, [key]: entry } }));
}

export function takenNames(): string[] {
  const { entries, companyId } = useShelf.getState();
  return entriesOf(entries, companyId).flatMap(([, entry]) =>
    entry.kind === 'unreadable' ? [] : entry.outline.job.name,
  );
}
