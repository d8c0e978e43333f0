import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Observable } from '@/services/observable';

const barsInView = new Set<{ current: number }>();
const clearance = new Observable(0);

const addUp = (): void => clearance.set([...barsInView].reduce((sum, { current }) => sum + current, 0));

/** The height of the bars at the bottom of the screen, which a toast stays above. */
export const useToastClearance = (): number => useSyncExternalStore(clearance.subscribe, clearance.get);

/** The `onLayout` of such a bar. It counts while its screen is in front. */
export function useBottomBarLayout(): (event: LayoutChangeEvent) => void {
  const height = useRef(0);
  useFocusEffect(
    useCallback(() => {
      barsInView.add(height);
      addUp();
      return () => {
        barsInView.delete(height);
        addUp();
      };
    }, []),
  );
  return ({ nativeEvent: { layout } }) => {
    // A browser reports a screen that is out of sight as having no size.
    height.current = layout.height || height.current;
    addUp();
  };
}
