import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import { CARD_SHADOW } from '@/theme';

GlobalWorkerOptions.workerSrc = workerUrl;

// Twice what the screen shows stays sharp when zoomed into.
const OVERSAMPLING = 2;
const MAX_CANVAS_WIDTH = 2000;

async function drawn(page: PDFPageProxy, width: number): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  Object.assign(canvas.style, { width: '100%', boxShadow: CARD_SHADOW });
  await page.render({ canvas, viewport }).promise;
  // A screen reader reads the text inside a canvas.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}

export async function drawPages(bytes: Uint8Array, into: HTMLElement, signal: AbortSignal): Promise<void> {
  const shownWidth = into.clientWidth || window.innerWidth;
  const width = Math.min(MAX_CANVAS_WIDTH, shownWidth * window.devicePixelRatio * OVERSAMPLING);
  // pdf.js takes over the buffer that it is given.
  const loading = getDocument({ data: bytes.slice(), isEvalSupported: false, verbosity: 0 });
  try {
    const pdf = await loading.promise;
    for (let number = 1; number <= pdf.numPages; number++) {
      const canvas = await drawn(await pdf.getPage(number), width);
      if (signal.aborted) return;
      into.append(canvas);
    }
  } finally {
    await loading.destroy();
  }
}
