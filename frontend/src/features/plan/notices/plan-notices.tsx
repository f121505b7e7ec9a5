import { bridgeWarning, loadTitle } from '@truckload/core/drawing';
import { formatCount, type Job } from '@truckload/core/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { dismissStackNotices, useStackNotices } from '@/stores/stacking';
import { Banner, Button } from '@/ui';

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

export function BridgeNotice({ job }: { job: Job }): ReactElement | null {
  const lines = (job.stacked?.plan.loads ?? []).flatMap((load) => {
    const warning = bridgeWarning(load, job.lowestBridgeFt, job.units);
    return warning ? `${loadTitle(load)}: ${warning}` : [];
  });
  if (lines.length === 0) return null;
  return <Banner tone="danger" title="Too high for the lowest bridge" message={lines.join('\n')} />;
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
