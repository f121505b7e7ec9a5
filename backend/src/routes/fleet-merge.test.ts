import { pulledRows1Schema } from '@truckload/core/formats';
import type { FleetEquipment, FleetRemote, SyncOp } from '@truckload/core/sync';
import { beforeEach, describe, expect, test } from 'vitest';

import { FLEET_HOSTS, hostForSuite } from '../testing/fleet-hosts';
import { barge, opFor, trailer } from '../testing/ops';
import { passTime } from '../testing/test-server';

const NEWER_FIELDS = { axles: { kingpinIn: 24, trailerLimitLb: 42_000 }, maxOverhangIn: 48, levellers: true };
const atHour = (hour: number) => new Date(Date.UTC(2026, 0, 1, hour)).toISOString();
const SAVED = trailer({ id: 'a', description: 'Unit 7', updatedAt: atHour(0), ...NEWER_FIELDS });

/** What a device sends that last saw the row as it was first saved. */
function edit(hour: number, fields: object, device?: string) {
  const changed = Object.keys(fields);
  const was = Object.fromEntries(changed.map((field) => [field, SAVED[field as keyof FleetEquipment]]));
  return { ...opFor({ ...SAVED, ...fields, updatedAt: atHour(hour) }), changed, was, device };
}

/** What a release 1 phone sends: every field that it knows, and no others. */
function wholeRow(hour: number, fields: object) {
  const rows = { equipment: [SAVED], barges: [], since: atHour(0) };
  return opFor({ ...pulledRows1Schema.parse(rows).equipment[0], ...fields, updatedAt: atHour(hour) });
}

const deletion = (hour: number, device?: string) => ({
  ...opFor({ ...SAVED, updatedAt: atHour(hour) }, 'delete'),
  device,
});

describe.each(FLEET_HOSTS)('merging field by field on %s', (host) => {
  const newCompany = hostForSuite(host);
  let remote: FleetRemote;

  const results = async (...ops: object[]) => (await remote.push(ops as SyncOp[])).results;
  const push = async (...ops: object[]) => (await results(...ops)).map(({ status }) => status);
  const row = async () => (await remote.pull(null)).equipment.find(({ id }) => id === 'a');
  const lostBy = async (device: string) => (await remote.pull(null, device)).lost?.map(({ op }) => op);

  beforeEach(async () => {
    passTime(0);
    ({ remote } = await (await newCompany()).signIn());
    await push(opFor(SAVED));
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('edits of different fields at hours %d and %d both hold, and nobody is told', async (first, second) => {
    const ops = [edit(first, { tareLb: 31_260 }, 'yard'), edit(second, { maxPayloadLb: 46_000 }, 'desk')];
    expect(await push(...ops)).toEqual(['applied', 'applied']);
    expect(await row()).toMatchObject({ tareLb: 31_260, maxPayloadLb: 46_000, updatedAt: atHour(2) });
    expect(await lostBy('yard')).toBeUndefined();
  });

  test('an earlier edit that arrives later loses only the shared field, and is told both figures', async () => {
    await push(edit(2, { tareLb: 30_900 }));
    expect(await results(edit(1, { tareLb: 30_100, description: 'Weighed' }))).toMatchObject([
      {
        status: 'superseded',
        message: 'A later edit was kept. tareLb is 30900, not 30100.',
        conflicts: [{ field: 'tareLb', yours: 30_100, kept: 30_900 }],
      },
    ]);
    expect(await row()).toMatchObject({ tareLb: 30_900, description: 'Weighed' });
  });

  test('an edit that was applied and then replaced unseen is reported to its device, once', async () => {
    await push(
      edit(1, { tareLb: 30_100, description: 'Weighed' }, 'yard'),
      edit(2, { tareLb: 30_900 }, 'desk'),
    );
    expect(await lostBy('yard')).toMatchObject([
      { changed: ['tareLb', 'typical'], payload: { tareLb: 30_100 } },
    ]);
    expect(await lostBy('desk')).toBeUndefined();
    const { since } = await remote.pull(null);
    await push(edit(3, { tareLb: 30_500 }));
    expect((await remote.pull(since, 'yard')).lost).toBeUndefined();
    const stranger = (await (await newCompany()).signIn()).remote;
    expect((await stranger.pull(null, 'yard')).lost).toBeUndefined();
  });

  test('an edit replaced in sight of it is not reported', async () => {
    const correction = { ...edit(2, { tareLb: 30_900 }, 'desk'), was: { tareLb: 30_100 } };
    await push(edit(1, { tareLb: 30_100 }, 'yard'), correction);
    expect(await lostBy('yard')).toBeUndefined();
  });

  test('two who entered the same figure are both told when it goes', async () => {
    await push(
      edit(2, { tareLb: 30_100 }, 'yard'),
      edit(1, { tareLb: 30_100 }, 'desk'),
      edit(3, { tareLb: 1 }),
    );
    expect([await lostBy('yard'), await lostBy('desk')]).toMatchObject([[{}], [{}]]);
  });

  test("a deck's type, lengths and heights merge as one, as do a barge's drafts", async () => {
    const stepDeck = { type: 'stepDeck', deckLengthsFt: [11, 42], deckHeightsIn: [60, 40] };
    await push(edit(1, stepDeck), edit(2, { deckHeightsIn: [58] }));
    expect(await row()).toMatchObject({ type: 'flatbed', deckLengthsFt: [48], deckHeightsIn: [58] });

    const hull = barge({ lightDraftFt: 2, maxDraftFt: 9, updatedAt: atHour(0) });
    const draft = (field: string, feet: number) => ({
      ...opFor({ ...hull, [field]: feet }),
      changed: [field],
    });
    await push(opFor(hull), draft('lightDraftFt', 6), draft('maxDraftFt', 5));
    expect((await remote.pull(null)).barges).toMatchObject([{ lightDraftFt: 2, maxDraftFt: 5 }]);
  });

  test('an edit that is impossible beside a colleague’s is rejected by name, and the row stays valid', async () => {
    await push(edit(1, { axles: { emptySteerLb: 11_000, emptyTrailerLb: 12_000 } }));
    expect(await results(edit(2, { tareLb: 22_000 }))).toMatchObject([
      { status: 'rejected', message: expect.stringContaining('payload.axles.emptySteerLb must leave') },
    ]);
    expect(await row()).toMatchObject({ tareLb: SAVED.tareLb });
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('a deletion at hour %d holds against an edit at hour %d that arrives after it', async (gone, edited) => {
    expect(await results(deletion(gone), edit(edited, { tareLb: 30_100 }))).toMatchObject([
      { status: 'applied' },
      { status: 'superseded', message: expect.stringContaining('has been deleted') },
    ]);
    expect(await row()).toMatchObject({ deleted: true, tareLb: SAVED.tareLb });
  });

  test('a deletion holds against a later edit that arrived first, whose device is told', async () => {
    expect(await push(edit(2, { tareLb: 30_100 }, 'yard'), deletion(1, 'desk'))).toEqual([
      'applied',
      'applied',
    ]);
    expect(await row()).toMatchObject({ deleted: true });
    expect(await lostBy('yard')).toMatchObject([{ op: 'upsert', payload: { tareLb: 30_100 } }]);
  });

  test('an op that names no field adds a row, and neither overwrites nor revives one', async () => {
    const add = (id: string) => ({ ...opFor(trailer({ id, tareLb: 40_000 })), changed: [] });
    expect(await push(deletion(1), add('a'), add('b'))).toEqual(['applied', 'applied', 'applied']);
    expect(await row()).toMatchObject({ deleted: true, tareLb: SAVED.tareLb });
    expect((await remote.pull(null)).equipment).toContainEqual(expect.objectContaining({ id: 'b' }));
  });

  test('a release 1 phone erases none of the newer fields, and can read what it pulls', async () => {
    expect(await push(wholeRow(1, { tareLb: 30_100 }))).toEqual(['applied']);
    expect(await row()).toMatchObject({ tareLb: 30_100, ...NEWER_FIELDS });
    await push({ ...wholeRow(2, {}), op: 'delete' }, wholeRow(3, {}));
    expect(await row()).toMatchObject({ deleted: false, ...NEWER_FIELDS });
    expect(pulledRows1Schema.safeParse(await remote.pull(null)).success).toBe(true);
  });

  test("whoever's figure a release 1 phone undoes is told", async () => {
    await push(
      edit(1, { tareLb: 30_100, maxOverhangIn: 60 }, 'yard'),
      wholeRow(2, { description: 'Renamed' }),
    );
    expect(await lostBy('yard')).toMatchObject([{ changed: ['tareLb', 'typical'] }]);
  });

  test('an op without a list sets the fields that it carries, and null clears one', async () => {
    const payload = { id: 'a', updatedAt: atHour(1), axles: null, description: null, maxPayloadLb: 46_000 };
    expect(await push({ ...opFor(SAVED), payload })).toEqual(['applied']);
    expect(await row()).toEqual({ ...SAVED, ...payload, description: '', companyId: expect.any(String) });
  });

  test('a listed field that the payload lacks is cleared', async () => {
    await push(edit(1, { axles: undefined }));
    expect(await row()).not.toHaveProperty('axles');
  });

  test.each([
    [edit(1, { axles: { kingpinIn: 500 } }), "payload.axles.kingpinIn must be ahead of the trailer's axles"],
    [opFor(trailer({ axles: { emptyTrailerLb: 40_000 } })), 'payload.axles.emptyTrailerLb must leave'],
    [edit(1, { axles: { driveLimitLb: 0 } }), 'payload.axles.driveLimitLb must be greater than 0'],
    [edit(1, { tareLb: null }), 'payload.tareLb must be a number'],
    [edit(1, { tare: 30_000 }), 'changed names tare, which is not a field'],
    [{ ...edit(1, {}), changed: 'tareLb' }, 'changed must be a list'],
  ])('a bad entry is rejected with the name of its field (%#)', async (op, message) => {
    expect(await results(op)).toMatchObject([
      { status: 'rejected', message: expect.stringContaining(message) },
    ]);
  });
});
