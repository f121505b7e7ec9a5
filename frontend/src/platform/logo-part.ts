import { File, Paths } from 'expo-file-system';

import type { PickedFile } from './pick-file';

/** Android takes an upload's length from what can be read at once, which from a cloud drive may be nothing. */
function localAddress({ uri, bytes }: PickedFile): string {
  if (uri.startsWith('file:')) return uri;
  const copy = new File(Paths.cache, 'logo-upload');
  copy.write(bytes);
  return copy.uri;
}

/**
 * React Native's forms take a file as its address, in a Blob's place. Android refuses a part with no type,
 * and the backend goes by the content, so any type will do.
 */
export function logoPart(file: PickedFile): Blob {
  return { uri: localAddress(file), name: 'logo', type: 'application/octet-stream' } as unknown as Blob;
}
