import { loadTitle } from '@truckload/core/drawing';
import type { Load } from '@truckload/core/model';
import type { LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { balanceLoad, setLocked } from '@/stores/jobs';
import { endRunFirst } from '@/stores/stacking';
import { Button, confirm, IconButton, inform, Inline, toast } from '@/ui';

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
      onPress={async () => {
        if (!(await endRunFirst(jobId, confirm))) return;
        setLocked(jobId, load.index, !load.locked);
        if (!load.locked) toast(`Re-stack will keep ${loadTitle(load)} as it is.`);
      }}
    />
  );
}

interface Props {
  jobId: string;
  report: LoadReport;
  onChangeTrailer: (loadIndex: number) => void;
}

async function balance(jobId: string, { load, warnings }: LoadReport): Promise<void> {
  if (!(await endRunFirst(jobId, confirm))) return;
  const title = loadTitle(load);
  const result = balanceLoad(jobId, load.index);
  if ('refusal' in result)
    return inform({ title: `${title} was not balanced`, message: `${result.refusal}.` });
  if (result.loadIndex !== null) return toast(`${title} is re-settled.`);
  if (warnings.length === 0) return toast(`${title} is already in balance.`);
  const message = `No stowage was found that clears its ${warnings.length > 1 ? 'warnings' : 'warning'}. Move a piece to another load, or change the ${load.carrier === 'barge' ? 'barge' : 'trailer'}.`;
  return inform({ title: `${title} stays as it is`, message });
}

/** The changes that take the whole load. */
export function WholeLoadButtons({ jobId, report, onChangeTrailer }: Props): ReactElement {
  const { index, carrier, locked } = report.load;
  const button = { grow: true, variant: 'secondary', disabled: locked } as const;
  return (
    <Inline>
      <Button
        {...button}
        icon="scale-outline"
        label="Balance load"
        onPress={() => void balance(jobId, report)}
      />
      <Button
        {...button}
        icon={carrier === 'barge' ? 'boat-outline' : 'truck-outline'}
        label={carrier === 'barge' ? 'Change barge' : 'Change trailer'}
        onPress={() => onChangeTrailer(index)}
      />
    </Inline>
  );
}
