import { equipmentName, formatCount } from '@truckload/core/model';
import type { ReactNode } from 'react';

import { addMissingStarters, useFleet } from '@/stores/fleet';
import { saveSettings, useSettings } from '@/stores/settings';
import { attempt, Banner, Button, toast } from '@/ui';

/** Offers the starter trucks that the company has never had, until it adds them or this device declines. */
export function NewStarters(): ReactNode {
  const missing = useFleet((fleet) => fleet.missingStarters);
  const { declinedStarterIds, unreadable } = useSettings();
  // Declining saves the settings, which would put the default limits in place of unreadable ones.
  if (unreadable || missing.every(({ id }) => declinedStarterIds.includes(id))) return null;

  async function add(): Promise<void> {
    if (await attempt("Can't add the trucks", addMissingStarters)) {
      toast(`${formatCount(missing.length, 'broker truck')} added`);
    }
  }

  function decline(): void {
    void attempt("Can't save that", () => saveSettings({ declinedStarterIds: missing.map(({ id }) => id) }));
  }

  return (
    <Banner
      title="More typical broker trucks"
      message={`${missing.map(equipmentName).join(' · ')}. Adding them makes saved plans out of date.`}
      onDismiss={decline}
    >
      <Button
        variant="secondary"
        icon="add"
        label={`Add ${formatCount(missing.length, 'truck')}`}
        onPress={add}
      />
    </Banner>
  );
}
