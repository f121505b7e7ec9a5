import { File } from 'expo-file-system';
import NativePrint from 'expo-print/build/ExponentPrint';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';

import { PRIVATE_CACHE, putFile } from './native-files';

export const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46]);
export const PRINTED_URI = `${PRIVATE_CACHE}Print/printed.pdf`;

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
  const printToFileAsync = jest.fn(async (options: { html: string; base64?: boolean }) => {
    putFile(PRINTED_URI, PDF_BYTES);
    const base64 = options.base64 ? Buffer.from(PDF_BYTES).toString('base64') : null;
    return { uri: PRINTED_URI, numberOfPages: 1, base64 };
  });
  const print = jest.fn(async (_options: { html: string }) => {});

  Object.assign(NativeSharing, { shareAsync });
  Object.assign(NativePrint, { print, printToFileAsync });
  return { shared, shareAsync, print, printToFileAsync };
}
