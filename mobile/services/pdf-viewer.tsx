import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type NativePdf from 'react-native-pdf';

import { themedStyles } from '@/theme';

import type { PdfViewerProps } from './pdf';
import { writePdfCopy, type PdfCopy } from './pdf-copies';

const FIT_WIDTH = 0;

/** Throws where the native module is absent, as in Expo Go. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadViewer = (): typeof NativePdf => require('react-native-pdf').default;

/** Shows a local copy, since the library's own download would skip the token refresh and stay in the cache. */
export function PdfViewer({ pdf, label, fallback }: PdfViewerProps): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState<{ Viewer: typeof NativePdf; uri: string } | 'failed'>();

  useEffect(() => {
    const opening = Promise.resolve().then((): PdfCopy => {
      const Viewer = loadViewer();
      const copy = writePdfCopy(pdf);
      setShown({ Viewer, uri: copy.uri });
      return copy;
    });
    const opened = opening.catch(() => setShown('failed'));
    return () => void opened.then((copy) => copy?.remove());
  }, [pdf]);

  if (shown === 'failed') return fallback;
  return (
    <View aria-label={label} style={styles.page}>
      {shown && (
        <shown.Viewer
          source={{ uri: shown.uri }}
          trustAllCerts={false}
          fitPolicy={FIT_WIDTH}
          onError={() => setShown('failed')}
          style={styles.page}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
