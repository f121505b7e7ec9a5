import type { Job, Stacked } from '@truckload/core/model';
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

/** Puts a question to the user. Screens pass `confirm`, which a store may not import. */
export type Ask = (question: {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}) => Promise<boolean>;

/** Those that advice or an offer may change. */
export type JobSettings = Partial<Pick<Job, 'acceptWarnings' | 'clearance' | 'equipmentSwitches'>>;

export interface Outcome {
  /** Null leaves the plan as it is. */
  stacked: Stacked | null;
  /** What the plan was made with, where the job has yet to take it. */
  settings?: JobSettings;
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

/**
 * For whatever acts on the plan as it is shown. It asks to stop a run that may yet replace that plan,
 * and is true only if the plan is then still the same.
 */
export async function endRunFirst(jobId: string, ask: Ask): Promise<boolean> {
  const isRunning = (): boolean => useStacking.getState().run?.jobId === jobId;
  const plan = (): Stacked | null | undefined => openEntryAt(keyOf(jobId))?.job.stacked;
  if (!isRunning()) return true;
  const shown = plan();
  const mayStop = await ask({
    title: `Stop ${useStacking.getState().run?.action}?`,
    message: 'It may yet replace this plan. If it has already found another, you see that one first.',
    confirmLabel: 'Stop it',
    cancelLabel: 'Let it run',
  });
  if (mayStop && isRunning()) await stopStack();
  return mayStop && plan() === shown;
}

function keep(
  base: Job,
  action: StackRun['action'],
  { stacked, settings = {}, notices }: Outcome,
): StackNotice[] {
  const job = openEntryAt(keyOf(base.id))?.job;
  if (!job || !stacked) return notices;
  const touched = ['stacked', ...Object.keys(settings)] as (keyof Job)[];
  if (touched.some((field) => job[field] !== base[field])) {
    return [{ tone: 'warning', text: `The plan was changed while ${action} ran, so that change was kept.` }];
  }

  replacePlan(job.id, action, stacked, settings);
  return notices;
}

/** One run at a time: it stops any other first. Resolves once this one has started. */
export async function startRun(
  base: Job,
  action: StackRun['action'],
  work: () => Promise<Outcome>,
): Promise<void> {
  const jobId = base.id;
  while (useStacking.getState().run) await stopStack();
  useStacking.setState({ run: { jobId, action, trucks: null, fraction: 0, isStopping: false } });
  dismissStackNotices(jobId);
  running = pause()
    .then(work)
    .then((outcome) => keep(base, action, outcome))
    .catch((error: Error): StackNotice[] => [{ tone: 'danger', text: `${action} failed. ${error.message}` }])
    .then((notices) => {
      setNotices(jobId, notices);
      useStacking.setState({ run: null });
    });
}

useShelf.subscribe((shelf, before) => {
  if (shelf.companyId !== before.companyId) void stopStack();
});
