import {
  pullReplySchema,
  pushRequestSchema,
  type Entity,
  type FleetRemote,
  type OpResult,
  type PullReply,
  type PushReply,
  type SyncOp,
} from './fleet-wire';
import type { KeptEntry, Loss } from './merge-op';
import { nextStamp, rowKey, settleOps, starterEntries } from './settle-ops';

/** Runs around each call. It delays the call by waiting, and fails it by throwing. */
type Interference = (call: 'pull' | 'push') => void | Promise<void>;

/** One company's fleet in memory, which stands in for the backend. */
export class MemoryRemote implements FleetRemote {
  /** A failure here is a request that never arrived. */
  beforeCall?: Interference;
  /** A failure here is a lost reply: the call has taken effect. */
  beforeReply?: Interference;

  private readonly rows = new Map<string, KeptEntry & { stamp: number }>();
  private readonly answers = new Map<string, OpResult>();
  private readonly losses: (Loss & { stamp: number })[] = [];
  private readonly stamps = new Set([0]);
  private stamp = 0;

  constructor(
    private readonly companyId: string,
    private readonly now: () => number,
  ) {
    this.store(starterEntries(companyId));
  }

  async pull(since: string | null, device?: string): Promise<PullReply> {
    await this.beforeCall?.('pull');
    const isNew = ({ stamp }: { stamp: number }): boolean => since === null || stamp > Date.parse(since);
    const changed = [...this.rows.values()].filter(isNew);
    const lost = this.losses.filter((loss) => loss.device === device && isNew(loss));
    const rowsOf = (entity: Entity): unknown[] =>
      changed.filter((row) => row.entity === entity).map((row) => row.payload);
    const reply = pullReplySchema.parse({
      equipment: rowsOf('equipment'),
      barges: rowsOf('barge'),
      since: new Date(this.stamp).toISOString(),
      ...(since !== null && !this.stamps.has(Date.parse(since)) && { restored: true }),
      ...(lost.length > 0 && { lost }),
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
    this.losses.push(...settled.losses.map((loss) => ({ ...loss, stamp: this.stamp })));
    await this.beforeReply?.('push');
    return { results: settled.results };
  }

  private store(entries: readonly KeptEntry[]): void {
    if (entries.length === 0) return;
    this.stamp = nextStamp(this.stamp, this.now());
    this.stamps.add(this.stamp);
    for (const entry of entries) this.rows.set(rowKey(entry), { ...entry, stamp: this.stamp });
  }
}
