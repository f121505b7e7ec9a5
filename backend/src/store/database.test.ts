import { readFileSync } from 'node:fs';

import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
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

describe.each(ENGINES)('a database on %s', (engine) => {
  test('from the first release opens, with its accounts, tokens, codes, fleet and logo', async () => {
    const location = await emptyDatabase(engine);
    const dump = readFileSync(
      new URL(`../testing/first-release/${engine.toLowerCase()}.sql`, import.meta.url),
      'utf8',
    );
    if (location.databaseUrl) await runOnPostgres(location.databaseUrl, dump);
    else new Sqlite(sqlitePath(location.dataDir)).exec(dump).close();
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
