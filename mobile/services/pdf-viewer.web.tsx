import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useT } from '@/i18n';
import { PAGE_COLUMN, SPACE, useTheme } from '@/theme';

import type { PdfViewerProps } from './pdf';

const SCROLLER: CSSProperties = { flex: '1 1 0', overflow: 'auto', padding: SPACE.lg };
const PAGES: CSSProperties = {
  display: 'grid',
  gap: SPACE.lg,
  maxWidth: PAGE_COLUMN.maxWidth,
  margin: 'auto',
};

/** Draws the pages itself, since a phone's browser shows no PDF inside a page. */
export function PdfViewer({ pdf, label, fallback }: PdfViewerProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const pages = useRef<HTMLDivElement>(null);
  const [state, setState] = useState<'drawing' | 'drawn' | 'failed'>('drawing');

  useEffect(() => {
    const closing = new AbortController();
    import('./pdf-pages.web')
      .then(({ drawPages }) => drawPages(pdf.bytes, pages.current!, closing.signal))
      .then(
        () => setState('drawn'),
        () => setState('failed'),
      );
    return () => closing.abort();
  }, [pdf]);

  if (state === 'failed') return fallback;
  return (
    <div role="document" aria-label={label} tabIndex={0} style={SCROLLER}>
      <div ref={pages} style={PAGES} />
      {state === 'drawing' && (
        <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.tones.primary.ink} />
      )}
    </div>
  );
}
