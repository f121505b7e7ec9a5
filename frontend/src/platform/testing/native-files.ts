import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where the picker and the printer write. On Android that is the host app's cache, not the project's. */
export const PRIVATE_CACHE = Platform.OS === 'android' ? 'file:///mock/host-cache/' : 'file:///mock/cache/';

export function putFile(uri: string, bytes: Uint8Array) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/**
 * Runs `work` under Expo Go's file permissions, as `FileSystemPath.checkPermission` applies them: a file in the
 * host's cache seems not to exist, and reading or deleting it fails. A `content:` address is always allowed.
 */
export async function asInExpoGo<T>(work: () => Promise<T>) {
  const native = Object.getPrototypeOf(File.prototype);
  const isAllowed = (file: File) => !file.uri.startsWith('file:///mock/host-cache/');
  const exists = Object.getOwnPropertyDescriptor(native, 'exists').get;
  const spies = [
    jest.spyOn(native, 'exists', 'get').mockImplementation(function () {
      return isAllowed(this) && exists.call(this);
    }),
    ...['bytes', 'delete'].map((name) => {
      const method = native[name];
      return jest.spyOn(native, name).mockImplementation(function () {
        if (!isAllowed(this)) throw new Error('Missing permission for accessing the file.');
        return method.call(this);
      });
    }),
  ];
  try {
    return await work();
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
