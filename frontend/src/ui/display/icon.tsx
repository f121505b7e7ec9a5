import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '../theme';
import { TruckIcon } from './truck-icon';

export type IconName = keyof typeof Ionicons.glyphMap | 'truck' | 'truck-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = colors.textSecondary }: IconProps): ReactElement {
  if (name === 'truck' || name === 'truck-outline') {
    return <TruckIcon size={size} color={color} filled={name === 'truck'} />;
  }
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

interface BadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ name, tone = 'accent', size = 36 }: BadgeProps): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: fill, borderColor: border }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, borderWidth: 1 },
});
