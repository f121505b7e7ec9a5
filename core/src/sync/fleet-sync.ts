import type { Equipment } from '../model';
import type { FleetRemote, FleetRows, OpResult, PullReply, SyncOp } from './fleet-wire';
import { inTurn } from './in-turn';
import { mergeRound, queueLostRows } from './merge-round';
import { shownNotices, type ShownNotice } from './notices';
import { queueEdit, type FleetEdit } from './queue-edit';
import { EMPTY_REPLICA, liveFleet, missingStarters, replicaSchema, type Replica } from './replica';

/** Small enough to cross a weak signal within the app's timeout. */
const OPS_PER_BATCH = 250;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

export interface FleetState extends FleetRows {
  /** The device's copy has been read. */
  ready: boolean;
  /** The copy has been filled from the server at least once. */
  hasPulled: boolean;
  waiting: SyncOp[];
  notices: ShownNotice[];
  /** The starter entries that the company has never had. A deleted one is not among them. */
  missingStarters: Equipment[];
  syncing: boolean;
  /** What the remote or the storage last threw; null again after a sync that works. */
  failure: unknown;
}

export const INITIAL_FLEET_STATE: FleetState = {
  ready: false,
  hasPulled: false,
  equipment: [],
  barges: [],
  waiting: [],
  notices: [],
  missingStarters: [],
  syncing: false,
  failure: null,
};

interface FleetSyncOptions {
  companyId: string;
  remote: FleetRemote;
  /** One text value on the device, for this company alone. */
  storage: { read(): Promise<string | null>; write(text: string): Promise<void> };
  now(): number;
  newId(): string;
  /** Runs `task` after `ms`, and returns a function that cancels it. */
  schedule(task: () => void, ms: number): () => void;
  onChange(state: FleetState): void;
}

/** Keeps one signed-in session's fleet: writes locally first, sends edits in order, and pulls. */
export class FleetSync {
  private state = INITIAL_FLEET_STATE;
  private stored: { text: string | null; replica: Replica } = { text: null, replica: EMPTY_REPLICA };
  private readonly takeTurn = inTurn();
  private running: Promise<void> | null = null;
  private needsRound = false;
  private stopped = false;
  private retryMs = FIRST_RETRY_MS;
  private cancelRetry?: () => void;

  constructor(private readonly options: FleetSyncOptions) {}

  /** Resolves once the edit is saved on the device, and then sends it. If it rejects, nothing has changed. */
  async edit(edit: FleetEdit): Promise<void> {
    const { companyId, newId, now } = this.options;
    await this.update((replica) => queueEdit(replica, edit, { opId: newId(), companyId, now: now() }));
    void this.sync();
  }

  async dismissNotice(opId: string): Promise<void> {
    await this.update((replica) => ({
      ...replica,
      notices: replica.notices.filter((notice) => notice.op.id !== opId),
    }));
  }

  /**
   * Publishes the device's copy, then pushes and pulls. One sync runs at a time. It never rejects: a failure
   * shows in the state and is retried with back-off.
   */
  sync(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    this.needsRound = true;
    this.running ??= this.run();
    return this.running;
  }

  /** Ends the session: nothing more is sent or published, and late replies are dropped. The copy stays. */
  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    this.publish({ syncing: true });
    let failure: unknown = null;
    while (this.needsRound && !this.stopped) {
      this.needsRound = false;
      this.cancelRetry?.();
      try {
        await this.round();
        failure = null;
        this.retryMs = FIRST_RETRY_MS;
      } catch (error) {
        failure = error;
        this.retryLater();
      }
    }
    this.running = null;
    this.publish({ syncing: false, failure });
  }

  private retryLater(): void {
    if (this.stopped) return;
    this.cancelRetry = this.options.schedule(() => void this.sync(), this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }

  private async round(): Promise<void> {
    const { newId } = this.options;
    const replica = await this.update((stored) =>
      stored.device || stored.queue.length === 0 ? stored : { ...stored, device: newId() },
    );
    if (this.stopped) return;
    const results = await this.push(replica).catch(async (failure: unknown) => {
      // A server that can't save can still be read, and plans need the colleagues' edits.
      this.publish({ failure });
      await this.takeIn(replica, []).catch(() => undefined);
      throw failure;
    });
    if (await this.takeIn(replica, results)) this.needsRound = true;
  }

  private async push({ queue, device }: Replica): Promise<OpResult[]> {
    const batch = queue
      .slice(0, OPS_PER_BATCH)
      .map(({ givenBack, ...op }) => (givenBack ? op : { ...op, device }));
    if (batch.length === 0) return [];
    const { results } = await this.options.remote.push(batch);
    if (batch.some((op, i) => results[i]?.id !== op.id)) throw new Error('The server left edits unanswered.');
    return results;
  }

  /** Pulls, and stores that together with the push's results. Resolves to whether there is more to do. */
  private async takeIn({ since, device, queue }: Replica, results: OpResult[]): Promise<boolean> {
    if (this.stopped) return false;
    const pulled = await this.pull(since, device);
    // A waiting edit that is reported lost did arrive. Its push is tried again first, or it would hide the winner.
    const isAheadOfPush = pulled.lost?.some(({ opId }) => queue.some(({ id }) => id === opId));
    if (this.stopped || (results.length === 0 && (pulled.since === since || isAheadOfPush))) return false;
    // If another browser tab pulled meanwhile, this reply may be the older one.
    const merged = await this.update((replica) =>
      replica.since === since ? mergeRound(replica, results, pulled) : replica,
    );
    return merged.queue.length > 0 || merged.since !== pulled.since;
  }

  /** A server that was restored from a backup is given back the later edits that this device holds. */
  private async pull(since: string | null, device?: string): Promise<PullReply> {
    const { remote, newId } = this.options;
    const changes = await remote.pull(since, device);
    if (!changes.restored || this.stopped) return changes;
    const everything = await remote.pull(null);
    if (this.stopped) return everything;
    await this.update((replica) =>
      replica.since === since ? queueLostRows(replica, everything, newId) : replica,
    );
    return { ...everything, lost: changes.lost };
  }

  /** One change at a time, each made to what the storage holds now, since browser tabs share it. */
  private update(change: (replica: Replica) => Replica): Promise<Replica> {
    return this.takeTurn(async () => {
      const before = this.stored;
      const text = await this.options.storage.read();
      const current = text === before.text ? before.replica : parseReplica(text);
      const replica = change(current);
      const newText = replica === current ? text : JSON.stringify(replica);
      if (newText !== null && newText !== text) await this.options.storage.write(newText);
      this.stored = { text: newText, replica };
      if (newText !== before.text || !this.state.ready) this.publishReplica(replica);
      return replica;
    });
  }

  private publishReplica(replica: Replica): void {
    this.publish({
      ...liveFleet(replica),
      waiting: replica.queue,
      notices: shownNotices(replica),
      missingStarters: missingStarters(replica),
      ready: true,
      hasPulled: replica.since !== null,
    });
  }

  private publish(change: Partial<FleetState>): void {
    this.state = { ...this.state, ...change };
    if (!this.stopped) this.options.onChange(this.state);
  }
}

function parseReplica(text: string | null): Replica {
  return text === null ? EMPTY_REPLICA : replicaSchema.parse(JSON.parse(text));
}
