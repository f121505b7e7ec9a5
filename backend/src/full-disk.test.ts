import { sql } from 'kysely';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildApp } from './app';
import { openDatabase } from './store/database';
import type { Database } from './store/schema';
import { Client, PASSWORD } from './testing/client';
import { createDatabase, ENGINES, type Engine } from './testing/databases';
import { newTrailerOps } from './testing/ops';
import { DAY_MS, passTime } from './testing/test-server';

afterEach(() => void vi.useRealTimers());

const WRITES = [
  ['update', 'sessions'],
  ['insert', 'sessions'],
  ['insert', 'fleetRows'],
];

/** A full disk refuses even a write in place, so a trigger makes each write ask for room. */
async function fillDisk(db: Database, engine: Engine) {
  const run = (statement: string) => sql.raw(statement).execute(db);
  if (engine === 'SQLite') await run('create table filler (bytes blob)');
  else {
    await run(`create function no_room() returns trigger language plpgsql
      as $$ begin raise disk_full using message = 'No space left on device'; end $$`);
  }
  const action =
    engine === 'SQLite'
      ? 'begin insert into filler values (zeroblob(1e6)); end'
      : 'execute function no_room()';
  for (const [write, table] of WRITES) {
    await run(`create trigger "${write} ${table}" before ${write} on "${table}" ${action}`);
  }
  if (engine === 'SQLite') await run('pragma max_page_count = 1');
  return () => run(engine === 'SQLite' ? 'pragma max_page_count = 1000000' : 'drop function no_room cascade');
}

describe.each(ENGINES)('a full disk on %s', (engine) => {
  test('lets reads go on, names itself in replies and the log, and costs no edit', async () => {
    const location = await createDatabase(engine);
    const db = await openDatabase(location);
    const log: string[] = [];
    const app = await buildApp(db, { logTo: { write: (line) => log.push(line) } });
    onTestFinished(async () => {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy().then(location.drop);
    });
    const admin = await new Client(await app.listen({ port: 0, host: '127.0.0.1' })).signUp();
    const { since } = await admin.pull(null);
    const ops = newTrailerOps(2);
    const makeRoom = await fillDisk(db, engine);
    passTime(2 * DAY_MS);

    const full = { status: 507, body: { message: expect.stringContaining('disk is full') } };
    expect(await admin.call('POST', '/sync', ops)).toMatchObject(full);
    expect(await admin.call('POST', '/auth/login', { email: admin.email, password: PASSWORD })).toMatchObject(
      full,
    );
    for (const path of ['/auth/session', '/company', '/fleet']) await admin.ok('GET', path);
    expect(await admin.pull(since)).toMatchObject({ equipment: [], since });
    expect(log.join('')).toContain("the database's disk is full");

    await makeRoom();
    expect((await admin.push(ops)).results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });
});
