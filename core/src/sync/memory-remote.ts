import {
  pullReplySchema,
  pushRequestSchema,
  type FleetRemote,
  type OpResult,
  type PullReply,
  type PushReply,
  type SyncOp,
} from './fleet-wire';
import { nextStamp, rowKey, settleOps, starterEntries, type FleetEntry } from './settle-ops';

/** Runs around each call. It delays the call by waiting, and fails it by throwing. */
type Interference = (call: 'pull' | 'push') => void | Promise<void>;

/** One company's fleet in memory, which stands in for the backend. */
export class MemoryRemote implements FleetRemote {
  /** A failure here is a request that never arrived. */
  beforeCall?: Interference;
  /** A failure here is a lost reply: the call has taken effect. */
  beforeReply?: Interference;

  private readonly rows = new Map<string, FleetEntry & { stamp: number }>();
  private readonly answers = new Map<string, OpResult>();
  private readonly stamps = new Set<number>();
  private stamp = 0;

  constructor(
    private readonly companyId: string,
    private readonly now: () => number,
  ) {
    this.store(starterEntries(companyId));
  }

  async pull(since: string | null): Promise<PullReply> {
    await this.beforeCall?.('pull');
    const changed = [...this.rows.values()].filter((row) => since === null || row.stamp > Date.parse(since));
    const rowsOf = (entity: FleetEntry['entity']): unknown[] =>
      changed.filter((row) => row.entity === entity).map((row) => row.payload);
    const reply = pullReplySchema.parse({
      equipment: rowsOf('equipment'),
      barges: rowsOf('barge'),
      since: new Date(this.stamp).toISOString(),
      ...(since !== null && !this.stamps.has(Date.parse(since)) && { restored: true }),
    });
    await this.beforeReply?.('pull');
    return reply;
  }

  async push(ops: readonly SyncOp[]): Promise<PushReply> {
    await this.beforeCall?.('push');
    const known = { rows: this.rows, answers: this.answers };
    const settled = settleOps(pushRequestSchema.parse(ops), known, this.companyId, this.now());
    settled.answers.forEach((result, id) => this.answers.set(id, result));
    this.store([...settled.rows.values()]);
    await this.beforeReply?.('push');
    return { results: settled.results };
  }

  private store(entries: readonly FleetEntry[]): void {
    if (entries.length === 0) return;
    this.stamp = nextStamp(this.stamp, this.now());
    this.stamps.add(this.stamp);
    for (const entry of entries) this.rows.set(rowKey(entry), { ...entry, stamp: this.stamp });
  }
}
