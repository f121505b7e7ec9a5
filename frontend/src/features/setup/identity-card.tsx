import type { Session } from '@truckload/core/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFleet } from '@/stores/fleet';
import { Card, Chip, IconBadge, Text } from '@/ui';

export function IdentityCard({ session: { company, member } }: { session: Session }): ReactElement {
  const isOffline = useFleet((fleet) => fleet.failure !== null);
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
        <Chip label={isOffline ? 'Offline' : 'Live'} tone={isOffline ? 'warning' : 'accent'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
