import { STARTER_EQUIPMENT } from '../catalog';
import { fieldsIn } from './fleet-fields';
import { BEFORE_ANY_EDIT, type FleetEntry, type OpResult, type SentOp } from './fleet-wire';
import { mergeOp, type KeptEntry, type Loss } from './merge-op';

/** What the server knows of a company. It need hold only the rows and answers that a push names. */
export interface Ledger {
  /** By `rowKey`. */
  rows: ReadonlyMap<string, KeptEntry>;
  /** By op id. */
  answers: ReadonlyMap<string, OpResult>;
}

/** The answer to each op in order, and what the server must add to its ledger. */
interface Settlement extends Ledger {
  results: OpResult[];
  losses: Loss[];
}

export function rowKey(op: SentOp | FleetEntry): string {
  const { id } = fieldsIn(op.payload);
  return JSON.stringify([op.entity, id].map((part) => (typeof part === 'string' ? part : null)));
}

/** A new company's rows. */
export function starterEntries(companyId: string): FleetEntry[] {
  return STARTER_EQUIPMENT.map((equipment) => ({
    entity: 'equipment',
    payload: { ...equipment, companyId, updatedAt: BEFORE_ANY_EDIT, deleted: false, typical: true },
  }));
}

/** Stamps follow the clock, not a counter, so that they still rise after a backup is restored. */
export function nextStamp(lastStamp: number, now: number): number {
  return Math.max(lastStamp + 1, now);
}

/** Decides a push, for the server and its stand-in alike. An op seen before gets its first answer again. */
export function settleOps(ops: readonly SentOp[], known: Ledger, companyId: string, now: number): Settlement {
  const rows = new Map<string, KeptEntry>();
  const answers = new Map<string, OpResult>();
  const losses: Loss[] = [];
  const results = ops.map((op) => {
    const earlier = answers.get(op.id) ?? known.answers.get(op.id);
    if (earlier) return earlier;
    const key = rowKey(op);
    const {
      entry,
      lost = [],
      ...outcome
    } = mergeOp(op, rows.get(key) ?? known.rows.get(key), companyId, now);
    const result = { id: op.id, ...outcome };
    if (entry) rows.set(key, entry);
    losses.push(...lost);
    answers.set(op.id, result);
    return result;
  });
  return { results, rows, answers, losses };
}
