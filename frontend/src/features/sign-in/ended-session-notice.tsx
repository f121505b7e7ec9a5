import type { FormerCompany } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobsExport } from '@/stores/session-jobs';
import { Banner, ExportJobsButton } from '@/ui';

interface Props {
  company: FormerCompany;
  /** The backend has said so. Otherwise it only ended the session, for a reason that it does not give. */
  wasRemoved: boolean;
}

/** A removed member can't sign in again, so this is how their jobs leave the device. */
export function EndedSessionNotice({ company, wasRemoved }: Props): ReactElement | null {
  const jobsExport = useJobsExport(company.companyId);
  if (wasRemoved && !jobsExport) return null;
  const wording = wasRemoved
    ? {
        title: `Your jobs from ${company.companyName} are still on this device`,
        message: 'Export them to a file, which you can open under any account.',
      }
    : {
        title: `You were signed out of ${company.companyName}`,
        message:
          'Your password changed, your session ran out, or you were removed. Your jobs and unsent edits are still on this device.',
      };
  return (
    <View style={styles.notice}>
      <Banner tone="warning" {...wording}>
        {jobsExport && <ExportJobsButton {...jobsExport} />}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexBasis: 260, flexGrow: 1, flexShrink: 1 },
});
