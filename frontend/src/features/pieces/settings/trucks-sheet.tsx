import { isSwitchedOn } from '@truckload/core/jobs';
import { equipmentName, formatCount, formatWeight, type Equipment, type Job } from '@truckload/core/model';
import { Fragment, type ReactElement } from 'react';

import { useFleet } from '@/stores/fleet';
import { updateJob } from '@/stores/jobs';
import { Button, SectionHead, Sheet, Text, Toggle } from '@/ui';

const GROUPS = [
  { ownership: 'own', title: 'Own trucks' },
  { ownership: 'broker', title: 'Broker trucks' },
] as const;

export function TrucksSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const equipment = useFleet((state) => state.equipment);

  const switchTo = (isOn: boolean, rows: Equipment[]): void =>
    updateJob(job.id, (latest) => ({
      ...latest,
      equipmentSwitches: {
        ...latest.equipmentSwitches,
        ...Object.fromEntries(rows.map(({ id }) => [id, isOn])),
      },
    }));

  const hintOf = ({ ownership, unitCount, maxPayloadLb }: Equipment): string =>
    `Carries ${formatWeight(maxPayloadLb, job.units)}` +
    (ownership === 'own' ? ` · ${formatCount(unitCount, 'unit')}` : '');

  return (
    <Sheet
      title="Trucks for this job"
      subtitle="Stack uses only what is switched on."
      onClose={onClose}
      footer={<Button grow label="Done" onPress={onClose} />}
    >
      {GROUPS.map(({ ownership, title }) => {
        const rows = equipment.filter((row) => row.ownership === ownership);
        const isAnyOn = rows.some((row) => isSwitchedOn(job, row));
        const label = isAnyOn ? 'All off' : 'All on';
        return (
          <Fragment key={ownership}>
            <SectionHead
              title={title}
              action={
                rows.length > 1 && (
                  <Button
                    variant="plain"
                    label={label}
                    accessibilityLabel={`${label}: ${title}`}
                    onPress={() => switchTo(!isAnyOn, rows)}
                  />
                )
              }
            />
            {rows.length === 0 && <Text variant="secondary">None yet. Add them under Fleet.</Text>}
            {rows.map((row) => (
              <Toggle
                key={row.id}
                label={equipmentName(row)}
                hint={hintOf(row)}
                value={isSwitchedOn(job, row)}
                onChange={(isOn) => switchTo(isOn, [row])}
              />
            ))}
          </Fragment>
        );
      })}
    </Sheet>
  );
}
