import { zodResolver } from '@hookform/resolvers/zod';
import { withBargeInSlot } from '@truckload/core/jobs';
import { jobSchema, rangeDoubts, type Barge, type Job } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useFleet } from '@/stores/fleet';
import { updateJob } from '@/stores/jobs';
import { Button, confirmDoubts, Field, FieldRow, ListRow, MeasureField, Sheet, Text } from '@/ui';

import { BargePicker } from './barge-picker';
import { describeBarge, slotFault } from './tow-words';

const riverSchema = jobSchema.pick({ lowestBridgeFt: true, deepestDraftFt: true });

export function TowSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { id, bargeIds, units, lowestBridgeFt, deepestDraftFt } = job;
  const barges = useFleet((state) => state.barges);
  const bargeIn = (slot: number): Barge | undefined => barges.find((row) => row.id === bargeIds[slot]);
  const [picking, setPicking] = useState<number | null>(null);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(riverSchema),
    defaultValues: { lowestBridgeFt, deepestDraftFt },
  });
  const dirty = formState.isDirty;
  const finish = handleSubmit(async (river) => {
    if (!(await confirmDoubts(rangeDoubts('river', river, units), rangeDoubts('river', job, units)))) return;
    if (dirty) updateJob(id, (latest) => ({ ...latest, ...river }));
    onClose();
  });

  if (picking !== null) {
    const chosen = bargeIn(picking);
    const choose = (bargeId: string, slots: number[]): void => {
      updateJob(id, (latest) =>
        slots.reduce((edited, slot) => withBargeInSlot(edited, slot, bargeId), latest),
      );
      setPicking(null);
    };
    return (
      <Sheet
        title={`Choose barge ${picking + 1}`}
        subtitle={chosen && `Now: ${chosen.name}`}
        scroll={false}
        dirty={dirty}
        onClose={onClose}
        footer={<Button grow variant="secondary" label="Back to the tow" onPress={() => setPicking(null)} />}
      >
        <BargePicker job={job} slot={picking} barges={barges} onChoose={choose} />
      </Sheet>
    );
  }

  const feet = { control, units, kind: 'feet' } as const;
  return (
    <Sheet
      title="Tow and river"
      dirty={dirty}
      onClose={onClose}
      footer={<Button grow label="Done" onPress={finish} />}
    >
      <FieldRow>
        <MeasureField
          {...feet}
          name="lowestBridgeFt"
          label="Lowest bridge"
          hint="Optional. From the water."
        />
        <MeasureField {...feet} name="deepestDraftFt" label="Deepest draft" hint="Optional. For low water." />
      </FieldRow>
      {bargeIds.length === 0 && (
        <Text variant="secondary">
          This job has no barges. Raise the barge count, then choose each one here.
        </Text>
      )}
      {bargeIds.map((_, slot) => {
        const barge = bargeIn(slot);
        const [label, name] = [`Barge ${slot + 1}`, barge?.name ?? 'Choose'];
        return (
          <Field key={slot} label={label} error={slotFault(bargeIds, slot, barge)}>
            <ListRow
              label={`${label}: ${name}`}
              title={name}
              subtitle={barge && describeBarge(barge, units)}
              onPress={() => setPicking(slot)}
            />
          </Field>
        );
      })}
    </Sheet>
  );
}
