import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { refreshFromServer } from '@/stores/refresh';

/** Each screen of a job that opens, or comes back to the top, asks for today's fleet and logo. */
export function RefreshInJobs(): null {
  const pathname = usePathname();
  useEffect(() => {
    if (pathname.startsWith('/job/')) refreshFromServer();
  }, [pathname]);
  return null;
}
