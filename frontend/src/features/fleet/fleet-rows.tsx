import { equipmentName, formatCount, isEnclosed, type Barge, type Units } from '@truckload/core/model';
import type { FleetEquipment } from '@truckload/core/sync';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useFleet } from '@/stores/fleet';
import { carrierTones, Chip, ListRow } from '@/ui';

import { bargeSize, equipmentSummary } from './wording';

function useIsWaiting(id: string): boolean {
  return useFleet(({ waiting }) => waiting.some((op) => op.payload.id === id));
}

export const EquipmentListRow = memo(function EquipmentListRow({
  row,
  units,
}: {
  row: FleetEquipment;
  units: Units;
}): ReactElement {
  const isWaiting = useIsWaiting(row.id);
  const chips = [
    row.ownership === 'own' && <Chip key="units" tone="accent" label={formatCount(row.unitCount, 'unit')} />,
    row.typical && <Chip key="typical" label="Typical: enter the scale weight" />,
    isWaiting && <Chip key="waiting" tone="info" icon="cloud-upload-outline" label="Waiting to sync" />,
  ].filter(Boolean);
  return (
    <ListRow
      icon={isEnclosed(row) ? 'cube-outline' : 'truck-outline'}
      tone={carrierTones[row.ownership]}
      title={equipmentName(row)}
      subtitle={equipmentSummary(row, units)}
      meta={chips.length > 0 && chips}
      onPress={() => router.push({ pathname: '/equipment/[id]', params: { id: row.id } })}
    />
  );
});

export const BargeListRow = memo(function BargeListRow({
  barge,
  units,
}: {
  barge: Barge;
  units: Units;
}): ReactElement {
  return (
    <ListRow
      icon={useIsWaiting(barge.id) ? 'cloud-upload-outline' : 'boat-outline'}
      tone={carrierTones.barge}
      title={barge.name}
      figure={bargeSize(barge, units)}
      onPress={() => router.push({ pathname: '/barge/[id]', params: { id: barge.id } })}
    />
  );
});
