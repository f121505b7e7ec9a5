import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { useFleet } from '@/stores/fleet';
import { signOut } from '@/stores/session';
import { useCompany } from '@/stores/session-company';
import { attempt, Button, Card, confirm, inform } from '@/ui';

async function askAndSignOut(): Promise<void> {
  const unsentCount = useFleet.getState().waiting.length;
  const isWanted = await confirm(
    unsentCount > 0
      ? {
          title: `${formatCount(unsentCount, 'fleet edit')} not sent yet`,
          message:
            "Unsent edits stay on this device. Your colleagues won't get them until you sign in here again.",
          confirmLabel: 'Sign out anyway',
          destructive: true,
        }
      : {
          title: 'Sign out?',
          message:
            'Your jobs stay on this device, hidden until you sign in again. Signing in needs a connection.',
          confirmLabel: 'Sign out',
        },
  );
  if (isWanted) await attempt("Can't sign out", signOut);
}

interface Props {
  isAdmin: boolean;
  onChangePassword: () => void;
  onDeleteAccount: () => void;
}

export function AccountCard({ isAdmin, onChangePassword, onDeleteAccount }: Props): ReactElement {
  const hasColleagues = useCompany(({ details }) => (details?.members.length ?? 0) > 1);
  const explainHandover = (): Promise<void> =>
    inform({
      title: 'Hand over first',
      message:
        'The company needs an admin. Under Members, make someone else the admin, or remove the others.',
    });
  return (
    <Card title="Account">
      <Button variant="secondary" icon="key-outline" label="Change password" onPress={onChangePassword} />
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={askAndSignOut} />
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete account"
        onPress={isAdmin && hasColleagues ? explainHandover : onDeleteAccount}
      />
    </Card>
  );
}
