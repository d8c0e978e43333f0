import {
  capitalised,
  dayOfMonth,
  formatDuration,
  holidayOn,
  isLockedStatus,
  isWeekend,
  weekdayName,
  type Day,
  type DayContext,
  type Remark,
} from '@timecard/domain';

import type { Report } from '@/features/time/hooks';
import { joined } from '@/i18n/joined';
import type { Tone } from '@/theme';

import { absenceExtent, entryMarks, entryTimes, remarkText, signedDuration, type Voice } from './wording';

export interface DayLine {
  kind: 'entry' | 'absence' | 'remark' | 'note';
  text: string;
  marks?: string;
}

/** A day as its card shows it. */
export interface DayView extends Day {
  weekday: string;
  number: number;
  isToday: boolean;
  lines: DayLine[];
  total: string;
  difference: string;
  /** None for a day with nothing in it. */
  tone: Tone | undefined;
  hasEntries: boolean;
  needsCheck: boolean;
  /** All of the above in the words and order shown, for screen readers and voice control. */
  label: string;
}

export interface DaySources extends DayContext {
  voice: Voice;
  report: Report;
  remarks: readonly Remark[];
  reasonName: (code: string) => string;
}

/** A holiday's name, or what else sets the day apart from a working day. */
export function dayKind(date: string, { plan }: DayContext, { t }: Voice): string | undefined {
  return holidayOn(date, plan)?.name ?? (isWeekend(date) ? t('time.weekend') : undefined);
}

function emptyText({ date, expectedMinutes }: Day, today: string, { t }: Voice): string {
  if (expectedMinutes === 0) return t('time.dayOff');
  if (date <= today) return t(date === today ? 'time.noTimeYet' : 'time.noTime');
  return expectedMinutes ? t('time.planned', { duration: formatDuration(expectedMinutes) }) : '';
}

/** The remarks that call for a look at their day. Today is not missing its time until it is over. */
export const remarksToCheck = (remarks: readonly Remark[], date: string, today: string): Remark[] =>
  remarks.filter(
    (remark) =>
      remark.date === date && remark.kind !== 'daysToCome' && (remark.kind !== 'emptyDay' || date < today),
  );

export function dayViewOf(day: Day, sources: DaySources): DayView {
  const { voice, report, calendar, now, reasonName } = sources;
  const { t, language } = voice;
  const { date, workedMinutes, expectedMinutes } = day;
  const today = calendar.dateOf(now);
  const isToday = date === today;
  const isLocked = isLockedStatus(report.status);
  const entries = report.entries.filter((entry) => entry.date === date);
  const remarks = isLocked ? [] : remarksToCheck(sources.remarks, date, today);
  const hasFailed = entries.some(({ syncState }) => syncState === 'failed');

  const lines: DayLine[] = [
    ...entries.map((entry): DayLine => ({
      kind: 'entry',
      text: entryTimes(entry, voice),
      marks: entryMarks(entry, voice),
    })),
    ...day.absences.map((part): DayLine => {
      const { reasonCode } = report.absences.find(({ id }) => id === part.absenceId)!;
      return { kind: 'absence', text: reasonName(reasonCode), marks: absenceExtent(part, now, voice) };
    }),
    ...remarks.map((remark): DayLine => ({ kind: 'remark', text: remarkText(remark, t) })),
  ];
  const kind = dayKind(date, sources, voice);
  const isEmpty = lines.length === 0 && (kind === undefined || Boolean(expectedMinutes));
  const note = joined([kind, isEmpty && emptyText(day, today, voice)]);
  if (note) lines.push({ kind: 'note', text: note });

  const gap = date < today && expectedMinutes !== null ? workedMinutes - expectedMinutes : 0;
  const isOngoing = entries.some(({ outAt }) => outAt === null);
  const total = workedMinutes > 0 || (entries.length > 0 && !isOngoing) ? formatDuration(workedMinutes) : '';
  const difference = gap === 0 || isOngoing ? '' : signedDuration(gap);

  const toneOf = (): Tone | undefined => {
    if (hasFailed) return 'danger';
    const hasContent = entries.length > 0 || day.absences.length > 0;
    if (isLocked) return hasContent ? 'neutral' : undefined;
    if (isToday) return 'primary';
    if (remarks.length > 0) return 'warning';
    return entries.length > 0 ? 'success' : hasContent ? 'neutral' : undefined;
  };

  const weekday = capitalised(weekdayName(date, language).slice(0, 3));
  const number = dayOfMonth(date);
  const said = lines.flatMap(({ text, marks }) => [text, marks]);
  return {
    ...day,
    weekday,
    number,
    isToday,
    lines,
    total,
    difference,
    tone: toneOf(),
    hasEntries: entries.length > 0,
    needsCheck: hasFailed || remarks.length > 0,
    label: joined([`${weekday} ${number}`, ...said, total, difference, isToday && t('common.today')], ', '),
  };
}
