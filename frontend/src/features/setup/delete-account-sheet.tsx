import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount } from '@truckload/core/model';
import { deleteAccountSchema, type Session } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useFleet } from '@/stores/fleet';
import { deleteAccount } from '@/stores/session';
import { useJobsExport } from '@/stores/session-jobs';
import { Banner, ExportJobsButton, PasswordField, Text, toast, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';

export function DeleteAccountSheet({ session, onClose }: SheetProps & { session: Session }): ReactElement {
  const { company, member } = session;
  const jobsExport = useJobsExport(company.id);
  const unsentCount = useFleet((fleet) => fleet.waiting.length);
  const form = useForm({ resolver: zodResolver(deleteAccountSchema), defaultValues: { password: '' } });
  const submission = useSubmit(form, async ({ password }) => {
    await deleteAccount(password);
    toast('Your account is deleted');
  });
  return (
    <FormSheet
      isDestructive
      title="Delete account"
      subtitle={member.email}
      action="Delete my account"
      submission={submission}
      onClose={onClose}
    >
      {jobsExport && (
        <Banner
          tone="warning"
          title="Export your jobs first"
          message="They are only on this device, and you can't open them without this account."
        >
          <ExportJobsButton {...jobsExport} />
        </Banner>
      )}
      <Text>
        {member.isAdmin
          ? `This also deletes ${company.name}, with its fleet and logo.`
          : `You leave ${company.name}. Its fleet stays with the other members.`}
        {unsentCount > 0 && ` ${formatCount(unsentCount, 'fleet edit')} will never be sent.`} This can&apos;t
        be undone.
      </Text>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
    </FormSheet>
  );
}
