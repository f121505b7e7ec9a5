import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

/**
 * The clipboard's text, or null when there is none or reading is not allowed. The two cannot be told
 * apart: iOS answers a refused paste with empty text, where a browser throws.
 */
export async function readClipboard(): Promise<string | null> {
  return (await Clipboard.getStringAsync().catch(() => null)) || null;
}

/** Whether the text reached the clipboard. */
export async function copyToClipboard(text: string): Promise<boolean> {
  try {
    if (Platform.OS !== 'web') return await Clipboard.setStringAsync(text);
    // Where a browser refuses, as over plain HTTP, the library copies nothing from inside a sheet and says it did.
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}
