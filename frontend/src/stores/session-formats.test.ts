import {
  addTruck,
  backend,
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
import { MemoryRemote } from '@truckload/core/sync';

import { discardUnreadableEdits, syncFleet, useFleet } from './fleet';
import { useLogo } from './logo';
import { useSession } from './session';
import { useSettings } from './settings';
import releaseOne from './testing/release-1-device.json';

describe('what release 1 wrote on a device', () => {
  const truck = (id: string) => useFleet.getState().equipment.find((row) => row.id === id);

  beforeEach(async () => {
    goOffline();
    await AsyncStorage.multiSet(
      Object.entries(releaseOne.stored).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    for (const [path, text] of Object.entries(releaseOne.files)) mockFiles.set(path, text);
    await relaunch();
  });

  test('opens whole with no signal, and unedited starter entries have their spread axles', async () => {
    expect(useSession.getState().session.member.email).toBe('north@example.com');
    expect(useSettings.getState()).toMatchObject({
      unreadable: false,
      units: 'metric',
      limits: { grossLb: 105_500 },
      clearance: { bargeAirIn: 18 },
    });
    expect(useFleet.getState()).toMatchObject({
      hasPulled: true,
      unreadableEdits: 0,
      waiting: [{ op: 'upsert' }, { op: 'delete' }, { entity: 'barge' }],
      notices: [{ status: 'superseded', op: { payload: { tareLb: 34_100 } }, kept: { tareLb: 34_900 } }],
    });
    expect(truck('unit-7')).toMatchObject({ description: 'Unit 7', unitCount: 2, tareLb: 34_200 });
    expect(truck('starter-flatbed-48').maxPayloadLb).toBe(47_500);
    expect(truck('starter-flatbed-53').axles).toEqual({ trailerLimitLb: 40_000, trailerAxlesIn: 516 });
    expect([truck('starter-step-deck-53').axles, truck('starter-van-53')]).toEqual([undefined, undefined]);
    expect(useFleet.getState().barges[0].name).toBe('NH 140');
    await waitFor(() => expect(useLogo.getState().dataUri).toBe('data:image/png;base64,AAAA'));
  });

  test('is sent without erasing newer fields, and gains those that release 1 pulled and dropped', async () => {
    const { session } = useSession.getState();
    const { since } = releaseOne.stored['truckload/company/north/fleet/rows'].rows;
    // The server's rows are no later than the device's stamp, so a pull from that stamp would not bring them.
    const server = new MemoryRemote('north', () => Date.parse(since));
    backend.fleets.set('north', server);
    backend.sessions.set(session.token, session);
    goOnline();
    await syncFleet();

    expect(useFleet.getState()).toMatchObject({ waiting: [], failure: null });
    const { equipment, barges } = await server.pull(since);
    expect([...equipment, ...barges]).toMatchObject([
      { id: 'starter-flatbed-48', maxPayloadLb: 47_500, axles: { trailerLimitLb: 40_000 } },
      { id: 'starter-van-53', deleted: true },
      { name: 'NH 140' },
    ]);
    expect(truck('starter-step-deck-53').axles).toEqual({ trailerLimitLb: 40_000 });
  });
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
