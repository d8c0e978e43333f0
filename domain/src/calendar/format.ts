import type { Language } from '../language';
import type { Calendar } from './calendar';
import { weekdayOf, type CalendarDate, type DateRange } from './dates';
import { HOUR_MINUTES, type Instant } from './instants';

// Spelled out here because Intl's names differ between phones and the server.
const MONTHS: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(' '),
  sv: 'januari februari mars april maj juni juli augusti september oktober november december'.split(' '),
};
const WEEKDAYS: Record<Language, string[]> = {
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
  sv: 'måndag tisdag onsdag torsdag fredag lördag söndag'.split(' '),
};

export const monthName = (date: CalendarDate, language: Language): string =>
  MONTHS[language][Number(date.slice(5, 7)) - 1]!;

export const weekdayName = (date: CalendarDate, language: Language): string =>
  WEEKDAYS[language][weekdayOf(date)]!;

export const dayOfMonth = (date: CalendarDate): number => Number(date.slice(8));

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** `14 Sep` */
export const formatDay = (date: CalendarDate, language: Language): string =>
  `${dayOfMonth(date)} ${monthName(date, language).slice(0, 3)}`;

/** `Mon 14 Sep` */
export const formatWeekday = (date: CalendarDate, language: Language): string =>
  `${weekdayName(date, language).slice(0, 3)} ${formatDay(date, language)}`;

/** `14 Sep 2026` */
export const formatDate = (date: CalendarDate, language: Language): string =>
  `${formatDay(date, language)} ${date.slice(0, 4)}`;

/** `3 Jun`, `3–5 Jun` or `28 Dec – 3 Jan` */
export function formatDays({ start, end }: DateRange, language: Language): string {
  if (start === end) return formatDay(start, language);
  const inOneMonth = start.slice(0, 7) === end.slice(0, 7);
  return inOneMonth
    ? `${dayOfMonth(start)}–${formatDay(end, language)}`
    : `${formatDay(start, language)} – ${formatDay(end, language)}`;
}

/** `14 Sep 08:00` */
export const formatMoment = (instant: Instant, calendar: Calendar, language: Language): string =>
  `${formatDay(calendar.dateOf(instant), language)} ${calendar.timeOf(instant)}`;

/** `14 Sep 08:00–16:00` or `14 Sep 21:00 – 15 Sep 07:15` */
export function formatSpan(from: Instant, to: Instant, calendar: Calendar, language: Language): string {
  const start = formatMoment(from, calendar, language);
  return calendar.dateOf(from) === calendar.dateOf(to)
    ? `${start}–${calendar.timeOf(to)}`
    : `${start} – ${formatMoment(to, calendar, language)}`;
}

/** `9 h 30 min`, `8 h` or `45 min`, which read the same in every language of the app. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.abs(totalMinutes) / HOUR_MINUTES);
  const minutes = Math.abs(totalMinutes) % HOUR_MINUTES;
  const size = hours === 0 ? `${minutes} min` : minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  return totalMinutes < 0 ? `−${size}` : size;
}
