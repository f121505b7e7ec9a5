import { describe, expect, test } from 'vitest';

import { newEmail, PASSWORD } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { DAY_MS, passTime, serverForSuite } from '../testing/test-server';

const WRONG_CODE = /400 That code is wrong/;

describe.each(ENGINES)('members on %s', (engine) => {
  const server = serverForSuite(engine);

  test('an invitation is listed for the admin alone, without its code, until it is used', async () => {
    const admin = await server.guest.signUp();
    const colleague = await admin.addMember('a-colleague@example.com');
    const email = 'b-invited@example.com';
    const { id, code, kind, expiresAt } = await admin.ok('POST', '/company/members', { email });
    expect(kind).toBe('invitation');
    expect((await admin.ok('GET', '/company')).invitations).toEqual([{ id, email, expiresAt }]);
    expect((await colleague.ok('GET', '/company')).invitations).toEqual([]);

    const joined = await server.guest.join(
      email.toUpperCase(),
      ` ${code.toLowerCase().replaceAll('-', ' ')} `,
    );
    expect(joined.session.member.isAdmin).toBe(false);
    expect(await admin.ok('GET', '/company')).toEqual({
      ...admin.session.company,
      members: [admin, colleague, joined].map(({ session }) => session.member),
      invitations: [],
    });
  });

  test('a code works once, even when sent several times at once', async () => {
    const admin = await server.guest.signUp();
    const { email } = await admin.addMember();
    const body = { email, code: await admin.codeFor(email), password: PASSWORD };
    const replies = await Promise.all([1, 2, 3].map(() => server.guest.call('POST', '/auth/join', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('a code is refused for another e-mail, once replaced, withdrawn or expired', async () => {
    const admin = await server.guest.signUp();
    const email = newEmail();
    const replaced = await admin.codeFor(email);
    const withdrawn = await admin.ok('POST', '/company/members', { email });
    await expect(server.guest.join(email, replaced)).rejects.toThrow(WRONG_CODE);
    await expect(server.guest.join(newEmail(), withdrawn.code)).rejects.toThrow(WRONG_CODE);
    await admin.ok('DELETE', `/company/members/${withdrawn.id}`);
    await expect(server.guest.join(email, withdrawn.code)).rejects.toThrow(WRONG_CODE);
    const expired = await admin.codeFor(email);
    passTime(7 * DAY_MS);
    await expect(server.guest.join(email, expired)).rejects.toThrow(WRONG_CODE);
    expect((await admin.ok('GET', '/company')).invitations).toEqual([]);
  });

  test("a reset code sets a member's password and signs out their devices", async () => {
    const admin = await server.guest.signUp();
    const member = await admin.addMember();
    const { code, kind } = await admin.ok('POST', '/company/members', { email: member.email });
    expect([kind, await member.isSignedIn()]).toEqual(['reset', true]);
    const reset = await server.guest.join(member.email, code, 'another password');
    expect(reset.session.member).toEqual(member.session.member);
    expect(await member.isSignedIn()).toBe(false);
    await expect(server.guest.logIn(member.email)).rejects.toThrow('401');
    await server.guest.logIn(member.email, 'another password');
  });

  test("a code never touches another company's member", async () => {
    const admin = await server.guest.signUp();
    const outsider = await server.guest.signUp();
    const { code, kind } = await admin.ok('POST', '/company/members', { email: outsider.email });
    expect(kind).toBe('invitation');
    await expect(server.guest.join(outsider.email, code, 'another password')).rejects.toThrow('409');
    expect(await outsider.isSignedIn()).toBe(true);
    expect((await server.guest.logIn(outsider.email)).session.member).toEqual(outsider.session.member);
  });

  test('removal revokes at once, and takes an open reset code with it', async () => {
    const admin = await server.guest.signUp();
    const member = await admin.addMember();
    const code = await admin.codeFor(member.email);
    await admin.ok('DELETE', `/company/members/${member.session.member.id}`);
    expect(await member.isSignedIn()).toBe(false);
    await expect(server.guest.logIn(member.email)).rejects.toThrow('401');
    await server.guest.signUp(member.email);
    await expect(server.guest.join(member.email, code)).rejects.toThrow(WRONG_CODE);
  });

  test('the admin can neither remove nor reset their own account', async () => {
    const admin = await server.guest.signUp();
    expect((await admin.call('DELETE', `/company/members/${admin.session.member.id}`)).status).toBe(409);
    expect((await admin.call('POST', '/company/members', { email: admin.email })).status).toBe(409);
  });

  test('a handover moves the role, and cancels the codes that the old admin has seen', async () => {
    const admin = await server.guest.signUp();
    const heir = await admin.addMember();
    const code = await admin.codeFor(heir.email);
    await admin.ok('POST', '/company/admin', { id: heir.session.member.id });
    expect((await admin.call('PATCH', '/company', { name: 'X' })).status).toBe(403);
    await expect(server.guest.join(heir.email, code)).rejects.toThrow(WRONG_CODE);
    await heir.ok('DELETE', `/company/members/${admin.session.member.id}`);
  });

  test('of two handovers at the same moment, one counts', async () => {
    const admin = await server.guest.signUp();
    const heirs = [await admin.addMember(), await admin.addMember()];
    const replies = await Promise.all(
      heirs.map(({ session }) => admin.call('POST', '/company/admin', { id: session.member.id })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 403]);
    const { members } = await admin.ok('GET', '/company');
    expect(members.map(({ isAdmin }) => isAdmin)).toEqual([true, false, false]);
  });

  test('a new name stays as typed', async () => {
    const admin = await server.guest.signUp();
    const name = `O'Neill & Søn <b>"重"</b>; -- 🚚`;
    expect((await admin.ok('PATCH', '/company', { name })).name).toBe(name);
    expect((await admin.ok('GET', '/auth/session')).company.name).toBe(name);
  });
});
