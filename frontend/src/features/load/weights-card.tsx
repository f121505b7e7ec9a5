import { axleFigures } from '@truckload/core/drawing';
import { formatWeight, type Units } from '@truckload/core/model';
import { AXLE_ESTIMATE_NOTE, type LoadReport } from '@truckload/core/rules';
import type { ReactElement } from 'react';

import { Card, LabelValue, Text } from '@/ui';

/** What a truck's gross is made of, and how it falls on the axles. */
export function WeightsCard({ report, units }: { report: LoadReport; units: Units }): ReactElement {
  const { vehicle, cargoLb } = report;
  const axles = axleFigures(report, units);
  return (
    <Card title="Weights">
      <LabelValue label="Cargo" value={formatWeight(cargoLb, units)} />
      <LabelValue label="Rated payload" value={formatWeight(vehicle.payloadLb, units)} />
      <LabelValue label="Empty rig" value={formatWeight(vehicle.tareLb, units)} />
      {axles.map(({ label, value, isOver }) => (
        <LabelValue key={label} label={label} value={value} tone={isOver ? 'warning' : undefined} />
      ))}
      <Text variant="caption">
        {axles.length > 0
          ? AXLE_ESTIMATE_NOTE
          : 'No axle estimate: this load does not ride on typical tandems.'}
      </Text>
    </Card>
  );
}
