import type { LoadingRow } from '@truckload/core/drawing';
import { isolate } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, IconButton, radii, sizes, spacing, Text, tones, Touchable } from '@/ui';

import { BADGE_WIDTH, NumberBadge } from './number-badge';

const POSITIONS = [
  ['fromFront', 'From front'],
  ['fromLeft', 'From left'],
  ['restsOn', 'On top of'],
] as const;

export function describePosition(row: LoadingRow): string[] {
  return POSITIONS.map(([field, name]) => `${name} ${row[field]}`);
}

interface Props {
  row: LoadingRow;
  lit: boolean;
  /** Sets the positions beside the piece in place of below it. */
  columns: boolean;
  locked: boolean;
  onSelect: (key: string | null) => void;
  onMove: (row: LoadingRow) => void;
}

export const PieceRow = memo(function PieceRow(props: Props): ReactElement {
  const { row, lit, columns } = props;
  const { label, tieDowns, box } = row;
  const { key, piece } = box;
  const facts = [row.size, row.weight, ...row.remarks].join(' · ');
  const spoken = [facts, ...describePosition(row), ...(tieDowns ? [tieDowns] : [])].join(' · ');
  const positions = (
    <View style={[styles.positions, columns && styles.columns]}>
      {POSITIONS.map(([field, name]) => (
        <View key={field} style={styles[field]}>
          <Text variant="caption">{name}</Text>
          <Text variant="strong">{row[field]}</Text>
        </View>
      ))}
    </View>
  );
  return (
    <View style={[styles.row, lit && styles.lit]}>
      <Touchable
        aria-label={`No. ${row.number}, ${label}, ${spoken}`}
        aria-pressed={lit}
        accessibilityState={{ selected: lit }}
        onPress={() => props.onSelect(lit ? null : key)}
        style={styles.body}
      >
        <View style={styles.line}>
          <NumberBadge number={row.number} lit={lit} />
          <View style={styles.piece}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
              {label}{' '}
              <Text variant="secondary" style={styles.description}>
                {isolate(piece.description)}
              </Text>
            </Text>
            <Text variant="secondary">{facts}</Text>
          </View>
          {columns && positions}
        </View>
        {!columns && <View style={styles.underPiece}>{positions}</View>}
        {tieDowns && (
          <Text variant="caption" style={styles.underPiece}>
            {tieDowns}
          </Text>
        )}
      </Touchable>
      <View style={styles.button}>
        <IconButton
          variant="plain"
          icon="swap-horizontal"
          label={`Move ${label}`}
          disabled={props.locked}
          onPress={() => props.onMove(row)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, borderColor: colors.border, borderRadius: radii.row, borderWidth: 1 },
  lit: { backgroundColor: tones.accent.fill, borderColor: colors.accent },
  body: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: sizes.target - spacing.md,
  },
  piece: { flex: 1 },
  // A right-to-left mark would otherwise turn the whole line.
  title: { textAlign: 'left', writingDirection: 'ltr' },
  description: { fontWeight: '400' },
  underPiece: { marginLeft: BADGE_WIDTH + spacing.sm },
  positions: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  columns: { width: '47%' },
  fromFront: { flex: 1 },
  fromLeft: { flex: 1 },
  restsOn: { flex: 1.6 },
  button: { position: 'absolute', top: spacing.xs, right: 0 },
});
