import { useSegments } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '@/stores/session';
import { colors, IconButton, radii, spacing, Text, tones } from '@/ui';

import { NavItems } from './nav-items';

const OPEN_WIDTH = 220;
const COLLAPSED_WIDTH = 64;
/** Under these, an open sidebar and a list pane leave a table, or a load's drawing, too little room. */
const OPEN_FROM = 1200;
const OPEN_BESIDE_DRAWING_FROM = 1500;

export function Sidebar(): ReactElement {
  const company = useSession((state) => state.session?.company.name);
  const segments: string[] = useSegments();
  const hasRoom =
    useWindowDimensions().width >= (segments.includes('load') ? OPEN_BESIDE_DRAWING_FROM : OPEN_FROM);
  const [chosen, setChosen] = useState<boolean | null>(null);
  const isOpen = chosen ?? hasRoom;
  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <View style={[styles.column, { width: isOpen ? OPEN_WIDTH : COLLAPSED_WIDTH }]}>
        <View style={styles.brand}>
          {isOpen && (
            <>
              <View style={styles.dot} />
              <Text variant="figure" style={styles.fill}>
                Truckload
              </Text>
            </>
          )}
          <IconButton
            variant="plain"
            icon={isOpen ? 'chevron-back' : 'chevron-forward'}
            label={isOpen ? 'Collapse sidebar' : 'Expand sidebar'}
            onPress={() => setChosen(!isOpen)}
          />
        </View>
        <View role="tablist" aria-orientation="vertical" style={styles.items}>
          <NavItems labels={isOpen ? 'strong' : null} style={styles.item} activeStyle={styles.active} />
        </View>
        {isOpen && (
          <Text variant="caption" numberOfLines={2} style={styles.company}>
            {company}
          </Text>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: colors.card, borderRightColor: colors.border, borderRightWidth: 1 },
  column: { flex: 1, gap: spacing.lg, paddingHorizontal: 10, paddingVertical: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: {
    width: 12,
    height: 12,
    marginLeft: spacing.lg,
    backgroundColor: colors.accent,
    borderRadius: radii.round,
  },
  fill: { flex: 1 },
  items: { flex: 1, gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  active: { backgroundColor: tones.accent.fill },
  company: { paddingHorizontal: spacing.md },
});
