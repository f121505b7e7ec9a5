import { json, network, type NativeRequest, type Reply } from '@/api/testing/native-network';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { MemoryRemote, type Session } from '@truckload/core/sync';

import { editFleet, syncFleet, useFleet } from '../fleet';
import { signIn, useSession } from '../session';
import { useSettings } from '../settings';
import { restoreSession } from '../start-stores';

export const mockFiles = new Map<string, string>();
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    path: string;
    constructor(...parts: string[]) {
      this.path = parts.join('/');
    }
    get exists() {
      return mockFiles.has(this.path);
    }
    text = async () => mockFiles.get(this.path);
    write = (text: string) => mockFiles.set(this.path, text);
  },
}));

/** A small stand-in for the backend. An account's company is the part of its e-mail before the @. */
export const backend = {
  sessions: new Map<string, Session>(),
  fleets: new Map<string, MemoryRemote>(),
  /** By company: the picture in base64, which is also what tells one address from the next. */
  logos: new Map<string, string>(),

  fleetOf(companyId: string) {
    if (!this.fleets.has(companyId)) this.fleets.set(companyId, new MemoryRemote(companyId, Date.now));
    return this.fleets.get(companyId);
  },

  async answer({ url, headers, data }: NativeRequest): Promise<Reply> {
    const { pathname, searchParams } = new URL(url);
    const body = data.string && JSON.parse(data.string);
    if (pathname === '/auth/login') return json(200, logIn(body.email));

    const session = backend.sessions.get(headers.authorization?.replace('Bearer ', ''));
    if (!session) return json(401, { message: 'Sign in again.' });
    const { id } = session.company;
    const logo = backend.logos.get(id);
    switch (pathname) {
      case '/auth/session':
        return json(200, {
          ...session,
          company: { ...session.company, logoUrl: logo ? `/company/logo?v=${logo}` : null },
        });
      case '/auth/logout':
        backend.sessions.delete(session.token);
        return { status: 204 };
      case '/company/logo':
        return { status: 200, type: 'image/png', body: logo };
      case '/fleet':
        return json(
          200,
          await backend.fleetOf(id).pull(searchParams.get('since'), searchParams.get('device')),
        );
      case '/sync':
        return json(200, await backend.fleetOf(id).push(body));
      default:
        return json(404, { message: 'No such call.' });
    }
  },
};

let tokenCount = 0;
function logIn(email: string): Session {
  const [id] = email.split('@');
  const session = {
    token: `token-${++tokenCount}`,
    company: { id, name: `${id} haulage`, logoUrl: null, createdAt: '2027-01-06T09:00:00.000Z' },
    member: { id: `${id}-admin`, companyId: id, email, isAdmin: true },
  };
  backend.sessions.set(session.token, session);
  return session;
}

export function goOffline() {
  network.answer = () => 'offline';
}

export function goOnline() {
  network.answer = backend.answer;
}

function closeApp() {
  useSession.setState({ status: 'restoring', session: null, ended: null });
}

function storesReady() {
  return waitFor(
    () => expect([useFleet.getState().ready, useSettings.getState().ready]).toEqual([true, true]),
    { interval: 1 },
  );
}

/** Forgets what is in memory, and starts again from what the device holds. */
export async function relaunch() {
  closeApp();
  await restoreSession();
  if (useSession.getState().session) await storesReady();
}

export async function signInTo(companyId: string) {
  await signIn({ email: `${companyId}@example.com`, password: 'lowboy-on-the-ramp' });
  await storesReady();
  await syncFleet();
}

function ownTruck(id: string) {
  return { ...STARTER_EQUIPMENT[0], id, description: id, ownership: 'own' as const, unitCount: 1 };
}

export async function addTruck(id: string) {
  await editFleet({ entity: 'equipment', op: 'upsert', row: ownTruck(id) });
  await syncFleet();
}

export function ownTruckIds(equipment = useFleet.getState().equipment) {
  return equipment.filter(({ ownership }) => ownership === 'own').map(({ id }) => id);
}

export function failNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  [mockFiles, backend.sessions, backend.fleets, backend.logos].forEach((map) => map.clear());
  goOnline();
  await relaunch();
  network.requests = [];
});

afterEach(closeApp);

export { json, network };
