import { API_URL, json, network, type Reply } from './testing/native-network';

import { accountApi } from './account';
import { fleetApi } from './fleet';
import { logoApi } from './logo';

const PORTAL_PAGE = { type: 'text/html', body: '<h1>Guest Wi-Fi</h1>' };

function answerWith(reply: Reply) {
  network.requests = [];
  network.answer = () => reply;
}

test('a call carries the bearer token and a 10 s timeout, and a first pull has no `since`', async () => {
  answerWith(json(200, { equipment: [], barges: [], since: '2027-01-06T09:00:00.000Z' }));
  const { since } = await fleetApi.pull('secret', null);
  await fleetApi.pull('secret', since);

  const [first, second] = network.requests;
  expect(first).toMatchObject({
    url: `${API_URL}/fleet`,
    timeout: 10_000,
    headers: { authorization: 'Bearer secret' },
  });
  expect(new URL(second.url).searchParams.get('since')).toBe(since);
});

test.each<[string, Reply, string]>([
  ['no route', 'offline', 'unreachable'],
  ['a timeout', 'timeout', 'timeout'],
  ['a 503', json(503, { message: 'Down.' }), 'server'],
  ["a captive portal's page", { status: 200, ...PORTAL_PAGE }, 'foreign-reply'],
  ["a captive portal's 401", { status: 401, ...PORTAL_PAGE }, 'foreign-reply'],
  ['JSON of another shape', json(200, { ok: true }), 'foreign-reply'],
  ["the backend's 401", json(401, { message: 'Sign in again.' }), 'unauthorized'],
])('%s is named for what it is', async (_name, reply, kind) => {
  answerWith(reply);
  await expect(accountApi.identify('secret')).rejects.toMatchObject({ kind });
  await expect(accountApi.logOut('secret')).rejects.toMatchObject({ kind });
});

test("a refusal keeps the backend's words and field, and neither the token nor the password", async () => {
  answerWith(json(403, { message: 'Wrong password.', field: 'password' }));
  const error = await accountApi.deleteAccount('secret-token', 'secret-password').catch((thrown) => thrown);
  expect(error).toMatchObject({ kind: 'refused', message: 'Wrong password.', field: 'password' });
  expect(JSON.stringify([error, error.cause])).not.toContain('secret');
});

test('a build with no address says so and sends nothing', async () => {
  answerWith('offline');
  process.env.EXPO_PUBLIC_API_URL = '';
  await expect(accountApi.identify('secret')).rejects.toMatchObject({ kind: 'no-address' });
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  expect(network.requests).toEqual([]);
});

describe('the logo', () => {
  test('reaches the native module as one typed file part, with the multipart boundary left to it', async () => {
    answerWith(json(200, { logoUrl: '/company/logo?v=2' }));
    const file = {
      name: 'our "logo".png',
      mimeType: null,
      uri: 'file:///cache/picked.png',
      bytes: new Uint8Array(1),
    };
    expect(await logoApi.upload('secret', file)).toBe('/company/logo?v=2');

    const [{ method, headers, data }] = network.requests;
    expect(method).toBe('POST');
    expect(headers).not.toHaveProperty('content-type');
    expect(data.formData).toEqual([expect.objectContaining({ uri: file.uri })]);
    const partHeaders = data.formData[0].headers;
    expect(Array.isArray(partHeaders) ? Object.fromEntries(partHeaders) : partHeaders).toEqual({
      'content-disposition': 'form-data; name="logo"; filename="logo"',
      'content-type': 'application/octet-stream',
    });
  });

  test('comes back as a data URI, unless the reply is no picture', async () => {
    answerWith({ status: 200, type: 'image/png', body: 'iVBORw0KGgr/AA==' });
    expect(await logoApi.download('secret', '/company/logo')).toBe('data:image/png;base64,iVBORw0KGgr/AA==');

    answerWith({ status: 200, type: 'text/html', body: 'PGgxPg==' });
    await expect(logoApi.download('secret', '/company/logo')).rejects.toMatchObject({
      kind: 'foreign-reply',
    });
  });

  test("is fetched only from the backend's host, whatever its address says", async () => {
    answerWith('offline');
    await expect(logoApi.download('secret', 'https://other.example.com/logo')).rejects.toThrow();
    expect(network.requests.map(({ url }) => new URL(url).origin)).toEqual([API_URL]);
  });
});
