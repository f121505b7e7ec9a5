import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '../catalog';
import { describeIssues } from '../model';
import { syncOpSchema, type OpResult, type SentOp, type SyncOp } from './fleet-wire';

/** A row as the server keeps it. */
export type FleetEntry = {
  [Op in SyncOp as Op['entity']]: Pick<Op, 'entity' | 'payload'>;
}[SyncOp['entity']];

/** What the server knows of a company. It need hold only the rows and answers that a push names. */
export interface Ledger {
  /** By `rowKey`. */
  rows: ReadonlyMap<string, FleetEntry>;
  /** By op id. */
  answers: ReadonlyMap<string, OpResult>;
}

/** The answer to each op in order, and what the server must add to its ledger. */
interface Settlement extends Ledger {
  results: OpResult[];
}

function fieldsOf(payload: unknown): Record<string, unknown> {
  return typeof payload === 'object' ? { ...payload } : {};
}

export function rowKey(op: SentOp | FleetEntry): string {
  const { id } = fieldsOf(op.payload);
  return JSON.stringify([op.entity, id].map((part) => (typeof part === 'string' ? part : null)));
}

/** A new company's rows. They are dated before any edit, so that every edit beats them. */
export function starterEntries(companyId: string): FleetEntry[] {
  const updatedAt = new Date(0).toISOString();
  return STARTER_EQUIPMENT.map((equipment) => ({
    entity: 'equipment',
    payload: { ...equipment, companyId, updatedAt, deleted: false, typical: true },
  }));
}

/** Stamps follow the clock, not a counter, so that they still rise after a backup is restored. */
export function nextStamp(lastStamp: number, now: number): number {
  return Math.max(lastStamp + 1, now);
}

type Verdict = Omit<OpResult, 'id'> & { entry?: FleetEntry };

function judge(sent: SentOp, current: FleetEntry | undefined, companyId: string, now: number): Verdict {
  const fields = fieldsOf(sent.payload);
  const deleted = sent.op === 'delete' || fields.deleted === true;
  const parsed = syncOpSchema.safeParse({ ...sent, payload: { ...fields, companyId, deleted } });
  if (!parsed.success) return { status: 'rejected', message: describeIssues(parsed.error) };
  const { entity, payload } = parsed.data;
  if (entity === 'barge' && BUILTIN_BARGES.some(({ id }) => id === payload.id)) {
    return { status: 'rejected', message: 'A built-in barge cannot be changed.' };
  }

  const editedAt = Date.parse(payload.updatedAt);
  const currentAt = current ? Date.parse(current.payload.updatedAt) : 0;
  if (current && editedAt < currentAt) return { status: 'superseded', message: 'A later edit was kept.' };
  // A fast clock is held to the server's, or its row could not be edited until that time came.
  payload.updatedAt = new Date(Math.max(currentAt, Math.min(editedAt, now))).toISOString();
  return { status: 'applied', entry: { entity, payload } as FleetEntry };
}

/** Decides a push, for the server and its stand-in alike. An op seen before gets its first answer again. */
export function settleOps(ops: readonly SentOp[], known: Ledger, companyId: string, now: number): Settlement {
  const rows = new Map<string, FleetEntry>();
  const answers = new Map<string, OpResult>();
  const results = ops.map((op) => {
    const earlier = answers.get(op.id) ?? known.answers.get(op.id);
    if (earlier) return earlier;
    const key = rowKey(op);
    const { entry, ...outcome } = judge(op, rows.get(key) ?? known.rows.get(key), companyId, now);
    const result = { id: op.id, ...outcome };
    if (entry) rows.set(key, entry);
    answers.set(op.id, result);
    return result;
  });
  return { results, rows, answers };
}
