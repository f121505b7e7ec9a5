import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { exportCompanyJobs } from '@/stores/jobs';
import { useCompanyJobCount } from '@/stores/session-jobs';
import type { EndedSession } from '@/stores/session-record';
import { attempt, Banner, Button } from '@/ui';

/** A removed member can't sign in again, so this is how their jobs leave the device. */
export function EndedSessionNotice({ ended }: { ended: EndedSession }): ReactElement {
  const jobCount = useCompanyJobCount(ended.companyId);
  return (
    <Banner
      tone="warning"
      title={`You were signed out of ${ended.companyName}`}
      message="Your password was changed, your session ran out, or the admin removed you. Your jobs and unsent edits are still on this device, and come back when you sign in."
    >
      {jobCount !== 0 && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={`Export ${jobCount === null ? 'jobs' : formatCount(jobCount, 'job')}`}
          onPress={() => attempt("Can't export the jobs", () => exportCompanyJobs(ended.companyId))}
        />
      )}
    </Banner>
  );
}
