import { formatNumber } from '@truckload/core/model';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

import { bytesOf } from './pick-file-bytes';

export type FileKind = 'list' | 'image' | 'job';

export interface PickedFile {
  name: string;
  mimeType: string | null;
  /** A file in the cache on iOS, a provider's `content:` address on Android, or a blob in a browser. */
  uri: string;
  bytes: Uint8Array;
}

/** Its message is fit to show. */
export class PickFileError extends Error {
  constructor(
    readonly reason: 'too-large' | 'denied',
    message: string,
  ) {
    super(message);
  }
}

/** Both phones reject with this code when a second tap comes while the picker is opening. */
const ALREADY_OPEN = 'ERR_PICKING_IN_PROGRESS';

const BYTES_PER_MB = 1024 * 1024;

const MIME_TYPES: Record<FileKind, string[]> = {
  // Android's providers label a .csv in many ways, and the picker greys out whatever is not listed.
  list: [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.ms-excel.sheet.macroenabled.12',
    'application/vnd.ms-excel',
    'application/csv',
    'application/octet-stream',
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
  ],
  image: ['image/png', 'image/jpeg'],
  job: ['application/json', 'application/octet-stream'],
};

const EXTENSIONS: Record<FileKind, string[]> = {
  list: ['.xlsx', '.xlsm', '.xls', '.csv', '.tsv', '.txt'],
  image: ['.png', '.jpg', '.jpeg'],
  job: ['.json'],
};

/** Lets the user choose one file; null if they cancel. */
export function pickFile(kinds: FileKind[], maxBytes: number): Promise<PickedFile | null> {
  const filters = Platform.OS === 'web' ? EXTENSIONS : MIME_TYPES;
  return readPicked(maxBytes, async () => {
    const { assets } = await getDocumentAsync({
      type: kinds.flatMap((kind) => filters[kind]),
      base64: false,
      // Android's copy would lie outside the folders that Expo Go lets a project read.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    return assets?.[0];
  });
}

function refuseOver(maxBytes: number, size: number): void {
  if (size <= maxBytes) return;
  throw new PickFileError(
    'too-large',
    `The file is larger than ${formatNumber(maxBytes / BYTES_PER_MB)} MB.`,
  );
}

/** Reads what a picker gives. A file over `maxBytes` is refused, and unread if its size is known. */
export async function readPicked(
  maxBytes: number,
  pick: () => Promise<Omit<DocumentPickerAsset, 'lastModified'> | undefined>,
): Promise<PickedFile | null> {
  try {
    const asset = await pick();
    if (!asset) return null;
    refuseOver(maxBytes, asset.size ?? 0);
    const bytes = await bytesOf(asset);
    // Some Android providers report no size.
    refuseOver(maxBytes, bytes.length);
    return { name: asset.name, mimeType: asset.mimeType ?? null, uri: asset.uri, bytes };
  } catch (error) {
    if (error instanceof PickFileError) throw error;
    if ((error as { code?: string }).code === ALREADY_OPEN) return null;
    throw new PickFileError(
      'denied',
      'The device did not let the app open the file. Allow access to files in its settings, or copy the file onto the device.',
    );
  }
}
