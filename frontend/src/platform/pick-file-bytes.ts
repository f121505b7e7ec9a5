import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function bytesOf(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(asset.uri).bytes();
}

/** Some Android providers report no size, but the picker's copy in the cache always has one. */
export function sizeOf(asset: DocumentPickerAsset): number {
  return asset.size ?? new File(asset.uri).size;
}
