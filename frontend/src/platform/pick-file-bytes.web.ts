import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOf({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(file ? await file.arrayBuffer() : []);
}

export function sizeOf(asset: DocumentPickerAsset): number {
  return asset.size ?? 0;
}
