import { useCallback, type ReactElement } from 'react';

import type { ReadyJob } from '@/stores/jobs';
import { Screen } from '@/ui';

import { NoPlan } from './no-plan';
import { openLoad } from './open-load';
import { PlanBrowser } from './find/plan-browser';
import { PlanList } from './list/plan-list';
import { ShareButton } from './share-button';
import { UndoButton } from './move/undo-button';

export function PlanScreen({ view }: { view: ReadyJob }): ReactElement {
  const { id, name, stacked } = view.job;
  const open = useCallback((index: number, unit?: string) => openLoad(id, index, unit), [id]);
  return (
    <Screen
      fullWidth
      scroll={false}
      title="Plan"
      subtitle={name}
      back={{ pathname: '/job/[id]', params: { id } }}
      actions={
        stacked && (
          <>
            <UndoButton jobId={id} />
            <ShareButton jobId={id} />
          </>
        )
      }
    >
      {stacked ? (
        <PlanBrowser view={view} stacked={stacked} onOpen={open}>
          {(onMove) => <PlanList view={view} stacked={stacked} onOpen={open} onMove={onMove} />}
        </PlanBrowser>
      ) : (
        <NoPlan view={view} />
      )}
    </Screen>
  );
}
