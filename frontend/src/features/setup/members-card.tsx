import type { IssuedCode, Member } from '@truckload/core/sync';
import type { ReactElement } from 'react';

import { refreshCompany, useCompany } from '@/stores/session-company';
import { Banner, Button, Card, IconButton, ListRow, LoadingState, messageOf } from '@/ui';

import { formatExpiry } from './code-sheet';
import { manageInvitation, manageMember } from './member-actions';

interface Props {
  me: Member;
  onInvite: () => void;
  onIssued: (issued: IssuedCode) => void;
}

export function MembersCard({ me, onInvite, onIssued }: Props): ReactElement {
  const { details, failure } = useCompany();
  const menu = (email: string, open: () => void): ReactElement => (
    <IconButton icon="ellipsis-horizontal" variant="plain" label={`Manage ${email}`} onPress={open} />
  );
  return (
    <Card
      title="Members"
      action={
        me.isAdmin && (
          <Button variant="secondary" icon="person-add-outline" label="Invite" onPress={onInvite} />
        )
      }
    >
      {failure !== null && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          title="Members need a connection"
          message={messageOf(failure)}
        >
          <Button variant="secondary" label="Reload members" onPress={refreshCompany} />
        </Banner>
      )}
      {!details && failure === null && <LoadingState label="Loading members" />}
      {details?.members.map((member) => (
        <ListRow
          key={member.id}
          icon={member.isAdmin ? 'shield-checkmark-outline' : 'person-outline'}
          tone={member.isAdmin ? 'accent' : 'neutral'}
          title={member.email}
          subtitle={`${member.isAdmin ? 'Admin' : 'Member'}${member.id === me.id ? ' · you' : ''}`}
          trailing={
            me.isAdmin && member.id !== me.id && menu(member.email, () => manageMember(member, onIssued))
          }
        />
      ))}
      {details?.invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          icon="hourglass-outline"
          tone="info"
          title={invitation.email}
          subtitle={`Invited · until ${formatExpiry(invitation.expiresAt)}`}
          trailing={menu(invitation.email, () => manageInvitation(invitation, onIssued))}
        />
      ))}
    </Card>
  );
}
