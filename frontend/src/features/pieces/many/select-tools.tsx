import type { PieceFilter } from '@truckload/core/jobs';
import { countPieces, formatCount, type Piece } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, FilterPills, SearchField, spacing } from '@/ui';

interface Props {
  search: string;
  filters: PieceFilter[];
  filter: PieceFilter;
  shown: Piece[];
  ids: ReadonlySet<string>;
  onSearch: (text: string) => void;
  onFilter: (key: string) => void;
  onSelect: (pieces: Piece[], isSelected: boolean) => void;
}

/** Narrows the list, and selects all that is left of it. */
export function SelectTools(props: Props): ReactElement {
  const { search, filters, filter, shown, ids, onSearch, onFilter, onSelect } = props;
  return (
    <>
      <SearchField label="Search pieces" placeholder="Search" value={search} onChange={onSearch} />
      {filters.length > 1 && (
        <FilterPills
          label="Show"
          options={filters.map(({ key, label }) => ({ value: key, label }))}
          value={filter.key}
          onChange={onFilter}
        />
      )}
      {shown.length > 0 && (
        <View style={styles.all}>
          <Checkbox
            label={`Select all shown (${formatCount(countPieces(shown), 'piece')})`}
            value={shown.every(({ id }) => ids.has(id))}
            onChange={(isSelected) => onSelect(shown, isSelected)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ all: { paddingLeft: spacing.lg } });
