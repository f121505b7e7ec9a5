import type { Stacked } from '@truckload/core/model';
import { create } from 'zustand';

import { pause } from '@/platform/frames';

import { replacePlan } from '../jobs/plan-edits';
import { keyOf, openEntryAt, useShelf } from '../jobs/shelf';

export interface StackRun {
  jobId: string;
  action: 'Stack' | 'Re-stack' | 'Search longer' | 'Fill barges';
  /** On the best plan so far; null before the first. */
  trucks: number | null;
  /** Of the effort, from 0 to 1. */
  fraction: number;
  isStopping: boolean;
}

export interface StackNotice {
  tone: 'info' | 'warning' | 'danger';
  text: string;
}

export interface Outcome {
  /** Null leaves the plan as it is. */
  stacked: Stacked | null;
  notices: StackNotice[];
}

interface Stacking {
  run: StackRun | null;
  /** By job id: what the last run has to say. */
  notices: Record<string, StackNotice[] | undefined>;
}

export const useStacking = create<Stacking>(() => ({ run: null, notices: {} }));

const NO_NOTICES: StackNotice[] = [];
let running: Promise<void> = Promise.resolve();

export function useStackRun(jobId: string): StackRun | null {
  return useStacking(({ run }) => (run?.jobId === jobId ? run : null));
}

export function useStackNotices(jobId: string): StackNotice[] {
  return useStacking(({ notices }) => notices[jobId] ?? NO_NOTICES);
}

function setNotices(jobId: string, list: StackNotice[] | undefined): void {
  useStacking.setState(({ notices }) => ({ notices: { ...notices, [jobId]: list } }));
}

export function dismissStackNotices(jobId: string): void {
  setNotices(jobId, undefined);
}

export function updateRun(change: Partial<StackRun>): void {
  useStacking.setState(({ run }) => ({ run: run && { ...run, ...change } }));
}

/** The best plan so far is kept. Resolves when it is. */
export function stopStack(): Promise<void> {
  updateRun({ isStopping: true });
  return running;
}

function keep({ jobId, action }: StackRun, base: Stacked | null, outcome: Outcome): StackNotice[] {
  const entry = openEntryAt(keyOf(jobId));
  if (!entry || !outcome.stacked) return outcome.notices;
  if (entry.job.stacked !== base) {
    return [{ tone: 'warning', text: `The plan was changed while ${action} ran, so that change was kept.` }];
  }
  replacePlan(jobId, action, outcome.stacked);
  return outcome.notices;
}

/** One run at a time: it stops any other first. Resolves once this one has started. */
export async function startRun(
  jobId: string,
  action: StackRun['action'],
  base: Stacked | null,
  work: () => Promise<Outcome>,
): Promise<void> {
  while (useStacking.getState().run) await stopStack();
  const run: StackRun = { jobId, action, trucks: null, fraction: 0, isStopping: false };
  useStacking.setState({ run });
  dismissStackNotices(jobId);
  running = pause()
    .then(work)
    .then((outcome) => keep(run, base, outcome))
    .catch((error: Error): StackNotice[] => [{ tone: 'danger', text: `${action} failed. ${error.message}` }])
    .then((notices) => {
      setNotices(jobId, notices);
      useStacking.setState({ run: null });
    });
}

useShelf.subscribe((shelf, before) => {
  if (shelf.companyId !== before.companyId) void stopStack();
});
