import {
  capitalised,
  daysOf,
  elapsedMinutesOf,
  formatDuration,
  formatWeekday,
  isLongShift,
  openEntryOf,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import { ProgressBar, Row, Text } from '@/components';
import { useDayContext, useTimeBook } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';

/** The day's time so far, the running shift included, against its target. */
export function DayProgress(): ReactNode {
  const t = useT();
  const language = useLanguage();
  const context = useDayContext();
  const { counted } = useTimeBook();
  const today = context.calendar.dateOf(context.now);
  const open = openEntryOf(counted.entries);
  // A night shift belongs to the day it began, and is measured against that day's target.
  const date = open && !isLongShift(open, context.now) ? open.date : today;
  const day = daysOf({ start: date, end: date }, counted, context)[0]!;
  const worked = day.workedMinutes + (open?.date === date ? elapsedMinutesOf(open, context.now) : 0);
  const target = day.expectedMinutes ?? 0;

  return (
    <>
      <Row spread>
        <Text variant="small" color="secondary">
          {date === today ? t('common.today') : capitalised(formatWeekday(date, language))}{' '}
          <Text variant="label" numeric>
            {formatDuration(worked)}
          </Text>
        </Text>
        {target > 0 && (
          <Text variant="small" color="secondary">
            {t(worked >= target ? 'home.targetReached' : 'home.target', { duration: formatDuration(target) })}
          </Text>
        )}
      </Row>
      {target > 0 && <ProgressBar value={worked} target={target} label={t('home.progress')} />}
    </>
  );
}
