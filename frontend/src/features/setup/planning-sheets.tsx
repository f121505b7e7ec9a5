import { zodResolver } from '@hookform/resolvers/zod';
import { clearanceSchema, DEFAULT_LIMITS, limitsSchema, rangeDoubts } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { saveSettings, useSettings } from '@/stores/settings';
import { Button, ClearanceFields, confirmDoubts, LegalLimitFields, MeasureField, useSubmit } from '@/ui';

import { FormSheet, type SheetProps } from './form-sheet';

/** With no default, so that an emptied field is asked for again. */
const limitsFormSchema = limitsSchema.extend({ bargeStackIn: limitsSchema.shape.bargeStackIn.unwrap() });

export function ClearanceSheet({ onClose }: SheetProps): ReactElement {
  const { units, clearance } = useSettings();
  const form = useForm({ resolver: zodResolver(clearanceSchema), defaultValues: clearance });
  const submission = useSubmit(form, async (values) => {
    if (
      !(await confirmDoubts(
        rangeDoubts('clearance', values, units),
        rangeDoubts('clearance', clearance, units),
      ))
    )
      return;
    await saveSettings({ clearance: values });
    onClose();
  });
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
  const form = useForm({ resolver: zodResolver(limitsFormSchema), defaultValues: limits });
  const submission = useSubmit(form, async (values) => {
    if (!(await confirmDoubts(rangeDoubts('limits', values, units), rangeDoubts('limits', limits, units))))
      return;
    await saveSettings({ limits: values });
    onClose();
  });
  return (
    <FormSheet
      title="Legal limits"
      subtitle="A truck past any of the first four needs a permit. A change makes saved plans out of date."
      action="Save"
      submission={submission}
      onClose={onClose}
    >
      <LegalLimitFields control={form.control} units={units} />
      <MeasureField
        control={form.control}
        units={units}
        kind="inchesAsFeet"
        name="bargeStackIn"
        label="Barge stack height"
        hint="From the cargo floor. No stack on a barge passes it."
      />
      <Button
        variant="plain"
        label="Use the usual US limits"
        onPress={() =>
          form.reset(
            { ...DEFAULT_LIMITS, bargeStackIn: form.getValues('bargeStackIn') },
            { keepDefaultValues: true },
          )
        }
      />
    </FormSheet>
  );
}
