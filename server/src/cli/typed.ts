import {
  attempt,
  calendarDate,
  instant,
  instantOfTyped,
  parse,
  periodOf,
  Refusal,
  toInstant,
  twoDigits,
  type Calendar,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '@timecard/domain';
import { InvalidArgumentError } from 'commander';

import { readingsOf } from '../employees/staff-file/dates';

// Arguments as people type them. What can't be read, or could mean two things, is wrong usage.

export function typedDate(typed: string): CalendarDate {
  const [date, other] = readingsOf(typed.trim(), undefined);
  if (other) throw new InvalidArgumentError(`It can mean ${date} or ${other}. Write the one you mean.`);
  if (!date || attempt(() => parse(calendarDate(), date)) instanceof Refusal) {
    throw new InvalidArgumentError('Write a real date, such as 2026-09-14.');
  }
  return date;
}

/** One day, or a whole month such as `2026-09`. */
export function typedDays(typed: string): DateRange {
  const [, year, month] = /^(\d{4})[-/.](\d\d?)$/.exec(typed.trim()) ?? [];
  if (month) return periodOf(typedDate(`${year}-${month}-01`), 'month');
  const date = typedDate(typed);
  return { start: date, end: date };
}

/** `2026-09-14 16:30` on the company's clocks, or an ISO instant with an offset. */
export function typedInstant(typed: string, calendar: Calendar): Instant {
  if (!(attempt(() => parse(instant(), typed)) instanceof Refusal)) return toInstant(typed);
  const [, day, hours, minutes] = /^(.+)[ T]([01]?\d|2[0-3])[:.]([0-5]\d)$/.exec(typed.trim()) ?? [];
  if (!day) throw new InvalidArgumentError('Write a date and a time, such as "2026-09-14 16:30".');
  return instantOfTyped({ date: typedDate(day), time: `${twoDigits(Number(hours))}:${minutes}` }, calendar);
}

/** `8`, `7.5`, `7,5`, `7:30` or `7h30`, in minutes. */
export function typedHours(typed: string): number {
  const [, hours, minutes, fraction] = /^(\d\d?)(?:[:h]([0-5]\d)|[.,](\d+)h?|h)?$/i.exec(typed.trim()) ?? [];
  if (!hours) throw new InvalidArgumentError(`"${typed}" is not a number of hours. Write 8, 7.5 or 7:30.`);
  if (fraction && /^(15|30|45|[1-4]0)$/.test(fraction)) {
    throw new InvalidArgumentError(
      `"${typed}" can mean minutes or a fraction. Write hours and minutes, as in ${hours}:${fraction}.`,
    );
  }
  return Math.round(Number(`${hours}.${fraction ?? 0}`) * 60) + Number(minutes ?? 0);
}

export const upperCase = (typed: string): string => typed.trim().toUpperCase();
export const lowerCase = (typed: string): string => typed.trim().toLowerCase();
