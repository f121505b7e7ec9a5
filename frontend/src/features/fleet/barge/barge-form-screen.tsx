import { zodResolver } from '@hookform/resolvers/zod';
import { bargeDoubts, type Barge, type Units } from '@truckload/core/model';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { newId } from '@/platform/ids';
import { editFleet, useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import { confirmDoubts, useSubmit } from '@/ui';

import { FleetFormScreen, useFormExit } from '../fleet-form-screen';
import { FleetGate, MissingRow } from '../fleet-gate';
import { NEW_ID, TAB_ROUTES } from '../fleet-tabs';
import { BargeFields } from './barge-fields';
import { bargeFormSchema, NEW_BARGE_VALUES, toBarge, toBargeValues, type BargeValues } from './barge-values';

/** `notice` names an edit that the backend did not take, whose figures the form then starts with. */
type Params = { id: string; notice?: string };

interface BargeDraft {
  id: string;
  units: Units;
  start?: Barge;
  saved?: Barge;
}

function draftFor({ id, notice }: Params): BargeDraft | null {
  const { units } = useSettings.getState();
  if (id === NEW_ID) return { id: newId(), units };
  const { barges, notices } = useFleet.getState();
  const saved = barges.find((barge) => barge.id === id && barge.source === 'company');
  const op = notices.find((entry) => entry.op.id === notice)?.op;
  const start = op?.entity === 'barge' ? op.payload : saved;
  return start ? { id, units, start, saved } : null;
}

function BargeForm({ id, units, start, saved }: BargeDraft): ReactElement {
  const latest = useFleet((fleet) => fleet.barges.find((barge) => barge.id === id));
  const form = useForm<BargeValues>({
    resolver: zodResolver(bargeFormSchema),
    defaultValues: start ? toBargeValues(start, units) : NEW_BARGE_VALUES,
  });
  const exit = useFormExit(form.formState.isDirty, TAB_ROUTES.broker);
  const submission = useSubmit(form, save);

  async function save(values: BargeValues): Promise<void> {
    const row = toBarge(id, values, units);
    const opened = saved && toBarge(id, toBargeValues(saved, units), units);
    if (!(await confirmDoubts(bargeDoubts(row, units), opened && bargeDoubts(opened, units)))) return;

    await editFleet({ entity: 'barge', op: 'upsert', row, opened });
    exit(`${row.name} saved`);
  }

  return (
    <FleetFormScreen
      title={start?.name ?? 'Add a barge'}
      parent={TAB_ROUTES.broker}
      submission={submission}
      exit={exit}
      deletion={latest && { entity: 'barge', op: 'delete', row: latest }}
      wasDeleted={!!saved && !latest}
      isReopened={start !== saved}
    >
      <BargeFields control={form.control} units={units} />
    </FleetFormScreen>
  );
}

function OpenBarge(params: Params): ReactElement {
  // Taken once, so that a sync never changes or closes a form that is being typed in.
  const [draft] = useState(() => draftFor(params));
  return draft ? <BargeForm {...draft} /> : <MissingRow noun="barge" parent={TAB_ROUTES.broker} />;
}

export function BargeFormScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  return (
    <FleetGate>
      <OpenBarge key={params.id} {...params} />
    </FleetGate>
  );
}
