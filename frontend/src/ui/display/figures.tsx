import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../layout/window';
import { radii, spacing, tones, type Tone } from '../theme';
import { Text } from './text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** Lays out FigureTiles, as many to a line as fit. */
export function FigureTiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

export function FigureTile({
  label,
  value,
  caption,
  tone = 'neutral',
  compact,
}: FigureProps & { caption?: string; compact?: boolean }): ReactElement {
  const isTight = useIsNarrow() && compact;
  return (
    <View
      accessible
      style={[
        styles.tile,
        compact && styles.compact,
        isTight && styles.tight,
        { backgroundColor: tones[tone].fill },
      ]}
    >
      <Text variant="label">{label}</Text>
      <Text variant={isTight ? 'rowTitle' : 'figure'} tone={tone === 'neutral' ? undefined : tone}>
        {value}
      </Text>
      {caption ? <Text variant="secondary">{caption}</Text> : null}
    </View>
  );
}

export function LabelValue({ label, value, tone }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" tone={tone} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: 140, gap: spacing.xs, padding: spacing.md, borderRadius: radii.row },
  compact: { flexBasis: 100, gap: 0, paddingHorizontal: 10, paddingVertical: spacing.sm },
  tight: { flexBasis: 80, paddingHorizontal: 5 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: spacing.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
