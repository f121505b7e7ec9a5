import { isGoodRow, MEASURE_FIELDS, type ReadRow, type SkippedRow } from '@truckload/core/lists';
import { describeHandling, formatSize, formatWeight, type Units } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, ListRow, radii, spacing, Text, tones, Touchable } from '@/ui';

interface Props {
  row: ReadRow;
  units: Units;
  onPress: () => void;
}

export function nameOf({ mark, description }: { mark: string; description: string }): string {
  return description && description !== mark ? `${mark} · ${description}` : mark;
}

export function RowCard({ row, units, onPress }: Props): ReactElement {
  if (isGoodRow(row)) {
    const { piece, doubt } = row;
    const [size, weight] = [formatSize(piece, units), formatWeight(piece.weightLb, units)];
    const traits = [
      piece.stackable && 'stackable',
      !piece.included && 'left out',
      ...describeHandling(piece, units),
    ];
    return (
      <ListRow
        label={`Edit row ${row.row}, ${piece.mark}: ${size}, ${weight}, quantity ${piece.qty}. ${doubt ?? ''}`.trim()}
        title={nameOf(piece)}
        subtitle={[size, ...traits].filter(Boolean).join(' · ')}
        meta={
          doubt && (
            <Text variant="secondary" tone="warning">
              {doubt}
            </Text>
          )
        }
        figure={weight}
        caption={piece.qty > 1 ? `each · qty ${piece.qty}` : 'qty 1'}
        onPress={onPress}
      />
    );
  }
  const { cells, reason } = row;
  const [length, width, height, weight] = MEASURE_FIELDS.map((field) =>
    /\d/.test(cells[field]) ? cells[field] : '?',
  );
  return (
    <Touchable
      aria-label={`Fix row ${row.row}, ${cells.mark}: ${reason}`}
      onPress={onPress}
      style={styles.red}
    >
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={2}>
          {nameOf(cells)}
        </Text>
        <Text variant="secondary">{`${length} × ${width} × ${height} · ${weight}`}</Text>
        <Text tone="danger">{`Row ${row.row}: ${reason}`}</Text>
      </View>
      <Icon name="create-outline" color={tones.danger.color} />
    </Touchable>
  );
}

export function SkippedCard({ skipped, onTake }: { skipped: SkippedRow; onTake: () => void }): ReactElement {
  return (
    <ListRow
      title={`Row ${skipped.row} skipped · ${skipped.reason}`}
      subtitle={skipped.text}
      trailing={
        <Button
          variant="plain"
          label="It's a piece"
          accessibilityLabel={`It's a piece: row ${skipped.row}`}
          onPress={onTake}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  red: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: tones.danger.fill,
    borderColor: tones.danger.border,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
});
