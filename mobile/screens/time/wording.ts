import {
  capitalised,
  daysBetween,
  formatDay,
  formatDuration,
  formatWeekday,
  type Calendar,
  type CalendarDate,
  type ClockEntry,
  type DayAbsence,
  type Language,
  type Remark,
} from '@timecard/domain';
import { useMemo } from 'react';

import type { Shown } from '@/features/queue/item';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT, type Translate } from '@/i18n';
import { joined } from '@/i18n/joined';

/** What it takes to put a time into words. */
export interface Voice {
  t: Translate;
  language: Language;
  calendar: Calendar;
}

export function useVoice(): Voice {
  const [t, language, calendar] = [useT(), useLanguage(), useCalendar()];
  return useMemo(() => ({ t, language, calendar }), [t, language, calendar]);
}

/** `Mon 14 Sep` */
export const dayTitle = (date: CalendarDate, language: Language): string =>
  capitalised(formatWeekday(date, language));

export const signedDuration = (minutes: number): string =>
  `${minutes > 0 ? '+' : ''}${formatDuration(minutes)}`;

export function entryTimes({ inAt, outAt }: ClockEntry, { t, calendar }: Voice): string {
  const time = calendar.timeOf(inAt);
  return outAt === null ? t('time.untilNow', { time }) : `${time}–${calendar.timeOf(outAt)}`;
}

/** What tells an entry from an ordinary one, in words rather than colour. */
export function entryMarks(entry: Shown<ClockEntry>, { t, language, calendar }: Voice): string {
  const lastDay = entry.outAt === null ? entry.date : calendar.dateOf(entry.outAt);
  const nights = daysBetween(entry.date, lastDay);
  return joined([
    entry.outAt === null && t('time.mark.ongoing'),
    nights === 1 && t('time.mark.nextDay'),
    nights > 1 && t('time.mark.laterDay', { date: formatDay(lastDay, language) }),
    entry.source === 'edited' && t('time.mark.edited'),
    entry.syncState !== 'synced' && t(`time.mark.${entry.syncState}`),
  ]);
}

/** The part of its day that an absence takes. One that is open is counted up to `now`. */
export function absenceExtent(part: DayAbsence, now: string, { t, calendar }: Voice): string {
  const time = calendar.timeOf(part.fromAt);
  const end = calendar.isStartOfDay(part.toAt) ? '24:00' : calendar.timeOf(part.toAt);
  const times = part.toAt === now ? t('time.untilNow', { time }) : `${time}–${end}`;
  return joined([
    part.wholeDay ? t('time.wholeDay') : times,
    part.percent < 100 && t('common.percent', { percent: part.percent }),
  ]);
}

export function remarkText(remark: Remark, t: Translate): string {
  if (remark.kind === 'daysToCome') return t('time.remark.daysToCome', { count: remark.days });
  const duration = 'minutes' in remark ? formatDuration(remark.minutes) : '';
  return t(`time.remark.${remark.kind}`, { duration });
}
