import { afterAll, afterEach, beforeAll, onTestFinished, vi } from 'vitest';

import { startServer, type ServerOptions } from '../server';
import { openDatabase, type DatabaseLocation } from '../store/database';
import { Client } from './client';
import { createDatabase, type Engine } from './databases';

export const DAY_MS = 86_400_000;
const LOOPBACK = { port: 0, host: '127.0.0.1' };

export interface TestServer {
  guest: Client;
  location: DatabaseLocation;
}

/** One server for the enclosing `describe`. Its fields are there once the tests run. */
export function serverForSuite(engine: Engine, options: Partial<ServerOptions> = {}): TestServer {
  const suite = {} as TestServer;
  let stop: () => Promise<void>;
  beforeAll(async () => {
    const location = await createDatabase(engine);
    const server = await startServer({ ...LOOPBACK, ...location, ...options });
    Object.assign(suite, { guest: new Client(server.url), location });
    stop = () => server.close().then(location.drop);
  });
  afterEach(() => void vi.useRealTimers());
  afterAll(() => stop());
  return suite;
}

/** A server on the given database, until the current test ends. */
export async function serverForTest(options: DatabaseLocation & Partial<ServerOptions>): Promise<Client> {
  const server = await startServer({ ...LOOPBACK, ...options });
  onTestFinished(server.close);
  return new Client(server.url);
}

/** Moves the clock of the tests, and of the servers in their process. */
export function passTime(ms: number): void {
  vi.setSystemTime(Date.now() + ms);
}

/** Every row of every table, as text. */
export async function dumpDatabase(location: DatabaseLocation): Promise<string> {
  const db = await openDatabase(location);
  const dump: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    dump[name] = await db
      .selectFrom(name as 'companies')
      .selectAll()
      .execute();
  }
  await db.destroy();
  return JSON.stringify(dump);
}
