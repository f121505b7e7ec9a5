import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { JobsScreen } from '@/features/jobs/jobs-screen';
import { PiecesScreen } from '@/features/pieces/pieces-screen';
import { SplitPane } from '@/ui';

export default function PiecesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SplitPane list={<JobsScreen selectedId={id} />}>
      <JobGate>{(view) => <PiecesScreen view={view} />}</JobGate>
    </SplitPane>
  );
}
