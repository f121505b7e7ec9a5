import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { syncFleet, useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';
import { Button, EmptyState, ErrorState, LoadingState, messageOf, Screen } from '@/ui';

/** Shows its children once the device's copy of the fleet, and the units to show it in, have been read. */
export function FleetGate({ children }: { children: ReactNode }): ReactNode {
  const isFleetReady = useFleet((fleet) => fleet.ready);
  const failure = useFleet((fleet) => fleet.failure);
  const areSettingsReady = useSettings((settings) => settings.ready);
  if (isFleetReady && areSettingsReady) return children;
  return (
    <Screen title="Fleet">
      {failure && !isFleetReady ? (
        <ErrorState title="Can't open the fleet" message={messageOf(failure)}>
          <Button label="Try again" onPress={syncFleet} />
        </ErrorState>
      ) : (
        <LoadingState label="Opening the fleet" />
      )}
    </Screen>
  );
}

export function MissingRow({ noun, parent }: { noun: string; parent: Href }): ReactElement {
  return (
    <Screen title="Fleet" back={parent}>
      <EmptyState
        icon="help-outline"
        title={`This ${noun} is not in the fleet`}
        message="It may have been deleted."
      >
        <Button label="Show the fleet" onPress={() => router.dismissTo(parent)} />
      </EmptyState>
    </Screen>
  );
}
