import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Inline } from '../layout/inline';
import { colors, spacing, type Tone } from '../theme';
import { IconBadge, type IconName } from './icon';
import { Heading, Text } from './text';

interface StateProps {
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: StateProps & { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={styles.state}>
      <IconBadge name={icon} tone={tone} size={56} />
      <Heading variant="figure" style={styles.centred}>
        {title}
      </Heading>
      {message ? <Text style={[styles.centred, styles.message]}>{message}</Text> : null}
      {children ? <Inline style={styles.actions}>{children}</Inline> : null}
    </View>
  );
}

export function ErrorState(props: StateProps): ReactElement {
  return <EmptyState icon="alert-circle-outline" tone="danger" {...props} />;
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text aria-hidden variant="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  centred: { textAlign: 'center' },
  message: { maxWidth: 360, color: colors.textSecondary },
  actions: { justifyContent: 'center', marginTop: spacing.xs },
});
