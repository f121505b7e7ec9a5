import type { Load } from '@truckload/core/model';
import { advise } from '@truckload/core/planner';
import { useMemo, type ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { useAdviceOptions } from '@/stores/stacking';
import { Card } from '@/ui';

import { AdviceEntry } from './advice-entry';

/** One load's advice, for Load detail. An out-of-date plan has none. */
export function LoadAdvice({
  view: { job, state },
  load,
}: {
  view: ReadyJob;
  load: Load;
}): ReactElement | null {
  const stacked = state === 'stacked' ? job.stacked : null;
  const options = useAdviceOptions(job);
  const advice = useMemo(
    () => (stacked ? advise(stacked, { ...options, load }) : []),
    [stacked, options, load],
  );
  if (advice.length === 0) return null;
  return (
    <Card title="Advice" tone="info">
      {advice.map((entry) => (
        <AdviceEntry key={entry.key} jobId={job.id} advice={entry} namesLoads={false} />
      ))}
    </Card>
  );
}
