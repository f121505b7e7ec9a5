import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, sizes, spacing, useIsShort } from '@/ui';

import { NavItems } from './nav-items';

const DOCK_HEIGHT = 66;

export function Dock(): ReactElement {
  const isShort = useIsShort();
  return (
    <SafeAreaView role="navigation" edges={['bottom', 'left', 'right']} style={styles.dock}>
      <View role="tablist" style={[styles.items, { minHeight: isShort ? sizes.target : DOCK_HEIGHT }]}>
        <NavItems labels="label" style={[styles.item, isShort && styles.sideBySide]} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.card, borderTopColor: colors.border, borderTopWidth: 1 },
  items: { flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  sideBySide: { flexDirection: 'row', gap: spacing.sm },
});
