import type { JobState } from '@truckload/core/model';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ListedJob, UnreadableJob } from '@/stores/jobs';
import { Button, EmptyState, FilterPills, JOB_STATE_NAMES, listContent, SearchField, spacing } from '@/ui';
import type { Option } from '@/ui';

import { JobRow } from './job-row';
import { UnreadableJobRow } from './unreadable-job';

type Filter = JobState | 'all';

const FILTERS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(JOB_STATE_NAMES).map(([value, label]) => ({ value: value as JobState, label })),
];

interface Props extends Omit<ComponentProps<typeof JobRow>, 'job' | 'selected'> {
  jobs: ListedJob[];
  unreadable: UnreadableJob[];
  selectedId?: string;
  /** Shown above the search. */
  children: ReactNode;
}

export function JobList({ jobs, unreadable, selectedId, children, ...actions }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const wanted = search.trim().toLowerCase();
  const shown = jobs.filter(
    ({ name, state }) => name.toLowerCase().includes(wanted) && (filter === 'all' || state === filter),
  );

  const showAll = (): void => {
    setSearch('');
    setFilter('all');
  };

  return (
    <FlatList
      data={shown}
      renderItem={({ item }) => <JobRow job={item} selected={item.id === selectedId} {...actions} />}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SearchField label="Search jobs" value={search} onChange={setSearch} />
          <FilterPills label="Show" options={FILTERS} value={filter} onChange={setFilter} />
          {unreadable.map((job) => (
            <UnreadableJobRow key={job.id} job={job} />
          ))}
        </View>
      }
      ListEmptyComponent={
        jobs.length > 0 ? (
          <EmptyState icon="search-outline" title="No jobs match">
            <Button label="Show all jobs" variant="secondary" onPress={showAll} />
          </EmptyState>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
