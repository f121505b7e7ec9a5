import { DEFAULT_BARGE_ID } from '../catalog';
import type { Job } from '../model';

/** New slots repeat the last choice. */
export function withBargeCount(job: Job, count: number): Job {
  const last = job.bargeIds[job.bargeIds.length - 1] ?? DEFAULT_BARGE_ID;
  return { ...job, bargeIds: Array.from({ length: count }, (_, slot) => job.bargeIds[slot] ?? last) };
}

export function withBargeInSlot(job: Job, slot: number, bargeId: string): Job {
  return { ...job, bargeIds: job.bargeIds.map((id, place) => (place === slot ? bargeId : id)) };
}
