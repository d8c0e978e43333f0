import { RECEIPT_MAX_BYTES, RECEIPT_MAX_EDGE, Refusal, type Words } from '@timecard/domain';

const FORMATS = ['jpeg', 'png', 'webp'];
const QUALITIES = [85, 65, 45, 25];

const refused = (code: string, words: Words, status?: number): Refusal =>
  new Refusal(code, words, { field: 'receiptImageId' }, status);

export const receiptTooHeavy = (): Refusal =>
  refused(
    'receipt_too_large',
    {
      en: 'The receipt image is larger than the limit of 1 MB.',
      sv: 'Kvittobilden är större än gränsen på 1 MB.',
    },
    413,
  );

const tooManyPixels = (): Refusal =>
  refused('receipt_too_large', {
    en: `The receipt image is larger than the limit of ${RECEIPT_MAX_EDGE} pixels a side.`,
    sv: `Kvittobilden är större än gränsen på ${RECEIPT_MAX_EDGE} bildpunkter per sida.`,
  });

function unreadable(): never {
  throw refused('receipt_unreadable', {
    en: 'The receipt is not a whole JPEG, PNG or WebP image. Scan it again.',
    sv: 'Kvittot är inte en hel JPEG-, PNG- eller WebP-bild. Skanna det igen.',
  });
}

/** The picture alone, as an upright JPEG. It is always drawn anew, so no position or other data comes along. */
export async function cleanReceipt(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // Each image is seen once.
  sharp.cache(false);
  if (upload.length === 0) unreadable();

  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (Math.max(width, height) > RECEIPT_MAX_EDGE) throw tooManyPixels();

  const picture = sharp(upload).autoOrient().flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    // Only decoding shows that a file is cut short.
    const image = await picture.jpeg({ quality }).toBuffer().catch(unreadable);
    if (image.length <= RECEIPT_MAX_BYTES) return image;
  }
  throw receiptTooHeavy();
}
