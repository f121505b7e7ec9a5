import { zodResolver } from '@hookform/resolvers/zod';
import { clearanceSchema, rangeDoubts, type Job } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateJob } from '@/stores/jobs';
import { Button, ClearanceFields, confirmDoubts, Sheet } from '@/ui';

export function ClearanceSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(clearanceSchema),
    defaultValues: job.clearance,
  });
  const save = handleSubmit(async (clearance) => {
    const [doubts, settled] = [clearance, job.clearance].map((gaps) =>
      rangeDoubts('clearance', gaps, job.units),
    );
    if (!(await confirmDoubts(doubts, settled))) return;
    updateJob(job.id, (latest) => ({ ...latest, clearance }));
    onClose();
  });

  return (
    <Sheet
      title="Clearance"
      subtitle="The room around each piece, for this job."
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label="Save clearance" onPress={save} />}
    >
      <ClearanceFields control={control} units={job.units} />
    </Sheet>
  );
}
