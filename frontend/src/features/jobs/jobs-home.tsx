import type { ReactElement } from 'react';

import { useHasJobs } from '@/stores/jobs';
import { EmptyState, PageTitle, SplitPane, useIsWide } from '@/ui';

import { JobsScreen } from './jobs-screen';

/** On a wide window the list already stands where it will be beside a job. */
export function JobsHome(): ReactElement {
  const hasJobs = useHasJobs();
  if (!useIsWide() || !hasJobs) return <JobsScreen />;
  return (
    <SplitPane list={<JobsScreen />}>
      <PageTitle title="Jobs" />
      <EmptyState icon="layers-outline" title="Choose a job" message="Its pieces and its plan open here." />
    </SplitPane>
  );
}
