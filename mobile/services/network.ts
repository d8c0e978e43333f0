import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** A hint only: it can stay "offline" after the background, so nothing waits for it. */
export function watchConnection(onChange: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
  return () => subscription.remove();
}

export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
