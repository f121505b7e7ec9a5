import { addTruck, backend, goOffline, json, network, relaunch, signInTo } from './testing/account-rig';

import { AppState } from 'react-native';

import { syncTrouble, useFleet } from './fleet';
import { useLogo } from './logo';
import { signOut } from './session';

const passSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  await signInTo('north');
  await relaunch();
  await passSeconds(1);
  network.requests = [];
});
afterEach(() => jest.useRealTimers());

test("an app that is left open gets a colleague's trailer and logo within half a minute", async () => {
  const [row] = useFleet.getState().equipment;
  const payload = { ...row, description: 'Weighed', updatedAt: new Date().toISOString() };
  await backend
    .fleetOf('north')
    .push([{ id: 'op', entity: 'equipment', op: 'upsert', payload, createdAt: payload.updatedAt }]);
  backend.logos.set('north', 'AAAA');
  await passSeconds(30);
  expect(useFleet.getState().equipment[0].description).toBe('Weighed');
  expect(useLogo.getState().dataUri).toBe('data:image/png;base64,AAAA');
});

test('nothing is fetched in the background, or once signed out', async () => {
  AppState.currentState = 'background';
  await passSeconds(90);
  expect(network.requests).toEqual([]);
  AppState.currentState = 'active';
  await signOut();
  await passSeconds(1);
  network.requests = [];
  await passSeconds(90);
  expect(network.requests).toEqual([]);
});

test('the timer leaves the back-off alone while the server is out of reach', async () => {
  goOffline();
  await passSeconds(600);
  network.requests = [];
  await passSeconds(300);
  expect(network.requests).toHaveLength(1);
});

test("a server's full disk is not taken for a lost signal, and the edit waits", async () => {
  network.answer = (request) =>
    request.url.endsWith('/sync') ? json(507, { message: 'The disk is full.' }) : backend.answer(request);
  const added = addTruck('yard');
  await passSeconds(1);
  await added;
  expect(useFleet.getState()).toMatchObject({ waiting: [{}], failure: { message: 'The disk is full.' } });
  expect(syncTrouble(useFleet.getState())).toBe('server-full');
});
