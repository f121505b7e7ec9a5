import { formatCount } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stopStack, type StackRun } from '@/stores/stacking';
import { Button, Card, ProgressBar, spacing, Text } from '@/ui';

const DOING: Record<StackRun['action'], string> = {
  Stack: 'Stacking',
  'Re-stack': 'Stacking',
  'Search longer': 'Searching longer',
  'Fill barges': 'Filling barges',
};

export function ProgressCard({ run }: { run: StackRun }): ReactElement {
  const doing = DOING[run.action];
  const canStop = run.action !== 'Fill barges';
  return (
    <Card tone="accent">
      <View style={styles.head}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="section" tone="accent">
            {doing}
          </Text>
          <Text variant="hero">
            {run.trucks === null ? 'Placing pieces…' : `${formatCount(run.trucks, 'truck')} so far`}
          </Text>
        </View>
        {canStop && (
          <Button variant="secondary" icon="stop" label="Stop" busy={run.isStopping} onPress={stopStack} />
        )}
      </View>
      <ProgressBar label={doing} fraction={run.fraction} />
      {canStop && <Text variant="secondary">Stop at any time: the best plan so far is kept.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
});
