import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto` global for uuid to draw on, so the random bytes are passed in. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
