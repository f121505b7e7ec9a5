import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import {
  EMPTY_REPLICA,
  liveFleet,
  type FleetEdit,
  type FleetRemote,
  type FleetRow,
  type OpResult,
  type SyncOp,
} from '@truckload/core/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { FLEET_HOSTS, hostForSuite, type HostedCompany } from './testing/fleet-hosts';
import { barge, trailer } from './testing/ops';
import { Device, Network, type Fault } from './testing/simulation';
import { DAY_MS, passTime } from './testing/test-server';

const ACTIONS = { edit: 14, open: 3, delete: 2, release: 50, retry: 6, foreground: 4, restart: 3, revoke: 1 };
const ROWS = [
  { entity: 'equipment', blank: trailer({ id: 'starter-flatbed-48' }) },
  { entity: 'equipment', blank: trailer({ id: 'a' }) },
  { entity: 'barge', blank: barge({ id: 'a' }) },
] as const;
type Target = (typeof ROWS)[number];

/** What step `n` may type. No two steps type the same, so a figure tells which edit it came from. */
const FIGURES = {
  equipment: [
    (n: number) => ({ description: `edit ${n}` }),
    (n: number) => ({ maxPayloadLb: 50_000 + n }),
    // The lower empty weight and the higher axle weights together are impossible.
    (n: number) => ({ tareLb: (n % 2 ? 21_000 : 36_000) + n }),
    (n: number) => ({ axles: { emptySteerLb: 10_000 + n, emptyTrailerLb: n % 3 ? 6000 : 12_000 } }),
    (n: number) => ({
      deckLengthsFt: [11, 30 + n / 1000].slice(n % 2),
      deckHeightsIn: [60, 40 + n / 1000].slice(n % 2),
    }),
  ],
  barge: [
    (n: number) => ({ name: `edit ${n}` }),
    (n: number) => ({ maxTons: 3000 + n }),
    (n: number) => ({ lightDraftFt: 1 + n / 50, maxDraftFt: 2 + n / 50 }),
  ],
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  device: fc.nat(2),
  pick: fc.nat(9999),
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

/** A figure that someone typed, or a deletion. */
interface Typed {
  device: Device;
  target: Target;
  opId: string;
  figures: object;
  /** The row that its author was looking at; none, if it was deleted or not yet made. */
  saw?: FleetRow;
}

const DELETED = { deleted: true };

function holds(row: object | undefined, figures: object): boolean {
  if (figures === DELETED) return !row || (row as FleetRow).deleted;
  return !!row && Object.entries(figures).every(([field, value]) => isDeepStrictEqual(row[field], value));
}

function rowOf(fleet: { equipment: object[]; barges: object[] }, { entity, blank }: Target) {
  return ((entity === 'barge' ? fleet.barges : fleet.equipment) as FleetRow[]).find(
    ({ id }) => id === blank.id,
  );
}

/** Where a figure went, judged by what each user typed and was shown. */
function fateOf(edit: Typed, later: Typed[], answers: Map<string, OpResult>, result?: FleetRow) {
  const { device, target, figures } = edit;
  if (holds(result, figures)) return 'in the result';

  const isReported = [...device.told].some(
    ({ op, kept }) =>
      op.entity === target.entity &&
      op.payload.id === target.blank.id &&
      holds(op.payload, figures) &&
      (figures === DELETED ? !kept?.deleted : !kept || kept.deleted || !holds(kept, figures)),
  );
  if (isReported) return answers.get(edit.opId)?.status === 'applied' ? 'reported later' : 'reported at once';

  const [field] = Object.keys(figures);
  const isReplaced = later.some((next) => {
    const overwrites = field in next.figures || next.figures === DELETED || figures === DELETED;
    const { status, conflicts = [] } = answers.get(next.opId)!;
    const lost = conflicts.map((conflict) => conflict.field);
    const landed = status !== 'rejected' && !lost.includes(field) && !lost.includes('deleted');
    const isOwn = next.device === device;
    return next.target === target && overwrites && (isOwn || (landed && holds(next.saw, figures)));
  });
  return isReplaced ? 'replaced in sight' : 'lost';
}

/** Returns the fate of each edit. */
async function simulate(company: HostedCompany, { clockErrors, steps }: History) {
  const answers = new Map<string, OpResult>();
  const changedAnswers: OpResult[] = [];
  async function push(remote: FleetRemote, ops: readonly SyncOp[]) {
    const reply = await remote.push(ops);
    for (const result of reply.results) {
      if (!isDeepStrictEqual(answers.get(result.id) ?? result, result)) changedAnswers.push(result);
      answers.set(result.id, result);
    }
    return reply;
  }

  const network = new Network();
  const devices = clockErrors.map((error, i) => new Device(`device-${i}`, error, company, network, push));
  /** The fleet as it was when a device opened a form that is still open. */
  const forms = new Map<Device, Device['state']>();
  const typed: Typed[] = [];

  async function edit(device: Device, n: number, pick: number, op: FleetEdit['op']) {
    const target = ROWS[pick % 3];
    const { entity, blank } = target;
    const latest = rowOf(device.state, target);
    if (op === 'delete' && !latest) return;
    const saw = (op === 'upsert' && latest && rowOf(forms.get(device) ?? device.state, target)) || latest;
    forms.delete(device);
    const choices = FIGURES[entity].map((make) => make(n));
    const chosen = choices.filter(
      (_, i) => !saw || [3, 50].some((by) => Math.floor(pick / by) % choices.length === i),
    );
    const edits = op === 'delete' ? [DELETED] : chosen;
    const row = Object.assign({ ...(saw ?? blank) }, ...edits);
    try {
      await device.fleet.edit({ entity, op, row, opened: saw } as FleetEdit);
    } catch (error) {
      return expect(String(error)).toContain('must leave some of the empty weight');
    }
    const opId = device.state.waiting.at(-1)!.id;
    for (const figures of edits) {
      expect(holds(rowOf(device.state, target), figures)).toBe(true);
      typed.push({ device, target, opId, figures, saw });
    }
  }

  for (const device of devices) await device.restart();
  await setImmediate();
  for (const [n, { action, device: index, pick, fault, waitMs }] of steps.entries()) {
    const device = devices[index];
    passTime(waitMs);
    if (action === 'release') await network.release(pick, fault);
    else if (action === 'restart' || !device.isSignedIn) await device.restart();
    else if (action === 'retry') device.fireTimer();
    else if (action === 'foreground') void device.fleet.sync();
    else if (action === 'revoke') await device.revokeSession();
    else if (action === 'open') forms.set(device, device.state);
    else await edit(device, n, pick, action === 'delete' ? 'delete' : 'upsert');
    await setImmediate();
  }

  // Once to deliver what is still in flight, once to send every edit, and once to pull the others'.
  for (let pass = 0; pass < 3; pass++) {
    for (const device of devices) await device.comeOnline();
    await setImmediate();
    while (!network.isIdle) await network.release(0, 'none');
  }

  expect(changedAnswers).toEqual([]);
  // The pull is checked against the schemas, so each merged row is a valid one.
  const onServer = liveFleet({ ...EMPTY_REPLICA, ...(await (await company.signIn()).remote.pull(null)) });
  for (const { state } of devices) expect(state).toMatchObject({ ...onServer, waiting: [], failure: null });
  const fates = typed.map((one, i) => fateOf(one, typed.slice(i + 1), answers, rowOf(onServer, one.target)));
  expect(typed.filter((_, i) => fates[i] === 'lost').map(({ opId, figures }) => [opId, figures])).toEqual([]);
  return fates;
}

describe.each(FLEET_HOSTS)('three devices with wrong clocks and a bad network, on %s', (host) => {
  const newCompany = hostForSuite(host);

  test('agree in the end, and each edit is in the result, replaced in sight of it, or reported', async () => {
    const fates: string[] = [];
    const property = fc.asyncProperty(history, async (events) => {
      passTime(0);
      fates.push(...(await simulate(await newCompany(), events)));
    });
    await fc.assert(property, {
      seed: 7,
      numRuns: host === 'the stand-in' ? 100 : 8,
      unbiased: true,
      endOnFailure: true,
    });
    for (const fate of ['in the result', 'replaced in sight', 'reported at once', 'reported later']) {
      expect(fates.filter((one) => one === fate).length, fate).toBeGreaterThan(10);
    }
  });
});
