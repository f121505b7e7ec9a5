import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/button';
import { Inline } from '../layout/inline';
import { radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  onDismiss?: () => void;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, onDismiss, children }: Props): ReactElement {
  const { color, fill, border } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={color} />
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children ? <Inline style={styles.actions}>{children}</Inline> : null}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  body: { flex: 1, gap: 2 },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
  actions: { marginTop: spacing.sm },
});
