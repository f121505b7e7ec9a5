import { zodResolver } from '@hookform/resolvers/zod';
import { withBargeInSlot } from '@truckload/core/jobs';
import { formatFeet, jobSchema, type Job } from '@truckload/core/model';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useFleet } from '@/stores/fleet';
import { updateJob } from '@/stores/jobs';
import { Button, Dropdown, MeasureField, Sheet, Text } from '@/ui';

const bridgeSchema = jobSchema.pick({ lowestBridgeFt: true });

export function TowSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const barges = useFleet((state) => state.barges);
  const options = barges.map(({ id, name, lengthFt, widthFt }) => ({
    value: id,
    label: `${name} · ${formatFeet(lengthFt, job.units)} × ${formatFeet(widthFt, job.units)}`,
  }));

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bridgeSchema),
    defaultValues: { lowestBridgeFt: job.lowestBridgeFt },
  });
  const finish = handleSubmit((bridge) => {
    updateJob(job.id, (latest) =>
      latest.lowestBridgeFt === bridge.lowestBridgeFt ? latest : { ...latest, ...bridge },
    );
    onClose();
  });

  return (
    <Sheet
      title="Tow and bridge"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label="Done" onPress={finish} />}
    >
      {job.bargeIds.length === 0 && (
        <Text variant="secondary">
          This job has no barges. Raise the barge count, then choose each one here.
        </Text>
      )}
      {job.bargeIds.map((bargeId, slot) => (
        <Dropdown
          key={slot}
          label={`Barge ${slot + 1}`}
          options={options}
          value={bargeId}
          error={
            barges.some(({ id }) => id === bargeId)
              ? undefined
              : 'This barge has left the fleet. Choose another.'
          }
          onChange={(chosen) => updateJob(job.id, (latest) => withBargeInSlot(latest, slot, chosen))}
        />
      ))}
      <MeasureField
        control={control}
        name="lowestBridgeFt"
        kind="feet"
        units={job.units}
        label="Lowest bridge"
        hint="Optional: its height above the water. The plan flags any barge that needs more."
      />
    </Sheet>
  );
}
