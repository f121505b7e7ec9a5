import { beforeAll, describe, expect, test } from 'vitest';

import { Client, logoForm, PASSWORD, type MemberClient } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { opFor, trailer } from '../testing/ops';
import { picture } from '../testing/pictures';
import { serverForSuite } from '../testing/test-server';

const PUBLIC_ROUTES = ['POST /auth/join', 'POST /auth/login', 'POST /auth/signup'];
const ADMIN_ROUTES = [
  'PATCH /company',
  'POST /company/members',
  'DELETE /company/members/{id}',
  'POST /company/admin',
  'POST /company/logo',
];
const MEMBER_ROUTES = [
  'GET /auth/session',
  'POST /auth/logout',
  'POST /auth/password',
  'POST /auth/delete-account',
  'GET /company',
  'GET /company/logo',
  'GET /fleet',
  'POST /sync',
];

describe.each(ENGINES)('every route on %s', (engine) => {
  const server = serverForSuite(engine);
  const trailerOp = opFor(trailer({ description: 'Private trailer' }));
  let admin: MemberClient;
  let member: MemberClient;
  let before: [details: any, fleet: unknown, logo: Buffer, ...signedIn: boolean[]];

  const readCompany = () =>
    Promise.all([
      admin.ok('GET', '/company'),
      admin.pull(null),
      admin.ok('GET', '/company/logo'),
      admin.isSignedIn(),
      member.isSignedIn(),
    ]);

  beforeAll(async () => {
    admin = await server.guest.signUp();
    member = await admin.addMember();
    await admin.codeFor('invited@example.com');
    await admin.push([trailerOp]);
    await admin.ok('POST', '/company/logo', logoForm(await picture().png().toBuffer()));
    before = await readCompany();
  });

  /** A valid request that names the company, and its member or invitation, wherever it can. */
  async function aim(caller: Client, route: string, id = member.session.member.id) {
    const { companyId, email } = member.session.member;
    const [method, path] = route.replace('{id}', id).split(' ');
    const bodies = {
      'POST /sync': [
        { ...trailerOp, op: 'delete', payload: trailer({ id: trailerOp.payload.id, companyId }) },
      ],
      'POST /company/logo': logoForm(await picture(9, 9, 'red').png().toBuffer()),
    };
    const fields = {
      id,
      companyId,
      email,
      name: 'Taken',
      password: PASSWORD,
      currentPassword: PASSWORD,
      newPassword: 'another password',
    };
    const logoVersion = before[0].logoUrl.split('?')[1];
    return caller.call(
      method,
      `${path}?companyId=${companyId}&${logoVersion}`,
      method === 'GET' ? undefined : (bodies[route] ?? fields),
    );
  }

  test('is in these lists and in the OpenAPI document, which marks the public ones', async () => {
    const { paths } = await server.guest.ok('GET', '/openapi.json');
    const routes = Object.entries<Record<string, { security: unknown[] }>>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { security }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        security,
      })),
    );
    expect(routes.map(({ name }) => name).sort()).toEqual(
      [...PUBLIC_ROUTES, ...ADMIN_ROUTES, ...MEMBER_ROUTES].sort(),
    );
    expect(
      routes
        .filter(({ security }) => security.length === 0)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(PUBLIC_ROUTES);
  });

  test.each([...ADMIN_ROUTES, ...MEMBER_ROUTES])('%s needs a token', async (route) => {
    for (const token of [undefined, 'made-up']) {
      expect((await aim(new Client(admin.url, token), route)).status).toBe(401);
    }
    expect(await readCompany()).toEqual(before);
  });

  test.each([...ADMIN_ROUTES, ...MEMBER_ROUTES])('%s gives another company nothing', async (route) => {
    const [details, , logo] = before;
    for (const id of [member.session.member.id, details.invitations[0].id]) {
      const { status, body } = await aim(await server.guest.signUp(), route, id);
      expect([200, 204, 404]).toContain(status);
      expect(body).not.toEqual(logo);
      for (const secret of [details.id, id, admin.email, 'invited@', 'Private trailer']) {
        expect(JSON.stringify(body)).not.toContain(secret);
      }
    }
    expect(await readCompany()).toEqual(before);
  });

  test.each(ADMIN_ROUTES)('%s is refused to a member', async (route) => {
    expect((await aim(member, route)).status).toBe(403);
    expect(await readCompany()).toEqual(before);
  });
});
