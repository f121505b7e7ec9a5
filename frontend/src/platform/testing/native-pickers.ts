import NativeDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import NativeImagePicker from 'expo-image-picker/src/ExponentImagePicker';
import { Platform } from 'react-native';

import { PRIVATE_CACHE, putFile } from './native-files';

const PROVIDER_URI = 'content://com.example.drive/document/acc%3D1%3Bdoc%3D7';

export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const HEIC_BYTES = new Uint8Array([0x66, 0x74, 0x79, 0x70]);

/** Stands in for the native half of expo-document-picker, whose user picks this file. */
export function offerDocument(name: string, bytes: Uint8Array, size: number | null = bytes.length) {
  NativeDocumentPicker.getDocumentAsync = async ({ copyToCacheDirectory }) => {
    const original = Platform.OS === 'android' ? PROVIDER_URI : 'file:///elsewhere/original';
    const uri = copyToCacheDirectory ? `${PRIVATE_CACHE}DocumentPicker/copy` : original;
    // iOS ends its leave to read the original before it answers.
    if (uri !== 'file:///elsewhere/original') putFile(uri, bytes);
    return { canceled: false, assets: [{ name, uri, size }] };
  };
}

/** Stands in for the native half of expo-image-picker on iOS, whose user picks a photo from the camera. */
export function offerCameraPhoto() {
  NativeImagePicker.launchImageLibraryAsync = async ({ preferredAssetRepresentationMode }) => {
    const bytes = preferredAssetRepresentationMode === 'compatible' ? JPEG_BYTES : HEIC_BYTES;
    const uri = `${PRIVATE_CACHE}ImagePicker/photo`;
    putFile(uri, bytes);
    return { canceled: false, assets: [{ uri, fileName: null, fileSize: bytes.length }] };
  };
}
