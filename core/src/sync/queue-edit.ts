import { describeIssues, type Barge, type Equipment } from '../model';
import {
  differingFields,
  EDITED_FIELDS,
  overlay,
  pickFields,
  withGroupMates,
  type Fields,
} from './fleet-fields';
import { BEFORE_ANY_EDIT, type FleetRow, type SyncOp } from './fleet-wire';
import { afterEdits, stillDiffers } from './notices';
import { isSameRow, latestRow, type Replica } from './replica';

interface EditOf<Row> {
  op: SyncOp['op'];
  row: Row;
  /** The row as the form opened it. What differs from it is the edit. Without it, the device's latest row. */
  opened?: Row;
  /** Adds the row unless the company has ever had it, on any device. */
  onlyIfNew?: boolean;
}

export type FleetEdit =
  | ({ entity: 'equipment' } & EditOf<Equipment & { typical?: boolean }>)
  | ({ entity: 'barge' } & EditOf<Barge>);

interface Change {
  /** What the op's payload has, beyond the latest row. */
  fields: Fields;
  changed?: string[];
  was?: Fields;
}

/** Null where there is nothing to send. */
function changeOf({ entity, op, row, opened, onlyIfNew }: FleetEdit, latest?: FleetRow): Change | null {
  if (op === 'delete') return latest && !latest.deleted ? { fields: { deleted: true } } : null;
  const edited = { ...row, deleted: false };
  if (onlyIfNew) return latest ? null : { fields: { ...edited, updatedAt: BEFORE_ANY_EDIT }, changed: [] };
  const figures = EDITED_FIELDS[entity].filter((field) => field !== 'deleted');
  if (!latest) return { fields: edited, changed: figures };

  // Saving a row that is known to be deleted brings it back as saved. Its own figures were out of sight.
  const seen = opened && !latest.deleted ? { ...opened, deleted: false } : latest;
  const changed = withGroupMates(entity, differingFields(EDITED_FIELDS[entity], seen, edited));
  if (changed.length === 0) return null;
  const fields = pickFields(edited, changed);
  return latest.deleted ? { fields, changed } : { fields, changed, was: pickFields(seen, changed) };
}

/**
 * Queues the fields that an edit changed, stamped after every version of the row seen here, so that a slow clock
 * cannot lose them. Throws where they make no valid row together with what a colleague has changed.
 */
export function queueEdit(
  replica: Replica,
  edit: FleetEdit,
  { opId, companyId, now }: { opId: string; companyId: string; now: number },
): Replica {
  const { entity, op, row } = edit;
  const latest = latestRow(replica, { entity, payload: row });
  const change = changeOf(edit, latest);
  if (!change) return replica;

  const { fields, ...account } = change;
  const updatedAt = new Date(Math.max(now, latest ? Date.parse(latest.updatedAt) + 1 : now)).toISOString();
  const stamp = edit.onlyIfNew ? { companyId } : { companyId, updatedAt };
  const { data, error } = overlay(entity, latest ?? {}, { ...fields, ...stamp });
  if (error) throw new Error(`With the fleet's latest figures, ${describeIssues(error)}.`);
  const queued: SyncOp = { ...data, ...account, id: opId, op, createdAt: new Date(now).toISOString() };
  return {
    ...replica,
    queue: [...replica.queue, queued],
    notices: replica.notices
      .filter((notice) => !isSameRow(notice.op, queued) || stillDiffers(notice, queued.payload))
      .flatMap((notice) => afterEdits(notice, [queued])),
  };
}
