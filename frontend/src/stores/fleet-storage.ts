import { EMPTY_REPLICA, pullReplySchema, replicaSchema, type Replica } from '@truckload/core/sync';
import { z } from 'zod';

import { companyKey, keysStartingWith, readText, removeStored, writeStored } from '@/platform/storage';

import { parseRecord } from './stored-record';

const rowsRecordSchema = z.object({ version: z.literal(1), rows: pullReplySchema });

const noticeSchema = replicaSchema.shape.notices.element;
const editRecordSchema = z.object({
  version: z.literal(1),
  /** Its place in the queue. A device's clock can go back, so a time would not do. */
  position: z.number(),
  op: noticeSchema.shape.op,
  /** Null while the edit waits to be sent. */
  outcome: noticeSchema.omit({ op: true }).nullable(),
});
type EditRecord = z.infer<typeof editRecordSchema>;

/**
 * A company's copy of the fleet on this device. Each edit has a key of its own, and a write touches only what
 * changed since the last read. So browser tabs can't undo each other's edits, and a damaged edit stays where
 * it is without harming the rest.
 */
export class FleetStorage {
  readonly keyPrefix: string;
  private lastRead = { since: EMPTY_REPLICA.since, edits: new Map<string, EditRecord>() };
  private unreadableKeys: string[] = [];

  constructor(companyId: string) {
    this.keyPrefix = companyKey(companyId, 'fleet/');
  }

  get unreadableEdits(): number {
    return this.unreadableKeys.length;
  }

  async read(): Promise<Replica> {
    // Edits first: an edit is removed only after the rows that hold it are written.
    const edits = await this.readEdits();
    const text = await readText(this.rowsKey());
    // Damaged rows are only a cache, which the next pull refills.
    const rows = (text && parseRecord(text, rowsRecordSchema)?.rows) || EMPTY_REPLICA;
    this.lastRead = { since: rows.since, edits: new Map(edits.map((edit) => [edit.op.id, edit])) };
    return {
      ...rows,
      queue: edits.flatMap(({ op, outcome }) => (outcome ? [] : [op])),
      notices: edits.flatMap(({ op, outcome }) => (outcome ? [{ op, ...outcome }] : [])),
    };
  }

  async write({ queue, notices, ...rows }: Replica): Promise<void> {
    const { since, edits: known } = this.lastRead;
    if (rows.since !== since) await writeStored(this.rowsKey(), { version: 1, rows });

    const edits = [
      ...queue.map((op) => ({ op, outcome: null })),
      ...notices.map(({ op, ...outcome }) => ({ op, outcome })),
    ];
    let position = [...known.values()].reduce((last, edit) => Math.max(last, edit.position), 0);
    for (const edit of edits) {
      const before = known.get(edit.op.id);
      if (before && before.outcome?.status === edit.outcome?.status) continue;
      await writeStored(this.editKey(edit.op.id), { version: 1, position: ++position, ...edit });
    }

    const kept = new Set(edits.map(({ op }) => op.id));
    await Promise.all(
      [...known.keys()].filter((id) => !kept.has(id)).map((id) => removeStored(this.editKey(id))),
    );
  }

  async discardUnreadableEdits(): Promise<void> {
    await Promise.all(this.unreadableKeys.map(removeStored));
    this.unreadableKeys = [];
  }

  private async readEdits(): Promise<EditRecord[]> {
    const keys = (await keysStartingWith(this.editKey(''))).sort();
    const texts = await Promise.all(keys.map(readText));
    const edits = texts.map((text) => (text === null ? null : parseRecord(text, editRecordSchema)));
    // A key with no text was sent by another tab a moment ago.
    this.unreadableKeys = keys.filter((_, i) => texts[i] !== null && edits[i] === null);
    return edits.filter((edit) => edit !== null).sort((a, b) => a.position - b.position);
  }

  private rowsKey(): string {
    return `${this.keyPrefix}rows`;
  }

  private editKey(opId: string): string {
    return `${this.keyPrefix}edit/${opId}`;
  }
}
