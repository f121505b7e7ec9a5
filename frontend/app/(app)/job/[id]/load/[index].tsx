import type { UnitRef } from '@truckload/core/model';
import { memo, useState, type ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { LoadScreen } from '@/features/load/load-screen';
import { MovePicker, PlanPane, StaleBanner, UndoButton } from '@/features/plan';
import type { ReadyJob } from '@/stores/jobs';
import { RedrawsLater, SplitPane } from '@/ui';

const Panes = memo(function Panes(props: { view: ReadyJob; onMove: (unit: UnitRef) => void }): ReactElement {
  const { view, onMove } = props;
  return (
    <SplitPane list={<PlanPane view={view} />}>
      <LoadScreen
        job={view.job}
        banner={<StaleBanner view={view} />}
        undoButton={<UndoButton jobId={view.job.id} />}
        onMove={onMove}
      />
    </SplitPane>
  );
});

export default function LoadRoute(): ReactElement {
  const [moving, setMoving] = useState<UnitRef | null>(null);
  return (
    <JobGate>
      {(view) => (
        <>
          <RedrawsLater>
            <Panes view={view} onMove={setMoving} />
          </RedrawsLater>
          <MovePicker view={view} unit={moving} onClose={() => setMoving(null)} />
        </>
      )}
    </JobGate>
  );
}
