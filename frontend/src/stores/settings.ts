import {
  clearanceSchema,
  DEFAULT_CLEARANCE,
  DEFAULT_LIMITS,
  limitsSchema,
  unitsSchema,
} from '@truckload/core/model';
import { inTurn } from '@truckload/core/sync';
import { z } from 'zod';
import { create } from 'zustand';

import { companyKey, readStored, writeStored } from '@/platform/storage';
import { onWriteFromAnotherTab } from '@/platform/storage-changes';

import { followSession } from './session';
import { onDevice } from './stored-record';

const settingsSchema = z.object({
  units: unitsSchema,
  clearance: clearanceSchema,
  limits: limitsSchema,
  /** Starter trucks whose offer was dismissed. */
  declinedStarterIds: z.array(z.string()).default([]),
});
const settingsRecordSchema = settingsSchema.extend({ version: z.literal(1) });
type Settings = z.infer<typeof settingsSchema>;

interface SettingsState extends Settings {
  ready: boolean;
  /** The stored settings could not be read, so these are the defaults. */
  unreadable: boolean;
}

const DEFAULTS: SettingsState = {
  units: 'imperial',
  clearance: DEFAULT_CLEARANCE,
  limits: DEFAULT_LIMITS,
  declinedStarterIds: [],
  ready: false,
  unreadable: false,
};

/** Kept per company, on this device. */
export const useSettings = create<SettingsState>(() => DEFAULTS);

const takeTurn = inTurn();
let currentKey: string | null = null;

function publish(key: string, state: Partial<SettingsState>): void {
  if (key === currentKey) useSettings.setState({ ready: true, unreadable: false, ...state });
}

function load(key: string): Promise<void> {
  return takeTurn(async () => {
    try {
      const stored = await readStored(key, settingsRecordSchema);
      publish(key, stored ? settingsSchema.parse(stored) : {});
    } catch {
      publish(key, { unreadable: true });
    }
  });
}

/** Rejects, and changes nothing, when the device can't save. */
export function saveSettings(change: Partial<Settings>): Promise<void> {
  const key = currentKey;
  return takeTurn(async () => {
    if (key === null || key !== currentKey) return;
    const settings = settingsSchema.parse({ ...useSettings.getState(), ...change });
    await onDevice(writeStored(key, { version: 1, ...settings }));
    publish(key, change);
  });
}

followSession(({ company }) => {
  currentKey = companyKey(company.id, 'settings');
  void load(currentKey);
  return () => {
    currentKey = null;
    useSettings.setState(DEFAULTS);
  };
});

onWriteFromAnotherTab((key) => {
  if (key === currentKey) void load(key);
});
