import { explainStale } from '@truckload/core/jobs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { exportJobs, type ReadyJob } from '@/stores/jobs';
import { Banner, Button, Screen, SectionHead } from '@/ui';

import { ExportTile } from './export-tile';
import { PlanExports } from './plan-exports';
import { ShippingFields } from './shipping-fields';
import { useSending } from './use-sending';

export function ShareScreen({ view: { job, state, today } }: { view: ReadyJob }): ReactElement {
  const sending = useSending();
  const { stacked } = job;
  const parent = stacked ? (`/job/${job.id}/plan` as const) : (`/job/${job.id}` as const);
  const openParent = (): void => router.dismissTo(parent);

  return (
    <Screen title="Share" subtitle={job.name} back={parent}>
      {!stacked && (
        <Banner
          title="No plan yet"
          message="Stack the pieces to get a plan PDF, a workbook and bills of lading."
        >
          <Button label="Open Pieces" variant="secondary" onPress={openParent} />
        </Banner>
      )}
      {stacked && state === 'stale' && (
        <Banner
          tone="warning"
          title="This plan is out of date"
          message={`${explainStale(stacked, today, job.units)} Its PDF and workbook say so, and it prints no bills of lading.`}
        >
          <Button label="Open Plan to re-stack" variant="secondary" onPress={openParent} />
        </Banner>
      )}
      {stacked && <PlanExports job={job} stacked={stacked} isStale={state === 'stale'} sending={sending} />}
      <ShippingFields job={job} />
      <SectionHead title="For another device" />
      <ExportTile
        title="Job file"
        subtitle="The whole job with its plan, to open in this app or keep as a backup"
        icon="archive"
        sending={sending}
        send={() => exportJobs([job.id])}
      />
    </Screen>
  );
}
