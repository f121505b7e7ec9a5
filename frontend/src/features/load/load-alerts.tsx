import { bridgeWarning, permitFlag } from '@truckload/core/drawing';
import type { Job } from '@truckload/core/model';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

/** What must be known before this load moves. */
export function LoadAlerts({ job, report }: { job: Job; report: LoadReport }): ReactElement {
  const flag = permitFlag(report);
  const bridge = bridgeWarning(report.load, job.lowestBridgeFt, job.units);
  return (
    <>
      {bridge && <Banner tone="danger" title="Too high for the lowest bridge" message={bridge} />}
      {flag && (
        <Banner
          tone={report.permit?.superload ? 'danger' : 'warning'}
          title={flag}
          message={report.permitReasons.join('\n')}
        />
      )}
      {report.warnings.length > 0 && (
        <Banner
          tone="warning"
          icon="scale-outline"
          title="Check the balance"
          message={report.warnings.join('\n')}
        />
      )}
    </>
  );
}
