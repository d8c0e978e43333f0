import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/hooks/use-entrance';
import { useT } from '@/i18n';
import { PAGE_COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

import { IconButton } from './button';
import { Overlay } from './layout/overlay';
import { ScrollArea } from './layout/scroll-area';
import { Text } from './text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel from the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(48);
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <Animated.View
        style={[styles.sheet, { marginTop: insets.top + SPACE.xl, paddingBottom: insets.bottom }, entrance]}
      >
        <View style={styles.top}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollArea>{children}</ScrollArea>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    ...PAGE_COLUMN,
    flexShrink: 1,
    backgroundColor: colors.page,
    // In the dark theme the dimmed page behind it has nearly the same colour.
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1 },
}));
