import { formatOffset } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Text } from '@/components';
import { useNow } from '@/hooks/use-now';
import { useT } from '@/i18n';

import { useCalendar, useSettings } from './hooks';

/** Says whose time is shown, but only while the phone's own clock shows another. */
export function ZoneNote(): ReactNode {
  const t = useT();
  const { timeZone } = useSettings();
  const now = useNow();
  const offset = useCalendar().offsetAt(now);
  if (offset === -new Date(now).getTimezoneOffset()) return null;
  const place = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return (
    <Text variant="caption" color="muted">
      {t('home.zone', { place, offset: formatOffset(offset) })}
    </Text>
  );
}
