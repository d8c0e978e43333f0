import { PDF_TYPE, type Pdf } from './pdf';

// Some browsers read the address a while after the click.
const DOWNLOAD_GRACE_MS = 30_000;

const fileOf = ({ name, bytes }: Pdf): File => new File([bytes], `${name}.pdf`, { type: PDF_TYPE });

export const canSharePdf = (): boolean =>
  navigator.canShare?.({ files: [fileOf({ name: 'any', bytes: new Uint8Array() })] }) ?? false;

export const sharePdf = (pdf: Pdf): Promise<void> =>
  navigator.share({ files: [fileOf(pdf)] }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });

export async function savePdf(pdf: Pdf): Promise<boolean> {
  const file = fileOf(pdf);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return true;
}
