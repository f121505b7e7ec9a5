import type { Barge, Units } from '@truckload/core/model';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useFleet } from '@/stores/fleet';
import { useSettings } from '@/stores/settings';

import { FleetGate, MissingRow } from '../fleet-gate';
import { TAB_ROUTES } from '../fleet-tabs';

export interface BargeViewProps {
  barge: Barge;
  units: Units;
}

/** Shows the barge that the route names. */
export function RoutedBarge({ view: View }: { view: ComponentType<BargeViewProps> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const barge = useFleet((fleet) => fleet.barges.find((entry) => entry.id === id));
  const units = useSettings((settings) => settings.units);
  return (
    <FleetGate>
      {barge ? <View barge={barge} units={units} /> : <MissingRow noun="barge" parent={TAB_ROUTES.broker} />}
    </FleetGate>
  );
}
