import { describeLoads } from '@truckload/core/jobs';
import type { Stacked } from '@truckload/core/model';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { Screen, spacing } from '@/ui';

import { LoadCard } from './load-card';
import { PlanBrowser } from '../find/plan-browser';
import { reportsOf } from '../reports';
import { ShareButton } from '../share-button';

const DRAWING_HEIGHT = 106;
const WORDS_HEIGHT = 60;
const WHOLE_CARDS = { itemVisiblePercentThreshold: 90 };

/** Changes the load in place, so that the pane keeps its scroll and Back still leads to the Plan. */
function showLoad(index: number, unit?: string): void {
  router.setParams({ index, unit });
}

/** The plan's cards, as the list pane beside Load detail. */
export function PlanPane({ view }: { view: ReadyJob }): ReactElement | null {
  const selectedIndex = Number(useLocalSearchParams<{ index: string }>().index);
  const { id, name, stacked } = view.job;
  if (!stacked) return null;
  const unassigned = stacked.plan.unassigned.length;
  return (
    <Screen
      scroll={false}
      title="Plan"
      subtitle={[describeLoads(stacked.plan), unassigned > 0 && `${unassigned} unassigned`, name]
        .filter(Boolean)
        .join(' · ')}
      actions={<ShareButton jobId={id} />}
    >
      <PlanBrowser view={view} stacked={stacked} onOpen={showLoad}>
        {() => <PaneCards view={view} stacked={stacked} selectedIndex={selectedIndex} />}
      </PlanBrowser>
    </Screen>
  );
}

interface CardsProps {
  view: ReadyJob;
  stacked: Stacked;
  selectedIndex: number;
}

const PaneCards = memo(function PaneCards({ view, stacked, selectedIndex }: CardsProps): ReactElement {
  const { units } = view.job;
  const reports = useMemo(() => reportsOf(stacked, units), [stacked, units]);
  // One known height lets the list open at the 150th card without laying out those above it.
  const height = DRAWING_HEIGHT + Math.ceil(WORDS_HEIGHT * useWindowDimensions().fontScale);
  const position = reports.findIndex(({ load }) => load.index === selectedIndex);
  const [firstShown] = useState(Math.max(0, position - 1));

  const list = useRef<FlatList>(null);
  const inView = useRef<ViewToken[]>([]);
  const [noteInView] = useState(() => (info: { viewableItems: ViewToken[] }) => {
    inView.current = info.viewableItems;
  });
  useEffect(() => {
    if (position < 0 || inView.current.length === 0) return;
    if (inView.current.some(({ index }) => index === position)) return;
    list.current?.scrollToIndex({ index: position, viewPosition: 0.5 });
  }, [position]);

  return (
    <FlatList
      ref={list}
      data={reports}
      keyExtractor={({ load }) => String(load.index)}
      getItemLayout={(_data, index) => ({ index, length: height, offset: index * height })}
      initialScrollIndex={firstShown}
      initialNumToRender={5}
      windowSize={7}
      viewabilityConfig={WHOLE_CARDS}
      onViewableItemsChanged={noteInView}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View style={[styles.slot, { height }]}>
          <LoadCard
            compact
            report={item}
            units={units}

            selected={item.load.index === selectedIndex}
            onOpen={showLoad}
          />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  slot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
