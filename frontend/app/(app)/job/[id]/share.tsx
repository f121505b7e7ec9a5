import type { ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { ShareAfterRun } from '@/features/plan';
import { ShareScreen } from '@/features/share/share-screen';

export default function ShareRoute(): ReactElement {
  return (
    <JobGate>
      {(view) => (
        <ShareAfterRun view={view}>
          <ShareScreen view={view} />
        </ShareAfterRun>
      )}
    </JobGate>
  );
}
