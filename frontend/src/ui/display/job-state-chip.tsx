import type { JobState } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { Chip } from './chip';

export const JOB_STATE_NAMES: Record<JobState, string> = {
  draft: 'Draft',
  stacked: 'Stacked',
  stale: 'Out of date',
};

const TONES = { draft: 'neutral', stacked: 'accent', stale: 'warning' } as const;

export function JobStateChip({ state }: { state: JobState }): ReactElement {
  return <Chip label={JOB_STATE_NAMES[state]} tone={TONES[state]} />;
}
