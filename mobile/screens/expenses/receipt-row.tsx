import { useState, type ReactNode } from 'react';
import { Image, View, type ImageLoadEvent } from 'react-native';

import { Icon, IconBadge, QueryState, Sheet, Tappable, Text } from '@/components';
import type { Receipt } from '@/features/expenses/claim-actions';
import { useReceiptUri } from '@/features/expenses/hooks';
import { useT } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const THUMBNAIL = 56;

/** As wide as there is room for, so that a long receipt scrolls and stays readable. */
function WholeReceipt({ uri }: { uri: string }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const fit = (width: number, height: number): void => setAspectRatio(width / height);
  // Android's `getSize` takes no `data:` address, and a browser's load event gives no size.
  const onLoad = ({ nativeEvent: { source } }: ImageLoadEvent): void =>
    source ? fit(source.width, source.height) : Image.getSize(uri, fit, () => undefined);
  return (
    <Image
      source={{ uri }}
      alt={t('expenses.receipt.title')}
      accessibilityLabel={t('expenses.receipt.title')}
      resizeMode="contain"
      onLoad={onLoad}
      style={[styles.whole, { aspectRatio }]}
    />
  );
}

/** A small picture of the receipt, which opens a large one. */
export function ReceiptRow({ receipt }: { receipt: NonNullable<Receipt> }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const image = useReceiptUri(receipt);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={t('expenses.receipt.view')} onPress={() => setOpen(true)} style={styles.row}>
        <View aria-hidden>
          {image.data ? (
            <Image source={{ uri: image.data }} style={styles.thumbnail} />
          ) : (
            <IconBadge name="receipt" size={THUMBNAIL} />
          )}
        </View>
        <Text variant="strong" style={styles.words}>
          {t('expenses.receipt.view')}
        </Text>
        <Icon name="chevronRight" color="muted" />
      </Tappable>
      {open && (
        <Sheet title={t('expenses.receipt.title')} onClose={() => setOpen(false)}>
          <QueryState query={image}>{(uri) => <WholeReceipt uri={uri} />}</QueryState>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  words: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  whole: { width: '100%', borderRadius: RADIUS.control },
}));
