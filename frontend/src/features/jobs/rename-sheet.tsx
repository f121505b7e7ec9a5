import { zodResolver } from '@hookform/resolvers/zod';
import { jobSchema } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renameJob, type ListedJob } from '@/stores/jobs';
import { Sheet, SubmitBar, TextField, useSubmit } from '@/ui';

const formSchema = z.object({ name: z.string().trim().min(1, 'is required').pipe(jobSchema.shape.name) });

export function RenameSheet({ job, onClose }: { job: ListedJob; onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: job.name },
  });
  const submission = useSubmit(form, async ({ name }) => {
    await renameJob(job.id, name);
    onClose();
  });

  return (
    <Sheet
      title="Rename job"
      dirty={submission.isDirty}
      onClose={onClose}
      footer={<SubmitBar label="Rename" submission={submission} />}
    >
      <TextField
        control={form.control}
        name="name"
        label="Job name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Sheet>
  );
}
