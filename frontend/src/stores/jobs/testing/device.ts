import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';
import type { Equipment, Piece } from '@truckload/core/model';
import type { Session } from '@truckload/core/sync';

import { useFleet } from '../../fleet';
import { useSession } from '../../session';
import { useStacking } from '../../stacking/runs';
import { deleteJob, retrySaves, useJob, useJobList, type ReadyJob } from '..';

// The fleet is set by hand here, so nothing calls a backend.
jest.mock('../../fleet', () => ({ useFleet: jest.requireActual('zustand').create(() => ({})) }));

const OWN_FLATBED: Equipment = { ...STARTER_EQUIPMENT[0], id: 'own', ownership: 'own', unitCount: 2 };

export function piece(mark: string, changes: Partial<Piece> = {}): Piece {
  const size = { lengthIn: 120, widthIn: 96, heightIn: 48, weightLb: 30_000 };
  return { id: mark, mark, description: '', ...size, qty: 1, stackable: false, included: true, ...changes };
}

export function setOwnFlatbed(changes: Partial<Equipment> = {}) {
  const equipment = [{ ...OWN_FLATBED, ...changes }, ...STARTER_EQUIPMENT];
  useFleet.setState({ equipment, barges: BUILTIN_BARGES, ready: true, hasPulled: true } as never);
}

/** Does something, then waits for any run and for the writes behind it. */
export async function perform<T>(action: () => T | Promise<T>): Promise<T> {
  let result!: T;
  await act(async () => {
    result = await action();
    while (useStacking.getState().run) await new Promise((resolve) => setTimeout(resolve, 1));
    await retrySaves();
  });
  return result;
}

export async function listed() {
  const { result, unmount } = renderHook(useJobList);
  await waitFor(() => expect(result.current.status).toBe('ready'), { interval: 1 });
  unmount();
  return result.current;
}

export async function viewOf(id: string) {
  const { result, unmount } = renderHook(() => useJob(id));
  await waitFor(() => expect(result.current.status).not.toBe('loading'), { interval: 1 });
  unmount();
  return result.current;
}

export async function opened(id: string) {
  const view = await viewOf(id);
  expect(view.status).toBe('ready');
  return view as ReadyJob;
}

/** Drops all that is saved from memory, as a restart does, and reads the company's jobs from the store. */
export async function signInAs(companyId: string) {
  await act(async () => {
    useSession.setState({ session: null });
    useSession.setState({ session: { token: companyId, company: { id: companyId } } as Session });
  });
  return listed();
}

export async function startWithEmptyDevice() {
  await AsyncStorage.clear();
  setOwnFlatbed();
  for (const { id } of (await signInAs('ours')).jobs) await perform(() => deleteJob(id));
}
