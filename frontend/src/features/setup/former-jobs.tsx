import type { FormerCompany } from '@truckload/core/sync';
import type { ReactElement } from 'react';

import { useSession } from '@/stores/session';
import { useJobsExport } from '@/stores/session-jobs';
import { Banner, ExportJobsButton } from '@/ui';

function Offer({ companyId, companyName }: FormerCompany): ReactElement | null {
  const jobsExport = useJobsExport(companyId);
  return (
    jobsExport && (
      <Banner
        title={`Your jobs from ${companyName} are still on this device`}
        message="Export them, then open the file from Jobs to work on them here."
      >
        <ExportJobsButton {...jobsExport} />
      </Banner>
    )
  );
}

/** For a removed member who has started afresh in another company. */
export function FormerJobs(): ReactElement[] {
  const { session, ended } = useSession();
  const companies = [...(session?.removedFrom ?? []), ...(ended ? [ended] : [])];
  const byId = new Map(companies.map((company) => [company.companyId, company]));
  return [...byId].map(([id, company]) => <Offer key={id} {...company} />);
}
