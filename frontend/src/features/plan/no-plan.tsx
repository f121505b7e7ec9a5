import { countPieces, formatCount } from '@truckload/core/model';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ReadyJob } from '@/stores/jobs';
import { runStack, useStackRun } from '@/stores/stacking';
import { Button, confirm, EmptyState, listContent } from '@/ui';

import { RunNotices } from './notices/plan-notices';
import { ProgressCard } from './notices/progress-card';

/** The Plan screen until the first Stack ends. */
export function NoPlan({ view: { job } }: { view: ReadyJob }): ReactElement {
  const run = useStackRun(job.id);
  const count = countPieces(job.pieces.filter((piece) => piece.included));
  return (
    <ScrollView contentContainerStyle={listContent}>
      <RunNotices jobId={job.id} />
      {run ? (
        <ProgressCard run={run} />
      ) : count > 0 ? (
        <EmptyState
          icon="layers-outline"
          title="Not stacked yet"
          message={`Stack plans the fewest legal loads for the ${formatCount(count, 'piece')} in this job.`}
        >
          <Button icon="layers" label="Stack" onPress={() => runStack(job.id, confirm)} />
        </EmptyState>
      ) : (
        <EmptyState icon="cube-outline" title="Nothing to plan" message="Add pieces, or switch some on.">
          <Button
            label="Go to Pieces"
            onPress={() => router.dismissTo({ pathname: '/job/[id]', params: { id: job.id } })}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
