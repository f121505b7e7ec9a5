import { pickFile, type PickedFile } from './pick-file';

/** A browser's file picker offers the photos too. */
export const HAS_PHOTOS_APART: boolean = false;

export function pickPhoto(maxBytes: number): Promise<PickedFile | null> {
  return pickFile(['image'], maxBytes);
}
