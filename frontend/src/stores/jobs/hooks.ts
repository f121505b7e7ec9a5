import { needsCheck, outlineState, planInputOf, type JobOutline } from '@truckload/core/jobs';
import type { Job, JobState, PlanInput } from '@truckload/core/model';
import { memoised } from '@truckload/core/rules';
import { useEffect, useMemo } from 'react';

import { openRecord } from './records';
import { entriesOf, idOf, keyOf, useShelf, type Entry } from './shelf';
import { useToday, type Today } from './today';

const PROBLEMS: Record<Extract<Entry, { kind: 'unreadable' }>['problem'], string> = {
  damaged: 'Its saved data is damaged. It is kept as it is.',
  newer: 'A newer version of the app saved it. Update the app to open it.',
  refused: 'The device could not read it. It is kept as it is.',
};

export interface ReadyJob {
  status: 'ready';
  job: Job;
  state: JobState;
  /** Today's inputs. The plan is drawn from its own, in `job.stacked.input`. */
  today: PlanInput;
}
export type JobView =
  { status: 'loading' } | { status: 'missing' } | { status: 'unreadable'; reason: string } | ReadyJob;

export function useJob(id: string): JobView {
  const key = useShelf(({ companyId }) => keyOf(id, companyId));
  const entry = useShelf(({ entries }) => entries[key]);
  const isListing = useShelf(({ status }) => status === 'loading');
  const today = useToday();

  const isOnlyListed = entry?.kind === 'listed';
  useEffect(() => {
    if (isOnlyListed) void openRecord(key);
  }, [isOnlyListed, key]);

  return useMemo(() => {
    if (!entry) return { status: isListing ? 'loading' : 'missing' };
    if (entry.kind === 'unreadable') return { status: 'unreadable', reason: PROBLEMS[entry.problem] };
    if (entry.kind === 'listed' || !today) return { status: 'loading' };
    return {
      status: 'ready',
      job: entry.job,
      state: outlineState(entry.outline, today.fleet, today.limits),
      today: planInputOf(entry.job, today.fleet, today.limits),
    };
  }, [entry, isListing, today]);
}

/** What Undo would take back: "move", "lock", "unlock", "Re-stack", "Search longer" or "Fill barges". */
export function useUndoAction(id: string): string | null {
  return useShelf(({ entries, companyId }) => {
    const entry = entries[keyOf(id, companyId)];
    return (entry?.kind === 'open' && entry.history[entry.history.length - 1]?.action) || null;
  });
}

export interface ListedJob {
  id: string;
  name: string;
  updatedAt: string;
  pieceCount: number;
  loadCount: number;
  unassignedCount: number;
  hasBarges: boolean;
  /** A plan from an earlier release is "checking" until today's rules have judged it. */
  state: JobState | 'checking';
  isUnsaved: boolean;
}

export interface UnreadableJob {
  id: string;
  reason: string;
}

export interface JobList {
  status: 'loading' | 'ready' | 'failed';
  /** The last changed comes first. */
  jobs: ListedJob[];
  unreadable: UnreadableJob[];
}

/** Each outline is described once, so an edit to one job redraws one row. */
function describerFor(today: Today): (outline: JobOutline) => ListedJob {
  return memoised((outline: JobOutline) => ({
    id: outline.job.id,
    name: outline.job.name,
    updatedAt: outline.job.updatedAt,
    pieceCount: outline.pieceCount,
    loadCount: outline.plan?.loadCount ?? 0,
    unassignedCount: outline.plan?.unassignedCount ?? 0,
    hasBarges: outline.job.bargeIds.length > 0,
    state: needsCheck(outline) ? 'checking' : outlineState(outline, today.fleet, today.limits),
    isUnsaved: false,
  }));
}

export function useJobList(): JobList {
  const { companyId, status, entries, saveErrors } = useShelf();
  const today = useToday();
  const describe = useMemo(() => today && describerFor(today), [today]);
  if (!describe) return { status: 'loading', jobs: [], unreadable: [] };

  const list: JobList = { status, jobs: [], unreadable: [] };
  for (const [key, entry] of entriesOf(entries, companyId)) {
    if (entry.kind === 'unreadable') list.unreadable.push({ id: idOf(key), reason: PROBLEMS[entry.problem] });
    else if (saveErrors[key] === undefined) list.jobs.push(describe(entry.outline));
    else list.jobs.push({ ...describe(entry.outline), isUnsaved: true });
  }
  list.jobs.sort((a, b) => (a.updatedAt === b.updatedAt ? 0 : a.updatedAt < b.updatedAt ? 1 : -1));
  return list;
}

export function useHasJobs(): boolean {
  return useShelf(({ entries, companyId }) => entriesOf(entries, companyId).length > 0);
}

export interface SaveTroubles {
  failed: { id: string; name: string; error: string }[];
  splitCopies: { id: string; name: string }[];
}

export function useSaveTroubles(): SaveTroubles {
  const { companyId, entries, saveErrors, splitCopies } = useShelf();
  const troubles: SaveTroubles = { failed: [], splitCopies: [] };
  for (const [key, entry] of entriesOf(entries, companyId)) {
    if (entry.kind !== 'open') continue;
    const { id, name } = entry.job;
    const error = saveErrors[key];
    if (error !== undefined) troubles.failed.push({ id, name, error });
    if (splitCopies.includes(key)) troubles.splitCopies.push({ id, name });
  }
  return troubles;
}

export function dismissSplitCopies(): void {
  useShelf.setState({ splitCopies: [] });
}
