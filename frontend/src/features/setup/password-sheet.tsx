import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { changePassword } from '@/stores/session-company';
import { PasswordField, toast, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';

export function PasswordSheet({ onClose }: SheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useSubmit(form, async (values) => {
    await changePassword(values);
    onClose();
    toast('Password changed');
  });
  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      action="Save password"
      submission={submission}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
