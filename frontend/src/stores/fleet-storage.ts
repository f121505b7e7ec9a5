import {
  FLEET_EDIT_FORMAT,
  FLEET_ROWS_FORMAT,
  type FleetEditRecord,
  type FleetRowsRecord,
} from '@truckload/core/formats';
import { EMPTY_REPLICA, type Replica } from '@truckload/core/sync';
import { dequal } from 'dequal';

import { companyKey, keysStartingWith, readText, removeStored, writeText } from '@/platform/storage';

import { parseRecord, recordText } from './stored-record';

/**
 * A company's copy of the fleet on this device. Each edit has a key of its own, and a write touches only what
 * changed since the last read. So browser tabs can't undo each other's edits, and a damaged edit stays where
 * it is without harming the rest.
 */
export class FleetStorage {
  readonly keyPrefix: string;
  private lastRead: Pick<Replica, 'since' | 'device'> & { edits: Map<string, FleetEditRecord> } = {
    since: null,
    edits: new Map(),
  };
  /** Checking every row again would hold up the screen at each refresh. */
  private checked: { text: string | null; record: FleetRowsRecord | null } = { text: null, record: null };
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
    if (text !== this.checked.text) this.checked = { text, record: parseRecord(FLEET_ROWS_FORMAT, text) };
    // Damaged rows are only a cache, which the next pull refills.
    const rows = this.checked.record?.rows ?? EMPTY_REPLICA;
    const device = (await readText(this.deviceKey())) || undefined;
    this.lastRead = { since: rows.since, device, edits: new Map(edits.map((edit) => [edit.op.id, edit])) };
    return {
      ...rows,
      device,
      queue: edits.flatMap(({ op, outcome }) => (outcome ? [] : [op])),
      notices: edits.flatMap(({ op, outcome }) => (outcome ? [{ op, ...outcome }] : [])),
    };
  }

  async write({ queue, notices, device, since, equipment, barges }: Replica): Promise<void> {
    const { edits: known, ...last } = this.lastRead;
    if (device && device !== last.device) await writeText(this.deviceKey(), device);

    // Notices go before the rows, since a pull from the new stamp would not bring them again.
    const edits = [
      ...queue.map((op) => ({ op, outcome: null })),
      ...notices.map(({ op, ...outcome }) => ({ op, outcome })),
    ];
    let position = [...known.values()].reduce((last, edit) => Math.max(last, edit.position), 0);
    for (const edit of edits) {
      const before = known.get(edit.op.id);
      if (before && dequal({ ...before, ...edit }, before)) continue;
      const record = { position: ++position, ...edit };
      await writeText(this.editKey(edit.op.id), recordText(FLEET_EDIT_FORMAT, record));
    }
    if (since !== null && since !== last.since) {
      await writeText(this.rowsKey(), recordText(FLEET_ROWS_FORMAT, { rows: { equipment, barges, since } }));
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

  private async readEdits(): Promise<FleetEditRecord[]> {
    const keys = (await keysStartingWith(this.editKey(''))).sort();
    const texts = await Promise.all(keys.map(readText));
    const edits = texts.map((text) => parseRecord(FLEET_EDIT_FORMAT, text));
    // A key with no text was sent by another tab a moment ago.
    this.unreadableKeys = keys.filter((_, i) => texts[i] !== null && edits[i] === null);
    return edits.filter((edit) => edit !== null).sort((a, b) => a.position - b.position);
  }

  private rowsKey(): string {
    return `${this.keyPrefix}rows`;
  }

  private deviceKey(): string {
    return `${this.keyPrefix}device`;
  }

  private editKey(opId: string): string {
    return `${this.keyPrefix}edit/${opId}`;
  }
}
