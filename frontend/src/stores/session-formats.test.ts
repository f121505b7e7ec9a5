import {
  addTruck,
  goOffline,
  goOnline,
  mockFiles,
  ownTruckIds,
  relaunch,
  signInTo,
} from './testing/account-rig';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { DEFAULT_LIMITS } from '@truckload/core/model';

import { discardUnreadableEdits, syncFleet, useFleet } from './fleet';
import { useLogo } from './logo';
import { useSession } from './session';
import { useSettings } from './settings';
import firstFormat from './testing/account-format-1.json';

test('everything stored in the first format is read', async () => {
  goOffline();
  await AsyncStorage.multiSet(
    Object.entries(firstFormat).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  mockFiles.set(
    'documents/logo-north.json',
    '{"version":1,"logoUrl":"/company/logo?v=1","dataUri":"data:image/png;base64,AAAA"}',
  );
  await relaunch();

  expect(useSession.getState().session.member.email).toBe('dispatch@example.com');
  expect(useSettings.getState()).toMatchObject({
    units: 'metric',
    limits: { grossLb: 105_500 },
    clearance: { bargeAirIn: 18 },
  });
  expect(useFleet.getState()).toMatchObject({
    hasPulled: true,
    unreadableEdits: 0,
    equipment: [{ description: 'Step deck 7', unitCount: 2 }],
    waiting: [{ id: 'op-2' }],
    notices: [{ status: 'superseded', op: { payload: { unitCount: 3 } } }],
  });
  expect(useFleet.getState().barges[0].name).toBe('NH 140');
  await waitFor(() => expect(useLogo.getState().dataUri).toBe('data:image/png;base64,AAAA'));
});

describe.each([
  ['cut short', '{"version":1,"posi'],
  ['from a later release', '{"version":99}'],
])('a record that is %s', (_name, text) => {
  async function damage(key: string) {
    await signInTo('north');
    goOffline();
    await addTruck('first');
    await AsyncStorage.setItem(key, text);
    await relaunch();
  }

  test('as a queued edit, is reported and kept until the user discards it, and blocks no other', async () => {
    const key = 'truckload/company/north/fleet/edit/damaged';
    await damage(key);
    goOnline();
    await addTruck('second');
    expect(useFleet.getState()).toMatchObject({ unreadableEdits: 1, waiting: [] });
    expect(ownTruckIds()).toEqual(['first', 'second']);
    expect(await AsyncStorage.getItem(key)).toBe(text);

    await discardUnreadableEdits();
    await relaunch();
    expect(useFleet.getState().unreadableEdits).toBe(0);
  });

  test('as the fleet cache, costs no queued edit, and is pulled again', async () => {
    await damage('truckload/company/north/fleet/rows');
    expect(useFleet.getState()).toMatchObject({ hasPulled: false, equipment: [{ id: 'first' }] });
    goOnline();
    await syncFleet();
    expect(useFleet.getState().equipment).toHaveLength(STARTER_EQUIPMENT.length + 1);
  });

  test('as the settings, is reported beside the defaults', async () => {
    await damage('truckload/company/north/settings');
    expect(useSettings.getState()).toMatchObject({ unreadable: true, limits: DEFAULT_LIMITS });
  });

  test('as the session, leads to Sign in and loses nothing', async () => {
    await damage('truckload/session');
    expect(useSession.getState().status).toBe('signed-out');
    goOnline();
    await signInTo('north');
    expect(ownTruckIds()).toEqual(['first']);
  });
});
