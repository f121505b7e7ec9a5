import { formatCount } from '@truckload/core/model';
import { useEffect, useState } from 'react';

import { countCompanyJobs, exportCompanyJobs } from './jobs';

interface JobsExport {
  label: string;
  run: () => Promise<void>;
}

/** The offer to export a company's jobs, signed in or not. It is withheld only where there are surely none. */
export function useJobsExport(companyId: string): JobsExport | null {
  const [count, setCount] = useState<number | null>(null);
  useEffect(() => {
    countCompanyJobs(companyId).then(setCount, () => setCount(null));
  }, [companyId]);
  if (count === 0) return null;
  return {
    label: `Export ${count === null ? 'jobs' : formatCount(count, 'job')}`,
    run: () => exportCompanyJobs(companyId),
  };
}
