import { zodResolver } from '@hookform/resolvers/zod';
import { inviteSchema, type IssuedCode } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { issueCode } from '@/stores/session-company';
import { TextField, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';

export function InviteSheet({
  onIssued,
  onClose,
}: SheetProps & { onIssued: (issued: IssuedCode) => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(inviteSchema), defaultValues: { email: '' } });
  const submission = useSubmit(form, async ({ email }) => onIssued(await issueCode(email)));
  return (
    <FormSheet
      title="Invite a member"
      subtitle="No e-mail is sent. You get a code to pass on."
      action="Make a code"
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="Their e-mail"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
