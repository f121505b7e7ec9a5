import { setImmediate } from 'node:timers/promises';

import {
  FleetSync,
  INITIAL_FLEET_STATE,
  type FleetRemote,
  type ShownNotice,
  type SyncOp,
} from '@truckload/core/sync';

import type { HostedCompany } from './fleet-hosts';

export type Fault = 'none' | 'server error' | 'lost reply' | 'replay';

/** Holds every request and reply until the test lets it through, so that one seed gives one history. */
export class Network {
  private readonly held: ((fault: Fault) => Promise<void>)[] = [];

  get isIdle(): boolean {
    return this.held.length === 0;
  }

  send<T>(call: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.held.push(async (fault) => {
        if (fault === 'server error') return reject(new Error('503'));
        const reply = call();
        const deliver = async (): Promise<void> => void reply.then(resolve, reject);
        await Promise.allSettled([reply]);
        if (fault === 'replay') this.held.push(async () => void (await Promise.allSettled([call()])));
        this.held.push(fault === 'lost reply' ? async () => reject(new Error('timeout')) : deliver);
      });
    });
  }

  async release(pick: number, fault: Fault): Promise<void> {
    const [message] = this.held.splice(pick % this.held.length, 1);
    await message?.(fault);
    await setImmediate();
  }
}

/** A phone with a wrong clock. Only its storage survives a restart. */
export class Device {
  state = INITIAL_FLEET_STATE;
  fleet!: FleetSync;
  /** Every notice that the user was shown. */
  readonly told = new Set<ShownNotice>();
  private session?: Awaited<ReturnType<HostedCompany['signIn']>>;
  private revoked = false;
  private stored: string | null = null;
  private timer?: () => void;
  private opCount = 0;

  constructor(
    private readonly name: string,
    private readonly clockErrorMs: number,
    private readonly company: HostedCompany,
    private readonly network: Network,
    private readonly push: (remote: FleetRemote, ops: readonly SyncOp[]) => ReturnType<FleetRemote['push']>,
  ) {}

  get isSignedIn(): boolean {
    return this.session !== undefined;
  }

  async restart(): Promise<void> {
    this.fleet?.stop();
    if (!this.session) this.revoked = false;
    const { remote } = (this.session ??= await this.company.signIn());
    this.fleet = new FleetSync({
      companyId: this.company.id,
      remote: {
        pull: (since, device) => this.network.send(() => remote.pull(since, device)),
        push: (ops) => this.network.send(() => this.push(remote, ops)),
      },
      storage: { read: async () => this.stored, write: async (text) => void (this.stored = text) },
      now: () => Date.now() + this.clockErrorMs,
      newId: () => `${this.name}-${++this.opCount}`,
      schedule: (task) => {
        this.timer = task;
        return () => (this.timer = undefined);
      },
      onChange: (state) => {
        this.state = state;
        for (const notice of state.notices) this.told.add(notice);
        if ((state.failure as { status?: number } | null)?.status !== 401) return;
        this.fleet.stop();
        this.session = undefined;
      },
    });
    void this.fleet.sync();
  }

  async revokeSession(): Promise<void> {
    if (!this.revoked) await this.session?.revoke();
    this.revoked = true;
  }

  fireTimer(): void {
    this.timer?.();
  }

  /** Signs in again if need be, and syncs. */
  async comeOnline(): Promise<void> {
    if (this.revoked) this.session = undefined;
    if (this.session) void this.fleet.sync();
    else await this.restart();
  }
}
