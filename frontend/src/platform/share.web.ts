import { safeFileName } from './file-name';
import type { SharedFile } from './share-types';

/** The browser reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
