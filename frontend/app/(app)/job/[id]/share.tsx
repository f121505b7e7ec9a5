import type { ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { ShareScreen } from '@/features/share/share-screen';

export default function ShareRoute(): ReactElement {
  return <JobGate>{(view) => <ShareScreen view={view} />}</JobGate>;
}
