import { createContext, useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  RefreshControl,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
} from 'react-native';

import { PAGE_COLUMN, SPACE, useTheme } from '@/theme';

type Reveal = (target: Pick<HostInstance, 'measureLayout'> | null, options?: { animated: boolean }) => void;

const RevealContext = createContext<Reveal>(() => undefined);

/** Scrolls the surrounding screen or sheet so that a view stands near its top. */
export const useReveal = (): Reveal => useContext(RevealContext);

// Leaves a field's label, and a little of what comes before, in view.
const ROOM_ABOVE = 56;

// A keyboard must be able to scroll a page that has nothing else to focus.
const FOCUSABLE_IN_BROWSER = process.env.EXPO_OS === 'web' ? ({ tabIndex: 0 } as const) : null;

interface Props {
  onRefresh?: () => unknown;
  bottomInset?: number;
  children: ReactNode;
}

export function ScrollArea({ onRefresh, bottomInset = 0, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [refreshing, setRefreshing] = useState(false);
  const { ink } = useTheme().colors.tones.primary;

  const reveal = useCallback<Reveal>((target, options) => {
    if (!content.current) return;
    target?.measureLayout(
      content.current,
      (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE), ...options }),
      // It belongs to another screen.
      () => undefined,
    );
  }, []);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput()),
    );
    return () => listener.remove();
  }, [reveal]);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  };

  return (
    <ScrollView
      ref={scroller}
      {...FOCUSABLE_IN_BROWSER}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={ink} colors={[ink]} />
        )
      }
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: SPACE.xl + bottomInset }]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...PAGE_COLUMN, flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
});
