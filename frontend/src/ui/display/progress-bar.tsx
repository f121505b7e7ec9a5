import { clamp } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface Props {
  label: string;
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    backgroundColor: colors.divider,
    borderRadius: radii.round,
  },
});
