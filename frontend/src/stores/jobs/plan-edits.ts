import { withLock } from '@truckload/core/jobs';
import type { Job, Stacked } from '@truckload/core/model';

import { requireOpen, saveEdit } from './edits';

const UNDO_DEPTH = 30;

/** Keeps the plan that it replaces for Undo, under the name of the action. The job takes `settings` with it. */
export function replacePlan(id: string, action: string, stacked: Stacked, settings: Partial<Job> = {}): void {
  const entry = requireOpen(id);
  const { job, history } = entry;
  const before = Object.fromEntries(Object.keys(settings).map((key) => [key, job[key as keyof Job]]));
  const steps = job.stacked
    ? [...history, { action, stacked: job.stacked, settings: before }].slice(-UNDO_DEPTH)
    : history;
  saveEdit(entry, { ...job, ...settings, stacked }, steps);
}

export function setLocked(id: string, loadIndex: number, locked: boolean): void {
  const { stacked } = requireOpen(id).job;
  if (stacked) replacePlan(id, locked ? 'lock' : 'unlock', withLock(stacked, loadIndex, locked));
}

/** Brings back the previous plan with its own snapshot, so it reads as stale if the job has changed since. */
export function undo(id: string): void {
  const entry = requireOpen(id);
  const { job, history } = entry;
  const step = history[history.length - 1];
  if (!step) return;
  saveEdit(entry, { ...job, ...step.settings, stacked: step.stacked }, history.slice(0, -1));
}
