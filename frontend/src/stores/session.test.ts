import {
  addTruck,
  backend,
  failNextWrite,
  goOffline,
  goOnline,
  json,
  network,
  ownTruckIds,
  relaunch,
  signInTo,
} from './testing/account-rig';

import { waitFor } from '@testing-library/react-native';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { syncFleet, useFleet } from './fleet';
import { useLogo } from './logo';
import { refreshSession, signOut, useSession } from './session';
import { saveSettings, useSettings } from './settings';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const status = () => useSession.getState().status;

test('a launch shows the session and the fleet without waiting on any call', async () => {
  await signInTo('north');
  network.answer = () => new Promise(() => {});
  await relaunch();
  expect(useSession.getState().session.company.name).toBe('north haulage');
  expect(useFleet.getState().equipment).toHaveLength(STARTER_EQUIPMENT.length);
});

test.each([
  ['no route', 'offline'],
  ['a timeout', 'timeout'],
  ['a 500', json(500, { message: 'Sorry.' })],
  ['a captive portal', { status: 401, type: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }],
] as const)('%s leaves the user signed in, with the edit queued', async (_name, reply) => {
  await signInTo('north');
  network.answer = () => reply;
  await refreshSession();
  await addTruck('yard');
  expect(status()).toBe('signed-in');
  expect(useFleet.getState().waiting).toHaveLength(1);
});

test('a 401 signs out, is remembered over a launch, and loses no edit', async () => {
  await signInTo('north');
  backend.sessions.clear();
  await addTruck('yard');
  await waitFor(() => expect(status()).toBe('signed-out'));
  await relaunch();
  expect(useSession.getState().ended).toEqual({
    companyId: 'north',
    companyName: 'north haulage',
    email: 'north@example.com',
  });

  await signInTo('north');
  expect(useSession.getState().ended).toBeNull();
  expect(ownTruckIds((await backend.fleetOf('north').pull(null)).equipment)).toEqual(['yard']);
});

test("another company sees and sends nothing of the first one's, which comes back with it", async () => {
  backend.logos.set('north', 'AAAA');
  await signInTo('north');
  await refreshSession();
  await waitFor(() => expect(useLogo.getState().dataUri).not.toBeNull());
  await saveSettings({ units: 'metric' });
  goOffline();
  await addTruck('yard');
  await signOut();

  goOnline();
  network.requests = [];
  await signInTo('south');
  expect(ownTruckIds()).toEqual([]);
  expect(useLogo.getState().dataUri).toBeNull();
  expect(useSettings.getState().units).toBe('imperial');
  expect(network.requests.filter(({ url }) => url.endsWith('/sync'))).toEqual([]);

  await signOut();
  await signInTo('north');
  expect(ownTruckIds()).toEqual(['yard']);
  expect(useSettings.getState().units).toBe('metric');
});

test('replies for an earlier session are dropped, a 401 among them', async () => {
  await signInTo('north');
  const [earlier] = backend.sessions.values();
  const held: (() => void)[] = [];
  network.answer = async (request) => {
    if (request.headers.authorization !== `Bearer ${earlier.token}`) return backend.answer(request);
    await new Promise<void>((release) => held.push(release));
    return request.url.endsWith('/auth/session')
      ? json(200, earlier)
      : json(401, { message: 'Sign in again.' });
  };
  const late = Promise.all([refreshSession(), syncFleet()]);
  await waitFor(() => expect(held.length).toBeGreaterThanOrEqual(2));

  await signOut();
  await signInTo('south');
  held.forEach((release) => release());
  await late;
  expect(useSession.getState()).toMatchObject({ status: 'signed-in', session: { company: { id: 'south' } } });
  expect(useFleet.getState().failure).toBeNull();
});

test('signing out works offline, and revokes the token when the network returns', async () => {
  await signInTo('north');
  goOffline();
  await signOut();
  await relaunch();
  expect(useSession.getState()).toEqual({ status: 'signed-out', session: null, ended: null });
  expect(backend.sessions.size).toBe(1);

  goOnline();
  jest.mocked(addNetworkStateListener).mock.calls.forEach(([listener]) => listener({ isConnected: true }));
  await waitFor(() => expect(backend.sessions.size).toBe(0));
});

test('coming to the foreground sends what is waiting', async () => {
  await signInTo('north');
  goOffline();
  await addTruck('yard');
  goOnline();
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  await waitFor(() => expect(useFleet.getState().waiting).toEqual([]));
});

test('what the device cannot save is refused with a reason, and nothing changes', async () => {
  await signInTo('north');
  for (const save of [() => addTruck('yard'), () => saveSettings({ units: 'metric' }), signOut]) {
    failNextWrite();
    await expect(save()).rejects.toThrow('storage is full');
  }
  expect([ownTruckIds(), useSettings.getState().units, status()]).toEqual([[], 'imperial', 'signed-in']);
});
