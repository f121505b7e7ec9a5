import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { Button, EmptyState, Screen } from '@/ui';

import { LoadDetail, type Slots } from './load-detail';
import { useSelectedKey, useShownLoad } from './route-params';

export function LoadScreen({ view, ...slots }: Slots & { view: ReadyJob }): ReactElement {
  const { job } = view;
  const planHref: Href = `/job/${job.id}/plan`;
  const { stacked } = job;
  const load = useShownLoad(stacked?.plan.loads ?? []);
  const selectedKey = useSelectedKey();
  if (stacked && load) return <LoadDetail {...slots} {...{ view, stacked, load, selectedKey, planHref }} />;
  return (
    <Screen title="Load" subtitle={job.name} back={planHref} actions={slots.undoButton}>
      <EmptyState
        icon="cube-outline"
        title="This load is not in the plan"
        message="A move or a new Stack may have emptied it."
      >
        <Button label="Open the plan" onPress={() => router.dismissTo(planHref)} />
      </EmptyState>
    </Screen>
  );
}
