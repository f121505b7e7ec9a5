import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text, tones } from '@/ui';

/** A piece's number, coloured as the drawing colours the piece. */
export function NumberBadge({ number, lit }: { number: number; lit: boolean }): ReactElement {
  return (
    <View style={[styles.badge, lit && styles.lit]}>
      <Text variant="strong" style={lit && styles.litText}>
        {number}
      </Text>
    </View>
  );
}

export const BADGE_WIDTH = 32;

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_WIDTH,
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: tones.accent.fill,
    borderColor: tones.accent.border,
    borderRadius: 6,
    borderWidth: 1,
  },
  lit: { backgroundColor: colors.accent },
  litText: { color: colors.ground },
});
