import { withPiecesSorted, type PieceOrder, type SortField } from '@truckload/core/jobs';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateJob } from '@/stores/jobs';
import { Button, FilterPills, IconButton, SearchField, spacing, Text } from '@/ui';

const SORT_NAMES: Record<SortField, string> = {
  mark: 'Mark',
  group: 'Group',
  weightLb: 'Weight',
  lengthIn: 'Length',
  widthIn: 'Width',
  heightIn: 'Height',
  qty: 'Qty',
};

/** Names start from A and figures from the largest; choosing the same field again reverses it. */
function nextOrder(field: SortField, order: PieceOrder | null): PieceOrder {
  const isFigure = field !== 'mark' && field !== 'group';
  return { field, descending: field === order?.field ? !order.descending : isFigure };
}

interface Props {
  jobId: string;
  hasPieces: boolean;
  hasGroups: boolean;
  search: string;
  onSearch: (text: string) => void;
  onAdd: () => void;
  onSelect: () => void;
}

/** Search, add, sort and select, above the pieces. */
export const ListTools = memo(function ListTools(props: Props): ReactElement {
  const { jobId, hasPieces, hasGroups, search, onSearch, onAdd, onSelect } = props;
  const [order, setOrder] = useState<PieceOrder | null>(null);
  const sortBy = (field: SortField): void => {
    const next = nextOrder(field, order);
    setOrder(next);
    updateJob(jobId, (latest) => withPiecesSorted(latest, next));
  };
  const fields = (Object.keys(SORT_NAMES) as SortField[]).filter((field) => hasGroups || field !== 'group');
  const sortOptions = fields.map((value) => ({
    value,
    label: SORT_NAMES[value] + (value !== order?.field ? '' : order.descending ? ' ↓' : ' ↑'),
  }));

  return (
    <>
      <View style={styles.line}>
        <View style={styles.fill}>
          <SearchField label="Search pieces" placeholder="Search" value={search} onChange={onSearch} />
        </View>
        <IconButton
          icon="document-attach-outline"
          label="Import list"
          onPress={() => router.navigate(`/import?jobId=${jobId}`)}
        />
        <Button icon="add" label="Add" accessibilityLabel="Add piece" variant="secondary" onPress={onAdd} />
      </View>
      {hasPieces && (
        <View style={[styles.line, styles.second]}>
          <Text variant="section">Sort</Text>
          <View style={styles.fill}>
            <FilterPills
              label="Sort by"
              options={sortOptions}
              value={order?.field ?? null}
              onChange={sortBy}
            />
          </View>
          <Button variant="plain" label="Select" accessibilityLabel="Select pieces" onPress={onSelect} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  second: { marginTop: spacing.xs },
  fill: { flex: 1 },
});
