import { formatCount, type Job } from '@truckload/core/model';
import { type ReactElement, useState } from 'react';

import { updateJob } from '@/stores/jobs';
import { Banner, Button, confirm, goBack } from '@/ui';

import { ReviewScreen } from './review-screen';

/** The red rows that a job kept from its imports. */
export function MendScreen({ job }: { job: Job }): ReactElement {
  // Edits are held by place in this list, so it stays as it was opened.
  const [rows] = useState(job.badRows);
  const notKept = job.badRowCount - job.badRows.length;

  async function dropAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Drop ${formatCount(job.badRowCount, 'red row')}?`,
      message: 'They will not be in the job, and it will no longer mention them.',
      confirmLabel: 'Drop',
      destructive: true,
    });
    if (!isConfirmed) return;
    updateJob(job.id, (current) => ({ ...current, badRows: [], badRowCount: 0 }));
    goBack(`/job/${job.id}`);
  }

  const advice =
    notKept > 0
      ? ` ${formatCount(notKept, 'more red row was', 'more red rows were')} not kept: mend the list and import it again.`
      : '';
  return (
    <ReviewScreen title="Fix red rows" subtitle={job.name} destination={{ mode: 'mend', job }} rows={rows}>
      {job.badRowCount === 0 ? (
        <Banner tone="accent" message="This job has no red rows." />
      ) : (
        <Banner message={`Tap a row to fix it or drop it.${advice}`}>
          <Button variant="secondary" label="Drop all red rows" onPress={dropAll} />
        </Banner>
      )}
    </ReviewScreen>
  );
}
