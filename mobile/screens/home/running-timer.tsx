import { formatDuration, twoDigits, type Instant } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Text } from '@/components';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/i18n';

const SECOND_MS = 1000;

const stopwatchText = (seconds: number): string =>
  `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;

/** The only thing in the app that is redrawn every second. */
export function RunningTimer({ since }: { since: Instant }): ReactNode {
  const t = useT();
  const now = useNow('second');
  const seconds = Math.max(0, Math.ceil((Date.parse(now) - Date.parse(since)) / SECOND_MS));
  return (
    <Text
      role="timer"
      aria-label={t('home.elapsed', { duration: formatDuration(Math.floor(seconds / 60)) })}
      variant="display"
      numeric
    >
      {stopwatchText(seconds)}
    </Text>
  );
}

export const StoppedTimer = (): ReactNode => (
  <Text aria-hidden variant="display" color="muted" numeric>
    {stopwatchText(0)}
  </Text>
);
