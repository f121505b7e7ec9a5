import { zodResolver } from '@hookform/resolvers/zod';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import {
  EQUIPMENT_TYPE_NAMES,
  EQUIPMENT_TYPES,
  equipmentName,
  formatNumber,
  MAX_EQUIPMENT,
  truckDoubts,
} from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { editFleet, useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import { confirmDoubts, Dropdown, useSubmit } from '@/ui';

import { EquipmentFields } from './equipment-fields';
import {
  EQUIPMENT_FIELD_GROUPS,
  equipmentFormSchema,
  switchPreset,
  toEquipmentRow,
  toEquipmentValues,
  type EquipmentRow,
  type EquipmentValues,
} from './equipment-values';
import { FleetFormScreen, useFormExit } from './fleet-form-screen';
import { TAB_ROUTES } from './fleet-tabs';
import { withEdits } from './with-edits';

const PRESETS = STARTER_EQUIPMENT.map(({ id, description }) => ({ value: id, label: description }));
const TYPES = EQUIPMENT_TYPES.map((value) => ({ value, label: EQUIPMENT_TYPE_NAMES[value] }));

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
  const [preset, setPreset] = useState(STARTER_EQUIPMENT[0]);
  const form = useForm({
    resolver: zodResolver(equipmentFormSchema),
    defaultValues: toEquipmentValues(start),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const parent = TAB_ROUTES[start.ownership];
  const exit = useFormExit(form.formState.isDirty, parent);
  const submission = useSubmit(form, save);

  async function save(values: EquipmentValues): Promise<void> {
    if (!latest && equipment.length >= MAX_EQUIPMENT) {
      throw new Error(`A fleet holds at most ${formatNumber(MAX_EQUIPMENT)} entries. Delete one first.`);
    }
    const edited = toEquipmentRow(start.id, values);
    const opened = toEquipmentRow(start.id, toEquipmentValues(saved ?? start));
    if (!(await confirmDoubts(truckDoubts(edited, units), truckDoubts(opened, units)))) return;

    const row = latest ? withEdits<EquipmentRow>({ latest, opened, edited }, EQUIPMENT_FIELD_GROUPS) : edited;
    await editFleet({ entity: 'equipment', op: 'upsert', row });
    exit(`${equipmentName(row)} saved`, TAB_ROUTES[row.ownership]);
  }

  function choosePreset(id: string): void {
    const next = STARTER_EQUIPMENT.find((entry) => entry.id === id) ?? preset;
    form.reset(switchPreset(form.getValues(), preset, next), { keepDefaultValues: true });
    setPreset(next);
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
      <EquipmentFields
        form={form}
        units={units}
        kindField={
          isNew ? (
            <Dropdown
              label="Preset"
              hint="Sets the type and fills in typical figures."
              options={PRESETS}
              value={preset.id}
              onChange={choosePreset}
            />
          ) : (
            <Dropdown
              label="Type"
              options={TYPES}
              value={type}
              onChange={(value) => form.setValue('type', value, { shouldDirty: true })}
            />
          )
        }
      />
    </FleetFormScreen>
  );
}
