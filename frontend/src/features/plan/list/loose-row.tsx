import { formatSize, formatWeight, unitLabel, type UnitRef, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, spacing, Text } from '@/ui';

import type { LoosePiece } from './plan-items';

interface Props {
  loose: LoosePiece;
  units: Units;
  onMove: (unit: UnitRef) => void;
}

export function LooseRow({ loose, units, onMove }: Props): ReactElement {
  const { piece, reason } = loose;
  const [first] = loose.units;
  const firstLabel = unitLabel(piece, first.unitNo);
  const name = loose.units.length > 1 ? `${loose.units.length} × ${piece.mark}` : firstLabel;
  return (
    <Card tone={reason ? 'danger' : 'warning'} style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="rowTitle">{[name, piece.description].filter(Boolean).join(' · ')}</Text>
          <Text variant="secondary">
            {formatSize(piece, units)} · {formatWeight(piece.weightLb, units)}
          </Text>
        </View>
        <Button
          variant="secondary"
          label="Move"
          accessibilityLabel={`Move ${firstLabel}`}
          onPress={() => onMove(first)}
        />
      </View>
      {reason ? <Text tone="danger">{reason}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
