import { ALL_PIECES, filtersFor, searchPieces, withPiece } from '@truckload/core/jobs';
import type { Job, Piece } from '@truckload/core/model';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { updateJob } from '@/stores/jobs';
import { EmptyState, listContent, spacing } from '@/ui';

import { SelectTools } from '../many/select-tools';
import type { Selection } from '../many/use-selection';
import { ListTools } from './list-tools';
import { ColumnHeads, PieceRow, SelectableRow } from './piece-row';
import { rowHeight, rowOffsets } from './row-heights';

const TABLE_FROM = 640;

interface Props {
  job: Job;
  selection: Selection;
  onEdit: (piece: Piece) => void;
  onAdd: () => void;
  /** Scrolls away above the pieces, and makes way while they are being selected. */
  children: ReactNode;
}

export function PieceList({ job, selection, onEdit, onAdd, children }: Props): ReactElement {
  const { id, pieces, units } = job;
  const { ids, select, start } = selection;
  const isSelecting = ids !== null;
  const [search, setSearch] = useState('');
  const [filterKey, setFilterKey] = useState(ALL_PIECES.key);
  const [header, setHeader] = useState<{ width: number; height: number } | null>(null);
  const { fontScale } = useWindowDimensions();
  const isTable = fontScale <= 1 && (header?.width ?? 0) >= TABLE_FROM;

  const filters = useMemo(() => (isSelecting ? filtersFor(pieces) : []), [isSelecting, pieces]);
  const filter = filters.find(({ key }) => key === filterKey) ?? ALL_PIECES;
  const shown = useMemo(() => searchPieces(pieces, search).filter(filter.matches), [pieces, search, filter]);
  const offsets = useMemo(() => rowOffsets(shown, isTable, fontScale), [shown, isTable, fontScale]);

  const startSelecting = useCallback(() => {
    setFilterKey(ALL_PIECES.key);
    start();
  }, [start]);
  const onChange = useCallback((piece: Piece) => updateJob(id, (latest) => withPiece(latest, piece)), [id]);
  const renderRow = useCallback(
    ({ item: piece }: { item: Piece }) => {
      const row = { piece, units, isTable, height: rowHeight(piece, isTable, fontScale) };
      return ids ? (
        <SelectableRow {...row} isSelected={ids.has(piece.id)} onSelect={select} />
      ) : (
        <PieceRow {...row} onEdit={onEdit} onChange={onChange} />
      );
    },
    [units, isTable, fontScale, ids, select, onEdit, onChange],
  );

  return (
    <FlatList
      data={shown}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        index,
        length: offsets[index + 1] - offsets[index],
        offset: (header?.height ?? 0) + offsets[index],
      })}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeader(nativeEvent.layout)}>
          {!isSelecting && children}
          <View>
            {ids ? (
              <SelectTools
                onSearch={setSearch}
                onFilter={setFilterKey}
                onSelect={select}
                {...{ search, filters, filter, shown, ids }}
              />
            ) : (
              <ListTools
                jobId={id}
                hasPieces={pieces.length > 0}
                hasGroups={pieces.some(({ group }) => group)}
                onSearch={setSearch}
                onSelect={startSelecting}
                {...{ search, onAdd }}
              />
            )}
            {shown.length > 0 && <ColumnHeads first={ids ? 'Select' : 'Include'} isTable={isTable} />}
          </View>
        </View>
      }
      ListEmptyComponent={
        pieces.length > 0 ? (
          <EmptyState
            icon="search-outline"
            title="No pieces match"
            message="Try part of a mark, a description or a group."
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
});
