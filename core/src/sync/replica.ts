import { z } from 'zod';

import { byId, compareText, EQUIPMENT_TYPES, indexById, type Barge, type Equipment } from '../model';
import {
  pullReplySchema,
  syncOpSchema,
  type FleetBarge,
  type FleetEquipment,
  type FleetRows,
  type OpResult,
  type PullReply,
  type SyncOp,
} from './fleet-wire';
import { rowKey, type FleetEntry } from './settle-ops';

/** An edit that the server did not take. It keeps the whole row, so nothing typed is lost. */
const syncNoticeSchema = z.object({
  op: syncOpSchema,
  status: z.enum(['superseded', 'rejected']),
  message: z.string(),
});
export type SyncNotice = z.infer<typeof syncNoticeSchema>;

/** A device's copy of the fleet: the rows as last pulled, and its own edits waiting on top of them. */
export const replicaSchema = pullReplySchema.omit({ restored: true }).extend({
  since: pullReplySchema.shape.since.nullable(),
  queue: z.array(syncOpSchema),
  notices: z.array(syncNoticeSchema),
});
export type Replica = z.infer<typeof replicaSchema>;

export const EMPTY_REPLICA: Replica = { equipment: [], barges: [], since: null, queue: [], notices: [] };

export type FleetEdit = { op: SyncOp['op'] } & (
  { entity: 'equipment'; row: Equipment & { typical?: boolean } } | { entity: 'barge'; row: Barge }
);

type Row = SyncOp['payload'];

function isOlder(row: Row, other: Row): boolean {
  return Date.parse(row.updatedAt) < Date.parse(other.updatedAt);
}

function latestLiveRows<T extends Row>(pulled: readonly T[], edited: readonly T[]): T[] {
  const rows = indexById(pulled);
  for (const row of edited) {
    const current = rows.get(row.id);
    if (!current || !isOlder(row, current)) rows.set(row.id, row);
  }
  return [...rows.values()].filter((row) => !row.deleted);
}

function byTypeThenTare(a: FleetEquipment, b: FleetEquipment): number {
  const byType = EQUIPMENT_TYPES.indexOf(a.type) - EQUIPMENT_TYPES.indexOf(b.type);
  return byType || a.tareLb - b.tareLb || byId(a, b);
}

function byName(a: FleetBarge, b: FleetBarge): number {
  return compareText(a.name.toLowerCase(), b.name.toLowerCase()) || byId(a, b);
}

/** What the device plans with: waiting edits applied, deleted rows gone, in the same order on every device. */
export function liveFleet({ equipment, barges, queue }: Replica): FleetRows {
  const editedEquipment = queue.flatMap((op) => (op.entity === 'equipment' ? [op.payload] : []));
  const editedBarges = queue.flatMap((op) => (op.entity === 'barge' ? [op.payload] : []));
  return {
    equipment: latestLiveRows(equipment, editedEquipment).sort(byTypeThenTare),
    barges: latestLiveRows(barges, editedBarges).sort(byName),
  };
}

/** The schemas have put the keys of every row in one order. */
function contentOf({ updatedAt, ...content }: Row): string {
  return JSON.stringify(content);
}

/**
 * Queues an edit, stamped after every version of the row seen here, so a slow clock cannot lose it. A save that
 * changes nothing is not queued, since it would undo what a colleague has changed since the last pull.
 */
export function queueEdit(
  replica: Replica,
  { entity, op, row }: FleetEdit,
  { opId, companyId, now }: { opId: string; companyId: string; now: number },
): Replica {
  const isSameRow = (other: FleetEntry): boolean => other.entity === entity && other.payload.id === row.id;
  const seen = [...entriesOf(replica), ...replica.queue].filter(isSameRow).map(({ payload }) => payload);
  const editedAt = seen.reduce((time, { updatedAt }) => Math.max(time, Date.parse(updatedAt) + 1), now);
  const queued = syncOpSchema.parse({
    id: opId,
    entity,
    op,
    payload: { ...row, companyId, updatedAt: new Date(editedAt).toISOString(), deleted: op === 'delete' },
    createdAt: new Date(now).toISOString(),
  });
  const isUnchanged = latestLiveRows([], seen).some((live) => contentOf(live) === contentOf(queued.payload));
  return {
    ...replica,
    queue: isUnchanged ? replica.queue : [...replica.queue, queued],
    notices: replica.notices.filter((notice) => !isSameRow(notice.op)),
  };
}

function entriesOf({ equipment, barges }: FleetRows): FleetEntry[] {
  return [
    ...equipment.map((payload) => ({ entity: 'equipment' as const, payload })),
    ...barges.map((payload) => ({ entity: 'barge' as const, payload })),
  ];
}

/** Queues the rows that a restored server has lost. They keep their times, so a later edit still wins. */
export function queueLostRows(replica: Replica, onServer: FleetRows, newId: () => string): Replica {
  const kept = new Map(entriesOf(onServer).map((entry) => [rowKey(entry), entry.payload]));
  const waiting = new Set(replica.queue.map(rowKey));
  const lost = entriesOf(replica).filter((entry) => {
    const row = kept.get(rowKey(entry));
    return !waiting.has(rowKey(entry)) && (!row || isOlder(row, entry.payload));
  });
  const ops = lost.map((entry): SyncOp => ({
    ...entry,
    id: newId(),
    op: entry.payload.deleted ? 'delete' : 'upsert',
    createdAt: entry.payload.updatedAt,
  }));
  return { ...replica, queue: [...replica.queue, ...ops] };
}

/**
 * Takes in a push's results together with the pull that followed it. An op leaves the queue only as its
 * outcome arrives in the rows, so the fleet never falls back to an older version in between.
 */
export function mergeRound(replica: Replica, results: readonly OpResult[], pulled: PullReply): Replica {
  const answers = new Map(results.map((result) => [result.id, result]));
  // The last edit of a row includes those before it, so its outcome is the only one to report.
  const lastEdits = new Map(replica.queue.map((op) => [rowKey(op), op]));
  const notices = [...lastEdits.values()].flatMap((op) => {
    const { status = 'applied', message = '' } = answers.get(op.id) ?? {};
    return status === 'applied' ? [] : [{ op, status, message }];
  });
  return {
    equipment: [...indexById([...replica.equipment, ...pulled.equipment]).values()],
    barges: [...indexById([...replica.barges, ...pulled.barges]).values()],
    since: pulled.since,
    queue: replica.queue.filter((op) => !answers.has(op.id)),
    notices: [...replica.notices, ...notices],
  };
}
