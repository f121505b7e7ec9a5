import { driverNotes, permitFlag } from '@truckload/core/drawing';
import { keepsTheRules } from '@truckload/core/jobs';
import type { Job, PlanInput } from '@truckload/core/model';
import { checkLoad, describeViolation, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

const MOST_FAULTS = 3;

interface Props {
  job: Job;
  input: PlanInput;
  report: LoadReport;
}

/** What must be known before this load moves. */
export function LoadAlerts({ job, input, report }: Props): ReactElement {
  const faults = keepsTheRules(input)(report.load)
    ? []
    : checkLoad(input, report.load).map((fault) => describeViolation(input, fault, job.units));
  const flag = permitFlag(report);
  const notes = driverNotes(report, job.units);
  return (
    <>
      {faults.length > 0 && (
        <Banner
          tone="danger"
          title="This load breaks a rule"
          message={`${faults.slice(0, MOST_FAULTS).join('.\n')}.`}
        />
      )}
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
          message={report.warningNotes.join('\n')}
        />
      )}
      {notes.length > 0 && <Banner icon="flag-outline" title="For the driver" message={notes.join('\n')} />}
    </>
  );
}
