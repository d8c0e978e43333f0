import type { ReactNode } from 'react';

export const PDF_TYPE = 'application/pdf';

export interface Pdf {
  /** The file's name, without `.pdf`. */
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PdfViewerProps {
  pdf: Pdf;
  label: string;
  /** Shown where the PDF can't be. */
  fallback: ReactNode;
}
