import { readFileSync } from 'node:fs';

import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { indexById } from '@truckload/core/model';
import Sqlite from 'better-sqlite3';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { Client, newEmail } from '../testing/client';
import { createDatabase, ENGINES, runOnPostgres, type Engine } from '../testing/databases';
import { opFor, trailer } from '../testing/ops';
import { DAY_MS, dumpDatabase, passTime, serverForTest } from '../testing/test-server';
import { deleteExpired, openDatabase, sqlitePath } from './database';

afterEach(() => void vi.useRealTimers());

async function emptyDatabase(engine: Engine) {
  const location = await createDatabase(engine);
  onTestFinished(location.drop);
  return location;
}

async function firstRelease(engine: Engine, ending: string) {
  const location = await emptyDatabase(engine);
  const dump = readFileSync(
    new URL(`../testing/first-release/${engine.toLowerCase()}${ending}`, import.meta.url),
    'utf8',
  );
  if (location.databaseUrl) await runOnPostgres(location.databaseUrl, dump);
  else new Sqlite(sqlitePath(location.dataDir)).exec(dump).close();
  return location;
}

/** The fleet's stamp in each edited dump. */
const LAST_STAMPS = { SQLite: 1_799_625_446_982, PostgreSQL: 1_799_625_447_436 };

describe.each(ENGINES)('a database on %s', (engine) => {
  test('from the first release opens, with its accounts, tokens, codes, fleet and logo', async () => {
    const location = await firstRelease(engine, '.sql');
    // The day of the dump, when its token and code were live.
    vi.setSystemTime('2027-01-06T12:00:00Z');

    const guest = await serverForTest(location);
    const { logoUrl } = await new Client(guest.url, 'first-release-token').ok('GET', '/company');
    const admin = await guest.logIn('admin@example.com');
    expect(String((await admin.ok('GET', logoUrl)).subarray(1, 4))).toBe('PNG');
    await admin.push([{ ...opFor(trailer({ id: 'unit-7' }), 'delete'), id: 'first-op' }]);

    const invited = await guest.join('invited@example.com', 'AAAA-BBBB-CCCC-DDDD');
    const { equipment, barges } = await invited.pull(null);
    expect(equipment).toHaveLength(15);
    expect(equipment).toContainEqual(expect.objectContaining({ description: 'Unit 7', deleted: false }));
    expect(barges).toMatchObject([{ name: 'Hopper 1' }]);
  });

  test('from the first release gains spread axles on unedited starters, under a stamp that devices pull', async () => {
    const guest = await serverForTest(await firstRelease(engine, '-edited.sql'));
    const keeper = await guest.logIn('keeper@example.com');
    const pulled = await keeper.pull(new Date(LAST_STAMPS[engine]).toISOString());
    expect(pulled.restored).toBeUndefined();
    expect(Object.fromEntries(pulled.equipment.map(({ id, axles }) => [id, axles]))).toEqual({
      'starter-flatbed-48': { trailerLimitLb: 40_000 },
      'starter-flatbed-53': { trailerLimitLb: 40_000, trailerAxlesIn: 516 },
    });

    const rows = indexById((await keeper.pull(null)).equipment);
    const stepDeck = rows.get('starter-step-deck-53')!;
    expect([rows.size, stepDeck.tareLb, stepDeck.axles]).toEqual([15, 34_900, undefined]);
    expect(rows.get('starter-van-53')?.deleted).toBe(true);

    // Its rows and answers take part in the merge by field.
    const edit = (updatedAt: string) => ({
      ...opFor({ ...stepDeck, tareLb: 1, levellers: true, updatedAt }),
      changed: ['levellers'],
    });
    const { results } = await keeper.push([
      { ...edit(stepDeck.updatedAt), id: 'lost-op' },
      edit('2027-01-01T00:00:00.000Z'),
      edit(stepDeck.updatedAt),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['superseded', 'superseded', 'applied']);
    expect((await keeper.pull(pulled.since)).equipment).toEqual([{ ...stepDeck, levellers: true }]);
  });

  test('is swept of what has expired, and of nothing else', async () => {
    const location = await emptyDatabase(engine);
    const admin = await (await serverForTest(location)).signUp();
    await admin.codeFor(newEmail());
    const db = await openDatabase(location);
    onTestFinished(() => db.destroy());
    const countsAfter = async (days: number) => {
      passTime(days * DAY_MS);
      await deleteExpired(db);
      const { attempts, codes, sessions, members } = JSON.parse(await dumpDatabase(location));
      return [attempts, codes, sessions, members].map((rows) => rows.length);
    };
    expect(await countsAfter(0)).toEqual([1, 1, 1, 1]);
    expect(await countsAfter(1)).toEqual([0, 1, 1, 1]);
    expect(await countsAfter(365)).toEqual([0, 0, 0, 1]);
  });

  test('that fails gives a 500 which tells nothing of it, and the write is undone', async () => {
    const location = await emptyDatabase(engine);
    const admin = await (await serverForTest(location)).signUp();
    const db = await openDatabase(location);
    await db.schema
      .alterTable('syncAnswers')
      .addColumn('unfillable', 'text', (column) => column.notNull())
      .execute();
    await db.destroy();
    const { status, body } = await admin.call('POST', '/sync', [opFor(trailer())]);
    expect([status, body]).toEqual([500, { message: 'The server had a problem. Try again in a moment.' }]);
    expect((await admin.pull(null)).equipment).toHaveLength(STARTER_EQUIPMENT.length);
  });
});

test.runIf(ENGINES.includes('PostgreSQL'))(
  'instances start together on PostgreSQL, and outlive their connections',
  async () => {
    const location = await emptyDatabase('PostgreSQL');
    const [first, second] = await Promise.all([serverForTest(location), serverForTest(location)]);
    const { token } = await first.signUp();
    await runOnPostgres(
      location.databaseUrl,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    await vi.waitFor(() => new Client(second.url, token).ok('GET', '/company'), 10_000);
    expect((await new Client(second.url, token).call('POST', '/auth/logout')).status).toBe(204);
    await expect
      .poll(async () => (await new Client(first.url, token).call('GET', '/company')).status)
      .toBe(401);
  },
);
