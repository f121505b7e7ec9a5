import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useJob, type ReadyJob } from '@/stores/jobs';
import { Button, ErrorState, LagsWhileCovered, LoadingState, Screen } from '@/ui';

interface Props {
  /** The route's `id` unless given. */
  id?: string;
  children: (view: ReadyJob) => ReactNode;
}

/** Shows its children once the job is read, and otherwise says why it cannot. */
export function JobGate({ id, children }: Props): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const view = useJob(id ?? params.id);
  if (view.status === 'ready') return <LagsWhileCovered key={view.job.id}>{children(view)}</LagsWhileCovered>;

  const problem =
    view.status === 'unreadable'
      ? { title: "Can't read this job", message: view.reason }
      : { title: 'Job not found', message: 'It was deleted, or it is kept on another device.' };
  return (
    <Screen title="Job" back="/">
      {view.status === 'loading' ? (
        <LoadingState label="Opening the job" />
      ) : (
        <ErrorState {...problem}>
          <Button label="Go to Jobs" onPress={() => router.dismissTo('/')} />
        </ErrorState>
      )}
    </Screen>
  );
}
