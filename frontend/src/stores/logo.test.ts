import { backend, goOffline, goOnline, network, relaunch, signInTo } from './testing/account-rig';

import { waitFor } from '@testing-library/react-native';

import { uploadLogo, useLogo } from './logo';
import { refreshSession } from './session';

const shows = (base64: string) =>
  waitFor(() => expect(useLogo.getState().dataUri).toBe(`data:image/png;base64,${base64}`));
const downloads = () => network.requests.filter(({ url }) => url.includes('/company/logo?'));

beforeEach(async () => {
  backend.logos.set('north', 'AAAA');
  await signInTo('north');
  await refreshSession();
  await shows('AAAA');
});

test('the logo is fetched once, and shows offline after a launch', async () => {
  await relaunch();
  await refreshSession();
  goOffline();
  await relaunch();
  await shows('AAAA');
  expect(downloads()).toHaveLength(1);
});

test('a failed upload leaves the old logo', async () => {
  goOffline();
  const file = { name: 'logo.png', mimeType: 'image/png', uri: 'file:///logo.png', bytes: new Uint8Array(1) };
  await expect(uploadLogo(file)).rejects.toThrow("Can't reach the server");
  await shows('AAAA');
});

test('the old logo stays until the new one arrives, which a later refresh brings', async () => {
  backend.logos.set('north', 'BBBB');
  network.answer = (request) => (request.url.includes('/company/logo') ? 'timeout' : backend.answer(request));
  await refreshSession();
  await waitFor(() => expect(downloads().length).toBeGreaterThan(1));
  await shows('AAAA');

  goOnline();
  await refreshSession();
  await shows('BBBB');
});
