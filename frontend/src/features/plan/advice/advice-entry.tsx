import { adviceTitle, type Advice } from '@truckload/core/planner';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '@/ui';

import { SettingButtons } from './setting-buttons';

interface Props {
  jobId: string;
  advice: Advice;
  namesLoads: boolean;
  onApply?: () => void;
}

export function AdviceEntry({ jobId, advice, namesLoads, onApply }: Props): ReactElement {
  return (
    <View style={styles.entry}>
      <View style={styles.words}>
        <Text variant="rowTitle">{adviceTitle(advice, namesLoads)}</Text>
        <Text>{advice.text}</Text>
      </View>
      <SettingButtons jobId={jobId} settings={advice.settings} onApply={onApply} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  words: { gap: 2 },
});
