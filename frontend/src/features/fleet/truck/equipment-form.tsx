import { zodResolver } from '@hookform/resolvers/zod';
import { equipmentName, formatNumber, MAX_EQUIPMENT, truckDoubts } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { editFleet, useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import { confirmDoubts, useSubmit } from '@/ui';

import { FleetFormScreen, useFormExit } from '../fleet-form-screen';
import { TAB_ROUTES } from '../fleet-tabs';
import { EquipmentFields } from './equipment-fields';
import {
  equipmentFormSchema,
  toEquipmentRow,
  toEquipmentValues,
  type EquipmentRow,
  type EquipmentValues,
} from './equipment-values';

export interface EquipmentDraft {
  /** What the form starts with. */
  start: EquipmentRow;
  /** The fleet's row when the form opened, if it had one. */
  saved?: EquipmentRow;
  isNew: boolean;
}

export function EquipmentForm({ start, saved, isNew }: EquipmentDraft): ReactElement {
  const units = useSettings((settings) => settings.units);
  const equipment = useFleet((fleet) => fleet.equipment);
  const latest = equipment.find(({ id }) => id === start.id);
  const form = useForm({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues: toEquipmentValues(start),
  });
  const parent = TAB_ROUTES[start.ownership];
  const exit = useFormExit(form.formState.isDirty, parent);
  const submission = useSubmit(form, save);

  async function save(values: EquipmentValues): Promise<void> {
    if (!latest && equipment.length >= MAX_EQUIPMENT) {
      throw new Error(`A fleet holds at most ${formatNumber(MAX_EQUIPMENT)} entries. Delete one first.`);
    }
    const row = toEquipmentRow(start.id, values);
    const opened = toEquipmentRow(start.id, toEquipmentValues(saved ?? start));
    if (!(await confirmDoubts(truckDoubts(row, units), truckDoubts(opened, units)))) return;

    await editFleet({ entity: 'equipment', op: 'upsert', row, opened });
    exit(`${equipmentName(row)} saved`, TAB_ROUTES[row.ownership]);
  }

  return (
    <FleetFormScreen
      title={isNew ? 'Add a truck' : equipmentName(start)}
      parent={parent}
      submission={submission}
      exit={exit}
      deletion={latest && { entity: 'equipment', op: 'delete', row: latest }}
      wasDeleted={!!saved && !latest}
      isReopened={!isNew && start !== saved}
    >
      <EquipmentFields form={form} units={units} isNew={isNew} />
    </FleetFormScreen>
  );
}
