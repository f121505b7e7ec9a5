import { differingFields, fieldsSetBy, pickFields, withGroupMates } from './fleet-fields';
import type { FleetRow, LostEdit, OpResult, SyncOp } from './fleet-wire';
import { isSameRow, latestRow, type QueuedOp, type Replica, type SyncNotice } from './replica';

/** Its payload is today's row with the lost figures laid over it, so that saving it undoes nothing else. */
export interface ShownNotice extends SyncNotice {
  /** Today's row, deleted or not. There is none where the edit that would have made it was rejected. */
  kept?: FleetRow;
}

function lostFields({ op }: SyncNotice): string[] {
  return Object.keys(fieldsSetBy(op));
}

/** The notice, less the fields that the same device has edited since; none, if that is all of them. */
export function afterEdits(notice: SyncNotice, laterOps: readonly SyncOp[]): SyncNotice[] {
  const later = laterOps.filter((op) => isSameRow(op, notice.op));
  if (later.length === 0) return [notice];
  if (later.some(({ op }) => op === 'delete')) return [];
  const rewritten = later.flatMap((op) => Object.keys(fieldsSetBy(op)));
  const left = lostFields(notice).filter((field) => !rewritten.includes(field));
  // That the row was live is no edit of its own, once none of its figures is left.
  const isSettled = left.every((field) => field === 'deleted' && notice.op.op === 'upsert');
  return isSettled ? [] : [{ ...notice, op: { ...notice.op, changed: left } }];
}

/** Someone may have put the same figures back, or deleted the row too. */
export function stillDiffers(notice: SyncNotice, row: FleetRow | undefined): boolean {
  return !row || differingFields([...lostFields(notice), 'deleted'], notice.op.payload, row).length > 0;
}

/** What a round has to report: the queued edits that were not taken, and earlier ones that were replaced. */
export function noticesOf(
  queue: readonly QueuedOp[],
  answers: ReadonlyMap<string, OpResult>,
  lost: readonly LostEdit[],
): SyncNotice[] {
  const refused = queue.flatMap(({ givenBack, ...op }, i) => {
    const { status = 'applied', message = '', conflicts } = answers.get(op.id) ?? {};
    if (status === 'applied' || givenBack) return [];
    const fields = conflicts?.map(({ field }) => field);
    // An edit of a deleted row is lost whole.
    const changed = fields && !fields.includes('deleted') ? withGroupMates(op.entity, fields) : op.changed;
    return afterEdits({ op: { ...op, changed }, status, message }, queue.slice(i + 1));
  });
  const replaced = lost.flatMap(({ opId, op }) => {
    const laterOps = queue.slice(queue.findIndex(({ id }) => id === opId) + 1);
    return afterEdits({ op, status: 'superseded', message: '' }, laterOps);
  });
  return [...refused, ...replaced];
}

export function shownNotices(replica: Replica): ShownNotice[] {
  return replica.notices.map((notice) => {
    const kept = latestRow(replica, notice.op);
    if (!kept) return notice;
    const payload = { ...kept, ...pickFields(notice.op.payload, [...lostFields(notice), 'deleted']) };
    return { ...notice, op: { ...notice.op, payload } as SyncOp, kept };
  });
}
