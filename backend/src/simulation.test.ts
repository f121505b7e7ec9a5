import { setImmediate } from 'node:timers/promises';

import {
  EMPTY_REPLICA,
  liveFleet,
  rowKey,
  type FleetRemote,
  type OpResult,
  type SyncOp,
} from '@truckload/core/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { FLEET_HOSTS, hostForSuite, type HostedCompany } from './testing/fleet-hosts';
import { barge, trailer } from './testing/ops';
import { Device, Network, type Fault } from './testing/simulation';
import { DAY_MS, passTime } from './testing/test-server';

const ACTIONS = { edit: 12, delete: 3, release: 50, retry: 6, foreground: 4, restart: 3, revoke: 1 };
const ROW_IDS = ['a', 'b', 'starter-flatbed-48'];

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  device: fc.nat(2),
  pick: fc.nat(59),
  fault: fc.constantFrom<Fault>('none', 'none', 'none', 'server error', 'lost reply', 'replay'),
  waitMs: fc.constantFrom(0, 1, 60_000),
});
const history = fc.record({
  clockErrors: fc.array(fc.constantFrom(-400 * DAY_MS, -300_000, 0, 300_000, 400 * DAY_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(step, { minLength: 200, maxLength: 200 }),
});
type History = typeof history extends fc.Arbitrary<infer T> ? T : never;

/** Watches each push, and holds the server to what it answered. */
function referee(observer: FleetRemote) {
  const answers = new Map<string, OpResult['status']>();
  const winners = new Map<string, SyncOp>();
  const faults: unknown[] = [];

  async function check(ops: readonly SyncOp[], results: OpResult[]) {
    const { equipment, barges } = await observer.pull(null);
    const rowOf = ({ entity, payload }: SyncOp) =>
      (entity === 'barge' ? barges : equipment).find(({ id }) => id === payload.id)!;
    ops.forEach((op, i) => {
      const { status } = results[i];
      expect(status).toBe(answers.get(op.id) ?? status);
      if (status === 'superseded') expect(rowOf(op).updatedAt > op.payload.updatedAt).toBe(true);
      else if (!answers.has(op.id)) winners.set(op.entity + op.payload.id, op);
      answers.set(op.id, status);
    });
    for (const op of winners.values())
      expect(rowOf(op)).toEqual({ ...op.payload, updatedAt: expect.any(String) });
  }

  async function push(remote: FleetRemote, ops: readonly SyncOp[]) {
    const reply = await remote.push(ops);
    await check(ops, reply.results).catch((error) => faults.push(error));
    return reply;
  }
  return { answers, faults, push };
}

/** Returns how many edits were superseded. */
async function simulate(company: HostedCompany, { clockErrors, steps }: History) {
  const observer = (await company.signIn()).remote;
  const { answers, faults, push } = referee(observer);
  const network = new Network();
  const devices = clockErrors.map((error, i) => new Device(`device-${i}`, error, company, network, push));
  const edits = new Map<string, Device>();
  /** Edits that were still waiting when the same device edited their row again. */
  const replaced = new Set<string>();
  for (const device of devices) await device.restart();

  for (const [n, { action, device: index, pick, fault, waitMs }] of steps.entries()) {
    const device = devices[index];
    passTime(waitMs);
    if (action === 'release') await network.release(pick, fault);
    else if (action === 'restart' || !device.isSignedIn) await device.restart();
    else if (action === 'retry') device.fireTimer();
    else if (action === 'foreground') void device.fleet.sync();
    else if (action === 'revoke') await device.revokeSession();
    else {
      const op = action === 'delete' ? 'delete' : 'upsert';
      const id = ROW_IDS[pick % 3];
      const name = `edit ${n}`;
      await device.fleet.edit(
        pick % 4
          ? { op, entity: 'equipment', row: trailer({ id, description: name }) }
          : { op, entity: 'barge', row: barge({ id, name }) },
      );
      edits.set(device.lastOpId, device);
      const [latest, ...earlier] = [...device.state.waiting].reverse();
      for (const other of earlier) if (rowKey(other) === rowKey(latest)) replaced.add(other.id);
      expect(JSON.stringify([device.state.equipment, device.state.barges]).includes(`"${name}"`)).toBe(
        op === 'upsert',
      );
    }
    await setImmediate();
  }

  // Once to deliver what is still in flight, once to send every edit, and once to pull the others'.
  for (let pass = 0; pass < 3; pass++) {
    for (const device of devices) await device.comeOnline();
    await setImmediate();
    while (!network.isIdle) await network.release(0, 'none');
  }

  expect(faults).toEqual([]);
  const onServer = liveFleet({ ...EMPTY_REPLICA, ...(await observer.pull(null)) });
  for (const { state } of devices) expect(state).toMatchObject({ ...onServer, waiting: [], failure: null });
  for (const [id, device] of edits) {
    expect(['applied', 'superseded']).toContain(answers.get(id));
    expect(device.told.get(id) === 'superseded').toBe(answers.get(id) === 'superseded' && !replaced.has(id));
  }
  return [...answers.values()].filter((status) => status === 'superseded').length;
}

describe.each(FLEET_HOSTS)('three devices with wrong clocks and a bad network, on %s', (host) => {
  const newCompany = hostForSuite(host);

  test('end up agreeing with the server, with every edit applied or reported as superseded', async () => {
    let superseded = 0;
    const property = fc.asyncProperty(history, async (events) => {
      passTime(0);
      superseded += await simulate(await newCompany(), events);
    });
    await fc.assert(property, {
      seed: 7,
      numRuns: host === 'the stand-in' ? 100 : 8,
      unbiased: true,
      endOnFailure: true,
    });
    expect(superseded).toBeGreaterThan(10);
  });
});
