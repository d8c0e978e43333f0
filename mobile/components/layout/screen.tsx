import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_COLUMN, SPACE, themedStyles } from '@/theme';

import { useBottomBarLayout } from '../toast-clearance';
import { Header, type HeaderProps } from './header';
import { ScrollArea } from './scroll-area';

export interface ScreenProps extends HeaderProps {
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself or fills the screen. It then has no padding. */
  scroll?: boolean;
  /** Turns on pull to refresh. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

function Footer({ bottomInset, children }: { bottomInset: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View onLayout={useBottomBarLayout()} style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerColumn}>{children}</View>
    </View>
  );
}

/** The frame of every screen. Outside the tabs it has a back arrow. */
export function Screen({ footer, scroll = true, onRefresh, children, ...header }: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = navigation.getState()?.type === 'tab';
  const bottomInset = inTabs ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <Header {...header} onBack={inTabs ? undefined : () => navigation.goBack()} />
      <View role="main" style={styles.fill}>
        {scroll ? (
          <ScrollArea onRefresh={onRefresh} bottomInset={bodyInset}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, { paddingBottom: bodyInset }]}>{children}</View>
        )}
        {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerColumn: { ...PAGE_COLUMN, gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
}));
