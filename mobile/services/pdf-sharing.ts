import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { PDF_TYPE, type Pdf } from './pdf';
import { writePdfCopy } from './pdf-copies';

// iOS's and Android's codes for a folder picker that was closed.
const PICKER_CLOSED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export const canSharePdf = (): boolean => true;

/** The copy stays until `removePdfCopies`: on Android, the other app may read it after this resolves. */
export async function sharePdf(pdf: Pdf): Promise<void> {
  await shareAsync(writePdfCopy(pdf).uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf' });
}

/** Saves it in a folder of the person's choice. False if they choose none. */
export async function savePdf({ name, bytes }: Pdf): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!PICKER_CLOSED.includes(error.code ?? '')) throw error;
  });
  if (!folder) return false;
  // Android finds a free name by itself, but iOS refuses one that is taken.
  const taken = folder.list().map((item) => item.name);
  let free = `${name}.pdf`;
  for (let copy = 2; taken.includes(free); copy++) free = `${name}-${copy}.pdf`;
  folder.createFile(free, PDF_TYPE).write(bytes);
  return true;
}
