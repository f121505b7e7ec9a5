import { indexById } from '../model';
import { differingFields, EDITED_FIELDS, withGroupMates } from './fleet-fields';
import type { FleetEntry, FleetRows, OpResult, PullReply } from './fleet-wire';
import { noticesOf, stillDiffers } from './notices';
import { pulledRow, type QueuedOp, type Replica } from './replica';
import { rowKey } from './settle-ops';

/**
 * Takes in a push's results together with the pull that followed it. An op leaves the queue only as its
 * outcome arrives in the rows, so the fleet never falls back to an older version in between.
 */
export function mergeRound(replica: Replica, results: readonly OpResult[], pulled: PullReply): Replica {
  const answers = indexById(results);
  const merged = {
    ...replica,
    equipment: [...indexById([...replica.equipment, ...pulled.equipment]).values()],
    barges: [...indexById([...replica.barges, ...pulled.barges]).values()],
    since: pulled.since,
  };
  const notices = [...replica.notices, ...noticesOf(replica.queue, answers, pulled.lost ?? [])].filter(
    (notice) => stillDiffers(notice, pulledRow(merged, notice.op)),
  );
  return {
    ...merged,
    queue: replica.queue.filter((op) => !answers.has(op.id)),
    notices: [...new Map(notices.map((notice) => [notice.op.id, notice])).values()],
  };
}

function entriesOf({ equipment, barges }: FleetRows): FleetEntry[] {
  return [
    ...equipment.map((payload) => ({ entity: 'equipment' as const, payload })),
    ...barges.map((payload) => ({ entity: 'barge' as const, payload })),
  ];
}

/** Queues what a restored server has lost. Rows keep their times, so a field edited since then still wins. */
export function queueLostRows(replica: Replica, onServer: FleetRows, newId: () => string): Replica {
  const kept = new Map(entriesOf(onServer).map((entry) => [rowKey(entry), entry.payload]));
  const ops = entriesOf(replica).flatMap((entry): QueuedOp[] => {
    const { entity, payload } = entry;
    const was = kept.get(rowKey(entry));
    const changed = was && withGroupMates(entity, differingFields(EDITED_FIELDS[entity], was, payload));
    if (changed?.length === 0) return [];
    const op = payload.deleted ? 'delete' : 'upsert';
    return [{ ...entry, id: newId(), op, changed, was, createdAt: payload.updatedAt, givenBack: true }];
  });
  // They go first, so that the device's own edits stay on top of them.
  return { ...replica, queue: [...ops, ...replica.queue] };
}
