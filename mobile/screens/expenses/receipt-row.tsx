import { useEffect, useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';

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
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => undefined,
    );
  }, [uri]);
  return (
    <Image
      source={{ uri }}
      alt={t('expenses.receipt.title')}
      accessibilityLabel={t('expenses.receipt.title')}
      resizeMode="contain"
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
