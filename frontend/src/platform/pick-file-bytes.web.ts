import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOf({ file }: Pick<DocumentPickerAsset, 'uri' | 'file'>): Promise<Uint8Array> {
  return new Uint8Array(file ? await file.arrayBuffer() : []);
}
