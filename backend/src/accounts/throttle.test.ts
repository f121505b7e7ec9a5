import { describe, expect, test } from 'vitest';

import { Client, newEmail, PASSWORD } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { passTime, serverForSuite, serverForTest } from '../testing/test-server';

const PER_ADDRESS = 25;

async function statuses(count: number, call: (i: number) => Promise<{ status: number }>) {
  const tally: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, i) => call(i)))) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

describe.each(ENGINES)('rate limits on %s', (engine) => {
  const server = serverForSuite(engine, { trustProxy: '127.0.0.1', attemptsPerAddress: PER_ADDRESS });
  const from = (address: string, url = server.guest.url) =>
    new Client(url, undefined, { 'x-forwarded-for': address });
  const logIn = (client: Client, email: string, password = 'not it') =>
    client.call('POST', '/auth/login', { email, password });
  const guessCode = (client: Client, email: string) =>
    client.call('POST', '/auth/join', { email, code: 'AAAA', password: PASSWORD });

  test('shut out one guesser for a while, but not the office, nor the member elsewhere', async () => {
    const office = from('192.0.2.1');
    const admin = await office.signUp();
    const { email } = await admin.addMember();
    expect(await statuses(40, () => logIn(office, email))).toEqual({ 401: 10, 429: 30 });
    const refused = await logIn(office, email, PASSWORD);
    expect(refused.body.message).toBe('Too many attempts. Try again in 15 min.');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);

    await office.logIn(admin.email);
    await from('192.0.2.2').logIn(email);
    passTime(15 * 60_000);
    await office.logIn(email);
  });

  test('end for a member who resets the password by code', async () => {
    const office = from('192.0.2.6');
    const admin = await office.signUp();
    const { email } = await admin.addMember();
    expect(await statuses(11, () => logIn(office, email))).toEqual({ 401: 10, 429: 1 });
    await office.join(email, await admin.codeFor(email), 'another password');
    await office.logIn(email, 'another password');
  });

  test('do not count sign-ins that succeed, however many come at once', async () => {
    const office = from('192.0.2.3');
    const { email } = await office.signUp();
    expect(await statuses(40, () => logIn(office, email, PASSWORD))).toEqual({ 200: 40 });
    expect((await logIn(office, email)).status).toBe(401);
  });

  test('do not count a right password or code that is refused for another reason', async () => {
    const office = from('192.0.2.7');
    const [admin, outsider] = [await office.signUp(), await office.signUp()];
    await admin.addMember();
    const leave = () => admin.call('POST', '/auth/delete-account', { password: PASSWORD });
    const body = { email: outsider.email, code: await admin.codeFor(outsider.email), password: PASSWORD };
    expect(await statuses(12, leave)).toEqual({ 409: 12 });
    expect(await statuses(12, () => office.call('POST', '/auth/join', body))).toEqual({ 409: 12 });
  });

  test.each([
    (port: number) => `192.0.2.8:${port}`,
    (port: number) => `[2001:db8:0:2::1]:${port}`,
    (port: number) => `192.0.2.9:${port}, 127.0.0.1:${port}`,
    (port: number) => `_hidden${port}`,
  ])('take no notice of the port that a proxy forwards (%#)', async (forwarded) => {
    const email = newEmail();
    expect(await statuses(12, (i) => guessCode(from(forwarded(50_000 + i)), email))).toEqual({
      400: 10,
      429: 2,
    });
    expect((await guessCode(from('192.0.2.10:50000, 127.0.0.1:50000'), email)).status).toBe(400);
  });

  test('stop one address that tries many e-mails, taking an IPv6 network as one', async () => {
    expect(await statuses(30, (i) => logIn(from(`2001:db8::${i}`), newEmail()))).toEqual({ 401: 25, 429: 5 });
    expect((await logIn(from('2001:db8:0:1::1'), newEmail())).status).toBe(401);
  });

  test('stop many addresses that try one e-mail', async () => {
    const email = newEmail();
    expect(await statuses(105, (i) => guessCode(from(`198.51.100.${i}`), email))).toEqual({
      400: 100,
      429: 5,
    });
  });

  test('cover sign-up, and the calls that confirm a password', async () => {
    const signUp = () =>
      from('192.0.2.4').call('POST', '/auth/signup', {
        email: newEmail(),
        password: PASSWORD,
        companyName: 'X',
      });
    expect(await statuses(27, signUp)).toEqual({ 200: 25, 429: 2 });
    const admin = await from('192.0.2.5').signUp();
    const guess = { password: 'not it', currentPassword: 'not it', newPassword: PASSWORD };
    const confirm = (i: number) =>
      admin.call('POST', i % 2 ? '/auth/password' : '/auth/delete-account', guess);
    expect(await statuses(12, confirm)).toEqual({ 403: 10, 429: 2 });
  });

  test('are shared between instances, and by default ignore X-Forwarded-For', async () => {
    const instances = [await serverForTest(server.location), await serverForTest(server.location)];
    const email = newEmail();
    const guess = (i: number) => guessCode(from(`203.0.113.${i}`, instances[i % 2].url), email);
    expect(await statuses(14, guess)).toEqual({ 400: 10, 429: 4 });
  });
});
