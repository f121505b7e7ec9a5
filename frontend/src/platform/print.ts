import { PAGE_MARGIN_PT } from '@truckload/core/documents';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { shareFile } from './share';
import type { PaperDocument } from './share-types';

/** A phone can share a PDF file as well as print; a browser has only its print dialog. */
export const CAN_SHARE_PDF: boolean = true;

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** The page is US Letter, the library's default. */
const LAYOUT = {
  // Only iOS reads these.
  margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
  // Android's web view would otherwise scale the text by the phone's font size.
  textZoom: 100,
};

/** Makes a PDF and opens the share sheet. */
export async function sharePdf({ name, html }: PaperDocument): Promise<void> {
  // Expo Go on Android lets a project neither read nor see the printer's own file.
  const { uri, base64 } = await printToFileAsync({ html, ...LAYOUT, base64: true });
  const printed = new File(uri);
  if (printed.exists) printed.delete();
  if (!base64) throw new Error('The device made an empty PDF.');
  await shareFile(
    { name: `${name}.pdf`, mimeType: 'application/pdf', content: base64 },
    { encoding: 'base64' },
  );
}

/** Opens the print dialog. Closing it is not a failure. */
export async function printDocument({ html }: PaperDocument): Promise<void> {
  try {
    await printAsync({ html, ...LAYOUT });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error;
  }
}
