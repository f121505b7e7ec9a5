import { formatCount, type Units } from '@truckload/core/model';
import { router, useFocusEffect } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { syncFleet, useFleet, type Fleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import {
  Button,
  choose,
  EmptyState,
  FilterPills,
  listContent,
  LoadingState,
  Screen,
  SearchField,
  SectionHead,
  Segmented,
  spacing,
  Text,
} from '@/ui';

import { FleetGate } from '../fleet-gate';
import { NEW_ID, TAB_ROUTES, type FleetTab } from '../fleet-tabs';
import { SyncStatus, syncSummary } from '../sync/sync-status';
import { groupsOn, itemsOf, type FleetFilter, type FleetItem } from './fleet-items';
import { BargeListRow, EquipmentListRow } from './fleet-rows';
import { NewStarters } from './new-starters';

const TABS = [
  { value: 'own', label: 'Own trucks' },
  { value: 'broker', label: 'Broker & barges' },
] as const;

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'trucks', label: 'Broker trucks' },
  { value: 'barges', label: 'Barges' },
] as const;

/** A shorter list needs no search. */
const SEARCH_FROM = 8;

function addTruck(ownership: FleetTab): void {
  router.push({ pathname: '/equipment/[id]', params: { id: NEW_ID, ownership } });
}

async function addBrokerTruckOrBarge(): Promise<void> {
  const choice = await choose({
    title: 'Add to the fleet',
    choices: [
      { value: 'truck', label: 'A broker truck', variant: 'secondary' },
      { value: 'barge', label: 'A barge', variant: 'secondary' },
    ],
  });
  if (choice === 'truck') addTruck('broker');
  if (choice === 'barge') router.push({ pathname: '/barge/[id]/edit', params: { id: NEW_ID } });
}

function pullColleaguesEdits(): void {
  void syncFleet();
}

function Item({ item, units }: { item: FleetItem; units: Units }): ReactElement {
  if ('head' in item) {
    return (
      <View style={styles.head}>
        <SectionHead title={item.head.title} />
        {item.head.note && <Text variant="secondary">{item.head.note}</Text>}
      </View>
    );
  }
  const { row } = item;
  return 'kind' in row ? (
    <BargeListRow barge={row} units={units} />
  ) : (
    <EquipmentListRow row={row} units={units} />
  );
}

function countOn(tab: FleetTab, { equipment, barges }: Fleet): string {
  const trucks = equipment.filter(({ ownership }) => ownership === tab);
  if (tab === 'broker')
    return `${formatCount(trucks.length, 'broker truck')} · ${formatCount(barges.length, 'barge')}`;
  const unitTotal = trucks.reduce((sum, { unitCount }) => sum + unitCount, 0);
  return formatCount(unitTotal, 'own truck');
}

function FleetList({ tab }: { tab: FleetTab }): ReactElement {
  const equipment = useFleet((fleet) => fleet.equipment);
  const barges = useFleet((fleet) => fleet.barges);
  const subtitle = useFleet((fleet) => `${countOn(tab, fleet)} · ${syncSummary(fleet)}`);
  const units = useSettings((settings) => settings.units);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<FleetFilter>('all');
  useFocusEffect(pullColleaguesEdits);

  const isOwn = tab === 'own';
  const groups = useMemo(() => groupsOn(tab, equipment, barges), [tab, equipment, barges]);
  const isLong = groups.flatMap(({ rows }) => rows).length >= SEARCH_FROM;

  return (
    <Screen
      title="Fleet"
      subtitle={subtitle}
      scroll={false}
      actions={
        <Button
          icon="add"
          label={isOwn ? 'Add a truck' : 'Add'}
          onPress={isOwn ? () => addTruck('own') : addBrokerTruckOrBarge}
        />
      }
    >
      <FlatList
        data={itemsOf(groups, filter, search, units)}
        renderItem={({ item }) => <Item item={item} units={units} />}
        // A browser tells of a row's new size but not of its new place, so a row that moves is measured afresh.
        keyExtractor={({ key }, index) => `${index}/${key}`}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContent}
        ListHeaderComponent={
          <View style={styles.header}>
            <Segmented
              tabs
              label="Fleet"
              options={TABS}
              value={tab}
              onChange={(next) => router.replace(TAB_ROUTES[next])}
            />
            <SyncStatus />
            {!isOwn && <NewStarters />}
            {(isLong || search !== '') && (
              <SearchField label="Search the fleet" value={search} onChange={setSearch} />
            )}
            {!isOwn && <FilterPills label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
          </View>
        }
        ListEmptyComponent={<NothingShown tab={tab} isSearching={search !== ''} />}
      />
    </Screen>
  );
}

function NothingShown({ tab, isSearching }: { tab: FleetTab; isSearching: boolean }): ReactElement {
  const isOnItsWay = useFleet(({ hasPulled, failure }) => !hasPulled && failure === null);
  if (isOnItsWay) return <LoadingState label="Fetching the company's fleet" />;
  if (isSearching) return <EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />;
  const message =
    tab === 'own'
      ? 'Add your trailers with their real empty weights and deck heights. Until then, plans use broker trucks.'
      : "Without one, pieces that your own trucks can't carry are left unassigned.";
  return (
    <EmptyState icon="truck-outline" title={`No ${tab} trucks yet`} message={message}>
      <Button label="Start from a preset" onPress={() => addTruck(tab)} />
    </EmptyState>
  );
}

export function FleetScreen({ tab }: { tab: FleetTab }): ReactElement {
  return (
    <FleetGate>
      <FleetList tab={tab} />
    </FleetGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  head: { gap: spacing.xs, paddingTop: spacing.xs },
});
