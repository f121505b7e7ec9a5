import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer } from '@truckload/backend';

import { SITE_DIR } from './settings';

export interface Account {
  email: string;
  password: string;
  companyName: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Company = Awaited<ReturnType<TestServer['signUp']>>;

const ADMIN: Account = {
  email: 'admin@example.com',
  password: 'lowboy-on-the-ramp',
  companyName: 'Example Heavy Haul',
};

/** The real backend and the web build on a free loopback port, with an empty database. */
export async function startTestServer(webDir = SITE_DIR) {
  const dataDir = await mkdtemp(join(tmpdir(), 'truckload-e2e-'));
  const options = { host: '127.0.0.1', dataDir, webDir, attemptsPerAddress: 1e6 };
  let running: Awaited<ReturnType<typeof startServer>> | null = await startServer({ ...options, port: 0 });
  const { url } = running;

  /** Calls the API as another device would. Throws unless it answers with success. */
  async function call(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const reply = await fetch(new URL(path, url), { method, headers, body: JSON.stringify(body) });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  async function stop() {
    await running?.close();
    running = null;
  }

  return {
    url,
    call,
    stop,
    /** Starts again at the same address, with the same data. */
    async restart() {
      await stop();
      running = await startServer({ ...options, port: Number(new URL(url).port) });
    },
    async signUp(changes: Partial<Account> = {}) {
      const account = { ...ADMIN, ...changes };
      const { token } = await call('POST', '/auth/signup', { body: account });
      return { ...account, token: token as string };
    },
    async discard() {
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
