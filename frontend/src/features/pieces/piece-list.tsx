import { withPiece, withPiecesSorted, type PieceOrder, type SortField } from '@truckload/core/jobs';
import type { Job, Piece } from '@truckload/core/model';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { updateJob } from '@/stores/jobs';
import { Button, EmptyState, FilterPills, IconButton, listContent, SearchField, spacing, Text } from '@/ui';

import { ColumnHeads, PieceRow, ROW_GAP } from './piece-row';

const TABLE_FROM = 640;
const ROW_HEIGHT = { table: 52, card: 76 };

const SORT_NAMES: Record<SortField, string> = {
  mark: 'Mark',
  weightLb: 'Weight',
  lengthIn: 'Length',
  widthIn: 'Width',
  heightIn: 'Height',
  qty: 'Qty',
};

/** Marks start from A and figures from the largest; choosing the same field again reverses it. */
function nextOrder(field: SortField, order: PieceOrder | null): PieceOrder {
  return { field, descending: field === order?.field ? !order.descending : field !== 'mark' };
}

interface Props {
  job: Job;
  onEdit: (piece: Piece) => void;
  onAdd: () => void;
  onImport: () => void;
  /** Scrolls away above the pieces. */
  children: ReactNode;
}

export function PieceList({ job, onEdit, onAdd, onImport, children }: Props): ReactElement {
  const { id, pieces, units } = job;
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<PieceOrder | null>(null);
  const [header, setHeader] = useState<{ width: number; height: number } | null>(null);
  const { fontScale } = useWindowDimensions();
  const isTable = fontScale <= 1 && (header?.width ?? 0) >= TABLE_FROM;
  const height = Math.ceil(Math.max(1, fontScale) * (isTable ? ROW_HEIGHT.table : ROW_HEIGHT.card));
  const pitch = height + ROW_GAP;

  const wanted = search.trim().toLowerCase();
  const shown = wanted
    ? pieces.filter(({ mark, description }) => `${mark} ${description}`.toLowerCase().includes(wanted))
    : pieces;

  const sortBy = (field: SortField): void => {
    const next = nextOrder(field, order);
    setOrder(next);
    updateJob(id, (latest) => withPiecesSorted(latest, next));
  };
  const sortOptions = (Object.keys(SORT_NAMES) as SortField[]).map((value) => ({
    value,
    label: SORT_NAMES[value] + (value !== order?.field ? '' : order.descending ? ' ↓' : ' ↑'),
  }));

  const onChange = useCallback((piece: Piece) => updateJob(id, (latest) => withPiece(latest, piece)), [id]);
  const renderRow = useCallback(
    ({ item }: { item: Piece }) => (
      <PieceRow piece={item} {...{ units, isTable, height, onEdit, onChange }} />
    ),
    [units, isTable, height, onEdit, onChange],
  );

  return (
    <FlatList
      data={shown}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: (header?.height ?? 0) + index * pitch })}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeader(nativeEvent.layout)}>
          {children}
          <View style={styles.line}>
            <View style={styles.fill}>
              <SearchField label="Search pieces" placeholder="Search" value={search} onChange={setSearch} />
            </View>
            <IconButton icon="document-attach-outline" label="Import list" onPress={onImport} />
            <Button
              icon="add"
              label="Add"
              accessibilityLabel="Add piece"
              variant="secondary"
              onPress={onAdd}
            />
          </View>
          {pieces.length > 0 && (
            <View>
              <View style={styles.line}>
                <Text variant="section">Sort</Text>
                <View style={styles.fill}>
                  <FilterPills
                    label="Sort by"
                    options={sortOptions}
                    value={order?.field ?? null}
                    onChange={sortBy}
                  />
                </View>
              </View>
              <ColumnHeads isTable={isTable} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        pieces.length > 0 ? (
          <EmptyState
            icon="search-outline"
            title="No pieces match"
            message="Try part of a mark or a description."
          />
        ) : (
          <EmptyState
            icon="cube-outline"
            title="No pieces yet"
            message="Add a piece, or import a packing list."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...listContent, gap: 0, paddingTop: 0 },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
