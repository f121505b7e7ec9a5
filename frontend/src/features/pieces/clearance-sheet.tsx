import { zodResolver } from '@hookform/resolvers/zod';
import { clearanceSchema, type Job } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateJob } from '@/stores/jobs';
import { Button, ClearanceFields, Sheet } from '@/ui';

export function ClearanceSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(clearanceSchema),
    defaultValues: job.clearance,
  });
  const save = handleSubmit((clearance) => {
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
