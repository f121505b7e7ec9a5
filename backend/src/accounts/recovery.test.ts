import { describe, expect, test } from 'vitest';

import { newEmail, PASSWORD } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { serverForSuite } from '../testing/test-server';

const NEW_PASSWORD = 'another password';

describe.each(ENGINES)('getting back in on %s', (engine) => {
  const server = serverForSuite(engine);
  const logIn = (email: string, password: string) =>
    server.guest.call('POST', '/auth/login', { email, password });

  async function removedMember() {
    const admin = await server.guest.signUp();
    const { email, session } = await admin.addMember();
    await admin.ok('DELETE', `/company/members/${session.member.id}`);
    return { admin, email, removedFrom: [{ companyId: session.company.id, companyName: 'Heavy Haul' }] };
  }

  test("a removed member's password names the company, even once that is deleted, and no other does", async () => {
    const { admin, email, removedFrom } = await removedMember();
    await admin.ok('POST', '/auth/delete-account', { password: PASSWORD });
    for (let i = 0; i < 11; i++) {
      expect(await logIn(email, PASSWORD)).toMatchObject({
        status: 401,
        body: { message: 'You are no longer a member of Heavy Haul.', removedFrom },
      });
    }
    expect((await logIn(email, 'not it')).body).toEqual({ message: 'Wrong e-mail or password.' });
  });

  test('it still does when the e-mail has a new account, with that password or another', async () => {
    const { email, removedFrom } = await removedMember();
    const moved = await server.guest.signUp(email);
    expect(moved.session.removedFrom).toEqual(removedFrom);
    await moved.ok('POST', '/auth/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
    expect(await logIn(email, PASSWORD)).toMatchObject({ status: 401, body: { removedFrom } });
    for (let i = 0; i < 11; i++) {
      expect((await server.guest.logIn(email, NEW_PASSWORD)).session.removedFrom).toBeUndefined();
    }
  });

  test('a member who is invited back is no longer a removed one', async () => {
    const { admin, email } = await removedMember();
    expect((await admin.addMember(email)).session.removedFrom).toBeUndefined();
    expect((await server.guest.logIn(email)).session.removedFrom).toBeUndefined();
  });

  test.each(['an invitation', 'a reset'])(
    '%s whose reply was lost works again, until its token is used',
    async (kind) => {
      const admin = await server.guest.signUp();
      const email = kind === 'a reset' ? (await admin.addMember()).email : newEmail();
      const code = await admin.codeFor(email);
      const lost = await server.guest.join(email, code, NEW_PASSWORD);
      await expect(server.guest.join(email, code, 'a third password')).rejects.toThrow('400');
      await expect(server.guest.join(email, 'AAAA', NEW_PASSWORD)).rejects.toThrow('400');
      await server.guest.join(email, code, NEW_PASSWORD);

      const joined = await server.guest.join(email, code, NEW_PASSWORD);
      expect(joined.session.member).toEqual(lost.session.member);
      expect([await lost.isSignedIn(), await joined.isSignedIn()]).toEqual([false, true]);
      await expect(server.guest.join(email, code, NEW_PASSWORD)).rejects.toThrow('400');
    },
  );

  test('a password change whose reply was lost works again, and the old password sets no other', async () => {
    const phone = await server.guest.signUp();
    const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
    await phone.ok('POST', '/auth/password', change);
    const desk = await server.guest.logIn(phone.email, NEW_PASSWORD);
    const replies = [
      await phone.call('POST', '/auth/password', change),
      await phone.call('POST', '/auth/password', { ...change, newPassword: 'a third password' }),
      await desk.call('POST', '/auth/password', change),
    ];
    expect(replies.map(({ status }) => status)).toEqual([204, 403, 403]);
    await server.guest.logIn(phone.email, NEW_PASSWORD);
  });
});
