import { formatNumber, type Stacked, type UnitRef } from '@truckload/core/model';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { FilterPills, Heading, listContent, sizes, spacing, Text, type Option } from '@/ui';

import { LoadCard } from './load-card';
import { LooseRow } from './loose-row';
import {
  contentsOf,
  countGroup,
  GROUP_NAMES,
  planItems,
  type Filter,
  type Group,
  type PlanItem,
} from './plan-items';
import { BadRowsNotice, BridgeNotice, RunNotices, UnassignedNotice } from '../notices/plan-notices';
import { PlanSummary } from '../summary/plan-summary';
import { StaleBanner } from '../notices/stale-banner';

const TWO_COLUMNS_FROM = 760;
const THREE_COLUMNS_FROM = 1400;

interface Props {
  view: ReadyJob;
  stacked: Stacked;
  onOpen: (index: number) => void;
  onMove: (unit: UnitRef) => void;
}

export function PlanList({ view, stacked, onOpen, onMove }: Props): ReactElement {
  const { job } = view;
  const { units, lowestBridgeFt } = job;
  const reading = useMemo(() => ({ units, lowestBridgeFt }), [units, lowestBridgeFt]);
  const { width } = useWindowDimensions();
  const columns = width >= THREE_COLUMNS_FROM ? 3 : width >= TWO_COLUMNS_FROM ? 2 : 1;
  const contents = useMemo(() => contentsOf(stacked, reading), [stacked, reading]);

  const filters: Option<Filter>[] = (Object.keys(GROUP_NAMES) as Group[]).flatMap((group) => {
    const count = countGroup(contents, group, reading);
    return count > 0 ? { value: group, label: `${GROUP_NAMES[group]} ${formatNumber(count)}` } : [];
  });
  const [chosen, setChosen] = useState<Filter>('all');
  // A move or a Re-stack can empty the chosen group.
  const filter = filters.some(({ value }) => value === chosen) ? chosen : 'all';
  const items = useMemo(
    () => planItems(contents, filter, reading, columns),
    [contents, filter, reading, columns],
  );

  const list = useRef<FlatList>(null);
  const headHeight = useRef(0);
  function showUnassigned(): void {
    setChosen('unassigned');
    list.current?.scrollToOffset({ offset: headHeight.current - sizes.target, animated: false });
  }

  const renderItem = useCallback(
    ({ item }: { item: PlanItem }): ReactElement => {
      if (item.kind === 'heading') return <GroupHead title={item.title} tally={item.tally} />;
      if (item.kind === 'loose') return <LooseRow loose={item.loose} units={reading.units} onMove={onMove} />;
      return (
        <View style={styles.cards}>
          {Array.from({ length: columns }, (_, i) => (
            <View key={i} style={styles.cell}>
              {item.reports[i] && <LoadCard report={item.reports[i]} {...reading} onOpen={onOpen} />}
            </View>
          ))}
        </View>
      );
    },
    [columns, reading, onOpen, onMove],
  );

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={renderItem}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
      ListHeaderComponent={
        <View
          style={styles.head}
          onLayout={(event) => (headHeight.current = event.nativeEvent.layout.height)}
        >
          <StaleBanner view={view} />
          <RunNotices jobId={job.id} />
          <BridgeNotice job={job} />
          <UnassignedNotice count={stacked.plan.unassigned.length} onShow={showUnassigned} />
          <BadRowsNotice job={job} />
          <PlanSummary view={view} stacked={stacked} contents={contents} />
          {filters.length > 1 && (
            <FilterPills
              label="Show"
              options={[{ value: 'all', label: 'All' }, ...filters]}
              value={filter}
              onChange={setChosen}
            />
          )}
        </View>
      }
    />
  );
}

function GroupHead({ title, tally }: { title: string; tally: string[] }): ReactElement {
  return (
    <View style={styles.heading}>
      <Heading>{title}</Heading>
      <View style={styles.tally}>
        {tally.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.sm },
  heading: { gap: 2, marginTop: spacing.xs },
  tally: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  cards: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
