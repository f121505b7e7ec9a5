import { originOf } from '@truckload/core/catalog';
import {
  equipmentName,
  formatCount,
  formatTons,
  isEnclosed,
  LB_PER_TON,
  type Barge,
  type Units,
} from '@truckload/core/model';
import type { FleetEquipment } from '@truckload/core/sync';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { useFleet } from '@/stores/fleet';
import { carrierTones, Chip, ListRow } from '@/ui';

import { bargeSize, equipmentSummary } from '../wording';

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

/** The head of its group names the line, so that a size keeps to one line on a phone. */
function bargeTitle(barge: Barge, units: Units): string {
  if (originOf(barge) !== 'line') return barge.name;
  return `${barge.kind === 'deck' ? 'Deck' : 'Hopper'}, ${formatTons(barge.maxTons * LB_PER_TON, units)}`;
}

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
      title={bargeTitle(barge, units)}
      figure={bargeSize(barge, units)}
      onPress={() => router.push({ pathname: '/barge/[id]', params: { id: barge.id } })}
    />
  );
});
