import type { ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { PlanScreen } from '@/features/plan';

export default function PlanRoute(): ReactElement {
  return <JobGate>{(view) => <PlanScreen view={view} />}</JobGate>;
}
