import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/features/import/import-screen';
import { MendScreen } from '@/features/import/mend-screen';
import { JobGate } from '@/features/jobs/job-gate';

export default function ImportRoute(): ReactElement {
  const { jobId, fix } = useLocalSearchParams<{ jobId?: string; fix?: string }>();
  if (!jobId) return <ImportScreen />;
  return (
    <JobGate id={jobId}>{({ job }) => (fix ? <MendScreen job={job} /> : <ImportScreen job={job} />)}</JobGate>
  );
}
