import { spanLength, tierCount, wholeSpan, zoomSpan } from '@truckload/core/drawing';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/button';
import { FilterPills } from '../controls/choices';
import { Text } from '../display/text';
import { spacing } from '../theme';
import type { Viewport } from './use-viewport';

const ZOOM_STEP = 1.6;

interface Props {
  report: LoadReport;
  viewport: Viewport;
  /** Shown where there are no tiers to choose. */
  hint?: string;
}

export function DeckToolbar({ report, viewport, hint }: Props): ReactElement {
  const { span, tier, moveTo, showTier } = viewport;
  const isWhole = spanLength(span) >= spanLength(wholeSpan(report));
  const isClosest = spanLength(zoomSpan(report, span, ZOOM_STEP)) > 0.99 * spanLength(span);
  const tiers = Array.from({ length: tierCount(report) }, (_, i) => ({
    value: `${i + 1}`,
    label: `Tier ${i + 1}`,
  }));
  return (
    <View style={styles.toolbar}>
      <View style={styles.tiers}>
        {tiers.length > 1 ? (
          <FilterPills
            label="Tier shown"
            options={[{ value: 'all', label: 'All' }, ...tiers]}
            value={tier === null ? 'all' : `${tier}`}
            onChange={(value) => showTier(value === 'all' ? null : Number(value))}
          />
        ) : (
          <Text variant="secondary">{hint}</Text>
        )}
      </View>
      <IconButton
        icon="remove"
        label="Zoom out"
        repeats
        disabled={isWhole}
        onPress={() => moveTo((now) => zoomSpan(report, now, 1 / ZOOM_STEP))}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        repeats
        disabled={isClosest}
        onPress={() => moveTo((now) => zoomSpan(report, now, ZOOM_STEP, viewport.focus))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tiers: { flex: 1 },
});
