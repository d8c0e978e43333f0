import { DAY_MS } from './instants';

/** A day as `YYYY-MM-DD`. It belongs to no zone, and sorts as text. */
export type CalendarDate = string;

/** The days from `start` through `end`. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** The UTC date of a moment in milliseconds. Several times faster than `toISOString`. */
export function utcDateOf(ms: number): CalendarDate {
  const moment = new Date(ms);
  return `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
}

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && utcDateOf(Date.parse(text)) === text;

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  utcDateOf(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Monday through 6 for Sunday. */
export const weekdayOf = (date: CalendarDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const isWeekend = (date: CalendarDate): boolean => weekdayOf(date) >= 5;

export function isoWeekOf(date: CalendarDate): number {
  const thursday = addDays(date, 3 - weekdayOf(date));
  return Math.floor(daysBetween(`${thursday.slice(0, 4)}-01-01`, thursday) / 7) + 1;
}

export const isWithin = (date: CalendarDate, { start, end }: DateRange): boolean =>
  start <= date && date <= end;

export function datesIn({ start, end }: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let ms = Date.parse(start), last = Date.parse(end); ms <= last; ms += DAY_MS)
    dates.push(utcDateOf(ms));
  return dates;
}
