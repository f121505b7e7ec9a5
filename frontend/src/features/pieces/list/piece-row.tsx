import { describeHandling, formatSize, formatWeight, type Piece, type Units } from '@truckload/core/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, colors, Icon, radii, sizes, spacing, Text, Toggle, tones, Touchable } from '@/ui';

import { handlingLines, ROW_GAP } from './row-heights';

interface FactsProps {
  piece: Piece;
  units: Units;
  /** Its figures stand in columns, where the list is wide enough. */
  isTable: boolean;
}

function describePiece({ piece, units }: FactsProps): string {
  const figures = [formatSize(piece, units), formatWeight(piece.weightLb, units), `quantity ${piece.qty}`];
  return `${piece.mark}: ${[...figures, ...describeHandling(piece, units)].join(', ')}`;
}

function Facts({ piece, units, isTable }: FactsProps): ReactElement {
  const weight = formatWeight(piece.weightLb, units);
  const handling = describeHandling(piece, units).join(' · ');
  const dim = !piece.included && styles.dim;
  return (
    <>
      <View style={isTable && styles.columns}>
        <Text numberOfLines={isTable ? 2 : 1} variant="secondary" style={isTable && styles.name}>
          <Text variant="rowTitle" style={!piece.included && styles.struck}>
            {piece.mark}
          </Text>
          {isTable ? '\n' : '  '}
          {piece.description}
        </Text>
        <Text numberOfLines={1} style={[dim, isTable && styles.size]}>
          {formatSize(piece, units)}
        </Text>
        <Text numberOfLines={1} style={[dim, isTable && styles.weight]}>
          {isTable ? weight : `${weight} · qty ${piece.qty}`}
        </Text>
        {isTable && <Text style={[dim, styles.qty]}>{piece.qty}</Text>}
      </View>
      {handling !== '' && (
        <Text
          numberOfLines={handlingLines(piece, isTable)}
          variant="secondary"
          tone={dim ? undefined : 'info'}
        >
          {handling}
        </Text>
      )}
    </>
  );
}

interface RowProps extends FactsProps {
  height: number;
  onEdit: (piece: Piece) => void;
  onChange: (piece: Piece) => void;
}

export const PieceRow = memo(function PieceRow(props: RowProps): ReactElement {
  const { piece, units, isTable, height, onEdit, onChange } = props;
  return (
    <View style={[styles.row, { height }, !piece.included && styles.leftOut]}>
      <Checkbox
        hideLabel
        label={`Include ${piece.mark}`}
        value={piece.included}
        onChange={(included) => onChange({ ...piece, included })}
      />
      <Touchable
        aria-label={`Edit ${describePiece(props)}`}
        onPress={() => onEdit(piece)}
        style={styles.facts}
      >
        <Facts {...{ piece, units, isTable }} />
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

interface SelectableProps extends FactsProps {
  height: number;
  isSelected: boolean;
  onSelect: (pieces: Piece[], isSelected: boolean) => void;
}

/** The whole row is one box to tick. Its mark is round, to tell it from Include. */
export const SelectableRow = memo(function SelectableRow(props: SelectableProps): ReactElement {
  const { piece, units, isTable, height, isSelected, onSelect } = props;
  const states = [piece.stackable && ', stackable', !piece.included && ', left out'].filter(Boolean).join('');
  return (
    <Touchable
      repeats
      role="checkbox"
      aria-label={`Select ${describePiece(props)}${states}`}
      aria-checked={isSelected}
      onPress={() => onSelect([piece], !isSelected)}
      style={[styles.row, { height }, !piece.included && styles.leftOut, isSelected && styles.selected]}
    >
      <View style={styles.control}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.accent : colors.textDim}
        />
      </View>
      <View style={styles.facts}>
        <Facts {...{ piece, units, isTable }} />
      </View>
      <View style={styles.control}>
        <Text variant="secondary">{piece.stackable ? 'Yes' : 'No'}</Text>
      </View>
    </Touchable>
  );
});

/** Names the row's columns. Each control also carries its own name, so screen readers skip this. */
export function ColumnHeads({ first, isTable }: { first: string; isTable: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.heads}>
      <Text variant="label" style={styles.name}>
        {first}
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
  selected: { backgroundColor: tones.accent.fill, borderColor: tones.accent.border },
  control: { minWidth: sizes.target, alignItems: 'center' },
  facts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.xs },
  columns: { ...line, paddingRight: spacing.xl - spacing.xs },
  heads: { ...line, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  name: { flex: 1, paddingRight: spacing.sm },
  size: { width: 190 },
  weight: { width: 84, textAlign: 'right' },
  qty: { width: 36, textAlign: 'right' },
  stackable: { minWidth: 68, textAlign: 'right' },
});
