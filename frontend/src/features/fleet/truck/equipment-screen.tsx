import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { newId } from '@/platform/ids';
import { useFleet } from '@/stores/fleet';

import { FleetGate, MissingRow } from '../fleet-gate';
import { NEW_ID, TAB_ROUTES } from '../fleet-tabs';
import { EquipmentForm, type EquipmentDraft } from './equipment-form';
import { presetRow } from './presets';

/** `notice` names an edit that the backend did not take, whose figures the form then starts with. */
type Params = { id: string; ownership?: string; notice?: string };

function draftFor({ id, ownership, notice }: Params): EquipmentDraft | null {
  if (id === NEW_ID) {
    const start = presetRow(STARTER_EQUIPMENT[0], ownership === 'broker' ? 'broker' : 'own');
    return { start: { ...start, id: newId() }, isNew: true };
  }
  const { equipment, notices } = useFleet.getState();
  const saved = equipment.find((row) => row.id === id);
  const op = notices.find((entry) => entry.op.id === notice)?.op;
  const start = op?.entity === 'equipment' ? op.payload : saved;
  return start ? { start, saved, isNew: false } : null;
}

function OpenEquipment(params: Params): ReactElement {
  // Taken once, so that a sync never changes or closes a form that is being typed in.
  const [draft] = useState(() => draftFor(params));
  return draft ? <EquipmentForm {...draft} /> : <MissingRow noun="truck" parent={TAB_ROUTES.own} />;
}

export function EquipmentScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  return (
    <FleetGate>
      <OpenEquipment key={params.id} {...params} />
    </FleetGate>
  );
}
