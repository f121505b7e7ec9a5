import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Leaves the label to screen readers, where room is short. */
  iconOnly?: boolean;
}

export function Chip({ label, tone = 'neutral', icon, iconOnly }: Props): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View
      {...(iconOnly && { role: 'img', 'aria-label': label })}
      style={[styles.chip, { backgroundColor: fill, borderColor: border }]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      {!iconOnly && (
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
