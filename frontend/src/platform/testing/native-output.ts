import { File, Paths } from 'expo-file-system';
import NativePrint from 'expo-print/build/ExponentPrint';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';

export const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);

/**
 * Stands in for the native halves of expo-print and expo-sharing, so that the libraries' own JavaScript runs.
 * It refuses what their Swift and Kotlin refuse: an address that is not a local file, or that Java can't parse.
 */
export function fakeNativeOutput() {
  const shared: { name: string; bytes: Uint8Array; options: object }[] = [];
  const shareAsync = jest.fn(async (url: string, options: object) => {
    if (!/^file:\/\/\/[\w\-.~%/!$&'()*+,;=:@]+$/.test(url)) throw new Error(`Not a local file URI: ${url}`);
    const file = new File(url);
    shared.push({ name: decodeURIComponent(url.split('/').pop()), bytes: await file.bytes(), options });
  });
  const printToFileAsync = jest.fn(async (_options: { html: string }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(PDF_BYTES);
    return { uri: file.uri, numberOfPages: 1 };
  });
  const print = jest.fn(async (_options: { html: string }) => {});

  Object.assign(NativeSharing, { shareAsync });
  Object.assign(NativePrint, { print, printToFileAsync });
  return { shared, shareAsync, print, printToFileAsync };
}
