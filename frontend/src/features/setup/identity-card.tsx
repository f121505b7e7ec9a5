import type { Session } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { syncTrouble, useFleet } from '@/stores/fleet';
import { Card, Chip, IconBadge, Text } from '@/ui';

const STATUSES = {
  live: { label: 'Live', tone: 'accent' },
  offline: { label: 'Offline', tone: 'warning' },
  'server-full': { label: 'Server full', tone: 'danger' },
  storage: { label: "Can't save", tone: 'danger' },
} as const;

export function IdentityCard({ session: { company, member } }: { session: Session }): ReactElement {
  const status = STATUSES[useFleet(syncTrouble) ?? 'live'];
  return (
    <Card style={styles.card}>
      <IconBadge name="business" size={48} />
      <View style={styles.words}>
        <Text variant="figure">{company.name}</Text>
        <Text variant="secondary">
          {member.isAdmin ? 'Admin' : 'Member'} · {member.email}
        </Text>
      </View>
      <View>
        <Chip {...status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
