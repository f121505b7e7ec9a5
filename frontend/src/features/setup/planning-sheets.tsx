import { zodResolver } from '@hookform/resolvers/zod';
import { clearanceSchema, DEFAULT_LIMITS } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { saveSettings, useSettings } from '@/stores/settings';
import { Button, ClearanceFields, FieldRow, MeasureField, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';
import { limitsFormSchema } from './limits-schema';

export function ClearanceSheet({ onClose }: SheetProps): ReactElement {
  const { units, clearance } = useSettings();
  const form = useForm({ resolver: zodResolver(clearanceSchema), defaultValues: clearance });
  const submission = useSubmit(form, (values) => saveSettings({ clearance: values }).then(onClose));
  return (
    <FormSheet
      title="Default clearances"
      subtitle="New jobs start with these. Each job keeps its own."
      action="Save"
      submission={submission}
      onClose={onClose}
    >
      <ClearanceFields control={form.control} units={units} />
    </FormSheet>
  );
}

export function LimitsSheet({ onClose }: SheetProps): ReactElement {
  const { units, limits } = useSettings();
  const form = useForm({ resolver: zodResolver(limitsFormSchema(units)), defaultValues: limits });
  const submission = useSubmit(form, (values) => saveSettings({ limits: values }).then(onClose));
  const measure = { control: form.control, units };
  return (
    <FormSheet
      title="Legal limits"
      subtitle="A load past any of these needs a permit. A change makes saved plans out of date."
      action="Save"
      submission={submission}
      onClose={onClose}
    >
      <FieldRow>
        <MeasureField {...measure} kind="inches" name="widthIn" label="Width" />
        <MeasureField {...measure} kind="inches" name="heightIn" label="Overall height" />
      </FieldRow>
      <FieldRow>
        <MeasureField {...measure} kind="inches" name="lengthIn" label="Cargo length" />
        <MeasureField {...measure} kind="pounds" name="grossLb" label="Gross weight" />
      </FieldRow>
      <Button
        variant="plain"
        label="Use the usual US limits"
        onPress={() => form.reset(DEFAULT_LIMITS, { keepDefaultValues: true })}
      />
    </FormSheet>
  );
}
