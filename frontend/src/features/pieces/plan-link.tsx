import { describeLoads } from '@truckload/core/jobs';
import { formatNumber, type JobState, type Plan } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, colors, Icon, JobStateChip, radii, spacing, Text, tones, Touchable } from '@/ui';

interface Props {
  plan: Plan;
  state: JobState;
  onPress: () => void;
}

/** It has one height in either state, so that leaving out a piece does not shift the list under the finger. */
export function PlanLink({ plan, state, onPress }: Props): ReactElement {
  const { border } = tones[state === 'stale' ? 'warning' : 'neutral'];
  return (
    <Touchable onPress={onPress} style={[styles.link, { borderColor: border }]}>
      <View style={styles.words}>
        <Text variant="rowTitle">View plan</Text>
        <Text variant="secondary" numberOfLines={1}>
          {describeLoads(plan)}
        </Text>
      </View>
      <View>
        {state === 'stacked' && plan.unassigned.length > 0 ? (
          <Chip label={`${formatNumber(plan.unassigned.length)} unassigned`} tone="danger" />
        ) : (
          <JobStateChip state={state} />
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.textDim} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
