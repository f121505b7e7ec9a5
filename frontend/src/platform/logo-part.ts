import type { PickedFile } from './pick-file';

/**
 * React Native's forms take a file as its address, in a Blob's place. Android refuses a part with no type,
 * and the backend goes by the content, so any type will do.
 */
export function logoPart({ uri }: PickedFile): Blob {
  return { uri, name: 'logo', type: 'application/octet-stream' } as unknown as Blob;
}
