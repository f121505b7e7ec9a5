import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { describe, expect, onTestFinished, test } from 'vitest';

import { resetPassword, settingsFromEnv } from './index';
import { Client, MemberClient } from './testing/client';
import { createDatabase, ENGINES } from './testing/databases';
import { newTrailerOps } from './testing/ops';
import { environmentFor, MAIN_ARGS, spawnServer } from './testing/server-process';
import { serverForSuite, serverForTest } from './testing/test-server';

describe.each(ENGINES)('the backend process on %s', (engine) => {
  const server = serverForSuite(engine);

  test('keeps everything that it acknowledged through kill -9, and no half of a push', async () => {
    const location = await createDatabase(engine);
    let running = await spawnServer(location);
    onTestFinished(() => running.kill('SIGKILL').then(location.drop));
    const { session } = await new Client(running.url).signUp();
    const rows: string[] = [];
    const accounts: MemberClient[] = [];

    for (const killAtRows of [300, 900]) {
      const admin = new MemberClient(running.url, session);
      const untilKilled = async (write: () => Promise<unknown>) => {
        for (;;) await write();
      };
      const pushTen = async () => {
        const ops = newTrailerOps(10);
        await admin.push(ops);
        rows.push(...ops.map(({ payload }) => payload.id));
        if (rows.length >= killAtRows && accounts.length > 0) await running.kill('SIGKILL');
      };
      const signUp = async () => accounts.push(await admin.signUp());
      await Promise.allSettled([pushTen, pushTen, pushTen, pushTen, signUp].map(untilKilled));
      expect(await running.kill('SIGKILL')).toBeNull();
      running = await spawnServer(location);
    }

    const kept = (await new MemberClient(running.url, session).pull(null)).equipment.filter(
      (row) => !row.typical,
    );
    expect(rows.length).toBeGreaterThanOrEqual(900);
    expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(rows));
    expect(kept.length % 10).toBe(0);
    for (const account of accounts) {
      expect((await new MemberClient(running.url, account.session).pull(null)).equipment).toHaveLength(
        STARTER_EQUIPMENT.length,
      );
    }
    expect(await running.kill('SIGTERM')).toBe(0);
    expect(readdirSync(location.dataDir)).toEqual(engine === 'SQLite' ? ['truckload.sqlite'] : []);
  }, 120_000);

  test("resets the admin's password by the operator's command, while the server runs", async () => {
    const admin = await server.guest.signUp();
    const run = (...args: string[]) =>
      promisify(execFile)(process.execPath, [...MAIN_ARGS, ...args], {
        env: environmentFor(server.location),
      });
    const { stdout } = await run('reset-password', admin.email.toUpperCase());
    const [code] = /(\w{4}-){3}\w{4}$/m.exec(stdout)!;
    const reset = await server.guest.join(admin.email, code, 'another password');
    expect([reset.session.member, await admin.isSignedIn()]).toEqual([admin.session.member, false]);
    await expect(run('reset-password', 'nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: 'No account has the e-mail nobody@example.com.\n',
    });
  });

  test('says what to do about a port that is in use', async () => {
    const port = Number(new URL(server.guest.url).port);
    await expect(serverForTest({ ...server.location, port })).rejects.toThrow(`Port ${port} is in use.`);
  });

  test('makes no database for a reset in the wrong place', async () => {
    const dataDir = join(server.location.dataDir, 'elsewhere');
    await expect(resetPassword('admin@example.com', { dataDir })).rejects.toThrow('There is no database');
    expect(existsSync(dataDir)).toBe(false);
  });
});

test('settings default to loopback, and a bad one is named', () => {
  expect(settingsFromEnv({ HOST: '' })).toEqual({ port: 8080, host: '127.0.0.1', dataDir: 'data' });
  expect(() => settingsFromEnv({ PORT: 'http' })).toThrow('PORT must be a whole number from 0 to 65535');
  expect(() => settingsFromEnv({ DATABASE_URL: 'mysql://db' })).toThrow(
    'DATABASE_URL must start with postgres://',
  );
});

test.each(['true', '1', '*', 'localhost', '10.1', 'loopback,', '0.0.0.0/0', '10.0.0.0/33'])(
  'TRUST_PROXY=%s, which Fastify would not honour, is refused by name',
  (TRUST_PROXY) => expect(() => settingsFromEnv({ TRUST_PROXY })).toThrow('TRUST_PROXY must list'),
);

test('TRUST_PROXY takes names, addresses and ranges', () => {
  const TRUST_PROXY = 'loopback, uniquelocal,192.0.2.1,10.0.0.0/8,172.16.0.0/255.240.0.0,2001:db8::/32';
  expect(settingsFromEnv({ TRUST_PROXY }).trustProxy).toBe(TRUST_PROXY);
});
