import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { MAX_OPS_PER_PUSH, type FleetRemote, type SyncOp } from '@truckload/core/sync';
import { beforeEach, describe, expect, test } from 'vitest';

import { FLEET_HOSTS, hostForSuite } from '../testing/fleet-hosts';
import { barge, newTrailerOps, opFor, trailer } from '../testing/ops';
import { DAY_MS, passTime } from '../testing/test-server';

const daysFromNow = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

describe.each(FLEET_HOSTS)('the fleet contract on %s', (host) => {
  const newCompany = hostForSuite(host);
  let remote: FleetRemote;
  let companyId: string;
  let start: string;

  beforeEach(async () => {
    passTime(0);
    const company = await newCompany();
    companyId = company.id;
    ({ remote } = await company.signIn());
    start = (await remote.pull(null)).since;
  });

  const push = async (...ops: unknown[]) =>
    (await remote.push(ops as SyncOp[])).results.map(({ status }) => status);
  const changed = async () => (await remote.pull(start)).equipment;

  test('a company starts with the starter entries, and a deleted one stays deleted', async () => {
    const { equipment, barges } = await remote.pull(null);
    expect([equipment.length, barges.length]).toEqual([STARTER_EQUIPMENT.length, 0]);
    for (const starter of STARTER_EQUIPMENT) {
      expect(equipment).toContainEqual(expect.objectContaining({ ...starter, companyId, typical: true }));
    }
    expect(await push(opFor({ ...equipment[0], updatedAt: daysFromNow(-400) }, 'delete'))).toEqual([
      'applied',
    ]);
    const after = (await remote.pull(null)).equipment;
    expect([after.length, after.filter((row) => row.deleted).length]).toEqual([STARTER_EQUIPMENT.length, 1]);
  });

  test("rows come back whole, under the token's company", async () => {
    const own = trailer({
      id: '__proto__\0\ud800',
      description: `"'; <b>\0 🚚`,
      deckLengthsFt: [10.25, 1 / 3],
      deckHeightsIn: [60, 22],
    });
    const hopper = barge({ id: own.id, specSheetUrl: 'https://example.com/sheet.pdf' });
    expect(await push({ ...opFor(own), id: '\0' }, opFor(hopper))).toEqual(['applied', 'applied']);
    expect(await remote.pull(start)).toEqual({
      equipment: [{ ...own, companyId }],
      barges: [{ ...hopper, companyId }],
      since: expect.any(String),
    });
  });

  test('an edit made offline long ago reaches a device that has pulled since', async () => {
    const row = trailer({ updatedAt: daysFromNow(-2) });
    await push(opFor(row));
    expect(await changed()).toEqual([{ ...row, companyId }]);
  });

  test('the stamp rises with each change, even when the clock stands or goes back, and only then', async () => {
    let since = start;
    for (const step of [0, 0, -DAY_MS / 2]) {
      passTime(step);
      await push(...newTrailerOps(1));
      const pulled = await remote.pull(since);
      expect([pulled.equipment.length, pulled.since > since]).toEqual([1, true]);
      since = pulled.since;
    }
    await push();
    await push({ id: 'invalid' });
    expect(await remote.pull(since)).toEqual({ equipment: [], barges: [], since });
  });

  test('only a stamp that was never given out is answered as a restore', async () => {
    passTime(1000);
    await push(...newTrailerOps(1));
    const stamps = [null, start, daysFromNow(0), new Date(Date.now() - 1).toISOString(), daysFromNow(1)];
    const replies = await Promise.all(stamps.map((since) => remote.pull(since)));
    expect(replies.map(({ restored }) => restored)).toEqual([undefined, undefined, undefined, true, true]);
  });

  test('the last updatedAt wins, for deletes too, whatever the order of arrival', async () => {
    const version = (days: number, op?: SyncOp['op']) =>
      opFor(trailer({ id: 'a', tareLb: 30_000 + days, updatedAt: daysFromNow(days) }), op);
    expect(await push(version(-5), version(-6), version(-7, 'delete'))).toEqual([
      'applied',
      'superseded',
      'superseded',
    ]);
    expect(await changed()).toMatchObject([{ tareLb: 29_995, deleted: false }]);
    expect(await push(version(-3, 'delete'), version(-4))).toEqual(['applied', 'superseded']);
    expect(await changed()).toMatchObject([{ deleted: true }]);
    expect(await push(version(-2))).toEqual(['applied']);
    expect(await changed()).toMatchObject([{ tareLb: 29_998, deleted: false }]);
  });

  test('times are compared as instants, whatever their offset', async () => {
    const at = (updatedAt: string) => opFor(trailer({ id: 'a', updatedAt }));
    const ops = [
      at('0000-01-01T00:00:00+14:00'),
      at('2020-01-01T09:00:00-05:00'),
      at('2020-01-01T13:00:00Z'),
    ];
    expect(await push(...ops)).toEqual(['applied', 'applied', 'superseded']);
    expect(await changed()).toMatchObject([{ updatedAt: '2020-01-01T14:00:00.000Z' }]);
  });

  test("a fast clock is held to the server's, keeps its order, and cannot win again by a replay", async () => {
    const fast = [1, 2].map((unitCount) =>
      opFor(trailer({ id: 'a', unitCount, updatedAt: daysFromNow(900 + unitCount) })),
    );
    await push(...fast);
    expect(await changed()).toMatchObject([{ unitCount: 2, updatedAt: daysFromNow(0) }]);
    passTime(1000);
    expect(await push(opFor(trailer({ id: 'a', unitCount: 3 })))).toEqual(['applied']);
    passTime(1000);
    expect(await push(...fast, fast[0])).toEqual(['applied', 'applied', 'applied']);
    expect(await changed()).toMatchObject([{ unitCount: 3 }]);
  });

  test.each([
    [opFor(trailer({ tareLb: -1 })), 'payload.tareLb must be greater than 0'],
    [opFor(trailer({ type: 'van' })), 'payload.insideHeightIn is required'],
    [opFor(trailer({ deckHeightsIn: [1, 2] })), 'one height for each'],
    [opFor(trailer({ updatedAt: 'yesterday' })), 'payload.updatedAt must be an ISO 8601 time'],
    [opFor(barge({ specSheetUrl: 'javascript:alert(1)' })), 'starts with https://'],
    [opFor(barge({ maxDraftFt: 1 })), 'more than the light draft'],
    [opFor(barge({ source: 'builtin' })), 'payload.source must be company'],
    [opFor(barge({ id: BUILTIN_BARGES[0].id })), 'built-in barge'],
    [{ ...opFor(trailer()), entity: 'job' }, 'entity must be equipment or barge'],
    [{ ...opFor(trailer()), op: 'merge' }, 'op must be upsert or delete'],
    [{ ...opFor(trailer()), payload: null }, 'payload.id must be text'],
  ])('an invalid op is rejected with its reason, and blocks nothing (%#)', async (bad, reason) => {
    const [good] = newTrailerOps(1);
    expect((await remote.push([bad as SyncOp, good])).results).toEqual([
      { id: bad.id, status: 'rejected', message: expect.stringContaining(reason) },
      { id: good.id, status: 'applied' },
    ]);
    expect(await remote.pull(start)).toMatchObject({ equipment: [{ id: good.payload.id }], barges: [] });
  });

  test('a push may hold 1,000 ops and no more', async () => {
    await expect(remote.push(newTrailerOps(MAX_OPS_PER_PUSH + 1))).rejects.toThrow('at most 1000 ops');
    await remote.push(newTrailerOps(MAX_OPS_PER_PUSH));
    expect(await changed()).toHaveLength(MAX_OPS_PER_PUSH);
  });
});
