import { countTrucks, formatCount, type JobState, type Plan } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, Icon, JobStateChip, radii, spacing, Text, tones, Touchable } from '@/ui';

interface Props {
  plan: Plan;
  state: JobState;
  onPress: () => void;
}

/** It has one height in either state, so that leaving out a piece does not shift the list under the finger. */
export function PlanLink({ plan, state, onPress }: Props): ReactElement {
  const barges = plan.loads.length - countTrucks(plan);
  const trucks = formatCount(countTrucks(plan), 'truck');
  const { border } = tones[state === 'stale' ? 'warning' : 'accent'];
  return (
    <Touchable onPress={onPress} style={[styles.link, { borderColor: border }]}>
      <View style={styles.words}>
        <Text variant="rowTitle">View plan</Text>
        <Text variant="secondary" numberOfLines={1}>
          {barges > 0 ? `${formatCount(barges, 'barge')} · ${trucks}` : trucks}
        </Text>
      </View>
      <View>
        <JobStateChip state={state} />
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
