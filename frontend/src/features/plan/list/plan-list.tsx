import { formatNumber, groupLabel, type Stacked, type UnitRef } from '@truckload/core/model';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { FilterPills, Heading, listContent, sizes, spacing, Text, type Option } from '@/ui';

import { usePlanAdvice } from '../advice/use-plan-advice';
import { AcceptedWarningsNotice, BadRowsNotice, RunNotices, UnassignedNotice } from '../notices/plan-notices';
import { StaleBanner } from '../notices/stale-banner';
import { PlanSummary } from '../summary/plan-summary';
import { groupsIn, onlyGroup } from './groups';
import { LoadCard } from './load-card';
import { LooseRow } from './loose-row';
import { contentsOf, countSection, planItems, SECTION_NAMES } from './plan-items';
import type { Filter, PlanItem, Section } from './plan-items';

const TWO_COLUMNS_FROM = 760;
const THREE_COLUMNS_FROM = 1400;
/** No group has an empty name. */
const EVERY_GROUP = '';

interface Props {
  view: ReadyJob;
  stacked: Stacked;
  onOpen: (index: number) => void;
  onMove: (unit: UnitRef) => void;
}

export function PlanList({ view, stacked, onOpen, onMove }: Props): ReactElement {
  const { job } = view;
  const { id, units } = job;
  const { width } = useWindowDimensions();
  const columns = width >= THREE_COLUMNS_FROM ? 3 : width >= TWO_COLUMNS_FROM ? 2 : 1;
  const { advice, row: adviceRow, sheet: adviceSheet } = usePlanAdvice(view, stacked);

  const whole = useMemo(() => contentsOf(stacked, units), [stacked, units]);
  const groups = useMemo(() => groupsIn(whole), [whole]);
  const [chosenGroup, setChosenGroup] = useState(EVERY_GROUP);
  const group = groups.includes(chosenGroup) ? chosenGroup : EVERY_GROUP;
  const contents = useMemo(() => (group === EVERY_GROUP ? whole : onlyGroup(whole, group)), [whole, group]);

  const filters: Option<Filter>[] = (Object.keys(SECTION_NAMES) as Section[]).flatMap((section) => {
    const count = countSection(contents, section);
    return count > 0 ? { value: section, label: `${SECTION_NAMES[section]} ${formatNumber(count)}` } : [];
  });
  const [chosen, setChosen] = useState<Filter>('all');
  // A move or a Re-stack can empty the chosen section.
  const filter = filters.some(({ value }) => value === chosen) ? chosen : 'all';
  const items = useMemo(() => planItems(contents, filter, columns), [contents, filter, columns]);

  const list = useRef<FlatList>(null);
  const headHeight = useRef(0);
  function showUnassigned(): void {
    setChosenGroup(EVERY_GROUP);
    setChosen('unassigned');
    list.current?.scrollToOffset({ offset: headHeight.current - sizes.target, animated: false });
  }

  const renderItem = useCallback(
    ({ item }: { item: PlanItem }): ReactElement => {
      if (item.kind === 'heading') return <SectionTitle title={item.title} tally={item.tally} />;
      if (item.kind === 'loose') {
        return <LooseRow jobId={id} loose={item.loose} {...{ stacked, advice, units, onMove }} />;
      }
      return (
        <View style={styles.cards}>
          {Array.from({ length: columns }, (_, i) => (
            <View key={i} style={styles.cell}>
              {item.reports[i] && <LoadCard report={item.reports[i]} units={units} onOpen={onOpen} />}
            </View>
          ))}
        </View>
      );
    },
    [columns, id, stacked, advice, units, onOpen, onMove],
  );

  return (
    <>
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
            <AcceptedWarningsNotice view={view} />
            <UnassignedNotice count={stacked.plan.unassigned.length} onShow={showUnassigned} />
            <BadRowsNotice job={job} />
            <PlanSummary view={view} stacked={stacked} contents={whole} />
            {adviceRow}
            {groups.length > 0 && (
              <FilterPills
                label="Group"
                options={[
                  { value: EVERY_GROUP, label: 'All groups' },
                  ...groups.map((value) => ({ value, label: groupLabel(value) })),
                ]}
                value={group}
                onChange={setChosenGroup}
              />
            )}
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
      {adviceSheet}
    </>
  );
}

function SectionTitle({ title, tally }: { title: string; tally: string[] }): ReactElement {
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
