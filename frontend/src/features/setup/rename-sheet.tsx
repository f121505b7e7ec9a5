import { zodResolver } from '@hookform/resolvers/zod';
import { renameCompanySchema } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { renameCompany } from '@/stores/session-company';
import { TextField, toast, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';

export function RenameSheet({ name, onClose }: SheetProps & { name: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(renameCompanySchema), defaultValues: { name } });
  const submission = useSubmit(form, async (values) => {
    await renameCompany(values.name);
    onClose();
    toast('Company renamed');
  });
  return (
    <FormSheet title="Rename company" action="Save" submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
