import { z } from 'zod';

import { STARTER_EQUIPMENT } from '../catalog';
import { byId, compareText, EQUIPMENT_TYPES, indexById, type Equipment } from '../model';
import { withOp } from './fleet-fields';
import {
  pullReplySchema,
  syncOpSchema,
  type FleetBarge,
  type FleetEntry,
  type FleetEquipment,
  type FleetRow,
  type FleetRows,
} from './fleet-wire';

/** An edit, or the part of one named in `changed`, that is not in the fleet. Nothing typed is lost. */
export const syncNoticeSchema = z.object({
  op: syncOpSchema,
  status: z.enum(['superseded', 'rejected']),
  message: z.string(),
});
export type SyncNotice = z.infer<typeof syncNoticeSchema>;

/** `givenBack` marks a row that a restored server lacks. It is anyone's edit, so nobody is told of its fate. */
const mark = { givenBack: z.literal(true).optional() };
const [equipmentOp, bargeOp] = syncOpSchema.options;
export const queuedOpSchema = z.discriminatedUnion('entity', [
  equipmentOp.extend(mark),
  bargeOp.extend(mark),
]);
export type QueuedOp = z.infer<typeof queuedOpSchema>;

export const pulledRowsSchema = pullReplySchema.pick({ equipment: true, barges: true, since: true });

/** A device's copy of the fleet: the rows as last pulled, and its own edits waiting on top of them. */
export const replicaSchema = pulledRowsSchema.extend({
  since: pulledRowsSchema.shape.since.nullable(),
  /** The name under which the server keeps this device's lost edits. It is made for the first push. */
  device: z.string().optional(),
  queue: z.array(queuedOpSchema),
  notices: z.array(syncNoticeSchema),
});
export type Replica = z.infer<typeof replicaSchema>;

export const EMPTY_REPLICA: Replica = { equipment: [], barges: [], since: null, queue: [], notices: [] };

interface RowName {
  entity: FleetEntry['entity'];
  payload: { id: string };
}

export function isSameRow(a: RowName, b: RowName): boolean {
  return a.entity === b.entity && a.payload.id === b.payload.id;
}

export function pulledRow(
  { equipment, barges }: FleetRows,
  { entity, payload }: RowName,
): FleetRow | undefined {
  const rows: FleetRow[] = entity === 'barge' ? barges : equipment;
  return rows.find(({ id }) => id === payload.id);
}

/** The row with the waiting edits applied, deleted or not. */
export function latestRow(replica: Replica, name: RowName): FleetRow | undefined {
  return replica.queue.filter((op) => isSameRow(op, name)).reduce(withOp, pulledRow(replica, name));
}

function liveRows<Row extends FleetRow>(pulled: Row[], ops: QueuedOp[]): Row[] {
  const rows = indexById(pulled);
  for (const op of ops) rows.set(op.payload.id, withOp(rows.get(op.payload.id), op) as Row);
  return [...rows.values()].filter((row) => !row.deleted);
}

function byTypeThenTare(a: FleetEquipment, b: FleetEquipment): number {
  if (a.type !== b.type) return EQUIPMENT_TYPES.indexOf(a.type) - EQUIPMENT_TYPES.indexOf(b.type);
  return a.tareLb - b.tareLb || byId(a, b);
}

function byName(a: FleetBarge, b: FleetBarge): number {
  return compareText(a.name.toLowerCase(), b.name.toLowerCase()) || byId(a, b);
}

/** What the device plans with: waiting edits applied, deleted rows gone, in the same order on every device. */
export function liveFleet({ equipment, barges, queue }: Replica): FleetRows {
  const opsOn = (entity: FleetEntry['entity']): QueuedOp[] => queue.filter((op) => op.entity === entity);
  return {
    equipment: liveRows(equipment, opsOn('equipment')).sort(byTypeThenTare),
    barges: liveRows(barges, opsOn('barge')).sort(byName),
  };
}

/** None before the first pull, which tells what the company has. */
export function missingStarters(replica: Replica): Equipment[] {
  if (replica.since === null) return [];
  return STARTER_EQUIPMENT.filter((payload) => !latestRow(replica, { entity: 'equipment', payload }));
}
