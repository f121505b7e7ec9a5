import type { UnitRef } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { LoadScreen, useLoadIndex } from '@/features/load';
import { MovePicker, PlanPane, StaleBanner, UndoButton } from '@/features/plan';
import { RedrawsLater, SplitPane } from '@/ui';

export default function LoadRoute(): ReactElement {
  const index = useLoadIndex();
  const [moving, setMoving] = useState<UnitRef | null>(null);
  return (
    <JobGate>
      {(view) => (
        <>
          <RedrawsLater>
            <SplitPane list={<PlanPane view={view} selectedIndex={index} />}>
              <LoadScreen
                job={view.job}
                banner={<StaleBanner view={view} />}
                undoButton={<UndoButton jobId={view.job.id} />}
                onMove={setMoving}
              />
            </SplitPane>
          </RedrawsLater>
          <MovePicker view={view} unit={moving} onClose={() => setMoving(null)} />
        </>
      )}
    </JobGate>
  );
}
