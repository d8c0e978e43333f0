import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Tappable, Text } from '@/components';
import { useSendingStalled, useUnsentItems } from '@/features/queue/hooks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useT } from '@/i18n';
import { PAGE_COLUMN, SPACE, useTheme } from '@/theme';

// Online, every action is unsent for a moment, and one with a position waits up to 4 s for it.
const PATIENCE_MS = 5000;

/** Whether something has been true, without a break, for a while. */
function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(setLasted, PATIENCE_MS, true);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return lasted;
}

/** Sits on the tab bar, where its coming and going never moves the clock button. */
export function UnsentBanner({ onPress }: { onPress: () => void }): ReactNode {
  const t = useT();
  const { tones } = useTheme().colors;
  const items = useUnsentItems();
  const stalled = useSendingStalled();
  const slow = useLasting(items.length > 0);
  const refused = items.filter(({ refusal }) => refusal).length;
  const visible = items.length > 0 && (refused > 0 || stalled || slow);

  const tone = refused > 0 ? 'danger' : 'warning';
  const cause =
    refused > 0
      ? t('unsent.refusedCount', { count: refused })
      : t(stalled ? 'unsent.waitingForConnection' : 'unsent.sending');
  useAnnouncement(visible ? `${t('unsent.title')}. ${cause}` : undefined);

  return (
    <View role="status" style={{ backgroundColor: tones[tone].tint }}>
      {visible && (
        <Tappable onPress={onPress} style={styles.banner}>
          <Icon name={refused > 0 ? 'alert' : 'unsent'} color={tone} size={20} />
          <Row style={styles.words}>
            <Text variant="label" color={tone} maxFontSizeMultiplier={1.4}>
              {t('unsent.count', { count: items.length })}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
              {cause}
            </Text>
          </Row>
          <Icon name="chevronRight" color={tone} size={20} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  words: { flex: 1, rowGap: 0 },
});
