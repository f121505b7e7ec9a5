import type { IssuedCode } from '@truckload/core/sync';
import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { APP_VERSION } from '@/platform/app-version';
import { onChanceToSync } from '@/platform/network';
import { syncFleet } from '@/stores/fleet';
import { useSession } from '@/stores/session';
import { refreshCompany } from '@/stores/session-company';
import { useSettings } from '@/stores/settings';
import { Screen, Text } from '@/ui';

import { AccountCard } from './account-card';
import { CodeSheet } from './code-sheet';
import { CompanyCard } from './company-card';
import { DeleteAccountSheet } from './delete-account-sheet';
import { FormerJobs } from './former-jobs';
import { IdentityCard } from './identity-card';
import { InviteSheet } from './invite-sheet';
import { MembersCard } from './members-card';
import { PasswordSheet } from './password-sheet';
import { PlanningCards } from './planning-cards';
import { ClearanceSheet, LimitsSheet } from './planning-sheets';
import { RenameSheet } from './rename-sheet';

type OpenSheet = 'rename' | 'invite' | 'clearance' | 'limits' | 'password' | 'delete' | IssuedCode;

/** The fleet's sync is what tells the identity card whether the backend can be reached. */
function keepCurrent(): () => void {
  void refreshCompany();
  void syncFleet();
  return onChanceToSync(() => void refreshCompany());
}

export function SetupScreen(): ReactElement | null {
  const session = useSession((state) => state.session);
  const areSettingsReady = useSettings((settings) => settings.ready);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  useFocusEffect(keepCurrent);
  if (!session) return null;

  const { company, member } = session;
  const onClose = (): void => setSheet(null);
  return (
    <Screen title="Setup">
      <IdentityCard session={session} />
      <FormerJobs />
      <CompanyCard company={company} isAdmin={member.isAdmin} onRename={() => setSheet('rename')} />
      <MembersCard me={member} onInvite={() => setSheet('invite')} onIssued={setSheet} />
      {areSettingsReady && (
        <PlanningCards
          onEditClearance={() => setSheet('clearance')}
          onEditLimits={() => setSheet('limits')}
        />
      )}
      <AccountCard
        isAdmin={member.isAdmin}
        onChangePassword={() => setSheet('password')}
        onDeleteAccount={() => setSheet('delete')}
      />
      <Text variant="caption" style={styles.version}>
        Version {APP_VERSION.version} · Build {APP_VERSION.buildNumber}
      </Text>

      {sheet === 'rename' && <RenameSheet name={company.name} onClose={onClose} />}
      {sheet === 'invite' && <InviteSheet onIssued={setSheet} onClose={onClose} />}
      {sheet === 'clearance' && <ClearanceSheet onClose={onClose} />}
      {sheet === 'limits' && <LimitsSheet onClose={onClose} />}
      {sheet === 'password' && <PasswordSheet onClose={onClose} />}
      {sheet === 'delete' && <DeleteAccountSheet session={session} onClose={onClose} />}
      {sheet && typeof sheet === 'object' && <CodeSheet issued={sheet} onClose={onClose} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
