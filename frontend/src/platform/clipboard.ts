import * as Clipboard from 'expo-clipboard';

/**
 * The clipboard's text, or null when there is none or reading is not allowed. The two cannot be told
 * apart: iOS answers a refused paste with empty text, where a browser throws.
 */
export async function readClipboard(): Promise<string | null> {
  return (await Clipboard.getStringAsync().catch(() => null)) || null;
}

/** Whether the text reached the clipboard. */
export function copyToClipboard(text: string): Promise<boolean> {
  return Clipboard.setStringAsync(text).catch(() => false);
}
