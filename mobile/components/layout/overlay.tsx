import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { themedStyles } from '@/theme';

interface Props {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole app that dims what is behind it. */
export function Overlay({ label, placement, onClose, children }: Props): ReactNode {
  const styles = useStyles();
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
    </View>
  );
  // iOS presents one Modal at a time and silently drops the next, such as a dialog over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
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
