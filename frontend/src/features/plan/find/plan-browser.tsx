import type { Stacked, UnitRef } from '@truckload/core/model';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { endRunFirst } from '@/stores/stacking';
import { confirm, SearchField, spacing } from '@/ui';

import { FoundList } from './found-list';
import { MovePicker } from '../move/move-picker';

interface Props {
  view: ReadyJob;
  stacked: Stacked;
  onOpen: (index: number, unitKey: string) => void;
  /** The loads, shown while nothing is being looked for. */
  children: (onMove: (unit: UnitRef) => void) => ReactElement;
}

/** The search box over a plan's loads, and the move picker for pieces that are on none. */
export function PlanBrowser({ view, stacked, onOpen, children }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [moving, setMoving] = useState<UnitRef | null>(null);
  const { id } = view.job;
  const move = useCallback(
    async (unit: UnitRef) => {
      if (await endRunFirst(id, confirm)) setMoving(unit);
    },
    [id],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Find a piece by mark" value={query} onChange={setQuery} />
      </View>
      {query.trim() === '' ? (
        children(move)
      ) : (
        <FoundList
          job={view.job}
          stacked={stacked}
          query={query}
          onMove={move}
          onOpen={(index, key) => {
            Keyboard.dismiss();
            onOpen(index, key);
          }}
        />
      )}
      <MovePicker view={view} unit={moving} onClose={() => setMoving(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
