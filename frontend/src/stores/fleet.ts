import { BUILTIN_BARGES } from '@truckload/core/catalog';
import type { Barge } from '@truckload/core/model';
import { FleetSync, INITIAL_FLEET_STATE, type FleetEdit, type FleetState } from '@truckload/core/sync';
import { dequal } from 'dequal';
import { create } from 'zustand';

import { ApiError } from '@/api/api-error';
import { fleetApi } from '@/api/fleet';
import { newId } from '@/platform/ids';
import { onChanceToSync } from '@/platform/network';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { FleetStorage } from './fleet-storage';
import { followSession, withSession } from './session';
import { DeviceStorageError, onDevice } from './stored-record';

export interface Fleet extends Omit<FleetState, 'barges'> {
  /** The company's own, then the built-in ones. */
  barges: Barge[];
  /** Queued edits that are on the device but can't be read. */
  unreadableEdits: number;
}

const NO_FLEET: Fleet = { ...INITIAL_FLEET_STATE, barges: [...BUILTIN_BARGES], unreadableEdits: 0 };

export const useFleet = create<Fleet>(() => NO_FLEET);

/** What stopped the last sync; null after one that worked. */
export function syncTrouble({ failure }: Fleet): 'storage' | 'server-full' | 'offline' | null {
  if (failure === null) return null;
  if (failure instanceof DeviceStorageError) return 'storage';
  return failure instanceof ApiError && failure.kind === 'server-full' ? 'server-full' : 'offline';
}

let current: { sync: FleetSync; storage: FleetStorage } | null = null;

/** Never rejects: a failure shows in the store and is tried again. */
export async function syncFleet(): Promise<void> {
  await current?.sync.sync();
}

/** Resolves once the edit is saved on the device. If it rejects, nothing has changed. */
export async function editFleet(edit: FleetEdit): Promise<void> {
  if (!current) throw new Error('You are signed out.');
  await current.sync.edit(edit);
}

/** A colleague may have added or deleted one meanwhile, and that holds. */
export async function addMissingStarters(): Promise<void> {
  for (const starter of useFleet.getState().missingStarters) {
    await editFleet({
      entity: 'equipment',
      op: 'upsert',
      row: { ...starter, typical: true },
      onlyIfNew: true,
    });
  }
}

export async function dismissNotice(opId: string): Promise<void> {
  await current?.sync.dismissNotice(opId);
}

export async function discardUnreadableEdits(): Promise<void> {
  if (!current) return;
  await onDevice(current.storage.discardUnreadableEdits());
  useFleet.setState({ unreadableEdits: 0 });
}

/** A list that has not changed keeps its identity, so a sync makes no plan work itself out again. */
function publish(state: FleetState, unreadableEdits: number): void {
  const barges = [...state.barges, ...BUILTIN_BARGES];
  useFleet.setState((shown) => ({
    ...state,
    equipment: dequal(shown.equipment, state.equipment) ? shown.equipment : state.equipment,
    barges: dequal(shown.barges, barges) ? shown.barges : barges,
    unreadableEdits,
  }));
}

followSession(({ token, company }) => {
  const storage = new FleetStorage(company.id);
  const sync = new FleetSync({
    companyId: company.id,
    remote: {
      pull: (since, device) => withSession(() => fleetApi.pull(token, since, device), token),
      push: (ops) => withSession(() => fleetApi.push(token, ops), token),
    },
    storage: {
      read: async () => JSON.stringify(await onDevice(storage.read())),
      write: (text) => onDevice(storage.write(JSON.parse(text))),
    },
    now: Date.now,
    newId,
    schedule: (task, ms) => {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
    onChange: (state) => publish(state, storage.unreadableEdits),
  });
  current = { sync, storage };
  void sync.sync();
  return () => {
    sync.stop();
    current = null;
    useFleet.setState(NO_FLEET);
  };
});

onChanceToSync(() => void syncFleet());
onWriteFromAnotherTab((key) => {
  if (current && key.startsWith(current.storage.keyPrefix)) void syncFleet();
});
