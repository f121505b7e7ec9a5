import { loadTitle } from '@truckload/core/drawing';
import type { Load } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { setLocked } from '@/stores/jobs';
import { Button, IconButton, toast } from '@/ui';

import { showLoad } from './route-params';

/** Steps through the plan's cards in their order. */
export function NeighbourButtons({ loads, load }: { loads: Load[]; load: Load }): ReactElement {
  const previous: Load | undefined = loads[loads.indexOf(load) - 1];
  const next: Load | undefined = loads[loads.indexOf(load) + 1];
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous load"
        repeats
        disabled={!previous}
        onPress={() => showLoad(previous.index)}
      />
      <IconButton
        icon="chevron-down"
        label="Next load"
        repeats
        disabled={!next}
        onPress={() => showLoad(next.index)}
      />
    </>
  );
}

export function LockButton({ jobId, load }: { jobId: string; load: Load }): ReactElement {
  const action = load.locked ? 'Unlock' : 'Lock';
  return (
    <Button
      variant="secondary"
      icon={load.locked ? 'lock-open-outline' : 'lock-closed-outline'}
      label={`${action} load`}
      onPress={() => {
        setLocked(jobId, load.index, !load.locked);
        if (!load.locked) toast(`Re-stack will keep ${loadTitle(load)} as it is.`);
      }}
    />
  );
}
