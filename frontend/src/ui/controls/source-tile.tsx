import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconBadge, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  tone?: Tone;
  selected?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A large choice, such as where a list comes from or what to export. Several go in an `Inline`. */
export function SourceTile(props: Props): ReactElement {
  const { icon, title, subtitle, tone = 'accent', selected, busy, disabled, onPress } = props;
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      aria-current={selected}
      accessibilityHint={subtitle}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.tile, selected && { backgroundColor: tones[tone].fill, borderColor: tones[tone].color }]}
    >
      <IconBadge name={icon} tone={tone} size={44} />
      <View style={styles.words}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={tones[tone].color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minWidth: 230,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  words: { flexGrow: 1, width: 0, gap: 2 },
});
