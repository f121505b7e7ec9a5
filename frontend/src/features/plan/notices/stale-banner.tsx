import { explainStale, reviewLocks } from '@truckload/core/jobs';
import type { ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { runFillBarges, runStack, useStackRun } from '@/stores/stacking';
import { Banner, Button, confirm } from '@/ui';

import { ProgressCard } from './progress-card';

export function FillBargesButton({ view }: { view: ReadyJob }): ReactElement | null {
  if (view.today.barges.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="boat-outline"
      label="Fill barges"
      onPress={() => runFillBarges(view.job.id, confirm)}
    />
  );
}

/** Says that the plan is out of date, and gives way to the progress of whatever replaces it. */
export function StaleBanner({ view }: { view: ReadyJob }): ReactElement | null {
  const { job, state, today } = view;
  const run = useStackRun(job.id);
  if (run) return <ProgressCard run={run} />;
  if (state !== 'stale' || !job.stacked) return null;
  const lostLocks = reviewLocks(job.stacked, today, job.units).broken.map(
    ({ index, reason }) => `Load ${index} will be unlocked: ${reason}.`,
  );
  return (
    <Banner
      tone="warning"
      title="This plan is out of date"
      message={[explainStale(job.stacked, today, job.units), ...lostLocks].join('\n')}
    >
      <Button icon="refresh" label="Re-stack" onPress={() => runStack(job.id, confirm)} />
      <FillBargesButton view={view} />
    </Banner>
  );
}
