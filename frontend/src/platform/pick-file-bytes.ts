import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function bytesOf({ uri }: Pick<DocumentPickerAsset, 'uri' | 'file'>): Promise<Uint8Array> {
  return new File(uri).bytes();
}
