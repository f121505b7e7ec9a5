import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Heading } from './text';

interface SectionHeadProps {
  title: string;
  action?: ReactNode;
}

export function SectionHead({ title, action }: SectionHeadProps): ReactElement {
  return (
    <View style={styles.head}>
      <Heading style={styles.title}>{title}</Heading>
      {action}
    </View>
  );
}

interface CardProps extends Partial<SectionHeadProps> {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, tone, style, children }: CardProps): ReactElement {
  return (
    <View style={[styles.card, tone && { borderColor: tones[tone].border }, style]}>
      {title ? <SectionHead title={title} action={action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
