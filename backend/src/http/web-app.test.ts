import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { afterAll, describe, expect, test } from 'vitest';

import { Client } from '../testing/client';
import { serverForSuite, serverForTest } from '../testing/test-server';

describe('the web app', () => {
  const page = '<!doctype html><title>App</title>';
  const bundle = 'console.log(1);\n'.repeat(5000);
  const webDir = mkdtempSync(join(tmpdir(), 'truckload-web-'));
  mkdirSync(join(webDir, '_expo'));
  writeFileSync(join(webDir, 'index.html'), page);
  writeFileSync(join(webDir, '_expo', 'entry-1a2b.js'), bundle);
  const server = serverForSuite('SQLite', { webDir });
  afterAll(() => rmSync(webDir, { recursive: true }));
  const open = (path: string) =>
    new Client(server.guest.url, undefined, { accept: 'text/html,*/*' }).call('GET', path);

  test.each(['/', '/fleet', '/fleet/broker', '/job/1.5/plan?unit=A%231', '/job/a%2Fb'])(
    '%s opens the page, which is never stale',
    async (path) => {
      const { status, body, headers } = await open(path);
      expect([status, String(body), headers.get('cache-control')]).toEqual([200, page, 'no-cache']);
    },
  );

  test('/fleet is still the call, and no cache mixes the two up', async () => {
    expect((await server.guest.call('GET', '/fleet')).status).toBe(401);
    const { token, url } = await server.guest.signUp();
    const { body, headers } = await new Client(url, token, { accept: 'text/html' }).call('GET', '/fleet');
    expect(body.equipment).toHaveLength(STARTER_EQUIPMENT.length);
    expect(headers.get('cache-control')).toBe('no-store');
    expect((await open('/fleet')).headers.get('vary')).toContain('accept');
  });

  test('the bundle is compressed and cached for good, and a missing one is not the page', async () => {
    const { body, headers } = await server.guest.call('GET', '/_expo/entry-1a2b.js');
    expect(String(body)).toBe(bundle);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
    expect(await server.guest.call('GET', '/_expo/old.js')).toMatchObject({
      status: 404,
      body: { message: 'Not found.' },
    });
  });

  test('a web app on another origin may make every kind of call', async () => {
    const preflight = {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    };
    const { headers } = await new Client(server.guest.url, undefined, preflight).call(
      'OPTIONS',
      '/company/members/1',
    );
    expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PATCH, DELETE');
    expect(headers.get('access-control-allow-headers')).toBe('authorization');
  });

  test('a missing build stops the start', async () => {
    await expect(serverForTest({ ...server.location, webDir: join(webDir, '_expo') })).rejects.toThrow(
      'no web build',
    );
  });
});
