import type { EndedSession } from '@truckload/core/formats';
import type { ReactElement } from 'react';

import { useJobsExport } from '@/stores/session-jobs';
import { Banner, ExportJobsButton } from '@/ui';

/** A removed member can't sign in again, so this is how their jobs leave the device. */
export function EndedSessionNotice({ ended }: { ended: EndedSession }): ReactElement {
  const jobsExport = useJobsExport(ended.companyId);
  return (
    <Banner
      tone="warning"
      title={`You were signed out of ${ended.companyName}`}
      message="Your password changed, your session ran out, or you were removed. Your jobs and unsent edits are still on this device."
    >
      {jobsExport && <ExportJobsButton {...jobsExport} />}
    </Banner>
  );
}
