import { useEffect, useState } from 'react';

import { countCompanyJobs } from './jobs';

/** How many jobs a company has on this device, signed in or not. Null until known, or if it can't be told. */
export function useCompanyJobCount(companyId: string): number | null {
  const [count, setCount] = useState<number | null>(null);
  useEffect(() => {
    countCompanyJobs(companyId).then(setCount, () => setCount(null));
  }, [companyId]);
  return count;
}
