import { describeHandling, formatSize, formatWeight, isolate, unitLabel } from '@truckload/core/model';
import type { Stacked, UnitRef, Units } from '@truckload/core/model';
import { explainUnassigned, type Advice } from '@truckload/core/planner';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, spacing, Text } from '@/ui';

import { SettingButtons } from '../advice/setting-buttons';
import type { LoosePiece } from './plan-items';

interface Props {
  jobId: string;
  stacked: Stacked;
  advice: readonly Advice[];
  loose: LoosePiece;
  units: Units;
  onMove: (unit: UnitRef) => void;
}

export function LooseRow({ jobId, stacked, advice, loose, units, onMove }: Props): ReactElement {
  const { piece, isUnassigned } = loose;
  // Worked out for the rows in view only, since a plan may leave a thousand over.
  const reason = isUnassigned && explainUnassigned(stacked, piece, units);
  const cure =
    isUnassigned && advice.find((entry) => entry.subject === 'unassigned' && entry.piece.id === piece.id);
  const [first] = loose.units;
  const firstLabel = unitLabel(piece, first.unitNo);
  const name = loose.units.length > 1 ? `${loose.units.length} × ${isolate(piece.mark)}` : firstLabel;
  return (
    <Card tone={reason ? 'danger' : 'warning'} style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="rowTitle">{[name, piece.description].filter(Boolean).join(' · ')}</Text>
          <Text variant="secondary">
            {[
              formatSize(piece, units),
              formatWeight(piece.weightLb, units),
              ...describeHandling(piece, units),
            ].join(' · ')}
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
      {cure && <SettingButtons jobId={jobId} settings={cure.settings} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
