import { BUILTIN_BARGES_LABEL } from '@truckload/core/catalog';
import { formatCount, type Barge, type Equipment } from '@truckload/core/model';
import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { syncFleet, useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import {
  Button,
  choose,
  EmptyState,
  FilterPills,
  Screen,
  SearchField,
  SectionHead,
  Segmented,
  spacing,
  Text,
} from '@/ui';

import { FleetGate } from './fleet-gate';
import { BargeListRow, EquipmentListRow } from './fleet-rows';
import { NEW_ID, TAB_ROUTES, type FleetTab } from './fleet-tabs';
import { SyncStatus, syncSummary } from './sync-status';
import { rowName } from './wording';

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

function Group({ title, note, rows }: { title?: string; note?: string; rows: ReactElement[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {title && <SectionHead title={title} />}
      {note && <Text variant="secondary">{note}</Text>}
      {rows}
    </View>
  );
}

function FleetList({ tab }: { tab: FleetTab }): ReactElement {
  const fleet = useFleet();
  const units = useSettings((settings) => settings.units);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('all');
  useFocusEffect(pullColleaguesEdits);

  const isOwn = tab === 'own';
  const trucks = fleet.equipment.filter(({ ownership }) => ownership === tab);
  const barges = isOwn ? [] : fleet.barges;
  const count = isOwn
    ? formatCount(
        trucks.reduce((sum, { unitCount }) => sum + unitCount, 0),
        'own truck',
      )
    : `${formatCount(trucks.length, 'broker truck')} · ${formatCount(barges.length, 'barge')}`;

  const matches = (row: Equipment | Barge): boolean =>
    rowName(row).toLowerCase().includes(search.trim().toLowerCase());
  const shownTrucks = filter === 'barges' ? [] : trucks.filter(matches);
  const shownBarges = filter === 'trucks' ? [] : barges.filter(matches);
  const bargeRows = (source: Barge['source']): ReactElement[] =>
    shownBarges
      .filter((barge) => barge.source === source)
      .map((barge) => <BargeListRow key={barge.id} barge={barge} units={units} />);

  return (
    <Screen
      title="Fleet"
      subtitle={`${count} · ${syncSummary(fleet)}`}
      actions={
        <Button
          icon="add"
          label={isOwn ? 'Add a truck' : 'Add'}
          onPress={isOwn ? () => addTruck('own') : addBrokerTruckOrBarge}
        />
      }
    >
      <Segmented
        tabs
        label="Fleet"
        options={TABS}
        value={tab}
        onChange={(next) => router.replace(TAB_ROUTES[next])}
      />
      <SyncStatus />
      {(trucks.length + barges.length >= SEARCH_FROM || search !== '') && (
        <SearchField label="Search the fleet" value={search} onChange={setSearch} />
      )}
      {!isOwn && <FilterPills label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
      <Group
        title={isOwn ? undefined : 'Broker trucks'}
        note={isOwn ? undefined : 'A broker supplies as many of each as a job needs.'}
        rows={shownTrucks.map((row) => (
          <EquipmentListRow key={row.id} row={row} units={units} />
        ))}
      />
      <Group title="Company barges" rows={bargeRows('company')} />
      <Group title="Built-in barges" note={`${BUILTIN_BARGES_LABEL}.`} rows={bargeRows('builtin')} />
      {shownTrucks.length + shownBarges.length === 0 && (
        <NothingShown tab={tab} isSearching={search !== ''} />
      )}
    </Screen>
  );
}

function NothingShown({ tab, isSearching }: { tab: FleetTab; isSearching: boolean }): ReactElement {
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
  group: { gap: spacing.sm },
});
