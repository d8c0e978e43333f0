import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CARD_SHADOW, SPACE, type Tone } from '@/theme';

import { Notice } from './notice';
import { useToastClearance } from './toast-clearance';

/** A passing word that something is done. What must be read or acted on belongs in a `Notice`. */
export function showToast(message: string, tone: Tone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'notice', text1: message, props: { tone } });
}

const LAYOUTS: ToastConfig = {
  notice: ({ text1, isVisible, props }) => (
    <View role="status" style={styles.place}>
      {isVisible && (
        <View style={styles.raised}>
          <Notice tone={(props as { tone: Tone }).tone} message={text1} />
        </View>
      )}
    </View>
  ),
};

const TOAST = (
  <Toast config={LAYOUTS} type="notice" position="bottom" swipeable={false} bottomOffset={SPACE.md} />
);

export function ToastHost(): ReactNode {
  const bottom = Math.max(useSafeAreaInsets().bottom, useToastClearance());
  return <View style={[styles.layer, { bottom }]}>{TOAST}</View>;
}

const styles = StyleSheet.create({
  // Taps go through a toast, so it never stands in the way of a button.
  layer: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  place: { width: '100%', maxWidth: 420, paddingHorizontal: SPACE.lg, pointerEvents: 'none' },
  raised: { borderRadius: SPACE.md, boxShadow: CARD_SHADOW },
});
