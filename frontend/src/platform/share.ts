import { File, Paths, type FileWriteOptions } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { safeFileName } from './file-name';
import type { SharedFile } from './share-types';

/** Opens the share sheet. Rejects with the reason when the file can't be written or shared. */
export async function shareFile(
  { name, mimeType, content }: SharedFile,
  options: FileWriteOptions = {},
): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error('This device does not allow sharing.');
  // The file stays in the cache, since the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, safeFileName(name));
  file.write(content, options);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
