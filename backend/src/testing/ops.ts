import { randomUUID } from 'node:crypto';

import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import type { FleetBarge, FleetEquipment, SyncOp } from '@truckload/core/sync';

function bookkeeping(): Pick<FleetBarge, 'id' | 'companyId' | 'updatedAt' | 'deleted'> {
  return { id: randomUUID(), companyId: 'ignored', updatedAt: new Date().toISOString(), deleted: false };
}

export function trailer(fields: Partial<FleetEquipment> = {}): FleetEquipment {
  return {
    ...STARTER_EQUIPMENT[0],
    ownership: 'own',
    unitCount: 2,
    typical: false,
    ...bookkeeping(),
    ...fields,
  };
}

export function barge(fields: Partial<FleetBarge> = {}): FleetBarge {
  return { ...BUILTIN_BARGES[0], source: 'company', ...bookkeeping(), ...fields };
}

export function opFor(payload: SyncOp['payload'], op: SyncOp['op'] = 'upsert'): SyncOp {
  const entity = 'kind' in payload ? 'barge' : 'equipment';
  return { id: randomUUID(), entity, op, payload, createdAt: new Date().toISOString() } as SyncOp;
}

export function newTrailerOps(count: number): SyncOp[] {
  return Array.from({ length: count }, () => opFor(trailer()));
}
