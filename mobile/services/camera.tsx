import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';

export type CameraState = 'asking' | 'starting' | 'ready' | 'denied' | 'unavailable';

interface CameraHandle {
  state: CameraState;
  /** Fills its parent. Null while there is nothing to show. */
  viewfinder: ReactNode;
  /** Resolves to the picture's address in the cache. */
  takePicture: () => Promise<string>;
}

/** A browser's settings can't be opened from a page. */
export const openCameraSettings = Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();

const WARM_UP_TRIES = 20;
const WARM_UP_STEP_MS = 100;

async function pictureFrom(view: CameraView, triesLeft: number = WARM_UP_TRIES): Promise<string> {
  try {
    return (await view.takePictureAsync()).uri;
  } catch (error) {
    // A browser's camera says that it is ready before its first frame has come.
    if (triesLeft === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_STEP_MS));
    return pictureFrom(view, triesLeft - 1);
  }
}

/** Asks for the back camera as it mounts. */
export function useCamera(): CameraHandle {
  const [state, setState] = useState<CameraState>('asking');
  const view = useRef<CameraView>(null);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setState(granted ? 'starting' : 'denied'),
      () => setState('unavailable'),
    );
  }, []);

  // It may have been allowed in the phone's settings meanwhile.
  useEffect(() => {
    if (state !== 'denied') return;
    const listener = AppState.addEventListener('change', () =>
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setState('starting'),
        () => undefined,
      ),
    );
    return () => listener.remove();
  }, [state]);

  return {
    state,
    takePicture: () => pictureFrom(view.current!),
    viewfinder: (state === 'starting' || state === 'ready') && (
      <CameraView
        ref={view}
        facing="back"
        onCameraReady={() => setState((before) => (before === 'starting' ? 'ready' : before))}
        onMountError={() => setState('unavailable')}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
