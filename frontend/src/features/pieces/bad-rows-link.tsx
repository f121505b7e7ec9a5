import { formatCount, type Job } from '@truckload/core/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, radii, spacing, Text, tones } from '@/ui';

/** One line, so that a phone still shows pieces under it. */
export function BadRowsLink({ id, badRowCount }: Pick<Job, 'id' | 'badRowCount'>): ReactElement {
  return (
    <View role="alert" style={styles.line}>
      <Icon name="alert-circle" color={tones.danger.color} />
      <Text variant="strong" tone="danger" style={styles.words}>
        {formatCount(badRowCount, 'row')} not imported
      </Text>
      <Button label="Fix rows" variant="plain" onPress={() => router.navigate(`/import?jobId=${id}&fix=1`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: tones.danger.fill,
    borderColor: tones.danger.border,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
