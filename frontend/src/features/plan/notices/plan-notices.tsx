import { formatCount, type Job } from '@truckload/core/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { dismissStackNotices, runStack, useStackNotices, useStackRun } from '@/stores/stacking';
import { Banner, Button, confirm } from '@/ui';

/** What the last Stack, search or fill has to say. */
export function RunNotices({ jobId }: { jobId: string }): ReactElement | null {
  const notices = useStackNotices(jobId);
  if (notices.length === 0) return null;
  return (
    <Banner
      tone={notices.find(({ tone }) => tone !== 'info')?.tone ?? 'info'}
      message={notices.map(({ text }) => text).join('\n')}
      onDismiss={() => dismissStackNotices(jobId)}
    />
  );
}

/** The way back from the offer to accept warnings. */
export function AcceptedWarningsNotice({ view: { job, state } }: { view: ReadyJob }): ReactElement | null {
  const isRunning = useStackRun(job.id) !== null;
  if (!job.acceptWarnings || state !== 'stacked' || isRunning) return null;
  return (
    <Banner tone="warning" icon="scale-outline" title="Warnings are accepted for this job">
      <Button
        variant="secondary"
        icon="refresh"
        label="Plan without warnings"
        onPress={() => runStack(job.id, confirm, { acceptWarnings: false })}
      />
    </Banner>
  );
}

export function UnassignedNotice({
  count,
  onShow,
}: {
  count: number;
  onShow: () => void;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner tone="danger" title={`${formatCount(count, 'piece is', 'pieces are')} on no load`}>
      <Button variant="secondary" label="Show why" onPress={onShow} />
    </Banner>
  );
}

export function BadRowsNotice({ job }: { job: Job }): ReactElement | null {
  if (job.badRowCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(job.badRowCount, 'row')} of the list could not be read`}
      message="Those pieces are not in this plan."
    >
      <Button
        variant="secondary"
        label="Fix rows"
        onPress={() => router.push({ pathname: '/import', params: { jobId: job.id, fix: '1' } })}
      />
    </Banner>
  );
}
