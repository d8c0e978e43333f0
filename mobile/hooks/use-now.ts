import { MINUTE_MS, toInstant, type Instant } from '@timecard/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { watchForeground } from '@/services/network';

/** The present, rounded down to the step. The component redraws once a step. */
export function useNow(stepMs: number = MINUTE_MS): Instant {
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
        onTick();
      };
      tick();
      // Timers stop in the background.
      const stopWatching = watchForeground(onTick);
      return () => {
        clearTimeout(timer);
        stopWatching();
      };
    },
    [stepMs],
  );
  return useSyncExternalStore(subscribe, () => toInstant(Date.now() - (Date.now() % stepMs)));
}
