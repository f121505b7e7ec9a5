import { BUILTIN_BARGES, DEFAULT_BARGE_ID } from '../catalog';
import type { Job } from '../model';

const SIZE_IDS = new Set(BUILTIN_BARGES.map(({ id }) => id));

/** A built-in barge is a size, which a line has many of. A company's own is one named hull. */
export function isBargeSize(bargeId: string): boolean {
  return SIZE_IDS.has(bargeId);
}

/** Whether the slot names a hull that an earlier slot has. Only a job from release 1 can. */
export function repeatsHull(bargeIds: readonly string[], slot: number): boolean {
  return !isBargeSize(bargeIds[slot]) && bargeIds.indexOf(bargeIds[slot]) < slot;
}

/** New slots repeat the last size that was chosen. */
export function withBargeCount(job: Job, count: number): Job {
  const size = job.bargeIds.filter(isBargeSize).pop() ?? DEFAULT_BARGE_ID;
  return { ...job, bargeIds: Array.from({ length: count }, (_, slot) => job.bargeIds[slot] ?? size) };
}

/** Changes nothing where another slot has that hull. */
export function withBargeInSlot(job: Job, slot: number, bargeId: string): Job {
  if (!isBargeSize(bargeId) && job.bargeIds.includes(bargeId)) return job;
  return { ...job, bargeIds: job.bargeIds.map((id, place) => (place === slot ? bargeId : id)) };
}
