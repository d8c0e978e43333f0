import { MINUTE_MS, toInstant, type Instant } from '@timecard/domain';
import { useSyncExternalStore } from 'react';

import { watchForeground } from '@/services/network';

interface Ticker {
  subscribe: (onTick: () => void) => () => void;
  get: () => Instant;
}

/** One timer for all who follow the same step, running while anyone does. */
function tickerOf(stepMs: number): Ticker {
  const listeners = new Set<() => void>();
  let last = { ms: NaN, instant: '' };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;

  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
    listeners.forEach((listener) => listener());
  }
  return {
    subscribe(listener) {
      if (listeners.size === 0) {
        tick();
        // Timers stop in the background.
        stopWatching = watchForeground(tick);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearTimeout(timer);
        stopWatching?.();
      };
    },
    get() {
      const ms = Math.floor(Date.now() / stepMs) * stepMs;
      if (ms !== last.ms) last = { ms, instant: toInstant(ms) };
      return last.instant;
    },
  };
}

const TICKERS = { minute: tickerOf(MINUTE_MS), second: tickerOf(1000) };

/** The present, rounded down to the step. The component redraws once a step. */
export function useNow(step: keyof typeof TICKERS = 'minute'): Instant {
  const { subscribe, get } = TICKERS[step];
  return useSyncExternalStore(subscribe, get);
}
