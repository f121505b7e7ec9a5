import { formatCount } from '@truckload/core/model';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listJobs, useJobList, type ListedJob } from '@/stores/jobs';
import { Button, EmptyState, ErrorState, LagsWhileCovered, LoadingState, Screen, spacing } from '@/ui';

import { askToDelete, openFromFile } from './job-actions';
import { JobList } from './job-list';
import { JobMenu } from './job-menu';
import { SamplesSheet } from './samples-sheet';

interface Props {
  /** The job that is open beside the list. */
  selectedId?: string;
}

export function JobsScreen({ selectedId }: Props): ReactElement {
  const list = useJobList();
  return (
    <LagsWhileCovered>
      <ListedJobs {...list} selectedId={selectedId} />
    </LagsWhileCovered>
  );
}

function ListedJobs({
  status,
  jobs,
  unreadable,
  selectedId,
}: Props & ReturnType<typeof useJobList>): ReactElement {
  const [isChoosingSample, setChoosingSample] = useState(false);
  const [menuJob, setMenuJob] = useState<ListedJob | null>(null);
  const count = jobs.length + unreadable.length;
  const hasList = status === 'ready' && count > 0;

  // Beside an open job only the detail changes, so the list keeps its search and its place.
  const open = useCallback(
    (id: string) => (selectedId ? router.setParams({ id }) : router.navigate(`/job/${id}`)),
    [selectedId],
  );
  const remove = useCallback(
    (job: ListedJob) => askToDelete(job.id, job.name, () => job.id === selectedId && router.dismissTo('/')),
    [selectedId],
  );
  const startImport = (): void => router.navigate('/import');
  const chooseSample = (): void => setChoosingSample(true);

  return (
    <Screen
      title="Jobs"
      subtitle={hasList ? `${formatCount(count, 'job')} on this device` : undefined}
      scroll={!hasList}
      actions={<Button label="New job" icon="add" onPress={startImport} />}
    >
      {status === 'loading' && <LoadingState label="Reading your jobs" />}
      {status === 'failed' && (
        <ErrorState
          title="Can't list your jobs"
          message="The device's storage did not answer. Nothing was changed."
        >
          <Button label="Try again" onPress={listJobs} />
        </ErrorState>
      )}
      {status === 'ready' && count === 0 && (
        <EmptyState
          icon="layers-outline"
          tone="accent"
          title="No jobs yet"
          message="Bring in a packing list, or try a sample to see a finished plan. Jobs stay on this device."
        >
          <Button label="Import" icon="document-text-outline" onPress={startImport} />
          <Button label="Samples" icon="albums-outline" variant="secondary" onPress={chooseSample} />
          <Button label="Open job file" variant="plain" onPress={() => openFromFile(open)} />
        </EmptyState>
      )}
      {hasList && (
        <JobList
          jobs={jobs}
          unreadable={unreadable}
          selectedId={selectedId}
          onOpen={open}
          onMenu={setMenuJob}
          onDelete={remove}
        >
          <View style={styles.sources}>
            <Button
              grow
              label="Open sample"
              icon="albums-outline"
              variant="secondary"
              onPress={chooseSample}
            />
            <Button
              grow
              label="Open job file"
              icon="folder-open-outline"
              variant="secondary"
              onPress={() => openFromFile(open)}
            />
          </View>
        </JobList>
      )}
      {isChoosingSample && <SamplesSheet onOpen={open} onClose={() => setChoosingSample(false)} />}
      {menuJob && <JobMenu job={menuJob} onDelete={remove} onClose={() => setMenuJob(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
});
