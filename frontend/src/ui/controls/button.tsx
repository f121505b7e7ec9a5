import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { colors, radii, spacing, tones } from '../theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { color: colors.ground, fill: colors.accent, border: colors.accent },
  secondary: { color: colors.text, fill: colors.card, border: colors.inputBorder },
  danger: tones.danger,
  plain: { color: colors.accent, fill: 'transparent', border: 'transparent' },
};
export type ButtonVariant = keyof typeof VARIANTS;

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a line equally with its neighbours. */
  grow?: boolean;
  /** It stays in place and is meant to be tapped in quick runs, as a stepper's buttons are. */
  repeats?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, busy, disabled, grow, accessibilityLabel } = props;
  const { color, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={props.repeats}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        grow && styles.grow,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'variant' | 'disabled' | 'repeats'> {
  icon: IconName;
}

/** `label` is its name for screen readers. */
export function IconButton({ icon, label, variant = 'secondary', ...rest }: IconButtonProps): ReactElement {
  const { color, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} color={variant === 'plain' ? colors.textSecondary : color} />
    </Touchable>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  round,
  button: { ...round, flexDirection: 'row', gap: 6, maxWidth: '100%', paddingHorizontal: spacing.lg },
  grow: { flexGrow: 1, flexBasis: 130 },
  label: { flexShrink: 1, textAlign: 'center' },
});
