import { withEditUndone, type ListEdit } from '@truckload/core/jobs';
import type { Job } from '@truckload/core/model';
import { useState } from 'react';

import { updateJob } from '@/stores/jobs';
import { attempt, toast } from '@/ui';

const UNDO_DEPTH = 30;

export interface ListEdits {
  /** What Undo would take back, as in "Deleted 12 pieces". */
  latest: string | undefined;
  apply: (summary: string, edit: (job: Job) => Job) => void;
  undo: () => void;
  forget: () => void;
}

/** Edits to many pieces at once, each of which can be taken back while the screen is open. */
export function useListEdits(jobId: string): ListEdits {
  const [done, setDone] = useState<(ListEdit & { summary: string })[]>([]);
  const last = done.at(-1);

  const apply: ListEdits['apply'] = (summary, edit) => {
    const step = { summary, before: [] as Job['pieces'], after: [] as Job['pieces'] };
    updateJob(jobId, (job) => {
      const edited = edit(job);
      Object.assign(step, { before: job.pieces, after: edited.pieces });
      return edited;
    });
    if (step.before === step.after) toast('They were all set that way already');
    else setDone((steps) => [...steps, step].slice(-UNDO_DEPTH));
  };

  const undo = (): void =>
    void attempt("Can't undo", async () => {
      if (!last) return;
      updateJob(jobId, (job) => withEditUndone(job, last));
      setDone((steps) => steps.filter((step) => step !== last));
    });

  return { latest: last?.summary, apply, undo, forget: () => setDone([]) };
}
