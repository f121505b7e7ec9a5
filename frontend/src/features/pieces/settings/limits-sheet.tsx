import { zodResolver } from '@hookform/resolvers/zod';
import { formatLength, formatWeight, legalLimitsSchema, rangeDoubts } from '@truckload/core/model';
import type { Job, LegalLimits, Units } from '@truckload/core/model';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { updateJob } from '@/stores/jobs';
import { useSettings } from '@/stores/settings';
import { Button, confirmDoubts, LegalLimitFields, Sheet, Toggle } from '@/ui';

function describeLimits({ widthIn, heightIn, lengthIn, grossLb }: LegalLimits, units: Units): string {
  const [wide, high, long] = [widthIn, heightIn, lengthIn].map((inches) => formatLength(inches, units));
  return `${wide} wide, ${high} high, ${long} long, ${formatWeight(grossLb, units)}`;
}

export function LimitsSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const inSetup = useSettings(({ limits }) => limits);
  const before = job.limits ?? legalLimitsSchema.parse(inSetup);
  const [hasOwn, setHasOwn] = useState(job.limits !== null);
  const [acceptWarnings, setAcceptWarnings] = useState(job.acceptWarnings);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(legalLimitsSchema),
    defaultValues: before,
  });

  const saveWith = (limits: LegalLimits | null): void => {
    updateJob(job.id, (latest) => ({ ...latest, limits, acceptWarnings }));
    onClose();
  };
  const saveOwn = handleSubmit(async (limits) => {
    const [doubts, settled] = [limits, before].map((figures) => rangeDoubts('limits', figures, job.units));
    if (await confirmDoubts(doubts, settled)) saveWith(limits);
  });
  const isSwitched = hasOwn !== (job.limits !== null) || acceptWarnings !== job.acceptWarnings;

  return (
    <Sheet
      title="Limits and warnings"
      subtitle="For this job only."
      dirty={formState.isDirty || isSwitched}
      onClose={onClose}
      footer={<Button grow label="Save" onPress={hasOwn ? saveOwn : () => saveWith(null)} />}
    >
      <Toggle
        label="Its own legal limits"
        hint={`For another state or country. Setup has ${describeLimits(inSetup, job.units)}.`}
        value={hasOwn}
        onChange={setHasOwn}
      />
      {hasOwn && <LegalLimitFields control={control} units={job.units} />}
      <Toggle
        label="Accept warnings"
        hint="Plans the fewest trucks even where some are then off balance or over an axle's limit, which a scale may send back."
        value={acceptWarnings}
        onChange={setAcceptWarnings}
      />
    </Sheet>
  );
}
