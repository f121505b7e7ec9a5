import { withPiece } from '@truckload/core/jobs';
import type { Job, Piece } from '@truckload/core/model';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { updateJob } from '@/stores/jobs';
import { EmptyState, listContent, spacing } from '@/ui';

import { ListTools } from './list-tools';
import { PieceRow, ROW_GAP } from './piece-row';

const TABLE_FROM = 640;
const ROW_HEIGHT = { table: 52, card: 76 };

interface Props {
  job: Job;
  onEdit: (piece: Piece) => void;
  onAdd: () => void;
  /** Scrolls away above the pieces. */
  children: ReactNode;
}

export function PieceList({ job, onEdit, onAdd, children }: Props): ReactElement {
  const { id, pieces, units } = job;
  const [search, setSearch] = useState('');
  const [header, setHeader] = useState<{ width: number; height: number } | null>(null);
  const { fontScale } = useWindowDimensions();
  const isTable = fontScale <= 1 && (header?.width ?? 0) >= TABLE_FROM;
  const height = Math.ceil(Math.max(1, fontScale) * (isTable ? ROW_HEIGHT.table : ROW_HEIGHT.card));
  const pitch = height + ROW_GAP;

  const wanted = search.trim().toLowerCase();
  const shown = wanted
    ? pieces.filter(({ mark, description }) => `${mark} ${description}`.toLowerCase().includes(wanted))
    : pieces;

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
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeader(nativeEvent.layout)}>
          {children}
          <ListTools
            jobId={id}
            hasPieces={pieces.length > 0}
            onSearch={setSearch}
            {...{ isTable, search, onAdd }}
          />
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
});
