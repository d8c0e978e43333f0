import {
  daysBetween,
  elapsedMinutesOf,
  formatDuration,
  formatWeekday,
  isLongShift,
  type EntryValues,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import { Card, Row, Text } from '@/components';
import { useNow } from '@/hooks/use-now';
import { joined } from '@/i18n/joined';

import { useVoice } from './wording';

/** How long a shift is, and whatever makes that less than obvious from its two times. */
export function EntryLength({ values }: { values: EntryValues }): ReactNode {
  const { t, language, calendar } = useVoice();
  const now = useNow();
  const { inAt, outAt } = values;
  const lastDay = calendar.dateOf(outAt ?? inAt);
  const nights = daysBetween(calendar.dateOf(inAt), lastDay);
  const day = formatWeekday(lastDay, language);
  const isLong = isLongShift(values, now);
  const notes = joined(
    [
      outAt === null && t('time.entry.staysOpen'),
      nights > 0 && t(nights === 1 ? 'time.entry.endsNextDay' : 'time.entry.endsLater', { day }),
      calendar.offsetAt(inAt) !== calendar.offsetAt(outAt ?? now) && t('time.entry.clockChange'),
      isLong && t('time.entry.veryLong'),
    ],
    ' ',
  );
  const tone = isLong ? 'warning' : 'primary';
  return (
    <Card tone={tone} accessible role="status" aria-live="polite">
      <Row spread>
        <Text color="secondary">{t(outAt === null ? 'time.entry.soFar' : 'time.entry.length')}</Text>
        <Text variant="title" color={tone} numeric>
          {formatDuration(elapsedMinutesOf(values, now))}
        </Text>
      </Row>
      {notes ? <Text variant="small">{notes}</Text> : null}
    </Card>
  );
}
