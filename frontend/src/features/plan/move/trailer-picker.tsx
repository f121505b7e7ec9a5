import { loadTitle } from '@truckload/core/drawing';
import type { Load, Stacked } from '@truckload/core/model';
import { describeConsequences, trailerOptions, type TrailerOption } from '@truckload/core/planner';
import { vehicleUnder } from '@truckload/core/rules';
import { useCallback, type ReactElement } from 'react';

import { changeTrailer, type ReadyJob } from '@/stores/jobs';
import { confirm, inform, PickerList, Text, toast, useSliced } from '@/ui';

import { byPreference, optionRow, vehicleNaming } from './option-rows';
import { PickerSheet } from './picker-sheet';

interface Props {
  view: ReadyJob;
  onClose: () => void;
}

function TrailerChoices({
  view,
  stacked,
  load,
  onClose,
}: Props & { stacked: Stacked; load: Load }): ReactElement {
  const { id, units } = view.job;
  const { input } = stacked;
  const options = useSliced(useCallback(() => trailerOptions(stacked, load), [stacked, load]));
  const sorted = options && [...options].sort((a, b) => byPreference(a.vehicle, b.vehicle));
  const title = loadTitle(load);

  const change = async ({ vehicle, changes = [] }: TrailerOption): Promise<void> => {
    const message = changes.flatMap((each) => describeConsequences(input, each, units)).join('\n\n');
    const question = { title: `Change ${title} to ${vehicle.name}?`, message, confirmLabel: 'Change it' };
    if (message && !(await confirm(question))) return;
    const result = changeTrailer(id, load.index, vehicle.id);
    if ('refusal' in result)
      return inform({ title: `${title} was not changed`, message: `${result.refusal}.` });
    toast(`${title} is now on ${vehicle.name}.`);
    onClose();
  };

  return (
    <PickerList
      sections={
        sorted && [
          { title: 'Can take it', data: sorted.filter(({ refusal }) => !refusal) },
          { title: 'Cannot take it', data: sorted.filter(({ refusal }) => refusal) },
        ]
      }
      rowOf={(option) => optionRow(input, vehicleNaming(option.vehicle, units), option, units)}
      loadingLabel="Trying each one"
      header={
        <Text variant="caption">
          {load.carrier === 'barge'
            ? "The other barges of this job's tow. Choose the tow on Pieces."
            : "This job's other trucks. Switch more on under Trucks, on Pieces."}
        </Text>
      }
      onChoose={(option) => void change(option)}
    />
  );
}

/** It is open while there is a `loadIndex`. */
export function TrailerPicker({
  loadIndex,
  ...props
}: Props & { loadIndex: number | null }): ReactElement | null {
  const { stacked } = props.view.job;
  const load = stacked?.plan.loads.find(({ index }) => index === loadIndex);
  if (!stacked || !load) return null;
  return (
    <PickerSheet
      {...props}
      stacked={stacked}
      title={`Change ${load.carrier === 'barge' ? 'barge' : 'trailer'}`}
      subtitle={`${loadTitle(load)} is on ${vehicleUnder(stacked.input, load).name}`}
    >
      <TrailerChoices {...props} stacked={stacked} load={load} />
    </PickerSheet>
  );
}
