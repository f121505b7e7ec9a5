import { formatSize, formatWeight, type Piece, type Units } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, colors, radii, spacing, Text, Toggle, Touchable } from '@/ui';

export const ROW_GAP = spacing.xs;

interface Props {
  piece: Piece;
  units: Units;
  /** Its figures stand in columns, where the list is wide enough. */
  isTable: boolean;
  /** The same for every row, so that a long list can be placed without measuring it. */
  height: number;
  onEdit: (piece: Piece) => void;
  onChange: (piece: Piece) => void;
}

export const PieceRow = memo(function PieceRow(props: Props): ReactElement {
  const { piece, units, isTable, height, onEdit, onChange } = props;
  const size = formatSize(piece, units);
  const weight = formatWeight(piece.weightLb, units);
  const dim = !piece.included && styles.dim;

  return (
    <View style={[styles.row, { height }, !piece.included && styles.leftOut]}>
      <Checkbox
        hideLabel
        label={`Include ${piece.mark}`}
        value={piece.included}
        onChange={(included) => onChange({ ...piece, included })}
      />
      <Touchable
        aria-label={`Edit ${piece.mark}: ${size}, ${weight}, quantity ${piece.qty}`}
        onPress={() => onEdit(piece)}
        style={isTable ? styles.columns : styles.lines}
      >
        <Text numberOfLines={isTable ? 2 : 1} variant="secondary" style={isTable && styles.name}>
          <Text variant="rowTitle" style={!piece.included && styles.struck}>
            {piece.mark}
          </Text>
          {isTable ? '\n' : '  '}
          {piece.description}
        </Text>
        <Text numberOfLines={1} style={[dim, isTable && styles.size]}>
          {size}
        </Text>
        <Text numberOfLines={1} style={[dim, isTable && styles.weight]}>
          {isTable ? weight : `${weight} · qty ${piece.qty}`}
        </Text>
        {isTable && <Text style={[dim, styles.qty]}>{piece.qty}</Text>}
      </Touchable>
      <Toggle
        hideLabel
        label={`${piece.mark} is stackable`}
        value={piece.stackable}
        onChange={(stackable) => onChange({ ...piece, stackable })}
      />
    </View>
  );
});

/** Names the row's columns. Each control also carries its own name, so screen readers skip this. */
export function ColumnHeads({ isTable }: { isTable: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.heads}>
      <Text variant="label" style={styles.name}>
        Include
      </Text>
      {isTable && (
        <>
          <Text variant="label" style={styles.size}>
            Length × width × height
          </Text>
          <Text variant="label" style={styles.weight}>
            Weight each
          </Text>
          <Text variant="label" style={styles.qty}>
            Qty
          </Text>
        </>
      )}
      <Text variant="label" style={styles.stackable}>
        Stackable
      </Text>
    </View>
  );
}

const line = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  row: {
    ...line,
    marginBottom: ROW_GAP,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  leftOut: { backgroundColor: 'transparent', borderColor: colors.divider },
  dim: { color: colors.textDim },
  struck: { color: colors.textDim, textDecorationLine: 'line-through' },
  lines: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.xs },
  columns: { ...line, flex: 1, alignSelf: 'stretch', paddingRight: spacing.xl },
  heads: { ...line, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  name: { flex: 1, paddingRight: spacing.sm },
  size: { width: 190 },
  weight: { width: 84, textAlign: 'right' },
  qty: { width: 36, textAlign: 'right' },
  stackable: { minWidth: 68, textAlign: 'right' },
});
