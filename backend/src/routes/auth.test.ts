import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { describe, expect, test } from 'vitest';

import { Client, logoForm, newEmail, PASSWORD } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { newTrailerOps } from '../testing/ops';
import { picture } from '../testing/pictures';
import { DAY_MS, dumpDatabase, passTime, serverForSuite } from '../testing/test-server';

describe.each(ENGINES)('accounts on %s', (engine) => {
  const log: string[] = [];
  const server = serverForSuite(engine, { logTo: { write: (line) => log.push(line) } });
  const post = (path: string, body: unknown) => server.guest.call('POST', path, body);

  test('sign-up makes an admin, and the token says whose it is', async () => {
    const admin = await server.guest.signUp('  Dispatch@Example.COM ');
    const { company, member } = admin.session;
    expect(member).toMatchObject({ email: 'dispatch@example.com', isAdmin: true, companyId: company.id });
    expect(company).toMatchObject({ name: 'Heavy Haul', logoUrl: null });
    expect(await admin.ok('GET', '/auth/session')).toEqual({ company, member });
    expect((await server.guest.logIn('DISPATCH@example.com')).session.member).toEqual(member);
  });

  test('an e-mail gets one account, even from sign-ups at the same moment', async () => {
    const email = newEmail();
    const companyName = 'Raced Haulage';
    const replies = await Promise.all(
      [email, email.toUpperCase(), email].map((text) =>
        post('/auth/signup', { email: text, password: PASSWORD, companyName }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(replies.find(({ status }) => status === 409)?.body.field).toBe('email');
    expect((await dumpDatabase(server.location)).split(companyName)).toHaveLength(2);
  });

  test.each([
    [{ email: 'dispatch' }, 'email', 'Enter an e-mail address like name@example.com.'],
    [{ email: { $ne: '' } }, 'email', 'Enter an e-mail address.'],
    [{ password: 'short' }, 'password', 'Use at least 8 characters.'],
    [{ password: 'x'.repeat(257) }, 'password', 'Use at most 256 characters.'],
    [{ companyName: '   ' }, 'companyName', 'Enter the company name.'],
    [{ companyName: 'a\0b' }, 'companyName', 'Use one line of plain text.'],
  ])('sign-up refuses bad input by its field (%#)', async (change, field, message) => {
    const reply = await post('/auth/signup', {
      email: newEmail(),
      password: PASSWORD,
      companyName: 'X',
      ...change,
    });
    expect(reply).toMatchObject({ status: 400, body: { field, message } });
  });

  test('a wrong e-mail and a wrong password get the same answer', async () => {
    const { email } = await server.guest.signUp();
    const wrong = { status: 401, body: { message: 'Wrong e-mail or password.' } };
    for (const attempt of [
      { email, password: 'not it' },
      { email: newEmail(), password: PASSWORD },
    ]) {
      const { status, body } = await post('/auth/login', attempt);
      expect({ status, body }).toEqual(wrong);
    }
  });

  test('a password matches however its accents were composed', async () => {
    const email = newEmail();
    await post('/auth/signup', { email, password: 'remorque \u00e9', companyName: 'X' });
    expect((await post('/auth/login', { email, password: 'remorque e\u0301' })).status).toBe(200);
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'logout revokes that token alone, also with an empty %s body',
    async (type) => {
      const phone = await server.guest.signUp();
      const desk = await server.guest.logIn(phone.email);
      await new Client(phone.url, phone.token, { 'content-type': type }).ok('POST', '/auth/logout');
      expect([await phone.isSignedIn(), await desk.isSignedIn()]).toEqual([false, true]);
    },
  );

  test('a token lasts a year from its last use', async () => {
    const used = await server.guest.signUp();
    const idle = await server.guest.logIn(used.email);
    passTime(300 * DAY_MS);
    await used.ok('GET', '/fleet');
    passTime(300 * DAY_MS);
    expect([await used.isSignedIn(), await idle.isSignedIn()]).toEqual([true, false]);
  });

  test('a password change signs out the other devices and withdraws a reset code', async () => {
    const admin = await server.guest.signUp();
    const phone = await admin.addMember();
    const { email } = phone;
    const desk = await server.guest.logIn(email);
    const code = await admin.codeFor(email);
    const newPassword = 'another password';

    const refused = await phone.call('POST', '/auth/password', { currentPassword: 'not it', newPassword });
    expect(refused).toMatchObject({ status: 403, body: { field: 'currentPassword' } });
    expect(await desk.isSignedIn()).toBe(true);

    await phone.ok('POST', '/auth/password', { currentPassword: PASSWORD, newPassword });
    expect(await Promise.all([phone, desk, admin].map((one) => one.isSignedIn()))).toEqual([
      true,
      false,
      true,
    ]);
    await expect(server.guest.logIn(email)).rejects.toThrow('401');
    await expect(server.guest.join(email, code)).rejects.toThrow('400');
    await server.guest.logIn(email, newPassword);
  });

  test('no sign-in with the old password outlives a change made at the same moment', async () => {
    const admin = await server.guest.signUp();
    let changed = false;
    const keepSigningIn = async () => {
      const sessions = [];
      while (!changed) sessions.push(await server.guest.logIn(admin.email).catch(() => null));
      return sessions;
    };
    const racing = Promise.all([keepSigningIn(), keepSigningIn()]);
    await admin.ok('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: 'another password' });
    changed = true;
    const sessions = (await racing).flat().filter((session) => session !== null);
    expect(await Promise.all(sessions.map((session) => session.isSignedIn()))).not.toContain(true);
  });

  test('members delete their own accounts, and the last one deletes the company', async () => {
    const admin = await server.guest.signUp();
    const member = await admin.addMember();
    await admin.push(newTrailerOps(2));
    await admin.codeFor(newEmail());
    await admin.ok('POST', '/company/logo', logoForm(await picture().png().toBuffer()));
    const leave = (who: Client, password = PASSWORD) =>
      who.call('POST', '/auth/delete-account', { password });

    expect((await leave(admin)).status).toBe(409);
    expect(await leave(member, 'not it')).toMatchObject({ status: 403, body: { field: 'password' } });
    expect((await leave(member)).status).toBe(204);
    expect(await member.isSignedIn()).toBe(false);
    expect((await admin.pull(null)).equipment).toHaveLength(STARTER_EQUIPMENT.length + 2);

    expect((await leave(admin)).status).toBe(204);
    const dump = await dumpDatabase(server.location);
    for (const trace of [admin.session.company.id, admin.session.member.id, admin.email])
      expect(dump).not.toContain(trace);
    await server.guest.signUp(admin.email);
  });

  test('neither the database nor the log holds a password, token or code', async () => {
    const admin = await server.guest.signUp();
    const email = newEmail();
    const code = await admin.codeFor(email);
    await post('/auth/join', { email: newEmail(), code, password: PASSWORD });
    await server.guest.call('GET', `/company?token=${admin.token}`);
    await server.guest.call('GET', `/missing/${admin.token}`);
    const headers = { 'content-type': 'application/json' };
    await fetch(`${admin.url}/auth/login`, { method: 'POST', headers, body: `{"password": ${PASSWORD}` });

    const dump = await dumpDatabase(server.location);
    expect(dump).toContain('$argon2id$');
    expect(log.join('')).toContain('"route":"/auth/join","status":400');
    for (const secret of [PASSWORD, admin.session.token, code, code.replaceAll('-', '')]) {
      expect(dump + log.join('')).not.toContain(secret);
    }
  });

  test('a body past the cap, or of the wrong shape, gets a plain refusal', async () => {
    const tooLarge = await post('/auth/login', { email: newEmail(), password: 'x'.repeat(20_000) });
    expect(tooLarge).toMatchObject({ status: 413, body: { message: 'Request body is too large' } });
    for (const body of [undefined, null, [], 'text'])
      expect((await post('/auth/login', body)).status).toBe(400);
  });
});
