import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';

import { readPicked, type PickedFile } from './pick-file';

/** Only iOS keeps its pictures where the file picker does not look. */
export const HAS_PHOTOS_APART: boolean = Platform.OS === 'ios';

/** Lets the user choose one picture from Photos, which asks for no permission; null if they cancel. */
export function pickPhoto(maxBytes: number): Promise<PickedFile | null> {
  return readPicked(maxBytes, async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // The camera's HEIC then comes as a JPEG. A PNG stays one, with its transparency.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const photo = assets?.[0];
    if (!photo) return undefined;
    return {
      uri: photo.uri,
      name: photo.fileName ?? 'Photo',
      size: photo.fileSize,
      mimeType: photo.mimeType,
    };
  });
}
