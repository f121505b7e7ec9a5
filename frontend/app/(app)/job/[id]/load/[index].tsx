import type { UnitRef } from '@truckload/core/model';
import { memo, useState, type ReactElement } from 'react';

import { JobGate } from '@/features/jobs/job-gate';
import { LoadScreen } from '@/features/load/load-screen';
import { LoadAdvice, MovePicker, PlanPane, StaleBanner, TrailerPicker, UndoButton } from '@/features/plan';
import type { ReadyJob } from '@/stores/jobs';
import { endRunFirst } from '@/stores/stacking';
import { confirm, RedrawsLater, SplitPane } from '@/ui';

/** A piece to move, or a load to put on another trailer. */
type Picking = { unit?: UnitRef; loadIndex?: number };

const Panes = memo(function Panes(props: {
  view: ReadyJob;
  onPick: (picking: Picking) => void;
}): ReactElement {
  const { view, onPick } = props;
  const pick = async (picking: Picking): Promise<void> => {
    if (await endRunFirst(view.job.id, confirm)) onPick(picking);
  };
  return (
    <SplitPane list={<PlanPane view={view} />}>
      <LoadScreen
        view={view}
        banner={<StaleBanner view={view} />}
        undoButton={<UndoButton jobId={view.job.id} />}
        advice={(load) => <LoadAdvice view={view} load={load} />}
        onMove={(unit) => void pick({ unit })}
        onChangeTrailer={(loadIndex) => void pick({ loadIndex })}
      />
    </SplitPane>
  );
});

export default function LoadRoute(): ReactElement {
  const [{ unit = null, loadIndex = null }, setPicking] = useState<Picking>({});
  const close = (): void => setPicking({});
  return (
    <JobGate>
      {(view) => (
        <>
          <RedrawsLater>
            <Panes view={view} onPick={setPicking} />
          </RedrawsLater>
          <MovePicker view={view} unit={unit} onClose={close} />
          <TrailerPicker view={view} loadIndex={loadIndex} onClose={close} />
        </>
      )}
    </JobGate>
  );
}
