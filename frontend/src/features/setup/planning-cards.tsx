import { formatLength, formatWeight } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { saveSettings, useSettings } from '@/stores/settings';
import { attempt, Banner, Button, Card, LabelValue, Segmented, Text } from '@/ui';

const UNITS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

interface Props {
  onEditClearance: () => void;
  onEditLimits: () => void;
}

export function PlanningCards({ onEditClearance, onEditLimits }: Props): ReactElement {
  const { units, clearance, limits, unreadable } = useSettings();
  const length = (inches: number): string => formatLength(inches, units);
  const editButton = (subject: string, onPress: () => void): ReactElement => (
    <Button
      variant="secondary"
      icon="create-outline"
      label="Edit"
      accessibilityLabel={`Edit ${subject}`}
      onPress={onPress}
    />
  );
  // Saving anything else first would put the default limits in place of the lost ones, unseen.
  if (unreadable) {
    return (
      <Banner
        tone="danger"
        title="The saved settings can't be read"
        message="Check the legal limits and save them again. Units and default clearances start afresh."
      >
        <Button variant="secondary" label="Check the legal limits" onPress={onEditLimits} />
      </Banner>
    );
  }
  return (
    <>
      <Card title="Units">
        <Segmented
          label="Units"
          options={UNITS}
          value={units}
          onChange={(value) => attempt("Can't save the units", () => saveSettings({ units: value }))}
        />
        <Text variant="secondary">Units, clearances and limits are kept on this device.</Text>
      </Card>
      <Card title="Default clearances" action={editButton('default clearances', onEditClearance)}>
        <LabelValue label="Truck cribbing" value={length(clearance.truckCribIn)} />
        <LabelValue label="Truck air" value={length(clearance.truckAirIn)} />
        <LabelValue label="Barge cribbing" value={length(clearance.bargeCribIn)} />
        <LabelValue label="Barge air" value={length(clearance.bargeAirIn)} />
      </Card>
      <Card title="Legal limits" action={editButton('legal limits', onEditLimits)}>
        <LabelValue label="Width" value={length(limits.widthIn)} />
        <LabelValue label="Overall height" value={length(limits.heightIn)} />
        <LabelValue label="Length" value={length(limits.lengthIn)} />
        <LabelValue label="Gross weight" value={formatWeight(limits.grossLb, units)} />
        <LabelValue label="Barge stack height" value={length(limits.bargeStackIn)} />
      </Card>
    </>
  );
}
