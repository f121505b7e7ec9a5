import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// Every call here rejects when the device's store fails, and its caller shows that.

/** For what belongs to the device itself, such as the session. */
export function deviceKey(name: string): string {
  return `truckload/${name}`;
}

/** Everything else is kept per company, so that another company signing in sees none of it. */
export function companyKey(companyId: string, name: string): string {
  return deviceKey(`company/${encodeURIComponent(companyId)}/${name}`);
}

export function readText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Android stores a larger value without complaint, and then cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

export class TooLargeError extends Error {}

export async function writeText(key: string, text: string): Promise<void> {
  // A character of a string takes at most three bytes.
  if (text.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new TooLargeError('It is over the 2 MB that the device keeps in one record.');
  }
  await AsyncStorage.setItem(key, text);
}

/** Null when nothing is stored. Rejects when what is stored does not match the schema. */
export async function readStored<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await readText(key);
  return text === null ? null : schema.parse(JSON.parse(text));
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return writeText(key, JSON.stringify(value));
}

export function removeStored(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function keysStartingWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
