import type { ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { useStackRun } from '@/stores/stacking';
import { Banner, Screen } from '@/ui';

import { ProgressCard } from './progress-card';

/** Holds Share back while a run may replace the plan, so that what is printed is the plan that stays. */
export function ShareAfterRun({
  view: { job },
  children,
}: {
  view: ReadyJob;
  children: ReactElement;
}): ReactElement {
  const run = useStackRun(job.id);
  if (!run) return children;
  return (
    <Screen title="Share" subtitle={job.name} back={`/job/${job.id}/plan`}>
      <Banner
        title="The plan may still change"
        message="Let it finish or stop it, and then share the plan."
      />
      <ProgressCard run={run} />
    </Screen>
  );
}
