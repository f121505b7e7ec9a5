import type { ReactElement } from 'react';

import type { UnreadableJob } from '@/stores/jobs';
import { Banner, Button } from '@/ui';

import { askToDelete, exportRawRecord } from './job-actions';

export function UnreadableJobRow({ job }: { job: UnreadableJob }): ReactElement {
  return (
    <Banner tone="warning" title="Can't read this job" message={job.reason}>
      <Button label="Export its data" variant="secondary" onPress={() => exportRawRecord(job.id)} />
      <Button
        label="Delete"
        accessibilityLabel="Delete the unreadable job"
        variant="danger"
        onPress={() => askToDelete(job.id, 'the unreadable job')}
      />
    </Banner>
  );
}
