import { useEffect, useId, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Observable } from '@/services/observable';
import { themedStyles } from '@/theme';

interface Props {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

const DOUBLE_TAP_MS = 300;

/** Takes the second half of a double tap, which would land on whatever the first half opened. */
function TapShield(): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setIsUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const openLayers = new Observable<string[]>([]);

/** Whether a later layer lies over this one, as a dialog does over a sheet. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    openLayers.set([...openLayers.get(), id]);
    return () => openLayers.set(openLayers.get().filter((other) => other !== id));
  }, [id]);
  return useSyncExternalStore(openLayers.subscribe, () => openLayers.get().slice(0, -1).includes(id));
}

/** A layer over the whole app that dims what is behind it. */
export function Overlay({ label, placement, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const isCovered = useIsCovered();
  // A keyboard that is up already would hide it: only one that opens later is made room for.
  useEffect(() => Keyboard.dismiss(), []);
  const layer = (
    <View
      style={styles.scrim}
      aria-modal={Platform.OS === 'ios' || undefined}
      onAccessibilityEscape={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { justifyContent: placement }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      <TapShield key={label} />
    </View>
  );
  // iOS presents one Modal at a time and silently drops the next, such as a dialog over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered || undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
